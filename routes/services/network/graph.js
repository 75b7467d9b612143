import Flatbush from 'flatbush';
import { decodeText } from '../../../common/format/bytes';
import { GROUND_TYPES } from '../ground';
import { reversePoints } from '../routeLine';
import { toCellBounds } from './grid';
import { decodeSections } from './sections';

export const GRAPH_FILE_NAME = 'paths.bin';
export const COORDINATE_SCALE = 1e5;
export const HEIGHT_SCALE = 10;
export const COST_UNITS_PER_MINUTE = 20;
export const TIME_UNITS_PER_MINUTE = 200;
/** The directed edge of an arc that joins the same junction in two packs. */
export const NO_EDGE = 0xffffffff;

/**
 * Junctions are nodes. An edge is the line between two of them, and an arc is one direction of an
 * edge. A directed edge is `2 * edge` forwards and `2 * edge + 1` backwards.
 * @typedef {object} Graph
 * @property {Int32Array} nodeLats
 * @property {Int32Array} nodeLons
 * @property {Int16Array} nodeHeights
 * @property {Uint32Array} firstArcs a node's arcs run up to the next node's first arc
 * @property {Uint16Array|Uint32Array} arcTargets
 * @property {Uint16Array} arcCosts walking time, weighted against hazards
 * @property {Uint8Array} arcIsScramble
 * @property {Uint32Array} arcEdges directed edges
 * @property {Uint16Array|Uint32Array} edgeNodes the node at which each directed edge starts
 * @property {Uint16Array} edgeTimes the unweighted time of each directed edge, rounded up
 * @property {Uint32Array} firstSteps an edge's steps run up to the next edge's first step
 * @property {Int8Array} stepLats differences from the previous point
 * @property {Int8Array} stepLons
 * @property {Int16Array} stepHeights
 * @property {Uint8Array} stepAttributes a ground index in bits 0-2 and step flags above it
 * @property {Uint16Array[]} potentials `potential[b] - potential[a]` never exceeds cost(a, b)
 * @property {{ index: Flatbush, firstEdge: number }[]} edgeIndexes edge boxes, in grid cells
 * @property {Uint32Array} borderNodes nodes that a neighbouring pack may share
 * @property {Uint32Array} summitNumbers
 * @property {Uint32Array} summitNodes
 * @property {Uint32Array} carParkNodes
 * @property {string[]} carParkNames
 */

/** @returns {Graph} */
export function openGraph(bytes) {
  const { potentials, edgeIndex, carParkNames, ...arrays } = decodeSections(bytes);
  const nodeCount = arrays.nodeLats.length;
  const potentialCount = nodeCount && potentials.length / nodeCount;
  return {
    ...arrays,
    potentials: Array.from({ length: potentialCount }, (_, index) =>
      potentials.subarray(index * nodeCount, (index + 1) * nodeCount),
    ),
    edgeIndexes:
      edgeIndex.length > 0
        ? [{ index: Flatbush.from(edgeIndex.buffer, edgeIndex.byteOffset), firstEdge: 0 }]
        : [],
    carParkNames: JSON.parse(decodeText(carParkNames)),
  };
}

export const getNodePoint = (graph, node) => ({
  lat: graph.nodeLats[node] / COORDINATE_SCALE,
  lon: graph.nodeLons[node] / COORDINATE_SCALE,
  eleM: graph.nodeHeights[node] / HEIGHT_SCALE,
});

/** Undefined if no safe ground reaches the summit. */
export const getSummitNode = (graph, hillId) =>
  graph.summitNodes[graph.summitNumbers.indexOf(Number(hillId))];

export function getEdgeArc(graph, directedEdge) {
  return graph.arcEdges.indexOf(directedEdge, graph.firstArcs[graph.edgeNodes[directedEdge]]);
}

/** @returns {import('../routeLine').RoutePoint[]} */
export function getEdgePoints(graph, directedEdge) {
  const { stepLats, stepLons, stepHeights, stepAttributes, firstSteps } = graph;
  const edge = directedEdge >> 1;
  const node = graph.edgeNodes[2 * edge];
  let lat = graph.nodeLats[node];
  let lon = graph.nodeLons[node];
  const createPoint = (height, attributes) => ({
    lat: lat / COORDINATE_SCALE,
    lon: lon / COORDINATE_SCALE,
    eleM: height / HEIGHT_SCALE,
    ground: GROUND_TYPES[attributes & 7],
    flags: attributes >> 3,
  });
  const points = [createPoint(graph.nodeHeights[node], stepAttributes[firstSteps[edge]])];
  for (let step = firstSteps[edge]; step < firstSteps[edge + 1]; step += 1) {
    lat += stepLats[step];
    lon += stepLons[step];
    points.push(createPoint(stepHeights[step], stepAttributes[step]));
  }
  return directedEdge & 1 ? reversePoints(points) : points;
}

export function findEdgesInBox(graph, box) {
  return graph.edgeIndexes.flatMap(({ index, firstEdge }) =>
    index.search(...toCellBounds(box)).map((edge) => firstEdge + edge),
  );
}
