import { groupBy, sumBy } from '../../../common/arrays';
import { createTimeSlicer } from '../../../common/async';
import { mapWithYields } from '../timeSlicing';
import { NO_EDGE } from './graph';

const COPIED_ARRAY_NAMES = [
  ...['nodeLats', 'nodeLons', 'nodeHeights', 'edgeTimes', 'summitNumbers'],
  ...['stepLats', 'stepLons', 'stepHeights', 'stepAttributes'],
];
const NODE_ARRAY_NAMES = ['edgeNodes', 'borderNodes', 'summitNodes', 'carParkNodes'];
const BATCH_NODE_COUNT = 1000;

const getNodeCount = (graph) => graph.nodeLats.length;
const getEdgeCount = (graph) => graph.firstSteps.length - 1;

const getOffsets = (graphs, getCount) =>
  graphs.map((graph, index) => sumBy(graphs.slice(0, index), getCount));

/** Concatenates typed arrays, adding `increments[i]` to each value of `arrays[i]`. */
function concatenateArrays(arrays, increments) {
  const ArrayType = increments ? Uint32Array : arrays[0].constructor;
  const result = new ArrayType(sumBy(arrays, (array) => array.length));
  let start = 0;
  arrays.forEach((array, arrayIndex) => {
    const increment = increments?.[arrayIndex];
    const end = start + array.length;
    result.set(array, start);
    for (let index = start; increment > 0 && index < end; index += 1) {
      result[index] += increment;
    }
    start = end;
  });
  return result;
}

/** Maps each node to the nodes of other packs that stand for the same junction or summit. */
function findDuplicateNodes(
  { borderNodes, nodeLats, nodeLons, summitNodes, summitNumbers },
  nodeOffsets,
) {
  const getPackIndex = (node) => nodeOffsets.findLastIndex((offset) => offset <= node);
  const junctionGroups = groupBy(borderNodes, (node) => `${nodeLats[node]},${nodeLons[node]}`);
  const summitGroups = [...groupBy(summitNodes.keys(), (index) => summitNumbers[index]).values()];
  const duplicatesByNode = new Map();
  for (const nodes of [
    ...junctionGroups.values(),
    ...summitGroups.map((indexes) => indexes.map((index) => summitNodes[index])),
  ]) {
    for (const node of nodes) {
      const duplicates = nodes.filter((other) => getPackIndex(other) !== getPackIndex(node));
      if (duplicates.length > 0) {
        duplicatesByNode.set(node, duplicates);
      }
    }
  }
  return duplicatesByNode;
}

async function mergeArcs(graphs, { nodeOffsets, edgeOffsets, duplicatesByNode, timeSlicer }) {
  const arcCount =
    sumBy(graphs, (graph) => graph.arcTargets.length) +
    sumBy([...duplicatesByNode.values()], (duplicates) => duplicates.length);
  const firstArcs = new Uint32Array(sumBy(graphs, getNodeCount) + 1);
  const arcTargets = new Uint32Array(arcCount);
  const arcCosts = new Uint16Array(arcCount);
  const arcIsScramble = new Uint8Array(arcCount);
  const arcEdges = new Uint32Array(arcCount).fill(NO_EDGE);
  let mergedArc = 0;
  const addJoiningArc = (duplicateNode) => {
    arcTargets[mergedArc] = duplicateNode;
    mergedArc += 1;
  };

  for (const [packIndex, graph] of graphs.entries()) {
    const nodeOffset = nodeOffsets[packIndex];
    const directedEdgeOffset = 2 * edgeOffsets[packIndex];
    for (let node = 0; node < graph.nodeLats.length; node += 1) {
      for (let arc = graph.firstArcs[node]; arc < graph.firstArcs[node + 1]; arc += 1) {
        arcTargets[mergedArc] = graph.arcTargets[arc] + nodeOffset;
        arcCosts[mergedArc] = graph.arcCosts[arc];
        arcIsScramble[mergedArc] = graph.arcIsScramble[arc];
        arcEdges[mergedArc] = graph.arcEdges[arc] + directedEdgeOffset;
        mergedArc += 1;
      }
      duplicatesByNode.get(nodeOffset + node)?.forEach(addJoiningArc);
      firstArcs[nodeOffset + node + 1] = mergedArc;
      if (node % BATCH_NODE_COUNT === 0 && timeSlicer.isYieldDue()) {
        await timeSlicer.yieldToEventLoop();
      }
    }
  }
  return { firstArcs, arcTargets, arcCosts, arcIsScramble, arcEdges };
}

/** One graph over several packs, joined by free arcs wherever they share a junction. */
export async function mergeGraphs(graphs) {
  if (graphs.length === 1) {
    return graphs[0];
  }
  const timeSlicer = createTimeSlicer();
  const getArrays = (name) => graphs.map((graph) => graph[name]);
  const nodeOffsets = getOffsets(graphs, getNodeCount);
  const edgeOffsets = getOffsets(graphs, getEdgeCount);
  const mergeArray = (name) =>
    concatenateArrays(getArrays(name), NODE_ARRAY_NAMES.includes(name) ? nodeOffsets : null);
  const names = [...COPIED_ARRAY_NAMES, ...NODE_ARRAY_NAMES];
  const arrays = Object.fromEntries(
    await mapWithYields(names, timeSlicer, (name) => [name, mergeArray(name)]),
  );
  await timeSlicer.yieldToEventLoop();
  const duplicatesByNode = findDuplicateNodes(arrays, nodeOffsets);
  return {
    ...arrays,
    ...(await mergeArcs(graphs, { nodeOffsets, edgeOffsets, duplicatesByNode, timeSlicer })),
    firstSteps: concatenateArrays(
      getArrays('firstSteps').map((steps, index) => steps.subarray(index === 0 ? 0 : 1)),
      getOffsets(graphs, (graph) => graph.stepLats.length),
    ),
    // A pack's potentials are not valid lower bounds for paths through neighbouring packs.
    potentials: [],
    edgeIndexes: graphs.flatMap((graph, packIndex) =>
      graph.edgeIndexes.map(({ index }) => ({ index, firstEdge: edgeOffsets[packIndex] })),
    ),
    carParkNames: getArrays('carParkNames').flat(),
  };
}
