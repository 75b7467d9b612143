import { getHill } from '../../../hills/services/hillTable';
import { getRoutePoints, STEP_FLAGS } from '../../../routes/services/routeLine';
import { createTestTerrain, hasFlag } from '../../../test/support/testTerrain';
import { getRegionDefinition } from '../definitions.mjs';
import { hasRightToRoam } from './accessRules';
import { createCrossingTest } from './pathHazards';

const PINHAW_BEACON = getHill('5324');
const { createArea, createNode, createTestRouting, createWay, toPoint } =
  createTestTerrain(PINHAW_BEACON);

const CAR_PARK = [-600, 0];
const SUMMIT = [0, 0];
const GATE = [-300, 120];
const FIELD_EXTENT_M = [-150, -150, 150, 150];
const WALL = { barrier: 'wall' };
const PRIVATE_PATH = { highway: 'footway', access: 'private' };
const LOWLAND_HEIGHT_M = 150;

function createRouting({ ways = [], nodes = [], heightM = 400, ...options }) {
  return createTestRouting({
    extentsM: [[-800, -600, 600, 600]],
    ways: [createWay({ highway: 'tertiary' }, [-600, -500], CAR_PARK, [-600, 500]), ...ways],
    nodes: [createNode({ amenity: 'parking' }, CAR_PARK), ...nodes],
    getHeightM: () => heightM,
    ...options,
  });
}

const proposeRoute = (features) => createRouting(features).proposeRoute(PINHAW_BEACON);

/** A line between the car park and the summit. By default it spans the region. */
const createBoundary = (tags, halfLengthM = 700) =>
  createWay(tags, [-300, -halfLengthM], GATE, [-300, halfLengthM]);

const createSquareWall = (halfWidthM) =>
  createWay(
    WALL,
    [-halfWidthM, -halfWidthM],
    [halfWidthM, -halfWidthM],
    [halfWidthM, halfWidthM],
    [-halfWidthM, halfWidthM],
    [-halfWidthM, -halfWidthM],
  );

function crossesAnyWay(points, ways) {
  const crossesLine = createCrossingTest(ways);
  return points.slice(1).some((point, index) => crossesLine(points[index], point));
}

describe('a pathless summit in a field', () => {
  test.each([
    { landuse: 'farmland' },
    { landuse: 'meadow' },
    { landuse: 'grass' },
    { landuse: 'orchard' },
    { leisure: 'garden' },
    { natural: 'wood', access: 'private' },
    { natural: 'grassland', barrier: 'fence' },
  ])('tagged %j gets no suggested route', async (tags) => {
    expect(await proposeRoute({ areas: [createArea(tags, FIELD_EXTENT_M)] })).toBeNull();
  });

  test('mapped only by its walls gets no suggested route', async () => {
    expect(await proposeRoute({ ways: [createSquareWall(150)] })).toBeNull();
  });

  test('gets a suggested route in Scotland', async () => {
    const areas = [createArea({ landuse: 'farmland' }, FIELD_EXTENT_M)];
    expect((await proposeRoute({ areas, country: 'Scotland' })).hillIds).toEqual([
      PINHAW_BEACON.id,
    ]);
  });

  test('can still be the walker’s own waypoint', async () => {
    const routing = createRouting({ ways: [createSquareWall(150)] });
    const points = await routing.routeLeg({ from: toPoint(CAR_PARK), to: toPoint(SUMMIT) });
    expect(hasFlag(points, STEP_FLAGS.unrouted)).toBe(false);
  });
});

test.each([
  [{}, { barrier: 'gate' }, true],
  [{}, { barrier: 'gate', access: 'private' }, false],
  [{}, { barrier: 'gate', locked: 'yes' }, false],
  [{}, { barrier: 'gate', locked: 'yes', foot: 'yes' }, true],
  [{ designation: 'public_footpath' }, { barrier: 'gate', access: 'private' }, true],
  [{ access: 'customers' }, { barrier: 'gate' }, false],
])(
  'a field track tagged %j with a gate tagged %j is used: %s',
  async (tags, gateTags, expected) => {
    const route = await proposeRoute({
      areas: [createArea({ landuse: 'farmland' }, [-550, -600, 600, 600])],
      ways: [createWay({ highway: 'track', ...tags }, CAR_PARK, GATE, SUMMIT)],
      nodes: [createNode(gateTags, GATE)],
    });
    expect(route !== null).toBe(expected);
  },
);

describe('boundaries', () => {
  const gatedWall = {
    ways: [createBoundary(WALL)],
    nodes: [createNode({ barrier: 'stile' }, GATE)],
  };
  const wallAwayFromGate = [
    createWay(WALL, [-300, -700], [-300, 60]),
    createWay(WALL, [-300, 180], [-300, 700]),
  ];

  test.each([WALL, { barrier: 'fence' }, { barrier: 'hedge' }, PRIVATE_PATH])(
    'a suggested route goes round a line tagged %j',
    async (tags) => {
      const ways = [createBoundary(tags, 300)];
      expect(crossesAnyWay(getRoutePoints(await proposeRoute({ ways })), ways)).toBe(false);
    },
  );

  test('a suggested route crosses a wall at its stile', async () => {
    const points = getRoutePoints(await proposeRoute(gatedWall));
    expect(crossesAnyWay(points, wallAwayFromGate)).toBe(false);
  });

  test('a leg between the walker’s own waypoints crosses a wall at its stile', async () => {
    const leg = { from: toPoint([-450, -20]), to: toPoint([-150, -20]) };
    const points = await createRouting(gatedWall).routeLeg(leg);
    expect(crossesAnyWay(points, wallAwayFromGate)).toBe(false);
  });

  test('a wall round hill grazing is crossed when there is no other way', async () => {
    const route = await proposeRoute({ ways: [createSquareWall(400)] });
    expect(route.hillIds).toEqual([PINHAW_BEACON.id]);
  });

  test.each([WALL, PRIVATE_PATH])('a lowland line tagged %j is never crossed', async (tags) => {
    const ways = [createBoundary(tags)];
    expect(await proposeRoute({ ways, heightM: LOWLAND_HEIGHT_M })).toBeNull();
  });

  test('lowland with no mapped boundary is crossed when there is no other way', async () => {
    expect((await proposeRoute({ heightM: LOWLAND_HEIGHT_M })).hillIds).toEqual([PINHAW_BEACON.id]);
  });
});

test.each([
  ['galloway', true],
  ['cheviots', false],
  ['snowdonia', false],
  ['kerry', false],
])('the right to roam holds throughout %s: %s', (regionId, expected) => {
  expect(hasRightToRoam(getRegionDefinition(regionId))).toBe(expected);
});
