import { hasToken, omitTokens, selectTokens } from './conditions';
import { isOptionalTerm } from './impliedTerms';
import { inheritYear } from './relativePeriods';
import { MEASURE_TERMS } from './termGroups';
import {
  FIELDS,
  ORDERS,
  parseTypes,
  PLACES,
  QUESTIONS,
  STATUSES,
  SUBJECTS,
  UNITS,
} from './tokenGroups';

const CONDITION_SOURCES = ['weather', 'reports', 'daylight'];
/** With no "and", one of these is a question of its own. */
const STANDALONE_TYPES = parseTypes('summary streak badges records gear progress stored');

// Each row: the types of a new token, and the types that it replaces in the last question.
const REPLACEMENTS = [
  [PLACES, PLACES],
  [['list'], ['list', 'hillNoun']],
  [
    parseTypes('hillNoun walks days'),
    parseTypes(`list hillNoun walk walks days ${MEASURE_TERMS} distanceUnit heightUnit`),
  ],
  [FIELDS, [...FIELDS, ...UNITS]],
  [parseTypes(MEASURE_TERMS), parseTypes('list hillNoun walks days nearer')],
  [CONDITION_SOURCES, [...CONDITION_SOURCES, ...FIELDS]],
  [ORDERS, [...ORDERS, 'ordinal']],
  [['times'], ['first', 'last']],
  [STATUSES, STATUSES],
  [['remaining'], ['period']],
  [QUESTIONS, QUESTIONS],
  [parseTypes('period season total'), parseTypes('period season more fewer compare')],
  ...[
    'clock dayPart',
    'day week month year',
    'number countBound',
    'gearItem gearCategory',
    'routeDay each',
  ]
    .map(parseTypes)
    .map((types) => [types, types]),
];

export function replaceInPrevious(tokens, previousTokens, today) {
  const replacedTypes = REPLACEMENTS.filter(([types]) => hasToken(tokens, types)).flatMap(
    ([, types]) => types,
  );
  // "And the lowest?" replaces "the nearest", but not "near Keswick".
  const replacesNearest = hasToken(tokens, ORDERS) && hasToken(previousTokens, ['nearest']);
  const kept = omitTokens(previousTokens, [
    ...(replacesNearest ? ['near', 'nearest'] : []),
    ...replacedTypes,
    // A second exclusion adds to the first.
    ...tokens.map(({ type }) => type).filter((type) => !type.startsWith('excluded')),
  ]);
  return [
    ...kept,
    ...omitTokens(tokens, ['followUp', 'any', 'it', 'them']).map((token) =>
      inheritYear(token, previousTokens, today),
    ),
  ];
}

export const hasFollowUpMarker = (tokens) =>
  hasToken(tokens, ['followUp']) || ['and', 'or'].includes(tokens[0]?.type);

/** Counts the separate things that a question states. "Sat afternoon" is one, and so is "wind". */
export function countParts(tokens) {
  const parts = tokens.filter(
    ({ type }) =>
      type !== 'dayPart' && (!isOptionalTerm(type) || [...UNITS, 'toDo'].includes(type)),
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

const isOwnQuestion = (tokens) =>
  hasToken(tokens, ['me', 'my', ...STANDALONE_TYPES]) ||
  selectTokens(tokens, SUBJECTS).some(
    ({ clause, start, end }) =>
      clause.kind === 'question' && clause.typedWords.length > end - start + 1,
  ) ||
  (hasToken(tokens, ORDERS) && hasToken(tokens, ['hillNoun'])) ||
  (hasToken(tokens, ['total']) && countParts(tokens) > 0) ||
  (hasToken(tokens, ['any']) && hasToken(tokens, ['period']));

/** "Fastest walk", "best year" and "records" rank the whole log, whatever was asked before. */
export function ranksWholeLog(tokens, previousTokens) {
  const isLinked = hasFollowUpMarker(tokens) || hasToken(tokens, ['it', 'them', 'then']);
  const isAboutWeather = hasToken([...tokens, ...previousTokens], ['weather']);
  const units = ['walk', 'week', 'month', 'year', ...(isAboutWeather ? [] : ['day'])];
  const hasRankedUnit = tokens.some(
    ({ type }, index) => ORDERS.includes(type) && units.includes(tokens[index + 1]?.type),
  );
  const asksForRecords = hasToken(tokens, ['records']) && !hasToken(previousTokens, ['namedRoute']);
  return (hasRankedUnit || asksForRecords) && !isLinked;
}

/** "And Corbetts?" and "under 5 hours" mean nothing without the question before them. */
export function dependsOnPrevious(tokens) {
  const isOnlyRestriction = tokens.every(
    ({ type }) => type.endsWith('Bound') || type === 'period' || isOptionalTerm(type),
  );
  return (
    isFragment(tokens, []) &&
    countParts(tokens) === 1 &&
    (!isOwnQuestion(tokens) || hasToken(tokens, SUBJECTS)) &&
    (hasFollowUpMarker(tokens) || isOnlyRestriction)
  );
}

/** "What's that in Fahrenheit?" */
const changesOnlyUnit = (tokens) =>
  (hasToken(tokens, ['otherUnit', 'distanceUnit']) &&
    tokens.every(({ type }) => isOptionalTerm(type))) ||
  (hasToken(tokens, ['everests']) && hasToken(tokens, ['it'])) ||
  (hasToken(tokens, UNITS) && tokens[0].previousWord === 'by' && countParts(tokens) === 2);

/** "And the Scottish ones?" */
const changesOnlyFilter = (tokens) =>
  hasFollowUpMarker(tokens) &&
  tokens.at(-1).text === 'ones' &&
  hasToken(tokens, ['area']) &&
  countParts(tokens) === 1;

/** A fragment changes part of the last question: "and Corbetts?", "in feet". */
export function isFragment(tokens, previousTokens) {
  if (changesOnlyUnit(tokens) || changesOnlyFilter(tokens)) {
    return true;
  }
  if (hasToken(tokens, [...QUESTIONS, 'define', 'about', 'it', 'them', 'haveI', 'past'])) {
    return false;
  }
  return (
    hasFollowUpMarker(tokens) ||
    (countParts(tokens) <= 1 && !isOwnQuestion(tokens) && !changesSubject(tokens, previousTokens))
  );
}

/**
 * After "how high is Everest?", "and Ben Nevis?" asks the same of a known hill. After a brother's
 * count, "and me?" asks for the walker's. Empty for any other follow-up.
 */
export function replaceDeclinedSubject(tokens, declinedTokens) {
  const topics = selectTokens(declinedTokens, ['topic']).map(({ value }) => value);
  const isNewPlace =
    countParts(tokens) === 1 && hasToken(tokens, ['hill', 'area']) && !hasToken(tokens, ['me']);
  const isWalker =
    countParts(omitTokens(tokens, ['count', 'done'])) === 0 && hasToken(tokens, ['me']);
  const replacedTopic = (isNewPlace && 'abroad') || (isWalker && 'otherPerson');
  if (topics.length === 0 || topics.some((topic) => topic !== replacedTopic)) {
    return [];
  }
  return [
    ...omitTokens(declinedTokens, ['topic', 'unknown']),
    ...omitTokens(tokens, ['it', 'followUp']),
  ];
}
