import { MAX_QUESTION_LENGTH } from '../collections';
import { tokenize } from '../language/tokenize';
import { inheritFromAsides, splitAsides } from './asides';
import { buildQuery } from './buildQuery';
import { chooseHills, matchChoices } from './choices';
import { hasToken, omitTokens } from './conditions';
import { isEmergency, mayBeEmergency } from './emergencyDetection';
import { EMPTY_CONTEXT, listReadings } from './followUps';
import { dependsOnPrevious, ranksWholeLog } from './fragments';
import { isOptionalTerm } from './impliedTerms';
import { applyModifiers, markPersonNames } from './modifiers';
import { resolvePeriods } from './relativePeriods';

const INTENTS_WITHOUT_PRONOUN = ['progress', 'listOverview', 'listDefinition', 'hillsNear'];
const UNANSWERED_INTENTS = ['notUnderstood', 'unsupportedTopic', 'missingHill'];
const PLACEHOLDER_HILL = { type: 'hill', value: {} };

function selectFixedIntent(main) {
  if (hasToken(main, ['topic'])) {
    return 'unsupportedTopic';
  }
  if (hasToken(main, ['unknown'])) {
    return 'notUnderstood';
  }
  return omitTokens(main, ['greeting', 'thanks']).length === 0 ? 'pleasantry' : null;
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

/** With no hill to refer to, "is it a Munro?" must not be read as "Munros". */
const hasUnresolvedPronoun = (query) =>
  query.has('it') &&
  !query.has('hill', 'namedRoute', 'me', 'count', 'period', 'there', 'meaning') &&
  INTENTS_WITHOUT_PRONOUN.includes(query.intent);

function selectContext({ main, asides }, context) {
  // In "I was up Mont Blanc, how high is it?", "it" is not the hill of the last answer.
  const hasReferentInAside =
    hasToken(asides, ['unknown', 'topic', 'hill']) ||
    (hasToken(asides, ['list']) && hasToken(main, ['count']));
  const startsNewSubject = context.tokens.length > 0 && ranksWholeLog(main, context.tokens);
  return hasReferentInAside || startsNewSubject ? EMPTY_CONTEXT : context;
}

function readQuestion({ main, asides }, context, today) {
  const ownTokens = inheritFromAsides(
    { main: resolvePeriods(applyModifiers(main), context, today), asides },
    today,
  );
  if (context.followsDecline && dependsOnPrevious(ownTokens)) {
    return { ...buildQuery(ownTokens, today), intent: 'notUnderstood' };
  }
  const readings = listReadings(ownTokens, selectContext({ main, asides }, context), today);
  const query = readings.map((reading) => buildQuery(reading, today)).find(({ intent }) => intent);
  if (query && !hasUnresolvedPronoun(query)) {
    return query;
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

/** @returns {import('./buildQuery').Query} always with an intent, if only 'notUnderstood' */
export function interpretQuestion(text, context, { database, today }) {
  const tokens = markPersonNames(tokenize(text.slice(0, MAX_QUESTION_LENGTH), { database, today }));
  const parts = splitAsides(tokens);
  if (isEmergency(parts, today)) {
    return { ...buildQuery([], today), intent: 'emergency' };
  }
  if (text.length > MAX_QUESTION_LENGTH) {
    return { ...buildQuery([], today), intent: 'tooLong' };
  }
  const chosenTokens = readChoice(text, tokens, context);
  if (chosenTokens) {
    return buildQuery(chosenTokens, today);
  }
  const query = readRequest(
    { ...parts, main: omitTokens(parts.main, ['politeHelp']) },
    context,
    today,
  );
  return { ...query, intent: escalateIntent(query, tokens, parts) };
}
