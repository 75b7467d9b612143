import { isLive, omitMetadata } from '../../../common/storage/transaction';
import { uploadBlobs } from './blobTransfer';
import { createHeadWrite, createRecordWrite, getNextMetadata, getRecordPath } from './documents';
import { pullChanges } from './pullChanges';
import { storeRemoteRecords } from './reconcileRecord';

const MAX_BATCH_SIZE = 250;
const MAX_BATCH_SIZE_WITH_BLOBS = 10;
const MAX_BATCH_JSON_LENGTH = 200_000;

const getCreationTime = (record) => record.createdAt ?? record.updatedAt;

// Deletions sort first to free quota, then records from oldest to newest.
const compareLimitedRecords = (first, second) =>
  isLive(first) - isLive(second) || getCreationTime(first) - getCreationTime(second);

function selectRecords(session, collection, maxBatchSize) {
  const queuedRecords = session.unsentRecords.iterateQueued(collection);
  if (collection.limitAction) {
    return [...queuedRecords].sort(compareLimitedRecords).slice(0, 1);
  }
  const batchSize = Math.min(
    maxBatchSize,
    collection.hasBlobs ? MAX_BATCH_SIZE_WITH_BLOBS : Infinity,
  );
  const records = [];
  let jsonLength = 0;
  for (const record of queuedRecords) {
    records.push(record);
    jsonLength += JSON.stringify(record).length;
    if (records.length >= batchSize || jsonLength >= MAX_BATCH_JSON_LENGTH) {
      break;
    }
  }
  return records;
}

function selectBatch(session, maxBatchSize) {
  for (const collection of session.collections) {
    const records = selectRecords(session, collection, maxBatchSize);
    if (records.length > 0) {
      return { collection, records };
    }
  }
  return null;
}

async function requestSlot({ cloud, uid }, collection, record) {
  if (
    isLive(record) &&
    !isLive(await cloud.getDocument(getRecordPath(uid, collection, record.id)))
  ) {
    await cloud.call('grantRecordSlot', {
      collectionName: collection.name,
      recordId: record.id,
      revision: record.revision + 1,
    });
  }
}

async function commitBatch(session, { collection, records }) {
  const { cloud, uid, writerId } = session;
  const serverTime = cloud.SERVER_TIME;
  if (collection.limitAction) {
    await requestSlot(session, collection, records[0]);
  }
  const blobWrites = collection.hasBlobs ? await uploadBlobs(session, collection, records) : [];
  await cloud.commit([
    ...records.map((record) =>
      createRecordWrite({ uid, collection, record, writerId, serverTime }),
    ),
    ...blobWrites,
    createHeadWrite({ uid, collections: [collection], serverTime }),
  ]);
}

function acknowledgeBatch({ transact, writerId }, { collection, records }) {
  const remoteRecords = records.map((record) => ({
    ...omitMetadata(record),
    ...getNextMetadata(record, writerId),
    id: record.id,
  }));
  return transact((transaction) =>
    storeRemoteRecords(transaction, { collection, remoteRecords, writerId }),
  );
}

function failBatch({ transact, reportError }, { collection, records }, error) {
  const syncError = error.details?.reason === 'limit' ? 'limit' : (error.kind ?? 'server');
  if (syncError === 'refused') {
    // The record passed the collection's schema, so the schema and the rules disagree.
    const fault = new Error(`The server refused a record of collection=${collection.name}.`, {
      cause: error.cause,
    });
    reportError(Object.assign(fault, { code: `refused/${collection.name}` }));
  }
  return transact((transaction) => {
    for (const record of records) {
      if (transaction.getStored(collection, record.id) === record) {
        transaction.putStored(collection, { ...record, syncState: 'failed', syncError });
      }
    }
  });
}

/** Resolves to the greatest size for the next batch, or rejects if sending must wait. */
async function recoverFromError(session, batch, error) {
  if (error.kind === 'refused') {
    // The rules refuse a stale revision too, and reading the other device's commit resolves that.
    if (await pullChanges(session)) {
      return batch.records.length;
    }
    // Otherwise one record is at fault. Halving the batch finds it, and lets the others through.
    if (batch.records.length > 1) {
      return Math.ceil(batch.records.length / 2);
    }
  }
  if (!session.isFinalFailure(batch.records[0], error)) {
    throw error;
  }
  await failBatch(session, batch, error);
  return batch.records.length;
}

/** Sends every queued record. */
export async function pushChanges(session) {
  let maxBatchSize = MAX_BATCH_SIZE;
  let doneCount = 0;
  let totalCount = session.unsentRecords.countQueued();
  let batch = selectBatch(session, maxBatchSize);
  try {
    while (batch) {
      totalCount = Math.max(totalCount, doneCount + batch.records.length);
      session.setProgress('upload', { doneCount, totalCount });
      const [{ status, reason }] = await Promise.allSettled([commitBatch(session, batch)]);
      if (status === 'fulfilled') {
        await acknowledgeBatch(session, batch);
        doneCount += batch.records.length;
        maxBatchSize = Math.min(maxBatchSize * 2, MAX_BATCH_SIZE);
      } else {
        maxBatchSize = await recoverFromError(session, batch, reason);
      }
      batch = selectBatch(session, maxBatchSize);
    }
  } finally {
    session.setProgress('upload', null);
  }
}
