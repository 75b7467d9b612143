import { MAX_QUESTION_LENGTH } from '../collections';
import { tokenize } from '../language/tokenize';
import { addDaysTo } from '../periods';
import { borrowFromAsides, splitAsides } from './asides';
import { buildQuery } from './buildQuery';
import { chooseHills, matchChoices } from './choices';
import { hasToken, omitTokens, selectTokens } from './conditions';
import { EMPTY_CONTEXT, listReadings, resolvePeriodShifts } from './followUps';
import { isOptionalTerm } from './impliedTerms';
import { applyModifiers } from './modifiers';

const PRESENT_TENSE_PATTERN =
  /^(im|ive|am|is|are|were|weve|has|have|hes|shes|its|cant|cannot|wont|isnt|someones)$/;
const LIST_INTENTS = ['progress', 'listOverview', 'listDefinition'];
const PLACEHOLDER_HILL = { type: 'hill', value: {} };

/** Any word of an emergency counts, unless it is in an aside about a time well past. */
function isEmergency({ main, asides }, today) {
  const isLongAgo = ({ clause }) =>
    selectTokens(asides, ['period']).some(
      (period) => period.clause === clause && period.value.past.to < addDaysTo(today, -2),
    );
  const isCallForHelp =
    hasToken(main, ['help']) && hasToken([...main, ...asides], ['unknown', 'topic']);
  return (
    isCallForHelp ||
    hasToken(main, ['emergency']) ||
    !selectTokens(asides, ['emergency']).every(isLongAgo)
  );
}

/** A statement about someone that was not understood, with no question or only "what do I do?". */
function mayBeEmergency(tokens) {
  const questionTokens = tokens.filter(({ clause }) => clause.kind === 'question');
  const isAboutPerson = selectTokens(tokens, ['topic']).some(
    ({ value }) => value === 'otherPerson',
  );
  const statementTokens = tokens.filter(
    ({ clause: { kind } }) => kind === 'statement' || (kind === 'fragment' && isAboutPerson),
  );
  const isPresentTense = ({ clause }) =>
    clause.typedWords.some((word) => PRESENT_TENSE_PATTERN.test(word));
  return (
    omitTokens(questionTokens, ['which', 'me', 'go', 'suggest', 'now']).length === 0 &&
    selectTokens(statementTokens, ['unknown', 'not', 'topic']).some(isPresentTense) &&
    !hasToken(statementTokens, ['list', 'period'])
  );
}

function selectFixedIntent(main, tokens) {
  if (mayBeEmergency(tokens)) {
    return 'possibleEmergency';
  }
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
  !query.has('hill', 'namedRoute', 'me', 'count', 'period', 'there') &&
  LIST_INTENTS.includes(query.intent);

function readQuestion({ main, asides }, context, today) {
  const ownTokens = borrowFromAsides(
    { main: resolvePeriodShifts(applyModifiers(main), context, today), asides },
    today,
  );
  // In "I was up Mont Blanc, how high is it?", "it" is not the hill of the last answer.
  const readings = listReadings(
    ownTokens,
    hasToken(asides, ['unknown', 'topic']) ? EMPTY_CONTEXT : context,
    today,
  );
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

/** @returns {import('./buildQuery').Query} always with an intent, if only 'notUnderstood' */
export function interpretQuestion(text, context, { database, today }) {
  const tokens = tokenize(text.slice(0, MAX_QUESTION_LENGTH), { database, today });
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
  const intent = selectFixedIntent(parts.main, tokens);
  return intent
    ? { ...buildQuery(parts.main, today), intent }
    : readQuestion(parts, context, today);
}
