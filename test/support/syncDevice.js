import { randomUUID } from 'node:crypto';
import { syncCursors, syncWriters } from '../../account/sync/services/collections';
import { createSync } from '../../account/sync/services/createSync';
import { outboxJobs } from '../../account/sync/services/outbox';
import { CloudError } from '../../common/cloudError';
import { UserFacingError } from '../../common/errors';
import { createDatabase } from '../../common/storage/database';
import { parseRecordFields } from '../../common/storage/defineCollection';
import { createMemoryFiles } from './memoryFiles';

const runningEngines = [];
afterEach(() => runningEngines.splice(0).forEach((sync) => sync.stop()));

/** An interceptor for the memory cloud, under which the first commit lands unacknowledged. */
export function dropAcknowledgement({ method }, respond) {
  const response = respond();
  if (method === 'commit') {
    throw new CloudError('offline');
  }
  return response;
}

/** A phone with the real database and sync engine, over in-memory files. */
export async function createSyncDevice({
  cloud,
  collections,
  uid,
  jobKinds = [],
  getNow,
  collectionsPulledFirst,
}) {
  const device = { cloud, files: createMemoryFiles(), faults: [] };

  /** Restarts the phone without activating an account. */
  device.reopen = async ({ appVersion = '1.0.0', ...overrides } = {}) => {
    const options = { collections, ...overrides };
    device.sync?.stop();
    device.files.restart();
    device.database = await createDatabase({ files: device.files, getNow }).open();
    device.sync = createSync({
      database: device.database,
      collections: [...options.collections, syncCursors, syncWriters, outboxJobs],
      collectionsPulledFirst,
      cloud,
      appVersion,
      network: { isOnline: () => true, subscribe: () => () => {} },
      random: { createUuid: randomUUID },
      reportError: (error) => error instanceof UserFacingError || device.faults.push(error),
    });
    runningEngines.push(device.sync);
    jobKinds.forEach(device.sync.registerJobKind);
  };

  device.restart = async ({ uid: activeUid = uid, ...overrides } = {}) => {
    await device.reopen(overrides);
    await device.sync.activateAccount(activeUid);
  };

  /** Syncs once with the memory cloud's requests passing through `intercept`. */
  device.syncThrough = async (intercept) => {
    const previousIntercept = cloud.intercept;
    cloud.intercept = intercept;
    await device.sync.syncNow();
    cloud.intercept = previousIntercept;
  };

  /** Live records without their metadata, in order of id. */
  device.listFields = (collection) =>
    device.database
      .list(collection)
      .map((record) => parseRecordFields(collection, record))
      .sort((first, second) => first.id.localeCompare(second.id));

  await device.restart();
  return device;
}

export async function syncSequentially(...devices) {
  for (const device of devices) {
    await device.sync.syncNow();
  }
}
