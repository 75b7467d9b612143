import { firestore } from '../common/admin';
import { createRefusal } from '../common/refusal';

export const getLinksCollection = () => firestore.collection('activityLinks');
export const getLinkReference = (uid) => getLinksCollection().doc(uid);
export const getTokensReference = (uid) => firestore.doc(`activityTokens/${uid}`);

/** The ActivityLink with its `uid`, or null. */
export const toLink = (snapshot) =>
  snapshot?.exists ? { ...snapshot.data(), uid: snapshot.id } : null;

export const getLink = async (uid) => toLink(await getLinkReference(uid).get());

export async function findAthleteLink(athleteId) {
  const { docs } = await getLinksCollection().where('athleteId', '==', athleteId).limit(1).get();
  return toLink(docs[0]);
}

/** Does nothing if the account has no link. */
export function transactLink(uid, stageEdits) {
  return firestore.runTransaction(async (transaction) => {
    const link = toLink(await transaction.get(getLinkReference(uid)));
    if (link) {
      stageEdits(transaction, link);
    }
  });
}

export async function requireActiveLink(uid) {
  const link = await getLink(uid);
  if (!link || link.isDisconnecting) {
    throw createRefusal('failed-precondition', 'Connect to Strava first.');
  }
  return link;
}
