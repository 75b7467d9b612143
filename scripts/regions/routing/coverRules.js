// The ground and obstacles that OpenStreetMap features stand for.
import { OBSTACLES } from '../../../routes/services/network/grid';
import { getAreaM2 } from '../polygonArea';
import { isClosedToWalkers } from './accessRules';
import { hasTag, isCliff, isRiver } from './wayRules';

/** A larger area of grass, or one inside walls, is hill grazing and not a field. */
export const MAX_FIELD_AREA_M2 = 250_000;

const GROUND_BY_TAG = {
  'natural=wood': 'forestry',
  'landuse=forest': 'forestry',
  'natural=heath': 'heather',
  'natural=moor': 'heather',
  'natural=scrub': 'heather',
  'natural=wetland': 'bog',
  'natural=mud': 'bog',
  'natural=scree': 'scree',
  'natural=bare_rock': 'scree',
};

const OBSTACLES_BY_TAG = {
  'natural=cliff': OBSTACLES.cliff,
  'natural=water': OBSTACLES.water,
  'waterway=riverbank': OBSTACLES.water,
  'landuse=reservoir': OBSTACLES.water,
  'wetland=tidalflat': OBSTACLES.water,
  'landuse=residential': OBSTACLES.closed,
  'landuse=industrial': OBSTACLES.closed,
  'landuse=commercial': OBSTACLES.closed,
  'landuse=farmyard': OBSTACLES.closed,
  'landuse=quarry': OBSTACLES.closed,
  'landuse=military': OBSTACLES.closed,
  'military=danger_area': OBSTACLES.closed,
  'leisure=garden': OBSTACLES.closed,
  'landuse=farmland': OBSTACLES.fields,
  'landuse=meadow': OBSTACLES.fields,
  'landuse=orchard': OBSTACLES.fields,
  'landuse=vineyard': OBSTACLES.fields,
  'landuse=allotments': OBSTACLES.fields,
  'landuse=plant_nursery': OBSTACLES.fields,
  'landuse=cemetery': OBSTACLES.fields,
  'landuse=retail': OBSTACLES.fields,
  'landuse=railway': OBSTACLES.fields,
  'leisure=pitch': OBSTACLES.fields,
  'leisure=golf_course': OBSTACLES.fields,
};

const lookUpTags = (table, tags) =>
  Object.entries(tags).flatMap(([key, value]) => table[`${key}=${value}`] ?? []);

export const getAreaGround = (tags) => lookUpTags(GROUND_BY_TAG, tags)[0];

export function getAreaObstacle(tags, polygon) {
  if (hasTag(tags, 'building')) {
    return OBSTACLES.closed;
  }
  const isPasture = tags.landuse === 'grass' && getAreaM2(polygon) <= MAX_FIELD_AREA_M2;
  return Math.max(
    isPasture || isClosedToWalkers(tags) ? OBSTACLES.fields : OBSTACLES.none,
    ...lookUpTags(OBSTACLES_BY_TAG, tags),
  );
}

export function getLineObstacle(tags) {
  if (isCliff(tags) || tags.natural === 'arete') {
    return OBSTACLES.cliff;
  }
  if (isRiver(tags)) {
    return OBSTACLES.water;
  }
  const isTrafficBarrier = tags.railway === 'rail' || tags.highway === 'motorway';
  return isTrafficBarrier && !hasTag(tags, 'tunnel') ? OBSTACLES.closed : null;
}
