import { removeDuplicates } from '../../common/arrays';
import { getHill, getHillList } from '../../hills/services/hillTable';

/**
 * What the summits did for each list: how many were first ascents, and the list's count after the
 * last of them. Lists in `preferredListIds` come first, then those advanced most.
 */
export function getWalkGains({ progress, summits, preferredListIds }) {
  const firstAscentIds = new Set();
  const listIds = [];
  for (const summit of summits) {
    const [first] = progress.getHillAscents(summit.hillId);
    // A shared summit has no id, and stands for the ascent logged on its day.
    if (first && (summit.id ? first.id === summit.id : first.date === summit.date)) {
      firstAscentIds.add(first.id);
      listIds.push(...getHill(summit.hillId).listIds);
    }
  }
  const isGained = (ascent) => firstAscentIds.has(ascent.id);
  const getRank = ({ list, gainedCount }) =>
    Number(preferredListIds.includes(list.id)) + gainedCount / list.hillCount;
  return removeDuplicates(listIds)
    .map((listId) => {
      const firstAscents = progress.getFirstAscents(listId);
      return {
        list: getHillList(listId),
        gainedCount: firstAscents.filter(isGained).length,
        baggedCount: firstAscents.findLastIndex(isGained) + 1,
      };
    })
    .sort((a, b) => getRank(b) - getRank(a));
}
