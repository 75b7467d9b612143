import fc from 'fast-check';
import { sumBy } from '../../../common/arrays';
import { createTestRouting, createWay, toPoint } from '../../../test/support/testTerrain';
import { getEdgeArc } from '../network/graph';
import { findPath } from './graphSearch';

const SIDE_COUNT = 9;
const SPACING_M = 250;
const EXTENT_M = [-100, -100, 2400, 2400];
const TAGS = [
  { highway: 'path', sac_scale: 'hiking' },
  { highway: 'track' },
  { highway: 'primary' },
  { highway: 'path', sac_scale: 'alpine_hiking' },
  { highway: 'track', access: 'private' },
];

/** Two ways, east and north, from each crossing of a square lattice. */
function createLattice(tagIndexes) {
  return tagIndexes.map((tagIndex, index) => {
    const eastM = ((index >> 1) % SIDE_COUNT) * SPACING_M;
    const northM = Math.floor((index >> 1) / SIDE_COUNT) * SPACING_M;
    const end = index % 2 === 0 ? [eastM + SPACING_M, northM] : [eastM, northM + SPACING_M];
    return createWay(TAGS[tagIndex], [eastM, northM], end);
  });
}

function getDijkstraCost(graph, { sources, targets, allowsScrambles }) {
  const costs = new Map();
  const pending = [...sources];
  while (pending.length > 0) {
    const { node, cost } = pending.sort((a, b) => b.cost - a.cost).pop();
    for (
      let arc = graph.firstArcs[node];
      !costs.has(node) && arc < graph.firstArcs[node + 1];
      arc += 1
    ) {
      if (allowsScrambles || !graph.arcIsScramble[arc]) {
        pending.push({ node: graph.arcTargets[arc], cost: cost + graph.arcCosts[arc] });
      }
    }
    costs.set(node, costs.get(node) ?? cost);
  }
  return Math.min(...targets.map(({ node, cost }) => (costs.get(node) ?? Infinity) + cost));
}

function expectOptimalPath(graph, query) {
  const path = findPath(graph, query);
  const getEdgeCost = (edge) => graph.arcCosts[getEdgeArc(graph, edge)];
  const cost = path
    ? path.source.cost + sumBy(path.edges, getEdgeCost) + path.target.cost
    : Infinity;
  expect(cost).toBe(getDijkstraCost(graph, query));
}

test('the fast search finds a path that costs the same as plain Dijkstra', async () => {
  const wayCount = 2 * SIDE_COUNT ** 2;
  const terminals = fc.array(fc.record({ node: fc.nat(), cost: fc.nat(200) }), {
    minLength: 1,
    maxLength: 3,
  });
  const query = fc.record({
    sources: terminals,
    targets: terminals,
    allowsScrambles: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(TAGS.length - 1), { minLength: wayCount, maxLength: wayCount }),
      fc.integer({ min: 150, max: 600 }),
      fc.array(query, { minLength: 40, maxLength: 40 }),
      async (tagIndexes, hillWidthM, queries) => {
        const routing = createTestRouting({
          ways: createLattice(tagIndexes),
          extentsM: [EXTENT_M],
          getHeightM: ([eastM, northM]) =>
            400 + 60 * Math.sin(eastM / hillWidthM) + 90 * Math.cos(northM / hillWidthM),
        });
        const { graph } = await routing.loadNetworkAround([toPoint([0, 0])], 0);
        const toNodes = (items) =>
          items.map(({ node, cost }) => ({ node: node % graph.nodeLats.length, cost }));
        for (const { sources, targets, allowsScrambles } of queries) {
          expectOptimalPath(graph, {
            sources: toNodes(sources),
            targets: toNodes(targets),
            allowsScrambles,
          });
        }
      },
    ),
    { numRuns: 10, endOnFailure: true },
  );
});
