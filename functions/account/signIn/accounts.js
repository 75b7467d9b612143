import { emailSchema } from '../../../account/services/signInInputs';
import { HOUR_MS } from '../../../common/format/dates';
import { auth, mapMissingUserToNull } from '../../common/admin';
import { enforceRateLimit } from '../../common/rateLimit';
import { createRefusal } from '../../common/refusal';
import { claimAccount } from '../claims/claimAccount';
import { reviewAccount } from '../claims/reviewAccount';

async function findReviewedUser(email) {
  const user = await auth.getUserByEmail(email).catch(mapMissingUserToNull);
  return user && (await reviewAccount(user)) ? user : null;
}

/** Completes a claim before its owner can upload anything. The reply is the same for any address. */
export const startPasswordSignIn = {
  input: { email: emailSchema },
  async handle({ data, clientAddress }) {
    await enforceRateLimit({
      name: 'passwordSignIns',
      key: clientAddress,
      limit: 120,
      windowMs: HOUR_MS,
    });
    await findReviewedUser(data.email);
  },
};

/**
 * Call this once the caller has proved ownership of `email`. Resolves to the user as it was, or to
 * null if the address is left with no account.
 */
export async function claimIfUnverified(email) {
  const user = await findReviewedUser(email);
  if (!user || user.emailVerified) {
    return user;
  }
  return (await claimAccount(user)) ? user : null;
}

/** The account of someone who has proved that they receive mail at `email`. */
export async function resolveEmailAccount(email) {
  const user =
    (await claimIfUnverified(email)) ?? (await auth.createUser({ email, emailVerified: true }));
  return { uid: user.uid, email, wasPasswordRemoved: !user.emailVerified };
}

/** The account of someone who has proved that they receive texts at `phoneNumber`. */
export async function resolvePhoneAccount(phoneNumber) {
  const user =
    (await auth.getUserByPhoneNumber(phoneNumber).catch(mapMissingUserToNull)) ??
    (await auth.createUser({ phoneNumber }));
  // The app never adds an address to a phone account, so this one may be someone else's.
  if (user.email) {
    throw createRefusal('permission-denied', 'Sign in to this account with its e-mail address.');
  }
  return { uid: user.uid, email: null, wasPasswordRemoved: false };
}
