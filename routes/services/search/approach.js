import { getEdgeArc, getEdgePoints, getNodePoint, getSummitNode } from '../network/graph';
import { isCragCell } from '../network/grid';
import { joinLines } from '../routeLine';
import { findPath } from './graphSearch';
import { findCarParks } from './snapping';

const MAX_CAR_PARK_DISTANCE_M = 25_000;
const MAX_CRAG_DETOUR_RATIO = 1.2;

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
    cost: path.cost,
    edges: path.edges,
    points: lines.length > 0 ? joinLines(lines) : [standstill, standstill],
  };
}

export function getSummitStop(graph, hill) {
  const node = getSummitNode(graph, hill.id);
  return node === undefined
    ? null
    : { ...getNodePoint(graph, node), node, name: hill.name, hillId: hill.id };
}

/** The cheapest way up a hill from a car park, as from `routeBetweenNodes`, with its `summit`. */
export function findAscent(graph, hill) {
  const summit = getSummitStop(graph, hill);
  const ascent =
    summit && routeBetweenNodes(graph, findCarParks(graph, hill, MAX_CAR_PARK_DISTANCE_M), summit);
  return ascent && { ...ascent, summit };
}

/** The cheapest ascent that passes among no crags, or null if it costs much more than `cheapest`. */
function findCragFreeAscent({ graph, terrain }, hill, cheapest) {
  const maxCost = cheapest.cost * MAX_CRAG_DETOUR_RATIO;
  const isAmongCrags = (edge) =>
    getEdgePoints(graph, edge).some((point) => isCragCell(terrain.getCellAt(point)));
  // The search excludes scrambles, so marking an arc as one in a copy excludes it too.
  const restrictedGraph = { ...graph, arcIsScramble: graph.arcIsScramble.slice() };
  let ascent = cheapest;
  while (ascent && ascent.cost <= maxCost) {
    const cragEdges = ascent.edges.filter(isAmongCrags);
    if (cragEdges.length === 0) {
      return ascent;
    }
    for (const edge of cragEdges) {
      restrictedGraph.arcIsScramble[getEdgeArc(graph, edge)] = 1;
    }
    ascent = findAscent(restrictedGraph, hill);
  }
  return null;
}

/** The waypoints and leg of the walkers' way up a hill from a car park, or null. */
export function findApproach(network, hill) {
  const cheapest = findAscent(network.graph, hill);
  if (!cheapest) {
    return null;
  }
  const { origin, summit, points } = findCragFreeAscent(network, hill, cheapest) ?? cheapest;
  return { waypoints: [origin, summit], legs: [points] };
}
