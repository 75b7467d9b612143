import { ascents, badges } from '../../hills/services/collections';
import { createProgress } from '../../hills/services/progress';
import { activityImports, heldSummits } from '../../walks/activityLink/services/collections';
import { watchDuplicateWalks } from '../../walks/activityLink/services/duplicateWalks';
import { holdPulledCompletions } from '../../walks/activityLink/services/heldSummits';
import {
  clearHeldSummitTimes,
  clearRemovedImports,
} from '../../walks/activityLink/services/serviceData';
import { walks } from '../../walks/services/collections';
import { mergeSyncedAscents } from '../../walks/services/syncedAscentDuplicates';
import { watchSyncedDuplicates } from '../../walks/services/syncedDuplicates';
import { addWalkDeletionConflictHook } from '../../walks/services/walkDeletionConflicts';
import { restoreSharedSummits } from '../../walks/services/walkSummits';
import { createMemoryCloud } from './memoryCloud';
import { createSyncDevice } from './syncDevice';

const SYNC_ROUND_COUNT = 4;
const collections = [ascents, badges, walks, activityImports, heldSummits];

/** A phone with the real sync engine and the app's rules for walks that conflict. */
export async function createWalkPhone(server) {
  const cloud = createMemoryCloud(server);
  const { database, sync, faults } = await createSyncDevice({
    cloud,
    collections,
    uid: 'walker-a',
  });
  const progress = createProgress(database);
  const phone = { database, sync, progress, faults };
  database.addBeforeCommitHook((transaction) => mergeSyncedAscents(transaction, database));
  database.addBeforeCommitHook((transaction) => restoreSharedSummits(transaction, phone));
  database.addBeforeCommitHook((transaction) => clearRemovedImports(transaction, progress));
  database.addBeforeCommitHook((transaction) => clearHeldSummitTimes(transaction, database));
  database.addBeforeCommitHook((transaction) => holdPulledCompletions(transaction, progress));
  addWalkDeletionConflictHook(database);
  const options = { ...phone, collections, onError: (error) => faults.push(error) };
  const watchers = [watchSyncedDuplicates(options), watchDuplicateWalks(options)];
  return {
    ...phone,
    async syncAndMerge() {
      await sync.syncNow();
      await Promise.all(watchers.map((watcher) => watcher.waitUntilIdle()));
    },
  };
}

export async function syncWalkPhones(phones, { isConcurrent = false } = {}) {
  for (let round = 0; round < SYNC_ROUND_COUNT; round += 1) {
    if (isConcurrent) {
      await Promise.all(phones.map((phone) => phone.syncAndMerge()));
    } else {
      for (const phone of phones) {
        await phone.syncAndMerge();
      }
    }
  }
  expect(phones.flatMap((phone) => phone.faults)).toEqual([]);
}
