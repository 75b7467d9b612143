import { groupBy, removeDuplicates } from '../../common/arrays';
import { normalizeText } from '../../common/format/text';
import { getDistanceM } from '../../common/geo/distance';
import { mapInSteps, sortInSteps } from '../../common/steps';
import { toNameKey } from './hillNames';
import { searchHills } from './hillSearch';
import { decodeHillsInSteps } from './hillTable';

const MAX_NAME_MATCH_COUNT = 100;
const MIN_AREA_QUERY_LENGTH = 3;

const FILTERS = {
  all: () => true,
  done: (isBagged) => isBagged,
  remaining: (isBagged) => !isBagged,
};

function* sortByKey(items, getKey) {
  const entries = yield* mapInSteps(items, (item) => ({ item, key: getKey(item) }));
  const sortedEntries = yield* sortInSteps(entries, (a, b) => (a.key > b.key) - (a.key < b.key));
  return sortedEntries.map(({ item }) => item);
}

/** Steps that return the list's hills. `order` is name, height, area, or distance from `position`. */
export function* sortListHills({ listId, order, position }) {
  const hills = yield* decodeHillsInSteps([listId]);
  if (order === 'name') {
    return yield* sortByKey(hills, (hill) => hill.name.toLowerCase());
  }
  return yield* sortByKey(
    hills,
    order === 'distance' && position
      ? (hill) => getDistanceM(position, hill)
      : (hill) => -hill.heightM,
  );
}

function hasEveryWord({ name, alternativeNames }, queryKey) {
  const letters = normalizeText([name, ...alternativeNames].join()).replaceAll(' ', '');
  return queryKey.split(' ').every((word) => letters.includes(word));
}

function filterByArea(hills, queryKey) {
  // Thousands of hills share a few hundred areas, so each is tested once.
  const resultsByArea = new Map();
  function isMatch(area) {
    if (!resultsByArea.has(area)) {
      resultsByArea.set(area, ` ${normalizeText(area)} `.includes(` ${queryKey} `));
    }
    return resultsByArea.get(area);
  }
  return hills.filter(
    (hill) => isMatch(hill.area) || isMatch(hill.island) || hill.counties.some(isMatch),
  );
}

/**
 * The list's hills whose name matches, best first, then those in a matching area, island or county.
 * Other spellings are offered only when nothing matches, because "Tick all" ticks every result.
 */
export function searchListHills({ listId, sortedHills, query }) {
  const queryKey = toNameKey(query);
  if (queryKey === '') {
    return sortedHills;
  }
  const similarHills = searchHills(query, {
    maxCount: MAX_NAME_MATCH_COUNT,
    filter: (hill) => hill.listIds.includes(listId),
  });
  const matchingHills = removeDuplicates([
    ...similarHills.filter((hill) => hasEveryWord(hill, queryKey)),
    ...(queryKey.length >= MIN_AREA_QUERY_LENGTH ? filterByArea(sortedHills, queryKey) : []),
  ]);
  return matchingHills.length > 0 ? matchingHills : similarHills;
}

const getAreaTitle = (hill) =>
  hill.area === hill.sectionName ? `${hill.sectionCode} ${hill.area}` : hill.area;

/** The rows of List detail: hills and, when grouped, a heading with each area's progress. */
export function buildListItems({ sortedHills, filter, isGrouped, isBagged }) {
  const filterHills = (hills) => hills.filter((hill) => FILTERS[filter](isBagged(hill.id)));
  if (!isGrouped) {
    return filterHills(sortedHills);
  }
  const hillsByTitle = groupBy(sortedHills, getAreaTitle);
  return [...hillsByTitle.keys()].sort().flatMap((title) => {
    const hills = hillsByTitle.get(title);
    const shownHills = filterHills(hills);
    const baggedCount = hills.filter((hill) => isBagged(hill.id)).length;
    const heading = { id: title, isHeading: true, title, baggedCount, hillCount: hills.length };
    return shownHills.length > 0 ? [heading, ...shownHills] : [];
  });
}
