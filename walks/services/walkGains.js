import { groupBy } from '../../common/arrays';
import { getHill, getHillList } from '../../hills/services/hillTable';
import { compareAscents } from '../../hills/services/progress';

const getListIds = (ascent) => getHill(ascent.hillId)?.listIds ?? [];
const groupListIds = (ascents) => groupBy(ascents.flatMap(getListIds), (listId) => listId);

/**
 * What the summits did for each list: how many were first ascents, and the list's count after the
 * last of them. Lists in `preferredListIds` come first, then those advanced most.
 */
export function getWalkGains({ progress, summits, preferredListIds }) {
  const getFirstAscent = (hillId) => progress.getHillAscents(hillId)[0];
  const gainedAscents = summits.flatMap(({ id, hillId, date }) => {
    const first = getFirstAscent(hillId);
    // A shared summit has no id, and stands for the ascent logged on its day.
    return first && (id ? first.id === id : first.date === date) ? [first] : [];
  });
  if (gainedAscents.length === 0) {
    return [];
  }
  const lastAscent = gainedAscents.sort(compareAscents).at(-1);
  const baggedByListId = groupListIds(
    progress
      .getBaggedHillIds()
      .map(getFirstAscent)
      .filter((ascent) => compareAscents(ascent, lastAscent) <= 0),
  );
  const getRank = ({ list, gainedCount }) =>
    Number(preferredListIds.includes(list.id)) + gainedCount / list.hillCount;
  return [...groupListIds(gainedAscents)]
    .map(([listId, gained]) => ({
      list: getHillList(listId),
      gainedCount: gained.length,
      baggedCount: baggedByListId.get(listId).length,
    }))
    .sort((a, b) => getRank(b) - getRank(a));
}
