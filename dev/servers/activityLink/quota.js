import { DAY_MS, MINUTE_MS } from '../../../common/format/dates';

const WINDOWS_MS = [15 * MINUTE_MS, DAY_MS];
const OVERALL_LIMITS = [200, 2000];
// Fellmark uploads nothing, so each of its requests counts against both limits.
const NON_UPLOAD_LIMITS = [100, 1000];

const applicationCounters = new Map();

function getApplicationCounter(windowMs) {
  const key = `${windowMs}/${Math.floor(Date.now() / windowMs)}`;
  if (!applicationCounters.has(key)) {
    applicationCounters.set(key, { count: 0 });
  }
  return applicationCounters.get(key);
}

/** A quota for one athlete that never resets, so that a test depends on no other, nor on the time. */
export const createIsolatedQuota = (usage) => usage.map((count) => ({ count }));

/** Counts a request, refused or not, against the quota that all of the application's athletes share. */
export function chargeRequest(athlete) {
  const counters = athlete.isolatedQuota ?? WINDOWS_MS.map(getApplicationCounter);
  for (const counter of counters) {
    counter.count += 1;
  }
  const usage = counters.map((counter) => counter.count);
  return {
    isExceeded: usage.some((count, index) => count > NON_UPLOAD_LIMITS[index]),
    headers: {
      'x-ratelimit-limit': OVERALL_LIMITS.join(','),
      'x-ratelimit-usage': usage.join(','),
      'x-readratelimit-limit': NON_UPLOAD_LIMITS.join(','),
      'x-readratelimit-usage': usage.join(','),
    },
  };
}
