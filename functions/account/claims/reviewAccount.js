// Firebase's own reset link verifies the address, sets the password, unlinks the providers and
// revokes the refresh tokens, but calls no function. A review detects it and completes the claim.
import { splitIntoChunks } from '../../../common/arrays';
import { auth } from '../../common/admin';
import { claimAccount, removeEarlierAccess } from './claimAccount';
import { getClaimMark, updateClaimMark } from './claimMarks';
import { createHolder, getHolder, updateHolderEmail } from './holders';

const PAGE_SIZE = 1000;
const PARALLEL_REVIEW_COUNT = 50;

const getRevocationTime = (user) =>
  Date.parse(user.tokensValidAfterTime ?? user.metadata.creationTime);

/** A confirmation link verifies the address too, but revokes nothing. */
const mayHaveBeenReset = (user, since = Date.parse(user.metadata.creationTime)) =>
  user.emailVerified &&
  user.providerData.some(({ providerId }) => providerId === 'password') &&
  getRevocationTime(user) > since;

async function recordFirstHolder(user) {
  const { uid, email, emailVerified } = user;
  if (mayHaveBeenReset(user)) {
    // The holder may not have changed, so this refuses only tokens that Firebase has revoked.
    await updateClaimMark(uid, { email });
  }
  await createHolder(uid, {
    email: emailVerified ? email : null,
    tokensValidAfter: getRevocationTime(user),
  });
}

async function handleVerifiedAddress(user, holder) {
  const { uid, email } = user;
  const wasReset = mayHaveBeenReset(user, holder.tokensValidAfter);
  if (wasReset && holder.customTokenExpiresAt) {
    // A custom token may have started a session after the reset, so the new password is not safe.
    // The address is unverified first, so that the next proof of it repeats an interrupted claim.
    await auth.updateUser(uid, { emailVerified: false });
    return claimAccount(user);
  }
  if (wasReset) {
    await removeEarlierAccess(user, new Date(getRevocationTime(user)));
  } else if (await getClaimMark(uid)) {
    await updateClaimMark(uid, { email });
  }
  await updateHolderEmail(uid, email);
  return true;
}

/** Brings an account's holder up to date. Resolves to false if that closed the account. */
export async function reviewAccount(user) {
  const holder = await getHolder(user.uid);
  if (!holder) {
    await recordFirstHolder(user);
    return true;
  }
  const hasNewAddress = user.emailVerified && user.email !== holder.email;
  return hasNewAddress ? handleVerifiedAddress(user, holder) : true;
}

/** One account's failure does not hold back the others. */
export async function reviewAccounts(users) {
  for (const chunk of splitIntoChunks(users, PARALLEL_REVIEW_COUNT)) {
    await Promise.all(
      chunk.map((user) =>
        reviewAccount(user).catch((error) =>
          console.error(`Account review failed for uid=${user.uid}.`, error),
        ),
      ),
    );
  }
}

/** Covers the accounts whose phones call no function. */
export async function reviewAllAccounts() {
  let page;
  do {
    page = await auth.listUsers(PAGE_SIZE, page?.pageToken);
    await reviewAccounts(page.users);
  } while (page.pageToken);
}
