import FlatQueue from 'flatqueue';
import { NO_EDGE, TIME_UNITS_PER_MINUTE } from '../network/graph';

const UNREACHED = 0x3fffffff;
const NO_NODE = -1;
const workspacesByGraph = new WeakMap();

/** Searches are synchronous, so all searches of a graph share one set of arrays. */
function resetWorkspace(graph) {
  if (!workspacesByGraph.has(graph)) {
    const nodeCount = graph.nodeLats.length;
    workspacesByGraph.set(graph, {
      costs: new Int32Array(nodeCount),
      priorities: new Int32Array(nodeCount),
      parentNodes: new Int32Array(nodeCount),
      parentArcs: new Uint32Array(nodeCount),
      zeroPotential: new Uint16Array(nodeCount),
      queue: new FlatQueue(),
    });
  }
  const workspace = workspacesByGraph.get(graph);
  workspace.costs.fill(UNREACHED);
  workspace.queue.clear();
  return workspace;
}

/** The three potentials that bound this search most tightly, each with its value at the target. */
function selectBounds(graph, { sources, targets, zeroPotential }) {
  const bounds = graph.potentials.map((values) => {
    let goal = Infinity;
    for (const { node, cost } of targets) {
      goal = Math.min(goal, values[node] + cost);
    }
    return { values, goal, estimate: goal - values[sources[0].node] };
  });
  const noBound = { values: zeroPotential, goal: 0 };
  return [...bounds.sort((a, b) => b.estimate - a.estimate), noBound, noBound, noBound];
}

function tracePath(graph, { parentNodes, parentArcs }, targetNode) {
  const edges = [];
  let node = targetNode;
  for (; parentNodes[node] !== NO_NODE; node = parentNodes[node]) {
    const directedEdge = graph.arcEdges[parentArcs[node]];
    if (directedEdge !== NO_EDGE) {
      edges.push(directedEdge);
    }
  }
  return { sourceNode: node, edges: edges.reverse() };
}

function indexCheapestByNode(terminals) {
  const sorted = [...terminals].sort((a, b) => b.cost - a.cost);
  return new Map(sorted.map((terminal) => [terminal.node, terminal]));
}

function createRelaxer(workspace, [first, second, third]) {
  const { costs, priorities, parentNodes, parentArcs, queue } = workspace;
  const { values: firstValues, goal: firstGoal } = first;
  const { values: secondValues, goal: secondGoal } = second;
  const { values: thirdValues, goal: thirdGoal } = third;
  return function relaxNode(node, cost, parentNode, parentArc) {
    const priority =
      cost +
      Math.max(
        firstGoal - firstValues[node],
        secondGoal - secondValues[node],
        thirdGoal - thirdValues[node],
        0,
      );
    costs[node] = cost;
    priorities[node] = priority;
    parentNodes[node] = parentNode;
    parentArcs[node] = parentArc;
    queue.push(node, priority);
  };
}

function searchToTargets(graph, workspace, { relaxNode, targetsByNode, allowsScrambles }) {
  const { firstArcs, arcTargets, arcCosts, arcIsScramble } = graph;
  const { costs, priorities, queue } = workspace;
  let best = { cost: UNREACHED, target: null };
  for (let priority = queue.peekValue(); priority < best.cost; priority = queue.peekValue()) {
    const node = queue.pop();
    if (priority !== priorities[node]) {
      continue;
    }
    const cost = costs[node];
    const target = targetsByNode.get(node);
    if (target && cost + target.cost < best.cost) {
      best = { cost: cost + target.cost, target };
    }
    for (let arc = firstArcs[node], endArc = firstArcs[node + 1]; arc < endArc; arc += 1) {
      const nextCost = cost + arcCosts[arc];
      if (nextCost < costs[arcTargets[arc]] && (allowsScrambles || arcIsScramble[arc] === 0)) {
        relaxNode(arcTargets[arc], nextCost, node, arc);
      }
    }
  }
  return best;
}

/**
 * The cheapest path from any source to any target, by A* with landmark bounds. Sources and targets
 * are `{ node, cost }`, with the integer cost of getting to or on from that node.
 * @returns {?{ cost: number, source: object, target: object, edges: number[] }} directed edges
 */
export function findPath(graph, { sources, targets, allowsScrambles = false }) {
  if (sources.length === 0 || targets.length === 0) {
    return null;
  }
  const workspace = resetWorkspace(graph);
  const relaxNode = createRelaxer(
    workspace,
    selectBounds(graph, { sources, targets, ...workspace }),
  );
  const sourcesByNode = indexCheapestByNode(sources);
  sourcesByNode.forEach(({ node, cost }) => relaxNode(node, cost, NO_NODE, 0));
  const { cost, target } = searchToTargets(graph, workspace, {
    relaxNode,
    targetsByNode: indexCheapestByNode(targets),
    allowsScrambles,
  });
  if (!target) {
    return null;
  }
  const { sourceNode, edges } = tracePath(graph, workspace, target.node);
  return { cost, source: sourcesByNode.get(sourceNode), target, edges };
}

function measurePath(graph, workspace, node) {
  let outwardTime = 0;
  let returnTime = 0;
  for (const directedEdge of tracePath(graph, workspace, node).edges) {
    outwardTime += graph.edgeTimes[directedEdge];
    returnTime += graph.edgeTimes[directedEdge ^ 1];
  }
  return {
    outwardMinutes: outwardTime / TIME_UNITS_PER_MINUTE,
    returnMinutes: returnTime / TIME_UNITS_PER_MINUTE,
  };
}

/**
 * Visits the nodes set in `isTarget`, cheapest first, without using scrambles. The search ends
 * when `visitTarget(node, { outwardMinutes, returnMinutes })` returns false.
 */
export function visitNearestTargets(graph, { startNode, isTarget, visitTarget }) {
  const { firstArcs, arcTargets, arcCosts, arcIsScramble } = graph;
  const workspace = resetWorkspace(graph);
  const { costs, parentNodes, parentArcs, queue } = workspace;
  costs[startNode] = 0;
  parentNodes[startNode] = NO_NODE;
  queue.push(startNode, 0);
  while (queue.length > 0) {
    const cost = queue.peekValue();
    const node = queue.pop();
    if (cost !== costs[node]) {
      continue;
    }
    if (isTarget[node] && !visitTarget(node, measurePath(graph, workspace, node))) {
      return;
    }
    for (let arc = firstArcs[node], endArc = firstArcs[node + 1]; arc < endArc; arc += 1) {
      const nextNode = arcTargets[arc];
      const nextCost = cost + arcCosts[arc];
      if (nextCost < costs[nextNode] && arcIsScramble[arc] === 0) {
        costs[nextNode] = nextCost;
        parentNodes[nextNode] = node;
        parentArcs[nextNode] = arc;
        queue.push(nextNode, nextCost);
      }
    }
  }
}
