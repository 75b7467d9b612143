import { getEditId } from '../../../account/sync/services/documents';
import { ascents } from '../../../hills/services/collections';
import { getListHillIds } from '../../../hills/services/hillTable';
import { COMPLETION_THRESHOLD, getMilestoneBadge } from '../../../hills/services/milestones';
import { openHillLog, rethrowError } from '../../../test/support/hillLog';
import { crossHill, FAIRFIELD_ID } from '../../../test/support/walkTracks';
import { analyseTrack } from '../../services/analyseTrack';
import { walks } from '../../services/collections';
import { saveTrack } from '../../services/trackedWalks';
import { deleteWalk } from '../../services/walkEdits';
import { buildWalkRecords } from '../../services/walkRecords';
import { activityImports } from './collections';
import { watchDuplicateWalks } from './duplicateWalks';
import { holdPulledCompletions, listOpenHeldSummits, resolveHeldSummits } from './heldSummits';
import { clearHeldSummitTimes } from './serviceData';

const TRACK = crossHill(FAIRFIELD_ID, { reachM: 400 });
// Ends before the summit.
const PARTIAL_TRACK = TRACK.slice(0, TRACK.length / 4);
const OTHER_ASCENTS = getListHillIds('wainwrights')
  .filter((hillId) => hillId !== FAIRFIELD_ID)
  .map((hillId) => ({ id: hillId, hillId, source: 'manual', date: '2019' }));

let log;
let imported;

const getCompletion = () => getMilestoneBadge(log.database, 'wainwrights', COMPLETION_THRESHOLD);

async function pullRecords(collection, records, writerId = 'server') {
  await log.database.transact((transaction) =>
    records.forEach((fields) => {
      const record = transaction.put(collection, fields);
      const editIds = [getEditId(writerId, record)];
      transaction.putStored(collection, { ...record, editIds, revision: 1, syncState: 'sent' });
    }),
  );
  await log.waitForWrites();
}

async function answerHeldSummits(isReached, summits = listOpenHeldSummits(log)) {
  await resolveHeldSummits({ ...log, summits, isReached });
  await log.waitForWrites();
}

beforeEach(async () => {
  log = await openHillLog();
  const { database, progress } = log;
  database.addBeforeCommitHook((transaction) => clearHeldSummitTimes(transaction, database));
  database.addBeforeCommitHook((transaction) => holdPulledCompletions(transaction, progress));
  const { summary } = await analyseTrack([TRACK]);
  const walk = { ...summary, id: 'linked', source: 'import', externalActivityId: '42' };
  imported = buildWalkRecords({ walk, getHillAscents: () => [] });
});

test('a new phone keeps a completion that is already on the server', async () => {
  await pullRecords(ascents, OTHER_ASCENTS, 'other-phone');
  await pullRecords(ascents, imported.ascents);
  expect(getCompletion()).toMatchObject({ hillId: FAIRFIELD_ID });
});

test('a last hill ticked on another phone is not held', async () => {
  await log.logAscents(OTHER_ASCENTS);
  await pullRecords(ascents, imported.ascents, 'other-phone');
  expect(getCompletion()).toMatchObject({ hillId: FAIRFIELD_ID });
});

describe('an imported summit that completes a list together with unsent ascents', () => {
  beforeEach(async () => {
    await log.logAscents(OTHER_ASCENTS);
    await pullRecords(ascents, imported.ascents);
    await pullRecords(walks, [{ ...imported.walk, trackBlobId: 'track' }]);
  });

  test('awards no completion', () => expect(getCompletion()).toBeNull());

  test('completes the list on the walk’s day once it is confirmed', async () => {
    await answerHeldSummits(true);
    expect(getCompletion()).toMatchObject({ walkId: 'linked', earnedOn: '2020-06-01' });
  });

  test('is ticked once if it is confirmed twice', async () => {
    const summits = listOpenHeldSummits(log);
    await answerHeldSummits(true, summits);
    await answerHeldSummits(true, summits);
    expect(log.database.get(walks, 'linked').sharedSummits).toEqual([]);
  });

  test('becomes a near miss once it is declined', async () => {
    await answerHeldSummits(false);
    expect(listOpenHeldSummits(log)).toEqual([]);
    expect(log.database.get(walks, 'linked').offeredHillIds).toContain(FAIRFIELD_ID);
  });

  test('needs no answer after its walk is deleted', async () => {
    await deleteWalk({ ...log, walkId: 'linked' });
    expect(listOpenHeldSummits(log)).toEqual([]);
  });

  test('loses its time when the walker’s own track replaces the service’s', async () => {
    await saveTrack({ ...log, id: 'own', source: 'watch', segments: [PARTIAL_TRACK] });
    expect(listOpenHeldSummits(log)).toMatchObject([{ walkId: 'linked', reachedAt: null }]);
  });

  test('moves to the recording that its walk merges into', async () => {
    const sync = { syncNow: jest.fn() };
    const watcher = watchDuplicateWalks({ ...log, sync, onError: rethrowError });
    const { summary } = await analyseTrack([PARTIAL_TRACK]);
    await log.database.put(walks, { ...summary, id: 'own', source: 'gps' });
    await pullRecords(activityImports, [{ id: 'linked', activityId: '42' }]);
    await watcher.waitUntilIdle();
    expect(listOpenHeldSummits(log)).toMatchObject([{ walkId: 'own', reachedAt: null }]);
  });
});
