// Sync resolves conflicts one record at a time, and an edit overrides a concurrent deletion. This
// hook applies that outcome to a walk and its dependent records as a whole.
import * as v from 'valibot';
import { getActiveOwner } from '../../account/sync/services/partitions';
import { defineCollection, parseRecordFields } from '../../common/storage/defineCollection';
import { isLive } from '../../common/storage/transaction';
import { ascents } from '../../hills/services/collections';
import { efforts } from '../ghosts/services/collections';
import { walks } from './collections';

const DEPENDENT_COLLECTIONS = [ascents, efforts];

/**
 * By walk id, the fields of the walk's deleted records, which their tombstones do not keep. Removed
 * once the server has accepted the walk's deletion.
 */
export const deletedWalkDependents = defineCollection({
  name: 'deletedWalkDependents',
  isSynced: false,
  fields: {
    copies: v.array(v.object({ collectionName: v.string(), fields: v.looseObject({}) })),
  },
});

const isSentTombstone = (record) => Boolean(record?.deletedAt) && record.syncState === 'sent';

const isDependentDeletion = ({ collection, previous, next }) =>
  DEPENDENT_COLLECTIONS.includes(collection) && Boolean(previous?.walkId && next?.deletedAt);

/** The `deletedAt` of the deletion that this change overrides, or null. */
const getOverriddenDeletedAt = ({ previous, next }) =>
  isLive(next) ? (next.overriddenDeletedAt ?? previous?.deletedAt ?? null) : null;

function storeCopy(transaction, { collection, previous }) {
  const { walkId, id } = previous;
  if (isSentTombstone(transaction.getStored(walks, walkId))) {
    return;
  }
  const copies = transaction.get(deletedWalkDependents, walkId)?.copies ?? [];
  transaction.put(deletedWalkDependents, {
    id: walkId,
    copies: [
      ...copies.filter(({ fields }) => fields.id !== id),
      { collectionName: collection.name, fields: parseRecordFields(collection, previous) },
    ],
  });
}

/** Records deleted in one transaction share a `deletedAt`, so an unticked summit stays deleted. */
function restoreDependents(transaction, walkId, deletedAt) {
  const copies = transaction.get(deletedWalkDependents, walkId)?.copies ?? [];
  for (const { collectionName, fields } of copies) {
    const collection = DEPENDENT_COLLECTIONS.find(({ name }) => name === collectionName);
    if (transaction.getStored(collection, fields.id)?.deletedAt === deletedAt) {
      transaction.put(collection, fields);
    }
  }
}

function handleDependentDeletion(transaction, change) {
  storeCopy(transaction, change);
  // Efforts are pulled after walks, so their walk may already have overridden the deletion.
  const walk = transaction.get(walks, change.previous.walkId);
  if (walk?.overriddenDeletedAt) {
    restoreDependents(transaction, walk.id, walk.overriddenDeletedAt);
  }
}

// The inverse of getWalkAscentId.
const getOriginalWalkId = ({ id }) => id.slice(0, id.lastIndexOf('.'));

/** An ascent that outlives its walk is detached from it, and reattached if the walk is restored. */
function updateAscentLinks(transaction, { database, deletedWalkIds, restoredWalkIds }) {
  for (const { id } of database.list(ascents)) {
    const ascent = transaction.get(ascents, id);
    if (deletedWalkIds.has(ascent?.walkId)) {
      transaction.update(ascents, id, { walkId: null });
    } else if (ascent?.walkId === null && restoredWalkIds.has(getOriginalWalkId(ascent))) {
      transaction.update(ascents, id, { walkId: getOriginalWalkId(ascent) });
    }
  }
}

function handleWalkChanges(transaction, database, walkChanges) {
  const deletedWalkIds = new Set();
  const restoredWalkIds = new Set();
  for (const change of walkChanges) {
    const overriddenDeletedAt = getOverriddenDeletedAt(change);
    if (overriddenDeletedAt) {
      restoredWalkIds.add(change.id);
      restoreDependents(transaction, change.id, overriddenDeletedAt);
    } else if (isSentTombstone(change.next)) {
      deletedWalkIds.add(change.id);
      transaction.remove(deletedWalkDependents, change.id);
    }
  }
  if (deletedWalkIds.size + restoredWalkIds.size > 0) {
    updateAscentLinks(transaction, { database, deletedWalkIds, restoredWalkIds });
  }
}

/** Must be added after every hook that deletes a walk's dependent records. */
export function addWalkDeletionConflictHook(database) {
  database.addBeforeCommitHook((transaction) => {
    const changes = transaction.getChanges();
    // A signed-out partition never syncs, so its copies would never be removed.
    if (getActiveOwner(database)) {
      changes
        .filter(isDependentDeletion)
        .forEach((change) => handleDependentDeletion(transaction, change));
    }
    const walkChanges = changes.filter(({ collection }) => collection === walks);
    handleWalkChanges(transaction, database, walkChanges);
  });
}

async function removeMissingBlobIds(database, walk) {
  const storedIds = await database.blobs.listIds();
  const missingIds = walks.getBlobIds(walk).filter((blobId) => !storedIds.includes(blobId));
  await database.transact((transaction) => {
    const current = transaction.get(walks, walk.id);
    if (current && missingIds.length > 0) {
      transaction.update(walks, walk.id, {
        photoBlobIds: current.photoBlobIds.filter((blobId) => !missingIds.includes(blobId)),
        ...(missingIds.includes(current.trackBlobId) && { trackBlobId: null, outline: '' }),
      });
    }
  });
}

/**
 * Sync downloads a deleted walk's blobs before this phone's edit restores the walk. If the server
 * has already erased one, the walk must stop referring to it.
 */
export function watchRestoredWalks({ database, onError }) {
  database.subscribe(({ changes = [] }) => {
    for (const { collection, next } of changes) {
      if (collection === walks && next?.overriddenDeletedAt) {
        removeMissingBlobIds(database, next).catch(onError);
      }
    }
  });
}
