import * as v from 'valibot';
import { DAY_MS } from '../../../common/format/dates';
import { defineCollection } from '../../../common/storage/defineCollection';
import { definePreference } from '../../../common/storage/preferences';

export const REPORT_LIFETIME_MS = 7 * DAY_MS;
export const MAX_NOTE_LENGTH = 280;

export const CATEGORY_LABELS = {
  snow: 'Snow',
  flooding: 'Flooding',
  bridgeOut: 'Bridge out',
  pathClosed: 'Path closed',
  other: 'Other',
};

export const FLAG_REASON_LABELS = {
  inaccurate: 'Wrong or misleading',
  offensive: 'Offensive or abusive',
  spam: 'Spam or advertising',
  privacy: 'Invades someone’s privacy',
};

/**
 * @typedef {object} ConditionReport
 * @property {string} id
 * @property {number} lat
 * @property {number} lon
 * @property {?string} hillId the hill that it is on or near
 * @property {'snow'|'flooding'|'bridgeOut'|'pathClosed'|'other'} category
 * @property {string} note
 * @property {number} createdAt when it was written, which may be long before it was sent
 * @property {string} [userId] absent from this phone's own copy
 * @property {string} [authorName] absent from this phone's own copy
 */
const reportFields = {
  lat: v.number(),
  lon: v.number(),
  hillId: v.nullable(v.string()),
  // A later version of the app may add categories.
  category: v.fallback(v.picklist(Object.keys(CATEGORY_LABELS)), 'other'),
  note: v.string(),
  createdAt: v.number(),
};

export const getPhotoBlobId = (reportId) => `report.${reportId}.jpg`;

/** Reports written on this phone. Each one's outbox job holds its sync state. */
export const ownReports = defineCollection({
  name: 'ownReports',
  isSynced: false,
  fields: reportFields,
  getBlobIds: (report) => [getPhotoBlobId(report.id)],
});

/** Published reports, as last seen on the server. */
export const cachedReports = defineCollection({
  name: 'cachedReports',
  scope: 'device',
  fields: { ...reportFields, userId: v.string(), authorName: v.string() },
});

export const blockedAuthorsPreference = definePreference({
  id: 'blockedAuthors',
  schema: v.array(v.object({ id: v.string(), name: v.string() })),
  defaultValue: [],
});

export const flaggedReportIdsPreference = definePreference({
  id: 'flaggedReportIds',
  schema: v.array(v.string()),
  defaultValue: [],
});

export const reportPinsPreference = definePreference({
  id: 'showsReportPins',
  scope: 'device',
  schema: v.boolean(),
  defaultValue: true,
});

export const isReportExpired = (report, now) => now - report.createdAt >= REPORT_LIFETIME_MS;

export const getReportPath = (reportId) => `conditionReports/${reportId}`;
export const getPhotoPath = (reportId) => `conditionReportPhotos/${reportId}`;
export const getApprovalPath = (uid) => `users/${uid}/slotGrants/conditionReports`;
