import { FieldValue } from 'firebase-admin/firestore';
import { MAX_MEMBER_COUNT } from '../../party/services/limits';
import { firestore } from '../common/admin';
import { createRefusal } from '../common/refusal';

const POSITIONS_COLLECTION = 'partyPositions';

const getPartyReference = (code) => firestore.doc(`parties/${code}`);

export async function isPartyMember({ code, uid }) {
  const party = (await getPartyReference(code).get()).data();
  return Boolean(party?.memberIds.includes(uid));
}

function assertCanJoin(party, { uid, isCreator }) {
  if (party.expiresAt.toMillis() <= Date.now()) {
    throw createRefusal(
      'failed-precondition',
      'The party with this code has ended. Start a new one.',
    );
  }
  // Codes are generated offline, so two parties can draw the same one.
  if (isCreator && party.userId !== null && party.userId !== uid) {
    throw createRefusal(
      'already-exists',
      'Another party has this code. Leave and start a new one.',
    );
  }
  if (!party.memberIds.includes(uid) && party.memberIds.length >= MAX_MEMBER_COUNT) {
    throw createRefusal(
      'failed-precondition',
      `This party is full, with ${MAX_MEMBER_COUNT} walkers.`,
    );
  }
}

/**
 * The first member online creates the document, so `userId` is null until the creator connects.
 * Resolves to the party's fields.
 */
export function addMember({ code, uid, isCreator, remainingMs }) {
  const reference = getPartyReference(code);
  return firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    const expiresAt = new Date(Date.now() + remainingMs);
    let party = { code, userId: null, memberIds: [], expiresAt };
    if (stored) {
      assertCanJoin(stored, { uid, isCreator });
      party = { ...stored, expiresAt: stored.expiresAt.toDate() };
    } else {
      // TTL deletion can remove an earlier party with this code before it removes its positions.
      const orphans = await transaction.get(reference.collection(POSITIONS_COLLECTION));
      orphans.forEach((orphan) => transaction.delete(orphan.ref));
    }
    if (isCreator && party.userId === null) {
      party = { ...party, userId: uid, expiresAt };
    }
    transaction.set(
      reference,
      { ...party, memberIds: FieldValue.arrayUnion(uid) },
      { merge: true },
    );
    return party;
  });
}

/** Replaces the member's position with a departure, unless they have rejoined since `version`. */
export function removeMember({ code, uid, memberId, version }) {
  const reference = getPartyReference(code);
  const positionReference = reference.collection(POSITIONS_COLLECTION).doc(uid);
  return firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(reference, positionReference);
    const [party, report] = snapshots.map((snapshot) => snapshot.data());
    const isSuperseded = report && (report.memberId !== memberId || report.version > version);
    if (!party?.memberIds.includes(uid) || isSuperseded) {
      return;
    }
    transaction.update(reference, { memberIds: FieldValue.arrayRemove(uid) });
    if (report) {
      transaction.update(positionReference, { version, name: '', position: null, hasLeft: true });
    }
  });
}

export async function deletePartyData(uid) {
  const parties = firestore.collection('parties');
  const [joined, created, positions] = await Promise.all([
    parties.where('memberIds', 'array-contains', uid).get(),
    parties.where('userId', '==', uid).get(),
    firestore.collectionGroup(POSITIONS_COLLECTION).where('userId', '==', uid).get(),
  ]);
  await Promise.all([
    ...joined.docs.map(({ ref }) => ref.update({ memberIds: FieldValue.arrayRemove(uid) })),
    ...created.docs.map(({ ref }) => ref.update({ userId: null })),
    ...positions.docs.map(({ ref }) => ref.delete()),
  ]);
}
