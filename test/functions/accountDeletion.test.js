import { auth, createSignedOutCloud, createTestUser, firestore } from './support/backend';
import { transactRecords } from '../../functions/common/syncedRecords';
import userDataSources from '../../functions/sync/userDataSources';
import { listPrivateCollectionNames, listTopLevelCollectionNames } from '../support/rulePaths';

/** Stores a document in every private collection and every top-level one that names its owner. */
async function seedUserData(uid) {
  const privateDocuments = listPrivateCollectionNames().map((name) => [
    `users/${uid}/${name}/seed`,
    {},
  ]);
  const topLevelDocuments = Object.entries(userDataSources)
    .filter(([, source]) => source.isKeyedByUid || source.ownerField)
    .flatMap(([name, { ownerField }]) => {
      const path = ownerField ? `${name}/seed-${uid}` : `${name}/${uid}`;
      return [
        [path, ownerField ? { [ownerField]: uid } : {}],
        [`${path}/nested/seed`, {}],
      ];
    });
  const documents = [...privateDocuments, ...topLevelDocuments];
  await Promise.all(documents.map(([path, data]) => firestore.doc(path).set(data)));
  return documents.map(([path]) => path);
}

async function filterExisting(paths) {
  const snapshots = await firestore.getAll(...paths.map((path) => firestore.doc(path)));
  return paths.filter((path, index) => snapshots[index].exists);
}

test('every top-level collection in the rules says how it is deleted, or why it is not', () => {
  const isCovered = ({ isKeyedByUid, ownerField, deleteData, retentionReason } = {}) =>
    isKeyedByUid || ownerField || deleteData || retentionReason;
  const names = listTopLevelCollectionNames();
  expect(names).toContain('users');
  expect(names.filter((name) => !isCovered(userDataSources[name]))).toEqual([]);
});

test('a signed-out caller cannot delete an account', () =>
  expect(createSignedOutCloud().call('deleteAccount')).rejects.toMatchObject({
    code: 'unauthenticated',
  }));

describe('after an account is deleted', () => {
  let user;
  let otherUser;
  let ownPaths;
  let otherPaths;

  beforeAll(async () => {
    [user, otherUser] = await Promise.all(
      [1, 2].map(() => createTestUser({ emailVerified: true })),
    );
    [ownPaths, otherPaths] = await Promise.all([user.uid, otherUser.uid].map(seedUserData));
    await user.cloud.call('deleteAccount');
  });

  afterAll(() => otherUser.cloud.call('deleteAccount'));

  test('none of its documents remains', async () => {
    expect(await filterExisting(ownPaths)).toEqual([]);
  });

  test('another account’s documents all remain', async () => {
    expect(await filterExisting(otherPaths)).toEqual(otherPaths);
  });

  test('its Auth user is gone', () =>
    expect(auth.getUser(user.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' }));

  test('its unexpired token cannot call other functions', async () => {
    const request = { collectionName: 'routes', recordId: 'a', revision: 1 };
    await expect(user.cloud.call('grantRecordSlot', request)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('a function cannot write its records again', () =>
    expect(transactRecords(user.uid, () => {})).rejects.toMatchObject({ code: 'unauthenticated' }));

  test('the request can be repeated', () =>
    expect(user.cloud.call('deleteAccount')).resolves.toBeNull());
});
