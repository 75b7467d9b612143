import * as v from 'valibot';
import { createStorageError } from '../errors';
import { idSchema } from './defineCollection';

/**
 * Immutable files, such as tracks and photos, that records refer to by id. New content takes a new
 * id. Write the blob before the record that owns it; the database deletes it with that record.
 */
export function createBlobStore({ files, getDirectory }) {
  const getPath = (blobId) => `${getDirectory()}/${v.parse(idSchema, blobId)}`;
  const has = async (blobId) => (await files.getSize(getPath(blobId))) !== null;

  return {
    has,
    listIds: async () => (await files.list(getDirectory())).filter((name) => v.is(idSchema, name)),
    /** @returns {Promise<?Uint8Array>} */
    read: (blobId) => files.readBytes(getPath(blobId)),
    getUri: (blobId) => files.getUri(getPath(blobId)),
    remove: (blobId) => files.remove(getPath(blobId)),
    async write(blobId, bytes) {
      const path = getPath(blobId);
      const temporaryPath = `${path}~`;
      try {
        await files.write(temporaryPath, bytes);
        await files.move(temporaryPath, path);
      } catch (error) {
        await files.remove(temporaryPath);
        throw createStorageError(error);
      }
    },
  };
}

/** The blobs that the live records of `collections` refer to. */
export function listOwnedBlobIds({ collections, database }) {
  return collections
    .filter((collection) => collection.hasBlobs)
    .flatMap((collection) => database.list(collection).flatMap(collection.getBlobIds));
}
