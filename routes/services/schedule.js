import { addDays } from 'date-fns/addDays';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { set } from 'date-fns/set';
import { MINUTE_MS } from '../../common/format/dates';
import { formatDuration } from '../../common/format/units';
import { getDaylight } from '../../conditions/services/daylight';

const USUAL_START_HOUR = 9;
// After this hour a walker is more likely to be planning tomorrow than setting off.
const LAST_START_HOUR = 14;
const SAFE_MARGIN_MINUTES = 60;

export function getDefaultStartAt(now) {
  const usualStart = set(now, { hours: USUAL_START_HOUR, minutes: 0, seconds: 0, milliseconds: 0 });
  if (new Date(now).getHours() >= LAST_START_HOUR) {
    return addDays(usualStart, 1).getTime();
  }
  const nextHalfHour = roundToNearestMinutes(now, { nearestTo: 30, roundingMethod: 'ceil' });
  return Math.max(usualStart.getTime(), nextHalfHour.getTime());
}

function getMarginTone(marginMinutes) {
  if (marginMinutes < 0) {
    return 'dangerText';
  }
  return marginMinutes < SAFE_MARGIN_MINUTES ? 'warning' : 'success';
}

/** A walk's finish against sunset at `point`. `tone` is a theme colour name. */
export function getSchedule({ point, startAt, minutes }) {
  const { sunriseAt, sunsetAt } = getDaylight(point, startAt);
  const finishAt = startAt + minutes * MINUTE_MS;
  const marginMinutes = Math.floor((sunsetAt - finishAt) / MINUTE_MS);
  const margin = formatDuration(Math.abs(marginMinutes) * 60);
  return {
    startAt,
    finishAt,
    sunriseAt,
    sunsetAt,
    tone: getMarginTone(marginMinutes),
    marginText: `${margin} ${marginMinutes < 0 ? 'after' : 'before'} sunset`,
  };
}
