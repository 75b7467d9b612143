import { groupBy, sumBy } from '../../common/arrays';
import { isFullDate } from '../../common/format/dates';
import { getFirstDay, getLastDay, truncateDate } from './calendar';
import { memoizeByHistory } from './history';

function sumDateGroups(dateGroups) {
  const hillIds = new Set();
  const totals = {
    ascentCount: 0,
    walkCount: 0,
    dayCount: 0,
    distanceM: 0,
    ascentM: 0,
    durationS: 0,
  };
  for (const group of dateGroups) {
    totals.ascentCount += group.ascents.length;
    totals.walkCount += group.walks.length;
    totals.dayCount += Number(isFullDate(group.date));
    totals.distanceM += group.distanceM;
    totals.ascentM += group.ascentM;
    totals.durationS += sumBy(group.walks, (walk) => walk.durationS ?? 0);
    group.ascents.forEach((ascent) => hillIds.add(ascent.hillId));
  }
  return { ...totals, hillCount: hillIds.size };
}

const isInPeriod = (date, { from, to }) =>
  date !== null && getFirstDay(date) >= from && getLastDay(date) <= to;

/** `period` is `{ from, to }` in inclusive days. A month or year counts if it lies wholly inside. */
export function getTotals({ dateGroups }, period) {
  return sumDateGroups(
    period ? dateGroups.filter(({ date }) => isInPeriod(date, period)) : dateGroups,
  );
}

/** Totals, each with its `date`, for every month or year that has an entry, oldest first. */
export const listTotalsBy = memoizeByHistory(({ dateGroups }, unit) =>
  [...groupBy(dateGroups, ({ date }) => truncateDate(date, unit))]
    .filter(([date]) => date !== null)
    .map(([date, groups]) => ({ date, ...sumDateGroups(groups) })),
);
