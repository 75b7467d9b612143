import { forEachInSteps } from '../../common/steps';
import { getHillListIds } from './hillTable';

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

export const createAscentIndex = () => ({
  ascentsByHillId: new Map(),
  ascentsByWalkId: new Map(),
  baggedCountsByListId: {},
});

function* copyGroups(groups) {
  const copy = new Map();
  yield* forEachInSteps([...groups.keys()], (key) => copy.set(key, [...groups.get(key)]));
  return copy;
}

export function* copyAscentIndex(index) {
  return {
    ascentsByHillId: yield* copyGroups(index.ascentsByHillId),
    ascentsByWalkId: yield* copyGroups(index.ascentsByWalkId),
    baggedCountsByListId: { ...index.baggedCountsByListId },
  };
}

function adjustListCounts({ baggedCountsByListId }, hillId, delta) {
  getHillListIds(hillId).forEach((listId) => {
    baggedCountsByListId[listId] = (baggedCountsByListId[listId] ?? 0) + delta;
  });
}

export function addAscent(index, ascent) {
  if (!index.ascentsByHillId.has(ascent.hillId)) {
    adjustListCounts(index, ascent.hillId, 1);
  }
  addToGroup(index.ascentsByHillId, ascent.hillId, ascent);
  if (ascent.walkId) {
    addToGroup(index.ascentsByWalkId, ascent.walkId, ascent);
  }
}

export function removeAscent(index, ascent) {
  removeFromGroup(index.ascentsByHillId, ascent.hillId, ascent);
  if (ascent.walkId) {
    removeFromGroup(index.ascentsByWalkId, ascent.walkId, ascent);
  }
  if (!index.ascentsByHillId.has(ascent.hillId)) {
    adjustListCounts(index, ascent.hillId, -1);
  }
}
