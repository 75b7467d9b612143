import isEqual from 'fast-deep-equal';
import { createEmitter } from '../../common/emitter';
import { comparePartialDates } from '../../common/format/dates';
import {
  filterInSteps,
  forEachInSteps,
  mapInSteps,
  runToCompletion,
  sortInSteps,
} from '../../common/steps';
import { isLive, omitMetadata } from '../../common/storage/transaction';
import { addAscent, copyAscentIndex, createAscentIndex, removeAscent } from './ascentIndex';
import { ascents } from './collections';
import { getHillList, getListHillIds } from './hillTable';

const NO_ASCENTS = Object.freeze([]);

export const getPercentage = (baggedCount, hillCount) =>
  Math.floor((baggedCount * 100) / hillCount);

/** Oldest first, undated before dated. */
export function compareAscents(a, b) {
  if (a.date !== b.date) {
    return comparePartialDates(a.date, b.date);
  }
  return (
    (a.reachedAt ?? 0) - (b.reachedAt ?? 0) ||
    a.sequence - b.sequence ||
    Number(a.id > b.id) - Number(a.id < b.id)
  );
}

// Sync marks each batch of a large log as sent, which must not restart the work of every screen.
const isMetadataChange = ({ previous, next }) =>
  Boolean(previous && next) && isEqual(omitMetadata(previous), omitMetadata(next));

function* applyChanges(index, changes) {
  const added = [];
  const removed = [];
  let hasEdits = false;
  const ascentChanges = changes.filter((change) => change.collection === ascents);
  yield* forEachInSteps(ascentChanges, (change) => {
    hasEdits ||= !isMetadataChange(change);
    if (isLive(change.previous)) {
      removeAscent(index, change.previous);
      removed.push(change.previous);
    }
    if (isLive(change.next)) {
      addAscent(index, change.next);
      added.push(change.next);
    }
  });
  return { updatedIndex: index, hasEdits, added, removed };
}

/** Indexes the walker's ascents. A small commit costs time in proportion to its own size. */
export function createProgress(database) {
  const emitter = createEmitter();
  const preparedUpdatesByChanges = new WeakMap();
  let index = createAscentIndex();

  // A large commit is applied to a copy, which replaces the index only once the commit is stored.
  database.addCommitPreparer(function* (changes) {
    const copy = yield* copyAscentIndex(index);
    preparedUpdatesByChanges.set(changes, yield* applyChanges(copy, changes));
  });

  function handleCommit(changes) {
    const { updatedIndex, hasEdits, added, removed } =
      preparedUpdatesByChanges.get(changes) ?? runToCompletion(applyChanges(index, changes));
    index = updatedIndex;
    if (hasEdits) {
      emitter.emit({ added, removed });
    }
  }

  database.subscribe((event) => {
    if (event.type === 'load') {
      index = createAscentIndex();
      database.list(ascents).forEach((ascent) => addAscent(index, ascent));
      emitter.emit({ added: [], removed: [] });
    } else if (event.type === 'commit') {
      handleCommit(event.changes);
    }
  });

  const sortAscents = (group) => (group ? [...group].sort(compareAscents) : NO_ASCENTS);
  const getHillAscents = (hillId) => sortAscents(index.ascentsByHillId.get(hillId));

  function* getFirstAscentsInSteps(listId) {
    const hillIds = yield* filterInSteps(getListHillIds(listId), (id) =>
      index.ascentsByHillId.has(id),
    );
    const firstAscents = yield* mapInSteps(hillIds, (hillId) => getHillAscents(hillId)[0]);
    return yield* sortInSteps(firstAscents, compareAscents);
  }

  return {
    /** Fires after the indexes change, with `{ added, removed }` ascents. An edit is in both. */
    subscribe: emitter.subscribe,
    isBagged: (hillId) => index.ascentsByHillId.has(hillId),
    getBaggedHillIds: () => [...index.ascentsByHillId.keys()],
    getBaggedHillCount: () => index.ascentsByHillId.size,
    getHillAscents,
    getWalkAscents: (walkId) => sortAscents(index.ascentsByWalkId.get(walkId)),
    getListProgress(listId) {
      const { hillCount } = getHillList(listId);
      const baggedCount = index.baggedCountsByListId[listId] ?? 0;
      return { listId, baggedCount, hillCount, percentage: getPercentage(baggedCount, hillCount) };
    },
    /** The first ascent of each bagged hill on the list, in the order they were climbed. */
    getFirstAscents: (listId) => runToCompletion(getFirstAscentsInSteps(listId)),
    getFirstAscentsInSteps,
  };
}
