import { getCentroid } from '../../../common/geo/distance';
import { getListHills } from '../../../hills/services/hillTable';
import { findTown } from '../vocabulary/areas';

/** The town or valley that the query names. Edinburgh and Cork are both a county and a town. */
export function findPlace(query) {
  const centers = query.areas.map((area) => ({
    area,
    center: area.countyKey ? findTown(area.countyKey)?.center : area.center,
  }));
  const place = centers.find(({ center }) => center);
  return place ? { point: place.center, name: place.center.name, area: place.area } : null;
}

function findAreaCenter([area]) {
  const hills = area ? getListHills('marilyns').filter(area.contains) : [];
  return hills.length > 0
    ? { point: getCentroid(hills), name: `the middle of the hills ${area.label}`, area }
    : null;
}

/** @returns {?{ point: object, name: string, area?: object }} the hill, place or area that the query names */
export function findNamedOrigin(query) {
  const [hill] = query.hills;
  return hill
    ? { point: hill, name: hill.name }
    : (findPlace(query) ?? findAreaCenter(query.areas.filter(({ isFilter }) => !isFilter)));
}

export async function findWalker(sources) {
  if (sources.statedPosition) {
    return { point: sources.statedPosition, name: sources.statedPosition.name };
  }
  const point = await sources.getPosition();
  return point && { point, name: 'you' };
}

export const findOrigin = async (query, sources) => findNamedOrigin(query) ?? findWalker(sources);

/** The query without the area that `origin` came from, which is then no filter. */
export const removeOriginArea = (query, origin) => ({
  ...query,
  areas: query.areas.filter((area) => area !== origin?.area),
});
