import { buildQuery } from './buildQuery';
import { hasToken, omitTokens, selectTokens } from './conditions';
import { isOptionalTerm } from './impliedTerms';
import { inheritYear } from './relativePeriods';
import { GROUND, HILL_FIELDS, HILL_ORDERS, MEASURES, WEATHER_FIELDS } from './termGroups';

/**
 * What a chat carries from one question to the next.
 * @typedef {object} ChatContext
 * @property {object[]} tokens the last question, with everything that it inherited
 * @property {object[]} focusTokens what "it" now means: the hills, route or day of the last answer
 * @property {object[]} earlierFocusTokens the `focusTokens` of the answer before the last
 * @property {import('./choices').Choice[]} choices
 */

/** @type {ChatContext} */
export const EMPTY_CONTEXT = { tokens: [], focusTokens: [], earlierFocusTokens: [], choices: [] };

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
const PAIR_COMPARISONS = parseTypes('higher lower longer compare nearer compass');
const COMPARISONS = [...PAIR_COMPARISONS, 'from'];
const LINKS = parseTypes('followUp and or it there them then any greeting thanks');
const BARE_QUESTION_TYPES = [
  ...LINKS,
  ...QUESTIONS,
  ...UNITS,
  ...parseTypes(`${MEASURES} hillNoun plural walk walks days`),
];
const SET_INTENTS = parseTypes('progress hillSearch totals nthAscent milestone listProjection');
const PARTITIVE_WORDS = ['which', 'any', 'either', 'both', 'all'];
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
  [['times'], ['first', 'last']],
  [STATUSES, STATUSES],
  [['remaining'], ['period']],
  [QUESTIONS, QUESTIONS],
  [parseTypes('period season total'), parseTypes('period season more fewer compare')],
  ...['clock dayPart', 'day week month year', 'number countBound', 'gearItem gearCategory']
    .map(parseTypes)
    .map((types) => [types, types]),
];

function replaceInPrevious(tokens, previousTokens, today) {
  const replacedTypes = REPLACEMENTS.filter(([types]) => hasToken(tokens, types)).flatMap(
    ([, types]) => types,
  );
  const kept = omitTokens(previousTokens, [...replacedTypes, ...tokens.map(({ type }) => type)]);
  return [
    ...kept,
    ...omitTokens(tokens, ['followUp', 'any']).map((token) =>
      inheritYear(token, previousTokens, today),
    ),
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

const isOwnQuestion = (tokens) =>
  hasToken(tokens, ['me', 'my']) ||
  selectTokens(tokens, SUBJECTS).some(({ clause }) => clause.kind === 'question') ||
  (hasToken(tokens, ['total']) && countParts(tokens) > 0) ||
  (hasToken(tokens, ['any']) && hasToken(tokens, ['period']));

/** A fragment changes part of the last question: "and Corbetts?", "in feet". */
function isFragment(tokens, previousTokens) {
  if (hasToken(tokens, [...QUESTIONS, 'define', 'about', 'it', 'them', 'haveI', 'past'])) {
    return false;
  }
  return (
    isMarked(tokens) ||
    (countParts(tokens) <= 1 && !isOwnQuestion(tokens) && !changesSubject(tokens, previousTokens))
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

/** "How many times?" asks about the last hill, and "how many times was I out?" about the log. */
function lacksSubject(tokens, intent) {
  const isBareCount =
    hasToken(tokens, ['times']) && !hasToken(tokens, ['me', 'out', 'total', 'area', 'plural']);
  const isBareLists = intent === 'listOverview' && !hasToken(tokens, ['me', 'count']);
  return isBareLists || ((!intent || isBareCount) && !hasToken(tokens, NOUNS));
}

/** In "where is it calmest?" and "how many Munros is that I've done?", the pronoun has no referent. */
function hasReferringPronoun(tokens, intent) {
  const isListCount =
    intent === 'progress' && hasToken(tokens, ['list']) && hasToken(tokens, ['count']);
  return (
    intent !== 'forecastBestHill' && !isListCount && hasToken(tokens, ['it', 'then', 'together'])
  );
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
  return lacksSubject(tokens, intent) || needsPlace || hasReferringPronoun(tokens, intent);
}

/** "Which have I done?" and "have I done either?" mean "of them". */
function addImpliedReference(tokens) {
  const isElliptical =
    tokens.some(({ text }) => PARTITIVE_WORDS.includes(text)) &&
    hasToken(tokens, ['done', 'remaining', 'toDo']) &&
    omitTokens(tokens, STATUSES).every(({ type }) => isOptionalTerm(type));
  return isElliptical ? [...tokens, { type: 'them' }] : tokens;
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
  if (hasToken(tokens, parseTypes(`${HILL_ORDERS} ordered first last`))) {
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

/** After a question on each of two hills, "which is higher?" compares them. */
function listPairReadings(tokens, { focusTokens, earlierFocusTokens }) {
  const hillTokens = selectTokens([...earlierFocusTokens, ...focusTokens], ['hill']);
  const isPair =
    selectTokens(focusTokens, ['hill']).length === 1 &&
    hillTokens.length === 2 &&
    hillTokens[0].value.hills[0] !== hillTokens[1].value.hills[0];
  const refersToPair =
    (hasToken(tokens, PAIR_COMPARISONS) || tokens.some(({ text }) => text?.endsWith('apart'))) &&
    !hasToken(tokens, [...PLACES, ...NOUNS, 'it', 'any', 'period']);
  return isPair && refersToPair ? [[...hillTokens, ...tokens]] : [];
}

function listFocusReadings(tokens, intent, context) {
  const usesFocus = refersToNamedHills(tokens, context.tokens) || refersToFocus(tokens, intent);
  return usesFocus ? inheritFocus(tokens, context) : [];
}

/** The ways to read `typedTokens` after the last question, likeliest first. */
export function listReadings(typedTokens, context, today) {
  const tokens = context.tokens.length > 0 ? addImpliedReference(typedTokens) : typedTokens;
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
    ...listPairReadings(tokens, context),
    ...(isFragment(tokens, previousTokens)
      ? [replaceInPrevious(tokens, previousTokens, today), extended]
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
