import { add } from 'date-fns/add';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { formatPartialDate, toDeviceDay } from '../../common/format/dates';
import { formatDay } from '../../conditions/services/forecast/weatherFormatters';
import {
  getDayAtIndex,
  getDayIndex,
  getFirstDay,
  getLastDay,
  truncateDate,
} from '../../profile/services/calendar';

/** @typedef {{ from: string, to: string }} Period inclusive calendar days */

export const EARLIEST_DAY = '1900-01-01';

export const addDaysTo = (day, dayCount) => getDayAtIndex(getDayIndex(day) + dayCount);

/** `unit` is day, week, month or year. */
export const shiftDay = (day, unit, count) =>
  toDeviceDay(add(parseISO(day), { [`${unit}s`]: count }));

/** The days that a day, a month such as '2019-05', or a year covers. */
export const toPeriod = (date) => ({ from: getFirstDay(date), to: getLastDay(date) });

export const countDays = ({ from, to }) => getDayIndex(to) - getDayIndex(from) + 1;

/** The calendar day, week, weekend, month or year that is `offset` of them from `day`. */
export function getCalendarPeriod(day, unit, offset = 0) {
  if (unit === 'week' || unit === 'weekend') {
    const monday = addDaysTo(toDeviceDay(startOfISOWeek(parseISO(day))), offset * 7);
    return { from: addDaysTo(monday, unit === 'week' ? 0 : 5), to: addDaysTo(monday, 6) };
  }
  return toPeriod(truncateDate(shiftDay(day, unit, offset), unit));
}

export function isWholeUnit(period, unit) {
  const { from, to } = getCalendarPeriod(period.from, unit);
  return from === period.from && to === period.to;
}

/**
 * Dates that recur, such as every winter or every Saturday.
 * @typedef {object} Season
 * @property {string} label
 * @property {'month'|'day'} precision the least that a date needs for `contains`
 * @property {(date: string) => boolean} contains
 */

/** @returns {Season} `months` count from 1 */
export const createMonthSeason = (label, months) => ({
  label,
  precision: 'month',
  contains: (date) => months.includes(Number(date.slice(5, 7))),
});

/** @returns {Season} `weekdays` count from 0 for Sunday */
export const createWeekdaySeason = (label, weekdays) => ({
  label,
  precision: 'day',
  contains: (date) => weekdays.includes(new Date(date).getUTCDay()),
});

/** @returns {Season} the day and month of `day`, in any year */
export const createAnniversarySeason = (day) => ({
  label: `on any ${formatDay(day, 'd MMMM')}`,
  precision: 'day',
  contains: (date) => date.slice(5) === day.slice(5),
});

/** @returns {?Season} the dates that are in any of `seasons` */
export function joinSeasons(seasons) {
  return seasons.length === 0
    ? null
    : {
        label: seasons.map(({ label }) => label).join(' or '),
        precision: seasons.some(({ precision }) => precision === 'day') ? 'day' : 'month',
        contains: (date) => seasons.some((season) => season.contains(date)),
      };
}

/** @returns {'inside'|'outside'|'uncertain'} uncertain if `date` is too vague to tell */
export function locateDate(date, period) {
  if (date === null) {
    return 'uncertain';
  }
  const { from, to } = toPeriod(date);
  if (to < period.from || from > period.to) {
    return 'outside';
  }
  return from >= period.from && to <= period.to ? 'inside' : 'uncertain';
}

/** "in 2026", "in December 2026", "on Sat 26 Dec 2026" or "from 1 Jun 2026 to 5 Jun 2026". */
export function describePeriod(period) {
  if (!period) {
    return '';
  }
  const { from, to } = period;
  if (from === to) {
    return `on ${formatDay(from, 'EEE d MMM yyyy')}`;
  }
  if (isWholeUnit(period, 'year')) {
    return `in ${truncateDate(from, 'year')}`;
  }
  if (isWholeUnit(period, 'month')) {
    return `in ${formatDay(from, 'MMMM yyyy')}`;
  }
  const start = from === EARLIEST_DAY ? 'up' : `from ${formatPartialDate(from)}`;
  return `${start} to ${formatPartialDate(to)}`;
}

export const describeDate = (date) => (date ? describePeriod(toPeriod(date)) : 'with no date');

export const listDays = (period) =>
  Array.from({ length: countDays(period) }, (_, index) => addDaysTo(period.from, index));

export const DAYS_PER_UNIT = { week: 7, month: 365.25 / 12, year: 365.25 };
