import * as v from 'valibot';
import { defineCollection, idSchema } from '../../../common/storage/defineCollection';
import { definePreference } from '../../../common/storage/preferences';
import { summitSchema } from '../../services/collections';

export const LINK_CACHE_ID = 'current';

/**
 * What became of one activity. Only the server writes it.
 * @typedef {object} ActivityImport
 * @property {string} id derived from the activity; also the id of the walk that it creates
 * @property {?string} activityId null once the record only prevents a deleted walk's reimport
 * @property {?string} walkId the walk that it created or duplicates; null if it was skipped
 * @property {boolean} isDuplicate the walk already had another track of the same outing
 * @property {string[]} ascentIds the ascents that were committed with this record
 * @property {?number} startedAt
 * @property {string} name tells the service's name for the walk from the walker's own
 * @property {string} url
 * @property {string} deviceName
 */
export const activityImports = defineCollection({
  name: 'activityImports',
  isBackedUp: false,
  fields: {
    activityId: v.nullish(idSchema, null),
    walkId: v.nullish(idSchema, null),
    isDuplicate: v.optional(v.boolean(), false),
    ascentIds: v.optional(v.array(idSchema), []),
    startedAt: v.nullish(v.number(), null),
    name: v.optional(v.string(), ''),
    url: v.optional(v.string(), ''),
    deviceName: v.optional(v.string(), ''),
  },
});

/** The import that `walk` came from, or null. */
export function findWalkImport(database, { externalActivityId }) {
  const isMatch = (record) => record.activityId === externalActivityId;
  return (externalActivityId && database.list(activityImports).find(isMatch)) ?? null;
}

/** Has the id of a walk that lost the service's data, until the walker keeps or removes it. */
export const summitOffers = defineCollection({
  name: 'summitOffers',
  label: 'Kept summits',
  isBackedUp: false,
  fields: { reason: v.picklist(['activityRemoved', 'disconnected']) },
});

/** An imported Summit that would complete a list. It has no ascent until the walker confirms it. */
export const heldSummits = defineCollection({
  name: 'heldSummits',
  label: 'Summit to confirm',
  isBackedUp: false,
  fields: { walkId: idSchema, ...summitSchema.entries },
});

/**
 * @typedef {object} Scan
 * @property {string} id
 * @property {boolean} isCatchUp covers only recent activities
 * @property {number} listedCount activities listed so far, of any sport
 * @property {?number} totalCount activities to check; null while they are being listed
 * @property {number} checkedCount
 * @property {number} walkCount
 * @property {number} summitCount
 * @property {number} failedCount
 * @property {?number} resumesAt set while it waits for a rate limit or a retry
 * @property {?number} endedAt
 * @property {boolean} isStopped ended by the walker
 */

export const isScanRunning = (scan) => scan?.endedAt === null;

/**
 * The document `activityLinks/{uid}`, which only the server writes.
 * @typedef {object} ActivityLink
 * @property {string} athleteId
 * @property {string} athleteName
 * @property {boolean} canReadPrivate
 * @property {boolean} canWriteDescriptions
 * @property {number} linkedAt
 * @property {number} nextCatchUpAt
 * @property {?Scan} scan the latest scan, running or ended
 * @property {boolean} isDisconnecting
 */

/** The phone's copy of the link, for use with no signal. A null `link` means not connected. */
export const activityLinkCache = defineCollection({
  name: 'activityLinkCache',
  isSynced: false,
  fields: { link: v.nullable(v.looseObject({})) },
});

export const descriptionsPreference = definePreference({
  id: 'writesActivityDescriptions',
  schema: v.boolean(),
  defaultValue: true,
});

export const hillWalksOnlyPreference = definePreference({
  id: 'importsHillWalksOnly',
  schema: v.boolean(),
  defaultValue: false,
});
