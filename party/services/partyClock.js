/**
 * Milliseconds since this phone joined. It follows the wall clock, because `performance.now` stops
 * while a phone sleeps and restarts with the app, but it never runs backwards.
 */
export function createPartyClock({ snapshot, getWallClockMs }) {
  let { elapsedMs, wallClockMs, lastTimestampMs } = snapshot ?? {
    elapsedMs: 0,
    wallClockMs: getWallClockMs(),
    lastTimestampMs: 0,
  };

  function getTimeMs() {
    const now = getWallClockMs();
    elapsedMs += Math.max(now - wallClockMs, 0);
    wallClockMs = now;
    return elapsedMs;
  }

  return {
    getTimeMs,
    /** The time, raised if necessary so that no two calls return the same value. */
    createTimestamp() {
      lastTimestampMs = Math.max(lastTimestampMs + 1, getTimeMs());
      return lastTimestampMs;
    },
    getSnapshot: () => ({ elapsedMs, wallClockMs, lastTimestampMs }),
  };
}
