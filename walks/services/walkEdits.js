import { removeDuplicates } from '../../common/arrays';
import { UserFacingError } from '../../common/errors';
import { ascents } from '../../hills/services/collections';
import { walks } from './collections';
import { buildAscent } from './walkRecords';
import { addTrackSummits, createAscentWriter, getWalkSummits } from './walkSummits';

function requireWalk(transaction, walkId) {
  const walk = transaction.get(walks, walkId);
  if (!walk) {
    throw new UserFacingError('This walk has been deleted.');
  }
  return walk;
}

/** Removes unticked ascents. A new date moves the others; otherwise each keeps its own day. */
function updateLoggedSummits(transaction, { progress, walk, hillIds, isDateChanged }) {
  const isKept = (summit) => hillIds.includes(summit.hillId);
  const dateFields = isDateChanged && { date: walk.date, reachedAt: null };
  progress.getWalkAscents(walk.id).forEach((ascent, sequence) => {
    if (!isKept(ascent)) {
      transaction.remove(ascents, ascent.id);
    } else if (isDateChanged) {
      transaction.update(ascents, ascent.id, { ...dateFields, sequence });
    }
  });
  return isDateChanged ? [] : walk.sharedSummits.filter(isKept);
}

function stageWalkEdit(transaction, { progress, stored, fields, hillIds }) {
  const isDateChanged = 'date' in fields && fields.date !== stored.date;
  const walk = { ...stored, ...fields, ...(isDateChanged && { startedAt: null, endedAt: null }) };
  const previousIds = getWalkSummits(progress, stored).map((summit) => summit.hillId);
  walk.sharedSummits = updateLoggedSummits(transaction, { progress, walk, hillIds, isDateChanged });

  const loggedSummits = [...progress.getWalkAscents(walk.id), ...walk.sharedSummits];
  const newSummits = hillIds
    .filter((hillId) => !loggedSummits.some((summit) => summit.hillId === hillId))
    .map((hillId) => ({ hillId, date: walk.date, reachedAt: null }));
  if (!walk.trackBlobId) {
    newSummits.forEach((summit) =>
      transaction.put(ascents, buildAscent(walk, summit, hillIds.indexOf(summit.hillId))),
    );
    return transaction.put(walks, walk);
  }
  const untickedIds = previousIds.filter((hillId) => !hillIds.includes(hillId));
  walk.offeredHillIds = removeDuplicates([...walk.offeredHillIds, ...untickedIds]);
  const ascentWriter = createAscentWriter(transaction, progress);
  return transaction.put(walks, { ...walk, ...addTrackSummits(ascentWriter, walk, newSummits) });
}

/** Saves the walk form: it creates a manual walk or edits any walk, and corrects its ascents. */
export function saveWalk({ database, progress, walkId, fields, hillIds }) {
  return database.transact((transaction) => {
    const stored =
      transaction.get(walks, walkId) ??
      transaction.put(walks, { id: walkId, source: 'manual', date: fields.date });
    return stageWalkEdit(transaction, { progress, stored, fields, hillIds });
  });
}

export function setWalkHillTicked({ database, progress, walkId, hillId, isTicked }) {
  return database.transact((transaction) => {
    const stored = requireWalk(transaction, walkId);
    const otherIds = getWalkSummits(progress, stored)
      .map((summit) => summit.hillId)
      .filter((id) => id !== hillId);
    const hillIds = isTicked ? [...otherIds, hillId] : otherIds;
    return stageWalkEdit(transaction, { progress, stored, fields: {}, hillIds });
  });
}

export function stageWalkDeletion(transaction, { progress, walkId }) {
  progress.getWalkAscents(walkId).forEach((ascent) => transaction.remove(ascents, ascent.id));
  transaction.remove(walks, walkId);
}

/** Deletes the walk with its ascents, track and photos. */
export function deleteWalk({ database, progress, walkId }) {
  return database.transact((transaction) => stageWalkDeletion(transaction, { progress, walkId }));
}

function updatePhotoIds(database, walkId, update) {
  return database.transact((transaction) => {
    const { photoBlobIds } = requireWalk(transaction, walkId);
    transaction.update(walks, walkId, { photoBlobIds: update(photoBlobIds) });
  });
}

export async function addWalkPhoto({ database, walkId, blobId, bytes }) {
  await database.blobs.write(blobId, bytes);
  try {
    await updatePhotoIds(database, walkId, (blobIds) => [...blobIds, blobId]);
  } catch (error) {
    await database.blobs.remove(blobId);
    throw error;
  }
}

export const removeWalkPhoto = ({ database, walkId, blobId }) =>
  updatePhotoIds(database, walkId, (blobIds) => blobIds.filter((id) => id !== blobId));
