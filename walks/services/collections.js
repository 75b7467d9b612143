import * as v from 'valibot';
import { partialDateSchema } from '../../common/format/dates';
import { createOptionalTextSchema } from '../../common/schemas';
import { defineCollection, idSchema } from '../../common/storage/defineCollection';
import { definePreference } from '../../common/storage/preferences';
import { ASCENT_SOURCES, hillIdSchema, notesSchema } from '../../hills/services/collections';

export const MAX_WALK_NAME_LENGTH = 120;
export const MAX_PHOTO_COUNT = 30;
/** The fields that describe one track, and so always change together. */
export const TRACK_FIELDS = [
  'trackBlobId',
  'outline',
  'startedAt',
  'endedAt',
  'durationS',
  'distanceM',
  'ascentM',
];

const optionalAmountSchema = v.nullish(v.pipe(v.number(), v.finite(), v.minValue(0)), null);

/** @typedef {{ hillId: string, date: ?string, reachedAt: ?number }} Summit */
export const summitSchema = v.object({
  hillId: hillIdSchema,
  date: partialDateSchema,
  reachedAt: optionalAmountSchema,
});

/**
 * @typedef {object} Walk a figure is null when it is not known
 * @property {string} id
 * @property {string} name empty until the walker names it
 * @property {import('../../common/format/dates').PartialDate} date
 * @property {'gps'|'manual'|'import'|'watch'} source
 * @property {'recording'|'paused'|'finished'} state
 * @property {?number} startedAt
 * @property {?number} endedAt
 * @property {?number} durationS
 * @property {?number} distanceM
 * @property {?number} ascentM
 * @property {string} notes
 * @property {?string} routeId
 * @property {?string} externalActivityId
 * @property {boolean} isPublic
 * @property {?string} trackBlobId
 * @property {string[]} photoBlobIds
 * @property {string[]} offeredHillIds near misses that the walker may tick
 * @property {string} outline the track's rough shape, as an encoded polyline
 * @property {Summit[]} sharedSummits reached on this walk, but already logged elsewhere for the day
 */
export const walks = defineCollection({
  name: 'walks',
  label: 'Walk',
  // A linked service's track must keep the id that marks it for removal.
  linkedFields: [...TRACK_FIELDS, 'externalActivityId'],
  fields: {
    name: createOptionalTextSchema(MAX_WALK_NAME_LENGTH),
    date: partialDateSchema,
    source: v.picklist(ASCENT_SOURCES),
    state: v.optional(v.picklist(['recording', 'paused', 'finished']), 'finished'),
    startedAt: optionalAmountSchema,
    endedAt: optionalAmountSchema,
    durationS: optionalAmountSchema,
    distanceM: optionalAmountSchema,
    ascentM: optionalAmountSchema,
    notes: notesSchema,
    routeId: v.nullish(idSchema, null),
    externalActivityId: v.nullish(idSchema, null),
    isPublic: v.optional(v.boolean(), false),
    trackBlobId: v.nullish(idSchema, null),
    photoBlobIds: v.optional(v.array(idSchema), []),
    offeredHillIds: v.optional(v.array(hillIdSchema), []),
    outline: createOptionalTextSchema(1000),
    sharedSummits: v.optional(v.array(summitSchema), []),
  },
  getBlobIds: (walk) => [walk.trackBlobId, ...walk.photoBlobIds].filter(Boolean),
});

export const spokenAlertsPreference = definePreference({
  id: 'speaksAlerts',
  scope: 'device',
  schema: v.boolean(),
  defaultValue: true,
});
