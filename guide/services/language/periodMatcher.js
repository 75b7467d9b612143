import {
  addDaysTo,
  countDays,
  EARLIEST_DAY,
  getCalendarPeriod,
  shiftDay,
  toPeriod,
} from '../periods';
import { CALENDAR_RULES, createFixedReading, MONTHS } from './calendarRules';
import { createDayPart } from './quantities';
import { SEASON_RULES } from './seasonRules';
import { applyRules, compileRules } from './words';

const SHIFT_UNIT = '(day|weekend|week|month|year|one)';
const DAY_RANGE_PATTERN =
  /^((?:between |from )?(?:the )?)(\d\d?(?:th)?|first) (?:and|to) (?:the )?\d\d?(?:th)? (?:of )?[a-z]+/;

const createPeriodToken = (value) => ({ type: 'period', value });
const createShift = (unit, offset) => [{ type: 'periodShift', value: { unit, offset } }];
const dropWords = (text, wordCount) => text.split(' ').slice(wordCount).join(' ');

const getPeriodSince = ({ from }, today) => ({ from, to: today });
const getPeriodAfter = ({ to }, today) => ({ from: addDaysTo(to, 1), to: today });
const getPeriodBefore = ({ from }) => ({ from: EARLIEST_DAY, to: addDaysTo(from, -1) });
const getPeriodUntil = ({ to }) => ({ from: EARLIEST_DAY, to });

/** `index` is 0, 1 or 2. */
function getThird(period, index) {
  const dayCount = countDays(period) / 3;
  return {
    from: addDaysTo(period.from, Math.floor(index * dayCount)),
    to: addDaysTo(period.from, Math.ceil((index + 1) * dayCount) - 1),
  };
}

// Each reads into a function from the period that follows the words to the period that is meant.
const OPEN_RANGE_RULES = compileRules([
  ['since(?: the (?:start|beginning)(?: of)?| the)?', () => getPeriodSince],
  ['after|since the end of', () => getPeriodAfter],
  ['before|prior to|pre|by the start of', () => getPeriodBefore],
  ['(?:up to|up until|until|till|by|as of)(?: the end(?: of)?| end of)?', () => getPeriodUntil],
  // "How many had I done at the end of 2025" is a running total.
  [
    'at the (start|beginning|end) of',
    ([edge], { isCumulative }) =>
      isCumulative && (edge === 'end' ? getPeriodUntil : getPeriodBefore),
  ],
  ['early(?: in)?|(?:the )?(?:start|beginning) of', () => (period) => getThird(period, 0)],
  [
    '(?:the )?(week|weekend) (?:of|beginning|commencing|starting)',
    ([unit]) =>
      ({ from }) =>
        getCalendarPeriod(from, unit),
  ],
  [
    '(?:the )?first week (?:of|in)',
    () =>
      ({ from }) => ({ from, to: addDaysTo(from, 6) }),
  ],
  [
    '(?:the )?last week (?:of|in)',
    () =>
      ({ to }) => ({ from: addDaysTo(to, -6), to }),
  ],
  ['mid|(?:the )?middle of', () => (period) => getThird(period, 1)],
  ['late(?: in)?|(?:the )?end of', () => (period) => getThird(period, 2)],
]);

const RELATIVE_RULES = compileRules([
  [
    `(?:the )?${SHIFT_UNIT} (before|after|earlier|later)(?: that| it)?`,
    ([unit, side]) => createShift(unit, ['before', 'earlier'].includes(side) ? -1 : 1),
  ],
  [
    `(?:the )?(previous|preceding|prior|following) ${SHIFT_UNIT}`,
    ([side, unit]) => createShift(unit, side === 'following' ? 1 : -1),
  ],
  [
    '(?:than|with|to|versus|against|or|and) last$',
    (groups, { hasThisPeriod }) => hasThisPeriod && createShift('one', -1),
  ],
  [
    '(up|down) on(?= last (?:week|month|year)| this time| the same| \\d{4}\\b)',
    ([side]) => [{ type: side === 'up' ? 'more' : 'fewer' }],
  ],
  [
    `(?:the )?(?:summer|winter|spring|autumn|christmas|easter|${MONTHS}) before(?: that)?$|(?:the )?same (?:month|week|period|time) (?:the|a) (?:year before|previous year|year earlier)|(?:the )?same (?:month|week) last year`,
    () => createShift('year', -1),
  ],
  ['since(?: then|$)', () => createShift('since', 1)],
  ['the walk before(?: that| it)?$', () => createShift('one', -1)],
  ['(?:the )?next day', () => createShift('day', 1)],
  ['(before|after) that', ([side]) => createShift('one', side === 'before' ? -1 : 1)],
  [
    'this (morning|afternoon|evening)|tonight',
    ([name = 'evening'], { today }) => [
      createPeriodToken(createFixedReading(toPeriod(today))),
      createDayPart(name),
    ],
  ],
]);

function matchOpenRanges(text, { today, isCumulative }) {
  return applyRules(OPEN_RANGE_RULES, text, { isCumulative }).flatMap((prefix) =>
    applyRules(CALENDAR_RULES, dropWords(text, prefix.wordCount), today).map(
      ({ wordCount, value }) => ({
        wordCount: prefix.wordCount + wordCount,
        value: { past: prefix.value(value.past, today), future: prefix.value(value.future, today) },
      }),
    ),
  );
}

/** In "March to June 2025", the start takes its year from the end. */
function joinReadings(start, end) {
  function joinTense(tense) {
    const { to } = end[tense];
    const year = Number(to.slice(0, 4));
    const starts = start.getPeriodInYear
      ? [year, year - 1].map(start.getPeriodInYear)
      : [start[tense], start.past];
    const first = starts.find((period) => period?.from <= to);
    return first && { from: first.from, to };
  }
  const future = joinTense('future');
  return future && { past: joinTense('past') ?? future, future };
}

/** At the edge of a range, "the end of June" is June and "now" is today. */
function matchRangeEdges(text, today) {
  const [prefix] = /^((the )?(start|beginning|end) of )?/.exec(text);
  const prefixCount = prefix.split(' ').length - 1;
  return applyRules(
    CALENDAR_RULES,
    text.slice(prefix.length).replace(/^now\b/, 'today'),
    today,
  ).map(({ wordCount, value }) => ({ wordCount: prefixCount + wordCount, value }));
}

function matchClosedRanges(text, today) {
  const prefixCount = /^(between|from) /.test(text) ? 1 : 0;
  const joinPattern = text.startsWith('between ') ? /^(and|to) / : /^(to|until|till|through) /;
  return matchRangeEdges(dropWords(text, prefixCount), today).flatMap((start) => {
    const rest = dropWords(text, prefixCount + start.wordCount);
    const ends = joinPattern.test(rest) ? matchRangeEdges(dropWords(rest, 1), today) : [];
    return ends.map((end) => ({
      wordCount: prefixCount + start.wordCount + 1 + end.wordCount,
      value: joinReadings(start.value, end.value),
    }));
  });
}

/** "1 to 5 June 2026". */
function matchDayRanges(text, today) {
  const [, prefix, firstDay] = DAY_RANGE_PATTERN.exec(text) ?? [];
  if (!firstDay) {
    return [];
  }
  const skippedCount = prefix.split(' ').length + 1;
  const dayText = String(parseInt(firstDay, 10) || 1).padStart(2, '0');
  const extendPeriod = ({ to }) => ({ from: to.slice(0, 8) + dayText, to });
  return applyRules(CALENDAR_RULES, dropWords(text, skippedCount), today)
    .filter(({ value }) => value.past.to.slice(8) >= dayText)
    .map(({ wordCount, value }) => ({
      wordCount: skippedCount + wordCount,
      value: { past: extendPeriod(value.past), future: extendPeriod(value.future) },
    }));
}

/** "What was I climbing this time last year?" asks about the weeks on either side. */
function readWeeksAroundLastYear(today) {
  const day = shiftDay(today, 'year', -1);
  return createFixedReading({ from: shiftDay(day, 'week', -2), to: shiftDay(day, 'week', 2) });
}

/** Periods at the start of `text`. Each `value` is its tokens. */
export function matchPeriods(text, options) {
  const { today, isComparison, isCumulative, isRunningTotal, hasThisPeriod } = options;
  if (/^may (i|we|be|have)\b/.test(text)) {
    return [];
  }
  // Beside "this year", "by this time last year" starts on 1 January too.
  if (hasThisPeriod && /^(by|up to|until) (this|the same) /.test(text)) {
    return [];
  }
  if (text.startsWith('this time last year') && !isRunningTotal) {
    return [{ wordCount: 4, value: [createPeriodToken(readWeeksAroundLastYear(today))] }];
  }
  const readings = [
    ...applyRules(CALENDAR_RULES, text, today),
    ...matchOpenRanges(text, { today, isCumulative }),
    ...matchDayRanges(text, today),
    // "Compare 2025 to 2026" names two periods.
    ...(isComparison ? [] : matchClosedRanges(text, today)),
  ];
  return [
    ...applyRules(SEASON_RULES, text, today).map(({ wordCount, value }) => ({
      wordCount,
      value: [{ type: 'season', value }],
    })),
    ...readings
      .filter(({ value }) => value)
      .map(({ wordCount, value }) => ({ wordCount, value: [createPeriodToken(value)] })),
    ...applyRules(RELATIVE_RULES, text, { today, hasThisPeriod }),
  ];
}
