import { groupBy } from '../../common/arrays';
import { isLive } from '../../common/storage/transaction';
import { ascents } from '../../hills/services/collections';
import { getHill } from '../../hills/services/hillTable';
import { walks } from './collections';
import { buildAscent, isLoggedOnDay } from './walkRecords';

const getSortTime = (summit) => summit.reachedAt ?? Number.MAX_SAFE_INTEGER;

/** The walk's own ascents and its shared summits, in walking order where times give one. */
export function getWalkSummits(progress, walk) {
  const ownAscents = progress.getWalkAscents(walk.id);
  const sharedSummits = walk.sharedSummits.filter(
    (summit) => !ownAscents.some((ascent) => ascent.hillId === summit.hillId),
  );
  return [...ownAscents, ...sharedSummits]
    .filter((summit) => getHill(summit.hillId))
    .sort((a, b) => getSortTime(a) - getSortTime(b));
}

/**
 * `progress.getHillAscents`, extended by the ascents that `putAscent` stages, which the progress
 * index cannot see until the transaction commits.
 */
export function createAscentWriter(transaction, progress) {
  const stagedByHillId = new Map();
  const getStaged = (hillId) => stagedByHillId.get(hillId) ?? [];
  return {
    getHillAscents: (hillId) => [...progress.getHillAscents(hillId), ...getStaged(hillId)],
    putAscent(ascent) {
      transaction.put(ascents, ascent);
      stagedByHillId.set(ascent.hillId, [...getStaged(ascent.hillId), ascent]);
    },
  };
}

/** Adds summits to a stored walk with a track. Returns the walk's changed fields. */
export function addTrackSummits(ascentWriter, walk, summits) {
  const sharedSummits = [...walk.sharedSummits];
  const orderedHillIds = [...walk.offeredHillIds, ...summits.map((summit) => summit.hillId)];
  for (const summit of summits) {
    if (isLoggedOnDay(summit, ascentWriter.getHillAscents)) {
      sharedSummits.push(summit);
    } else {
      const sequence = orderedHillIds.indexOf(summit.hillId);
      ascentWriter.putAscent(buildAscent(walk, summit, sequence));
    }
  }
  const offeredHillIds = walk.offeredHillIds.filter(
    (hillId) => !summits.some((summit) => summit.hillId === hillId),
  );
  return { sharedSummits, offeredHillIds };
}

export const getSummitKey = ({ hillId, date }) => `${hillId}/${date}`;

const isLocalRemoval = ({ collection, previous, next }) =>
  collection === ascents &&
  isLive(previous) &&
  next?.syncState === 'queued' &&
  next.date !== previous.date;

/** The summits that a pulled walk has begun to share. */
function listReceivedSharedSummits({ collection, previous, next }) {
  if (collection !== walks || !isLive(next) || next.revision === (previous?.revision ?? 0)) {
    return [];
  }
  const previousKeys = previous?.sharedSummits?.map(getSummitKey) ?? [];
  return next.sharedSummits.filter((summit) => !previousKeys.includes(getSummitKey(summit)));
}

/**
 * A before-commit hook. When the only ascent behind a shared summit is deleted or redated, the walk
 * that shared it gets its own, so removing a duplicate never unbags the hill. That includes a walk
 * that another phone saved before it saw the deletion. Sync pulls walks after ascents.
 */
export function restoreSharedSummits(transaction, { database, progress }) {
  const affectedSummits = transaction
    .getChanges()
    .flatMap((change) =>
      isLocalRemoval(change) ? change.previous : listReceivedSharedSummits(change),
    );
  if (affectedSummits.length === 0) {
    return;
  }
  const stagedChangesByHillId = groupBy(
    transaction.getChanges().filter(({ collection }) => collection === ascents),
    ({ next }) => next?.hillId,
  );
  const getLiveAscents = (hillId) =>
    [...progress.getHillAscents(hillId), ...(stagedChangesByHillId.get(hillId) ?? [])].flatMap(
      ({ id }) => transaction.get(ascents, id) ?? [],
    );
  const unloggedKeys = new Set(
    affectedSummits.filter((summit) => !isLoggedOnDay(summit, getLiveAscents)).map(getSummitKey),
  );
  const sharingWalks = database.list(walks).filter((walk) => walk.sharedSummits.length > 0);
  const walkChanges = transaction.getChanges().filter(({ collection }) => collection === walks);
  for (const { id } of [...sharingWalks, ...walkChanges]) {
    const walk = transaction.get(walks, id);
    const restored = walk?.sharedSummits.filter((summit) =>
      unloggedKeys.delete(getSummitKey(summit)),
    );
    if (restored?.length > 0) {
      restored.forEach((summit) => transaction.put(ascents, buildAscent(walk, summit, 0)));
      transaction.update(walks, id, {
        sharedSummits: walk.sharedSummits.filter((summit) => !restored.includes(summit)),
      });
    }
  }
}
