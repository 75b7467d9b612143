import FlatQueue from 'flatqueue';
import { createTimeSlicer } from '../../../common/async';
import { getDistanceM, getRuler } from '../../../common/geo/distance';
import { interpolatePoint } from '../../../routes/services/geometry';
import { createLineIndex } from './lineIndex';

const NODE_SPACING_M = 10;
// Half the spacing finds every true crossing. Any more would join the legs of a zigzag.
const JUNCTION_RADIUS_M = NODE_SPACING_M / 2;
// Nothing is known of the ground between two fixes that are further apart.
const MAX_RECORDED_STEP_M = 100;
const MAX_NODES_PER_CELL = 3;

/**
 * Returns `appendNode(node)`. Hours of GPS drift at a camp would make finding junctions quadratic,
 * so a return to a full cell removes the loop since the last visit instead.
 */
function createNodeAppender(nodes, { kx, ky }) {
  const countsByCell = new Map();
  const cells = [];
  const changeCount = (cell, change) =>
    countsByCell.set(cell, (countsByCell.get(cell) ?? 0) + change);

  return function appendNode(node) {
    const column = Math.floor((node.lon * kx) / JUNCTION_RADIUS_M);
    const row = Math.floor((node.lat * ky) / JUNCTION_RADIUS_M);
    const cell = `${column},${row}`;
    if (countsByCell.get(cell) === MAX_NODES_PER_CELL) {
      while (cells.at(-1) !== cell) {
        changeCount(cells.pop(), -1);
        nodes.pop();
      }
    } else {
      changeCount(cell, 1);
      cells.push(cell);
      nodes.push(node);
    }
  };
}

/** Evenly spaced nodes, which also removes the jitter of a rest. */
async function resampleTrack(points, timeSlicer) {
  const nodes = [];
  const appendNode = createNodeAppender(nodes, getRuler(points[0].lat));
  appendNode(points[0]);
  for (const point of points) {
    const from = nodes[nodes.length - 1];
    const distanceM = getDistanceM(from, point);
    if (distanceM > MAX_RECORDED_STEP_M) {
      appendNode(point);
    } else {
      for (let alongM = NODE_SPACING_M; alongM <= distanceM; alongM += NODE_SPACING_M) {
        appendNode(interpolatePoint(from, point, alongM / distanceM));
      }
    }
    if (timeSlicer.isYieldDue()) {
      await timeSlicer.yieldToEventLoop();
    }
  }
  return [...nodes, points.at(-1)];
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
export async function buildReturnTree(points) {
  const timeSlicer = createTimeSlicer();
  const nodes = await resampleTrack(points, timeSlicer);
  const line = createLineIndex(nodes);
  const parentIndexes = new Int32Array(nodes.length);
  const distancesM = new Float64Array(nodes.length).fill(Infinity);
  const queue = new FlatQueue();
  distancesM[0] = 0;
  queue.push(0, 0);
  while (queue.length > 0) {
    const queuedDistanceM = queue.peekValue();
    const nodeIndex = queue.pop();
    if (queuedDistanceM > distancesM[nodeIndex]) {
      continue;
    }
    for (const index of listNeighbourIndexes(line, nodeIndex)) {
      const distanceM = distancesM[nodeIndex] + getDistanceM(nodes[nodeIndex], nodes[index]);
      if (distanceM < distancesM[index]) {
        distancesM[index] = distanceM;
        parentIndexes[index] = nodeIndex;
        queue.push(index, distanceM);
      }
    }
    if (timeSlicer.isYieldDue()) {
      await timeSlicer.yieldToEventLoop();
    }
  }
  return { line, parentIndexes, distancesM };
}
