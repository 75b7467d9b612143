import { createFixedReading } from '../language/calendarRules';
import { addDaysTo, countDays, getCalendarPeriod, isWholeUnit, shiftDay } from '../periods';
import { buildQuery } from './buildQuery';
import { hasToken, omitTokens, selectTokens } from './conditions';
import { isOptionalTerm } from './impliedTerms';
import { GROUND, HILL_FIELDS, HILL_ORDERS, MEASURES, WEATHER_FIELDS } from './termGroups';

/**
 * What a chat carries from one question to the next.
 * @typedef {object} ChatContext
 * @property {object[]} tokens the last question, with everything that it inherited
 * @property {object[]} focusTokens what "it" now means: the hills, route or day of the last answer
 * @property {import('./choices').Choice[]} choices
 */

/** @type {ChatContext} */
export const EMPTY_CONTEXT = { tokens: [], focusTokens: [], choices: [] };

const parseTypes = (text) => text.split(/[\s|]+/);

const SUBJECTS = parseTypes('hill namedRoute gearList');
const PLACES = parseTypes('hill namedRoute area here heightHint');
const UNITS = parseTypes('heightUnit distanceUnit otherUnit');
const NOUNS = parseTypes('list hillNoun walks days route lists badges');
const STATUSES = parseTypes('done remaining logged toDo haveI past progress');
const QUESTIONS = parseTypes('which count howMuch when how percent');
const FIELDS = parseTypes(
  `${HILL_FIELDS} ${WEATHER_FIELDS} ${MEASURES} ${GROUND} snow sunrise sunset flooding bridgeOut pathClosed`,
);
const ORDERS = parseTypes(
  `${HILL_ORDERS} biggest first last longest shortest fastest furthest most least best worst heaviest lightest top`,
);
const SET_FILTERS = parseTypes(
  'list hillNoun plural area excludedList excludedArea heightBound dropBound period season new',
);
const COMPARISONS = parseTypes('higher lower longer compare nearer compass from');
const LINKS = parseTypes('followUp and or it there them then any greeting thanks');
const BARE_QUESTION_TYPES = [
  ...LINKS,
  ...QUESTIONS,
  ...UNITS,
  ...parseTypes(`${MEASURES} hillNoun plural walk walks days`),
];
const SET_INTENTS = parseTypes('progress hillSearch totals nthAscent milestone listProjection');
const LOCATED_TERMS = ['weather', 'daylight', 'reports'];
const LOCATED_INTENTS = ['forecast', 'daylight', 'reports'];

// Each row: the types of a new token, and the types that it replaces in the last question.
const REPLACEMENTS = [
  [PLACES, PLACES],
  [['list'], ['list', 'hillNoun']],
  [
    parseTypes('hillNoun walks days'),
    parseTypes(`list hillNoun walk walks days ${MEASURES} distanceUnit heightUnit`),
  ],
  [FIELDS, [...FIELDS, ...UNITS]],
  [parseTypes(MEASURES), parseTypes('list hillNoun walks days')],
  [ORDERS, [...ORDERS, 'ordinal']],
  [STATUSES, STATUSES],
  [['remaining'], ['period']],
  [QUESTIONS, QUESTIONS],
  [parseTypes('period season total'), parseTypes('period season more fewer compare')],
  ...['clock dayPart', 'day week month year', 'number countBound', 'gearItem gearCategory']
    .map(parseTypes)
    .map((types) => [types, types]),
];

function shiftPeriod(period, { unit, offset }) {
  const ownUnit = ['year', 'month'].find((candidate) => isWholeUnit(period, candidate));
  if (unit === 'one' && !ownUnit) {
    const dayCount = countDays(period) * offset;
    return { from: addDaysTo(period.from, dayCount), to: addDaysTo(period.to, dayCount) };
  }
  // "The year before" March 2026 is March 2025.
  if (unit === 'year' && ownUnit === 'month') {
    return getCalendarPeriod(shiftDay(period.from, 'year', offset), 'month');
  }
  return getCalendarPeriod(period.from, unit === 'one' ? ownUnit : unit, offset);
}

/** Turns "the month before" into a period, counting from this question's, the last one's or today. */
export function resolvePeriodShifts(tokens, context, today) {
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
        (token.value.unit === 'one' && !hasToken([...tokens, ...context.tokens], ['period']))
      ) {
        return token;
      }
      const { past, future } = anchor?.value ?? createFixedReading({ from: today, to: today });
      return {
        ...token,
        type: 'period',
        value: { past: shiftPeriod(past, token.value), future: shiftPeriod(future, token.value) },
      };
    });
}

/** After "March 2025", "and April?" stays in 2025. */
function inheritYear(token, previousTokens) {
  const [previous] = selectTokens(previousTokens, ['period']);
  const year =
    /\b(19|20)\d\d\b/.test(previous?.text) && Number(previous.value.past.from.slice(0, 4));
  const period = year && token.value?.getPeriodInYear?.(year);
  return period
    ? { ...token, text: `${token.text} ${year}`, value: createFixedReading(period) }
    : token;
}

function replaceInPrevious(tokens, previousTokens) {
  const replacedTypes = REPLACEMENTS.filter(([types]) => hasToken(tokens, types)).flatMap(
    ([, types]) => types,
  );
  const kept = omitTokens(previousTokens, [...replacedTypes, ...tokens.map(({ type }) => type)]);
  return [
    ...kept,
    ...omitTokens(tokens, ['followUp', 'any']).map((token) => inheritYear(token, previousTokens)),
  ];
}

const isMarked = (tokens) =>
  hasToken(tokens, ['followUp']) || ['and', 'or'].includes(tokens[0]?.type);

/** Counts the separate things that a question states. "Sat afternoon" is one, and so is "wind". */
function countParts(tokens) {
  const parts = tokens.filter(
    ({ type }) => type !== 'dayPart' && (!isOptionalTerm(type) || UNITS.includes(type)),
  );
  return new Set(parts.map(({ start }) => start)).size;
}

function changesSubject(tokens, previousTokens) {
  if (hasToken(previousTokens, ['hill'])) {
    return hasToken(tokens, ['list']) && !hasToken(previousTokens, ['list', 'near']);
  }
  return (
    hasToken(tokens, ['hill']) &&
    !hasToken(previousTokens, ['weather', 'daylight', 'reports', 'near', ...FIELDS])
  );
}

/** A fragment changes part of the last question: "and Corbetts?", "in feet". */
function isFragment(tokens, previousTokens) {
  if (hasToken(tokens, [...QUESTIONS, 'define', 'about', 'it', 'them', 'haveI', 'past'])) {
    return false;
  }
  const isOwnQuestion =
    hasToken(tokens, ['me', 'my']) ||
    (hasToken(tokens, ['total']) && countParts(tokens) > 0) ||
    (hasToken(tokens, ['any']) && hasToken(tokens, ['period']));
  return (
    isMarked(tokens) ||
    (countParts(tokens) <= 1 && !isOwnQuestion && !changesSubject(tokens, previousTokens))
  );
}

/** "Name them" and "how many of those are left" keep the last question's set of hills or walks. */
function inheritSet(tokens, { tokens: previousTokens, focusTokens }, today) {
  const previous = buildQuery(previousTokens, today);
  const isReference = hasToken(tokens, ['them']);
  const overriddenTypes = tokens
    .map(({ type }) => type)
    .filter((type) => !(isReference && type === 'list'));
  const startsNewCount =
    !isReference && !isMarked(tokens) && hasToken(tokens, ['period']) && !previous.has('logged');
  const inherited = selectTokens(previousTokens, [
    ...(startsNewCount ? ['list', 'hillNoun', 'plural'] : SET_FILTERS),
    ...parseTypes('route saved walks badges undated'),
    ...(previous.has('walks') ? ['walk'] : []),
    ...(previous.has('near', 'distanceBound') ? parseTypes('hill near here distanceBound') : []),
  ]);
  const status = hasToken(tokens, STATUSES)
    ? []
    : ['remaining', 'logged'].filter((type) => previous.has(type));
  return [
    ...omitTokens(inherited, overriddenTypes),
    ...(isReference ? selectTokens(focusTokens, ['area']) : []),
    ...status.map((type) => ({ type })),
    ...tokens,
  ];
}

function inheritFocus(tokens, { tokens: previousTokens, focusTokens }) {
  const subjects = selectTokens(focusTokens, SUBJECTS);
  const keepsArea = hasToken(tokens, ['there']) || hasToken(previousTokens, LOCATED_TERMS);
  const place =
    subjects.length > 0
      ? subjects
      : selectTokens(previousTokens, ['area']).filter(({ value }) =>
          value.center ? hasToken(tokens, ['there', ...LOCATED_TERMS]) : keepsArea,
        );
  const keepsDay =
    hasToken(previousTokens, ['weather', 'daylight']) && hasToken(tokens, ['weather', 'daylight']);
  const inheritPeriod = (source) =>
    hasToken(tokens, ['period']) ? [] : selectTokens(source, ['period']);
  const day = inheritPeriod(focusTokens);
  return [
    day.length > 0 && hasToken(tokens, ['past']) && [...subjects, ...day, ...tokens],
    place.length > 0 && [...place, ...(keepsDay ? inheritPeriod(previousTokens) : []), ...tokens],
  ].filter(Boolean);
}

function refersToFocus(tokens, intent) {
  if (hasToken(tokens, SUBJECTS)) {
    const lacksSecondHill =
      selectTokens(tokens, ['hill']).length === 1 && !hasToken(tokens, ['here', 'area']);
    return lacksSecondHill && hasToken(tokens, ['it']) && hasToken(tokens, COMPARISONS);
  }
  const needsPlace =
    LOCATED_INTENTS.includes(intent) &&
    !hasToken(tokens, [...PLACES, 'near', 'beforeDark', 'remaining']);
  const lacksSubject = !intent && !hasToken(tokens, NOUNS);
  // In "where is it calmest?", "it" is only the weather.
  const hasPronoun = intent !== 'forecastBestHill' && hasToken(tokens, ['it', 'then', 'together']);
  return lacksSubject || needsPlace || hasPronoun;
}

/** "How many left?" and "which is highest?" leave out the noun of the last question. */
function omitsNoun(tokens, intent) {
  const hasOwnNoun = hasToken(tokens, [
    ...NOUNS,
    ...SUBJECTS,
    ...UNITS,
    ...parseTypes(`${MEASURES} walk out times any`),
  ]);
  if (hasOwnNoun || (intent && !SET_INTENTS.includes(intent))) {
    return false;
  }
  if (hasToken(tokens, parseTypes(HILL_ORDERS))) {
    return !hasToken(tokens, ['area', 'me']);
  }
  const isSelfContained = hasToken(tokens, ['area']) && hasToken(tokens, ['me']);
  return (
    !isSelfContained &&
    hasToken(tokens, parseTypes('count percent remaining toDo milestone complete ordinal'))
  );
}

function refersToSet(tokens, intent) {
  const isLinked = hasToken(tokens, ['them', 'then']) || isMarked(tokens);
  return (
    omitsNoun(tokens, intent) ||
    (isLinked && (!hasToken(tokens, SUBJECTS) || hasToken(tokens, ['near'])))
  );
}

function refersToNamedHills(tokens, previousTokens) {
  const namedHills =
    hasToken(previousTokens, ['hill']) && !hasToken(previousTokens, ['near', 'distanceBound']);
  return namedHills && hasToken(tokens, ['them']) && !hasToken(tokens, SUBJECTS);
}

function listFocusReadings(tokens, intent, context) {
  const usesFocus = refersToNamedHills(tokens, context.tokens) || refersToFocus(tokens, intent);
  return usesFocus ? inheritFocus(tokens, context) : [];
}

/** The ways to read `tokens` after the last question, likeliest first. */
export function listReadings(tokens, context, today) {
  const { intent } = buildQuery(tokens, today);
  const { tokens: previousTokens } = context;
  const focusReadings = listFocusReadings(tokens, intent, context);
  if (previousTokens.length === 0) {
    return [...focusReadings, tokens];
  }
  const extended = [
    ...omitTokens(
      previousTokens,
      tokens.map(({ type }) => type),
    ),
    ...tokens,
  ];
  const usesSet =
    refersToSet(tokens, intent) ||
    (!intent && omitTokens(tokens, BARE_QUESTION_TYPES).length === 0);
  return [
    ...(isFragment(tokens, previousTokens)
      ? [replaceInPrevious(tokens, previousTokens), extended]
      : []),
    ...focusReadings,
    ...(usesSet ? [inheritSet(tokens, context, today)] : []),
    // "When?" or "by how much?" asks more of the same question.
    omitTokens(tokens, [...LINKS, ...QUESTIONS]).length === 0 ? extended : tokens,
  ];
}

export const removeLinks = (tokens) =>
  omitTokens(
    tokens,
    LINKS.filter((type) => !['and', 'or', 'any'].includes(type)),
  );
