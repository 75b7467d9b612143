// An ID token outlives its revocation by up to an hour. The rules and the callables refuse it by
// this mark.
import { firestore } from '../../common/admin';

const getMarkReference = (uid) => firestore.doc(`claimedAccounts/${uid}`);

export const getClaimMark = async (uid) => (await getMarkReference(uid).get()).data();

/**
 * @param {string} uid
 * @param {object} mark
 * @param {?string} mark.email the verified address that a token must have; null refuses every token
 * @param {Date} [mark.claimedAt] sessions from before this time are refused
 */
export const updateClaimMark = (uid, mark) => getMarkReference(uid).set(mark, { merge: true });

/** firestore.rules repeats this check. A mark from version 1.0.0 has no `email`. */
export function isTokenAfterClaim(token, { email = token.email, claimedAt }) {
  return (
    token.email_verified === true &&
    token.email === email &&
    (!claimedAt || token.auth_time >= claimedAt.seconds)
  );
}
