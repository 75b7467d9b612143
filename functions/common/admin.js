import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

const app = getApps()[0] ?? initializeApp();

export const auth = getAuth(app);
export const firestore = getFirestore(app);

/** Resolves to the document's fields, or to undefined if it does not exist. */
export const readDocument = async (path) => (await firestore.doc(path).get()).data();

export function mapMissingUserToNull(error) {
  if (error.code !== 'auth/user-not-found') {
    throw error;
  }
  return null;
}
