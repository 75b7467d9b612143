import * as v from 'valibot';
import { defineCollection } from '../../../common/storage/defineCollection';
import { definePreference } from '../../../common/storage/preferences';
import { hillIdSchema } from '../../../hills/services/collections';

/** On the watch: finished walks that the phone has not stored. The track is the blob `id`. */
export const pendingWalks = defineCollection({
  name: 'pendingWalks',
  scope: 'device',
  fields: { hillIds: v.array(hillIdSchema) },
  getBlobIds: (walk) => [walk.id],
});

/** On the watch: one record, a copy of the phone's progress. */
export const phoneProgress = defineCollection({
  name: 'phoneProgress',
  scope: 'device',
  fields: {
    checksum: v.number(),
    activeListIds: v.array(v.string()),
    baggedHillIds: v.array(hillIdSchema),
  },
});
export const PHONE_PROGRESS_ID = 'current';

/** On the phone: the ids of stored watch walks, so that a resend cannot restore a deleted one. */
export const watchReceipts = defineCollection({
  name: 'watchReceipts',
  scope: 'device',
  fields: {},
});

/** On the phone: what the watch last reported, or null if no watch has. */
export const watchStatusPreference = definePreference({
  id: 'watchStatus',
  scope: 'device',
  defaultValue: null,
  schema: v.object({ seenAt: v.number(), pendingWalkCount: v.number(), isRecording: v.boolean() }),
});
