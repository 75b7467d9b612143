import { writeBackupText } from '../support/writeBackupText';
import { createTestUser, firestore } from './support/backend';
import { ENTITLEMENT_ID, entitlementCache } from '../../account/services/entitlementCache';
import { gearLists } from '../../gear/services/collections';
import { ascents } from '../../hills/services/collections';
import { restoreBackup } from '../../profile/services/backup';
import { routes } from '../../routes/services/collections';
import { walks } from '../../walks/services/collections';
import { createTestRoute } from '../support/createTestRoute';
import { createPickedFile } from '../support/hillLog';
import { createSyncDevice, syncSequentially } from '../support/syncDevice';

const collections = [entitlementCache, gearLists, ascents, routes, walks];
const BLOBS = { track: Uint8Array.of(1, 2, 3), photo: Uint8Array.of(4, 5) };
const POINTS = [54.5, 54.51, 54.52].map((lat) => ({ lat, lon: -3, eleM: 300 }));

/** The log of a Premium walker, with one route and one gear list over the free limits. */
async function createSourceDevice() {
  const device = await createSyncDevice({ cloud: null, uid: null, collections });
  for (const [blobId, bytes] of Object.entries(BLOBS)) {
    await device.database.blobs.write(blobId, bytes);
  }
  await device.database.transact((transaction) => {
    const fields = { date: '2020-06-01', source: 'gps' };
    transaction.put(entitlementCache, { id: ENTITLEMENT_ID, premium: true, expiresAt: 4e12 });
    transaction.put(walks, {
      ...fields,
      id: 'walk',
      trackBlobId: 'track',
      photoBlobIds: ['photo'],
    });
    transaction.put(ascents, { ...fields, id: 'walk.278', hillId: '278', walkId: 'walk' });
    for (const createdAt of [1, 2, 3, 4]) {
      transaction.put(
        routes,
        createTestRoute({ id: `route${createdAt}`, createdAt, points: POINTS }),
      );
    }
    for (const createdAt of [1, 2, 3]) {
      transaction.put(gearLists, { id: `list${createdAt}`, name: 'Winter', createdAt });
    }
  });
  return device;
}

async function createBackupFile({ database }) {
  return createPickedFile(await writeBackupText(database, collections));
}

describe.each(['signed in', 'signed out'])('a backup restored %s on the free plan', (state) => {
  let uid;
  let source;
  let first;
  let second;

  beforeAll(async () => {
    const user = await createTestUser();
    const { cloud } = user;
    uid = user.uid;
    source = await createSourceDevice();
    first = await createSyncDevice({ cloud, collections, uid: state === 'signed in' ? uid : null });
    second = await createSyncDevice({ cloud, collections, uid });
    const file = await createBackupFile(source);
    await restoreBackup({ database: first.database, collections, file });
    await first.sync.activateAccount(uid);
    await syncSequentially(first, second);
  });

  test('reaches a second phone with its walks and ascents', () => {
    expect([walks, ascents].map(second.listFields)).toEqual(
      [walks, ascents].map(source.listFields),
    );
  });

  test.each(Object.keys(BLOBS))('reaches a second phone with its %s', async (blobId) => {
    expect(await second.database.blobs.read(blobId)).toEqual(BLOBS[blobId]);
  });

  describe.each([
    ['routes', routes, 3],
    ['gear lists', gearLists, 2],
  ])('%s', (title, collection, limit) => {
    test('sync up to the free limit', () => {
      expect(second.listFields(collection)).toEqual(source.listFields(collection).slice(0, limit));
    });

    test('over the limit stay on the phone', () => {
      expect(first.database.list(collection).slice(limit)).toMatchObject([{ syncError: 'limit' }]);
    });
  });

  test('grants no Premium', async () => {
    const entitlement = await firestore.doc(`entitlements/${uid}`).get();
    expect([first.listFields(entitlementCache), entitlement.exists]).toEqual([[], false]);
  });
});

test('a route renamed on one phone and redrawn on another keeps both edits', async () => {
  const { uid, cloud } = await createTestUser();
  const first = await createSyncDevice({ cloud, collections, uid });
  const second = await createSyncDevice({ cloud, collections, uid });
  const { id } = await first.database.put(routes, createTestRoute({ points: POINTS }));
  await syncSequentially(first, second);
  const redrawnRoute = createTestRoute({ points: POINTS.slice(1) });
  await first.database.update(routes, id, { name: 'Renamed' });
  await second.database.put(routes, redrawnRoute);
  await syncSequentially(first, second, first);
  expect(first.listFields(routes)).toMatchObject([{ ...redrawnRoute, name: 'Renamed' }]);
});
