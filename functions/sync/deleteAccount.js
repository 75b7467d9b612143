import { auth, firestore, mapMissingUserToNull } from '../common/admin';
import { markAccountDeleted } from '../common/deletedAccounts';
import { defineCallable } from '../common/endpoints';
import userDataSources from './userDataSources';

async function listOwnedReferences(uid, collectionName, { isKeyedByUid, ownerField }) {
  const collection = firestore.collection(collectionName);
  if (ownerField) {
    const snapshot = await collection.where(ownerField, '==', uid).select().get();
    return snapshot.docs.map(({ ref }) => ref);
  }
  return isKeyedByUid ? [collection.doc(uid)] : [];
}

async function deleteUserData(uid) {
  for (const source of Object.values(userDataSources)) {
    await source.deleteData?.(uid);
  }
  await Promise.all(
    Object.entries(userDataSources).map(async ([collectionName, source]) => {
      for (const reference of await listOwnedReferences(uid, collectionName, source)) {
        await firestore.recursiveDelete(reference);
      }
    }),
  );
}

/** Idempotent. The Auth user goes last, so that an interrupted deletion can be requested again. */
export const deleteAccount = defineCallable(
  { allowsDeletedAccount: true, options: { timeoutSeconds: 540 } },
  async ({ uid }) => {
    await markAccountDeleted(uid);
    await deleteUserData(uid);
    await auth.deleteUser(uid).catch(mapMissingUserToNull);
  },
);
