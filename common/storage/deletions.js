import { isLive } from './transaction';

/** The synced records that a transaction deletes. A purge only clears this phone's copy. */
export function listDeletedIds(transaction, collection) {
  return transaction
    .getChanges()
    .filter(
      (change) =>
        change.collection === collection && isLive(change.previous) && change.next?.deletedAt,
    )
    .map((change) => change.id);
}
