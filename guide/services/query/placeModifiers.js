import { createCircle, createHalfPlane, findTown } from '../vocabulary/areas';
import { getLexicon } from '../vocabulary/lexicon';
import { hasToken, retypeToken, selectTokens } from './conditions';
import { isOptionalTerm } from './impliedTerms';
import { RANKING_TYPES } from './tokenGroups';

const MASSIF_RADIUS_M = 4000;
const MIN_HEIGHT_HINT_M = 300;
const SUMMIT_FEATURES = ['trig point', 'cairn', 'shelter'];

/** The position of a town, or of a hill with no namesake. */
function getTokenPoint(token) {
  const { center, countyKey, hills } = token?.value ?? {};
  if (countyKey) {
    return findTown(countyKey)?.center;
  }
  return hills?.length === 1 ? hills[0] : center;
}

/** Reads "Carn Dearg 1034 m" and "Ben More near Crianlarich" as names. */
export function applyNameQualifier(token, index, tokens) {
  const types = [-1, 0, 1].map((offset) => tokens[index + offset]?.type).join(' ');
  if (types === 'hill heightBound impliedBound') {
    return [retypeToken(token, 'heightHint')];
  }
  if (types.startsWith('hill number') && token.value >= MIN_HEIGHT_HINT_M) {
    return [{ ...token, type: 'heightHint', value: { min: token.value } }];
  }
  return types === 'hill near area' ? [] : [token];
}

/** "Round Seathwaite" is a place, and "my Munro round" a list. */
export function applyRoundAsNear(token, index, tokens) {
  const isPreposition =
    token.text === 'round' &&
    ['area', 'hill'].includes(tokens[index + 1]?.type) &&
    tokens[index + 1].previousWord !== 'in';
  return isPreposition ? retypeToken(token, 'near') : token;
}

/** In a search, "with a trig point" is a filter. */
export function applyFeatureFilter(token, index, tokens) {
  const featureName =
    token.type === 'feature' &&
    SUMMIT_FEATURES.find((name) => token.text.includes(name.split(' ')[0]));
  const isSearch =
    hasToken(tokens, ['near', 'list', 'plural', 'area', 'with', 'done']) &&
    !hasToken(tokens, ['hill', 'it']);
  if (!featureName || !isSearch) {
    return token;
  }
  const contains = (hill) => hill.feature.includes(featureName.split(' ')[0]);
  return {
    ...token,
    type: 'area',
    value: { label: `with a ${featureName}`, contains, isFilter: true },
  };
}

/** "The Ben Lawers Munros" are those around it, unless the name is a mountain of several summits. */
export function applyHillAsPlace(token, index, tokens) {
  const [next, afterNext] = tokens.slice(index + 1);
  const isPlace =
    token.type === 'hill' &&
    next?.start === token.end &&
    afterNext?.type === 'plural' &&
    ['list', 'hillNoun'].includes(next.type);
  return isPlace && token.value.hills.length === 1 ? [token, { type: 'near' }] : [token];
}

/** In "Aonach Beag near Ben Nevis", the second hill only says which of its namesakes is meant. */
export function applyHillAsQualifier(token, index, tokens) {
  const isQualifier =
    token.type === 'hill' &&
    tokens[index - 1]?.type === 'near' &&
    tokens[index - 2]?.value?.hills?.length > 1;
  return isQualifier && token.value.hills.length === 1
    ? { ...token, type: 'area', value: createCircle(token.value.hills[0]) }
    : token;
}

/** "North of Ullapool" is an area. After a named hill, "north of" asks for a direction. */
export function applyCompassSide(tokens) {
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
export function isRepeatedName(token, next) {
  return (
    token.type === 'hill' &&
    next?.type === 'hill' &&
    next.start === token.end &&
    next.value.hills.every((hill) => token.value.hills.includes(hill))
  );
}

/** "Snowdon to Tryfan" asks for the distance. */
export function applyFromTo(tokens) {
  const [first, second, ...others] = tokens.filter(({ type }) => !isOptionalTerm(type));
  const isFromTo =
    others.length === 0 &&
    second?.previousWord === 'to' &&
    [first, second].every(({ type }) => ['hill', 'area'].includes(type));
  return isFromTo ? [...tokens, { type: 'distance' }] : tokens;
}

/** In "island Munros", "island" is a filter and not a question on where a hill is. */
export function applyIslandAsFilter(tokens) {
  const index = tokens.findIndex(({ type, text }) => type === 'region' && text === 'island');
  if (
    !['list', 'hillNoun'].includes(tokens[index + 1]?.type) ||
    tokens[index + 1].start !== tokens[index]?.end
  ) {
    return tokens;
  }
  const [area] = getLexicon().tokensByPhrase.get('islands');
  return [...tokens.slice(0, index - 1), { ...tokens[index], ...area }, ...tokens.slice(index + 1)];
}

/** "The Munro Tops of Beinn Eighe" are those around it. */
export function applyTopsOfHill(tokens) {
  const [list] = selectTokens(tokens, ['list']);
  const [hill] = selectTokens(tokens, ['hill']);
  const isTopsOfHill =
    list?.value.endsWith('-tops') &&
    list.text.endsWith('s') &&
    ['of', 'on'].includes(hill?.previousWord) &&
    hill.start === list.end + 1;
  return isTopsOfHill
    ? [...tokens, { type: 'near' }, { type: 'distanceBound', value: { max: MASSIF_RADIUS_M } }]
    : tokens;
}

/** "The county top of Wicklow" is its highest hill. The list holds only historic counties' tops. */
export function applyCountyTop(tokens) {
  const isTopOfCounty =
    selectTokens(tokens, ['list']).some(({ text }) => text.endsWith('county top')) &&
    selectTokens(tokens, ['area']).some(({ value }) => value.countyKey) &&
    !hasToken(tokens, ['near', 'lowest', 'highest', 'hill']);
  const highestHill = [{ type: 'highest' }, { type: 'hillNoun' }];
  return isTopOfCounty
    ? tokens.flatMap((token) =>
        token.type === 'list' ? highestHill.map((part) => ({ ...token, ...part })) : [token],
      )
    : tokens;
}

/** "The highest after Ben Nevis" ranks the other hills. */
export function applyExcludedHill(tokens) {
  const index = tokens.findIndex(
    ({ type }, position) =>
      ['after', 'exclude'].includes(type) && tokens[position + 1]?.type === 'hill',
  );
  if (
    index < 0 ||
    !(hasToken(tokens, [...RANKING_TYPES, 'most']) || tokens[index].type === 'exclude')
  ) {
    return tokens;
  }
  const { hills } = tokens[index + 1].value;
  const value = { label: `called ${hills[0].name}`, contains: (hill) => hills.includes(hill) };
  return [
    ...tokens.slice(0, index),
    { ...tokens[index], type: 'excludedArea', value },
    ...tokens.slice(index + 2),
  ];
}
