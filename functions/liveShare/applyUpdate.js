import { getDistanceM } from '../../common/geo/distance';
import { clampValue } from '../../common/numbers';
import { getLatestDueBackAt } from '../../walks/liveShare/services/dueBack';
import {
  MAX_CLOCK_ERROR_MS,
  NO_SIGNAL_AFTER_MS,
  SHARE_DURATION_MS,
} from '../../walks/liveShare/services/limits';

const STATIONARY_RADIUS_M = 50;
const NEW_SHARE = { active: true, sequence: 0, heardAt: 0 };

/**
 * The server's copy of a share. Times are on the server's clock, except `position.t`. One that is
 * switched off or expired has only the first five properties.
 * @typedef {object} StoredShare
 * @property {boolean} active false once switched off, which is final
 * @property {number} sequence
 * @property {number} heardAt when the last update arrived
 * @property {number} expiresAt
 * @property {?number} dueBackAt
 * @property {'idle'|'recording'|'paused'|'finished'} status
 * @property {?object} position a fix, with `fixedAt` and `anchor`
 * @property {?{ at: number, heardAt: number }} finish
 * @property {?{ track: string[], route: string[], routeName: ?string }} lines
 */

/** A restarted phone resends its last recorded fix, which may predate one sent during a pause. */
function isNewerFix(previous, { t, ageMs }, now) {
  return !previous || t > previous.t || (t < previous.t && now - ageMs > previous.fixedAt);
}

/** `anchor` is the first of an unbroken run of fixes in one spot. */
function resolvePosition(previous, sentPosition, now) {
  if (!sentPosition || !isNewerFix(previous, sentPosition, now)) {
    return previous ?? null;
  }
  const { ageMs, ...fix } = sentPosition;
  const fixedAt = now - ageMs;
  const isStationary =
    previous &&
    fixedAt - previous.fixedAt <= NO_SIGNAL_AFTER_MS &&
    getDistanceM(previous.anchor, fix) <= STATIONARY_RADIUS_M;
  const anchor = isStationary ? previous.anchor : { lat: fix.lat, lon: fix.lon, fixedAt };
  return { ...fix, fixedAt, anchor };
}

function resolveFinish(stored, update, now) {
  if (update.status !== 'finished') {
    return null;
  }
  if (stored.finish && stored.walkId === update.walkId) {
    return stored.finish;
  }
  return { at: clampValue(update.endedAt, stored.heardAt, now), heardAt: now };
}

function resolveWalk(stored, update, now) {
  const { status, walkId, displayName, units, batteryPercent, distanceM, ascentM } = update;
  const position = resolvePosition(stored.position, update.position, now);
  // Summit times come from the fixes, so they share the fixes' clock.
  const fixClockOffsetMs = position ? position.fixedAt - position.t : 0;
  return {
    status,
    walkId,
    displayName,
    units,
    batteryPercent,
    distanceM,
    ascentM,
    position,
    summits: update.summits.map(({ hillId, reachedAt }) => ({
      hillId,
      reachedAt: reachedAt + fixClockOffsetMs,
    })),
    finish: resolveFinish(stored, update, now),
    lines: update.lines ?? (stored.walkId === walkId ? stored.lines : null),
  };
}

/**
 * Returns the `reply` for the phone and the `share` to store. `share` is null for an update that
 * is out of order or was timed by a wrong clock; the reply lets the phone correct both.
 * @param {{ stored?: StoredShare, update: object, now: number }} request
 */
export function applyUpdate({ stored = NEW_SHARE, update, now }) {
  if (update.sequence <= stored.sequence || Math.abs(now - update.sentAt) > MAX_CLOCK_ERROR_MS) {
    return {
      share: null,
      reply: { isAccepted: false, sequence: stored.sequence, serverTime: now },
    };
  }
  const { sequence } = update;
  const active = stored.active && update.status !== 'off';
  const expiresAt = Math.min(update.expiresAt, now + SHARE_DURATION_MS);
  const dueBackAt = update.dueBackAt && Math.min(update.dueBackAt, getLatestDueBackAt(expiresAt));
  const walk = active && now < expiresAt ? resolveWalk(stored, update, now) : {};
  return {
    share: { active, sequence, heardAt: now, expiresAt, dueBackAt, ...walk },
    reply: { isAccepted: true, sequence, serverTime: now, expiresAt, dueBackAt },
  };
}
