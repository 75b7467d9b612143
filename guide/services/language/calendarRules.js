import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { isFullDate, isValidPartialDate } from '../../../common/format/dates';
import { parsePastDate } from '../../../common/format/parseDate';
import { getLastDay, shiftMonth } from '../../../profile/services/calendar';
import { addDaysTo, getCalendarPeriod, shiftDay, toPeriod } from '../periods';
import { EASTER_OFFSETS, getEasterPeriod, HOLIDAYS } from './holidays';
import { compileRules } from './words';

export const MONTHS =
  'january|february|march|april|may|june|july|august|september|october|november|december';
export const WEEKDAYS = 'monday|tuesday|wednesday|thursday|friday|saturday|sunday';
export const SEASON_START_MONTHS = { spring: 3, summer: 6, autumn: 9, winter: 12 };
const MAX_YEARS_AHEAD = 2;
const OFFSETS = { this: 0, current: 0, last: -1, next: 1 };
const VAGUE_COUNTS = { a: 1, one: 1, few: 3, 'a few': 3, 'couple of': 2, 'a couple of': 2 };

const UNIT = '(day|weekend|week|fortnight|month|year)s?';
const COUNT = `(\\d{1,3}|a few|a couple of|few|couple of|a|one)`;
const YEAR = '(?:19|20)\\d\\d';
const DAY = '(?:\\d\\d?(?:th)?|first)';
const WHICH = '(?:(this|last|next) )?';
const OF_YEAR = `(?: (?:of |in )?(${YEAR}|(?:this|last|next) year))?`;

export const CALENDAR_WORDS =
  `${MONTHS}|${WEEKDAYS}|today|tomorrow|yesterday|tonight|weekend|fortnight|christmas|hogmanay|valentines|holidays|quarter|easter|summer|winter|spring|autumn|afternoon|since|before`.split(
    '|',
  );

const getYear = (day) => Number(day.slice(0, 4));
const padNumber = (value) => String(value).padStart(2, '0');
const parseCount = (text = 'a') => VAGUE_COUNTS[text] ?? Number(text);

/** A reading has both tenses, because "Saturday" is past in the log and future in a forecast. */
export const createFixedReading = (period) => period && { past: period, future: period };

const readCalendarUnit = (today, unit, offset) =>
  createFixedReading(getCalendarPeriod(today, unit, offset));

export function getMonthsPeriod(year, firstMonth, monthCount) {
  const month = `${year}-${padNumber(firstMonth)}`;
  return { from: `${month}-01`, to: getLastDay(shiftMonth(month, monthCount - 1)) };
}

/** Reads something that comes once a year. `getPeriod(year)` is null in a year that lacks it. */
export function readAnnual(getPeriod, { which, yearText, today }) {
  const thisYear = getYear(today);
  if (yearText) {
    return createFixedReading(
      getPeriod(Number(yearText) || thisYear + OFFSETS[yearText.split(' ')[0]]),
    );
  }
  const periods = [-4, -3, -2, -1, 0, 1]
    .map((offset) => getPeriod(thisYear + offset))
    .filter(Boolean);
  if (which === 'last') {
    const [past, yearBefore] = periods.filter(({ to }) => to < today).reverse();
    return past && { ...createFixedReading(past), yearBefore };
  }
  if (which === 'next') {
    return createFixedReading(periods.find(({ from }) => from > today));
  }
  const past = periods.findLast(({ from }) => from <= today);
  const future = periods.find(({ to }) => to >= today) ?? past;
  return past && { past, future, getPeriodInYear: which ? undefined : getPeriod };
}

function readWrittenDate([dateText, yearText], today) {
  const text = dateText.replace('first', '1').replace(/ (the|of) /, ' ');
  // Forecasts and daylight are asked for ahead, so the parser's limit is moved on.
  const latestDay = shiftDay(today, 'year', MAX_YEARS_AHEAD);
  function parseDay(dayText) {
    const { date } = parsePastDate(dayText, { today: latestDay });
    return isFullDate(date) ? toPeriod(date) : null;
  }
  return (
    createFixedReading(parseDay(text)) ??
    readAnnual((year) => parseDay(`${text} ${year}`), { today, yearText })
  );
}

function readShortMonth(text, today) {
  const { date } = parsePastDate(text, { today });
  return date && createFixedReading(toPeriod(date));
}

function readWeekday([which, name], today) {
  const weekday = WEEKDAYS.split('|').findIndex((candidate) => candidate.startsWith(name)) + 1;
  const daysAhead = (weekday - getISODay(parseISO(today)) + 7) % 7;
  const getPeriod = (offset) => toPeriod(addDaysTo(today, offset));
  if (which === 'last' || which === 'next') {
    return createFixedReading(getPeriod(which === 'last' ? daysAhead - 7 : daysAhead || 7));
  }
  return { past: getPeriod(daysAhead && daysAhead - 7), future: getPeriod(daysAhead) };
}

function readWeekend(groups, today) {
  const future = getCalendarPeriod(today, 'weekend');
  return { future, past: future.from <= today ? future : getCalendarPeriod(today, 'weekend', -1) };
}

function readRollingPeriod([direction, countText, unitText], today) {
  const [unit, size] = { fortnight: ['week', 2], weekend: ['week', 1] }[unitText] ?? [unitText, 1];
  const count = parseCount(countText) * size;
  return createFixedReading(
    ['next', 'coming'].includes(direction)
      ? { from: today, to: addDaysTo(shiftDay(today, unit, count), -1) }
      : { from: addDaysTo(shiftDay(today, unit, -count), 1), to: today },
  );
}

function readDayOfMonth([dayText], today) {
  const days = [-2, -1, 0, 1, 2]
    .map((offset) => `${shiftMonth(today, offset)}-${padNumber(parseInt(dayText, 10) || 1)}`)
    .filter(isValidPartialDate);
  const [past, future] = [days.findLast((day) => day <= today), days.find((day) => day >= today)];
  return past && future && { past: toPeriod(past), future: toPeriod(future) };
}

function readDecade([century, decade], today) {
  const start = `${century ?? (`20${decade}0` <= today ? '20' : '19')}${decade}`;
  return createFixedReading({ from: `${start}0-01-01`, to: `${start}9-12-31` });
}

function readYearToDate(day) {
  return createFixedReading({ from: `${getYear(day)}-01-01`, to: day });
}

const createAnnualRule = (names, getPeriod) => [
  `${WHICH}(${names})${OF_YEAR}`,
  ([which, name, yearText], today) =>
    readAnnual((year) => getPeriod(name, year), { which, yearText, today }),
];
const joinKeys = (table) => Object.keys(table).join('|');

/** Each rule reads `(groups, today)` into `{ past, future }` periods. */
export const CALENDAR_RULES = compileRules([
  ['today|the day$', (groups, today) => readCalendarUnit(today, 'day', 0)],
  ['tomorrow|the morn', (groups, today) => readCalendarUnit(today, 'day', 1)],
  ['yesterday|last night', (groups, today) => readCalendarUnit(today, 'day', -1)],
  ['(?:the )?day after tomorrow', (groups, today) => readCalendarUnit(today, 'day', 2)],
  ['(?:the )?day before yesterday', (groups, today) => readCalendarUnit(today, 'day', -2)],
  ['(?:this coming |this |the )?weekends?', readWeekend],
  ['(last|next) weekends?', ([which], today) => readCalendarUnit(today, 'weekend', OFFSETS[which])],
  [
    '(this|current|last|next) (?:calendar )?(week|month|year)s?',
    ([which, unit], today) => readCalendarUnit(today, unit, OFFSETS[which]),
  ],
  [
    '(?:for|of) the (week|month|year)|(?:the|my) (week|month|year)(?= so far| going|$)|(week|month|year)(?= so far)',
    (groups, today) => readCalendarUnit(today, groups.find(Boolean), 0),
  ],
  [
    '(?:the )?(weekend|week|month|year) before last',
    ([unit], today) => readCalendarUnit(today, unit, -2),
  ],
  [`(?:the )?(last|past|previous|next|coming) ${COUNT} ${UNIT}`, readRollingPeriod],
  [
    `(?:the (last|next)|(?:the |this )?(past|coming)) (week|fortnight|month|year)`,
    ([first, second, unit], today) => readRollingPeriod([first ?? second, 'a', unit], today),
  ],
  [
    '(last|next) fortnight',
    ([direction], today) => readRollingPeriod([direction, '2', 'week'], today),
  ],
  [
    '(?:rolling|trailing) (\\d{1,3}) (day|week|month)s?',
    (groups, today) => readRollingPeriod(['past', ...groups], today),
  ],
  ['(?:the )?week ahead', (groups, today) => readRollingPeriod(['next', 'a', 'week'], today)],
  [
    '(\\d\\d?) (day|week)(?= forecast| outlook| weather)',
    (groups, today) => readRollingPeriod(['next', ...groups], today),
  ],
  [
    '(?:the )?rest of (?:the|this) week',
    (groups, today) => createFixedReading({ from: today, to: getCalendarPeriod(today, 'week').to }),
  ],
  [
    `${COUNT} (day|weekend|week|month|year)s? (?:ago|back)`,
    ([count, unit], today) => readCalendarUnit(today, unit, -parseCount(count)),
  ],
  ['a fortnight ago', (groups, today) => readCalendarUnit(today, 'week', -2)],
  [
    `(?:this day|today) last year|${COUNT} years? ago today`,
    ([count], today) => createFixedReading(toPeriod(shiftDay(today, 'year', -parseCount(count)))),
  ],
  ['ytd|year to date', (groups, today) => readYearToDate(today)],
  [
    '(?:this|the same|same) (?:time|point|stage|period) last year',
    (groups, today) => readYearToDate(shiftDay(today, 'year', -1)),
  ],
  [
    `in ${COUNT} (day|week)s? time|${COUNT} (day|week)s? from (?:now|today)`,
    (groups, today) => {
      const [count, unit] = groups.filter(Boolean);
      return createFixedReading(toPeriod(shiftDay(today, unit, parseCount(count))));
    },
  ],
  [
    `(?:(?:${WEEKDAYS}) )?(?:the )?(\\d{4}-\\d\\d-\\d\\d|\\d\\d?/\\d\\d?(?:/\\d{2,4})?|${DAY} (?:of )?(?:${MONTHS})(?: \\d\\d(?= |$))?|(?:${MONTHS}) (?:the )?${DAY})${OF_YEAR}`,
    readWrittenDate,
  ],
  [`(?:on|${WEEKDAYS}) the (\\d\\d?th|first$)`, readDayOfMonth],
  [
    `${WHICH}(?:coming |past )?(${WEEKDAYS}|sun)(?:s(?= weather| forecast| walk| hike))?`,
    readWeekday,
  ],
  [`a week on (${WEEKDAYS})`, ([name], today) => readWeekday(['next', name], addDaysTo(today, 7))],
  [`(${WEEKDAYS}) (?:just gone|past|last$)`, ([name], today) => readWeekday(['last', name], today)],
  // "In Aug 26" is a month, and "on Aug 26" a day.
  [
    `in (${MONTHS}) (\\d\\d)`,
    ([name, year], today) => readShortMonth(`${name.slice(0, 3)}-${year}`, today),
  ],
  createAnnualRule(MONTHS, (name, year) =>
    getMonthsPeriod(year, MONTHS.split('|').indexOf(name) + 1, 1),
  ),
  createAnnualRule(joinKeys(SEASON_START_MONTHS), (name, year) =>
    getMonthsPeriod(year, SEASON_START_MONTHS[name], 3),
  ),
  createAnnualRule(joinKeys(HOLIDAYS), (name, year) => toPeriod(`${year}-${HOLIDAYS[name]}`)),
  createAnnualRule(joinKeys(EASTER_OFFSETS), getEasterPeriod),
  createAnnualRule('christmas|(?:the )?new year', (name, year) =>
    toPeriod(`${year}-${name === 'christmas' ? '12-25' : '01-01'}`),
  ),
  createAnnualRule(
    'over christmas(?: and new year| week)?|(?:christmas|festive) (?:holidays|break|period|season|week)|between christmas and (?:the )?new year',
    (name, year) => ({ from: `${year}-12-24`, to: `${year + 1}-01-01` }),
  ),
  createAnnualRule('q[1-4]', (name, year) => getMonthsPeriod(year, name[1] * 3 - 2, 3)),
  createAnnualRule('(?:first|2th) half', (name, year) =>
    getMonthsPeriod(year, name === 'first half' ? 1 : 7, 6),
  ),
  [
    `winter (?:of )?(${YEAR})(?:/| to )(?:20)?\\d\\d`,
    ([year]) => createFixedReading(getMonthsPeriod(year, 12, 3)),
  ],
  [
    `(?:the year |(?:the )?calendar year )?(${YEAR})`,
    ([year]) => createFixedReading(toPeriod(year)),
  ],
  [
    `(0?[1-9]|1[0-2])/(${YEAR})`,
    ([month, year]) => createFixedReading(getMonthsPeriod(year, Number(month), 1)),
  ],
  [
    '(?:the )?(?:last|past) (24|48|72) hours',
    ([hours], today) => readRollingPeriod(['past', hours / 24 + 1, 'day'], today),
  ],
  ['in ([12]\\d)$', ([year]) => createFixedReading(toPeriod(`20${year}`))],
  [
    `(${joinKeys(SEASON_START_MONTHS)}) (?:of )?([12]\\d)`,
    ([name, year]) =>
      createFixedReading(getMonthsPeriod(`20${year}`, SEASON_START_MONTHS[name], 3)),
  ],
  ['the (19|20)?(\\d)0s', readDecade],
]);
