import { formatDay } from '../../../conditions/services/forecast/weatherFormatters';
import { createFixedReading } from '../language/calendarRules';
import {
  addDaysTo,
  countDays,
  createAnniversarySeason,
  createMonthSeason,
  createWeekdaySeason,
  getCalendarPeriod,
  isWholeUnit,
  shiftDay,
} from '../periods';
import { hasToken, selectTokens } from './conditions';

// "March 2025", "Aug 24" and "two years ago".
const STATED_YEAR_PATTERN = /\b(19|20)\d\d\b|\d\d$|\b(years?|yrs?)\b/;

// "The previous month" may count from today, but "the month before" needs another period.
const NEEDS_ANCHOR_PATTERN = /\b(before|after|earlier|later|since)\b/;

const WEEKDAYS_BY_PLURAL = {
  sundays: [0],
  mondays: [1],
  tuesdays: [2],
  wednesdays: [3],
  thursdays: [4],
  fridays: [5],
  saturdays: [6],
  weekends: [6, 0],
};

function shiftPeriod(period, shift, today) {
  return shift.unit === 'since'
    ? { from: addDaysTo(period.to, 1), to: today }
    : stepPeriod(period, shift);
}

function stepPeriod(period, { unit, offset }) {
  const ownUnit = ['year', 'month'].find((candidate) => isWholeUnit(period, candidate));
  if (unit === 'one' && !ownUnit) {
    const dayCount = countDays(period) * offset;
    return { from: addDaysTo(period.from, dayCount), to: addDaysTo(period.to, dayCount) };
  }
  // "The year before" March 2026 is March 2025.
  if (unit === 'year' && ownUnit === 'month') {
    return getCalendarPeriod(shiftDay(period.from, 'year', offset), 'month');
  }
  if (unit === 'year' && !ownUnit && !period.from.endsWith('-01-01') && countDays(period) > 1) {
    return { from: shiftDay(period.from, 'year', offset), to: shiftDay(period.to, 'year', offset) };
  }
  return getCalendarPeriod(period.from, unit === 'one' ? ownUnit : unit, offset);
}

/** Turns "the month before" into a period, counting from this question's, the last one's or today. */
function resolvePeriodShifts(tokens, context, today) {
  const [anchor] = selectTokens([...tokens, ...context.tokens, ...context.focusTokens], ['period']);
  // In "the week before Christmas", the period is only where the count starts.
  const isOnlyAnchor = selectTokens(tokens, ['periodShift']).some(
    ({ text, end }) => /(before|after)$/.test(text) && end === anchor?.start,
  );
  return tokens
    .filter((token) => !(isOnlyAnchor && token === anchor))
    .map((token) => {
      if (
        token.type !== 'periodShift' ||
        (!anchor && NEEDS_ANCHOR_PATTERN.test(token.text)) ||
        (token.value.unit === 'one' && !hasToken([...tokens, ...context.tokens], ['period']))
      ) {
        return token;
      }
      const { past, future } = anchor?.value ?? createFixedReading({ from: today, to: today });
      return {
        ...token,
        type: 'period',
        value: {
          past: shiftPeriod(past, token.value, today),
          future: shiftPeriod(future, token.value, today),
        },
      };
    });
}

/** In January, "this December" and "last December" read as one month, so "last" is the one before. */
function separateThisAndLast(tokens) {
  const periodTokens = selectTokens(tokens, ['period']);
  const current = periodTokens.find(({ text }) => text.startsWith('this '));
  const previous = periodTokens.find(({ text }) => text.startsWith('last '));
  if (!current || current.value.past.from !== previous?.value.past.from) {
    return tokens;
  }
  const { past, yearBefore } = previous.value;
  const period = yearBefore ?? { from: addDaysTo(past.from, -7), to: addDaysTo(past.to, -7) };
  return tokens.map((token) =>
    token === previous ? { ...token, value: createFixedReading(period) } : token,
  );
}

/** After "March 2025", "and April?" stays in 2025. */
export function inheritYear(token, previousTokens, today) {
  const [previous] = selectTokens(previousTokens, ['period']);
  if (!token.value?.getPeriodInYear || !STATED_YEAR_PATTERN.test(previous?.text ?? '')) {
    return token;
  }
  const year = Number(previous.value.past.from.slice(0, 4));
  const period = token.value.getPeriodInYear(year);
  return period?.from <= today
    ? { ...token, text: `${token.text} ${year}`, value: createFixedReading(period) }
    : token;
}

/** "Have I ever climbed in February" means every February, and "on Boxing Day" every one. */
function generaliseAnnualPeriod(tokens) {
  const isAllTime = tokens.some(({ text }) => text === 'ever');
  return tokens.map((token) => {
    if (!isAllTime || !token.value?.getPeriodInYear) {
      return token;
    }
    const { past } = token.value;
    if (countDays(past) === 1 && !/easter|good friday/.test(token.text)) {
      return { ...token, type: 'season', value: createAnniversarySeason(past.from) };
    }
    const label = `in any ${formatDay(past.from, 'MMMM')}`;
    const value = createMonthSeason(label, [Number(past.from.slice(5, 7))]);
    return isWholeUnit(past, 'month') ? { ...token, type: 'season', value } : token;
  });
}

/** "On Saturdays" and "at weekends" mean every one. With no preposition, the "s" is possessive. */
function generaliseWeekday(token) {
  const weekdays = token.type === 'period' && WEEKDAYS_BY_PLURAL[token.text];
  if (!weekdays || !['on', 'at'].includes(token.previousWord)) {
    return token;
  }
  const label =
    weekdays.length > 1 ? 'at weekends' : `on ${formatDay(token.value.past.from, 'EEEE')}s`;
  return { ...token, type: 'season', value: createWeekdaySeason(label, weekdays) };
}

/** "What did I climb in spring" means the last one, and "have I climbed in spring" any. */
function specialiseSeason(tokens) {
  const isOneOccasion =
    hasToken(tokens, ['past']) &&
    !hasToken(tokens, ['total', 'period', 'hill', 'first', 'last', 'most']);
  return tokens.map((token) =>
    isOneOccasion && token.value?.latestReading
      ? { ...token, type: 'period', value: token.value.latestReading }
      : token,
  );
}

/** Resolves the periods whose meaning depends on the rest of the question or chat. */
export const resolvePeriods = (tokens, context, today) =>
  resolvePeriodShifts(
    separateThisAndLast(generaliseAnnualPeriod(specialiseSeason(tokens.map(generaliseWeekday)))),
    context,
    today,
  );
