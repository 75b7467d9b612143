import { ascents } from '../../hills/services/collections';
import { openHillLog } from '../../test/support/hillLog';
import { crossHill, FAIRFIELD_ID, getSampleTrack, START_TIME } from '../../test/support/walkTracks';
import { walks } from './collections';
import { readWalkTrack } from './trackCodec';
import { saveTrack } from './trackedWalks';
import { deleteWalk, saveWalk, setWalkHillTicked } from './walkEdits';
import { getWalkGains } from './walkGains';
import { getWalkSummits, restoreSharedSummits } from './walkSummits';

const HART_CRAG_ID = '2529';
const DATE = '2020-06-01';

let log;
let stores;

beforeEach(async () => {
  log = await openHillLog();
  stores = { database: log.database, progress: log.progress };
  log.database.addBeforeCommitHook((transaction) => restoreSharedSummits(transaction, stores));
});

const savePoints = (id, source, points = crossHill(FAIRFIELD_ID), fields = {}) =>
  saveTrack({ ...stores, id, source, segments: [points], ...fields });
const saveManualWalk = (walkId, hillIds, date = DATE) =>
  saveWalk({ ...stores, walkId, hillIds, fields: { date } });
const listWalkIds = () => log.database.list(walks).map((walk) => walk.id);
const listAscents = () => log.database.list(ascents);
const listBlobPaths = () => log.files.listAllPaths().filter((path) => path.includes('/blobs/'));

describe('duplicates', () => {
  test('a second device’s track of the same walk adds no walk, ascent or file', async () => {
    await savePoints('phone', 'gps');
    await savePoints(
      'watch',
      'watch',
      crossHill(FAIRFIELD_ID, { northM: 8, startTime: START_TIME + 20_000 }),
    );
    expect([listWalkIds(), listAscents().length, listBlobPaths().length]).toEqual([
      ['phone'],
      1,
      1,
    ]);
  });

  test('a fuller track completes a walk that a flat battery cut short', async () => {
    const points = getSampleTrack();
    await savePoints('phone', 'gps', points.slice(0, 400));
    const walk = await savePoints('file', 'import', points);
    expect((await readWalkTrack(log.database, walk))[0]).toHaveLength(points.length);
    expect(log.progress.getHillAscents(FAIRFIELD_ID)).toMatchObject([{ walkId: 'phone' }]);
  });

  test('the walker’s own track takes over from a linked service’s', async () => {
    await savePoints('linked', 'import', undefined, { externalActivityId: '42' });
    expect(await savePoints('phone', 'gps')).toMatchObject({
      id: 'linked',
      source: 'gps',
      externalActivityId: null,
    });
  });

  test('the walker’s own track leaves no summit time from a linked service', async () => {
    await savePoints('linked', 'import', getSampleTrack(), { externalActivityId: '42' });
    const [{ reachedAt }] = log.progress.getWalkAscents('linked');
    const ownPoints = getSampleTrack(START_TIME + 7000).filter(({ t }) => t < reachedAt + 90_000);
    await savePoints('phone', 'gps', ownPoints);
    expect(listAscents().flatMap((ascent) => ascent.reachedAt ?? [])).toEqual([reachedAt + 7000]);
  });

  test('a track elsewhere at the same time is another walk', async () => {
    await savePoints('phone', 'gps');
    await savePoints('file', 'import', crossHill('278'));
    expect(listWalkIds()).toEqual(['phone', 'file']);
  });

  test('the same line on another day is another ascent', async () => {
    await savePoints('first', 'import');
    await savePoints('second', 'import', crossHill(FAIRFIELD_ID, { startTime: Date.UTC(2021, 0) }));
    expect(listAscents()).toHaveLength(2);
  });

  test('a second track does not tick a top that the walker unticked', async () => {
    await savePoints('phone', 'gps');
    await setWalkHillTicked({ ...stores, walkId: 'phone', hillId: FAIRFIELD_ID, isTicked: false });
    await savePoints('watch', 'watch');
    expect(listAscents()).toEqual([]);
  });
});

describe('a summit already logged by hand', () => {
  let imported;

  beforeEach(async () => {
    await saveManualWalk('manual', [FAIRFIELD_ID]);
    imported = await savePoints('file', 'import');
  });

  test('is not doubled', () => {
    expect(listAscents()).toMatchObject([{ walkId: 'manual' }]);
  });

  test('still shows on the imported walk', () => {
    expect(getWalkSummits(log.progress, imported)).toMatchObject([{ hillId: FAIRFIELD_ID }]);
  });

  test.each([
    ['file', 'manual'],
    ['manual', 'file'],
  ])('stays bagged when walk "%s" is deleted', async (walkId, remainingId) => {
    await deleteWalk({ ...stores, walkId });
    expect(listAscents()).toMatchObject([{ walkId: remainingId, date: DATE }]);
  });

  test('passes to the imported walk when the manual one moves to another day', async () => {
    await saveManualWalk('manual', [FAIRFIELD_ID], '2019');
    expect(log.progress.getHillAscents(FAIRFIELD_ID).map((ascent) => ascent.date)).toEqual([
      '2019',
      DATE,
    ]);
  });
});

describe('editing', () => {
  test('changing the hills corrects the ascents', async () => {
    await saveManualWalk('manual', [FAIRFIELD_ID]);
    await saveManualWalk('manual', [HART_CRAG_ID]);
    expect(listAscents()).toMatchObject([{ hillId: HART_CRAG_ID }]);
  });

  test('changing the date moves the ascents', async () => {
    await savePoints('file', 'import');
    await saveManualWalk('file', [FAIRFIELD_ID], '2018-03');
    expect(listAscents()).toMatchObject([{ date: '2018-03', reachedAt: null }]);
  });

  test('ticking a near miss bags it', async () => {
    await savePoints('phone', 'gps', crossHill(FAIRFIELD_ID, { northM: 100 }));
    await setWalkHillTicked({ ...stores, walkId: 'phone', hillId: FAIRFIELD_ID, isTicked: true });
    expect(listAscents()).toMatchObject([{ hillId: FAIRFIELD_ID, date: DATE, source: 'gps' }]);
  });

  test('deleting a walk removes its ascents and track', async () => {
    await savePoints('phone', 'gps');
    await deleteWalk({ ...stores, walkId: 'phone' });
    expect([listWalkIds(), listAscents(), listBlobPaths()]).toEqual([[], [], []]);
  });
});

describe('list gains', () => {
  const getGains = (walk) =>
    getWalkGains({
      progress: log.progress,
      summits: getWalkSummits(log.progress, walk),
      preferredListIds: ['wainwrights'],
    });

  test('count first ascents, and the list as it stood on the day', async () => {
    await saveManualWalk('earlier', [FAIRFIELD_ID], '2019');
    const walk = await saveManualWalk('middle', [FAIRFIELD_ID, HART_CRAG_ID]);
    await saveManualWalk('later', ['2533'], '2021');
    expect(getGains(walk)[0]).toMatchObject({
      list: { id: 'wainwrights' },
      gainedCount: 1,
      baggedCount: 2,
    });
  });
});
