// An ID token outlives its revocation by up to an hour, and a custom token cannot be revoked. The
// rules and the callables refuse both by this mark.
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

// A session from a custom token dates from the token's minting, not from its exchange.
const getSessionTimeS = (token) =>
  token.firebase.sign_in_provider === 'custom' ? (token.mintedAtS ?? 0) : token.auth_time;

/** firestore.rules repeats this check. */
export function isTokenAfterClaim(token, { email = token.email, claimedAt }) {
  return (
    token.email_verified === true &&
    token.email === email &&
    (!claimedAt || getSessionTimeS(token) >= claimedAt.seconds)
  );
}
