import { groupBy } from '../../common/arrays';
import { getDistanceM } from '../../common/geo/distance';
import { getListHills } from './hillTable';

const FILTERS = {
  all: () => true,
  done: (isBagged) => isBagged,
  remaining: (isBagged) => !isBagged,
};

function sortByKey(items, getKey) {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((a, b) => (a.key > b.key) - (a.key < b.key))
    .map(({ item }) => item);
}

/** `order` is name, height, area, or distance from `position`. */
export function sortListHills({ listId, order, position }) {
  const hills = getListHills(listId);
  if (order === 'name') {
    return sortByKey(hills, (hill) => hill.name.toLowerCase());
  }
  return sortByKey(
    hills,
    order === 'distance' && position
      ? (hill) => getDistanceM(position, hill)
      : (hill) => -hill.heightM,
  );
}

const getAreaTitle = (hill) =>
  hill.area === hill.sectionName ? `${hill.sectionCode} ${hill.area}` : hill.area;

/** The rows of List detail: hills and, when grouped, a heading with each area's progress. */
export function buildListItems({ sortedHills, filter, isGrouped, isBagged }) {
  const filterHills = (hills) => hills.filter((hill) => FILTERS[filter](isBagged(hill.id)));
  if (!isGrouped) {
    return filterHills(sortedHills);
  }
  return sortByKey([...groupBy(sortedHills, getAreaTitle)], ([title]) => title).flatMap(
    ([title, hills]) => {
      const shownHills = filterHills(hills);
      const baggedCount = hills.filter((hill) => isBagged(hill.id)).length;
      const heading = { id: title, isHeading: true, title, baggedCount, hillCount: hills.length };
      return shownHills.length > 0 ? [heading, ...shownHills] : [];
    },
  );
}
