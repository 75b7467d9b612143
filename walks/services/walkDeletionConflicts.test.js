import fc from 'fast-check';
import { CloudError } from '../../common/cloudError';
import { ascents } from '../../hills/services/collections';
import { syncSequentially } from '../../test/support/syncDevice';
import { createDevicePair, eraseUnownedBlobs } from '../../test/support/syncFixtures';
import { efforts } from '../ghosts/services/collections';
import { addEffortWithdrawalHook } from '../ghosts/services/publicEfforts';
import { walks } from './collections';
import {
  addWalkDeletionConflictHook,
  deletedWalkDependents,
  watchRestoredWalks,
} from './walkDeletionConflicts';
import { getWalkAscentId } from './walkRecords';

const WALK = { id: 'walk', date: '2020-06-01', source: 'gps', trackBlobId: 'track' };
const TRACK = Uint8Array.of(1, 2, 3);
const ASCENTS = ['278', '279'].map((hillId) => ({
  id: getWalkAscentId(WALK.id, hillId),
  hillId,
  walkId: WALK.id,
  date: WALK.date,
  source: WALK.source,
  notes: `Cairn on ${hillId}.`,
}));
const EFFORT = {
  id: 'effort',
  walkId: WALK.id,
  routeId: 'route',
  routeName: 'Ridge',
  lineId: 'line',
  date: WALK.date,
  lengthM: 100,
  totalSeconds: 90,
  splits: [90],
};

async function createSyncedDevices() {
  let now = 0;
  const options = { collections: [ascents, walks, efforts], getNow: () => (now += 1) };
  const { server, first: deleter, second: editor } = await createDevicePair(options, options);
  for (const { database } of [deleter, editor]) {
    addEffortWithdrawalHook(database);
    addWalkDeletionConflictHook(database);
  }
  await deleter.database.blobs.write(WALK.trackBlobId, TRACK);
  await deleter.database.transact((transaction) => {
    transaction.put(walks, WALK);
    transaction.put(efforts, EFFORT);
    ASCENTS.forEach((ascent) => transaction.put(ascents, ascent));
  });
  await syncSequentially(deleter, editor, deleter);
  return { server, deleter, editor };
}

const deleteWalk = ({ database }) =>
  database.transact((transaction) => {
    ASCENTS.forEach(({ id }) => transaction.remove(ascents, id));
    transaction.remove(walks, WALK.id);
  });
const renameWalk = ({ database }) => database.update(walks, WALK.id, { name: 'Renamed' });
const editAscent = ({ database }) => database.update(ascents, ASCENTS[0].id, { sequence: 9 });

/** Syncs until the connection fails after `requestCount` requests. */
function syncUntilOffline(device, requestCount) {
  let remainingCount = requestCount;
  return device.syncThrough((request, respond) => {
    remainingCount -= 1;
    return remainingCount < 0 ? Promise.reject(new CloudError('offline')) : respond();
  });
}

/** Checks both devices after `editLog` has met the walk's deletion, over random partial syncs. */
function assertAfterConflict(editLog, checkDevice) {
  const attemptsArbitrary = fc.array(fc.tuple(fc.constantFrom('deleter', 'editor'), fc.nat(9)));
  const property = fc.asyncProperty(attemptsArbitrary, async (attempts) => {
    const devices = await createSyncedDevices();
    const { deleter, editor } = devices;
    await deleteWalk(deleter);
    await editLog(editor);
    for (const [deviceName, requestCount] of attempts) {
      await syncUntilOffline(devices[deviceName], requestCount);
    }
    await syncSequentially(deleter, editor, deleter, editor);
    await Promise.all([deleter, editor].map(checkDevice));
  });
  return fc.assert(property, { numRuns: 40 });
}

beforeAll(() => jest.useFakeTimers());

describe('a walk edited on one phone and deleted on another', () => {
  test.each([
    ['the walk', renameWalk],
    ['the walk and an ascent', (device) => Promise.all([renameWalk(device), editAscent(device)])],
  ])('keeps its ascents after an edit of %s', (title, editLog) =>
    assertAfterConflict(editLog, (device) =>
      expect(device.listFields(ascents)).toMatchObject(ASCENTS),
    ),
  );

  test('keeps its track', () =>
    assertAfterConflict(renameWalk, async ({ database }) =>
      expect(await database.blobs.read(WALK.trackBlobId)).toEqual(TRACK),
    ));

  test.each(['deleter', 'editor'])('keeps its effort if the %s syncs first', async (deviceName) => {
    const devices = await createSyncedDevices();
    await deleteWalk(devices.deleter);
    await renameWalk(devices.editor);
    await syncSequentially(devices[deviceName], devices.editor, devices.deleter);
    expect(devices.deleter.listFields(efforts)).toMatchObject([EFFORT]);
  });

  test('stops referring to a track that no phone has and the server has erased', async () => {
    const { server, deleter, editor } = await createSyncedDevices();
    watchRestoredWalks({ database: editor.database });
    await editor.database.blobs.remove(WALK.trackBlobId);
    await deleteWalk(deleter);
    await renameWalk(editor);
    await deleter.sync.syncNow();
    eraseUnownedBlobs(server);
    await syncSequentially(editor, editor, deleter);
    expect(deleter.listFields(walks)).toMatchObject([{ name: 'Renamed', trackBlobId: null }]);
  });

  test('does not regain a summit that was unticked earlier', async () => {
    const { deleter, editor } = await createSyncedDevices();
    await deleter.database.remove(ascents, ASCENTS[0].id);
    await deleteWalk(deleter);
    await renameWalk(editor);
    await syncSequentially(deleter, editor, deleter);
    expect(deleter.listFields(ascents)).toMatchObject([ASCENTS[1]]);
  });
});

test('an ascent edited while its walk is deleted is kept, with no walk', () =>
  assertAfterConflict(editAscent, (device) =>
    expect(device.listFields(ascents)).toMatchObject([{ ...ASCENTS[0], walkId: null }]),
  ));

test('a deletion that lands in the middle of a pull deletes the ascents too', async () => {
  const { deleter, editor } = await createSyncedDevices();
  await renameWalk(deleter);
  await deleter.sync.syncNow();
  await editor.syncThrough(async ({ method }, respond) => {
    if (method === 'queryDocuments') {
      await deleteWalk(deleter);
      await deleter.sync.syncNow();
    }
    return respond();
  });
  await editor.sync.syncNow();
  expect(editor.listFields(ascents)).toEqual([]);
});

test('a deletion with no conflict leaves no record or copy', () =>
  assertAfterConflict(
    () => {},
    (device) =>
      expect([walks, ascents, efforts, deletedWalkDependents].flatMap(device.listFields)).toEqual(
        [],
      ),
  ));
