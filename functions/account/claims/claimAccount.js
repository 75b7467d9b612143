import { randomUUID } from 'node:crypto';
import { gearShares } from '../../../gear/services/collections';
import { requestUnlink } from '../../activityLink/unlink';
import { auth, firestore } from '../../common/admin';
import { listRecords, transactRecords } from '../../common/syncedRecords';
import { createRandomToken } from '../tokens';
import { updateClaimMark } from './claimMarks';
import { replaceHolder } from './holders';

async function deleteOwnedDocuments(collectionName, uid) {
  const { docs } = await firestore.collection(collectionName).where('userId', '==', uid).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

async function withdrawGearLinks(uid) {
  await deleteOwnedDocuments('sharedGearLists', uid);
  const shares = await listRecords(uid, gearShares);
  await transactRecords(uid, (transaction) =>
    shares.forEach(({ id }) => transaction.remove(gearShares, id)),
  );
}

/** Removes the earlier holder's access that Firebase Authentication does not know of. */
export async function removeEarlierAccess({ uid, email }, claimedAt) {
  await updateClaimMark(uid, { email, claimedAt });
  await deleteOwnedDocuments('passkeys', uid);
  // An activity service and a gear list link would both keep showing the owner's later changes.
  await requestUnlink(uid);
  await withdrawGearLinks(uid);
}

/** Frees the address for a new account. The log stays, and nobody can open it. */
async function closeAccount(uid) {
  await updateClaimMark(uid, { email: null, claimedAt: new Date() });
  await requestUnlink(uid);
  await deleteOwnedDocuments('sharedGearLists', uid);
  // The Admin SDK can replace an address but cannot remove one.
  await auth.updateUser(uid, {
    disabled: true,
    email: `${randomUUID()}@closed.invalid`,
    emailVerified: false,
  });
}

/**
 * Transfers an account to the person who has just proved its address. Whoever held it may be
 * someone else, so every earlier credential is revoked. Resolves to false if the account was closed
 * instead: an unexpired custom token starts a session that can set a password, whatever the rules.
 */
export async function claimAccount(user) {
  const { uid, email, providerData } = user;
  if (!(await replaceHolder(uid, email))) {
    await closeAccount(uid);
    return false;
  }
  await removeEarlierAccess(user, new Date());
  await auth.updateUser(uid, {
    emailVerified: true,
    password: createRandomToken(),
    providersToUnlink: providerData
      .map(({ providerId }) => providerId)
      .filter((id) => id !== 'password'),
  });
  await auth.revokeRefreshTokens(uid);
  return true;
}
