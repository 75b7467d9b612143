import { hasToken, matchesClause, omitTokens, selectTokens } from './conditions';
import { hasFollowUpMarker } from './fragments';
import { isOptionalTerm } from './impliedTerms';
import { HILL_ORDERS, MEASURE_TERMS } from './termGroups';
import {
  NOUNS,
  ORDERS,
  PAIR_COMPARISONS,
  parseTypes,
  PLACES,
  STATUSES,
  SUBJECTS,
  UNITS,
} from './tokenGroups';

const COMPARISONS = [...PAIR_COMPARISONS, 'from'];
export const LINKS = parseTypes(
  'followUp and or it there them then any greeting thanks existential contentWord',
);
const SET_INTENTS = parseTypes(
  'progress hillSearch totals nthAscent milestone listProjection hillsNear record',
);
const PARTITIVE_WORDS = ['which', 'any', 'either', 'both', 'all'];
const SUM_PATTERN = /^(in total|in all|all ?together|altogether|combined)$/;
const PROFORM_PATTERN =
  /\b(\w+est|which|new|next|unclimbed|last|first|recent) one\b|\bwhich is (the )?(nearest|closest)\b|\bmy (first|last|latest|\w+est)$|\bwhich would you\b/;
const LOCATED_INTENTS = ['forecast', 'daylight', 'reports'];

/** "How far altogether?" sums what the last answer covered, where "total distance" starts afresh. */
export const sumsLastAnswer = (tokens) =>
  tokens.some(({ text }) => SUM_PATTERN.test(text)) &&
  !hasToken(tokens, ['me', 'period', 'area', ...NOUNS, ...SUBJECTS]);

/** "On top" and "at the summit" are parts of the hill in question. */
const hasOwnNoun = (tokens) =>
  selectTokens(tokens, NOUNS).some(({ text }) => !/^(top|summit)$/.test(text));

/** "How many times?" asks about the last hill, and "how many times was I out?" about the log. */
function lacksSubject(tokens, intent) {
  const isBareCount =
    hasToken(tokens, ['times', 'back']) &&
    !hasToken(tokens, ['out', 'walk', 'area', 'plural', 'most']);
  const isBareLists = intent === 'listOverview' && !hasToken(tokens, ['me', 'count']);
  // "When was the first time?"
  const isBareDate =
    hasToken(tokens, ['when']) &&
    omitTokens(tokens, [...LINKS, 'when', 'past', 'first', 'last']).length === 0;
  const isBareNotes =
    intent === 'noteSearch' && !hasToken(tokens, ['period', 'total', 'all', 'walk']);
  return (
    isBareLists || isBareNotes || ((!intent || isBareCount || isBareDate) && !hasOwnNoun(tokens))
  );
}

/** In "where is it calmest?" and "how many Munros is that I've done?", the pronoun has no referent. */
function hasReferringPronoun(tokens, intent) {
  const isListCount =
    intent === 'progress' && hasToken(tokens, ['list', 'there']) && hasToken(tokens, ['count']);
  return (
    intent !== 'forecastBestHill' && !isListCount && hasToken(tokens, ['it', 'then', 'together'])
  );
}

/** "Is it higher than Skiddaw?" and "how far from Skiddaw?" */
function comparesWithFocus(tokens) {
  const lacksSecondHill =
    selectTokens(tokens, ['hill']).length === 1 && !hasToken(tokens, ['here', 'area']);
  const isBareOrigin = tokens.map(({ type }) => type).join(' ') === 'distance from hill';
  return (
    isBareOrigin || (lacksSecondHill && hasToken(tokens, ['it']) && hasToken(tokens, COMPARISONS))
  );
}

export function refersToFocus(tokens, intent) {
  if (hasToken(tokens, SUBJECTS)) {
    return comparesWithFocus(tokens);
  }
  const needsPlace =
    LOCATED_INTENTS.includes(intent) &&
    !hasToken(tokens, [...PLACES, 'near', 'remaining', 'haveI', 'all']) &&
    (!hasToken(tokens, ['beforeDark']) || hasToken(tokens, ['clock']));
  return lacksSubject(tokens, intent) || needsPlace || hasReferringPronoun(tokens, intent);
}

/** "Which have I done?", "have I done either?" and "how many were Munros?" mean "of them". */
export function addImpliedReference(tokens) {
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
export function omitsNoun(tokens, intent) {
  const hasOwnSubject = hasToken(tokens, [
    ...NOUNS,
    ...SUBJECTS,
    ...UNITS,
    ...parseTypes(`${MEASURE_TERMS} walk out times any`),
  ]);
  if (!hasOwnSubject && matchesClause(tokens, PROFORM_PATTERN)) {
    return true;
  }
  if (hasOwnSubject || (intent && !SET_INTENTS.includes(intent))) {
    return false;
  }
  if (
    hasToken(
      tokens,
      parseTypes(`${HILL_ORDERS} ordered first last nearest longest shortest most least`),
    )
  ) {
    return !hasToken(tokens, ['area', 'me', 'day', 'week', 'month', 'year']);
  }
  const isSelfContained = hasToken(tokens, ['area']) && hasToken(tokens, ['me']);
  return (
    !isSelfContained &&
    hasToken(tokens, parseTypes('count percent remaining toDo milestone complete ordinal'))
  );
}

/** "And what did I climb on Saturday?" is a whole question. */
const asksAboutOwnPeriod = (tokens) =>
  ['which', 'me', 'period'].every((type) => hasToken(tokens, [type])) &&
  !hasToken(tokens, ['them']);

export function refersToSet(tokens, intent) {
  const isLinked = hasToken(tokens, ['them', 'then']) || hasFollowUpMarker(tokens);
  const isBareAverage =
    intent === 'average' && !hasToken(tokens, ['me', 'period', 'each', 'walk', ...NOUNS]);
  return (
    isBareAverage ||
    omitsNoun(tokens, intent) ||
    (isLinked &&
      !asksAboutOwnPeriod(tokens) &&
      (!hasToken(tokens, SUBJECTS) || hasToken(tokens, ['near'])))
  );
}

export function refersToNamedHills(tokens, { intent, tokens: previousTokens }) {
  const isMostClimbed = intent === 'repeatedHills' && hasToken(previousTokens, ['most']);
  const namedHills =
    (hasToken(previousTokens, ['hill']) || isMostClimbed) &&
    !hasToken(previousTokens, ['near', 'distanceBound', 'together']);
  const isReference =
    hasToken(tokens, ['them']) ||
    (selectTokens(previousTokens, ['hill']).length > 1 &&
      hasToken(tokens, ['which']) &&
      !hasToken(tokens, [...NOUNS, 'walk', 'day', 'period']));
  return namedHills && isReference && !hasToken(tokens, SUBJECTS);
}

/** After a count in a period, "how many hills?" counts in the same period. */
export const changesOnlyCountedNoun = (tokens, previousTokens) =>
  hasToken(previousTokens, ['period']) &&
  hasToken(tokens, ['count']) &&
  hasToken(tokens, NOUNS) &&
  omitTokens(tokens, parseTypes('count plural list hillNoun walk walks days it past')).length === 0;

/** After "the highest Graham" and "where is that?", "second highest?" is about the Grahams again. */
export function returnsToEarlierSet(tokens, { tokens: previousTokens }) {
  const changesSet = hasToken(tokens, [
    ...ORDERS.filter((type) => !['first', 'last', 'best', 'fastest'].includes(type)),
    'ordinal',
    'area',
    'periodShift',
  ]);
  const countsSet =
    hasToken(tokens, ['count']) &&
    hasToken(tokens, ['remaining', 'done']) &&
    !hasToken(tokens, ['times']);
  const changesPeriod = hasToken(tokens, ['period']) && !hasToken(previousTokens, ['hill']);
  const refersToHill = hasToken(tokens, ['it']) && !hasToken(tokens, ['there']);
  return (
    (changesSet || countsSet || changesPeriod) &&
    !refersToHill &&
    !hasToken(tokens, [...SUBJECTS, 'weather', 'near'])
  );
}
