import { createCircle } from '../vocabulary/areas';
import { toStandardWord } from '../vocabulary/standardWords';
import { isOptionalTerm } from './impliedTerms';

const MIN_HEIGHT_HINT_M = 300;
const NEGATED_VERBS = ['done', 'go', 'complete', 'walk'];

const retypeToken = (token, type) => ({ ...token, type });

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

/** Reads "Carn Dearg 1034 m" and "Ben More near Crianlarich" as names, and "within 500 m" as a radius. */
function applyNeighbours(token, index, tokens) {
  const types = [-1, 0, 1].map((offset) => tokens[index + offset]?.type).join(' ');
  if (types === 'hill heightBound impliedBound') {
    return [retypeToken(token, 'heightHint')];
  }
  if (types.startsWith('hill number') && token.value >= MIN_HEIGHT_HINT_M) {
    return [{ ...token, type: 'heightHint', value: { min: token.value } }];
  }
  if (token.type === 'heightBound' && token.text.startsWith('within')) {
    return [retypeToken(token, 'distanceBound')];
  }
  // "Have I done it before?" asks no more than "have I done it?".
  const isTrailingBefore = token.text === 'before' && index === tokens.length - 1;
  return types === 'hill near area' || isTrailingBefore ? [] : [token];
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

/** "List Munros on Mull" is a request, and not about lists. */
const applyOpeningVerb = (token) =>
  token.text === 'list' && token.start === 0 ? retypeToken(token, 'which') : token;

/** Applies the few rules that depend on word order. Everything after this ignores it. */
export const applyModifiers = (tokens) =>
  joinPairs(applyNegation(tokens))
    .map(applyHillAsQualifier)
    .flatMap(applyNeighbours)
    .flatMap(applyHillAsPlace)
    .map(applyOpeningVerb);
