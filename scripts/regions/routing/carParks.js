import { getCentroid, getDistanceM } from '../../../common/geo/distance';
import { findNearestHills } from '../../../hills/services/hillTable';
import { createNearestFinder } from './pointIndex';
import { findComponent, isOnRoad } from './stepGraph';

const MAX_DISTANCE_TO_ROAD_M = 120;
const MIN_SPACING_M = 400;
const MAX_DISTANCE_TO_PLACE_M = 3000;
const PUBLIC_ACCESS = [undefined, 'yes', 'public', 'permissive', 'designated', 'unknown'];
const PRIVATE_NAME =
  /staff|private|resident|permit|guests|customer|school|hospital|surgery|hotel|hostel|bunkhouse/i;
const PLACE_KINDS = ['city', 'town', 'village', 'hamlet', 'suburb', 'isolated_dwelling', 'farm'];

const isPublicCarPark = ({ tags }) =>
  tags.amenity === 'parking' &&
  PUBLIC_ACCESS.includes(tags.access) &&
  !PRIVATE_NAME.test(tags.name);

function getCarParkName(site, place) {
  const { name = '' } = site.tags;
  const properName = name.replace(/\b(car ?park(ing)?|parking|pay (and|&) display)\b/gi, '').trim();
  if (properName.length > 2) {
    return /park|lay-?by/i.test(name) ? name : `${name} car park`;
  }
  const [hill] = findNearestHills(site, { maxDistanceM: MAX_DISTANCE_TO_PLACE_M }).sort(
    (a, b) => a.rank - b.rank,
  );
  const nearbyName = place?.tags.name ?? hill?.name.split(' - ')[0];
  return nearbyName ? `Parking near ${nearbyName}` : 'Parking';
}

/** Public car parks as `{ name, vertex }`, thinned so that a village counts about once. */
export function findCarParks({ source, findNearestVertex }) {
  const findNearestPlace = createNearestFinder(
    source.nodes.filter(({ tags }) => tags.name && PLACE_KINDS.includes(tags.place)),
  );
  const areaCentres = source.areas.filter(isPublicCarPark).map(({ tags, polygons }) => ({
    tags,
    ...getCentroid(polygons[0][0].map(([lon, lat]) => ({ lat, lon }))),
  }));
  const namedFirst = [...areaCentres, ...source.nodes.filter(isPublicCarPark)].sort(
    (a, b) => Number(!a.tags.name) - Number(!b.tags.name),
  );

  const carParks = [];
  for (const site of namedFirst) {
    const vertex = findNearestVertex(site, MAX_DISTANCE_TO_ROAD_M, isOnRoad);
    const isDuplicate = (other) =>
      getDistanceM(other.vertex, vertex) < MIN_SPACING_M &&
      findComponent(other.vertex) === findComponent(vertex);
    if (vertex && !carParks.some(isDuplicate)) {
      const place = findNearestPlace(site, MAX_DISTANCE_TO_PLACE_M);
      carParks.push({ name: getCarParkName(site, place), vertex });
    }
  }
  return carParks;
}
