import fc from 'fast-check';
import { routes } from '../../../routes/services/collections';
import {
  addGpsError,
  createShapeRoute,
  SHAPES,
  trackFixes,
  walkCorners,
} from '../../../test/support/courseWalks';
import { createTestRoute } from '../../../test/support/createTestRoute';
import { createSteadyGhost, startFollowing } from '../../../test/support/followingPhone';
import { createPickedFile, openHillLog } from '../../../test/support/hillLog';
import { encodeFit, FAIRFIELD_ID, getSampleTrack } from '../../../test/support/walkTracks';
import { openWatchPair } from '../../../test/support/watchDevices';
import { writeGpx } from '../../../test/support/writeGpx';
import { getCourse } from '../../following/services/course';
import { commitImport, prepareImport } from '../../importing/services/trackImport';
import { walks } from '../../services/collections';
import { saveTrack } from '../../services/trackedWalks';
import { effortPublications, efforts } from './collections';
import { getEffortSplits } from './effortTiming';
import { matchEarlierWalks, matchNewTrack, removeRedundantEfforts } from './matchedEfforts';

const ROUTE = createShapeRoute(SHAPES.loop);
const addNoise = (fixes) => addGpsError(fixes, { errorM: 3, phase: 1 });
const FIXES = addNoise(walkCorners(SHAPES.loop));
const LOOP_SECONDS = expect.closeTo(1600, -1.5);

let log;

beforeEach(async () => {
  log = await openHillLog();
});

const listEfforts = () => log.database.list(efforts);
const saveRoutes = (...records) =>
  Promise.all(records.map((route) => log.database.put(routes, route)));

async function importFile(content) {
  const pickedFiles = [createPickedFile(content)];
  const { candidates } = await prepareImport({ ...log, importId: 'import', pickedFiles });
  return (await commitImport({ ...log, candidates }))[0];
}

const importFixes = (fixes) => importFile(writeGpx({ segments: [fixes] }));

async function saveWatchWalk(fixes) {
  const { database, progress } = log;
  const segments = [fixes];
  const walk = await saveTrack({ database, progress, id: 'watch', source: 'watch', segments });
  await matchNewTrack({ database, walk, loadSegments: () => segments });
}

test('a walk sent from the watch makes an effort on the route that it followed', async () => {
  const { phone, watch } = await openWatchPair();
  await phone.database.put(routes, ROUTE);
  const { id } = await watch.recordWalk(FIXES);
  await watch.phoneSync.requestSync();
  expect(phone.database.list(efforts)).toMatchObject([{ walkId: id, totalSeconds: LOOP_SECONDS }]);
});

describe('a track file', () => {
  beforeEach(() => saveRoutes(ROUTE));

  test.each([
    ['GPX', writeGpx({ segments: [FIXES] })],
    ['FIT', encodeFit([FIXES])],
    [
      'GPX with a missing time',
      writeGpx({ segments: [FIXES.with(200, { ...FIXES[200], t: null })] }),
    ],
  ])('in %s makes an effort', async (_, content) => {
    const { id } = await importFile(content);
    expect(listEfforts()).toMatchObject([{ walkId: id, totalSeconds: LOOP_SECONDS }]);
  });

  test('links its walk to the route', async () => {
    await importFixes(FIXES);
    expect(log.database.list(walks)).toMatchObject([{ routeId: ROUTE.id }]);
  });

  test('in the other direction makes an effort on the reversed line', async () => {
    await importFixes(addNoise(walkCorners([...SHAPES.loop].reverse())));
    const { lineId } = getCourse(ROUTE, { isReversed: true });
    expect(listEfforts()).toMatchObject([{ lineId }]);
  });

  test('that completes several routes makes one effort, on the one it follows furthest', async () => {
    const [start, ...otherCorners] = SHAPES.loop;
    await saveRoutes(
      createShapeRoute(SHAPES.loop.slice(0, 3), { id: 'half' }),
      createShapeRoute([start, [200, 0], [250, -90], [300, 0], ...otherCorners], { id: 'variant' }),
    );
    await importFixes(FIXES);
    expect(listEfforts()).toMatchObject([{ routeId: ROUTE.id }]);
  });

  test.each([
    ['no times', writeGpx({ segments: [FIXES.map((fix) => ({ ...fix, t: null }))] })],
    ['a planner’s constant speed', writeGpx({ segments: [walkCorners(SHAPES.loop)] })],
    ['a ride', encodeFit([FIXES], { sport: 2 })],
    ['half of the route', writeGpx({ segments: [FIXES.slice(0, 200)] })],
  ])('with %s makes no effort, even once the route is opened', async (_, content) => {
    await importFile(content);
    await matchEarlierWalks({ database: log.database, route: ROUTE });
    expect(listEfforts()).toEqual([]);
  });
});

test('a matched track has the splits that following the route gives', async () => {
  const errors = fc.record({ errorM: fc.nat(10), phase: fc.nat(100) });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...Object.values(SHAPES)), errors, async (corners, error) => {
      const route = createShapeRoute(corners);
      const fixes = addGpsError(walkCorners(corners), error);
      log = await openHillLog();
      await saveRoutes(route);
      await saveWatchWalk(fixes);
      const expected = getEffortSplits(getCourse(route), trackFixes(route, fixes).getTiming());
      expect(listEfforts()[0]?.splits ?? null).toEqual(expected);
    }),
    { numRuns: 15 },
  );
});

describe('a route saved after the walk', () => {
  test('gains the walk’s effort', async () => {
    await saveWatchWalk(getSampleTrack());
    const route = createTestRoute({ points: getSampleTrack(), hillIds: [FAIRFIELD_ID] });
    await matchEarlierWalks({ ...log, route });
    expect(listEfforts()).toMatchObject([{ walkId: 'watch', routeId: route.id }]);
  });

  test('gains no effort from a planner’s constant speed', async () => {
    await importFixes(walkCorners(SHAPES.loop));
    await matchEarlierWalks({ ...log, route: ROUTE });
    expect(listEfforts()).toEqual([]);
  });

  test('reads a track that does not follow it only once', async () => {
    await saveWatchWalk(FIXES.slice(0, 200));
    const readBlob = jest.spyOn(log.database.blobs, 'read');
    await matchEarlierWalks({ ...log, route: ROUTE });
    await matchEarlierWalks({ ...log, route: ROUTE });
    expect(readBlob).toHaveBeenCalledTimes(1);
  });
});

describe('a watch walk that arrives before the phone’s recording of it ends', () => {
  const ghost = createSteadyGhost(ROUTE, 1);

  beforeEach(async () => {
    log = await startFollowing(ROUTE, { ghost });
    const { database } = log;
    database.addBeforeCommitHook((transaction) => removeRedundantEfforts(transaction, database));
    await log.recorder.handleFixes(FIXES);
    await saveWatchWalk(FIXES);
  });

  test('is left with only the recorded effort', async () => {
    await log.recorder.finish();
    expect(listEfforts()).toMatchObject([{ walkId: 'watch', ghost }]);
  });

  test('keeps an effort that was published meanwhile', async () => {
    const [{ id }] = listEfforts();
    await log.database.put(effortPublications, { id, walkId: 'watch' });
    await log.recorder.finish();
    expect(log.database.get(efforts, id)).not.toBeNull();
  });
});
