import { findNearestHills } from './hillTable';
import { POPULAR_LIST_IDS } from './nextHill';

const MAX_NEIGHBOUR_DISTANCE_M = 15_000;

/** The nearest hills of the same standing: a Munro's neighbours are Munros, not every knoll. */
export function findNeighbouringHills(hill, { maxCount }) {
  const mainListId = POPULAR_LIST_IDS.find((listId) => hill.listIds.includes(listId));
  const findOnList = (listId) =>
    findNearestHills(hill, {
      maxCount,
      maxDistanceM: MAX_NEIGHBOUR_DISTANCE_M,
      filter: (other) =>
        other !== hill && (listId ? other.listIds.includes(listId) : other.listIds.length > 0),
    });
  const neighbours = findOnList(mainListId);
  return neighbours.length > 0 ? neighbours : findOnList(null);
}
