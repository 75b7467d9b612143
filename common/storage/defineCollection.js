import * as v from 'valibot';

/**
 * Fields that the database adds to every record.
 * @typedef {object} StoredRecord
 * @property {string} id
 * @property {number} updatedAt this device's clock; never used to order writes
 * @property {?number} deletedAt set on a tombstone, which keeps no fields of the collection
 * @property {number} [revision] synced collections: the server revision this copy is based on
 * @property {string[]} [editIds] synced collections: the last edits that this revision includes
 * @property {'queued'|'sent'|'failed'} [syncState] synced collections only
 * @property {'refused'|'server'|'limit'} [syncError] why `syncState` is failed
 * @property {object} [baseFields] the earlier value of each field that has an unsent edit
 * @property {number} [overriddenDeletedAt] `deletedAt` of the remote deletion that this edit overrides
 */

/** Safe as a file name and as a Firestore document id. */
export const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w.-]{0,159}$/));

/**
 * @param {object} definition
 * @param {string} definition.name
 * @param {object} definition.fields valibot schemas by field name, without `id`
 * @param {'account'|'local'|'device'} [definition.scope] account records are hidden from other
 *   accounts; local ones are too, and never leave this device; device ones belong to no account
 * @param {boolean} [definition.isSynced]
 * @param {boolean} [definition.isBackedUp]
 * @param {(record: object) => string[]} [definition.getBlobIds] blobs that the record alone owns
 * @param {string} [definition.label] names a record in the list of failed changes
 * @param {(record: object) => boolean} [definition.canSync] false keeps a live record unsent
 * @param {string[]} [definition.linkedFields] a conflict takes all of these from the same device
 * @param {string} [definition.limitAction] the action whose free limit counts these records
 */
export function defineCollection({
  name,
  fields,
  scope = 'account',
  isSynced = scope === 'account',
  isBackedUp = isSynced,
  getBlobIds,
  ...syncOptions
}) {
  const schema = v.object({ id: idSchema, ...fields });
  return {
    name,
    schema,
    scope,
    isSynced,
    isBackedUp,
    hasBlobs: Boolean(getBlobIds),
    getBlobIds: getBlobIds ?? (() => []),
    ...syncOptions,
  };
}

/** Returns the record's id and declared fields, with defaults applied, or throws a TypeError. */
export function parseRecordFields(collection, record) {
  const result = v.safeParse(collection.schema, record, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw new TypeError(
      `Invalid ${collection.name} record id=${record?.id}: ${v.getDotPath(issue)}: ${issue.message}`,
    );
  }
  return result.output;
}
