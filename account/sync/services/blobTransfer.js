import { splitIntoChunks } from '../../../common/arrays';
import {
  createBlobChunkWrites,
  createBlobDeletions,
  fetchBlob,
  getChunkCount,
} from './blobDocuments';
import { getRecordKey, isLive } from '../../../common/storage/transaction';
import { getCollectionPath } from './documents';

const CHUNK_REQUEST_OPTIONS = { timeoutMs: 120_000 };
const PARALLEL_DOWNLOAD_COUNT = 4;

async function uploadBlob({ cloud, database, uid }, { recordKey, blobId, manifest }) {
  const firstIndex = manifest?.storedChunkCount ?? 0;
  const bytes = firstIndex === manifest?.chunkCount ? null : await database.blobs.read(blobId);
  if (!bytes) {
    return;
  }
  for (let index = firstIndex; index < getChunkCount(bytes); index += 1) {
    const writes = createBlobChunkWrites({ uid, recordKey, blobId, bytes, index });
    await cloud.commit(writes, CHUNK_REQUEST_OPTIONS);
  }
}

/**
 * Uploads the blobs of `records` that the server lacks. Resolves to the deletions of the blobs that
 * they no longer own, which must be committed together with the records.
 */
export async function uploadBlobs(session, collection, records) {
  const recordKeys = records.map((record) => getRecordKey(collection, record.id));
  const manifests = await session.cloud.queryDocuments({
    path: getCollectionPath(session.uid, 'blobs'),
    where: [['recordKey', 'in', recordKeys]],
  });
  const liveRecords = records.filter(isLive);
  for (const record of liveRecords) {
    for (const blobId of collection.getBlobIds(record)) {
      const manifest = manifests.find(({ id }) => id === blobId)?.data;
      await uploadBlob(session, {
        recordKey: getRecordKey(collection, record.id),
        blobId,
        manifest,
      });
    }
  }
  const ownedIds = liveRecords.flatMap(collection.getBlobIds);
  return manifests
    .filter(({ id }) => !ownedIds.includes(id))
    .flatMap(({ id, data }) => createBlobDeletions(session.uid, id, data));
}

async function fetchAndStoreBlob({ cloud, database, uid, assertIsActive }, blobId) {
  const getDocument = (path) => cloud.getDocument(path, CHUNK_REQUEST_OPTIONS);
  const bytes = await fetchBlob({ uid, blobId, getDocument });
  if (bytes) {
    assertIsActive();
    await database.blobs.write(blobId, bytes);
  }
  return bytes;
}

/** Stores a blob on the phone. Resolves to its bytes, or to null if the server lacks it. */
export function downloadBlob(session, blobId) {
  const { downloadsByBlobId } = session;
  if (!downloadsByBlobId.has(blobId)) {
    const download = fetchAndStoreBlob(session, blobId);
    downloadsByBlobId.set(
      blobId,
      download.finally(() => downloadsByBlobId.delete(blobId)),
    );
  }
  return downloadsByBlobId.get(blobId);
}

function listOwnedBlobIds({ collections, database }) {
  return collections
    .filter((collection) => collection.hasBlobs)
    .flatMap((collection) => database.list(collection).flatMap(collection.getBlobIds));
}

/** Fetches every track and photo that the phone lacks, so that they open with no signal. */
export async function downloadMissingBlobs(session) {
  const { blobs } = session.database;
  const storedIds = new Set(await blobs.listIds());
  const missingIds = listOwnedBlobIds(session).filter((blobId) => !storedIds.has(blobId));
  let doneCount = 0;
  try {
    for (const blobIds of splitIntoChunks(missingIds.reverse(), PARALLEL_DOWNLOAD_COUNT)) {
      session.setProgress('files', { doneCount, totalCount: missingIds.length });
      await Promise.all(blobIds.map((blobId) => downloadBlob(session, blobId)));
      doneCount += blobIds.length;
    }
  } finally {
    session.setProgress('files', null);
  }
  // If the record was deleted during the download, the blob is orphaned.
  session.assertIsActive();
  const ownedIds = new Set(listOwnedBlobIds(session));
  await Promise.all(missingIds.filter((blobId) => !ownedIds.has(blobId)).map(blobs.remove));
}
