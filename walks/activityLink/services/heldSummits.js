// A completion never reverts, so an automatic import must not cause one without asking.
import { isEditByWriter, SERVER_WRITER_ID } from '../../../account/sync/services/documents';
import { removeDuplicates } from '../../../common/arrays';
import { isLive } from '../../../common/storage/transaction';
import { ascents } from '../../../hills/services/collections';
import { getHillListIds, getListHillIds } from '../../../hills/services/hillTable';
import {
  COMPLETION_THRESHOLD,
  getMilestoneBadge,
  previewListGains,
} from '../../../hills/services/milestones';
import { walks } from '../../services/collections';
import { addTrackSummits, createAscentWriter, getWalkSummits } from '../../services/walkSummits';
import { heldSummits } from './collections';

/** For each list, the ascents of the last of its hills among `newAscents`. */
export function selectCompletingAscents(newAscents, listIds) {
  const finalHillIds = listIds.map(
    (listId) => newAscents.findLast(({ hillId }) => getHillListIds(hillId).includes(listId)).hillId,
  );
  return newAscents.filter(({ hillId }) => finalHillIds.includes(hillId));
}

const isImportedAscent = ({ collection, previous, next }) =>
  collection === ascents &&
  !previous &&
  isLive(next) &&
  next.syncState === 'sent' &&
  isEditByWriter(next.editIds?.at(-1) ?? '', SERVER_WRITER_ID);

function hasUnsentHill(progress, listId) {
  const isUnsent = (hillId) =>
    progress.isBagged(hillId) &&
    progress.getHillAscents(hillId).every(({ revision }) => revision === 0);
  return getListHillIds(listId).some(isUnsent);
}

/**
 * A before-commit hook. The server cannot see this phone's unsent ascents, so the phone holds an
 * imported summit that would complete a list together with them.
 */
export function holdPulledCompletions(transaction, progress) {
  const newAscents = transaction
    .getChanges()
    .filter(isImportedAscent)
    .map(({ next }) => next)
    .filter(({ hillId }) => !progress.isBagged(hillId));
  if (newAscents.length === 0) {
    return;
  }
  const hillIds = newAscents.map(({ hillId }) => hillId);
  const listIds = previewListGains(progress, hillIds)
    .filter(({ isCompleting }) => isCompleting)
    .map(({ list }) => list.id)
    .filter((listId) => !getMilestoneBadge(transaction, listId, COMPLETION_THRESHOLD))
    .filter((listId) => hasUnsentHill(progress, listId));
  for (const ascent of selectCompletingAscents(newAscents, listIds)) {
    transaction.remove(ascents, ascent.id);
    transaction.put(heldSummits, ascent);
  }
}

/** The held summits that their walks still lack. */
export function listOpenHeldSummits({ database, progress }) {
  return database.list(heldSummits).filter(({ walkId, hillId }) => {
    const walk = database.get(walks, walkId);
    return walk && !getWalkSummits(progress, walk).some((summit) => summit.hillId === hillId);
  });
}

/** Ticks each of `summits` on its walk or, unless `isReached`, makes it a near miss. */
export function resolveHeldSummits({ database, progress, summits, isReached }) {
  return database.transact((transaction) => {
    const ascentWriter = createAscentWriter(transaction, progress);
    const openSummits = listOpenHeldSummits({ database, progress });
    for (const summit of openSummits.filter(({ id }) => summits.some((other) => other.id === id))) {
      const walk = transaction.get(walks, summit.walkId);
      if (isReached) {
        transaction.update(walks, walk.id, addTrackSummits(ascentWriter, walk, [summit]));
      } else if (walk.trackBlobId) {
        const offeredHillIds = removeDuplicates([...walk.offeredHillIds, summit.hillId]);
        transaction.update(walks, walk.id, { offeredHillIds });
      }
      transaction.remove(heldSummits, summit.id);
    }
  });
}
