// An ID token stays valid for up to an hour after its account is deleted. The rules and the
// functions check this mark, so that the walker's other phones cannot upload the log again.
import { DAY_MS } from '../../common/format/dates';
import { firestore } from './admin';
import { createRefusal } from './refusal';

const getMarkReference = (uid) => firestore.doc(`deletedAccounts/${uid}`);

export const markAccountDeleted = (uid) =>
  getMarkReference(uid).set({ expiresAt: new Date(Date.now() + DAY_MS) });

export async function assertAccountExists(uid) {
  if ((await getMarkReference(uid).get()).exists) {
    throw createRefusal('unauthenticated', 'This account has been deleted.');
  }
}
