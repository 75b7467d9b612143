import { listAdjacentAscentReadings } from './adjacentAscents';
import { createHillToken, hasToken, omitTokens, selectTokens } from './conditions';
import { countParts } from './fragments';
import { isOptionalTerm } from './impliedTerms';
import { MEASURE_TERMS } from './termGroups';
import { FIELDS, NOUNS, PAIR_COMPARISONS, parseTypes, PLACES, SUBJECTS } from './tokenGroups';

const DAY_INTENTS = parseTypes(
  'record fastestWalk walkTimeRecord walkList noteSearch totals hillSearch',
);
const DAY_DETAIL_TYPES = parseTypes(
  `${MEASURE_TERMS} when clockTime location count howMuch hillNoun list notes speed done start complete back walk out new about summary together`,
);
const ROUTE_INTENTS = parseTypes('routeFacts routeSchedule routeEfforts');

/** After a question on each of two hills, "which is higher?" compares them. */
function listPairReadings(tokens, { focusTokens, earlierFocusTokens }) {
  const hillTokens = selectTokens([...earlierFocusTokens, ...focusTokens], ['hill']);
  const isPair =
    selectTokens(focusTokens, ['hill']).length === 1 &&
    hillTokens.length === 2 &&
    hillTokens[0].value.hills[0] !== hillTokens[1].value.hills[0];
  const refersToPair =
    (hasToken(tokens, PAIR_COMPARISONS) || tokens.some(({ text }) => text?.endsWith('apart'))) &&
    !hasToken(tokens, [...PLACES, ...NOUNS, 'it', 'any', 'period']);
  return isPair && refersToPair ? [[...hillTokens, ...tokens]] : [];
}

/** "Was that more than 2023?" compares the last question's period, by the same measure. */
function listPeriodPairReadings(tokens, previousTokens) {
  const isComparison =
    hasToken(tokens, ['more', 'fewer', 'compare']) &&
    [tokens, previousTokens].every((side) => selectTokens(side, ['period']).length === 1) &&
    !hasToken(tokens, [...NOUNS, ...FIELDS, ...SUBJECTS, 'me']);
  return isComparison ? [[...previousTokens, ...tokens]] : [];
}

/** After "2026" and "and 2025?", "what's the difference?" compares the two. */
function listEarlierPeriodReadings(tokens, { tokens: previousTokens, earlierTokens = [] }) {
  const isComparison =
    hasToken(tokens, ['compare', 'more', 'fewer']) &&
    countParts(tokens) === 1 &&
    [earlierTokens, previousTokens].every((side) => selectTokens(side, ['period']).length === 1);
  return isComparison
    ? [
        [
          ...selectTokens(earlierTokens, ['period']),
          ...omitTokens(previousTokens, ['and']),
          ...tokens,
        ],
      ]
    : [];
}

/** After a choice between namesakes, "and the other one?" asks the same of the rest. */
function listNamesakeReadings(tokens, previousTokens) {
  const chosenToken = previousTokens.find(({ value }) => value?.chosenHills);
  if (!chosenToken || !hasToken(tokens, ['other']) || countParts(tokens) > 1) {
    return [];
  }
  const { hills, chosenHills } = chosenToken.value;
  const value = { hills: hills.filter((hill) => !chosenHills.includes(hill)) };
  return [previousTokens.map((token) => (token === chosenToken ? { ...token, value } : token))];
}

const asksForDayDetail = (tokens) =>
  (hasToken(tokens, ['it', 'them', 'then', 'past']) || !hasToken(tokens, ['me', 'total'])) &&
  hasToken(tokens, [...DAY_DETAIL_TYPES, 'them']) &&
  !tokens.some(({ text }) => text === 'number of') &&
  hasToken(tokens, parseTypes('it them then past which when location count howMuch howLong')) &&
  omitTokens(tokens, DAY_DETAIL_TYPES).every(({ type }) => isOptionalTerm(type));

/** After "my longest walk", "where was that?" and "name them" ask about that day. */
function listSameDayReadings(tokens, { intent, focusTokens, tokens: previousTokens }) {
  const period = selectTokens(focusTokens, ['period']);
  if (!DAY_INTENTS.includes(intent) || period.length === 0 || !asksForDayDetail(tokens)) {
    return [];
  }
  const namesHills = hasToken(tokens, ['them']) && !hasToken(tokens, NOUNS);
  const noun = namesHills ? selectTokens(previousTokens, ['list', 'hillNoun', 'new']) : [];
  return [[...period, ...noun, { type: 'logged' }, ...tokens]];
}

/** After a route's summits, "are any new?" and "how many are Munros?" stay on the route. */
function listRouteHillReadings(tokens, { intent, focusTokens }) {
  const isAboutSummits =
    ROUTE_INTENTS.includes(intent) &&
    (hasToken(tokens, ['them', 'any', 'routeDay']) ||
      omitTokens(tokens, ['which', 'hillNoun', 'plural']).length === 0) &&
    !hasToken(tokens, [...SUBJECTS, 'area', 'near', 'route', 'walk']);
  return isAboutSummits ? [[...selectTokens(focusTokens, ['namedRoute']), ...tokens]] : [];
}

/** After "hills last month", "how far did I walk?" is in the past tense of that month. */
function listSamePeriodReadings(tokens, { intent, tokens: previousTokens }) {
  const isSamePeriod =
    ['totals', 'hillSearch', 'walkList'].includes(intent) &&
    selectTokens(previousTokens, ['period']).length === 1 &&
    tokens.some(({ text }) => text === 'did') &&
    hasToken(tokens, parseTypes(`${MEASURE_TERMS} count howMuch`)) &&
    !hasToken(tokens, [...SUBJECTS, ...parseTypes('period season total first last area it')]);
  return isSamePeriod ? [[...tokens, ...selectTokens(previousTokens, ['period'])]] : [];
}

/** After "my 100th", "and 150?" is an ordinal too. */
function listOrdinalReadings(tokens, previousTokens) {
  const [number] = selectTokens(tokens, ['number']);
  return number && countParts(tokens) === 1 && hasToken(previousTokens, ['ordinal'])
    ? [[...omitTokens(previousTokens, ['ordinal']), { ...number, type: 'ordinal' }]]
    : [];
}

/** After one gear list, "is that more than my other list?" compares them. */
function listGearPairReadings(tokens, { focusTokens }) {
  const isComparison =
    hasToken(tokens, ['gearList']) &&
    hasToken(tokens, ['it']) &&
    hasToken(tokens, parseTypes('more fewer compare heaviest lightest'));
  return isComparison ? [[...selectTokens(focusTokens, ['gearList']), ...tokens]] : [];
}

/** After "which list am I closest to finishing?", "what's left on it?" is about that list. */
function listFocusListReadings(tokens, { focusTokens }) {
  const lists = selectTokens(focusTokens, ['list']);
  return lists.length > 0 && hasToken(tokens, ['it'])
    ? [[...lists, { type: 'plural' }, ...omitTokens(tokens, ['it'])]]
    : [];
}

/** "Where is the second one?" names a hill by its index in the last answer. */
export function resolveListedHill(tokens, { listedHills }) {
  const [token] = selectTokens(tokens, ['first', 'last', 'ordinal']);
  if (!token || listedHills.length < 2) {
    return tokens;
  }
  const pattern = new RegExp(
    `(the|that) ${token.text}( one| of (those|these|them)| on (the|that) list|$)`,
  );
  const hill = listedHills.at({ first: 0, last: -1 }[token.type] ?? token.value - 1);
  return hill && pattern.test(token.clause.text)
    ? omitTokens(tokens, ['them', 'listNoun']).map((other) =>
        other === token ? { ...token, ...createHillToken([hill]) } : other,
      )
    : tokens;
}

/** The readings of `tokens` that refer to what an earlier answer gave. */
export const listEarlierAnswerReadings = (tokens, context, today) => [
  ...listPairReadings(tokens, context),
  ...listPeriodPairReadings(tokens, context.tokens),
  ...listEarlierPeriodReadings(tokens, context),
  ...listNamesakeReadings(tokens, context.tokens),
  ...listAdjacentAscentReadings(tokens, context.tokens, today),
  ...listSameDayReadings(tokens, context),
  ...listRouteHillReadings(tokens, context),
  ...listSamePeriodReadings(tokens, context),
  ...listOrdinalReadings(tokens, context.tokens),
  ...listGearPairReadings(tokens, context),
  ...listFocusListReadings(tokens, context),
];
