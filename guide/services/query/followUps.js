import { buildQuery } from './buildQuery';
import { hasToken, omitTokens, selectTokens } from './conditions';
import { listEarlierAnswerReadings, resolveListedHill } from './earlierAnswers';
import { dependsOnPrevious, isFragment, hasFollowUpMarker, replaceInPrevious } from './fragments';
import { isOptionalTerm } from './impliedTerms';
import { inheritFocus, inheritSet } from './inheritance';
import { HILL_ORDERS, MEASURES } from './termGroups';
import {
  NOUNS,
  PAIR_COMPARISONS,
  parseTypes,
  PLACES,
  QUESTIONS,
  STATUSES,
  SUBJECTS,
  UNITS,
} from './tokenGroups';

/**
 * What a chat carries from one question to the next.
 * @typedef {object} ChatContext
 * @property {object[]} tokens the last question, with everything that it inherited
 * @property {object[]} focusTokens what "it" now means: the hills, route or day of the last answer
 * @property {object[]} earlierFocusTokens the `focusTokens` of the answer before the last
 * @property {object[]} listedHills the hills that the last answer named, in its order
 * @property {import('./choices').Choice[]} choices
 * @property {string} [intent] of the last question
 * @property {?object} [standpoint] where the walker said that they are
 * @property {object[]} [declinedTokens] the last question, if it was declined
 */

/** @type {ChatContext} */
export const EMPTY_CONTEXT = {
  tokens: [],
  focusTokens: [],
  earlierFocusTokens: [],
  listedHills: [],
  choices: [],
};

const COMPARISONS = [...PAIR_COMPARISONS, 'from'];
const LINKS = parseTypes(
  'followUp and or it there them then any greeting thanks existential contentWord',
);
const BARE_QUESTION_TYPES = [
  ...LINKS,
  ...QUESTIONS,
  ...UNITS,
  ...parseTypes(`${MEASURES} hillNoun plural walk walks days`),
];
const SET_INTENTS = parseTypes('progress hillSearch totals nthAscent milestone listProjection');
const PARTITIVE_WORDS = ['which', 'any', 'either', 'both', 'all'];
const SUM_PATTERN = /^(in total|in all|all ?together|altogether|combined)$/;
const PROFORM_PATTERN = /\b(\w+est|which|new|next|unclimbed|last|first|recent) one\b/;
const PLANNING_INTENTS = parseTypes(
  'forecast forecastBestDay forecastBestHill daylight reports routeFacts routeSchedule',
);
const LOCATED_INTENTS = ['forecast', 'daylight', 'reports'];

/** "How far altogether?" sums what the last answer covered, where "total distance" starts afresh. */
const sumsLastAnswer = (tokens) =>
  tokens.some(({ text }) => SUM_PATTERN.test(text)) &&
  !hasToken(tokens, ['me', 'period', 'area', ...NOUNS, ...SUBJECTS]);

/** "How many times?" asks about the last hill, and "how many times was I out?" about the log. */
function lacksSubject(tokens, intent) {
  const isBareCount =
    hasToken(tokens, ['times']) && !hasToken(tokens, ['out', 'walk', 'area', 'plural', 'most']);
  const isBareLists = intent === 'listOverview' && !hasToken(tokens, ['me', 'count']);
  // "When was the first time?"
  const isBareOccasion =
    hasToken(tokens, ['when']) &&
    omitTokens(tokens, [...LINKS, 'when', 'past', 'first', 'last']).length === 0;
  const isBareNotes =
    intent === 'noteSearch' && !hasToken(tokens, ['period', 'total', 'all', 'walk']);
  return (
    isBareLists ||
    isBareNotes ||
    ((!intent || isBareCount || isBareOccasion) && !hasToken(tokens, NOUNS))
  );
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
    !hasToken(tokens, [...PLACES, 'near', 'remaining', 'haveI', 'all']) &&
    (!hasToken(tokens, ['beforeDark']) || hasToken(tokens, ['clock']));
  return lacksSubject(tokens, intent) || needsPlace || hasReferringPronoun(tokens, intent);
}

/** "Which have I done?", "have I done either?" and "how many were Munros?" mean "of them". */
function addImpliedReference(tokens) {
  const isElliptical =
    tokens.some(({ text }) => PARTITIVE_WORDS.includes(text)) &&
    hasToken(tokens, ['done', 'remaining', 'toDo']) &&
    omitTokens(tokens, STATUSES).every(({ type }) => isOptionalTerm(type));
  const lacksVerbSubject =
    ['count', 'which'].includes(tokens[0]?.type) &&
    tokens[1]?.text === 'were' &&
    !hasToken(tokens, ['me']);
  return isElliptical || lacksVerbSubject ? [...tokens, { type: 'them' }] : tokens;
}

/** "How many left?" and "which is highest?" leave out the noun of the last question. */
function omitsNoun(tokens, intent) {
  const hasOwnNoun = hasToken(tokens, [
    ...NOUNS,
    ...SUBJECTS,
    ...UNITS,
    ...parseTypes(`${MEASURES} walk out times any`),
  ]);
  if (
    !hasOwnNoun &&
    tokens.some(({ clause }) => PROFORM_PATTERN.test(clause?.typedWords.join(' ')))
  ) {
    return true;
  }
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
  const isLinked = hasToken(tokens, ['them', 'then']) || hasFollowUpMarker(tokens);
  return (
    omitsNoun(tokens, intent) ||
    (isLinked && (!hasToken(tokens, SUBJECTS) || hasToken(tokens, ['near'])))
  );
}

function refersToNamedHills(tokens, previousTokens) {
  const namedHills =
    hasToken(previousTokens, ['hill']) && !hasToken(previousTokens, ['near', 'distanceBound']);
  const isReference =
    hasToken(tokens, ['them']) ||
    (selectTokens(previousTokens, ['hill']).length > 1 &&
      hasToken(tokens, ['which']) &&
      !hasToken(tokens, [...NOUNS, 'walk', 'day', 'period']));
  return namedHills && isReference && !hasToken(tokens, SUBJECTS);
}

/** After a count in a period, "how many hills?" counts in the same period. */
const changesOnlyCountedNoun = (tokens, previousTokens) =>
  hasToken(previousTokens, ['period']) &&
  hasToken(previousTokens, ['count']) &&
  hasToken(tokens, ['count']) &&
  hasToken(tokens, NOUNS) &&
  omitTokens(tokens, ['count', 'plural', 'list', 'hillNoun']).length === 0;

function listFocusReadings(tokens, intent, context) {
  // "When is sunset?" is about the walker's position, unless the chat is already on a plan.
  const isLocalDaylight =
    intent === 'daylight' &&
    !hasToken(tokens, ['it', 'then']) &&
    context.tokens.length > 0 &&
    !PLANNING_INTENTS.includes(context.intent);
  const usesFocus =
    refersToNamedHills(tokens, context.tokens) ||
    (refersToFocus(tokens, intent) && !isLocalDaylight) ||
    (sumsLastAnswer(tokens) && hasToken(context.focusTokens, ['namedRoute']));
  return usesFocus ? inheritFocus(tokens, context) : [];
}

function listSetReadings(tokens, intent, context, today) {
  const usesSet =
    refersToSet(tokens, intent) ||
    (sumsLastAnswer(tokens) && hasToken(context.tokens, ['period'])) ||
    (!intent && omitTokens(tokens, BARE_QUESTION_TYPES).length === 0);
  return usesSet ? [inheritSet(tokens, context, today)] : [];
}

/** The ways to read `typedTokens` after the last question, likeliest first. */
export function listReadings(typedTokens, context, today) {
  const resolvedTokens = resolveListedHill(typedTokens, context);
  const tokens = context.tokens.length > 0 ? addImpliedReference(resolvedTokens) : resolvedTokens;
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
  return [
    ...listEarlierAnswerReadings(tokens, context, today),
    ...(isFragment(tokens, previousTokens) || changesOnlyCountedNoun(tokens, previousTokens)
      ? [replaceInPrevious(tokens, previousTokens, today), extended]
      : []),
    ...focusReadings,
    ...listSetReadings(tokens, intent, context, today),
    // "When?" or "by how much?" asks more of the same question.
    omitTokens(tokens, [...LINKS, ...QUESTIONS]).length === 0 ? extended : tokens,
  ];
}

/** True if `tokens` would mean something else without the question before them. */
export function needsPreviousQuestion(typedTokens, { focusTokens }, today) {
  const tokens = addImpliedReference(typedTokens);
  const { intent } = buildQuery(tokens, today);
  if (hasToken(tokens, ['it', 'times']) && focusTokens.length > 0) {
    return false;
  }
  const hasReference =
    hasToken(tokens, ['them', 'then']) || (hasToken(tokens, ['it']) && hasToken(tokens, ['times']));
  return (
    dependsOnPrevious(tokens) ||
    (hasReference && !hasToken(tokens, SUBJECTS)) ||
    (Boolean(intent) && omitsNoun(tokens, intent))
  );
}

export const removeLinks = (tokens) =>
  omitTokens(
    tokens,
    LINKS.filter((type) => !['and', 'or', 'any'].includes(type)),
  );
