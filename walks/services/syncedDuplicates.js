// Two phones can each save a track of one walk before they sync. Both then merge the pair, and must
// reach the same result.
import { createSerialQueue } from '../../common/async';
import { comparePartialDates, isFullDate } from '../../common/format/dates';
import { isLive } from '../../common/storage/transaction';
import { walks } from './collections';
import { mergeWalks } from './mergeWalks';
import { isSameWalk } from './walkRecords';

const SOURCES_BY_PRIORITY = ['gps', 'watch', 'import', 'manual'];

/** The walk to keep sorts first. One that followed a route may have a published time. */
const compareByPriority = (a, b) =>
  Number(a.routeId === null) - Number(b.routeId === null) ||
  SOURCES_BY_PRIORITY.indexOf(a.source) - SOURCES_BY_PRIORITY.indexOf(b.source) ||
  (a.id < b.id ? -1 : 1);

const mayOverlap = (earlier, later) =>
  later.date === earlier.date || (later.startedAt !== null && later.startedAt < earlier.endedAt);

/** @returns {string[][]} the ids of each pair. A linked service's walks have their own rules */
function findDuplicatePairs(database, receivedWalkIds) {
  const sortedWalks = database
    .list(walks)
    .filter((walk) => walk.trackBlobId && isFullDate(walk.date) && !walk.externalActivityId)
    .sort((a, b) => comparePartialDates(a.date, b.date) || a.startedAt - b.startedAt);
  // As in `findSameWalk`, two recordings made by this phone are two walks.
  const isOwnRecording = (walk) => walk.source === 'gps' && !receivedWalkIds.has(walk.id);
  const pairs = [];
  sortedWalks.forEach((walk, index) => {
    for (let otherIndex = index + 1; otherIndex < sortedWalks.length; otherIndex += 1) {
      const other = sortedWalks[otherIndex];
      if (!mayOverlap(walk, other)) {
        break;
      }
      if (isSameWalk(walk, other) && ![walk, other].every(isOwnRecording)) {
        pairs.push([walk.id, other.id]);
      }
    }
  });
  return pairs;
}

const isSyncedWalkChange = ({ collection, next }) =>
  collection === walks && isLive(next) && next.syncState === 'sent';

/** Merges duplicates whenever a walk syncs. `waitUntilIdle` resolves once no merge is running. */
export function watchSyncedDuplicates({ database, progress, collections, sync, onError }) {
  const enqueue = createSerialQueue();
  const receivedWalkIds = new Set();

  async function mergeDuplicates() {
    if (findDuplicatePairs(database, receivedWalkIds).length === 0) {
      return;
    }
    // A walk can arrive before its ascents, and the other phone may have merged the pair already.
    await sync.syncNow();
    for (const walkIds of findDuplicatePairs(database, receivedWalkIds)) {
      const [kept, duplicate] = walkIds
        .flatMap((walkId) => database.get(walks, walkId) ?? [])
        .sort(compareByPriority);
      if (duplicate) {
        const { readBlob } = sync;
        await mergeWalks({ database, progress, collections, readBlob, kept, duplicate });
      }
    }
  }

  database.subscribe(({ changes = [] }) => {
    const walkChanges = changes.filter(isSyncedWalkChange);
    walkChanges.filter(({ previous }) => !previous).forEach(({ id }) => receivedWalkIds.add(id));
    if (walkChanges.length > 0) {
      enqueue(mergeDuplicates).catch(onError);
    }
  });

  return { waitUntilIdle: () => enqueue(() => {}) };
}
