import { getDistanceM } from '../../../common/geo/distance';
import { findNearestHills } from '../../../hills/services/hillTable';
import { getPaddedBox, projectOntoLine } from '../geometry';
import {
  COORDINATE_SCALE,
  findEdgesInBox,
  getEdgePoints,
  getNodePoint,
  getSummitNode,
} from '../network/graph';
import { STEP_FLAGS } from '../routeLine';
import { findWalkableNeighbours, isWalkable } from './openHillCost';

const DEFAULT_TOLERANCE_M = 60;
// From a lake, a crag or a built-up area, a path this far away is a better guess than no route.
const FALLBACK_TOLERANCE_M = 250;

/**
 * The nearest position on each edge that passes within `maxDistanceM`, nearest first.
 * @returns {{ edge: number, points: object[], offset: number, lat: number, lon: number }[]}
 */
export function findEdgePositions(graph, point, maxDistanceM) {
  return findEdgesInBox(graph, getPaddedBox([point], maxDistanceM))
    .map((edge) => {
      const points = getEdgePoints(graph, 2 * edge);
      return { edge, points, ...projectOntoLine(points, point) };
    })
    .filter(({ distanceM }) => distanceM <= maxDistanceM)
    .sort((a, b) => a.distanceM - b.distanceM);
}

export const isMappedWay = ({ points }) => (points[0].flags & STEP_FLAGS.offPath) === 0;

const findWayPosition = (graph, point, maxDistanceM) =>
  findEdgePositions(graph, point, maxDistanceM).find(isMappedWay);

function findSummit(graph, point, maxDistanceM) {
  const [hill] = findNearestHills(point, {
    maxCount: 1,
    maxDistanceM,
    filter: ({ listIds }) => listIds.length > 0,
  });
  const node = hill && graph && getSummitNode(graph, hill.id);
  return node === undefined ? hill : { ...getNodePoint(graph, node), name: hill.name };
}

export function getCarPark(graph, carParkIndex) {
  const node = graph.carParkNodes[carParkIndex];
  return { ...getNodePoint(graph, node), node, name: graph.carParkNames[carParkIndex] };
}

/** Nearest first. */
export function findCarParks(graph, point, maxDistanceM) {
  const [, south, , north] = getPaddedBox([point], maxDistanceM);
  const carParks = [];
  graph.carParkNodes.forEach((node, index) => {
    const lat = graph.nodeLats[node] / COORDINATE_SCALE;
    if (lat >= south && lat <= north) {
      const carPark = getCarPark(graph, index);
      carParks.push({ ...carPark, distanceM: getDistanceM(carPark, point) });
    }
  });
  return carParks
    .filter(({ distanceM }) => distanceM <= maxDistanceM)
    .sort((a, b) => a.distanceM - b.distanceM);
}

function findGroundPosition({ graph, terrain }, point, toleranceM) {
  return (
    findCarParks(graph, point, toleranceM)[0] ??
    findWayPosition(graph, point, toleranceM) ??
    (isWalkable(terrain, point) ? point : findWalkableNeighbours(terrain, point, Infinity)[0]) ??
    findWayPosition(graph, point, FALLBACK_TOLERANCE_M)
  );
}

/** Moves a tapped point to a summit, a car park or a path within `toleranceM`, in that order. */
export function snapWaypoint(network, point, toleranceM = DEFAULT_TOLERANCE_M) {
  const position =
    findSummit(network?.graph, point, toleranceM) ??
    (network && findGroundPosition(network, point, toleranceM)) ??
    point;
  return { lat: position.lat, lon: position.lon, name: position.name ?? '' };
}
