import { MINUTE_MS } from '../../../common/format/dates';
import { hasUnsentChange } from './collections';
import { MAX_CLOCK_ERROR_MS } from './limits';

// A smaller difference is mostly network delay, and is not worth a write to disk.
const MIN_CLOCK_CORRECTION_MS = 30_000;

/**
 * The fields of `share` to change for a newly measured clock offset. Times chosen before the first
 * contact came from the phone's own clock, so they move with it: "in six hours" stays six hours.
 */
export function getClockCorrection(share, clockOffsetMs) {
  const errorMs = clockOffsetMs - share.clockOffsetMs;
  if (Math.abs(errorMs) < MIN_CLOCK_CORRECTION_MS) {
    return {};
  }
  if (share.confirmed || Math.abs(errorMs) <= MAX_CLOCK_ERROR_MS) {
    return { clockOffsetMs };
  }
  const shiftMs = Math.round(errorMs / MINUTE_MS) * MINUTE_MS;
  const shiftTime = (timestamp) => (timestamp === null ? null : timestamp + shiftMs);
  return {
    clockOffsetMs,
    expiresAt: shiftTime(share.expiresAt),
    dueBackAt: shiftTime(share.dueBackAt),
    endedAt: shiftTime(share.endedAt),
  };
}

/** The fields of `share` to change once the server has stored `revision` with the reply's times. */
export function getConfirmation(share, revision, { expiresAt, dueBackAt }) {
  if (!hasUnsentChange(share)) {
    return {};
  }
  const confirmed = { revision, expiresAt, dueBackAt };
  return revision === share.revision ? { confirmed, expiresAt, dueBackAt } : { confirmed };
}
