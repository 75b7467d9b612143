import FlatQueue from 'flatqueue';
import { getDistanceM } from '../../../common/geo/distance';
import { interpolatePoint } from '../../../routes/services/geometry';
import { createLineIndex } from './lineIndex';

const NODE_SPACING_M = 10;
// Half the spacing finds every true crossing. Any more would join the legs of a zigzag.
const JUNCTION_RADIUS_M = NODE_SPACING_M / 2;
// Nothing is known of the ground between two fixes that are further apart.
const MAX_RECORDED_STEP_M = 100;

/** Evenly spaced nodes, which also removes the jitter of a rest. */
function resampleTrack(points) {
  const nodes = [points[0]];
  for (const point of points) {
    const from = nodes[nodes.length - 1];
    const distanceM = getDistanceM(from, point);
    if (distanceM > MAX_RECORDED_STEP_M) {
      nodes.push(point);
    } else {
      for (let alongM = NODE_SPACING_M; alongM <= distanceM; alongM += NODE_SPACING_M) {
        nodes.push(interpolatePoint(from, point, alongM / distanceM));
      }
    }
  }
  nodes.push(points.at(-1));
  return nodes;
}

export const isUnrecordedStep = (from, to) => getDistanceM(from, to) > MAX_RECORDED_STEP_M;

function listNeighbourIndexes(line, nodeIndex) {
  const nodes = line.points;
  const junctionIndexes = line
    .findProjections(nodes[nodeIndex], JUNCTION_RADIUS_M)
    .filter(({ index }) => !isUnrecordedStep(nodes[index], nodes[index + 1]))
    .map(({ index, fraction }) => index + Math.round(fraction));
  return [nodeIndex - 1, nodeIndex + 1, ...junctionIndexes].filter((index) => nodes[index]);
}

/**
 * The shortest way to the start from every node of a track, over walked ground only (Dijkstra).
 * The nodes are `line.points`. Node 0 is the start, and is its own parent.
 */
export function buildReturnTree(points) {
  const nodes = resampleTrack(points);
  const line = createLineIndex(nodes);
  const parentIndexes = new Int32Array(nodes.length);
  const distancesM = new Float64Array(nodes.length).fill(Infinity);
  const queue = new FlatQueue();
  distancesM[0] = 0;
  queue.push(0, 0);
  while (queue.length > 0) {
    const nodeIndex = queue.pop();
    for (const index of listNeighbourIndexes(line, nodeIndex)) {
      const distanceM = distancesM[nodeIndex] + getDistanceM(nodes[nodeIndex], nodes[index]);
      if (distanceM < distancesM[index]) {
        distancesM[index] = distanceM;
        parentIndexes[index] = nodeIndex;
        queue.push(index, distanceM);
      }
    }
  }
  return { line, parentIndexes, distancesM };
}
