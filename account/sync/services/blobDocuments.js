// A blob is a manifest in `blobs` and its bytes in `blobChunks`. firestore.rules repeats the sizes.
// While no record owns the blob, its manifest has `unownedSince`, from which its retention counts.
import { sumBy } from '../../../common/arrays';
import { getCollectionPath } from './documents';

export const BLOB_RETENTION_DAYS = 30;
// Small enough for one request to finish on a weak signal.
const CHUNK_BYTE_COUNT = 256 * 1024;

const getManifestPath = (uid, blobId) => `${getCollectionPath(uid, 'blobs')}/${blobId}`;
const getChunkPath = (uid, blobId, index) =>
  `${getCollectionPath(uid, 'blobChunks')}/${blobId}.${index}`;
const listChunkPaths = (uid, blobId, manifest) =>
  Array.from({ length: manifest.chunkCount }, (_, index) => getChunkPath(uid, blobId, index));

export const getChunkCount = (bytes) => Math.max(1, Math.ceil(bytes.length / CHUNK_BYTE_COUNT));

/** One chunk, with a manifest that counts it, so that an interrupted upload can resume. */
export function createBlobChunkWrites({ uid, recordKey, blobId, bytes, index, serverTime }) {
  const offset = index * CHUNK_BYTE_COUNT;
  return [
    {
      path: getManifestPath(uid, blobId),
      data: {
        recordKey,
        chunkCount: getChunkCount(bytes),
        storedChunkCount: index + 1,
        unownedSince: serverTime,
      },
    },
    {
      path: getChunkPath(uid, blobId, index),
      data: { bytes: bytes.subarray(offset, offset + CHUNK_BYTE_COUNT) },
    },
  ];
}

/** Commit it with the record. The rules refuse it if the blob has been erased in the meantime. */
export function createOwnershipWrite({ uid, blobId, unownedSince }) {
  return { path: getManifestPath(uid, blobId), data: { unownedSince }, merge: true };
}

export function createBlobDeletions(uid, blobId, manifest) {
  const paths = [getManifestPath(uid, blobId), ...listChunkPaths(uid, blobId, manifest)];
  return paths.map((path) => ({ path, data: null }));
}

/** @returns {Promise<?Uint8Array>} null unless the server holds the whole blob */
export async function fetchBlob({ uid, blobId, getDocument }) {
  const manifest = await getDocument(getManifestPath(uid, blobId));
  if (!manifest) {
    return null;
  }
  const chunks = [];
  for (const path of listChunkPaths(uid, blobId, manifest)) {
    const chunk = await getDocument(path);
    if (!chunk) {
      return null;
    }
    chunks.push(chunk.bytes);
  }
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  chunks.forEach((chunk, index) => bytes.set(chunk, index * CHUNK_BYTE_COUNT));
  return bytes;
}
