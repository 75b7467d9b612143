import { randomBytes } from 'node:crypto';
import { createTestUser, firestore, grantPremium, waitUntil } from './support/backend';
import { DAY_MS } from '../../common/format/dates';
import { gearLists } from '../../gear/services/collections';
import { readBlob, transactRecords, writeBlob } from '../../functions/common/syncedRecords';
import { eraseExpiredBlobs } from '../../functions/sync/eraseExpiredBlobs';
import { ascents, logImports } from '../../hills/services/collections';
import { walks } from '../../walks/services/collections';
import { createSyncDevice, syncSequentially } from '../support/syncDevice';

const ASCENT = { hillId: '278', date: '2019-05-03', source: 'manual' };
const LOG_IMPORT = { name: 'log.csv', importedAt: 1, ascentCount: 1 };
const WALK = { id: 'walk', date: '2019-05-03', source: 'import', trackBlobId: 'track' };
const TRACK = new Uint8Array(randomBytes(300_000));

let user;
let first;

const createDevice = () =>
  createSyncDevice({ ...user, collections: [ascents, gearLists, logImports, walks] });
const isTrack = (bytes) => Buffer.from(TRACK).equals(bytes);

const getManifestReference = () => firestore.doc(`users/${user.uid}/blobs/track`);
const countChunks = async () =>
  (await firestore.collection(`users/${user.uid}/blobChunks`).select().get()).size;

async function importWalk(bytes = TRACK) {
  await writeBlob(user.uid, { collection: walks, recordId: WALK.id, blobId: 'track', bytes });
  await transactRecords(user.uid, (transaction) => transaction.put(walks, WALK));
  await first.sync.syncNow();
}

beforeEach(async () => {
  user = await createTestUser();
  first = await createDevice();
});

describe('two devices', () => {
  // Not ascents: a long commit makes the emulator time out other tests' transactional queries on the
  // same collection name.
  test('a collection of several pages arrives whole', async () => {
    await first.database.transact((transaction) => {
      for (let index = 0; index < 520; index += 1) {
        transaction.put(logImports, { ...LOG_IMPORT, id: `import${index}` });
      }
    });
    const second = await createDevice();
    await second.database.put(logImports, { ...LOG_IMPORT, id: 'own' });
    await syncSequentially(second, first, second);
    expect(second.listFields(logImports)).toHaveLength(521);
    expect(second.listFields(logImports)).toEqual(first.listFields(logImports));
  });

  test('simultaneous edits of one record merge automatically', async () => {
    const second = await createDevice();
    await first.database.put(ascents, { ...ASCENT, id: 'a' });
    await syncSequentially(first, second);
    await first.database.update(ascents, 'a', { notes: 'Clear.' });
    await second.database.update(ascents, 'a', { date: '2020' });
    const getCopies = () => [first, second].map(({ database }) => database.get(ascents, 'a'));
    await waitUntil(() => getCopies().every(({ revision }) => revision === 3));
    const expected = { notes: 'Clear.', date: '2020', syncState: 'sent' };
    expect(getCopies()).toMatchObject([expected, expected]);
  });
});

describe('records that a function shares with the phone', () => {
  test('a function’s walk reaches the phone with its track', async () => {
    await importWalk();
    expect(first.database.get(walks, WALK.id)).toMatchObject(WALK);
    expect(isTrack(await first.database.blobs.read('track'))).toBe(true);
  });

  test('a function can read the phone’s track', async () => {
    await first.database.blobs.write('track', TRACK);
    await first.database.put(walks, WALK);
    await first.sync.syncNow();
    expect(isTrack(await readBlob(user.uid, 'track'))).toBe(true);
  });

  test('a deletion by a function removes the track everywhere', async () => {
    await importWalk();
    await transactRecords(user.uid, (transaction) => transaction.remove(walks, WALK.id));
    await first.sync.syncNow();
    expect(await first.database.blobs.listIds()).toEqual([]);
    expect(await countChunks()).toBe(0);
  });
});

describe('the track of a walk that a phone deleted', () => {
  const SHORT_TRACK = Uint8Array.of(1, 2, 3);

  async function eraseBlobsAfter(dayCount) {
    const unownedSince = (await getManifestReference().get()).get('unownedSince').toMillis();
    await getManifestReference().update({
      unownedSince: new Date(unownedSince - dayCount * DAY_MS),
    });
    await eraseExpiredBlobs();
  }

  async function restoreWalk() {
    await first.database.put(walks, WALK);
    await first.sync.syncNow();
  }

  beforeEach(async () => {
    await importWalk(SHORT_TRACK);
    await first.database.remove(walks, WALK.id);
    await first.sync.syncNow();
  });

  test.each([
    ['is kept', 29.99, 1],
    ['is erased', 30, 0],
  ])('%s after %d days', async (title, dayCount, expectedChunkCount) => {
    await eraseBlobsAfter(dayCount);
    expect(await countChunks()).toBe(expectedChunkCount);
  });

  test('is erased even if the erasure of an older blob fails', async () => {
    const invalidManifest = firestore.doc(`users/${user.uid}/blobs/invalid`);
    await invalidManifest.set({ unownedSince: new Date(0) });
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await eraseBlobsAfter(30).finally(() => invalidManifest.delete());
    logError.mockRestore();
    expect(await countChunks()).toBe(0);
  });

  test('returns to a phone that restores the walk', async () => {
    await restoreWalk();
    expect(await first.database.blobs.read('track')).toEqual(SHORT_TRACK);
  });

  test('is kept if it is marked as unowned but the restored walk owns it', async () => {
    await restoreWalk();
    await getManifestReference().update({ unownedSince: new Date() });
    await eraseBlobsAfter(30);
    expect(await countChunks()).toBe(1);
  });

  test('is kept when a function writes the walk without it', async () => {
    await transactRecords(user.uid, (transaction) =>
      transaction.put(walks, { ...WALK, trackBlobId: null }),
    );
    expect(await countChunks()).toBe(1);
  });
});

describe('the free limit', () => {
  const getOutcomes = () =>
    first.database.list(gearLists).map((list) => [list.id, list.syncError ?? list.syncState]);

  async function syncThreeLists() {
    await first.database.transact((transaction) => {
      for (const [id, createdAt] of Object.entries({ newest: 3, oldest: 1, middle: 2 })) {
        transaction.put(gearLists, { id, name: id, createdAt, items: [] });
      }
    });
    await first.sync.syncNow();
  }

  test('the newest list is refused and stays on the phone', async () => {
    await syncThreeLists();
    expect(getOutcomes()).toEqual([
      ['newest', 'limit'],
      ['oldest', 'sent'],
      ['middle', 'sent'],
    ]);
  });

  test('a deletion makes room for the refused list', async () => {
    await syncThreeLists();
    await first.database.remove(gearLists, 'middle');
    await first.sync.syncNow();
    expect(getOutcomes()).toEqual([
      ['newest', 'sent'],
      ['oldest', 'sent'],
    ]);
  });

  test.each([
    ['a current', 3_600_000, 'sent'],
    ['an expired', -1000, 'limit'],
  ])(
    'with %s entitlement (%i ms left) the third list is %s',
    async (title, remainingMs, expected) => {
      await grantPremium(user.uid, { expiresAt: Date.now() + remainingMs });
      await syncThreeLists();
      expect(getOutcomes()).toContainEqual(['newest', expected]);
    },
  );

  test('a grant is void once another has been made', async () => {
    const requestSlot = (recordId) =>
      user.cloud.call('grantRecordSlot', { collectionName: 'gearLists', recordId, revision: 1 });
    const cloud = {
      ...user.cloud,
      call: () => requestSlot('early').then(() => requestSlot('late')),
    };
    const device = await createSyncDevice({ uid: user.uid, cloud, collections: [gearLists] });
    await device.database.put(gearLists, { id: 'early', name: 'Early', createdAt: 1, items: [] });
    await device.sync.syncNow();
    expect(device.database.get(gearLists, 'early').syncError).toBe('refused');
  });

  test.each([
    [2, 'fulfilled'],
    [3, 'rejected'],
  ])('with %i routes a request for another is %s', async (routeCount, expectedStatus) => {
    for (let index = 0; index < routeCount; index += 1) {
      await firestore.collection(`users/${user.uid}/routes`).add({ deletedAt: null });
    }
    const request = { collectionName: 'routes', recordId: 'next', revision: 1 };
    const [{ status }] = await Promise.allSettled([user.cloud.call('grantRecordSlot', request)]);
    expect(status).toBe(expectedStatus);
  });
});
