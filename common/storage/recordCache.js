/** Stores a record in an unsynced collection, and evicts the oldest writes beyond `maxCount`. */
export function putCachedRecord(database, { collection, record, maxCount }) {
  return database.transact((transaction) => {
    database
      .list(collection)
      .filter(({ id }) => id !== record.id)
      .sort((first, second) => second.updatedAt - first.updatedAt)
      .slice(maxCount - 1)
      .forEach(({ id }) => transaction.remove(collection, id));
    return transaction.put(collection, record);
  });
}
