import { getCentroid, getDistanceM } from '../../../common/geo/distance';
import { findNearestHills } from '../../../hills/services/hillTable';
import { isPublicCarPark } from './accessRules';
import { createNearestFinder } from './pointIndex';
import { createEntranceFinder } from './publicRoads';
import { findComponent, isOnRoad } from './stepGraph';

const MAX_DISTANCE_TO_VERTEX_M = 40;
const MIN_SPACING_M = 400;
const MAX_DISTANCE_TO_PLACE_M = 3000;
const PLACE_KINDS = ['city', 'town', 'village', 'hamlet', 'suburb', 'isolated_dwelling', 'farm'];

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

/** Public car parks on public roads, as `{ name, vertex }`. A village counts about once. */
export function findCarParks({ source, findNearestVertex }) {
  const findNearestPlace = createNearestFinder(
    source.nodes.filter(({ tags }) => tags.name && PLACE_KINDS.includes(tags.place)),
  );
  const findEntrance = createEntranceFinder(source);
  const isPublic = ({ tags }) => isPublicCarPark(tags);
  const areaCentres = source.areas.filter(isPublic).map(({ tags, polygons }) => ({
    tags,
    ...getCentroid(polygons[0][0].map(([lon, lat]) => ({ lat, lon }))),
  }));
  const namedFirst = [...areaCentres, ...source.nodes.filter(isPublic)].sort(
    (a, b) => Number(!a.tags.name) - Number(!b.tags.name),
  );

  const carParks = [];
  for (const site of namedFirst) {
    const entrance = findEntrance(site);
    const vertex = entrance && findNearestVertex(entrance, MAX_DISTANCE_TO_VERTEX_M, isOnRoad);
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
