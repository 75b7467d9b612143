import isEqual from 'fast-deep-equal';
import { parseRecordFields } from './defineCollection';

/**
 * @typedef {object} Change
 * @property {object} collection
 * @property {string} id
 * @property {?object} previous the stored record before the transaction; may be a tombstone
 * @property {?object} next the stored record after it; null when purged
 */

const METADATA_FIELDS = new Set([
  ...['id', 'updatedAt', 'deletedAt', 'revision', 'editIds'],
  ...['syncState', 'syncError', 'baseFields', 'overriddenDeletedAt', 'syncedAt'],
]);

export const isLive = (record) => Boolean(record) && !record.deletedAt;

export const getRecordKey = (collection, id) => `${collection.name}/${id}`;

/** A record's own fields, including those that only a newer version of the app declares. */
export function omitMetadata(record) {
  const fields = {};
  for (const name of Object.keys(record)) {
    if (!METADATA_FIELDS.has(name)) {
      fields[name] = record[name];
    }
  }
  return fields;
}

function getUndeclaredFields(collection, record) {
  const entries = Object.entries(omitMetadata(record));
  return Object.fromEntries(entries.filter(([name]) => !(name in collection.schema.entries)));
}

/** The value in `previous` of each field that `fields` changes. */
export function getBaseFields(previous, fields) {
  const editedNames = Object.keys(fields).filter((name) => !isEqual(fields[name], previous[name]));
  return {
    ...Object.fromEntries(editedNames.map((name) => [name, previous[name] ?? null])),
    ...previous.baseFields,
  };
}

function createSyncedEdit({ collection, previous, fields, deletedAt, now }) {
  if (!previous) {
    return { ...fields, updatedAt: now, deletedAt, revision: 0, syncState: 'queued' };
  }
  const edit = {
    ...fields,
    // Sync identifies an edit by this value, so it grows even if the clock does not.
    updatedAt: Math.max(now, previous.updatedAt + 1),
    deletedAt,
    revision: previous.revision,
    editIds: previous.editIds,
    syncState: 'queued',
  };
  if (deletedAt) {
    return edit;
  }
  const baseFields = getBaseFields(previous, fields);
  return { ...getUndeclaredFields(collection, previous), ...edit, baseFields };
}

/** Collects writes in memory. Reads see the transaction's own writes. */
export function createTransaction({ getTable, now }) {
  const changesByKey = new Map();

  function getStored(collection, id) {
    const change = changesByKey.get(getRecordKey(collection, id));
    return change ? change.next : (getTable(collection).get(id) ?? null);
  }

  function get(collection, id) {
    const record = getStored(collection, id);
    return isLive(record) ? record : null;
  }

  function stageChange(collection, id, next) {
    const previous = getTable(collection).get(id) ?? null;
    changesByKey.set(getRecordKey(collection, id), { collection, id, previous, next });
    return next;
  }

  function stageLocalEdit(collection, fields, deletedAt) {
    const previous = getStored(collection, fields.id);
    const record = collection.isSynced
      ? createSyncedEdit({ collection, previous, fields, deletedAt, now })
      : { ...fields, updatedAt: now, deletedAt };
    return stageChange(collection, record.id, record);
  }

  const put = (collection, record) =>
    stageLocalEdit(collection, parseRecordFields(collection, record), null);

  function purge(collection, id) {
    if (getStored(collection, id)) {
      stageChange(collection, id, null);
    }
  }

  return {
    now,
    get,
    getStored,
    /** Validates and stores a whole record as a local edit. */
    put,
    /** Merges fields into a live record. Returns null if there is none. */
    update(collection, id, fields) {
      const record = get(collection, id);
      return record && put(collection, { ...record, ...fields });
    },
    /** Leaves a tombstone in a synced collection, so that other devices delete the record too. */
    remove(collection, id) {
      if (!collection.isSynced) {
        purge(collection, id);
      } else if (get(collection, id)) {
        stageLocalEdit(collection, { id }, now);
      }
    },
    /** Stores a record with its metadata exactly as given. For the sync engine. */
    putStored: (collection, record) => stageChange(collection, record.id, record),
    /** Removes a record with no tombstone. */
    purge,
    /** @returns {Change[]} */
    getChanges: () => [...changesByKey.values()],
  };
}
