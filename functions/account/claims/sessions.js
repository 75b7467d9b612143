import { auth, mapMissingUserToNull } from '../../common/admin';
import { createRefusal } from '../../common/refusal';
import { getClaimMark, isTokenAfterClaim } from './claimMarks';
import { getHolder, recordCustomToken } from './holders';
import { reviewAccount } from './reviewAccount';

/** `email` is the address that the caller has proved, or null for a phone account. */
export async function mintCustomToken({ uid, email }) {
  if (!(await recordCustomToken(uid, email))) {
    throw createRefusal('permission-denied', 'Sign in to this account with its e-mail address.');
  }
  return auth.createCustomToken(uid);
}

/** Refuses the token of an account's earlier holder. */
export async function assertTokenIsCurrent({ uid, token }) {
  const isKnownHolder = token.email_verified && token.email === (await getHolder(uid))?.email;
  const user = !isKnownHolder && (await auth.getUser(uid).catch(mapMissingUserToNull));
  if (user) {
    await reviewAccount(user);
  }
  const mark = await getClaimMark(uid);
  if (mark && !isTokenAfterClaim(token, mark)) {
    throw createRefusal('unauthenticated', 'Please sign in again.');
  }
}
