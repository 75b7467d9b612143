import { GrpcStatus } from 'firebase-admin/firestore';
import { HOUR_MS, MINUTE_MS } from '../../../common/format/dates';
import { firestore } from '../../common/admin';

// Firebase accepts a custom token for an hour. The margin allows for signing and for clock skew.
const CUSTOM_TOKEN_LIFETIME_MS = HOUR_MS + 10 * MINUTE_MS;

/**
 * Who held an account when a function last saw it. A client can change its Auth user directly, and
 * Firebase triggers no function for that.
 * @typedef {object} Holder
 * @property {?string} email the verified address, or null if there was none
 * @property {?number} customTokenExpiresAt null if this holder has never had a custom token
 * @property {number} [tokensValidAfter] the Auth user's revocation time when first seen
 */

const getHolderReference = (uid) => firestore.doc(`accountHolders/${uid}`);

export const getHolder = async (uid) => (await getHolderReference(uid).get()).data();

/** Does nothing if the account has a holder. */
export async function createHolder(uid, { email, tokensValidAfter }) {
  await getHolderReference(uid)
    .create({ email, tokensValidAfter, customTokenExpiresAt: null })
    .catch((error) => {
      if (error.code !== GrpcStatus.ALREADY_EXISTS) {
        throw error;
      }
    });
}

export const updateHolderEmail = (uid, email) => getHolderReference(uid).update({ email });

/** Resolves to false, changing nothing, if another holder has an unexpired custom token. */
export function replaceHolder(uid, email) {
  const reference = getHolderReference(uid);
  return firestore.runTransaction(async (transaction) => {
    const holder = (await transaction.get(reference)).data();
    if (holder?.email === email) {
      return true;
    }
    if (holder?.customTokenExpiresAt > Date.now()) {
      return false;
    }
    transaction.set(reference, { email, customTokenExpiresAt: null });
    return true;
  });
}

/** Resolves to false, changing nothing, if the account's holder is not the owner of `email`. */
export function recordCustomToken(uid, email) {
  const reference = getHolderReference(uid);
  return firestore.runTransaction(async (transaction) => {
    const holder = (await transaction.get(reference)).data();
    if (holder && holder.email !== email) {
      return false;
    }
    transaction.set(reference, {
      ...holder,
      email,
      customTokenExpiresAt: Date.now() + CUSTOM_TOKEN_LIFETIME_MS,
    });
    return true;
  });
}
