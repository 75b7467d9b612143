import { MINUTE_MS } from '../../../common/format/dates';
import { getDistanceM } from '../../../common/geo/distance';
import { getSampleWalk } from '../../../dev/sampleWalk';
import { routes } from '../../../routes/services/collections';
import { createShapeRoute, SHAPES, toPoint, walkCorners } from '../../../test/support/courseWalks';
import { createTestRoute } from '../../../test/support/createTestRoute';
import {
  createSteadyGhost,
  openFollowingPhone,
  startFollowing,
} from '../../../test/support/followingPhone';
import { getSampleTrack, START_TIME } from '../../../test/support/walkTracks';
import { efforts } from '../../ghosts/services/collections';
import { getBestEffort } from '../../ghosts/services/efforts';

const ROUTE = createShapeRoute(SHAPES.straight);
const GHOST = createSteadyGhost(ROUTE, 1);
const FIXES = walkCorners(SHAPES.straight);
const FIRST_HALF = walkCorners([
  [0, 0],
  [1000, 0],
]);
const LONG_ROUTE = createShapeRoute([
  [0, 0],
  [18_000, 0],
]);

async function recordFixes(fixes, { route = ROUTE, ...selection } = {}) {
  const phone = await startFollowing(route, selection);
  await phone.recorder.handleFixes(fixes);
  return { ...phone, ...phone.following.getState() };
}

const getMinutesLeft = ({ schedule }) => (schedule.finishAt - schedule.startAt) / MINUTE_MS;

describe('progress', () => {
  test('names the next two summits', async () => {
    const route = createTestRoute({ points: getSampleWalk() });
    const { progress } = await recordFixes(getSampleTrack().slice(0, 100), { route });
    expect(progress.targets.map(({ hillId }) => hillId)).toEqual(['2611', '2573']);
  });

  test('gives the distance and ascent left', async () => {
    const route = createTestRoute({
      points: SHAPES.straight.map((corner, index) => ({ ...toPoint(corner), eleM: index * 400 })),
    });
    const { progress } = await recordFixes(
      walkCorners([
        [0, 0],
        [500, 0],
      ]),
      { route },
    );
    expect(progress.end).toMatchObject({
      distanceM: expect.closeTo(1500, -1),
      ascentM: expect.closeTo(300, 0),
    });
  });

  test('at the standard pace, the time left is the standard time', async () => {
    const { progress } = await recordFixes(
      walkCorners([
        [0, 0],
        [9000, 0],
      ]),
      { route: LONG_ROUTE },
    );
    expect(getMinutesLeft(progress)).toBeCloseTo(120, 0);
  });

  test('half the pace makes the time left much longer', async () => {
    const fixes = walkCorners(
      [
        [0, 0],
        [9000, 0],
      ],
      { speedMps: 0.625 },
    );
    const { progress } = await recordFixes(fixes, { route: LONG_ROUTE });
    expect(getMinutesLeft(progress)).toBeCloseTo(207, 0);
  });

  test('a long lunch hardly changes the pace', async () => {
    const fixes = walkCorners([
      [0, 0],
      [9000, 0],
    ]).map((fix, index) => ({ ...fix, t: fix.t + (index > 900 ? 90 * MINUTE_MS : 0) }));
    const { progress } = await recordFixes(fixes, { route: LONG_ROUTE });
    expect(getMinutesLeft(progress)).toBeLessThan(130);
  });

  test.each([
    [
      'End of day 1',
      [
        [0, 0],
        [1050, 0],
      ],
    ],
    [
      'Finish',
      [
        [950, 0],
        [1050, 0],
      ],
    ],
  ])('a multi-day route is measured to “%s” after walking %j', async (expected, corners) => {
    const points = [
      [0, 0],
      [1000, 0],
      [3000, 0],
    ].map((corner) => toPoint(corner));
    const waypoints = points.map((point, pointIndex) => ({ ...point, pointIndex }));
    const route = createTestRoute({ points, type: 'multiDay', waypoints, dayBreaks: [1] });
    const { progress } = await recordFixes(walkCorners(corners), { route });
    expect(progress.end.name).toBe(expected);
  });

  test('reversing mid-walk measures the walk so far in the new direction', async () => {
    const route = createShapeRoute(SHAPES.loop);
    const { following } = await recordFixes(
      walkCorners([
        [0, 0],
        [0, 300],
      ]),
      { route },
    );
    await following.selectRoute({ routeId: route.id, isReversed: true });
    expect(following.getState().progress).toMatchObject({
      status: 'onRoute',
      alongM: expect.closeTo(300, -1),
    });
  });

  test('stops if the route is deleted', async () => {
    const { database, following } = await recordFixes(FIRST_HALF);
    await database.remove(routes, ROUTE.id);
    expect(await following.refreshState()).toMatchObject({ route: null, progress: null });
  });
});

describe('a race', () => {
  test('has a negative gap when the walker is faster', async () => {
    const { race } = await recordFixes(FIRST_HALF, { ghost: GHOST });
    expect(race.gapS).toBe(-200);
  });

  test('puts the ghost where it was after the same time', async () => {
    const { race } = await recordFixes(FIRST_HALF, { ghost: GHOST });
    expect(getDistanceM(race.ghostPosition, toPoint([800, 0]))).toBeLessThan(1);
  });

  test('runs on through a pause', async () => {
    const { recorder, following } = await recordFixes(FIRST_HALF, { ghost: GHOST });
    await recorder.pause();
    await recorder.handleFixes([{ ...FIRST_HALF.at(-1), t: START_TIME + 1_100_000 }]);
    expect(following.getState().race.gapS).toBe(100);
  });

  test('is the same after a restart', async () => {
    const { files, race } = await recordFixes(FIRST_HALF, { ghost: GHOST });
    const { following } = await openFollowingPhone(files);
    expect((await following.refreshState()).race).toEqual(race);
  });

  test('ignores a ghost from another line', async () => {
    const { ghost } = await recordFixes(FIRST_HALF, { ghost: GHOST, isReversed: true });
    expect(ghost).toBeNull();
  });
});

describe('an effort', () => {
  test('is saved with its walk and its ghost', async () => {
    const { database, recorder } = await recordFixes(FIXES, { ghost: GHOST });
    const walk = await recorder.finish();
    expect(database.list(efforts)).toMatchObject([
      { walkId: walk.id, totalSeconds: 1600, ghost: GHOST },
    ]);
  });

  test('is not saved for a discarded walk', async () => {
    const { database, recorder } = await recordFixes(FIXES);
    await recorder.discard();
    expect(database.list(efforts)).toEqual([]);
  });

  test('is the best once it is the fastest', async () => {
    const { database, recorder } = await recordFixes(FIXES);
    await recorder.finish();
    await recorder.start({ routeId: ROUTE.id });
    await recorder.handleFixes(
      walkCorners(SHAPES.straight, { speedMps: 2, startTime: FIXES.at(-1).t }),
    );
    await recorder.finish();
    expect(getBestEffort(database, ROUTE).totalSeconds).toBe(1000);
  });

  test('does not count once the line is edited', async () => {
    const { database, recorder } = await recordFixes(FIXES);
    await recorder.finish();
    expect(getBestEffort(database, createShapeRoute(SHAPES.loop, { id: ROUTE.id }))).toBeNull();
  });
});

test('back-track does not count a detour as the outward path after a restart', async () => {
  const { files, following, recorder } = await recordFixes(FIRST_HALF);
  await following.setBackTracking(true);
  const fixesWithDetour = walkCorners([
    [0, 0],
    [1000, 0],
    [1000, 200],
  ]);
  await recorder.handleFixes(fixesWithDetour.slice(FIRST_HALF.length));
  const restarted = await openFollowingPhone(files);
  expect((await restarted.following.refreshState()).backTrack.offPathM).toBeCloseTo(200, -1);
});

test('back-track continues after a restart', async () => {
  const { files, following } = await recordFixes(FIRST_HALF);
  await following.setBackTracking(true);
  const restarted = await openFollowingPhone(files);
  expect((await restarted.following.refreshState()).backTrack.remainingM).toBeCloseTo(1000, -1);
});
