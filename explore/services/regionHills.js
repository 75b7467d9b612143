import { groupBy, removeDuplicates, sumBy } from '../../common/arrays';
import { normalizeText } from '../../common/format/text';
import { searchHills } from '../../hills/services/hillSearch';
import { getHillList, getListPositions } from '../../hills/services/hillTable';
import { POPULAR_LIST_IDS } from '../../hills/services/nextHill';
import { isPointInAnyBox, isPointInBox } from '../../map/services/boxes';

/**
 * Returns `listCoveredLists(region)`, which gives `{ list, hillIds }` for each of the walker's
 * lists, and then each popular one, that has hills in the region.
 */
export function createListCoverage(activeListIds) {
  const lists = removeDuplicates([...activeListIds, ...POPULAR_LIST_IDS, 'marilyns']).map(
    (listId) => ({
      list: getHillList(listId),
      positions: getListPositions(listId),
    }),
  );
  const resultsByBox = new Map();

  return function listCoveredLists({ bbox, coverage }) {
    if (!resultsByBox.has(bbox)) {
      const isCovered = (position) =>
        isPointInBox(position, bbox) && isPointInAnyBox(position, coverage);
      const results = lists.map(({ list, positions }) => ({
        list,
        hillIds: positions.filter(isCovered).map(({ id }) => id),
      }));
      resultsByBox.set(
        bbox,
        results.filter(({ hillIds }) => hillIds.length > 0),
      );
    }
    return resultsByBox.get(bbox);
  };
}

/** `[country, regions]` pairs, starting with the country that has most of the hills of `listId`. */
export function groupRegionsByCountry(regions, { listId, listCoveredLists }) {
  const countHills = ([, group]) =>
    sumBy(group.flatMap(listCoveredLists), ({ list, hillIds }) =>
      list.id === listId ? hillIds.length : 0,
    );
  return [...groupBy(regions, (region) => region.country)].sort(
    (a, b) => countHills(b) - countHills(a),
  );
}

/** The regions whose name or country matches `query`, or else those that hold the hill it names. */
export function filterRegions(regions, query) {
  const queryKey = normalizeText(query);
  const matches = regions.filter(({ name, country }) =>
    normalizeText(`${name} ${country}`).includes(queryKey),
  );
  if (matches.length > 0) {
    return matches;
  }
  const [hill] = searchHills(query, { maxCount: 1 });
  return regions.filter(({ coverage }) => hill && isPointInAnyBox(hill, coverage));
}
