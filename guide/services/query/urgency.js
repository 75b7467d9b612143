import { hasToken } from './conditions';
import { mayReportTrouble, isEmergency, mayBeEmergency } from './emergencyDetection';
import { parseTypes } from './tokenGroups';

const UNANSWERED_INTENTS = parseTypes('notUnderstood unsupportedTopic missingHill');
const URGENT_INTENTS = parseTypes('emergency help possibleEmergency');
/** "What should I do?" after an accident asks for no hill to climb. */
const INTENTS_MISREAD_IN_EMERGENCY = parseTypes(
  'nextHill findWalks position capabilities complaint privacy noteSearch lostReference',
);

export const isUnanswered = ({ intent }) => UNANSWERED_INTENTS.includes(intent);

const hasOwnAnswer = (query) =>
  !isUnanswered(query) &&
  (query.has('list', 'hillNoun') || !INTENTS_MISREAD_IN_EMERGENCY.includes(query.intent));

/** "Can you help" is a call for help unless it comes with a question that has an answer. */
function isCallForHelp({ tokens, asides }, query) {
  const hasNoRequest = query.intent === 'pleasantry' && !hasToken(tokens, ['thanks']);
  // A statement beside "where are we?" may be the reason for asking.
  const explainsPosition =
    query.intent === 'position' && asides.length > 0 && mayBeEmergency(asides);
  return (
    hasToken(tokens, ['help']) ||
    explainsPosition ||
    (hasToken(tokens, ['politeHelp']) && (isUnanswered(query) || hasNoRequest))
  );
}

/** After an emergency, "I have no signal" and "what do I tell them?" are still about it. */
function continuesEmergency(query, context) {
  const mayContinue =
    URGENT_INTENTS.includes(context.intent) && !query.has('list', 'hillNoun', 'thanks');
  return mayContinue && (query.intent === 'pleasantry' || !hasOwnAnswer(query));
}

/** @returns {?('emergency'|'help'|'possibleEmergency')} for a message and its strict reading */
export function selectUrgentIntent(message, query, context, today) {
  if (isEmergency(message, today)) {
    return 'emergency';
  }
  if (continuesEmergency(query, context)) {
    return context.intent;
  }
  if (isCallForHelp(message, query)) {
    return 'help';
  }
  const isUnread = isUnanswered(query) && mayBeEmergency(message.tokens);
  return isUnread || mayReportTrouble(message) ? 'possibleEmergency' : null;
}

/** In "my hands go numb, how cold is Ben Nevis?", the question is answered after the call to make. */
export const canAnswerBesideEmergency = (query, { main }) =>
  hasOwnAnswer(query) && query.intent !== 'pleasantry' && !hasToken(main, ['emergency', 'help']);
