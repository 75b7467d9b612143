import { MINUTE_MS } from '../../../common/format/dates';
import { setPreference } from '../../../common/storage/preferences';
import { getDaylight } from '../../../conditions/services/daylight';
import { createShapeRoute, SHAPES, walkCorners } from '../../../test/support/courseWalks';
import {
  createSteadyGhost,
  openFollowingPhone,
  startFollowing,
} from '../../../test/support/followingPhone';
import {
  FAIRFIELD_ID,
  FLAT_GROUND,
  getSummitPoint,
  START_TIME,
} from '../../../test/support/walkTracks';
import { spokenAlertsPreference } from '../../services/collections';

const ROUTE = createShapeRoute(SHAPES.straight);
const DEPARTURE = [
  [0, 0],
  [200, 0],
  [200, 300],
];

async function walkLive({ recorder }, corners, options) {
  const startTime = recorder.getState().position?.t;
  for (const fix of walkCorners(corners, { spacingM: 20.1, startTime, ...options })) {
    await recorder.handleFixes([fix]);
  }
}

test('leaving the route warns once, with the way back', async () => {
  const phone = await startFollowing(ROUTE);
  await walkLive(phone, DEPARTURE);
  expect(phone.output).toEqual({
    spokenTexts: [
      expect.stringMatching(/^You have left the route. It is \d+ metres to the south.$/),
    ],
    vibrationCount: 1,
  });
});

test('leaving again after rejoining warns again', async () => {
  const phone = await startFollowing(ROUTE);
  await walkLive(phone, [...DEPARTURE, [400, 0], [400, -300]]);
  expect(phone.output.vibrationCount).toBe(2);
});

test('a restart does not repeat a warning', async () => {
  const phone = await startFollowing(ROUTE);
  await walkLive(phone, DEPARTURE);
  const restarted = await openFollowingPhone(phone.files);
  await walkLive(restarted, [
    [200, 300],
    [200, 400],
  ]);
  expect(restarted.output).toEqual({ spokenTexts: [], vibrationCount: 0 });
});

test('with spoken alerts off, a warning only vibrates', async () => {
  const phone = await startFollowing(ROUTE);
  await setPreference(phone.database, spokenAlertsPreference, false);
  await walkLive(phone, DEPARTURE);
  expect(phone.output).toEqual({ spokenTexts: [], vibrationCount: 1 });
});

test('the walk to the start is not a departure from the route', async () => {
  const phone = await startFollowing(ROUTE);
  await walkLive(phone, [
    [-500, 0],
    [100, 0],
  ]);
  expect(phone.output).toEqual({ spokenTexts: [], vibrationCount: 0 });
});

describe('setting off 40 minutes before dusk on a 27-minute route', () => {
  const startTime = getDaylight(FLAT_GROUND, START_TIME).duskAt - 40 * MINUTE_MS;

  test.each([
    [0, 1.25],
    [1, 0.4],
  ])('gives %d dusk warnings at %d m/s', async (expectedCount, speedMps) => {
    const phone = await startFollowing(ROUTE);
    await walkLive(
      phone,
      [
        [0, 0],
        [900, 0],
      ],
      { startTime, speedMps },
    );
    expect(phone.output.spokenTexts).toEqual(
      Array(expectedCount).fill(expect.stringContaining('It will be dark by')),
    );
  });
});

test('a summit is followed by the next target and the gap', async () => {
  const origin = getSummitPoint(FAIRFIELD_ID);
  const route = createShapeRoute(
    [
      [-300, 0],
      [0, 0],
      [300, 0],
    ],
    { origin },
  );
  const phone = await startFollowing(route, { ghost: createSteadyGhost(route, 1.1) });
  await walkLive(
    phone,
    [
      [-300, 0],
      [100, 0],
    ],
    { origin },
  );
  expect(phone.output.spokenTexts).toEqual([
    expect.stringMatching(/^Next: Finish, \d+ metres. Against your ghost: \d+ seconds ahead.$/),
  ]);
});

test('back-track warns about its own path and not about the route', async () => {
  const phone = await startFollowing(ROUTE);
  await walkLive(phone, [
    [0, 0],
    [600, 0],
  ]);
  await phone.following.setBackTracking(true);
  await walkLive(phone, [
    [600, 0],
    [200, 0],
    [200, 200],
  ]);
  expect(phone.output.spokenTexts).toEqual(['You have left your outward path. Head south.']);
});
