import { auth } from '../../common/admin';
import { createRefusal } from '../../common/refusal';
import { claimAccount } from '../claimedAccounts';

export function mapMissingUserToNull(error) {
  if (error.code !== 'auth/user-not-found') {
    throw error;
  }
  return null;
}

/** Call this once the caller has proved ownership of `email`. Resolves to the user as it was. */
export async function claimIfUnverified(email) {
  const user = await auth.getUserByEmail(email).catch(mapMissingUserToNull);
  if (user && !user.emailVerified) {
    await claimAccount(user);
  }
  return user;
}

/** The account of someone who has proved that they receive mail at `email`. */
export async function resolveEmailAccount(email) {
  const user =
    (await claimIfUnverified(email)) ?? (await auth.createUser({ email, emailVerified: true }));
  return { uid: user.uid, wasPasswordRemoved: !user.emailVerified };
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
  return { uid: user.uid, wasPasswordRemoved: false };
}
