import { DAY_MS, MINUTE_MS } from '../../../common/format/dates';

// Each header is "15-minute,daily". The windows reset on the quarter hour and at midnight UTC.
const WINDOWS_MS = [15 * MINUTE_MS, DAY_MS];
const HEADER_PREFIXES = ['x-ratelimit', 'x-readratelimit'];
// The limits are shared by every walker, so scans leave the remainder for new activities.
const MAX_SCAN_USAGE_RATIO = 0.7;

const getWindowEnd = (windowMs, now) => (Math.floor(now / windowMs) + 1) * windowMs;

/** The end of the longest window in which usage has reached `usageRatio` of a limit, or null. */
function findResetTime(headers, usageRatio, now) {
  const readCounts = (name) => headers.get(name)?.split(',').map(Number) ?? [];
  const hasReachedRatio = (prefix, index) =>
    readCounts(`${prefix}-usage`)[index] >= readCounts(`${prefix}-limit`)[index] * usageRatio;
  const windowMs = WINDOWS_MS.findLast((_, index) =>
    HEADER_PREFIXES.some((prefix) => hasReachedRatio(prefix, index)),
  );
  return windowMs ? getWindowEnd(windowMs, now) : null;
}

/** When to retry after a 429 with these headers. */
export const getLimitResetTime = (headers, now) =>
  findResetTime(headers, 1, now) ?? getWindowEnd(WINDOWS_MS[0], now);

/** When a scan may send its next request, or null if it need not wait. */
export const getScanResumeTime = (headers, now) =>
  findResetTime(headers, MAX_SCAN_USAGE_RATIO, now);
