import { requestUnlink } from '../activityLink/unlink';
import { auth, firestore } from '../common/admin';
import { createRefusal } from '../common/refusal';
import { createRandomToken } from './tokens';

const getClaimReference = (uid) => firestore.doc(`claimedAccounts/${uid}`);

/**
 * Transfers an account with an unverified address to the person who has just verified it. Whoever
 * registered it may be someone else, so every earlier credential is revoked.
 */
export async function claimAccount({ uid, providerData }) {
  // An ID token outlives revocation by up to an hour. The rules and callables refuse it by this mark.
  await getClaimReference(uid).set({ claimedAt: new Date() });
  const passkeys = await firestore.collection('passkeys').where('userId', '==', uid).get();
  await Promise.all(passkeys.docs.map((passkey) => passkey.ref.delete()));
  // The registrant's activity service would otherwise keep receiving this walker's progress.
  await requestUnlink(uid);
  await auth.updateUser(uid, {
    emailVerified: true,
    password: createRandomToken(),
    providersToUnlink: providerData
      .map(({ providerId }) => providerId)
      .filter((id) => id !== 'password'),
  });
  await auth.revokeRefreshTokens(uid);
}

/** Refuses a token that was issued before the account was claimed. */
export async function assertTokenIsCurrent({ uid, token }) {
  if (!token.email_verified && (await getClaimReference(uid).get()).exists) {
    throw createRefusal('unauthenticated', 'Please sign in again.');
  }
}
