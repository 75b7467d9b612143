import { createSerialQueue } from '../../../common/async';
import { HOUR_MS } from '../../../common/format/dates';
import { hasUnsentUrgentChange, liveShares } from './collections';
import {
  MAX_KEEP_ALIVE_DRAIN_PERCENT,
  MAX_KEEP_ALIVE_HOURS,
  MAX_REFUSAL_COUNT,
  MIN_KEEP_ALIVE_BATTERY_PERCENT,
} from './limits';

/** Whether `share` has an urgent change that the return of the signal would deliver. */
export const needsKeepAlive = (share, { refusalCount = 0 } = {}) =>
  hasUnsentUrgentChange(share) && refusalCount < MAX_REFUSAL_COUNT;

/** A null battery level is unknown, so only the time limit applies. */
function isWithinBudget(keepAlive, batteryPercent) {
  const minBatteryPercent = Math.max(
    (keepAlive.batteryPercent ?? 0) - MAX_KEEP_ALIVE_DRAIN_PERCENT,
    MIN_KEEP_ALIVE_BATTERY_PERCENT,
  );
  return (
    Math.abs(Date.now() - keepAlive.startedAt) < MAX_KEEP_ALIVE_HOURS * HOUR_MS &&
    (batteryPercent === null || batteryPercent > minBatteryPercent)
  );
}

/**
 * A suspended app cannot see the signal return. This keeps location updates, and so the app, running
 * while an urgent change is unsent.
 */
export function createKeepAlive(dependencies) {
  const { battery, database, location, recorder, sender, session, onError } = dependencies;
  const enqueue = createSerialQueue();
  const isAwaitingSignal = (share) => needsKeepAlive(share, sender.deliveries[share.id]);

  /** The start of the budget is stored, so that a restart does not renew it. */
  async function startOrResumeBudget({ id, revision, keepAlive }, batteryPercent) {
    if (keepAlive?.revision === revision) {
      return keepAlive;
    }
    const newKeepAlive = { revision, startedAt: Date.now(), batteryPercent };
    await database.update(liveShares, id, { keepAlive: newKeepAlive });
    return newKeepAlive;
  }

  async function isKeepAliveNeeded() {
    if (!session.getUser()) {
      return false;
    }
    const shares = database.list(liveShares);
    if (recorder.getState().status !== 'idle') {
      // Requested in advance, so that the end of the walk does not interrupt location updates.
      return shares.some((share) => share.status === 'on' || isAwaitingSignal(share));
    }
    const unsentShare = shares.findLast(isAwaitingSignal);
    if (!unsentShare) {
      return false;
    }
    const batteryPercent = await battery.getLevelPercent();
    return isWithinBudget(await startOrResumeBudget(unsentShare, batteryPercent), batteryPercent);
  }

  async function applyKeepAlive() {
    let isNeeded = false;
    try {
      isNeeded = await isKeepAliveNeeded();
    } finally {
      // A budget that could not be stored must not leave location on.
      await location.setKeepAlive(isNeeded);
    }
  }

  return {
    /** Never rejects. */
    updateRequest: () => enqueue(applyKeepAlive).catch(onError),
  };
}
