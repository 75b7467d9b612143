import FlatQueue from 'flatqueue';
import { sumBy } from '../../../common/arrays';

const LANDMARK_COUNT = 4;
// The cosine of the latitude, near enough for choosing landmarks anywhere in Britain and Ireland.
const LONGITUDE_SCALE = 0.57;
const MAX_POTENTIAL = 0xffff;

/** Costs from `startNode`, capped at MAX_POTENTIAL, which keeps them valid lower bounds. */
function getCappedCosts({ firstArcs, arcTargets }, arcCosts, startNode) {
  const costs = new Uint16Array(firstArcs.length - 1).fill(MAX_POTENTIAL);
  const queue = new FlatQueue();
  costs[startNode] = 0;
  queue.push(startNode, 0);
  while (queue.length > 0) {
    const node = queue.pop();
    for (let arc = firstArcs[node]; arc < firstArcs[node + 1]; arc += 1) {
      const cost = costs[node] + arcCosts[arc];
      if (cost < costs[arcTargets[arc]]) {
        costs[arcTargets[arc]] = cost;
        queue.push(arcTargets[arc], cost);
      }
    }
  }
  return costs;
}

/** The outermost of `nodes` in each of several compass directions. */
function selectLandmarks({ nodeLats, nodeLons }, nodes) {
  return Array.from({ length: LANDMARK_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / LANDMARK_COUNT;
    const [east, north] = [Math.cos(angle) * LONGITUDE_SCALE, Math.sin(angle)];
    const getMean = (values) => sumBy(nodes, (node) => values[node]) / nodes.length;
    const [centreLat, centreLon] = [getMean(nodeLats), getMean(nodeLons)];
    // Subtracting the sideways offset stops several directions from choosing the same corner.
    function getScore(node) {
      const [lat, lon] = [nodeLats[node] - centreLat, nodeLons[node] - centreLon];
      const sideways = (lat * east) / LONGITUDE_SCALE - lon * LONGITUDE_SCALE * north;
      return lon * east + lat * north - Math.abs(sideways);
    }
    return nodes.reduce((best, node) => (getScore(node) > getScore(best) ? node : best));
  });
}

/** ALT potentials: for each landmark, the costs from it and the negated costs to it. */
export function buildPotentials(arrays, { reverseArcCosts, connectedNodes }) {
  const landmarks = connectedNodes.length > 0 ? selectLandmarks(arrays, connectedNodes) : [];
  const tables = landmarks.flatMap((node) => [
    getCappedCosts(arrays, arrays.arcCosts, node),
    getCappedCosts(arrays, reverseArcCosts, node).map((cost) => MAX_POTENTIAL - cost),
  ]);
  return Uint16Array.from(tables.flatMap((table) => [...table]));
}
