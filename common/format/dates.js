import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

/**
 * A calendar date as precise as the walker knows it: '2019-05-03', '2019-05', '2019' or null.
 * @typedef {?string} PartialDate
 */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const PARTIAL_DATE_PATTERN = /^(\d{4})(?:-(\d\d)(?:-(\d\d))?)?$/;
const DISPLAY_FORMATS_BY_LENGTH = { 4: 'yyyy', 7: 'MMM yyyy', 10: 'd MMM yyyy' };

export function isValidPartialDate(date) {
  const [, year, month = 1, day = 1] = PARTIAL_DATE_PATTERN.exec(date) ?? [];
  return isExists(Number(year), month - 1, Number(day));
}

export const partialDateSchema = v.nullable(v.pipe(v.string(), v.check(isValidPartialDate)));

export const isFullDate = (date) => date?.length === 10;

/** The calendar day on this device. */
export const toDeviceDay = (timestamp) => format(timestamp, 'yyyy-MM-dd');

export const getToday = () => toDeviceDay(Date.now());

/** Returns `format(timestamp)`. An Intl.DateTimeFormat is slow to construct, so it is lazy. */
function createBritishFormatter(options) {
  let dateTimeFormat;
  return (timestamp) => {
    dateTimeFormat ??= new Intl.DateTimeFormat('en-GB', { timeZone: 'Europe/London', ...options });
    return dateTimeFormat.format(timestamp);
  };
}

const formatBritishDate = createBritishFormatter({
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** The calendar day in Britain and Ireland, whatever the time zone of the device or server. */
export const toBritishDay = (timestamp) =>
  formatBritishDate(timestamp).split('/').reverse().join('-');

/** "17:40" in Britain and Ireland, whatever the time zone of the device or server. */
export const formatBritishTime = createBritishFormatter({
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

export const formatBritishWeekday = createBritishFormatter({ weekday: 'long' });

/** Ascending. Undated sorts first, and a bare year before the months in it. */
export function comparePartialDates(first, second) {
  const [a, b] = [first ?? '', second ?? ''];
  return Number(a > b) - Number(a < b);
}

export function formatPartialDate(date) {
  return date ? format(parseISO(date), DISPLAY_FORMATS_BY_LENGTH[date.length]) : 'No date';
}

export const formatClockTime = (timestamp) => format(timestamp, 'HH:mm');

/** "just now", "12 min ago", "5 h ago" or "3 days ago". */
export function formatAge(ageMs) {
  if (ageMs < MINUTE_MS) {
    return 'just now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  return ageMs < 2 * DAY_MS
    ? `${Math.floor(ageMs / HOUR_MS)} h ago`
    : `${Math.floor(ageMs / DAY_MS)} days ago`;
}
