import { sumBy } from '../../../common/arrays';
import { isLive } from '../../../common/storage/transaction';

const isUnsent = (record) => Boolean(record) && record.syncState !== 'sent';
const isExcludedFromSync = (collection, record) =>
  isLive(record) && collection.canSync?.(record) === false;

/** An index of queued and failed records, so that a save costs the same in a log of any size. */
export function createUnsentRecords({ database, collections }) {
  const tablesByName = new Map();

  function getTable(collection) {
    if (!tablesByName.has(collection.name)) {
      const records = database.listStored(collection).filter(isUnsent);
      tablesByName.set(collection.name, new Map(records.map((record) => [record.id, record])));
    }
    return tablesByName.get(collection.name);
  }

  function* iterateQueued(collection) {
    for (const record of getTable(collection).values()) {
      if (record.syncState === 'queued' && !isExcludedFromSync(collection, record)) {
        yield record;
      }
    }
  }

  return {
    iterateQueued,
    countQueued: () => sumBy(collections, (collection) => [...iterateQueued(collection)].length),
    listFailed: () =>
      collections.flatMap((collection) =>
        [...getTable(collection).values()]
          .filter((record) => record.syncState === 'failed')
          .map((record) => ({ collection, record })),
      ),
    applyChange({ collection, id, next }) {
      const table = tablesByName.get(collection.name);
      if (isUnsent(next)) {
        table?.set(id, next);
      } else {
        table?.delete(id);
      }
    },
  };
}

export function requeueRecords(transaction, failures) {
  for (const { collection, record } of failures) {
    transaction.putStored(collection, { ...record, syncState: 'queued', syncError: undefined });
  }
}
