import { getDistanceM } from '../../../common/geo/distance';
import { toNameKey } from '../../../hills/services/hillNames';
import { searchHills } from '../../../hills/services/hillSearch';
import { isOnAnyList } from '../../../hills/services/hillTable';
import { HEIGHT_TOLERANCE_M } from './choices';
import { selectTokens } from './conditions';

// A namesake is a real candidate unless it is both obscure and far less known than the first.
const MAX_FAMILIAR_RANK = 1500;
const MAX_RANK_RATIO = 6;
const MAX_NEIGHBOUR_DISTANCE_M = 5000;
const MAX_TWIN_TOP_DISTANCE_M = 1000;
// In these, a list or area filters other hills and says nothing about the named one.
const FILTERING_INTENTS = ['hillSearch', 'hillsNear', 'nextHill', 'findWalks', 'hillPartners'];

const getMassifName = (hill) => hill.name.includes(' - ') && hill.name.split(' - ')[0];

/** True for the summits of one mountain, such as Liathach's two Munros or High Stile's two tops. */
function isOneMassif([first, ...others]) {
  const sharesMassifName = (hill) =>
    getMassifName(hill) && getMassifName(hill) === getMassifName(first);
  return others.every(
    (hill) => sharesMassifName(hill) || getDistanceM(first, hill) <= MAX_TWIN_TOP_DISTANCE_M,
  );
}

function narrowHills(hills, predicate) {
  const narrowed = hills.filter(predicate);
  return narrowed.length > 0 ? narrowed : hills;
}

function listQualifiers(query, token) {
  const isFiltering = FILTERING_INTENTS.includes(query.intent);
  // "Is Ben Vane a Corbett" asks about the list, so the list must not choose the hill.
  const asksMembership =
    query.intent === 'hillFacts' && !query.has('height', 'drop', 'gridRef', 'location', 'mapSheet');
  const { chosenHills = [] } = token.value;
  return [
    (hill) => query.areas.some((area) => area.contains(hill)),
    (hill) => chosenHills.includes(hill) || hill === query.statedPosition,
    (hill) => query.routes.some(({ hillIds }) => hillIds.includes(hill.id)),
    (hill) => !isFiltering && !asksMembership && isOnAnyList(hill, query.listIds),
    (hill) => Math.abs(hill.heightM - query.heightHint?.min) <= HEIGHT_TOLERANCE_M,
  ];
}

const getMaxRank = ([bestKnown]) => Math.max(MAX_FAMILIAR_RANK, bestKnown.rank * MAX_RANK_RATIO);
const selectFamiliarHills = (hills) => hills.filter((hill) => hill.rank <= getMaxRank(hills));

/** In "Ben Lawers and Beinn Ghlas", the unique name selects its neighbour among the namesakes. */
const isNearOtherNamedHill = (hill, query, token) =>
  selectTokens(query.tokens, ['hill'])
    .filter((other) => other !== token && selectFamiliarHills(other.value.hills).length === 1)
    .some((other) => getDistanceM(hill, other.value.hills[0]) <= MAX_NEIGHBOUR_DISTANCE_M);

/** "The Sugar Loaf in Wicklow" has a longer name in the table than its Welsh namesake. */
function listCandidates({ areas, has }, { text, value }) {
  const isInArea = (hill) => areas.some((area) => !area.center && area.contains(hill));
  if (has('hillPair') || areas.every(({ center }) => center) || value.hills.some(isInArea)) {
    return value.hills;
  }
  const name = toNameKey(text);
  const localHills = searchHills(name, { filter: isInArea }).filter((hill) =>
    toNameKey(hill.name).endsWith(` ${name}`),
  );
  return localHills.length > 0 ? localHills : value.hills;
}

function resolveToken(query, token) {
  if (token.value.isResolved || query.intent === 'namesakes') {
    return { token, hills: token.value.hills };
  }
  const qualified = listQualifiers(query, token).reduce(narrowHills, listCandidates(query, token));
  const maxRank = getMaxRank(qualified);
  const familiarHills = selectFamiliarHills(qualified).sort((a, b) => b.heightM - a.heightM);
  const hills = isOneMassif(familiarHills)
    ? familiarHills
    : narrowHills(familiarHills, (hill) => isNearOtherNamedHill(hill, query, token));
  if (hills.length > 1 && !isOneMassif(hills)) {
    return { token, hills, isAmbiguous: true };
  }
  const usesEverySummit =
    query.intent === 'hillHistory' ||
    (query.intent === 'hillFacts' && query.has('list', 'both', 'plural'));
  const hasNamesakes = token.value.hills.some(
    (hill) => hill.sectionCode !== hills[0].sectionCode && hill.rank <= maxRank * MAX_RANK_RATIO,
  );
  return { token, hills: usesEverySummit ? hills : hills.slice(0, 1), hasNamesakes };
}

/** @returns {{ token: object, hills: object[], isAmbiguous?: boolean, hasNamesakes?: boolean }[]} for each name */
export const resolveHills = (query) =>
  selectTokens(query.tokens, ['hill']).map((token) => resolveToken(query, token));
