import fc from 'fast-check';
import { CancelledError, createTimeSlicer } from '../../../common/async';
import { toRadians } from '../../../common/numbers';
import { createRoutingForPacks } from '../../../dev/routing/memoryPacks';
import { createCrossingTest } from '../../../scripts/regions/routing/pathHazards';
import {
  createArea,
  createNode,
  createTestRouting,
  createWay,
  hasFlag,
  routeBetween,
  toPoint,
  toPosition,
} from '../../../test/support/testTerrain';
import { STEP_FLAGS } from '../routeLine';
import { getLineMinutes, measureLine } from '../timing';

const PATH = { highway: 'path' };
const WEST = [0, 0];
const EAST = [1000, 0];
const DIRECT_M = 1000;
const DETOUR_M = 1600;
const HAZARD_FLAGS = STEP_FLAGS.cliff | STEP_FLAGS.water | STEP_FLAGS.unrouted;

const detour = createWay(PATH, [-200, 0], WEST, [0, 300], [1000, 300], EAST, [1200, 0]);
const createBarrier = (tags, halfLengthM) =>
  createWay(tags, [500, -halfLengthM], [500, halfLengthM]);
const getRoundedDistanceM = (points) => Math.round(measureLine(points).distanceM / 50) * 50;
const routeAcross = (features, options) =>
  routeBetween(createTestRouting(features), WEST, EAST, options);

describe('choice of ways', () => {
  test.each([
    [{ highway: 'path' }, DIRECT_M],
    [{ highway: 'track', access: 'private' }, DETOUR_M],
    [{ highway: 'track', access: 'private', foot: 'yes' }, DIRECT_M],
    [{ highway: 'service', access: 'private', designation: 'public_footpath' }, DIRECT_M],
    [{ highway: 'cycleway', foot: 'no' }, DETOUR_M],
    [{ highway: 'trunk' }, DETOUR_M],
    [{ highway: 'motorway' }, DETOUR_M],
    [{ highway: 'via_ferrata' }, DETOUR_M],
    [{ highway: 'path', tidal: 'yes' }, DETOUR_M],
    [{ highway: 'path', sac_scale: 'mountain_hiking' }, DIRECT_M],
    [{ highway: 'path', sac_scale: 'alpine_hiking' }, DETOUR_M],
  ])('with a short cut tagged %j the leg is %i m', async (tags, expectedM) => {
    const points = await routeAcross({ ways: [detour, createWay(tags, WEST, EAST)] });
    expect(getRoundedDistanceM(points)).toBe(expectedM);
    expect(hasFlag(points, STEP_FLAGS.offPath)).toBe(false);
  });

  test('a scramble is taken, and flagged, once the walker allows scrambles', async () => {
    const scramble = createWay({ ...PATH, sac_scale: 'alpine_hiking' }, WEST, EAST);
    const points = await routeAcross({ ways: [detour, scramble] }, { allowsScrambles: true });
    expect(hasFlag(points, STEP_FLAGS.scramble)).toBe(true);
  });

  test('a climb is avoided even when the walker allows scrambles', async () => {
    const climb = createWay({ ...PATH, sac_scale: 'difficult_alpine_hiking' }, WEST, EAST);
    const points = await routeAcross({ ways: [detour, climb] }, { allowsScrambles: true });
    expect(getRoundedDistanceM(points)).toBe(DETOUR_M);
  });

  test('an ungraded path through a cliff is avoided', async () => {
    const ways = [detour, createWay(PATH, WEST, EAST), createBarrier({ natural: 'cliff' }, 100)];
    expect(getRoundedDistanceM(await routeAcross({ ways }))).toBe(DETOUR_M);
  });

  test('an ungraded path along a knife-edge ridge counts as a scramble', async () => {
    const getHeightM = ([, northM]) => 900 - Math.min(Math.abs(northM), 300) * 1.2;
    const points = await routeAcross(
      { ways: [createWay(PATH, WEST, EAST)], getHeightM },
      { allowsScrambles: true },
    );
    expect(hasFlag(points, STEP_FLAGS.scramble)).toBe(true);
  });

  test.each([
    [PATH, true],
    [{ ...PATH, bridge: 'yes' }, false],
  ])('a river crossing tagged %j has ford=%s', async (tags, expected) => {
    const ways = [createWay(tags, WEST, EAST), createBarrier({ waterway: 'river' }, 2000)];
    expect(hasFlag(await routeAcross({ ways }), STEP_FLAGS.ford)).toBe(expected);
  });

  test('a ford node is flagged', async () => {
    const ways = [createWay(PATH, WEST, [500, 0], EAST)];
    const points = await routeAcross({ ways, nodes: [createNode({ ford: 'yes' }, [500, 0])] });
    expect(hasFlag(points, STEP_FLAGS.ford)).toBe(true);
  });

  test('two waypoints on one edge are joined along it', async () => {
    const points = await routeBetween(
      createTestRouting({ ways: [detour] }),
      [800, 300],
      [200, 300],
    );
    expect(getRoundedDistanceM(points)).toBe(600);
  });
});

describe('ground', () => {
  const routeOver = (wayTags, areaTags) =>
    routeAcross({
      ways: [createWay(wayTags, WEST, EAST)],
      areas: [createArea(areaTags, [-1000, -1000, 2000, 1000])],
    });

  test('level scree takes exactly 1.5 times as long as a path', async () => {
    const screeMinutes = getLineMinutes(await routeOver(PATH, { natural: 'scree' }));
    expect(screeMinutes / getLineMinutes(await routeOver(PATH, {}))).toBeCloseTo(1.5, 9);
  });

  test.each([
    [PATH, { natural: 'wetland' }, 'bog'],
    [PATH, { landuse: 'forest' }, 'forestry'],
    [PATH, { natural: 'heath' }, 'path'],
    [{ ...PATH, trail_visibility: 'bad' }, { natural: 'heath' }, 'heather'],
    [{ ...PATH, trail_visibility: 'bad' }, {}, 'other'],
    [{ ...PATH, surface: 'wood' }, { natural: 'wetland' }, 'path'],
    [{ highway: 'track' }, { landuse: 'forest' }, 'path'],
  ])('%j over %j is %s', async (wayTags, areaTags, expected) => {
    const points = await routeOver(wayTags, areaTags);
    expect(new Set(points.map(({ ground }) => ground))).toEqual(new Set([expected]));
  });
});

describe('open hill', () => {
  test('clear ground is crossed in a straight line flagged as pathless', async () => {
    const points = await routeAcross({});
    expect(getRoundedDistanceM(points)).toBe(DIRECT_M);
    expect(points.every(({ flags }) => flags === STEP_FLAGS.offPath)).toBe(true);
  });

  test.each([
    ['a cliff', { ways: [createBarrier({ natural: 'cliff' }, 300)] }],
    ['a river', { ways: [createBarrier({ waterway: 'river' }, 300)] }],
    ['a lake', { areas: [createArea({ natural: 'water' }, [400, -300, 600, 300])] }],
    ['a long lake', { areas: [createArea({ natural: 'water' }, [400, -1100, 600, 1100])] }],
  ])('%s is walked around', async (name, features) => {
    const points = await routeAcross(features);
    expect(hasFlag(points, HAZARD_FLAGS)).toBe(false);
    expect(Math.max(...points.map((point) => Math.abs(toPosition(point)[1])))).toBeGreaterThan(300);
  });

  test('fields are passed by the path, although crossing them is quicker', async () => {
    const points = await routeAcross({
      ways: [createWay(PATH, WEST, [0, 1000], [1000, 1000], [1000, 100])],
      areas: [createArea({ landuse: 'farmland' }, [100, -1400, 900, 1400])],
    });
    expect(getRoundedDistanceM(points)).toBe(3000);
  });

  test('a search that yields is cancelled by its signal', async () => {
    const timeSlicer = {
      ...createTimeSlicer({ signal: AbortSignal.abort() }),
      isYieldDue: () => true,
    };
    const leg = { from: toPoint(WEST), to: toPoint(EAST) };
    await expect(createTestRouting({}).routeLeg(leg, timeSlicer)).rejects.toThrow(CancelledError);
  });

  test('a river is crossed by its bridge', async () => {
    const bridge = createWay({ ...PATH, bridge: 'yes' }, [400, 400], [600, 400]);
    const points = await routeAcross({
      ways: [createBarrier({ waterway: 'river' }, 2000), bridge],
    });
    expect(hasFlag(points, HAZARD_FLAGS)).toBe(false);
    expect(points.some(({ ground }) => ground === 'path')).toBe(true);
  });

  test.each([
    [32, false],
    [37, true],
  ])('an unbroken slope of %i° has unrouted=%s', async (degrees, expected) => {
    const gradient = Math.tan(toRadians(degrees));
    const getHeightM = ([eastM]) => 400 + Math.min(Math.max(eastM - 400, 0), 200) * gradient;
    expect(hasFlag(await routeAcross({ getHeightM }), STEP_FLAGS.unrouted)).toBe(expected);
  });

  test('a routed leg never crosses a cliff', async () => {
    const positionArbitrary = fc.tuple(
      fc.integer({ min: -100, max: 1100 }),
      fc.integer({ min: -400, max: 400 }),
    );
    const cliffArbitrary = fc
      .array(positionArbitrary, { minLength: 2, maxLength: 3 })
      .map((positions) => createWay({ natural: 'cliff' }, ...positions));
    await fc.assert(
      fc.asyncProperty(fc.array(cliffArbitrary, { minLength: 1, maxLength: 4 }), async (ways) => {
        const points = await routeAcross({ ways, extentsM: [[-300, -600, 1300, 600]] });
        fc.pre(!hasFlag(points, STEP_FLAGS.unrouted));
        const crossesCliff = createCrossingTest(ways);
        expect(points.slice(1).some((point, index) => crossesCliff(points[index], point))).toBe(
          false,
        );
      }),
      { numRuns: 15 },
    );
  });
});

describe('packs', () => {
  test('a leg follows one path across two packs that share no junction', async () => {
    const routing = createTestRouting({
      ways: [
        createWay(
          PATH,
          [-2000, 0],
          [-2000, 500],
          [-1000, 500],
          [1000, 500],
          [2000, 500],
          [2000, 0],
        ),
      ],
      extentsM: [
        [-2500, -500, 300, 1000],
        [-300, -500, 2500, 1000],
      ],
    });
    const points = await routeBetween(routing, [-2000, 0], [2000, 0]);
    expect(getRoundedDistanceM(points)).toBe(5000);
    expect(hasFlag(points, STEP_FLAGS.offPath)).toBe(false);
  });

  test('with no pack a leg is straight and its ascent is unknown', async () => {
    const points = await routeBetween(createRoutingForPacks([]), WEST, EAST);
    expect(measureLine(points)).toMatchObject({ distanceM: DIRECT_M, ascentM: null });
  });

  test('a leg over the length limit is refused', async () => {
    await expect(routeBetween(createRoutingForPacks([]), WEST, [0, 151_000])).rejects.toThrow(
      'up to 150 km apart',
    );
  });
});

describe('snapping', () => {
  test.each([
    [340, 300],
    [400, 400],
  ])('a tap %i m north, beside a path at 300 m, lands at %i m', async (northM, expectedM) => {
    const waypoint = await createTestRouting({ ways: [detour] }).snapWaypoint(
      toPoint([500, northM]),
      50,
    );
    expect(toPosition(waypoint)[1]).toBeCloseTo(expectedM, -1);
  });
});
