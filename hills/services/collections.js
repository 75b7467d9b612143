import * as v from 'valibot';
import { partialDateSchema } from '../../common/format/dates';
import { createOptionalTextSchema, createTextSchema } from '../../common/schemas';
import { defineCollection, idSchema } from '../../common/storage/defineCollection';
import { definePreference } from '../../common/storage/preferences';

export const MAX_NOTES_LENGTH = 10_000;
export const ASCENT_SOURCES = ['gps', 'manual', 'import', 'watch'];

export const hillIdSchema = v.pipe(v.string(), v.regex(/^[1-9]\d{0,5}$/));
export const notesSchema = createOptionalTextSchema(MAX_NOTES_LENGTH);

/**
 * @typedef {object} Ascent
 * @property {string} id
 * @property {string} hillId
 * @property {?string} walkId
 * @property {import('../../common/format/dates').PartialDate} date
 * @property {'gps'|'manual'|'import'|'watch'} source
 * @property {?number} reachedAt time at the summit, where a track gives one
 * @property {number} sequence order among the ascents saved together
 * @property {string} notes
 * @property {string[]} importIds the log imports that hold this ascent
 */
export const ascents = defineCollection({
  name: 'ascents',
  label: 'Ascent',
  fields: {
    hillId: hillIdSchema,
    walkId: v.nullish(idSchema, null),
    date: partialDateSchema,
    source: v.picklist(ASCENT_SOURCES),
    reachedAt: v.nullish(v.number(), null),
    sequence: v.optional(v.number(), 0),
    notes: notesSchema,
    importIds: v.optional(v.array(idSchema), []),
  },
});

/**
 * @typedef {object} Badge
 * @property {string} id computed from its rule, so that two devices award the same record
 * @property {'milestone'|'distance'|'elevation'|'streak'|'completion'|'hidden'} kind
 * @property {?string} listId
 * @property {number} threshold
 * @property {import('../../common/format/dates').PartialDate} earnedOn date of the earning walk
 * @property {number} earnedAt when the app awarded it
 * @property {?string} hillId the summit that earned it
 * @property {?string} walkId
 */
export const badges = defineCollection({
  name: 'badges',
  label: 'Badge',
  fields: {
    kind: v.picklist(['milestone', 'distance', 'elevation', 'streak', 'completion', 'hidden']),
    listId: v.nullish(idSchema, null),
    threshold: v.number(),
    earnedOn: partialDateSchema,
    earnedAt: v.number(),
    hillId: v.nullish(hillIdSchema, null),
    walkId: v.nullish(idSchema, null),
  },
});

export const logImports = defineCollection({
  name: 'logImports',
  label: 'Log import',
  fields: {
    name: createTextSchema(200),
    importedAt: v.number(),
    ascentCount: v.number(),
  },
});

export const followedListsPreference = definePreference({
  id: 'followedListIds',
  schema: v.array(idSchema),
  defaultValue: [],
});
