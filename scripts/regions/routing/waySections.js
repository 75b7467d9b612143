/** A source way's points, each with its `nodeId`. */
export const getWayPoints = ({ nodeIds, coordinates }) =>
  coordinates.map(([lon, lat], index) => ({ lat, lon, nodeId: nodeIds[index] }));

export function findSharedNodeIds(ways) {
  const ids = Float64Array.from(ways.flatMap((way) => way.nodeIds)).sort();
  return ids.filter((id, index) => id === ids[index + 1]);
}

export const findNodeIds = (source, matchesTags) =>
  new Set(source.nodes.filter(({ tags }) => matchesTags(tags)).map(({ id }) => id));

/** Splits `points` into sections that end at the nodes in `splitIds`. */
export function splitAtNodes(points, splitIds) {
  const sections = [];
  let start = 0;
  for (let index = 1; index < points.length; index += 1) {
    if (index === points.length - 1 || splitIds.has(points[index].nodeId)) {
      sections.push(points.slice(start, index + 1));
      start = index;
    }
  }
  return sections;
}
