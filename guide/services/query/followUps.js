import { buildQuery } from './buildQuery';
import { hasToken, omitTokens } from './conditions';
import { listEarlierAnswerReadings, resolveListedHill } from './earlierAnswers';
import { dependsOnPrevious, isFragment, replaceInPrevious } from './fragments';
import { inheritFocus, inheritSet } from './inheritance';
import {
  sumsLastAnswer,
  refersToFocus,
  addImpliedReference,
  omitsNoun,
  refersToSet,
  refersToNamedHills,
  changesOnlyCountedNoun,
  LINKS,
  returnsToEarlierSet,
} from './references';
import { listRefinementReadings } from './refinements';
import { MEASURE_TERMS } from './termGroups';
import { parseTypes, QUESTIONS, SUBJECTS, UNITS } from './tokenGroups';

/**
 * What a chat carries from one question to the next.
 * @typedef {object} ChatContext
 * @property {object[]} tokens the last question, with everything that it inherited
 * @property {object[]} focusTokens what "it" now means: the hills, route or day of the last answer
 * @property {object[]} earlierFocusTokens the `focusTokens` of the answer before the last
 * @property {object[]} [earlierTokens] the question before the last
 * @property {object[]} listedHills the hills that the last answer named, in its order
 * @property {import('./choices').Choice[]} choices
 * @property {string} [intent] of the last question
 * @property {?ChatContext} [setContext] of the search whose result the last question was about
 * @property {?object} [statedPosition] where the walker said that they are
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

const BARE_QUESTION_TYPES = [
  ...LINKS,
  ...QUESTIONS,
  ...UNITS,
  ...parseTypes(`${MEASURE_TERMS} hillNoun plural walk walks days`),
];
const PLANNING_INTENTS = parseTypes(
  'forecast forecastBestDay forecastBestHill daylight reports routeFacts routeSchedule',
);

const measuresLastAnswer = (tokens, intent) =>
  sumsLastAnswer(tokens) || (intent === 'average' && hasToken(tokens, ['past']));

function listFocusReadings(tokens, intent, context) {
  // "When is sunset?" is about the walker's position, unless the chat is already on a plan.
  const isLocalDaylight =
    intent === 'daylight' &&
    !hasToken(tokens, ['it', 'then']) &&
    context.tokens.length > 0 &&
    !PLANNING_INTENTS.includes(context.intent);
  const usesFocus =
    refersToNamedHills(tokens, context) ||
    (refersToFocus(tokens, intent) && !isLocalDaylight) ||
    (measuresLastAnswer(tokens, intent) && hasToken(context.focusTokens, ['namedRoute']));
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
export function listReadings(typedTokens, latestContext, today) {
  const context =
    (returnsToEarlierSet(typedTokens, latestContext) && latestContext.setContext) || latestContext;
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
    ...listRefinementReadings(tokens, context, today),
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
