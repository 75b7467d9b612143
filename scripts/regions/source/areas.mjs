import { polygonArea, polygonContains } from 'd3-polygon';

const AREA_KEYS = ['landuse', 'natural', 'building', 'amenity', 'leisure', 'tourism', 'place'];
const LINEAR_NATURAL_VALUES = ['cliff', 'coastline', 'ridge', 'arete', 'tree_row', 'valley'];

const isClosed = (nodeIds) => nodeIds.length > 3 && nodeIds[0] === nodeIds.at(-1);

/** Whether a way is an area. A closed path, wall or cliff is still a line. */
export function isArea(tags, nodeIds) {
  const isLinear =
    tags.area === 'no' || tags.highway || LINEAR_NATURAL_VALUES.includes(tags.natural);
  if (isLinear || !isClosed(nodeIds)) {
    return false;
  }
  return tags.waterway === 'riverbank' || AREA_KEYS.some((key) => key in tags);
}

/** Joins ways end to end. A chain that never closes is dropped. */
function joinRings(members) {
  const unused = members.map(({ nodeIds }) => nodeIds).filter((nodeIds) => nodeIds.length > 1);
  const rings = [];
  while (unused.length > 0) {
    let chain = unused.pop();
    while (!isClosed(chain)) {
      const endId = chain.at(-1);
      const index = unused.findIndex((ids) => ids[0] === endId || ids.at(-1) === endId);
      if (index === -1) {
        break;
      }
      const [next] = unused.splice(index, 1);
      chain = chain.concat((next[0] === endId ? next : next.toReversed()).slice(1));
    }
    if (isClosed(chain)) {
      rings.push(chain);
    }
  }
  return rings;
}

/** Turns a multipolygon relation's `{ role, nodeIds }` members into GeoJSON polygons. */
export function assemblePolygons(members, getCoordinates) {
  const buildRings = (isInner) =>
    joinRings(members.filter(({ role }) => (role === 'inner') === isInner)).map((nodeIds) =>
      nodeIds.map(getCoordinates),
    );
  // Smallest first, so that a hole goes to the innermost ring that contains it.
  const polygons = buildRings(false)
    .sort((a, b) => Math.abs(polygonArea(a)) - Math.abs(polygonArea(b)))
    .map((ring) => [ring]);
  for (const hole of buildRings(true)) {
    const probes = [hole[0], hole[Math.floor(hole.length / 2)]];
    polygons.find(([outer]) => probes.some((probe) => polygonContains(outer, probe)))?.push(hole);
  }
  return polygons;
}
