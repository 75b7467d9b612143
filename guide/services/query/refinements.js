import { matchQuantities } from '../language/quantities';
import { createHillSet } from '../vocabulary/areas';
import { toStandardWord } from '../vocabulary/standardWords';
import { createHeightLimit } from './buildQuery';
import { hasToken, meetsCondition, omitTokens, parseCondition, selectTokens } from './conditions';
import { countParts, replaceInPrevious } from './fragments';
import { NOUNS, ORDERS, parseTypes, SUBJECTS } from './tokenGroups';

/** Their answers list something other than hills or days, so "them" never means the log. */
const LISTING_INTENTS = parseTypes(
  'reports downloadedMaps savedForecasts forecastBestHill periodCompare badges hillPartners',
);

const SAME_LIST_CONDITIONS = {
  downloadedMaps: parseCondition('hill|area it|haveI'),
  reports: parseCondition('when|age it !me'),
  forecast: parseCondition('age it'),
};

/** After a suggestion, "something lower" asks again with a height limit. */
function listHeightLimitReadings(tokens, { intent, listedHills: [hill], tokens: previousTokens }) {
  const isLimit =
    ['nextHill', 'hillsNear'].includes(intent) &&
    hill &&
    hasToken(tokens, ['higher', 'lower']) &&
    hasToken(tokens, ['any']) &&
    countParts(omitTokens(tokens, ['heightBound'])) === 1;
  if (!isLimit) {
    return [];
  }
  const value =
    selectTokens(tokens, ['heightBound'])[0]?.value ??
    createHeightLimit(hill, hasToken(tokens, ['higher']));
  return [[...omitTokens(previousTokens, ['heightBound']), { type: 'heightBound', value }]];
}

/** After a suggestion, "nearer" asks again from the walker's position. */
function listNearerReadings(tokens, { intent, tokens: previousTokens }) {
  const isNearer =
    ['nextHill', 'findWalks'].includes(intent) &&
    countParts(tokens) === 1 &&
    tokens.some(({ text }) => /^(nearer|closer)$/.test(text));
  return isNearer ? [[...previousTokens, { type: 'near' }, { type: 'here' }]] : [];
}

/** After "within 3 miles", "make it 5" changes the amount and keeps the unit. */
function listNewAmountReadings(tokens, { tokens: previousTokens }) {
  const [number] = selectTokens(tokens, ['number']);
  const [bound] = selectTokens(
    previousTokens,
    parseTypes('distanceBound durationBound heightBound'),
  );
  if (!number || !bound?.text || countParts(tokens) > 1 || hasToken(previousTokens, ['number'])) {
    return [];
  }
  const text = bound.text
    .split(' ')
    .map(toStandardWord)
    .join(' ')
    .replace(/[\d.]+/, number.value);
  const [changedBound] = selectTokens(
    matchQuantities(text).flatMap(({ value }) => value),
    [bound.type],
  );
  return changedBound
    ? [
        previousTokens.map((token) =>
          token === bound ? { ...bound, ...changedBound, text } : token,
        ),
      ]
    : [];
}

/** "Another one" and "any others?" ask again without the hills that were given. */
function listMoreResultsReadings(tokens, { intent, listedHills, tokens: previousTokens }) {
  const asksForMore =
    ['nextHill', 'hillsNear'].includes(intent) &&
    hasToken(tokens, ['other', 'more', 'together']) &&
    countParts(tokens) === 1 &&
    !hasToken(tokens, ['it', 'me']);
  if (!asksForMore) {
    return [];
  }
  const widensSearch = intent === 'hillsNear' && !hasToken(previousTokens, ['distanceBound']);
  return [
    [
      ...previousTokens,
      { type: 'excludedArea', value: createHillSet(listedHills) },
      ...(widensSearch ? [{ type: 'nearest' }, { type: 'plural' }] : []),
    ],
  ];
}

/** "Does that cover Glen Coe?" after the maps, and "when was that posted?" after the reports. */
function asksOfSameList(tokens, intent) {
  const condition = SAME_LIST_CONDITIONS[intent];
  return (
    Boolean(condition) &&
    countParts(tokens) === 1 &&
    meetsCondition(new Set(tokens.map(({ type }) => type)), condition)
  );
}

/** After a list of reports or forecasts, "which is the newest?" and "just the Lakes ones" narrow it. */
function listNarrowedReadings(tokens, { intent, tokens: previousTokens }, today) {
  const picksItem =
    hasToken(tokens, ['which']) &&
    hasToken(tokens, [...ORDERS, 'more', 'fewer']) &&
    !hasToken(tokens, ['me']);
  const isNarrowing =
    ((LISTING_INTENTS.includes(intent) && (hasToken(tokens, ['them']) || picksItem)) ||
      asksOfSameList(tokens, intent)) &&
    !hasToken(tokens, [...NOUNS, 'walk', ...(intent === 'downloadedMaps' ? [] : SUBJECTS)]);
  return isNarrowing
    ? [replaceInPrevious(omitTokens(tokens, ['them', 'past']), previousTokens, today)]
    : [];
}

/** The readings of `tokens` that ask the last question again with a change. */
export const listRefinementReadings = (tokens, context, today) => [
  ...listNearerReadings(tokens, context),
  ...listHeightLimitReadings(tokens, context),
  ...listNewAmountReadings(tokens, context),
  ...listMoreResultsReadings(tokens, context),
  ...listNarrowedReadings(tokens, context, today),
];
