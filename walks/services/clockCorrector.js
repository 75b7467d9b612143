import { HOUR_MS, MINUTE_MS } from '../../common/format/dates';
import { getDistanceM } from '../../common/geo/distance';

const MAX_FIX_INTERVAL_MS = 2 * MINUTE_MS;
const MAX_FIX_SPACING_M = 300;

/**
 * Returns `correctTime(fix)`. A logger that writes local time repeats an hour when summer time ends,
 * and that hour's fixes would otherwise be dropped as out of order.
 */
export function createClockCorrector() {
  let previousFix = null;
  let offsetMs = 0;
  return function correctTime(fix) {
    const intervalMs = fix.t - (previousFix ?? fix).t;
    const isHourRepeated = intervalMs > -HOUR_MS && intervalMs <= MAX_FIX_INTERVAL_MS - HOUR_MS;
    if (isHourRepeated && getDistanceM(previousFix, fix) <= MAX_FIX_SPACING_M) {
      offsetMs = HOUR_MS;
    } else if (intervalMs >= HOUR_MS - MAX_FIX_INTERVAL_MS) {
      offsetMs = 0;
    }
    previousFix = fix;
    return offsetMs === 0 ? fix : { ...fix, t: fix.t + offsetMs };
  };
}
