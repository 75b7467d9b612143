import { addDaysTo } from '../periods';
import { DISTRESS_WORDS } from '../vocabulary/emergencyTerms';
import { splitOnSpaces } from '../vocabulary/phrases';
import { hasToken, matchesClause, selectTokens } from './conditions';

const MAX_INCIDENT_AGE_DAYS = 7;
// A bare day is not enough: in "he sat down and collapsed", "sat" reads as Saturday.
const HISTORICAL_PATTERN = /\b(last|ago|\d{4})\b/;
const MAX_NAME_WORD_COUNT = 2;
const MIN_UNREAD_WORD_COUNT = 2;
const LOOKUP_TERMS = splitOnSpaces(`list lists about count height gridRef highest lowest biggest
  best fastest percent progress plural records period top`);
// No report of an accident has one of these.
const STATISTICS_TERMS = splitOnSpaces(`count average longest shortest fastest biggest streak badges
  milestone undated summary coordinates notes`);
const ACCIDENT_TOPICS = ['avalanche', 'riverLevel', 'otherPerson'];
const SUBJECT_OR_VERB_PATTERN =
  /\b(i|im|ive|we|were|weve|us|my|our|hes|shes|its|is|are|has|have|was|cant|wont|isnt)\b/;
// A question with its verb in mid-clause, or a short follow-up such as "and my wife?".
const INDIRECT_QUESTION_PATTERN = /\b(did|have) (i|we)\b|^and( \w+){1,2}$/;
// Elsewhere, "fell" is a hill.
const FALL_PATTERN = /^fell (on|in|from|at|near|while|coming|going|badly|\d)/;
const ADVICE_REQUEST_PATTERN =
  /\b(what now|now what|what (to|(do|should|can|shall) (i|we|you)) do|get (down|off|out of)|way (down|off|out)|(move|leave|carry|give|keep) (him|her))\b/;

const BARE_ADVICE_PATTERN = /\b(what (do|should|shall) (i|we) do|what now)( now)?$/;

// A word inside a name, as in Dale Head, is not a token by itself.
const hasDistressWord = (tokens) =>
  tokens.some(({ text }) => DISTRESS_WORDS.has(text) || DISTRESS_WORDS.has(text.replace(/s$/, '')));

/** Any emergency term counts, unless it is in an aside dated more than a week ago. */
export function isEmergency({ main, asides }, today) {
  const earliestDay = addDaysTo(today, -MAX_INCIDENT_AGE_DAYS);
  const isHistorical = ({ clause }) =>
    selectTokens(asides, ['period']).some(
      (period) =>
        period.clause === clause &&
        HISTORICAL_PATTERN.test(period.text) &&
        period.value.past.to < earliestDay,
    );
  return (
    hasToken(main, ['emergency']) ||
    matchesClause([...main, ...asides], FALL_PATTERN) ||
    !selectTokens(asides, ['emergency']).every(isHistorical)
  );
}

const hasAccidentTopic = (tokens) =>
  selectTokens(tokens, ['topic']).some(({ value }) => ACCIDENT_TOPICS.includes(value));

/** Unread words about someone else, in a message that asks nothing about a log. */
const describesAnotherPerson = (tokens) =>
  tokens.some(({ value, text }) => value === 'otherPerson' && !text.startsWith('who')) &&
  selectTokens(tokens, ['unknown']).length >= MIN_UNREAD_WORD_COUNT &&
  !hasToken(tokens, ['list', 'count', 'first', 'height', 'higher', 'haveI']);

/** A search typed as keywords: an unknown name, or a subject such as "campsites near Keswick". */
function isKeywordSearch(tokens) {
  if (
    matchesClause(tokens, SUBJECT_OR_VERB_PATTERN) ||
    (hasAccidentTopic(tokens) && !matchesClause(tokens, /\bforecast\b/))
  ) {
    return false;
  }
  return (
    !hasToken(tokens, ['unknown']) ||
    hasToken(tokens, ['topic']) ||
    hasToken(tokens, LOOKUP_TERMS) ||
    (tokens.at(-1).end <= MAX_NAME_WORD_COUNT && selectTokens(tokens, ['unknown']).length === 1)
  );
}

/**
 * For text that the guide cannot answer. No vocabulary lists every accident, so any statement is
 * treated as one unless it is clearly a search.
 */
export function mayBeEmergency(tokens) {
  if (
    hasDistressWord(tokens) ||
    describesAnotherPerson(tokens) ||
    matchesClause(tokens, ADVICE_REQUEST_PATTERN)
  ) {
    return true;
  }
  const hasQuestion =
    tokens.some(({ clause }) => clause.kind === 'question') ||
    matchesClause(tokens, INDIRECT_QUESTION_PATTERN);
  const isAboutList =
    hasToken(tokens, ['list']) &&
    hasToken(tokens, ['plural', 'remaining', 'suggest', 'done', 'stillNeeded']) &&
    !hasAccidentTopic(tokens);
  const isLookup = hasQuestion || isAboutList || hasToken(tokens, STATISTICS_TERMS);
  return !isLookup && !isKeywordSearch(tokens);
}

/** "What should I do?" names no hill, list or day, so it may follow an accident. */
const isBareAdviceRequest = (main) =>
  matchesClause(main, BARE_ADVICE_PATTERN) && !hasToken(main, ['list', 'hillNoun', 'period']);

/** "We are freezing" and "it's getting dark" state trouble, although they name only the weather. */
function statesExposure(tokens) {
  return (
    !tokens.some(({ clause }) => clause.kind === 'question') &&
    !matchesClause(tokens, /\b(will|would|can|should) (i|we|it)\b/) &&
    hasToken(tokens, ['temperature', 'wind', 'thunder', 'sunset']) &&
    matchesClause(tokens, /\b(im|i am|we are|were|us|its|it is)\b/)
  );
}

/** For a message whose question can be answered: true if the rest of it may report trouble. */
export const mayReportTrouble = ({ tokens, main, asides }) =>
  isBareAdviceRequest(main) ||
  statesExposure(tokens) ||
  (hasDistressWord(asides) && !hasToken(main, ['list', 'haveI', 'past', ...STATISTICS_TERMS]));
