import { MAX_QUESTION_LENGTH } from '../collections';
import { tokenize } from '../language/tokenize';
import { splitAsides } from './asides';
import { buildQuery } from './buildQuery';
import { chooseHills, matchChoices } from './choices';
import { extractClaimQuestion } from './claims';
import { hasToken, omitTokens } from './conditions';
import { isEmergency, mayBeEmergency } from './emergencyDetection';
import { EMPTY_CONTEXT } from './followUps';
import { readNoteSearch } from './noteKeywords';
import { markPersonNames } from './personNames';
import { readRequest } from './readRequest';
import { findRelaxedQuery, isUnreadOnlyInPurpose } from './relaxations';
import { findStandpoint } from './standpoint';
import { applyWordSenses } from './wordSenses';

const UNANSWERED_INTENTS = ['notUnderstood', 'unsupportedTopic', 'missingHill'];
// "What should I do?" after an accident asks for no hill to climb.
const INTENTS_MISREAD_IN_EMERGENCY = [
  'nextHill',
  'findWalks',
  'position',
  'pleasantry',
  'capabilities',
  'privacy',
  'hillPartners',
];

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

/** A message that may report an accident is never relaxed into a lookup. */
function readMessage(parts, context, today) {
  const query = readRequest(parts, context, today);
  if (
    !UNANSWERED_INTENTS.includes(query.intent) ||
    (mayBeEmergency([...parts.main, ...parts.asides]) &&
      !isUnreadOnlyInPurpose([...parts.asides, ...parts.main]))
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

/** In "my hands go numb, how cold is Ben Nevis?", the question is answered after the call to make. */
function readEmergency(parts, today) {
  const isBesideQuestion = parts.asides.length > 0 && !hasToken(parts.main, ['emergency']);
  const query = isBesideQuestion
    ? readMessage(
        { ...parts, asides: omitTokens(parts.asides, ['emergency']) },
        EMPTY_CONTEXT,
        today,
      )
    : null;
  const isMisread =
    INTENTS_MISREAD_IN_EMERGENCY.includes(query?.intent) && !query.has('hillNoun', 'list');
  return query && !isMisread && !UNANSWERED_INTENTS.includes(query.intent)
    ? { ...query, isBesideEmergency: true }
    : { ...buildQuery([], today), intent: 'emergency' };
}

/** After an emergency, "I have no signal" and "what do I tell them?" are still about it. */
const continuesEmergency = (query, context) =>
  context.intent === 'emergency' &&
  query.intent !== 'pleasantry' &&
  [...UNANSWERED_INTENTS, ...INTENTS_MISREAD_IN_EMERGENCY].includes(query.intent) &&
  !query.has('list', 'hillNoun');

function interpretText(text, context, { database, today }) {
  const typedTokens = tokenize(text.slice(0, MAX_QUESTION_LENGTH), {
    database,
    today,
    previousIntent: context.intent,
  });
  const tokens = applyWordSenses(markPersonNames(typedTokens));
  const parts = splitAsides(tokens);
  if (isEmergency(parts, today)) {
    return readEmergency(parts, today);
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
  return {
    ...query,
    intent: continuesEmergency(query, context) ? 'emergency' : escalateIntent(query, tokens, parts),
    standpoint: findStandpoint(parts.asides),
  };
}

/** @returns {import('./buildQuery').Query} always with an intent, if only 'notUnderstood' */
export function interpretQuestion(text, context, options) {
  const query = interpretText(text, context, options);
  const claimQuestion =
    !['emergency', 'tooLong'].includes(query.intent) && extractClaimQuestion(text);
  const claimQuery = claimQuestion && interpretText(claimQuestion, EMPTY_CONTEXT, options);
  return claimQuery && !UNANSWERED_INTENTS.includes(claimQuery.intent) ? claimQuery : query;
}
