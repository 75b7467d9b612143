import { findNearestHills, getListHillIds, isOnAnyList } from '../../hills/services/hillTable';

const MAX_NEARBY_HILL_COUNT = 8;

/**
 * The phone's progress plus the walks that it has not received, in the part of the `progress`
 * interface that the shared services read. `phoneRecord` is null before the first sync.
 */
export function buildWatchProgress({ phoneRecord, unsentWalks }) {
  const baggedHillIds = new Set([
    ...(phoneRecord?.baggedHillIds ?? []),
    ...unsentWalks.flatMap((walk) => walk.hillIds),
  ]);
  const isBagged = (hillId) => baggedHillIds.has(hillId);
  return {
    isBagged,
    activeListIds: phoneRecord?.activeListIds ?? [],
    getListProgress: (listId) => ({ baggedCount: getListHillIds(listId).filter(isBagged).length }),
  };
}

/** Hills on the active lists, nearest first. If none is in range, any hills. */
export function findNearbyHills(position, { activeListIds, maxDistanceM }) {
  const limits = { maxDistanceM, maxCount: MAX_NEARBY_HILL_COUNT };
  const listedHills = findNearestHills(position, {
    ...limits,
    filter: (hill) => isOnAnyList(hill, activeListIds),
  });
  return listedHills.length > 0 ? listedHills : findNearestHills(position, limits);
}
