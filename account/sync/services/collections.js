import * as v from 'valibot';
import { defineCollection } from '../../../common/storage/defineCollection';

/** Who owns each partition, by its id. A partition with no record holds signed-out data. */
export const partitionOwners = defineCollection({
  name: 'partitionOwners',
  scope: 'device',
  fields: { uid: v.string(), state: v.picklist(['ready', 'merging', 'deleting']) },
});

/**
 * @typedef {object} SyncCursor how far a collection has been read; `id` is its name
 * @property {number} syncedAt server time of the last record read
 * @property {?string} recordId id of that record
 * @property {number} completedAt the head's time for the collection when it was last read in full
 * @property {?string} skippedByVersion the app version that could not read one of its records
 */
export const syncCursors = defineCollection({
  name: 'syncCursors',
  isSynced: false,
  fields: {
    syncedAt: v.number(),
    recordId: v.nullable(v.string()),
    completedAt: v.number(),
    skippedByVersion: v.nullable(v.string()),
  },
});

/** One record, whose random id marks this partition's edits. */
export const syncWriters = defineCollection({ name: 'syncWriters', scope: 'local', fields: {} });
