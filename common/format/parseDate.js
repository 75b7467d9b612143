import { addDays } from 'date-fns/addDays';
import { getToday, isValidPartialDate, toBritishDay, toDeviceDay } from './dates';

const EARLIEST_YEAR = '1900';
const MAX_TEXT_LENGTH = 60;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const SPREADSHEET_EPOCH = new Date(1899, 11, 30);

const ZONED_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;
const CLOCK_TIME_PATTERN = /(?:t|,?\s+)\d{1,2}:\d\d.*$/;
const WEEKDAY_PATTERN = /^(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b/;
const APPROXIMATION_PATTERN =
  /^(?:c|ca|circa|about|approx|~|spring|summer|autumn|winter|easter|early|mid|late)[. -]*(?=\d{4}\b)|\?$/g;
// Peakbagger orders a day's ascents with a letter. Databases write an unknown day or month as 00.
const ISO_DATE_SUFFIX_PATTERN = /^(\d{4}(?:-\d\d)*?)(?:-00)*(?: [a-z])?$/;
const ORDINAL_PATTERN = /(\d)(?:st|nd|rd|th)\b(?: of)?/;

// Each layout names its capture groups in order: d(ay), m(onth), y(ear).
const NUMERIC_PATTERN = /^(\d{1,2}) (\d{1,2}) (\d{4}|\d\d)$/;
const LAYOUTS = [
  [NUMERIC_PATTERN, 'dmy'],
  [/^(\d{4}) (\d{1,2}|[a-z]{3,}) (\d{1,2})$/, 'ymd'],
  [/^(\d{1,2}) ?([a-z]{3,}) ?(\d{4}|\d\d)$/, 'dmy'],
  [/^([a-z]{3,}) (\d{1,2}) (\d{4})$/, 'mdy'],
  [/^(\d{4})(\d\d)(\d\d)$/, 'ymd'],
  [/^(\d{4}) (\d{1,2}|[a-z]{3,})$/, 'ym'],
  [/^(\d{1,2}|[a-z]{3,}) (\d{4})$/, 'my'],
  [/^(\d{4})$/, 'y'],
];
// Spreadsheets show a month as "May-19". With a space, the number could be a day.
const SPREADSHEET_MONTH_PATTERN = /^([a-z]{3,})(?:-| ?['’])(\d\d)$/;

const padTwoDigits = (value) => String(value).padStart(2, '0');

function toMonthNumber(text) {
  return /^\d/.test(text) ? text : MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1;
}

function toFullYear(text, today) {
  if (text.length === 4) {
    return text;
  }
  // The next few years stay in this century, so that a planned date is refused as a future one.
  return 2000 + Number(text) <= Number(today.slice(0, 4)) + 5 ? `20${text}` : `19${text}`;
}

function buildDate(match, order, today) {
  const [year, month, day] = ['y', 'm', 'd'].map(
    (part) => order.includes(part) && match[order.indexOf(part) + 1],
  );
  return [
    toFullYear(year, today),
    month && padTwoDigits(toMonthNumber(month)),
    day && padTwoDigits(day),
  ]
    .filter(Boolean)
    .join('-');
}

function readDate(text, { today, isMonthFirst }) {
  if (ZONED_TIMESTAMP_PATTERN.test(text) && !Number.isNaN(Date.parse(text))) {
    return toBritishDay(Date.parse(text));
  }
  if (/^[1-9]\d{4}(\.\d+)?$/.test(text)) {
    return toDeviceDay(addDays(SPREADSHEET_EPOCH, Math.floor(text)));
  }
  const lowerCaseText = text
    .toLowerCase()
    .replace(APPROXIMATION_PATTERN, '')
    .replace(ISO_DATE_SUFFIX_PATTERN, '$1');
  if (SPREADSHEET_MONTH_PATTERN.test(lowerCaseText)) {
    return buildDate(SPREADSHEET_MONTH_PATTERN.exec(lowerCaseText), 'my', today);
  }
  const words = lowerCaseText
    .replace(CLOCK_TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .replace(/[\s,./–-]+/g, ' ')
    .trim();
  const [pattern, order] = LAYOUTS.find(([candidate]) => candidate.test(words)) ?? [];
  return pattern
    ? buildDate(
        pattern.exec(words),
        pattern === NUMERIC_PATTERN && isMonthFirst ? 'mdy' : order,
        today,
      )
    : '';
}

/**
 * Reads a past day, month or year as people type it. Numeric dates are day first.
 * @returns {{ date: import('./dates').PartialDate } | { error: string }} empty text is no date
 */
export function parsePastDate(text, { today = getToday(), isMonthFirst = false } = {}) {
  const trimmedText = text.trim().slice(0, MAX_TEXT_LENGTH);
  if (trimmedText === '') {
    return { date: null };
  }
  const date = readDate(trimmedText, { today, isMonthFirst });
  if (!isValidPartialDate(date) || date < EARLIEST_YEAR) {
    return {
      error: `“${trimmedText}” is not a date. Put the day first, as in 23/5/2019, or give a month or a year.`,
    };
  }
  return date > today ? { error: `“${trimmedText}” is in the future.` } : { date };
}
