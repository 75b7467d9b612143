import { removeDuplicates } from '../../../common/arrays';
import { addDaysTo, joinSeasons } from '../periods';
import { hasToken, selectTokens } from './conditions';
import { deriveTerms } from './impliedTerms';
import { selectIntent } from './intents';
import { HILL_ORDERS } from './termGroups';

/**
 * What is asked, free of its wording.
 * @typedef {object} Query
 * @property {?string} intent
 * @property {(...terms: string[]) => boolean} has true if the question has any of these terms
 * @property {import('../language/tokenize').Token[]} tokens
 * @property {object[]} hills the named hills, set by resolveHills
 * @property {string[]} listIds
 * @property {boolean} isListUnion false when a hill must be on all of `listIds`
 * @property {import('../vocabulary/areas').Area[]} areas
 * @property {boolean} isAreaUnion
 * @property {import('../periods').Period[]} periods
 * @property {Object<string, ?{ min: number, max: number, label: string }>} bounds inclusive
 */

const FUTURE_INTENTS = [
  'forecast',
  'forecastBestDay',
  'forecastBestHill',
  'daylight',
  'routeSchedule',
  'nextHill',
  'findWalks',
  'savedRoutes',
  'listProjection',
];
// A second one of these would be dropped, so it adds a term that no intent accepts.
const SINGLE_VALUE_TYPES = ['number', 'percentage', 'clock'];
const BOUND_NAMES = ['height', 'drop', 'distance', 'duration', 'ascent', 'count', 'weight'];

const listValues = (tokens, ...types) =>
  removeDuplicates(selectTokens(tokens, types).map(({ value }) => value));

function mergeBounds(bounds) {
  if (bounds.length === 0) {
    return null;
  }
  const label = bounds.map((bound) => bound.label).join(' and ');
  return Object.assign({ min: -Infinity, max: Infinity }, ...bounds, { label });
}

export const createHeightLimit = ({ name, heightM }, isHigher) =>
  isHigher
    ? { min: heightM + 0.01, max: Infinity, label: `higher than ${name}` }
    : { min: -Infinity, max: heightM - 0.01, label: `lower than ${name}` };

export const isWithinBound = (value, bound) =>
  !bound || (value !== null && value >= bound.min && value <= bound.max);

/** A query cannot pair values, as "Munros in 2024 and Corbetts in 2026" does. No intent accepts it. */
function hasCrossedPairs(tokens) {
  const orderCount = HILL_ORDERS.split('|').filter((type) => hasToken(tokens, [type])).length;
  return (
    listValues(tokens, 'list').length > 1 &&
    (orderCount > 1 || listValues(tokens, 'period').length > 1)
  );
}

/** "Last winter, December to February" names one period twice. */
function listPeriodReadings(tokens) {
  const entries = listValues(tokens, 'period').map((reading) => [
    reading.past.from + reading.past.to,
    reading,
  ]);
  return [...new Map(entries).values()];
}

function listValueTerms(tokens, today) {
  const readings = listPeriodReadings(tokens);
  const weekAgo = addDaysTo(today, -6);
  const flags = {
    hillPair:
      listValues(tokens, 'hill').flatMap((name) => (name.isResolved ? name.hills : [name])).length >
      1,
    ordinalPair: listValues(tokens, 'ordinal').length > 1,
    areaPair: listValues(tokens, 'area').length > 1 && isUnion(tokens, 'area'),
    seasonPair: listValues(tokens, 'season').length > 1,
    dayPartPair: listValues(tokens, 'dayPart').length > 1,
    listPair: listValues(tokens, 'list').length > 1,
    routePair: listValues(tokens, 'namedRoute').length > 1,
    listIntersection: !isUnion(tokens, 'list'),
    periodPair: readings.length > 1,
    pastPeriod: readings.some(({ past }) => past.from <= today),
    futureOnly: readings.some(({ past }) => past.from > today),
    futurePeriod: readings.some(
      ({ future }) =>
        future.to >= today && future.from >= weekAgo && future.to < addDaysTo(today, 31),
    ),
    crossedPairs: hasCrossedPairs(tokens),
    repeatedValue: SINGLE_VALUE_TYPES.some((type) => listValues(tokens, type).length > 1),
  };
  return Object.keys(flags).filter((term) => flags[term]);
}

/** "Munros and Corbetts" is a union. "Munros that are Marilyns" and "mainland Wales" are not. */
function isUnion(tokens, type) {
  const [first, ...others] = selectTokens(tokens, [type]);
  if (others.length === 0 || (type === 'list' && others[0].start === first.end)) {
    return true;
  }
  const between = tokens.slice(tokens.indexOf(first), tokens.indexOf(others.at(-1)));
  return (
    hasToken(tokens, ['compare', 'more']) ||
    (hasToken(between, ['and', 'or']) && !hasToken(tokens, ['both']))
  );
}

function selectTense(intent, terms) {
  const isOutlook = intent === 'reports' && !terms.has('reports');
  return (isOutlook || FUTURE_INTENTS.includes(intent)) && !terms.has('past') ? 'future' : 'past';
}

function readUnits(tokens, bounds) {
  return Object.assign(
    bounds.height?.unitName === 'feet' ? { height: 'ft' } : {},
    bounds.distance?.unitName === 'miles' ? { distance: 'mi' } : {},
    ...listValues(tokens, 'distance', 'heightUnit', 'distanceUnit', 'otherUnit'),
  );
}

/** @returns {Query} */
export function buildQuery(tokens, today) {
  const terms = deriveTerms([...tokens.map(({ type }) => type), ...listValueTerms(tokens, today)]);
  const intent = selectIntent(terms);
  const periods = listPeriodReadings(tokens).map((reading) => reading[selectTense(intent, terms)]);
  const bounds = Object.fromEntries(
    BOUND_NAMES.map((name) => [name, mergeBounds(listValues(tokens, `${name}Bound`))]),
  );
  const getValue = (...types) => listValues(tokens, ...types)[0] ?? null;
  return {
    intent,
    tokens,
    has: (...names) => names.some((name) => terms.has(name)),
    hills: [],
    listIds: listValues(tokens, 'list'),
    isListUnion: isUnion(tokens, 'list'),
    isAreaUnion: isUnion(tokens, 'area'),
    excludedListIds: listValues(tokens, 'excludedList'),
    areas: listValues(tokens, 'area'),
    excludedAreas: listValues(tokens, 'excludedArea'),
    periods,
    period: periods[0] ?? null,
    seasons: listValues(tokens, 'season'),
    season: joinSeasons(listValues(tokens, 'season')),
    time: getValue('clock') ?? getValue('dayPart'),
    dayParts: listValues(tokens, 'dayPart'),
    number: getValue('number'),
    ordinal: getValue('ordinal'),
    ordinals: listValues(tokens, 'ordinal'),
    percentage: getValue('percentage'),
    heightHint: getValue('heightHint'),
    bounds,
    units: readUnits(tokens, bounds),
    routes: listValues(tokens, 'namedRoute').flat(),
    gearLists: listValues(tokens, 'gearList').flat(),
    keywords: listValues(tokens, 'keyword'),
    routeDay: getValue('routeDay'),
    excludedGearItems: listValues(tokens, 'excludedGearItem').flat(),
    gearItems: listValues(tokens, 'gearItem').flat(),
    gearCategories: listValues(tokens, 'gearCategory').flat(),
  };
}

/** `query` with each term of `presenceByTerm` added or removed. */
export const replaceTerms = (query, presenceByTerm) => ({
  ...query,
  has: (...terms) => terms.some((term) => presenceByTerm[term] ?? query.has(term)),
});
