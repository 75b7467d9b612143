// The server cannot see a recording that has not synced yet, so it may import the same outing.
import { groupBy } from '../../../common/arrays';
import { DAY_MS } from '../../../common/format/dates';
import { ascents } from '../../../hills/services/collections';
import { walks } from '../../services/collections';
import { planMerge } from '../../services/trackedWalks';
import { isSameWalk } from '../../services/walkRecords';
import { addTrackSummits, createAscentWriter, getWalkSummits } from '../../services/walkSummits';
import { activityImports, findWalkImport } from './collections';
import { hasOwnContent } from './ownContent';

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
const hasAllAscents = (transaction, activityImport) =>
  Boolean(activityImport?.ascentIds.every((id) => transaction.getStored(ascents, id)));

function mergeIntoOwnWalk(transaction, { progress, linkedWalk, ownWalk }) {
  const stored = transaction.get(walks, ownWalk.id);
  const { newSummits, offeredHillIds } = planMerge({
    stored,
    walk: { ...linkedWalk, summits: getWalkSummits(progress, linkedWalk) },
    getStoredAscent: (ascentId) => transaction.getStored(ascents, ascentId),
  });
  progress.getWalkAscents(linkedWalk.id).forEach(({ id }) => transaction.remove(ascents, id));
  transaction.remove(walks, linkedWalk.id);

  const ascentWriter = createAscentWriter(transaction, {
    getHillAscents: (hillId) =>
      progress.getHillAscents(hillId).filter(({ id }) => transaction.get(ascents, id)),
  });
  const summitFields = addTrackSummits(ascentWriter, { ...stored, offeredHillIds }, newSummits);
  transaction.update(walks, stored.id, summitFields);
}

function mergeDuplicateWalks(transaction, { database, progress }) {
  const timedWalks = database.list(walks).filter((walk) => walk.startedAt !== null);
  const ownWalksByDayIndex = groupBy(
    timedWalks.filter((walk) => !walk.externalActivityId),
    (walk) => getDayIndex(walk.startedAt),
  );
  for (const linkedWalk of timedWalks.filter((walk) => walk.externalActivityId)) {
    const ownWalk = findOwnWalk(ownWalksByDayIndex, linkedWalk);
    if (
      ownWalk &&
      hasAllAscents(transaction, findWalkImport(database, linkedWalk)) &&
      !hasOwnContent(linkedWalk, progress.getWalkAscents(linkedWalk.id))
    ) {
      mergeIntoOwnWalk(transaction, { progress, linkedWalk, ownWalk });
    }
  }
}

const canRevealDuplicate = ({ collection, previous, next }) =>
  collection === walks ||
  collection === activityImports ||
  (collection === ascents && !previous && next?.syncState === 'sent');

/** Merges an imported walk into the walker's own track of it, as soon as the phone has both. */
export function watchDuplicateWalks({ database, progress, onError }) {
  database.subscribe(({ changes }) => {
    if (changes?.some(canRevealDuplicate) && database.list(activityImports).length > 0) {
      database
        .transact((transaction) => mergeDuplicateWalks(transaction, { database, progress }))
        .catch(onError);
    }
  });
}
