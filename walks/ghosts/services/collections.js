import * as v from 'valibot';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../account/services/session';
import { partialDateSchema } from '../../../common/format/dates';
import { defineCollection, idSchema } from '../../../common/storage/defineCollection';
import { hillIdSchema } from '../../../hills/services/collections';
import { routeNameSchema } from '../../../routes/services/collections';

export const MAX_SPLIT_COUNT = 10_000;

const wholeNumberSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const displayNameSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_DISPLAY_NAME_LENGTH));
const isAscending = (values) =>
  values.every((value, index) => index === 0 || value >= values[index - 1]);

const splitsSchema = v.pipe(
  v.array(wholeNumberSchema),
  v.nonEmpty(),
  v.maxLength(MAX_SPLIT_COUNT),
  v.check(isAscending),
);

/**
 * A copy of the effort that is raced, so that withdrawing or deleting it cannot end a race.
 * @typedef {object} Ghost
 * @property {string} id
 * @property {string} name "Your best", or another walker's display name
 * @property {string} lineId
 * @property {number[]} splits
 */
const ghostSchema = v.object({
  id: v.string(),
  name: displayNameSchema,
  lineId: idSchema,
  splits: splitsSchema,
});

/**
 * One walk of a whole route. It never changes, and can be drawn after the route is deleted.
 * @typedef {object} Effort
 * @property {string} id
 * @property {string} walkId
 * @property {string} routeId a saved or a published route
 * @property {string} routeName
 * @property {string} lineId efforts compare only if this is the same
 * @property {?string} date
 * @property {number} lengthM
 * @property {number} totalSeconds elapsed, rests and pauses included
 * @property {number[]} splits seconds from the start to each 100 m, and then to the finish
 * @property {number[]} heightsM at the start and at each split; empty if unknown
 * @property {{ hillId: string, alongM: number }[]} summits
 * @property {?Ghost} ghost
 */
export const efforts = defineCollection({
  name: 'efforts',
  label: 'Route time',
  fields: {
    walkId: idSchema,
    routeId: idSchema,
    routeName: routeNameSchema,
    lineId: idSchema,
    date: partialDateSchema,
    lengthM: wholeNumberSchema,
    totalSeconds: wholeNumberSchema,
    splits: splitsSchema,
    heightsM: v.optional(v.array(v.number()), []),
    summits: v.optional(v.array(v.object({ hillId: hillIdSchema, alongM: v.number() })), []),
    ghost: v.nullish(ghostSchema, null),
  },
});

/** Has the id `{lineId}.{trackBlobId}` once that pair is compared, so each is compared only once. */
export const routeChecks = defineCollection({ name: 'routeChecks', scope: 'local', fields: {} });

/** Has the blob id of an imported track that is no time on foot. A walk does not store its sport. */
export const excludedTracks = defineCollection({
  name: 'excludedTracks',
  scope: 'local',
  fields: {},
});

/** Has an effort's id while it is public. Restoring a backup must not publish anything. */
export const effortPublications = defineCollection({
  name: 'effortPublications',
  label: 'Public time',
  isBackedUp: false,
  fields: { walkId: idSchema },
});

/** Rules cannot check the elements of `splits`, so every reader does. */
export const publicEffortSchema = v.object({
  id: v.string(),
  userId: v.string(),
  displayName: displayNameSchema,
  splits: splitsSchema,
});

/** The public efforts last seen on a line, whose `lineId` is the record's id. */
export const cachedLeaderboards = defineCollection({
  name: 'cachedLeaderboards',
  scope: 'device',
  fields: { efforts: v.array(publicEffortSchema) },
});
