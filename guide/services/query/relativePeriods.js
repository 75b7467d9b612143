import { formatDay } from '../../../conditions/services/forecast/weatherFormatters';
import { createFixedReading } from '../language/calendarRules';
import {
  addDaysTo,
  countDays,
  createAnniversarySeason,
  createMonthSeason,
  getCalendarPeriod,
  isWholeUnit,
  shiftDay,
} from '../periods';
import { hasToken, selectTokens } from './conditions';

// "March 2025", "Aug 24" and "two years ago".
const STATED_YEAR_PATTERN = /\b(19|20)\d\d\b|\d\d$|\b(years?|yrs?)\b/;

// "The previous month" may count from today, but "the month before" needs another period.
const NEEDS_ANCHOR_PATTERN = /\b(before|after|earlier|later|since)\b/;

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

function toMonthSeasonToken(token) {
  const { from } = token.value.past;
  const value = createMonthSeason(`in any ${formatDay(from, 'MMMM')}`, [Number(from.slice(5, 7))]);
  return { ...token, type: 'season', value };
}

/** "Have I ever climbed in February" means every February, and "on Boxing Day" every one. */
function generaliseAnnualPeriod(tokens) {
  const isAllTime = tokens.some(({ text }) => ['ever', 'over the years'].includes(text));
  return tokens.map((token) => {
    if (!isAllTime || !token.value?.getPeriodInYear) {
      return token;
    }
    const { past } = token.value;
    if (countDays(past) === 1 && !/easter|good friday/.test(token.text)) {
      return { ...token, type: 'season', value: createAnniversarySeason(past.from) };
    }
    return isWholeUnit(past, 'month') ? toMonthSeasonToken(token) : token;
  });
}

/** "My best January" ranks every January. */
function rankAnnualMonth(token) {
  const isRanked =
    ['best', 'biggest', 'busiest', 'worst'].includes(token.previousWord) &&
    token.value?.getPeriodInYear &&
    isWholeUnit(token.value.past, 'month');
  return isRanked ? [toMonthSeasonToken(token), { type: 'month' }, { type: 'logged' }] : [token];
}

/** "What did I climb in spring" means the last one, and "have I climbed in spring" any. */
function specialiseSeason(tokens) {
  const isOneOccasion =
    hasToken(tokens, ['past']) &&
    !hasToken(tokens, ['total', 'period', 'hill', 'first', 'last', 'most', 'them', 'it']) &&
    hasToken(tokens, ['me']);
  return tokens.map((token) =>
    isOneOccasion && token.value?.latestReading
      ? { ...token, type: 'period', value: token.value.latestReading }
      : token,
  );
}

/** In "May or June in 2025", the year belongs to both months. */
function distributeYear(tokens) {
  const periodTokens = selectTokens(tokens, ['period']);
  const bareTokens = periodTokens.filter(({ value }) => value.getPeriodInYear);
  const [datedToken, secondDatedToken] = periodTokens.filter(({ text }) =>
    /\b((19|20)\d\d|(this|last) year)$/.test(text),
  );
  // "June against June last year" names two years.
  const repeatsName = bareTokens.some(({ text }) => datedToken?.text.startsWith(text));
  if (bareTokens.length === 0 || !datedToken || secondDatedToken || repeatsName) {
    return tokens;
  }
  const year = Number(datedToken.value.past.from.slice(0, 4));
  return tokens
    .filter((token) => token !== datedToken || !isWholeUnit(token.value.past, 'year'))
    .map((token) =>
      bareTokens.includes(token)
        ? { ...token, value: createFixedReading(token.value.getPeriodInYear(year)) ?? token.value }
        : token,
    );
}

/** In "winter Munros, December to February", the months only spell out the season. */
const omitSeasonMonths = (tokens) =>
  hasToken(tokens, ['season'])
    ? tokens.filter(({ type, text }) => type !== 'period' || !/^dec\w* to feb\w*$/.test(text))
    : tokens;

/** Resolves the periods whose meaning depends on the rest of the question or chat. */
export const resolvePeriods = (tokens, context, today) =>
  resolvePeriodShifts(
    separateThisAndLast(
      generaliseAnnualPeriod(
        specialiseSeason(distributeYear(omitSeasonMonths(tokens)).flatMap(rankAnnualMonth)),
      ),
    ),
    context,
    today,
  );
