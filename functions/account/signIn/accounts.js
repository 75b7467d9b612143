import { auth } from '../../common/admin';
import { claimAccount } from '../claimedAccounts';

export function mapMissingUserToNull(error) {
  if (error.code !== 'auth/user-not-found') {
    throw error;
  }
  return null;
}

/** The account of someone who has proved that they receive mail at `email`. */
export async function resolveEmailAccount(email) {
  const user =
    (await auth.getUserByEmail(email).catch(mapMissingUserToNull)) ??
    (await auth.createUser({ email, emailVerified: true }));
  if (!user.emailVerified) {
    await claimAccount(user);
  }
  return { uid: user.uid, wasPasswordRemoved: !user.emailVerified };
}

/** The account of someone who has proved that they receive texts at `phoneNumber`. */
export async function resolvePhoneAccount(phoneNumber) {
  const user =
    (await auth.getUserByPhoneNumber(phoneNumber).catch(mapMissingUserToNull)) ??
    (await auth.createUser({ phoneNumber }));
  return { uid: user.uid, wasPasswordRemoved: false };
}
