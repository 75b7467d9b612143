import * as v from 'valibot';
import { downloadBlob } from './blobTransfer';
import { syncCursors } from './collections';
import { getCollectionPath, getHeadPath } from './documents';
import { storeRemoteRecords } from './reconcileRecord';

const PAGE_SIZE = 500;
// Routes and gear lists are far larger than other records.
const LARGE_RECORD_PAGE_SIZE = 20;
const INITIAL_CURSOR = { syncedAt: 0, recordId: null, completedAt: 0, skippedByVersion: null };

function getCursor({ database, appVersion }, collection) {
  const cursor = database.get(syncCursors, collection.name);
  // After an update, the records that the previous version skipped are read again.
  const isUsable = cursor && [null, appVersion].includes(cursor.skippedByVersion);
  return isUsable ? cursor : { ...INITIAL_CURSOR, id: collection.name };
}

function buildChangesQuery({ uid }, collection, cursor) {
  return {
    path: getCollectionPath(uid, collection.name),
    orderBy: [['syncedAt'], ['__name__']],
    startAfter: cursor.recordId && [new Date(cursor.syncedAt), cursor.recordId],
  };
}

/** Null if this version of the app cannot read the record. Unknown fields are kept. */
function parseDocument(collection, { id, data }) {
  const record = { ...data, id };
  delete record.syncedAt;
  if (record.deletedAt) {
    return record;
  }
  const result = v.safeParse(collection.schema, record, { abortEarly: true });
  return result.success ? Object.assign(record, result.output) : null;
}

function stagePage(transaction, session, { collection, cursor, documents, completedAt }) {
  const remoteRecords = documents.map((entry) => parseDocument(collection, entry)).filter(Boolean);
  const lastDocument = documents.at(-1);
  return {
    changedCount: storeRemoteRecords(transaction, {
      collection,
      remoteRecords,
      writerId: session.writerId,
    }),
    cursor: transaction.put(syncCursors, {
      ...cursor,
      completedAt,
      ...(lastDocument && {
        syncedAt: lastDocument.data.syncedAt.getTime(),
        recordId: lastDocument.id,
      }),
      ...(remoteRecords.length < documents.length && { skippedByVersion: session.appVersion }),
    }),
  };
}

/** The blobs of the records that the page deletes, and that an unsent edit will restore. */
function listConflictingBlobIds(transaction, { collection, documents }) {
  return documents
    .filter(({ data }) => data.deletedAt)
    .map(({ id }) => transaction.get(collection, id))
    .filter((record) => record && record.syncState !== 'sent')
    .flatMap(collection.getBlobIds);
}

/**
 * The server may erase a deleted record's blobs before the edit that restores it is pushed, so they
 * are downloaded first. The check is inside the transaction, so that it sees every earlier edit.
 */
async function storePage(session, page, checkedBlobIds = new Set()) {
  const { blobIds, result } = await session.transact((transaction) => {
    const ids = listConflictingBlobIds(transaction, page).filter((id) => !checkedBlobIds.has(id));
    return ids.length > 0 ? { blobIds: ids } : { result: stagePage(transaction, session, page) };
  });
  if (result) {
    return result;
  }
  for (const blobId of blobIds) {
    if (!(await session.database.blobs.has(blobId))) {
      await downloadBlob(session, blobId);
    }
    checkedBlobIds.add(blobId);
  }
  return storePage(session, page, checkedBlobIds);
}

async function pullCollection(session, collection, changedAt) {
  const pageSize = collection.limitAction ? LARGE_RECORD_PAGE_SIZE : PAGE_SIZE;
  let cursor = getCursor(session, collection);
  let doneCount = 0;
  let totalCount = null;
  while (cursor.completedAt < changedAt) {
    const query = buildChangesQuery(session, collection, cursor);
    const results = await session.cloud.queryDocuments({ ...query, limit: pageSize });
    // A write made after the head was read waits for the next pull, or it could be applied before
    // an earlier write to another collection: a walk's deletion before its ascents'.
    const documents = results.filter(({ data }) => data.syncedAt.getTime() <= changedAt);
    const isLastPage = documents.length < pageSize;
    const completedAt = isLastPage ? changedAt : cursor.completedAt;
    const page = await storePage(session, { collection, cursor, documents, completedAt });
    cursor = page.cursor;
    // A page that changes nothing is this device's own upload, read back.
    if (!isLastPage && page.changedCount > 0) {
      totalCount ??= doneCount + (await session.cloud.countDocuments(query));
      session.setProgress('download', { doneCount: doneCount + pageSize, totalCount });
    }
    doneCount += documents.length;
  }
}

/** Reads what has changed on the server. Resolves to whether anything had since the last call. */
export async function pullChanges(session) {
  const head = await session.cloud.getDocument(getHeadPath(session.uid));
  if (!head) {
    return false;
  }
  try {
    for (const collection of session.collectionsInPullOrder) {
      await pullCollection(
        session,
        collection,
        head.collectionTimes[collection.name]?.getTime() ?? 0,
      );
    }
  } finally {
    session.setProgress('download', null);
  }
  const hasChanged = head.syncedAt.getTime() !== session.headTime;
  session.headTime = head.syncedAt.getTime();
  return hasChanged;
}
