import { MAX_QUESTION_LENGTH } from '../collections';
import { rephraseQuestion } from '../language/rephrasings';
import { foldText } from '../language/textRewrites';
import { tokenize } from '../language/tokenize';
import { splitAsides } from './asides';
import { buildQuery } from './buildQuery';
import { chooseHills, matchChoices } from './choices';
import { extractClaimQuestion } from './claims';
import { hasToken, omitTokens } from './conditions';
import { isEmergency } from './emergencyDetection';
import { EMPTY_CONTEXT } from './followUps';
import { readNoteSearch } from './noteKeywords';
import { markPersonNames } from './personNames';
import { readRequest } from './readRequest';
import { findRelaxedQuery, hasOpinionTopic } from './relaxations';
import { findStatedPosition } from './statedPosition';
import { parseTypes } from './tokenGroups';
import { canAnswerBesideEmergency, isUnanswered, selectUrgentIntent } from './urgency';
import { applyWordSenses } from './wordSenses';

const CLAIM_INTENTS = parseTypes(
  'hillFacts hillCompare hillRank hillHistory progress totals periodCompare',
);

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

function parseMessage(text, context, { database, today }) {
  const typedTokens = tokenize(text, { database, today, previousIntent: context.intent });
  const tokens = applyWordSenses(markPersonNames(typedTokens));
  const { main, asides } = splitAsides(tokens);
  return { text, tokens, main: omitTokens(main, ['politeHelp']), asides };
}

function readStrictly(message, context, today) {
  const chosenTokens = readChoice(message.text, message.tokens, context);
  return chosenTokens ? buildQuery(chosenTokens, today) : readRequest(message, context, today);
}

/** A claim about safety or difficulty is never confirmed by checking the rest of it. */
function readClaim({ text, tokens }, options) {
  const claimQuestion = !hasOpinionTopic(tokens) && extractClaimQuestion(text);
  const query =
    claimQuestion &&
    readStrictly(parseMessage(claimQuestion, EMPTY_CONTEXT, options), EMPTY_CONTEXT, options.today);
  return CLAIM_INTENTS.includes(query?.intent) ? query : null;
}

function readLeniently(message, strictQuery, context, options) {
  const noteTokens = readNoteSearch(message.main);
  if (noteTokens) {
    return buildQuery(noteTokens, options.today);
  }
  function readParts(parts) {
    const query = readRequest(parts, context, options.today);
    return isUnanswered(query) || query.intent === 'pleasantry' ? null : query;
  }
  return (
    readClaim(message, options) ??
    (isUnanswered(strictQuery) ? findRelaxedQuery(message, readParts) : null) ??
    strictQuery
  );
}

function readMessage(typedMessage, typedQuery, context, options) {
  const text = rephraseQuestion(typedMessage.text);
  const isRephrased = text !== foldText(typedMessage.text);
  const message = isRephrased ? parseMessage(text, context, options) : typedMessage;
  const strictQuery = isRephrased ? readStrictly(message, context, options.today) : typedQuery;
  return {
    ...readLeniently(message, strictQuery, context, options),
    statedPosition: findStatedPosition(message.asides),
  };
}

/**
 * Urgency is assessed on the words as typed, before any is rephrased or left out, and nothing
 * lowers it afterwards.
 * @returns {import('./buildQuery').Query} always with an intent, if only 'notUnderstood'
 */
export function interpretQuestion(text, context, options) {
  const { today } = options;
  const message = parseMessage(text.slice(0, MAX_QUESTION_LENGTH), context, options);
  if (text.length > MAX_QUESTION_LENGTH) {
    return {
      ...buildQuery([], today),
      intent: isEmergency(message, today) ? 'emergency' : 'tooLong',
    };
  }
  const typedQuery = readStrictly(message, context, today);
  const urgentIntent = selectUrgentIntent(message, typedQuery, context, today);
  const query = readMessage(message, typedQuery, context, options);
  if (!urgentIntent) {
    return query;
  }
  return canAnswerBesideEmergency(query, message)
    ? { ...query, isBesideEmergency: true }
    : { ...buildQuery([], today), intent: urgentIntent };
}
