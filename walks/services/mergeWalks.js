import { groupBy, removeDuplicates } from '../../common/arrays';
import { ascents, MAX_NOTES_LENGTH } from '../../hills/services/collections';
import { TRACK_FIELDS, walks } from './collections';
import { getWalkBlobId, isFullerTrack } from './trackedWalks';
import { buildAscent } from './walkRecords';

export const joinNotes = (...notes) => removeDuplicates(notes.filter(Boolean)).join('\n\n');

function moveAscents(transaction, { progress, kept, duplicate }) {
  const keptAscents = progress.getWalkAscents(kept.id);
  for (const ascent of progress.getWalkAscents(duplicate.id)) {
    const keptAscent = keptAscents.find(({ hillId }) => hillId === ascent.hillId);
    transaction.remove(ascents, ascent.id);
    if (!keptAscent) {
      transaction.put(ascents, buildAscent(kept, ascent, ascent.sequence));
    } else if (ascent.notes) {
      const notes = joinNotes(keptAscent.notes, ascent.notes);
      transaction.update(ascents, keptAscent.id, { notes });
    }
  }
}

function mergeSummitFields({ progress, kept, duplicate }) {
  const bothWalks = [kept, duplicate];
  const reachedHillIds = new Set(
    bothWalks.flatMap(({ id }) => progress.getWalkAscents(id)).map((ascent) => ascent.hillId),
  );
  const sharedSummits = [];
  for (const summit of bothWalks.flatMap((walk) => walk.sharedSummits)) {
    if (!reachedHillIds.has(summit.hillId)) {
      reachedHillIds.add(summit.hillId);
      sharedSummits.push(summit);
    }
  }
  const offeredHillIds = removeDuplicates(bothWalks.flatMap((walk) => walk.offeredHillIds));
  return { sharedSummits, offeredHillIds: offeredHillIds.filter((id) => !reachedHillIds.has(id)) };
}

/** Badges, gear lists and route times. */
function moveLinkedRecords(transaction, { database, collections, kept, duplicate }) {
  const linkedCollections = collections.filter(
    (collection) =>
      collection !== ascents && collection.isBackedUp && 'walkId' in collection.schema.entries,
  );
  for (const collection of linkedCollections) {
    database
      .list(collection)
      .filter((record) => record.walkId === duplicate.id)
      .forEach((record) => transaction.update(collection, record.id, { walkId: kept.id }));
  }
}

/** The notes and photos of both walks, as fields of `kept`. */
export function mergeOwnContent({ kept, duplicate }, copyIdsByBlobId) {
  const photoBlobIds = duplicate.photoBlobIds.map((blobId) => copyIdsByBlobId.get(blobId));
  return {
    notes: joinNotes(kept.notes, duplicate.notes),
    photoBlobIds: removeDuplicates([...kept.photoBlobIds, ...photoBlobIds]),
  };
}

function stageMerge(transaction, options, copyIdsByBlobId) {
  const { kept, duplicate } = options;
  const trackBlobId = copyIdsByBlobId.get(duplicate.trackBlobId);
  const trackFields = Object.fromEntries(TRACK_FIELDS.map((field) => [field, duplicate[field]]));
  transaction.update(walks, kept.id, {
    ...(trackBlobId && { ...trackFields, trackBlobId }),
    ...mergeSummitFields(options),
    ...mergeOwnContent(options, copyIdsByBlobId),
    name: kept.name || duplicate.name,
    routeId: kept.routeId ?? duplicate.routeId,
  });
  moveAscents(transaction, options);
  moveLinkedRecords(transaction, options);
  transaction.remove(walks, duplicate.id);
}

function canJoinAllNotes(progress, bothWalks) {
  const walkAscents = bothWalks.flatMap(({ id }) => progress.getWalkAscents(id));
  return [bothWalks, ...groupBy(walkAscents, ({ hillId }) => hillId).values()].every(
    (records) => joinNotes(...records.map(({ notes }) => notes)).length <= MAX_NOTES_LENGTH,
  );
}

/**
 * Copies `blobIds` of the stored walk `duplicate` for `kept`, then commits
 * `stageWrites(transaction, copyIdsByBlobId)`. Changes nothing if notes or a blob would be lost, or
 * if either walk is edited meanwhile. `readBlob(blobId)` resolves to null for an unavailable blob.
 */
export async function commitMerge({
  database,
  progress,
  readBlob,
  kept,
  duplicate,
  blobIds,
  stageWrites,
}) {
  if (!canJoinAllNotes(progress, [kept, duplicate])) {
    return;
  }
  const isUnchanged = () =>
    [kept, duplicate].every((walk) => database.get(walks, walk.id) === walk);
  // A blob is deleted with the record that owns it, so `kept` needs copies.
  const copyIdsByBlobId = new Map();
  try {
    for (const blobId of blobIds) {
      const bytes = await readBlob(blobId);
      if (!bytes || !isUnchanged()) {
        return;
      }
      copyIdsByBlobId.set(blobId, getWalkBlobId(kept.id, bytes));
      await database.blobs.write(copyIdsByBlobId.get(blobId), bytes);
    }
    await database.transact(
      (transaction) => isUnchanged() && stageWrites(transaction, copyIdsByBlobId),
    );
  } finally {
    const usedBlobIds = walks.getBlobIds(database.get(walks, kept.id) ?? kept);
    const unusedBlobIds = [...copyIdsByBlobId.values()].filter((id) => !usedBlobIds.includes(id));
    await Promise.allSettled(unusedBlobIds.map(database.blobs.remove));
  }
}

/** Moves the summits, notes, photos and any fuller track of `duplicate` to `kept`, and deletes it. */
export function mergeWalks(options) {
  const { kept, duplicate } = options;
  const trackBlobIds = isFullerTrack(duplicate, kept) ? [duplicate.trackBlobId] : [];
  return commitMerge({
    ...options,
    blobIds: [...trackBlobIds, ...duplicate.photoBlobIds],
    stageWrites: (transaction, copyIdsByBlobId) =>
      stageMerge(transaction, options, copyIdsByBlobId),
  });
}
