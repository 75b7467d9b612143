import { getEdgePoints, getNodePoint, getSummitNode } from '../network/graph';
import { joinLines } from '../routeLine';
import { findPath } from './graphSearch';
import { findCarParks } from './snapping';

const MAX_CAR_PARK_DISTANCE_M = 25_000;

const toTerminal = (stop) => ({ ...stop, cost: 0 });

/** The best of `origins` and its line to `destination`, all of which have a `node`; or null. */
export function routeBetweenNodes(graph, origins, destination) {
  const path = findPath(graph, {
    sources: origins.map(toTerminal),
    targets: [toTerminal(destination)],
  });
  if (!path) {
    return null;
  }
  const standstill = { ...getNodePoint(graph, destination.node), ground: 'path', flags: 0 };
  const lines = path.edges.map((edge) => getEdgePoints(graph, edge));
  return {
    origin: path.source,
    points: lines.length > 0 ? joinLines(lines) : [standstill, standstill],
  };
}

export function getSummitStop(graph, hill) {
  const node = getSummitNode(graph, hill.id);
  return node === undefined
    ? null
    : { ...getNodePoint(graph, node), node, name: hill.name, hillId: hill.id };
}

/** The waypoints and leg of the quickest walkers' way up a hill from a car park, or null. */
export function findApproach(graph, hill) {
  const summit = getSummitStop(graph, hill);
  const ascent =
    summit && routeBetweenNodes(graph, findCarParks(graph, hill, MAX_CAR_PARK_DISTANCE_M), summit);
  return ascent && { waypoints: [ascent.origin, summit], legs: [ascent.points] };
}
