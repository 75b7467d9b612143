import { MAX_QUESTION_LENGTH } from '../collections';
import { tokenize } from '../language/tokenize';
import { inheritFromAsides, splitAsides } from './asides';
import { buildQuery } from './buildQuery';
import { chooseHills, matchChoices } from './choices';
import { extractClaimQuestion } from './claims';
import { hasToken, omitTokens } from './conditions';
import { isEmergency, mayBeEmergency } from './emergencyDetection';
import { EMPTY_CONTEXT, listReadings, needsPreviousQuestion } from './followUps';
import { ranksWholeLog, replaceDeclinedSubject } from './fragments';
import { isOptionalTerm } from './impliedTerms';
import { applyModifiers } from './modifiers';
import { readNoteSearch } from './noteKeywords';
import { markPersonNames } from './personNames';
import { resolvePeriods } from './relativePeriods';
import { findRelaxedQuery } from './relaxations';
import { NOUNS } from './tokenGroups';

const INTENTS_WITHOUT_PRONOUN = ['progress', 'listOverview', 'listDefinition', 'hillsNear'];
const WHOLE_LOG_INTENTS = ['hillSearch', 'totals', 'nthAscent', 'repeatedHills', 'walkList'];
const SCOPE_TERMS = [...NOUNS, 'area', 'period', 'elapsed', 'walk', 'out', 'day', 'them', 'total'];
const UNANSWERED_INTENTS = ['notUnderstood', 'unsupportedTopic', 'missingHill'];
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

function readChoice(text, tokens, context) {
  const matches = matchChoices(text, tokens, context.choices);
  if (matches.length === 1) {
    return matches[0].tokens;
  }
  if (!matches[0]?.hill) {
    return null;
  }
  const hills = matches.map(({ hill }) => hill);
  const { hillToken } = matches[0];
  return hasToken(tokens, ['both', 'all'])
    ? chooseHills(context.tokens, hillToken, hills)
    : context.tokens.map((token) => (token === hillToken ? { ...token, value: { hills } } : token));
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
  return WHOLE_LOG_INTENTS.includes(query.intent)
    ? !query.has(...SCOPE_TERMS) || (isPronounObject(query.tokens) && !query.has(...NOUNS))
    : INTENTS_WITHOUT_PRONOUN.includes(query.intent) &&
        !query.has('me', 'count', 'percent', 'period', 'there', 'meaning');
}

function selectContext({ main, asides }, context) {
  // In "I was up Mont Blanc, how high is it?", "it" is not the hill of the last answer.
  const hasReferentInAside =
    hasToken(asides, ['unknown', 'topic', 'hill']) ||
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

function readQuestion({ main, asides }, context, today) {
  const ownTokens = inheritFromAsides(
    {
      main: resolvePeriods(
        applyModifiers(main),
        { ...context, tokens: [...asides, ...context.tokens] },
        today,
      ),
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

function readRequest(parts, context, today) {
  const intent = selectFixedIntent(parts.main);
  return intent
    ? { ...buildQuery(parts.main, today), intent }
    : readQuestion(parts, context, today);
}

/** A message that may report an accident is never relaxed into a lookup. */
function readMessage(parts, context, today) {
  const query = readRequest(parts, context, today);
  if (
    !UNANSWERED_INTENTS.includes(query.intent) ||
    mayBeEmergency([...parts.main, ...parts.asides])
  ) {
    return query;
  }
  const relaxedQuery = findRelaxedQuery(parts, (relaxedParts) => {
    const candidate = readRequest(relaxedParts, context, today);
    return [...UNANSWERED_INTENTS, 'pleasantry'].includes(candidate.intent) ? null : candidate;
  });
  return relaxedQuery ?? query;
}

/** "Can you help" is a call for help unless it comes with a question that has an answer. */
function isCallForHelp(intent, tokens) {
  const hasNoRequest = intent === 'pleasantry' && !hasToken(tokens, ['thanks']);
  const isUnanswered = UNANSWERED_INTENTS.includes(intent) || hasNoRequest;
  return hasToken(tokens, ['help']) || (hasToken(tokens, ['politeHelp']) && isUnanswered);
}

function escalateIntent({ intent }, tokens, { asides }) {
  if (isCallForHelp(intent, tokens)) {
    return 'help';
  }
  // A statement beside "where are we?" may be the reason for asking.
  if (intent === 'position' && asides.length > 0 && mayBeEmergency(asides)) {
    return 'help';
  }
  return UNANSWERED_INTENTS.includes(intent) && mayBeEmergency(tokens)
    ? 'possibleEmergency'
    : intent;
}

function interpretText(text, context, { database, today }) {
  const tokens = markPersonNames(
    tokenize(text.slice(0, MAX_QUESTION_LENGTH), {
      database,
      today,
      previousIntent: context.intent,
    }),
  );
  const parts = splitAsides(tokens);
  if (isEmergency(parts, today)) {
    return { ...buildQuery([], today), intent: 'emergency' };
  }
  if (text.length > MAX_QUESTION_LENGTH) {
    return { ...buildQuery([], today), intent: 'tooLong' };
  }
  const resolvedTokens = readChoice(text, tokens, context) ?? readNoteSearch(tokens);
  if (resolvedTokens) {
    return buildQuery(resolvedTokens, today);
  }
  const query = readMessage(
    { ...parts, main: omitTokens(parts.main, ['politeHelp']) },
    context,
    today,
  );
  return { ...query, intent: escalateIntent(query, tokens, parts) };
}

/** @returns {import('./buildQuery').Query} always with an intent, if only 'notUnderstood' */
export function interpretQuestion(text, context, options) {
  const query = interpretText(text, context, options);
  const claimQuestion =
    !['emergency', 'tooLong'].includes(query.intent) && extractClaimQuestion(text);
  const claimQuery = claimQuestion && interpretText(claimQuestion, EMPTY_CONTEXT, options);
  return claimQuery && !UNANSWERED_INTENTS.includes(claimQuery.intent) ? claimQuery : query;
}
