import { createEmitter } from '../../common/emitter';
import { comparePartialDates } from '../../common/format/dates';
import { isLive } from '../../common/storage/transaction';
import { ascents } from './collections';
import { getHillList, getHillListIds, getListHillIds } from './hillTable';

const NO_ASCENTS = Object.freeze([]);

export const getPercentage = (baggedCount, hillCount) =>
  Math.floor((baggedCount * 100) / hillCount);

/** Oldest first, undated before dated. */
export function compareAscents(a, b) {
  return (
    comparePartialDates(a.date, b.date) ||
    (a.reachedAt ?? 0) - (b.reachedAt ?? 0) ||
    a.sequence - b.sequence ||
    Number(a.id > b.id) - Number(a.id < b.id)
  );
}

function addToGroup(groups, key, ascent) {
  const group = groups.get(key);
  if (group) {
    group.push(ascent);
  } else {
    groups.set(key, [ascent]);
  }
}

function removeFromGroup(groups, key, ascent) {
  const remaining = groups.get(key).filter(({ id }) => id !== ascent.id);
  if (remaining.length > 0) {
    groups.set(key, remaining);
  } else {
    groups.delete(key);
  }
}

/** Indexes the walker's ascents. A commit costs time in proportion to its own size. */
export function createProgress(database) {
  const ascentsByHillId = new Map();
  const ascentsByWalkId = new Map();
  const emitter = createEmitter();
  let baggedCountsByListId = {};

  function adjustListCounts(hillId, delta) {
    getHillListIds(hillId).forEach((listId) => {
      baggedCountsByListId[listId] = (baggedCountsByListId[listId] ?? 0) + delta;
    });
  }

  function addAscent(ascent) {
    if (!ascentsByHillId.has(ascent.hillId)) {
      adjustListCounts(ascent.hillId, 1);
    }
    addToGroup(ascentsByHillId, ascent.hillId, ascent);
    if (ascent.walkId) {
      addToGroup(ascentsByWalkId, ascent.walkId, ascent);
    }
  }

  function removeAscent(ascent) {
    removeFromGroup(ascentsByHillId, ascent.hillId, ascent);
    if (ascent.walkId) {
      removeFromGroup(ascentsByWalkId, ascent.walkId, ascent);
    }
    if (!ascentsByHillId.has(ascent.hillId)) {
      adjustListCounts(ascent.hillId, -1);
    }
  }

  database.subscribe((event) => {
    if (event.type === 'load') {
      ascentsByHillId.clear();
      ascentsByWalkId.clear();
      baggedCountsByListId = {};
      database.list(ascents).forEach(addAscent);
      emitter.emit({ added: [], removed: [] });
    }
    const changes = event.changes?.filter((change) => change.collection === ascents) ?? [];
    if (changes.length > 0) {
      const removed = changes.map((change) => change.previous).filter(isLive);
      const added = changes.map((change) => change.next).filter(isLive);
      removed.forEach(removeAscent);
      added.forEach(addAscent);
      emitter.emit({ added, removed });
    }
  });

  const sortAscents = (group) => (group ? [...group].sort(compareAscents) : NO_ASCENTS);
  const getHillAscents = (hillId) => sortAscents(ascentsByHillId.get(hillId));

  return {
    /** Fires after the indexes change, with `{ added, removed }` ascents. An edit is in both. */
    subscribe: emitter.subscribe,
    isBagged: (hillId) => ascentsByHillId.has(hillId),
    getBaggedHillIds: () => [...ascentsByHillId.keys()],
    getBaggedHillCount: () => ascentsByHillId.size,
    getHillAscents,
    getWalkAscents: (walkId) => sortAscents(ascentsByWalkId.get(walkId)),
    getListProgress(listId) {
      const { hillCount } = getHillList(listId);
      const baggedCount = baggedCountsByListId[listId] ?? 0;
      return { listId, baggedCount, hillCount, percentage: getPercentage(baggedCount, hillCount) };
    },
    /** The first ascent of each bagged hill on the list, in the order they were climbed. */
    getFirstAscents(listId) {
      return getListHillIds(listId)
        .filter((hillId) => ascentsByHillId.has(hillId))
        .map((hillId) => getHillAscents(hillId)[0])
        .sort(compareAscents);
    },
  };
}
