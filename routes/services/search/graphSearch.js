import FlatQueue from 'flatqueue';
import { COST_UNITS_PER_MINUTE, NO_EDGE, TIME_UNITS_PER_MINUTE } from '../network/graph';
import { yieldIfDue } from '../timeSlicing';

const UNREACHED = 0x3fffffff;
const NO_NODE = -1;
const BATCH_NODE_COUNT = 1000;
const workspacesByGraph = new WeakMap();

function createWorkspace(graph) {
  const nodeCount = graph.nodeLats.length;
  return {
    costs: new Int32Array(nodeCount).fill(UNREACHED),
    priorities: new Int32Array(nodeCount),
    parentNodes: new Int32Array(nodeCount),
    parentArcs: new Uint32Array(nodeCount),
    zeroPotential: new Uint16Array(nodeCount),
    queue: new FlatQueue(),
  };
}

/** Synchronous searches of a graph cannot overlap, so they share one set of arrays. */
function resetWorkspace(graph) {
  if (!workspacesByGraph.has(graph)) {
    workspacesByGraph.set(graph, createWorkspace(graph));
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

/** A* with landmark bounds, run one batch of nodes at a time. */
class PathSearch {
  bestCost = UNREACHED;
  bestTarget = null;

  constructor(graph, workspace, { sources, targets, allowsScrambles = false }) {
    Object.assign(this, { graph, workspace, allowsScrambles });
    this.sourcesByNode = indexCheapestByNode(sources);
    this.targetsByNode = indexCheapestByNode(targets);
    if (sources.length > 0 && targets.length > 0) {
      const bounds = selectBounds(graph, { sources, targets, ...workspace });
      this.relaxNode = createRelaxer(workspace, bounds);
      this.sourcesByNode.forEach(({ node, cost }) => this.relaxNode(node, cost, NO_NODE, 0));
    }
  }

  isRunning() {
    return this.workspace.queue.peekValue() < this.bestCost;
  }

  visitTarget(target, cost) {
    if (cost + target.cost < this.bestCost) {
      this.bestCost = cost + target.cost;
      this.bestTarget = target;
    }
  }

  visitBatch() {
    const { relaxNode, targetsByNode, allowsScrambles } = this;
    const { firstArcs, arcTargets, arcCosts, arcIsScramble } = this.graph;
    const { costs, priorities, queue } = this.workspace;
    for (let count = 0; count < BATCH_NODE_COUNT; count += 1) {
      const priority = queue.peekValue() ?? UNREACHED;
      if (priority >= this.bestCost) {
        return;
      }
      const node = queue.pop();
      if (priority !== priorities[node]) {
        continue;
      }
      const cost = costs[node];
      if (targetsByNode.has(node)) {
        this.visitTarget(targetsByNode.get(node), cost);
      }
      for (let arc = firstArcs[node], endArc = firstArcs[node + 1]; arc < endArc; arc += 1) {
        const nextCost = cost + arcCosts[arc];
        if (nextCost < costs[arcTargets[arc]] && (allowsScrambles || arcIsScramble[arc] === 0)) {
          relaxNode(arcTargets[arc], nextCost, node, arc);
        }
      }
    }
  }

  getPath() {
    const { bestCost: cost, bestTarget: target } = this;
    if (!target) {
      return null;
    }
    const { sourceNode, edges } = tracePath(this.graph, this.workspace, target.node);
    return { cost, source: this.sourcesByNode.get(sourceNode), target, edges };
  }
}

/**
 * The cheapest path from any of `query.sources` to any of `query.targets`. Each is `{ node, cost }`,
 * with the integer cost of getting to or on from that node.
 * @returns {?{ cost: number, source: object, target: object, edges: number[] }} directed edges
 */
export function findPath(graph, query) {
  const search = new PathSearch(graph, resetWorkspace(graph), query);
  while (search.isRunning()) {
    search.visitBatch();
  }
  return search.getPath();
}

/** As `findPath`, but yields to the event loop, for a search that may cover the whole graph. */
export async function findPathInSlices(graph, query, timeSlicer) {
  const search = new PathSearch(graph, createWorkspace(graph), query);
  while (search.isRunning()) {
    search.visitBatch();
    await yieldIfDue(timeSlicer);
  }
  return search.getPath();
}

function measurePath(graph, workspace, node) {
  let outwardTime = 0;
  let returnTime = 0;
  for (const directedEdge of tracePath(graph, workspace, node).edges) {
    outwardTime += graph.edgeTimes[directedEdge];
    returnTime += graph.edgeTimes[directedEdge ^ 1];
  }
  return {
    outwardCost: workspace.costs[node] / COST_UNITS_PER_MINUTE,
    outwardMinutes: outwardTime / TIME_UNITS_PER_MINUTE,
    returnMinutes: returnTime / TIME_UNITS_PER_MINUTE,
  };
}

/**
 * Visits the nodes set in `isTarget`, cheapest first, without using scrambles. The search ends
 * when `visitTarget(node, { outwardCost, outwardMinutes, returnMinutes })` returns false.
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
