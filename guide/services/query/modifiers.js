import { getHillList } from '../../../hills/services/hillTable';
import { toStandardWord } from '../vocabulary/standardWords';
import { hasToken, matchesClause, retypeToken, selectTokens } from './conditions';
import { applyCorrection } from './corrections';
import { applyAgainAsRepeat, applyIndefiniteRequest } from './impliedRequests';
import { isOptionalTerm } from './impliedTerms';
import {
  applyCompassSide,
  applyCountyTop,
  applyExcludedHill,
  applyFeatureFilter,
  applyFromTo,
  applyHillAsPlace,
  applyHillAsQualifier,
  applyIslandAsFilter,
  applyNameQualifier,
  applyRoundAsNear,
  applyTopsOfHill,
  isRepeatedName,
} from './placeModifiers';
import { RANKING_TYPES } from './tokenGroups';

const PARTITIVE_PATTERN = /\b(many|which|any) of the\b|^(out )?of the\b/;
const REACHING_WORDS = ['reach', 'hit', 'pass', 'to'];
const LIST_IDS_KNOWN_BY_SIZE = ['munros', 'corbetts', 'grahams', 'wainwrights'];
const NEGATED_VERBS = ['done', 'go', 'complete', 'walk'];

// Each turns two neighbouring tokens into one.
const PAIR_RULES = {
  'exclude list': (first, second) => retypeToken(second, 'excludedList'),
  'exclude area': (first, second) => retypeToken(second, 'excludedArea'),
  'exclude gearItem': (first, second) => retypeToken(second, 'excludedGearItem'),
  'until period': (first) => retypeToken(first, 'when'),
  'exclude repeat': (first) => retypeToken(first, 'new'),
  'not list': (first, second) => retypeToken(second, 'excludedList'),
  'not area': (first, second) => retypeToken(second, 'excludedArea'),
  'heightBound drop': (first) => retypeToken(first, 'dropBound'),
  'drop heightBound': (first, second) => retypeToken(second, 'dropBound'),
  'heightBound ascent': (first) => retypeToken(first, 'ascentBound'),
  'ascent heightBound': (first, second) => retypeToken(second, 'ascentBound'),
};

/** "Have I not done" becomes 'remaining'. A "no" that stands alone only rejects the last answer. */
function applyNegation(tokens) {
  const negation = tokens.find(({ type }) => type === 'not');
  if (!negation) {
    return tokens;
  }
  if (negation.text === 'no' && negation.start === 0) {
    return tokens.map((token) => (token === negation ? retypeToken(token, 'followUp') : token));
  }
  const nextToken = tokens
    .slice(tokens.indexOf(negation) + 1)
    .find(({ type }) => NEGATED_VERBS.includes(type) || !isOptionalTerm(type));
  // "The ones I haven't" leaves its verb out.
  if (!nextToken && toStandardWord(negation.text) === 'havent') {
    return tokens.map((token) => (token === negation ? retypeToken(token, 'remaining') : token));
  }
  return NEGATED_VERBS.includes(nextToken?.type)
    ? tokens
        .filter((token) => token !== negation)
        .map((token) => (token === nextToken ? retypeToken(token, 'remaining') : token))
        .concat(
          hasToken(tokens, ['period', 'season']) && hasToken(tokens, ['done'])
            ? [{ type: 'notInPeriod' }]
            : [],
        )
    : tokens;
}

function joinPairs(tokens) {
  const result = [];
  for (const token of tokens) {
    const previous = result.findLast(({ type }) => !isOptionalTerm(type));
    const joinPair = PAIR_RULES[`${previous?.type} ${token.type}`];
    if (joinPair) {
      result[result.indexOf(previous)] = joinPair(previous, token);
    } else {
      result.push(token);
    }
  }
  return result;
}

/** In "not in Knoydart or Fisherfield", both areas are excluded. */
function distributeExclusion(tokens) {
  const result = [];
  for (const token of tokens) {
    const excludedType = { area: 'excludedArea', list: 'excludedList' }[token.type];
    const [conjunction, previous] = result.filter(({ type }) => type !== 'plural').reverse();
    const isExcluded =
      excludedType && previous?.type === excludedType && ['and', 'or'].includes(conjunction.type);
    result.push(isExcluded ? retypeToken(token, excludedType) : token);
  }
  return result;
}

/** "Within 500 m" is a radius. No intent accepts "closest to 1000 m", which is not a minimum. */
function applyHeightPreposition(token, index, tokens) {
  if (token.type !== 'heightBound') {
    return token;
  }
  if (token.text.startsWith('within')) {
    return retypeToken(token, 'distanceBound');
  }
  const isTarget = token.previousWord === 'to' && hasToken(tokens, ['near']);
  return isTarget ? retypeToken(token, 'targetHeight') : token;
}

/** A final "before" adds nothing to "have I done it?". Beside a period, it selects repeats. */
function applyTrailingBefore(tokens) {
  if (toStandardWord(tokens.at(-1)?.text ?? '') !== 'before') {
    return tokens;
  }
  const selectsRepeats = hasToken(tokens, ['period']) && !hasToken(tokens, ['hill']);
  return [
    ...tokens.slice(0, -1),
    ...(selectsRepeats ? [retypeToken(tokens.at(-1), 'repeat')] : []),
  ];
}

/** With no other noun, "the 214" is the list of that size. */
function applyListSize(token, index, tokens) {
  const listId =
    token.type === 'number' &&
    ['the', 'all'].includes(token.previousWord) &&
    !hasToken(tokens, ['list', ...RANKING_TYPES]) &&
    LIST_IDS_KNOWN_BY_SIZE.find((id) => getHillList(id).hillCount === token.value);
  return listId ? { ...token, type: 'list', value: listId } : token;
}

/** "When did I reach 50 Munros?" asks for the 50th. */
function applyReachedCount(token, index, tokens) {
  const isReachedCount =
    token.type === 'number' &&
    REACHING_WORDS.includes(token.previousWord) &&
    hasToken(tokens, ['when', 'year', 'month', 'howLong']) &&
    hasToken(tokens, ['past']);
  return isReachedCount ? retypeToken(token, 'ordinal') : token;
}

/** "Have I done the highest Munro" ranks every Munro. "The highest Munro I have done" ranks the log. */
function applyRankingScope(tokens) {
  const [ranking] = selectTokens(tokens, RANKING_TYPES);
  const [subject] = selectTokens(tokens, ['me']);
  if (!ranking || !subject || hasToken(tokens, ['my', 'hill'])) {
    return tokens;
  }
  const isVerbObject =
    subject.start < ranking.start && !hasToken(tokens, ['which', 'location', 'how']);
  const isPartitive = matchesClause(tokens, PARTITIVE_PATTERN);
  const isRankedFirst =
    hasToken(tokens, ['done', 'remaining', 'haveI', 'past']) &&
    hasToken(tokens, ['list', 'hillNoun']) &&
    (isVerbObject || (isPartitive && hasToken(tokens, ['number'])));
  return isRankedFirst ? [...tokens, { type: 'rankedBeforeStatus' }] : tokens;
}

/** On a route, "the second day" is day 2. */
function applyOrdinalDay(tokens) {
  const index = tokens.findIndex(
    ({ type }, position) =>
      ['first', 'ordinal'].includes(type) && tokens[position + 1]?.text === 'day',
  );
  if (index < 0 || hasToken(tokens, ['past', 'haveI', 'period', 'out'])) {
    return tokens;
  }
  const routeDay = { ...tokens[index], type: 'routeDay', value: tokens[index].value ?? 1 };
  return [...tokens.slice(0, index), routeDay, ...tokens.slice(index + 2)];
}

const MODIFIERS = [
  applyOrdinalDay,
  applyCorrection,
  applyExcludedHill,
  applyIslandAsFilter,
  applyTopsOfHill,
  applyCountyTop,
  applyRankingScope,
  applyFromTo,
  applyCompassSide,
  applyNegation,
  joinPairs,
  distributeExclusion,
  applyTrailingBefore,
  applyAgainAsRepeat,
  applyIndefiniteRequest,
  (tokens) => tokens.map(applyListSize).map(applyReachedCount),
  (tokens) => tokens.filter((token, index) => !isRepeatedName(token, tokens[index + 1])),
  (tokens) => tokens.map(applyHillAsQualifier).flatMap(applyNameQualifier),
  (tokens) => tokens.map(applyHeightPreposition).map(applyRoundAsNear).map(applyFeatureFilter),
  (tokens) => tokens.flatMap(applyHillAsPlace),
];

/** Applies the rules that depend on word order. Everything after this ignores it. */
export const applyModifiers = (tokens) =>
  MODIFIERS.reduce((result, applyModifier) => applyModifier(result), tokens);
