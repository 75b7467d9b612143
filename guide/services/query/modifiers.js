import { getHillList } from '../../../hills/services/hillTable';
import { createCircle, createHalfPlane, findTown } from '../vocabulary/areas';
import { toStandardWord } from '../vocabulary/standardWords';
import { hasToken, selectTokens } from './conditions';
import { applyAgainAsRepeat, applyIndefiniteRequest } from './impliedRequests';
import { isOptionalTerm } from './impliedTerms';
import { RANKING_TYPES } from './tokenGroups';

const MIN_HEIGHT_HINT_M = 300;
const SUMMIT_FEATURES = ['trig point', 'cairn', 'shelter'];
const FIRST_NAME_TYPES = ['unknown', 'area', 'period', 'hillNoun'];
// Each is also a list or a word for a hill.
const FIRST_NAMES = ['ben', 'graham', 'fiona', 'donald', 'marilyn', 'ethel', 'murdo', 'clem'];
const PARTITIVE_PATTERN = /\b(many|which) of the\b/;
const REACHING_WORDS = ['reach', 'hit', 'pass', 'to'];
const LIST_IDS_KNOWN_BY_SIZE = ['munros', 'corbetts', 'grahams', 'wainwrights'];
const NEGATED_VERBS = ['done', 'go', 'complete', 'walk'];

const retypeToken = (token, type) => ({ ...token, type });

/** The position of a town, or of a hill with no namesake. */
function getTokenPoint(token) {
  const { center, countyKey, hills } = token?.value ?? {};
  if (countyKey) {
    return findTown(countyKey)?.center;
  }
  return hills?.length === 1 ? hills[0] : center;
}

// Each turns two neighbouring tokens into one.
const PAIR_RULES = {
  'exclude list': (first, second) => retypeToken(second, 'excludedList'),
  'exclude area': (first, second) => retypeToken(second, 'excludedArea'),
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

/** Reads "Carn Dearg 1034 m" and "Ben More near Crianlarich" as names. */
function applyNameQualifier(token, index, tokens) {
  const types = [-1, 0, 1].map((offset) => tokens[index + offset]?.type).join(' ');
  if (types === 'hill heightBound impliedBound') {
    return [retypeToken(token, 'heightHint')];
  }
  if (types.startsWith('hill number') && token.value >= MIN_HEIGHT_HINT_M) {
    return [{ ...token, type: 'heightHint', value: { min: token.value } }];
  }
  return types === 'hill near area' ? [] : [token];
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

/** "Round Seathwaite" is a place, and "my Munro round" a list. */
function applyRoundAsNear(token, index, tokens) {
  const isPreposition =
    token.text === 'round' &&
    ['area', 'hill'].includes(tokens[index + 1]?.type) &&
    tokens[index + 1].previousWord !== 'in';
  return isPreposition ? retypeToken(token, 'near') : token;
}

/** In a search, "with a trig point" is a filter. */
function applyFeatureFilter(token, index, tokens) {
  const featureName =
    token.type === 'feature' &&
    SUMMIT_FEATURES.find((name) => token.text.includes(name.split(' ')[0]));
  const isSearch =
    hasToken(tokens, ['near', 'list', 'plural', 'area', 'with']) &&
    !hasToken(tokens, ['hill', 'it']);
  if (!featureName || !isSearch) {
    return token;
  }
  const contains = (hill) => hill.feature.includes(featureName);
  return { ...token, type: 'area', value: { label: `with a ${featureName}`, contains } };
}

/** A final "before" adds nothing to "have I done it?". Beside a period, it selects repeats. */
function applyTrailingBefore(tokens) {
  if (tokens.at(-1)?.text !== 'before') {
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
    hasToken(tokens, ['when']) &&
    hasToken(tokens, ['past']);
  return isReachedCount ? retypeToken(token, 'ordinal') : token;
}

/** "The Ben Lawers Munros" are those around it, unless the name is a mountain of several summits. */
function applyHillAsPlace(token, index, tokens) {
  const [next, afterNext] = tokens.slice(index + 1);
  const isPlace =
    token.type === 'hill' &&
    next?.start === token.end &&
    afterNext?.type === 'plural' &&
    ['list', 'hillNoun'].includes(next.type);
  return isPlace && token.value.hills.length === 1 ? [token, { type: 'near' }] : [token];
}

/** In "Aonach Beag near Ben Nevis", the second hill only says which of its namesakes is meant. */
function applyHillAsQualifier(token, index, tokens) {
  const isQualifier =
    token.type === 'hill' &&
    tokens[index - 1]?.type === 'near' &&
    tokens[index - 2]?.value?.hills?.length > 1;
  return isQualifier && token.value.hills.length === 1
    ? { ...token, type: 'area', value: createCircle(token.value.hills[0]) }
    : token;
}

/** "North of Ullapool" is an area. After a named hill, "north of" asks for a direction. */
function applyCompassSide(tokens) {
  const index = tokens.findIndex(({ type }) => type === 'compassSide');
  if (index < 0) {
    return tokens;
  }
  const tokensBefore = tokens.slice(0, index);
  const [side, place, ...tokensAfter] = tokens.slice(index);
  if (hasToken(tokensBefore, ['hill'])) {
    return tokens.map((token) => (token === side ? retypeToken(side, 'compass') : token));
  }
  const point = getTokenPoint(place);
  if (!point) {
    return tokens;
  }
  const area = createHalfPlane(side.value, point);
  return [...tokensBefore, { ...place, type: 'area', value: area }, ...tokensAfter];
}

/** In "Blencathra Saddleback", the first name adds nothing to the second. */
function isRepeatedName(token, next) {
  return (
    token.type === 'hill' &&
    next?.type === 'hill' &&
    next.start === token.end &&
    next.value.hills.every((hill) => token.value.hills.includes(hill))
  );
}

/** "Snowdon to Tryfan" asks for the distance. */
function applyFromTo(tokens) {
  const [first, second, ...others] = tokens.filter(({ type }) => !isOptionalTerm(type));
  const isFromTo =
    others.length === 0 &&
    second?.previousWord === 'to' &&
    [first, second].every(({ type }) => ['hill', 'area'].includes(type));
  return isFromTo ? [...tokens, { type: 'distance' }] : tokens;
}

/** "List Munros on Mull" is a request, and not about lists. */
const applyOpeningVerb = (token) =>
  token.text === 'list' && token.start === 0 ? retypeToken(token, 'which') : token;

/** "Have I done the highest Munro" ranks every Munro. "The highest Munro I have done" ranks the log. */
function applyRankingScope(tokens) {
  const [ranking] = selectTokens(tokens, RANKING_TYPES);
  const [subject] = selectTokens(tokens, ['me']);
  if (!ranking || !subject || hasToken(tokens, ['my', 'hill'])) {
    return tokens;
  }
  const isVerbObject =
    subject.start < ranking.start && !hasToken(tokens, ['which', 'location', 'how']);
  const isPartitive = tokens.some(({ clause }) =>
    PARTITIVE_PATTERN.test(clause.typedWords.join(' ')),
  );
  const isRankedFirst =
    hasToken(tokens, ['done', 'remaining', 'haveI', 'past']) &&
    hasToken(tokens, ['list', 'hillNoun']) &&
    (isVerbObject || (isPartitive && hasToken(tokens, ['number'])));
  return isRankedFirst ? [...tokens, { type: 'rankedBeforeStatus' }] : tokens;
}

const MODIFIERS = [
  applyRankingScope,
  applyFromTo,
  applyCompassSide,
  applyNegation,
  joinPairs,
  applyTrailingBefore,
  applyAgainAsRepeat,
  applyIndefiniteRequest,
  (tokens) => tokens.map(applyListSize).map(applyReachedCount),
  (tokens) => tokens.filter((token, index) => !isRepeatedName(token, tokens[index + 1])),
  (tokens) => tokens.map(applyHillAsQualifier).flatMap(applyNameQualifier),
  (tokens) => tokens.map(applyHeightPreposition).map(applyRoundAsNear).map(applyFeatureFilter),
  (tokens) => tokens.flatMap(applyHillAsPlace).map(applyOpeningVerb),
];

/** Applies the rules that depend on word order. Everything after this ignores it. */
export const applyModifiers = (tokens) =>
  MODIFIERS.reduce((result, applyModifier) => applyModifier(result), tokens);

function isPersonName(token, nextToken) {
  if (token.previousWord === 'with') {
    return FIRST_NAMES.includes(token.text);
  }
  const isOneWord = /^[a-z]+$/.test(token.text);
  const isBeforeVerb = ['done', 'go'].includes(nextToken.type) && nextToken.start === token.end;
  if (token.type === 'list' && token.previousWord === 'whats') {
    return isBeforeVerb;
  }
  const isSubject =
    token.type === 'list'
      ? nextToken.type !== 'plural'
      : FIRST_NAME_TYPES.includes(token.type) && isBeforeVerb;
  return isSubject && isOneWord && ['has', 'did'].includes(token.previousWord);
}

/** In "has Graham done it", "with Fiona" and "did June climb it", the lists and the month are people. */
export const markPersonNames = (tokens) =>
  tokens.map((token, index) =>
    isPersonName(token, tokens[index + 1] ?? {})
      ? { ...token, type: 'topic', value: 'otherPerson' }
      : token,
  );
