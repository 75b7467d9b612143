const MAX_DELIVERY_JITTER_MS = 10_000;

/**
 * @typedef {object} TimedFix
 * @property {object} position
 * @property {number} receivedAt on the phone's clock
 * @property {number} fixedAt on the phone's clock
 */

/**
 * A fix with an old `t` is either cached, or current on a phone whose clock is wrong. It is current
 * if `t` and the phone's clock have advanced equally since the `previous` TimedFix.
 * @returns {TimedFix}
 */
export function createTimedFix(position, receivedAt, previous) {
  const advanceMs = previous ? position.t - previous.position.t : 0;
  const isCurrent =
    advanceMs > 0 &&
    Math.abs(receivedAt - previous.receivedAt - advanceMs) <= MAX_DELIVERY_JITTER_MS;
  return {
    position,
    receivedAt,
    fixedAt: isCurrent ? receivedAt : Math.min(position.t, receivedAt),
  };
}

/** The recorder filters out outliers, so its fix is preferred unless the other is clearly newer. */
export function selectBestFix({ recordedFix, watchedFix }) {
  if (!recordedFix || !watchedFix) {
    return recordedFix ?? watchedFix;
  }
  return watchedFix.fixedAt - recordedFix.fixedAt > MAX_DELIVERY_JITTER_MS
    ? watchedFix
    : recordedFix;
}
