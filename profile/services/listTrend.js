import { getDayAtIndex, getDayIndex, getFirstDay, truncateDate } from './calendar';

const DAYS_PER_YEAR = 365.25;
const RATE_WINDOW_DAYS = 730;
// One good holiday would otherwise set the rate for the whole list.
const MIN_RATE_WINDOW_DAYS = 180;
const MIN_RECENT_HILL_COUNT = 3;
const MAX_PROJECTION_YEARS = 60;

function buildPoints(firstAscents) {
  const points = [];
  firstAscents.forEach(({ date }, index) => {
    if (date && firstAscents[index + 1]?.date !== date) {
      points.push({ dayIndex: getDayIndex(getFirstDay(date)), baggedCount: index + 1 });
    }
  });
  return points;
}

function getHillsPerDay(points, { undatedCount, todayIndex }) {
  const lastOldPoint = points.findLast((point) => point.dayIndex <= todayIndex - RATE_WINDOW_DAYS);
  const recentPoints = points.filter((point) => point.dayIndex > todayIndex - RATE_WINDOW_DAYS);
  // A single date says nothing of a rate: it may be a whole log ticked at once.
  if (recentPoints.length < 2) {
    return 0;
  }
  const recentCount = points.at(-1).baggedCount - (lastOldPoint?.baggedCount ?? undatedCount);
  const windowDays = Math.min(
    Math.max(todayIndex - points[0].dayIndex, MIN_RATE_WINDOW_DAYS),
    RATE_WINDOW_DAYS,
  );
  return recentCount >= MIN_RECENT_HILL_COUNT ? recentCount / windowDays : 0;
}

/**
 * A list's progress over time, and its finish at the rate of the last two years. Undated hills are
 * counted from the start. `firstAscents` comes from `progress.getFirstAscents`.
 */
export function getListTrend({ firstAscents, hillCount, today }) {
  const todayIndex = getDayIndex(today);
  const points = buildPoints(firstAscents);
  const undatedCount = firstAscents.filter((ascent) => !ascent.date).length;
  const remainingCount = hillCount - firstAscents.length;
  const hillsPerDay = getHillsPerDay(points, { undatedCount, todayIndex });
  const remainingDays = Math.ceil(remainingCount / hillsPerDay);
  const hasProjection = remainingCount > 0 && remainingDays <= MAX_PROJECTION_YEARS * DAYS_PER_YEAR;
  const finishDayIndex = hasProjection ? todayIndex + remainingDays : null;
  return {
    points,
    undatedCount,
    remainingCount,
    todayIndex,
    finishDayIndex,
    finishDate: hasProjection ? truncateDate(getDayAtIndex(finishDayIndex), 'month') : null,
    hillsPerYear: hillsPerDay * DAYS_PER_YEAR,
  };
}
