import { splitIntoChunks } from '../../../common/arrays';
import { listOwnedBlobIds } from '../../../common/storage/blobStore';
import { getRecordKey, isLive } from '../../../common/storage/transaction';
import {
  createBlobChunkWrites,
  createOwnershipWrite,
  fetchBlob,
  getChunkCount,
} from './blobDocuments';
import { getCollectionPath } from './documents';

const CHUNK_REQUEST_OPTIONS = { timeoutMs: 120_000 };
const PARALLEL_DOWNLOAD_COUNT = 4;

/** Resolves to whether any chunk was sent. */
async function uploadBlob({ cloud, database, uid }, { recordKey, blobId, manifest }) {
  const firstIndex = manifest?.storedChunkCount ?? 0;
  const bytes = firstIndex === manifest?.chunkCount ? null : await database.blobs.read(blobId);
  if (!bytes) {
    return false;
  }
  const serverTime = cloud.SERVER_TIME;
  for (let index = firstIndex; index < getChunkCount(bytes); index += 1) {
    const writes = createBlobChunkWrites({ uid, recordKey, blobId, bytes, index, serverTime });
    await cloud.commit(writes, CHUNK_REQUEST_OPTIONS);
  }
  return true;
}

async function uploadRecordBlobs(session, { collection, record, manifests }) {
  const { cloud, uid } = session;
  const recordKey = getRecordKey(collection, record.id);
  const recordManifests = manifests.filter(({ data }) => data.recordKey === recordKey);
  const createRelease = ({ id }) =>
    createOwnershipWrite({ uid, blobId: id, unownedSince: cloud.SERVER_TIME });
  if (!isLive(record)) {
    return recordManifests.map(createRelease);
  }
  const ownedIds = collection.getBlobIds(record);
  const ownershipWrites = recordManifests
    .filter(({ id, data }) => !ownedIds.includes(id) && !data.unownedSince)
    .map(createRelease);
  for (const blobId of ownedIds) {
    const manifest = recordManifests.find(({ id }) => id === blobId)?.data;
    const wasUploaded = await uploadBlob(session, { recordKey, blobId, manifest });
    if (wasUploaded || manifest?.unownedSince) {
      ownershipWrites.push(createOwnershipWrite({ uid, blobId, unownedSince: null }));
    }
  }
  return ownershipWrites;
}

/**
 * Uploads the blobs of `records` that the server lacks. Resolves to the writes that mark blobs as
 * owned or unowned, which must be committed together with the records.
 */
export async function uploadBlobs(session, collection, records) {
  const manifests = await session.cloud.queryDocuments({
    path: getCollectionPath(session.uid, 'blobs'),
    where: [['recordKey', 'in', records.map((record) => getRecordKey(collection, record.id))]],
  });
  const ownershipWrites = [];
  for (const record of records) {
    ownershipWrites.push(...(await uploadRecordBlobs(session, { collection, record, manifests })));
  }
  return ownershipWrites;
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
