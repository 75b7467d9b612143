import { parseRecordFields } from './defineCollection';

/**
 * @typedef {object} Change
 * @property {object} collection
 * @property {string} id
 * @property {?object} previous the stored record before the transaction; may be a tombstone
 * @property {?object} next the stored record after it; null when purged
 */

export const isLive = (record) => Boolean(record) && !record.deletedAt;

/** Collects writes in memory. Reads see the transaction's own writes. */
export function createTransaction({ getTable, now }) {
  const changesByKey = new Map();
  const getKey = (collection, id) => `${collection.name}/${id}`;

  function getStored(collection, id) {
    const change = changesByKey.get(getKey(collection, id));
    return change ? change.next : (getTable(collection).get(id) ?? null);
  }

  function get(collection, id) {
    const record = getStored(collection, id);
    return isLive(record) ? record : null;
  }

  function stageChange(collection, id, next) {
    const previous = getTable(collection).get(id) ?? null;
    changesByKey.set(getKey(collection, id), { collection, id, previous, next });
    return next;
  }

  function stageLocalEdit(collection, fields, deletedAt) {
    const record = { ...fields, updatedAt: now, deletedAt };
    if (collection.isSynced) {
      record.revision = getStored(collection, fields.id)?.revision ?? 0;
      record.syncState = 'queued';
    }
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
