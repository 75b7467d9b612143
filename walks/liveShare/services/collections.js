import * as v from 'valibot';
import { defineCollection } from '../../../common/storage/defineCollection';
import { DURATION_AFTER_FINISH_MS } from './limits';

const optionalTimeSchema = v.nullish(v.number(), null);

/**
 * What the walker has asked for. Its times are on the server's clock.
 * @typedef {object} LiveShare
 * @property {string} token the link's last path segment
 * @property {'on'|'finished'|'off'} status
 * @property {?string} walkId null until a recording starts
 * @property {?string} routeId shown before the walk, whose start may have no signal
 * @property {number} expiresAt
 * @property {?number} dueBackAt
 * @property {?number} endedAt when the walk finished or the share was switched off
 * @property {?object} finalSnapshot the finished walk's `{ progress, lines }`
 * @property {number} clockOffsetMs the server's clock minus the phone's
 * @property {number} revision grows with each change that must reach the server
 * @property {?{ revision, expiresAt, dueBackAt }} confirmed what the server last acknowledged
 * @property {?{ revision, startedAt, batteryPercent }} keepAlive the phone's clock and battery level
 *   when the app began to stay alive for that revision
 */
export const liveShares = defineCollection({
  name: 'liveShares',
  isSynced: false,
  fields: {
    token: v.string(),
    status: v.picklist(['on', 'finished', 'off']),
    walkId: v.nullable(v.string()),
    routeId: v.nullish(v.string(), null),
    expiresAt: v.number(),
    dueBackAt: optionalTimeSchema,
    endedAt: optionalTimeSchema,
    finalSnapshot: v.nullish(v.object({ progress: v.unknown(), lines: v.unknown() }), null),
    clockOffsetMs: v.optional(v.number(), 0),
    revision: v.optional(v.number(), 1),
    confirmed: v.nullish(
      v.object({ revision: v.number(), expiresAt: v.number(), dueBackAt: optionalTimeSchema }),
      null,
    ),
    keepAlive: v.nullish(
      v.object({
        revision: v.number(),
        startedAt: v.number(),
        batteryPercent: v.nullable(v.number()),
      }),
      null,
    ),
  },
});

export const getServerTime = (share, phoneTime = Date.now()) => phoneTime + share.clockOffsetMs;

export const hasUnsentChange = (share) => share.revision !== share.confirmed?.revision;

export const isWalking = (share) => share.status === 'on' && share.walkId !== null;

/** The page shows the walker as out until the server has the finish or the switch-off. */
export const isShownAsOut = (share) => share.status === 'on' || hasUnsentChange(share);

/** An ending or a new due-back time, without which the page can wrongly turn overdue. */
export function hasUnsentUrgentChange(share) {
  const hasNewDueBack = Boolean(share.confirmed) && share.dueBackAt !== share.confirmed.dueBackAt;
  return (
    (share.status !== 'on' || hasNewDueBack) &&
    hasUnsentChange(share) &&
    getServerTime(share) < share.expiresAt
  );
}

export const getFinishedShareEnd = ({ endedAt, expiresAt }) =>
  Math.min(endedAt + DURATION_AFTER_FINISH_MS, expiresAt);

/** A share that expires during its walk is not obsolete, because the walker can still renew it. */
export function isObsolete(share, phoneTime) {
  const now = getServerTime(share, phoneTime);
  if (share.status === 'on') {
    return share.walkId === null && now >= share.expiresAt;
  }
  return !hasUnsentChange(share) && (share.status === 'off' || now >= getFinishedShareEnd(share));
}

/** The share that the switch shows as on, or null. */
export const findCurrentShare = (shares, phoneTime) =>
  shares.find((share) => share.status !== 'off' && !isObsolete(share, phoneTime)) ?? null;
