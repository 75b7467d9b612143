import { sumBy } from '../../../common/arrays';
import { getOtherEnd, isScramble } from './stepGraph';

const MAX_STUB_LENGTHS_M = { road: 400, track: 200, path: 80, openHill: 80 };
// Keeps an edge's cost inside 16 bits and its bounding box small.
const MAX_EDGE_STEP_COUNT = 100;

function isJunction({ steps, isBorder, isDestination }) {
  return (
    steps.length !== 2 ||
    isBorder ||
    isDestination ||
    isScramble(steps[0]) !== isScramble(steps[1]) ||
    (steps[0].kind === 'openHill') !== (steps[1].kind === 'openHill')
  );
}

/** Follows `firstStep` from `start` to the next junction. */
function followChain(start, firstStep) {
  const steps = [firstStep];
  const vertices = [start, getOtherEnd(firstStep, start)];
  while (!isJunction(vertices.at(-1))) {
    const vertex = vertices.at(-1);
    const step = vertex.steps[vertex.steps[0] === steps.at(-1) ? 1 : 0];
    steps.push(step);
    vertices.push(getOtherEnd(step, vertex));
  }
  return { vertices, steps };
}

/** Short dead ends lead only to houses and gates, and make up much of a region's junctions. */
function removeStubs(graph) {
  for (const vertex of graph.vertices) {
    if (vertex.steps.length === 1 && !vertex.isDestination && !vertex.isBorder) {
      const { vertices, steps } = followChain(vertex, vertex.steps[0]);
      const maxLengthM = Math.min(...steps.map((step) => MAX_STUB_LENGTHS_M[step.kind]));
      if (sumBy(steps, (step) => step.distanceM) <= maxLengthM) {
        vertices.forEach((member) => {
          member.steps = member.steps.filter((step) => !steps.includes(step));
        });
      }
    }
  }
}

function splitChain({ vertices, steps }) {
  const edges = [];
  for (let start = 0; start < steps.length; start += MAX_EDGE_STEP_COUNT) {
    const end = start + MAX_EDGE_STEP_COUNT;
    edges.push({ vertices: vertices.slice(start, end + 1), steps: steps.slice(start, end) });
  }
  return edges;
}

/** Merges the steps between junctions into edges of `{ vertices, steps }`. */
export function contractGraph(graph) {
  // The first pass turns the parent edge of removed stubs into a new stub.
  removeStubs(graph);
  removeStubs(graph);
  const usedSteps = new Set();
  const edges = [];
  for (const junction of graph.vertices.filter(isJunction)) {
    for (const step of junction.steps) {
      if (!usedSteps.has(step)) {
        const chain = followChain(junction, step);
        usedSteps.add(chain.steps.at(-1));
        edges.push(...splitChain(chain));
      }
    }
  }
  return edges;
}
