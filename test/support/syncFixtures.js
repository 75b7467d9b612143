import * as v from 'valibot';
import { defineCollection } from '../../common/storage/defineCollection';
import { createMemoryCloud, createMemoryServer } from './memoryCloud';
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

/** Two phones signed in to one account on an in-memory server. */
export async function createDevicePair(firstOptions, secondOptions) {
  const server = createMemoryServer();
  const createDevice = (options) =>
    createSyncDevice({
      cloud: createMemoryCloud(server),
      collections: [outings],
      uid: UID,
      ...options,
    });
  return {
    server,
    first: await createDevice(firstOptions),
    second: await createDevice(secondOptions),
  };
}
