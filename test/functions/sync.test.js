import { randomBytes } from 'node:crypto';
import { createTestUser, firestore, grantPremium, waitUntil } from './support/backend';
import { gearLists } from '../../gear/services/collections';
import { readBlob, transactRecords, writeBlob } from '../../functions/common/syncedRecords';
import { ascents } from '../../hills/services/collections';
import { walks } from '../../walks/services/collections';
import { createSyncDevice, syncSequentially } from '../support/syncDevice';

const ASCENT = { hillId: '278', date: '2019-05-03', source: 'manual' };
const WALK = { id: 'walk', date: '2019-05-03', source: 'import', trackBlobId: 'track' };
const TRACK = new Uint8Array(randomBytes(300_000));

let user;
let first;

const createDevice = () => createSyncDevice({ ...user, collections: [ascents, gearLists, walks] });
const isTrack = (bytes) => Buffer.from(TRACK).equals(bytes);

beforeEach(async () => {
  user = await createTestUser();
  first = await createDevice();
});

describe('two devices', () => {
  test('a log of several pages arrives whole', async () => {
    await first.database.transact((transaction) => {
      for (let index = 0; index < 520; index += 1) {
        transaction.put(ascents, { ...ASCENT, id: `ascent${index}` });
      }
    });
    const second = await createDevice();
    await second.database.put(ascents, { ...ASCENT, id: 'own' });
    await syncSequentially(second, first, second);
    expect(second.listFields(ascents)).toHaveLength(521);
    expect(second.listFields(ascents)).toEqual(first.listFields(ascents));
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
  async function importWalk() {
    await writeBlob(user.uid, {
      collection: walks,
      recordId: WALK.id,
      blobId: 'track',
      bytes: TRACK,
    });
    await transactRecords(user.uid, (transaction) => transaction.put(walks, WALK));
    await first.sync.syncNow();
  }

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

  test.each([
    [
      'function',
      () => transactRecords(user.uid, (transaction) => transaction.remove(walks, WALK.id)),
    ],
    ['phone', () => first.database.remove(walks, WALK.id)],
  ])('a deletion by the %s removes the track everywhere', async (writer, removeWalk) => {
    await importWalk();
    await removeWalk();
    await first.sync.syncNow();
    expect(await first.database.blobs.listIds()).toEqual([]);
    expect((await firestore.collection(`users/${user.uid}/blobChunks`).get()).size).toBe(0);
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
