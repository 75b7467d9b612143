import { DAY_MS } from '../../common/format/dates';

// Dates are calendar text, so these count in UTC, where every day has the same length.

export const DATE_LENGTHS = { year: 4, month: 7, week: 10, day: 10 };
// Day 0, 1 January 1970, was a Thursday.
const EPOCH_WEEKDAY_INDEX = 3;

export const getDayIndex = (date) => Date.parse(date) / DAY_MS;
export const getDayAtIndex = (dayIndex) =>
  new Date(dayIndex * DAY_MS).toISOString().slice(0, DATE_LENGTHS.day);

/** Consecutive periods have consecutive indexes. Weeks start on Monday. */
export const PERIOD_INDEX_GETTERS = {
  day: getDayIndex,
  week: (date) => Math.floor((getDayIndex(date) + EPOCH_WEEKDAY_INDEX) / 7),
  month: (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)),
};

/** '2019-05' or '2019' for `unit` month or year. Null if the date is not that precise. */
export const truncateDate = (date, unit) =>
  date?.length >= DATE_LENGTHS[unit] ? date.slice(0, DATE_LENGTHS[unit]) : null;

export const getFirstDay = (date) => `${date}-01-01`.slice(0, DATE_LENGTHS.day);

export function getLastDay(date) {
  if (date.length === DATE_LENGTHS.day) {
    return date;
  }
  const [year, month = 12] = date.split('-').map(Number);
  return getDayAtIndex(Date.UTC(year, month, 0) / DAY_MS);
}

/** The month, such as '2019-05', that is `offset` months from the one that `date` is in. */
export function shiftMonth(date, offset) {
  const [year, month] = date.split('-').map(Number);
  return truncateDate(getDayAtIndex(Date.UTC(year, month - 1 + offset) / DAY_MS), 'month');
}
