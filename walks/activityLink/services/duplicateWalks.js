// The server cannot see a recording that has not synced yet, so it may import the same outing.
import { groupBy } from '../../../common/arrays';
import { createSerialQueue } from '../../../common/async';
import { DAY_MS } from '../../../common/format/dates';
import { ascents } from '../../../hills/services/collections';
import { walks } from '../../services/collections';
import { commitMerge, joinNotes, mergeOwnContent } from '../../services/mergeWalks';
import { planMerge } from '../../services/trackedWalks';
import { buildAscent, isSameWalk } from '../../services/walkRecords';
import { addTrackSummits, createAscentWriter, getWalkSummits } from '../../services/walkSummits';
import { activityImports, findWalkImport, heldSummits } from './collections';
import { mergeDetachedAscents } from './detachedAscents';
import { getOwnName } from './ownContent';
import { clearSummitTime } from './serviceData';

const getDayIndex = (timestamp) => Math.floor(timestamp / DAY_MS);

function findOwnWalk(ownWalksByDayIndex, linkedWalk) {
  const lastDayIndex = getDayIndex(linkedWalk.endedAt);
  for (let index = getDayIndex(linkedWalk.startedAt) - 1; index <= lastDayIndex; index += 1) {
    const ownWalk = ownWalksByDayIndex.get(index)?.find((walk) => isSameWalk(walk, linkedWalk));
    if (ownWalk) {
      return ownWalk;
    }
  }
  return null;
}

/** Sync pulls one collection at a time, so a walk can arrive before its ascents. */
const hasAllAscents = (database, activityImport) =>
  Boolean(activityImport?.ascentIds.every((id) => database.getTable(ascents).has(id)));

function moveAscentNotes(transaction, ownWalk, linkedAscent) {
  const moved = buildAscent(ownWalk, clearSummitTime(linkedAscent), linkedAscent.sequence);
  const ownAscent = transaction.get(ascents, moved.id) ?? moved;
  const notes = joinNotes(ownAscent.notes, moved.notes);
  transaction.put(ascents, { ...ownAscent, notes });
}

/** Returns the changed fields of `ownWalk`. The service's times and near misses are left behind. */
function moveSummits(transaction, { progress, linkedWalk, ownWalk }) {
  const linkedAscents = progress.getWalkAscents(linkedWalk.id);
  const { newSummits } = planMerge({
    stored: ownWalk,
    walk: { ...linkedWalk, summits: getWalkSummits(progress, linkedWalk).map(clearSummitTime) },
    getStoredAscent: (ascentId) => transaction.getStored(ascents, ascentId),
  });
  linkedAscents.forEach(({ id }) => transaction.remove(ascents, id));

  const ascentWriter = createAscentWriter(transaction, {
    getHillAscents: (hillId) =>
      progress.getHillAscents(hillId).filter(({ id }) => transaction.get(ascents, id)),
  });
  const summitFields = addTrackSummits(ascentWriter, ownWalk, newSummits);
  linkedAscents
    .filter((ascent) => ascent.notes !== '')
    .forEach((ascent) => moveAscentNotes(transaction, ownWalk, ascent));
  return summitFields;
}

function mergeIntoOwnWalk({ database, progress, sync }, { linkedWalk, ownWalk, activityImport }) {
  const pair = { kept: ownWalk, duplicate: linkedWalk };
  return commitMerge({
    ...pair,
    database,
    progress,
    readBlob: sync.readBlob,
    blobIds: linkedWalk.photoBlobIds,
    stageWrites(transaction, copyIdsByBlobId) {
      transaction.update(walks, ownWalk.id, {
        ...moveSummits(transaction, { progress, linkedWalk, ownWalk }),
        ...mergeOwnContent(pair, copyIdsByBlobId),
        name: ownWalk.name || getOwnName(linkedWalk, activityImport),
      });
      database
        .list(heldSummits)
        .filter(({ walkId }) => walkId === linkedWalk.id)
        .forEach((summit) =>
          transaction.put(heldSummits, { ...clearSummitTime(summit), walkId: ownWalk.id }),
        );
      transaction.remove(walks, linkedWalk.id);
    },
  });
}

function findDuplicates(database) {
  const timedWalks = database.list(walks).filter((walk) => walk.startedAt !== null);
  const ownWalksByDayIndex = groupBy(
    timedWalks.filter((walk) => !walk.externalActivityId),
    (walk) => getDayIndex(walk.startedAt),
  );
  return timedWalks
    .filter((walk) => walk.externalActivityId)
    .flatMap((linkedWalk) => {
      const ownWalk = findOwnWalk(ownWalksByDayIndex, linkedWalk);
      const activityImport = ownWalk && findWalkImport(database, linkedWalk);
      return hasAllAscents(database, activityImport) ? { linkedWalk, ownWalk, activityImport } : [];
    });
}

const canRevealDuplicate = ({ collection, previous, next }) =>
  collection === walks ||
  collection === activityImports ||
  (collection === ascents && !previous && next?.syncState === 'sent');

/**
 * Merges an imported walk into the walker's own track of it, as soon as the phone has both.
 * `waitUntilIdle` resolves once no merge is running.
 */
export function watchDuplicateWalks({ database, progress, sync, onError }) {
  const enqueue = createSerialQueue();

  async function mergeDuplicates() {
    await database.transact((transaction) =>
      mergeDetachedAscents(transaction, { database, progress }),
    );
    if (findDuplicates(database).length === 0) {
      return;
    }
    // A new title reaches the walk before its import, and another phone may have merged the pair.
    await sync.syncNow();
    for (const duplicate of findDuplicates(database)) {
      await mergeIntoOwnWalk({ database, progress, sync }, duplicate);
    }
  }

  database.subscribe(({ changes }) => {
    if (changes?.some(canRevealDuplicate) && database.list(activityImports).length > 0) {
      enqueue(mergeDuplicates).catch(onError);
    }
  });

  return { waitUntilIdle: () => enqueue(() => {}) };
}
