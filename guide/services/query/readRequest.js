import { isCommonWord } from '../vocabulary/lexicon';
import { inheritFromAsides } from './asides';
import { buildQuery } from './buildQuery';
import { hasToken, omitTokens } from './conditions';
import { EMPTY_CONTEXT, listReadings, needsPreviousQuestion } from './followUps';
import { ranksWholeLog, replaceDeclinedSubject } from './fragments';
import { isOptionalTerm } from './impliedTerms';
import { applyModifiers } from './modifiers';
import { resolvePeriods } from './relativePeriods';
import { NOUNS } from './tokenGroups';

const INTENTS_WITHOUT_PRONOUN = ['progress', 'listOverview', 'listDefinition', 'hillsNear'];
const WHOLE_LOG_INTENTS = ['hillSearch', 'totals', 'nthAscent', 'repeatedHills', 'walkList'];
const SCOPE_TERMS = [...NOUNS, 'area', 'period', 'elapsed', 'walk', 'out', 'day', 'them', 'total'];
const THANKS_TYPES = ['thanks', 'greeting', 'it', 'good', 'past', 'and', 'all', 'howMuch', 'now'];
const PLACEHOLDER_HILL = { type: 'hill', value: {} };

function selectFixedIntent(main) {
  if (hasToken(main, ['topic'])) {
    return 'unsupportedTopic';
  }
  if (hasToken(main, ['unknown'])) {
    return 'notUnderstood';
  }
  const pleasantryTypes = hasToken(main, ['thanks']) ? THANKS_TYPES : ['greeting'];
  return omitTokens(main, pleasantryTypes).length === 0 ? 'pleasantry' : null;
}

const isPronounObject = (tokens) =>
  tokens.some(
    ({ type, previousWord }, index) =>
      type === 'it' && (previousWord === 'on' || ['go', 'done'].includes(tokens[index - 1]?.type)),
  );

/** With no hill to refer to, "is it a Munro?" is not "Munros", nor "have I done it?" the whole log. */
function hasUnresolvedPronoun(query) {
  if (!query.has('it') || query.has('hill', 'namedRoute')) {
    return false;
  }
  if (['nextHill', 'findWalks'].includes(query.intent)) {
    return query.has('there') && !query.has('area');
  }
  return WHOLE_LOG_INTENTS.includes(query.intent)
    ? !query.has(...SCOPE_TERMS) || (isPronounObject(query.tokens) && !query.has(...NOUNS))
    : INTENTS_WITHOUT_PRONOUN.includes(query.intent) &&
        !query.has('me', 'count', 'percent', 'period', 'there', 'meaning');
}

const mayBePlaceName = ({ type, value, text, previousWord }) =>
  value === 'abroad' ||
  (type === 'unknown' &&
    (!isCommonWord(text) || ['up', 'climbed', 'mount'].includes(previousWord)));

function selectContext({ main, asides }, context) {
  // In "I was up Mont Blanc, how high is it?", "it" is not the hill of the last answer.
  const hasReferentInAside =
    asides.some((token) => token.start < main[0].start && mayBePlaceName(token)) ||
    hasToken(asides, ['hill']) ||
    (hasToken(asides, ['list']) && hasToken(main, ['count']));
  const startsNewSubject = context.tokens.length > 0 && ranksWholeLog(main, context.tokens);
  return hasReferentInAside || startsNewSubject ? EMPTY_CONTEXT : context;
}

/** Null if the question stands by itself. */
function readAfterDecline(tokens, context, today) {
  const correctedQuery = buildQuery(
    applyModifiers(replaceDeclinedSubject(tokens, context.declinedTokens)),
    today,
  );
  if (correctedQuery.intent) {
    return correctedQuery;
  }
  return needsPreviousQuestion(tokens, context, today)
    ? { ...buildQuery(tokens, today), intent: 'lostReference' }
    : null;
}

/** "The one before that" steps through the search that found a day, and not through the calendar. */
function selectAnchorContext(main, asides, context) {
  const stepsThroughSet = context.setContext && main.some(({ value }) => value?.unit === 'one');
  const anchorContext = stepsThroughSet ? context.setContext : context;
  return { ...anchorContext, tokens: [...asides, ...anchorContext.tokens] };
}

function readQuestion({ main, asides }, context, today) {
  const ownTokens = inheritFromAsides(
    {
      main: resolvePeriods(applyModifiers(main), selectAnchorContext(main, asides, context), today),
      asides,
    },
    today,
  );
  const afterDecline = context.declinedTokens && readAfterDecline(ownTokens, context, today);
  if (afterDecline) {
    return afterDecline;
  }
  const readings = listReadings(ownTokens, selectContext({ main, asides }, context), today);
  const query = readings.map((reading) => buildQuery(reading, today)).find(({ intent }) => intent);
  if (query && !hasUnresolvedPronoun(query)) {
    return query;
  }
  if (hasToken(ownTokens, ['it']) && asides.some(({ value }) => value === 'abroad')) {
    return { ...buildQuery(asides, today), intent: 'unsupportedTopic' };
  }
  const lacksOnlyHill =
    !hasToken(ownTokens, ['hill', 'namedRoute', 'area', 'period', 'plural', 'walk', 'route']) &&
    ownTokens.some(({ type }) => type === 'it' || !isOptionalTerm(type)) &&
    buildQuery([...ownTokens, PLACEHOLDER_HILL], today).intent;
  return {
    ...buildQuery(ownTokens, today),
    intent: lacksOnlyHill ? 'missingHill' : 'notUnderstood',
  };
}

/** @returns {import('./buildQuery').Query} the first reading of the question that an intent accounts for */
export function readRequest(parts, context, today) {
  const intent = selectFixedIntent(parts.main);
  return intent
    ? { ...buildQuery(parts.main, today), intent }
    : readQuestion(parts, context, today);
}
