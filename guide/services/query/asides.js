import { groupBy } from '../../../common/arrays';
import { buildQuery } from './buildQuery';
import { hasToken, omitTokens, selectTokens } from './conditions';
import { isOptionalTerm } from './impliedTerms';
import { statesPosition } from './statedPosition';
import { NOUNS, SUBJECTS } from './tokenGroups';

const RESTRICTION_PATTERN =
  /^(in(?! case)|on|at|with|without|by|for(?! (the|my|our|a) )|from|since(?! (i|im|we) )|before|after|during|not|only|except|excluding|ignoring|including|counting|using|leaving|setting|starting|if|when|while)\b/;
const MIN_SENTENCE_WORD_COUNT = 6;
const PLACE_TYPES = ['hill', 'namedRoute', 'area', 'here'];
const WHERE_AND_WHEN = ['hill', 'namedRoute', 'area', 'period', 'clock', 'dayPart'];

/** What an aside may add to each intent. "Next week" changes a forecast, but not a height. */
const INHERITED_TYPES_BY_INTENT = {
  forecast: WHERE_AND_WHEN,
  forecastBestDay: ['period'],
  forecastBestHill: ['area', 'period'],
  daylight: ['hill', 'area', 'period'],
  routeSchedule: WHERE_AND_WHEN,
  reports: ['hill', 'namedRoute', 'area'],
  hillSearch: ['area', 'list'],
  hillsNear: ['hill', 'area', 'list', 'heightBound'],
  nextHill: ['durationBound', 'area', 'list', 'heightBound'],
  findWalks: ['durationBound', 'hill', 'area', 'list'],
  savedRoutes: ['durationBound'],
  progress: ['list'],
  totals: ['list'],
  nthAscent: ['list'],
  listProjection: ['list'],
  milestone: ['list'],
};

const hasRequiredTerm = (tokens) => tokens.some(({ type }) => !isOptionalTerm(type));

/** True for a clause such as "not counting repeats", which narrows the question. */
export const isRestriction = (clauseTokens) =>
  RESTRICTION_PATTERN.test(clauseTokens[0].clause.text) ||
  hasToken(clauseTokens.slice(0, 2), ['exclude', 'followUp']);

const isPurpose = (clauseTokens) =>
  clauseTokens[0].clause.typedWords[0] === 'for' &&
  !clauseTokens.some(({ value }) => value === 'otherPerson');

function isPartOfQuestion(clauseTokens, isEarlierSentence) {
  // In "I've done how many?", the statement is the question's own verb.
  const isOwnVerb =
    hasToken(clauseTokens, ['done', 'remaining', 'haveI']) &&
    !hasRequiredTerm(omitTokens(clauseTokens, ['done', 'remaining']));
  return (
    clauseTokens[0].clause.kind === 'question' ||
    (isOwnVerb && !isEarlierSentence) ||
    (isRestriction(clauseTokens) && !isEarlierSentence)
  );
}

function isAside(clauseTokens, questionStart) {
  const { clause, start } = clauseTokens[0];
  const isEarlierSentence = clause.endsSentence && start < questionStart;
  if (isPartOfQuestion(clauseTokens, isEarlierSentence)) {
    return false;
  }
  const hasUnreadWords = hasToken(clauseTokens, ['unknown', 'topic']);
  if (clause.kind === 'statement') {
    // In "which is lighter, my winter kit or my camping kit?", the statement holds the choices.
    return hasUnreadWords || start <= questionStart || !hasToken(clauseTokens, ['or']);
  }
  return hasUnreadWords
    ? start < questionStart || isPurpose(clauseTokens)
    : isEarlierSentence && clause.typedWords.length >= MIN_SENTENCE_WORD_COUNT;
}

const isQuestion = (tokens) =>
  hasRequiredTerm(tokens) ||
  hasToken(tokens, ['haveI', 'it', 'then', 'them']) ||
  (hasToken(tokens, ['past']) && hasToken(tokens, ['go']));

/** Separates the question from the chat around it, such as "I am off to Mayo next week". */
export function splitAsides(tokens) {
  const questionStart = tokens.find(({ clause }) => clause.kind === 'question')?.start ?? 0;
  const asides = [...groupBy(tokens, ({ clause }) => clause).values()]
    .filter((group) => statesPosition(group) || isAside(group, questionStart))
    .flat();
  const main = tokens.filter((token) => !asides.includes(token));
  // In "my first Munro, and when?", the statement is the subject of the question.
  const isSubjectInAside =
    !hasRequiredTerm(omitTokens(main, ['when', 'location'])) &&
    !hasToken(main, ['me', 'them']) &&
    (hasToken(asides, ['daylight']) ||
      !(
        (hasToken(main, ['it']) && hasToken(asides, SUBJECTS)) ||
        hasToken(asides, ['unknown', 'topic'])
      ));
  return isQuestion(main) && !isSubjectInAside ? { main, asides } : { main: tokens, asides: [] };
}

function listConflictingTypes(type) {
  if (type === 'list') {
    return ['list', 'hillNoun', 'walk', 'distance', 'ascent', 'distanceUnit', 'days'];
  }
  return PLACE_TYPES.includes(type) ? PLACE_TYPES : [type];
}

/** "What did I climb?" and "how many so far?" take the dates that the message has just given. */
function refersToAsidePeriod(main) {
  const isSimplePast =
    main.some(({ text }) => /^did\b/.test(text)) &&
    !hasToken(main, [...SUBJECTS, 'first', 'last', 'ordinal', 'when', 'it']);
  return (
    hasToken(main, ['then']) ||
    isSimplePast ||
    (hasToken(main, ['total']) && !hasToken(main, ['me', ...NOUNS]))
  );
}

function listReferencedTypes(main, today) {
  const isIncomplete = !buildQuery(main, today).intent;
  // In "we were on Cat Bells, when did I last go up?", the verb has no object.
  const lacksObject =
    hasToken(main, ['first', 'last', 'times']) && !hasToken(main, [...NOUNS, 'walk', 'out', 'day']);
  const needsSubject = isIncomplete || lacksObject || hasToken(main, ['it', 'them']);
  return [
    ...(needsSubject ? SUBJECTS : []),
    ...(hasToken(main, ['there', 'them']) ? ['area'] : []),

    ...(isIncomplete || hasToken(main, ['them']) ? ['list'] : []),
    ...(isIncomplete ? ['durationBound'] : []),
    ...(refersToAsidePeriod(main) ? ['period'] : []),
  ];
}

/** Adds what the question leaves to its asides: the hill behind "it", or the day of a forecast. */
export function inheritFromAsides({ main, asides }, today) {
  function inheritType(tokens, type) {
    const extended = [
      ...tokens,
      ...selectTokens(asides, [type]).slice(0, type === 'period' ? 1 : undefined),
    ];
    const isNeeded =
      extended.length > tokens.length && !hasToken(tokens, listConflictingTypes(type));
    return isNeeded && buildQuery(extended, today).intent ? extended : tokens;
  }
  if (asides.length === 0) {
    return main;
  }
  // "Is there one on top?"
  const features =
    hasToken(main, ['existential']) && !hasRequiredTerm(omitTokens(main, ['hillNoun']))
      ? selectTokens(asides, ['feature'])
      : [];
  const referenced = listReferencedTypes(main, today).reduce(inheritType, [...main, ...features]);
  const { intent } = buildQuery(referenced, today);
  // A time of day in an aside belongs to the aside's own day.
  const ownTypes = [
    ...(hasToken(main, ['period']) ? ['clock', 'dayPart'] : []),
    ...(hasToken(main, ['total']) ? ['area'] : []),
  ];
  return (INHERITED_TYPES_BY_INTENT[intent] ?? [])
    .filter((type) => !ownTypes.includes(type))
    .reduce(inheritType, referenced);
}
