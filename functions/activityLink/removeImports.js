import { splitIntoChunks } from '../../common/arrays';
import { isLive } from '../../common/storage/transaction';
import { ascents } from '../../hills/services/collections';
import {
  activityImports,
  heldSummits,
  summitOffers,
} from '../../walks/activityLink/services/collections';
import { getOwnName, hasOwnContent } from '../../walks/activityLink/services/ownContent';
import { clearServiceData, clearSummitTime } from '../../walks/activityLink/services/serviceData';
import { walks } from '../../walks/services/collections';
import { transactRecords } from '../common/syncedRecords';
import { isWalkSource } from './records';
import { eraseReleasedTrack } from './serviceTracks';

const IMPORTS_PER_TRANSACTION = 20;

const hasTime = (summit) => Boolean(summit?.reachedAt);

/** Deletes the walk if it has nothing besides the service's data. */
async function stageServiceDataRemoval(transaction, walk, { reason, heldCount }) {
  const walkAscents = await transaction.list(ascents, [['walkId', '==', walk.id]]);
  const hasUserContent = walk.name !== '' || hasOwnContent(walk, walkAscents);
  if (!hasUserContent && walkAscents.length + walk.sharedSummits.length + heldCount === 0) {
    transaction.remove(walks, walk.id);
    return;
  }
  clearServiceData(transaction, walk, walkAscents);
  if (!hasUserContent) {
    transaction.put(summitOffers, { id: walk.id, reason });
  }
}

/** Removes the service's times from a walk's held summits, and resolves to their count. */
async function clearHeldTimes(transaction, walkId) {
  const summits = await transaction.list(heldSummits, [['walkId', '==', walkId]]);
  summits
    .filter(hasTime)
    .forEach((summit) => transaction.put(heldSummits, clearSummitTime(summit)));
  return summits.length;
}

/** Ascents that a duplicate added under version 1.0.0 have the service's times. */
async function clearAscentTimes(transaction, ascentIds) {
  const stored = await Promise.all(ascentIds.map((id) => transaction.getStored(ascents, id)));
  stored.filter(hasTime).forEach((ascent) => transaction.put(ascents, clearSummitTime(ascent)));
}

async function stageImportRemoval(transaction, importRecord, reason) {
  const { id, activityId, walkId, isDuplicate, ascentIds } = importRecord;
  const heldCount = await clearHeldTimes(transaction, walkId);
  const walk = walkId && (await transaction.getStored(walks, walkId));
  if (walk && !isLive(walk)) {
    // The walker deleted this walk, and it must not return after they connect again.
    transaction.put(activityImports, { id, walkId });
    return;
  }
  transaction.remove(activityImports, id);
  if (!walk || isDuplicate) {
    await clearAscentTimes(transaction, ascentIds);
    return;
  }
  const ownName = getOwnName(walk, importRecord);
  if (walk.externalActivityId === activityId) {
    await stageServiceDataRemoval(transaction, { ...walk, name: ownName }, { reason, heldCount });
  } else if (ownName !== walk.name) {
    // The walker's own track has replaced the service's, so only the name came from there.
    transaction.put(walks, { ...walk, name: ownName });
  }
}

/** Removes the service's data for each ActivityImport. No ascent is deleted. */
export async function removeImports(uid, records, reason) {
  for (const chunk of splitIntoChunks(records, IMPORTS_PER_TRANSACTION)) {
    await transactRecords(uid, async (transaction) => {
      await Promise.all(chunk.map((record) => stageImportRemoval(transaction, record, reason)));
      await Promise.all(
        chunk
          .filter(isWalkSource)
          .map(({ walkId }) => eraseReleasedTrack(transaction, { uid, walkId })),
      );
    });
  }
}
