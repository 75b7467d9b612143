import { addDaysTo, countDays, getCalendarPeriod, isWholeUnit } from '../periods';

const COMPARABLE_UNITS = ['year', 'month', 'week', 'weekend', 'day'];

/** "Am I ahead of last year" compares it with this one. */
export function getCurrentCounterpart(period, today) {
  const unit = COMPARABLE_UNITS.find((candidate) => isWholeUnit(period, candidate));
  if (!unit) {
    return period.from.endsWith('-01-01') && period.to < today
      ? { ...getCalendarPeriod(today, 'year'), to: today }
      : null;
  }
  const current = getCalendarPeriod(today, unit);
  return current.from === period.from ? getCalendarPeriod(today, unit, -1) : current;
}

/** "Ahead" and "behind" compare an unfinished period with the same number of days of the other. */
export function truncateToElapsedDays(periods, { tokens }, today) {
  const current = periods.find(({ from, to }) => from <= today && today < to);
  if (!current || !tokens.some(({ text }) => ['ahead', 'behind'].includes(text))) {
    return periods;
  }
  const elapsedDayCount = countDays({ from: current.from, to: today });
  return periods.map((period) => ({
    from: period.from,
    to: addDaysTo(period.from, Math.min(elapsedDayCount, countDays(period)) - 1),
  }));
}
