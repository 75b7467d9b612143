import * as v from 'valibot';
import { createBlobDeletions } from '../../account/sync/services/blobDocuments';
import { createHeadWrite, getCollectionPath } from '../../account/sync/services/documents';
import { CloudError } from '../../common/cloudError';
import { defineCollection } from '../../common/storage/defineCollection';
import { createMemoryCloud, createMemoryServer, SERVER_TIME } from './memoryCloud';
import { createSyncDevice } from './syncDevice';

export const UID = 'walker-a';

export const OUTING_FIELDS = {
  name: v.optional(v.string(), ''),
  notes: v.optional(v.string(), ''),
  season: v.optional(v.picklist(['summer', 'winter']), 'summer'),
  photoIds: v.optional(v.array(v.string()), []),
};

export const outings = defineCollection({
  name: 'outings',
  fields: OUTING_FIELDS,
  getBlobIds: (outing) => outing.photoIds,
  canSync: (outing) => outing.name !== 'draft',
});

/** A phone signed in to the account UID on an in-memory server. */
export const createDevice = (server, options) =>
  createSyncDevice({
    cloud: createMemoryCloud(server),
    collections: [outings],
    uid: UID,
    ...options,
  });

export async function createDevicePair(firstOptions, secondOptions) {
  const server = createMemoryServer();
  return {
    server,
    first: await createDevice(server, firstOptions),
    second: await createDevice(server, secondOptions),
  };
}

/** Syncs on a connection that fails before any track or photo arrives. */
export const syncWithoutDownloads = (device) =>
  device.syncThrough(({ method, argument }, respond) =>
    method === 'getDocument' && argument.includes('/blobChunks/')
      ? Promise.reject(new CloudError('offline'))
      : respond(),
  );

/** Erases the blobs that are marked as unowned, as the server does after their retention period. */
export function eraseUnownedBlobs(server) {
  const deletions = server
    .queryDocuments({ path: getCollectionPath(UID, 'blobs') })
    .filter(({ data }) => data.unownedSince)
    .flatMap(({ id, data }) => createBlobDeletions(UID, id, data));
  const headWrite = createHeadWrite({ uid: UID, collections: [outings], serverTime: SERVER_TIME });
  server.commit([...deletions, headWrite]);
}

export const listServerChunkIds = (server) =>
  server
    .queryDocuments({ path: getCollectionPath(UID, 'blobChunks') })
    .map(({ id }) => id)
    .sort();
