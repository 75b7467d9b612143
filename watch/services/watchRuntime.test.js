import { offsetPoint } from '../../common/geo/distance';
import { buildWalk } from '../../dev/sampleWalk';
import {
  addTimes,
  crossHill,
  FAIRFIELD_ID,
  FLAT_GROUND,
  getSummitPoint,
} from '../../test/support/walkTracks';
import { openWatch } from '../../test/support/watchDevices';
import { getTurnDeg } from '../../walks/following/services/backTrack';
import { pendingWalks } from '../../walks/watchLink/services/collections';
import { getWatchMessage } from './statusText';
import { hasSummitAlert } from './summitAlerts';
import { buildWatchProgress, findNearbyHills } from './watchProgress';

/** Fixes along `[eastM, northM]` corners. A longer list of corners extends the same fixes. */
const buildFixes = (corners) =>
  addTimes(
    buildWalk(corners.map(([eastM, northM]) => offsetPoint(FLAT_GROUND, { eastM, northM }))),
  );

async function startWalk(fixes) {
  const watch = await openWatch();
  await watch.recorder.start();
  await watch.recorder.handleFixes(fixes);
  return watch;
}

describe('recording', () => {
  test('restores a walk and its summit after a kill', async () => {
    const { files, recorder } = await startWalk(crossHill(FAIRFIELD_ID));
    const { walkId, distanceM, summits } = recorder.getState();
    const restarted = await openWatch({ files });
    expect(restarted.recorder.getState()).toMatchObject({
      status: 'recording',
      walkId,
      distanceM,
      summits,
    });
  });

  test('queues nothing for a walk with one fix', async () => {
    const watch = await openWatch();
    expect(await watch.recordWalk(buildFixes([[0, 0]]))).toBeNull();
    expect(watch.database.list(pendingWalks)).toEqual([]);
  });

  test('keeps a walk that full storage prevented from being saved', async () => {
    const { files, recorder } = await startWalk(crossHill(FAIRFIELD_ID));
    files.setFreeBytes(0);
    expect(await recorder.finish().catch(getWatchMessage)).toMatch(/space on your watch/);
    files.restart();
    expect(await recorder.finish()).toMatchObject({ hillIds: [FAIRFIELD_ID] });
  });
});

describe('summit alert', () => {
  test('vibrates once and shows at a summit', async () => {
    const { recorder, vibrations } = await startWalk(crossHill(FAIRFIELD_ID));
    expect(vibrations).toEqual(['success']);
    expect(hasSummitAlert(recorder.getState())).toBe(true);
  });

  test('stays dismissed after a kill', async () => {
    const { files, summitAlerts } = await startWalk(crossHill(FAIRFIELD_ID));
    await summitAlerts.dismissAlert();
    const { recorder } = await openWatch({ files });
    expect(hasSummitAlert(recorder.getState())).toBe(false);
  });

  test('expires ten minutes after the summit', async () => {
    const fixes = crossHill(FAIRFIELD_ID);
    const { recorder } = await startWalk([
      ...fixes,
      { ...fixes.at(-1), t: fixes.at(-1).t + 600_000 },
    ]);
    expect(hasSummitAlert(recorder.getState())).toBe(false);
  });
});

describe('back-track', () => {
  const [START, CORNER, TURNING_POINT] = [
    [0, 0],
    [0, 300],
    [400, 300],
  ];
  const OUTWARD_CORNERS = [START, CORNER, TURNING_POINT];

  async function startBackTrack(laterCorners) {
    const outwardFixes = buildFixes(OUTWARD_CORNERS);
    const watch = await startWalk(outwardFixes);
    await watch.backTrackGuide.setBackTracking(true);
    for (const fix of buildFixes([...OUTWARD_CORNERS, ...laterCorners]).slice(
      outwardFixes.length,
    )) {
      await watch.recorder.handleFixes([fix]);
    }
    return watch;
  }

  test('points along the outward path, not at the start', async () => {
    const { bearingDeg, remainingM } = (await startBackTrack([])).backTrackGuide.getGuidance();
    expect(bearingDeg).toBeCloseTo(270, 0);
    expect(remainingM).toBeCloseTo(700, -2);
  });

  test('notifies subscribers once per fix', async () => {
    const { recorder, backTrackGuide } = await startBackTrack([]);
    const listener = jest.fn();
    backTrackGuide.subscribe(listener);
    const lastFix = buildFixes(OUTWARD_CORNERS).at(-1);
    await recorder.handleFixes([{ ...lastFix, t: lastFix.t + 5000 }]);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('continues after a kill', async () => {
    const { files } = await startBackTrack([CORNER, [0, 200]]);
    const { bearingDeg, headingDeg, remainingM } = await (
      await openWatch({ files })
    ).backTrackGuide.refreshGuidance();
    expect(getTurnDeg(bearingDeg, headingDeg)).toBeCloseTo(0, 0);
    expect(remainingM).toBeCloseTo(200, -1);
  });

  test('does not count a detour as the outward path after a kill', async () => {
    const { files } = await startBackTrack([[400, 100]]);
    const { backTrackGuide } = await openWatch({ files });
    expect(await backTrackGuide.refreshGuidance()).toMatchObject({
      isOffPath: true,
      offPathM: expect.closeTo(200, -1),
    });
  });

  test('vibrates once on leaving the path', async () => {
    expect((await startBackTrack([[400, 100]])).vibrations).toEqual(['warning']);
  });

  test('vibrates once on arrival, even if the position drifts out and back', async () => {
    expect((await startBackTrack([CORNER, START, [0, 30], START])).vibrations).toEqual(['success']);
  });

  test('ends with the walk', async () => {
    const { recorder, backTrackGuide } = await startBackTrack([]);
    await recorder.finish();
    expect(backTrackGuide.getGuidance()).toBeNull();
  });
});

describe('progress', () => {
  test('counts a hill once across the phone and unsent walks', () => {
    const progress = buildWatchProgress({
      phoneRecord: { activeListIds: [], baggedHillIds: [FAIRFIELD_ID] },
      unsentWalks: [{ hillIds: [FAIRFIELD_ID, '2539'] }],
    });
    expect(progress.getListProgress('wainwrights').baggedCount).toBe(2);
  });

  test.each([[['wainwrights']], [['munros']], [[]]])(
    'finds the nearest hill with activeListIds=%j',
    (activeListIds) => {
      const hills = findNearbyHills(getSummitPoint(FAIRFIELD_ID), {
        activeListIds,
        maxDistanceM: 1000,
      });
      expect(hills[0].id).toBe(FAIRFIELD_ID);
    },
  );
});
