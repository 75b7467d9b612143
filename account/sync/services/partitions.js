import isEqual from 'fast-deep-equal';
import {
  getBlobDirectory,
  getPartitionDirectory,
  PARTITION_SCOPES,
} from '../../../common/storage/database';
import { isLive, omitMetadata } from '../../../common/storage/transaction';
import { partitionOwners } from './collections';
import { mergeFields } from './mergeFields';

// Each step is recorded in partitionOwners before it starts, so the next start can finish it.

export const getActiveOwner = (database) => database.get(partitionOwners, database.partitionId);

const listPartitions = (database, state) =>
  database.list(partitionOwners).filter((partition) => partition.state === state);

function mergeRecord(transaction, collection, record) {
  const existing = transaction.get(collection, record.id);
  if (!collection.isSynced) {
    if (!existing || existing.updatedAt < record.updatedAt) {
      transaction.putStored(collection, record);
    }
  } else if (existing) {
    const fields = mergeFields({ collection, local: record, remote: existing });
    if (!isEqual(fields, omitMetadata(existing))) {
      transaction.put(collection, { ...fields, id: record.id });
    }
  } else if (transaction.getStored(collection, record.id)) {
    transaction.put(collection, record);
  } else {
    transaction.putStored(collection, record);
  }
}

async function mergeIntoActivePartition({ database, collections }, partitionId) {
  const logsByScope = await database.openPartitionLogs(partitionId);
  const [source, target] = [partitionId, database.partitionId].map(getBlobDirectory);
  for (const fileName of await database.files.list(source)) {
    if ((await database.files.getSize(`${target}/${fileName}`)) === null) {
      await database.files.move(`${source}/${fileName}`, `${target}/${fileName}`);
    }
  }
  for (const scope of PARTITION_SCOPES) {
    await database.transact((transaction) => {
      for (const collection of collections.filter((candidate) => candidate.scope === scope)) {
        const records = [...logsByScope[scope].getTable(collection.name).values()].filter(isLive);
        records.forEach((record) => mergeRecord(transaction, collection, record));
      }
    });
  }
  await database.update(partitionOwners, partitionId, { state: 'deleting' });
}

async function switchFromSignedOutPartition(database, { id, uid }) {
  const signedOutId = database.partitionId;
  await database.put(partitionOwners, { id: signedOutId, uid, state: 'merging' });
  try {
    await database.switchPartition(id);
  } catch (error) {
    await database.remove(partitionOwners, signedOutId);
    throw error;
  }
}

async function openAccountPartition({ database, random }, uid) {
  const isSignedOut = !getActiveOwner(database);
  const partition =
    listPartitions(database, 'ready').find((candidate) => candidate.uid === uid) ??
    (await database.put(partitionOwners, {
      id: isSignedOut ? database.partitionId : random.createUuid(),
      uid,
      state: 'ready',
    }));
  if (partition.id === database.partitionId) {
    return;
  }
  await (isSignedOut
    ? switchFromSignedOutPartition(database, partition)
    : database.switchPartition(partition.id));
}

/**
 * Shows the data of `uid`, which takes over whatever was saved while signed out. With a null `uid`,
 * an account's partition stays on disk and an empty one becomes active.
 */
export async function activatePartition({ database, random }, uid) {
  if (uid) {
    await openAccountPartition({ database, random }, uid);
  } else if (getActiveOwner(database)) {
    await database.switchPartition(random.createUuid());
  }
}

/** Merges and erases the partitions that are marked for it. Call it after `activatePartition`. */
export async function finishPartitionWork({ database, collections }) {
  for (const { id, uid } of listPartitions(database, 'merging')) {
    if (uid === getActiveOwner(database)?.uid) {
      await mergeIntoActivePartition({ database, collections }, id);
    }
  }
  for (const { id } of listPartitions(database, 'deleting')) {
    for (const scope of PARTITION_SCOPES) {
      await database.files.remove(getPartitionDirectory(id, scope));
    }
    await database.remove(partitionOwners, id);
  }
}

export function markPartitionsForDeletion(database, uid) {
  return database.transact((transaction) => {
    for (const partition of database.list(partitionOwners)) {
      if (partition.uid === uid) {
        transaction.update(partitionOwners, partition.id, { state: 'deleting' });
      }
    }
  });
}
