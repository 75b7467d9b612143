import { groupBy } from '../../../common/arrays';
import { getListHills } from '../../../hills/services/hillTable';
import { createSmallHillBound } from '../language/quantities';
import { splitOnSpaces } from '../vocabulary/phrases';
import { isRestriction } from './asides';
import { hasToken, selectTokens } from './conditions';
import { isOptionalTerm } from './impliedTerms';
import { FIELDS, NOUNS, SUBJECTS } from './tokenGroups';

// A question that is not understood whole is read again with words left out, but only those whose
// position shows that they restrict nothing. The reply names them.

const MAX_SKIPPED_WORD_COUNT = 1;
const MIN_REMARK_WORD_COUNT = 3;
const OPINION_TOPICS = ['difficulty', 'judgement'];
const UNREAD_TYPES = ['unknown', 'topic'];
const WORDS_BEFORE_VERBS = splitOnSpaces('i we ive weve');
const WORDS_BEFORE_NOUNS = new Set(
  splitOnSpaces(`the a an my our any many much which what whats most more in on at with without by for
    from of near to than via up and or not has did per first last each get find see buy there`),
);
/** Words that also occur in idioms, as "out" does in "read it out". */
const IDIOM_PATTERN =
  /^(out|back|down|home|good|nice|should|round|list|work|used|want|try|details|info|.* about)$/;
/** "… for the route card". */
const PURPOSE_PATTERN = / for (the|my|a|our|little|tired|old) .+$/;
/** "… that I should warn the group about". */
const REMARK_PATTERN =
  / (that|when|so|if|as|once) (i|we|im) .+$| (i|we) (can|could|should|need) .+$/;
const EASY_PATTERN = /^(easy|gentle|chill)$/;
/** Intents that report on one named subject, and so have no filter to lose. */
const SINGLE_SUBJECT_INTENTS = splitOnSpaces(
  'forecast forecastBestDay daylight routeSchedule routeEfforts hillCompare reports milestone',
);

const quoteTokens = (tokens) => tokens.map(({ text }) => text);

function moveToAsides({ main, asides }, clauses) {
  const isMoved = (token) => clauses.includes(token.clause);
  return {
    main: main.filter((token) => !isMoved(token)),
    asides: [...asides, ...main.filter(isMoved)],
    skippedTexts: clauses.map(({ text }) => text),
  };
}

/** Sets aside each clause with unread words, if a question is left. */
function omitUnreadClauses(parts) {
  const clauses = [...groupBy(parts.main, ({ clause }) => clause)]
    .filter(([clause]) => clause.typedWords.length >= MIN_REMARK_WORD_COUNT)
    .filter(
      ([clause, tokens]) =>
        hasToken(tokens, clause.endsSentence ? UNREAD_TYPES : ['unknown']) &&
        !isRestriction(tokens),
    )
    .map(([clause]) => clause);
  const reduced = moveToAsides(parts, clauses);
  return reduced.main.some(
    ({ type, clause }) =>
      !isOptionalTerm(type) &&
      (clause.kind === 'question' ||
        (clause.start === 0 && [...NOUNS, ...SUBJECTS].includes(type))),
  )
    ? reduced
    : { ...parts, skippedTexts: [] };
}

/** In "how many hills did I smash", the unknown word can only be the verb. */
function readUnknownVerbs(parts) {
  const verbs = selectTokens(parts.main, ['unknown']);
  const isOnlyVerb =
    verbs.length === 1 &&
    WORDS_BEFORE_VERBS.includes(verbs[0].previousWord) &&
    !hasToken(parts.main, ['done', 'go']);
  if (!isOnlyVerb || !hasToken(parts.main, ['list', 'hillNoun', 'distanceUnit'])) {
    return parts;
  }
  const type = hasToken(parts.main, ['haveI']) ? 'done' : 'go';
  return {
    ...parts,
    main: parts.main.map((token) => (token === verbs[0] ? { ...token, type } : token)),
    skippedTexts: [...parts.skippedTexts, ...quoteTokens(verbs)],
  };
}

function omitFromMain(parts, tokens) {
  return {
    ...parts,
    main: parts.main.filter((token) => !tokens.includes(token)),
    skippedTexts: [...parts.skippedTexts, ...quoteTokens(selectTokens(tokens, UNREAD_TYPES))],
  };
}

/** No grades are held, so "an easy hill" is read as a low one, which the reply states. */
function replaceEasyWithLow(parts) {
  const easyTokens = parts.main.filter(({ text }) => EASY_PATTERN.test(text));
  const reduced = omitFromMain(parts, easyTokens);
  const needsBound = easyTokens.length > 0 && !hasToken(parts.main, ['heightBound', ...SUBJECTS]);
  return needsBound
    ? { ...reduced, main: [...reduced.main, { ...easyTokens[0], ...createSmallHillBound()[0] }] }
    : reduced;
}

export const hasOpinionTopic = (tokens) =>
  tokens.some(({ value }) => OPINION_TOPICS.includes(value));

/** The only answer that may be given to a request for something easy, or for children. */
function suggestsLowHills({ intent, listIds, bounds }) {
  const maxHeightM = bounds.height?.max;
  return (
    ['nextHill', 'hillsNear'].includes(intent) &&
    maxHeightM <= createSmallHillBound()[0].value.limit &&
    listIds.every((listId) => getListHills(listId).some(({ heightM }) => heightM < maxHeightM))
  );
}

function mayBeNoun(token, tokens) {
  const next = tokens.find(({ start }) => start === token.end);
  return (
    token.start === 0 ||
    WORDS_BEFORE_NOUNS.has(token.previousWord) ||
    [...NOUNS, ...SUBJECTS].includes(next?.type)
  );
}

/** The tokens that `pattern` captures at the end of the question, if they hold an unread word and no subject. */
function listEndingTokens(tokens, pattern) {
  const { clause } = tokens.at(-1);
  const [ending = ''] = pattern.exec(clause.text) ?? [];
  const endingStart = clause.start + clause.typedWords.length - ending.trim().split(' ').length;
  const endingTokens = ending ? tokens.filter(({ start }) => start >= endingStart) : [];
  const hasSubject =
    hasToken(endingTokens, [...SUBJECTS, 'period', 'area']) ||
    endingTokens.some(({ value }) => value === 'otherPerson');
  return hasToken(endingTokens, UNREAD_TYPES) && !hasSubject ? endingTokens : [];
}

function listSkippableTokens(tokens) {
  const remarkTokens = listEndingTokens(tokens, REMARK_PATTERN);
  const words = selectTokens(tokens, ['unknown']).filter(
    (token) =>
      token.clause.kind === 'question' &&
      !mayBeNoun(token, tokens) &&
      !remarkTokens.includes(token),
  );
  return words.length > MAX_SKIPPED_WORD_COUNT ? [] : [...words, ...remarkTokens];
}

const reportsOnOneSubject = (query) =>
  (SINGLE_SUBJECT_INTENTS.includes(query.intent) &&
    (query.intent !== 'forecast' || query.has('weather'))) ||
  (['hillFacts', 'routeFacts'].includes(query.intent) &&
    query.has(...FIELDS) &&
    !query.has('location'));

/**
 * @param {{ main: object[], asides: object[] }} parts
 * @param {(parts: object) => ?object} readParts returns the query, or null if it is not understood
 * @returns {?object} the first query that a relaxation gives, with its `skippedTexts`
 */
export function findRelaxedQuery(parts, readParts) {
  if (parts.main.length === 0) {
    return null;
  }
  const base = readUnknownVerbs(omitUnreadClauses(parts));
  const skippableTokens = hasToken(base.main, [...SUBJECTS, 'daylight', 'reports', 'milestone'])
    ? listSkippableTokens(base.main)
    : [];
  const candidates = [
    { parts: base, isAccepted: () => true },
    {
      parts: omitFromMain(base, listEndingTokens(base.main, PURPOSE_PATTERN)),
      isAccepted: (query) =>
        query.has('logged', 'nearest', 'heightBound', 'highest', 'count', 'namedRoute') ||
        (query.has('list') && query.has('area') && !query.has('suggest')) ||
        (query.has(...SUBJECTS) && reportsOnOneSubject(query)),
    },
    { parts: omitFromMain(base, skippableTokens), isAccepted: reportsOnOneSubject },
    {
      parts: replaceEasyWithLow(base),
      isAccepted: suggestsLowHills,
    },
    ...base.main
      .filter(({ text }) => IDIOM_PATTERN.test(text))
      .map((token) => ({
        parts: omitFromMain(base, [token]),
        isAccepted: (query) =>
          query.has(...FIELDS, 'count', 'reports', 'weather', 'gear', 'daylight'),
      })),
  ];
  for (const candidate of candidates) {
    const query = readParts(candidate.parts);
    if (
      query &&
      candidate.isAccepted(query) &&
      (!hasOpinionTopic(parts.main) || suggestsLowHills(query))
    ) {
      return { ...query, skippedTexts: candidate.parts.skippedTexts };
    }
  }
  return null;
}
