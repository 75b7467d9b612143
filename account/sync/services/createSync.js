import { createSerialQueue } from '../../../common/async';
import { createEmitter } from '../../../common/emitter';
import { MINUTE_MS } from '../../../common/format/dates';
import { getPartitionDirectory } from '../../../common/storage/database';
import { downloadBlob } from './blobTransfer';
import { getJob, outboxJobs } from './outbox';
import { activatePartition, finishPartitionWork, markPartitionsForDeletion } from './partitions';
import { requeueJobs } from './sendJobs';
import SyncSession from './SyncSession';
import { computeSyncStatus } from './syncStatus';
import { requeueRecords } from './unsentRecords';

const DELETION_TIMEOUT_MS = 9 * MINUTE_MS;

/**
 * The sync engine and outbox. See docs/sync.md.
 * @param {object} dependencies
 * @param {object} dependencies.database
 * @param {object[]} dependencies.collections every collection, in the order in which they sync
 * @param {object[]} [dependencies.collectionsPulledFirst] exceptions to that order, for pulls only
 * @param {?object} dependencies.cloud null in a build with no Firebase settings
 * @param {object} dependencies.network
 * @param {object} dependencies.random
 * @param {string} dependencies.appVersion
 * @param {(error: Error) => void} dependencies.reportError
 */
export function createSync(dependencies) {
  const { database, cloud, reportError } = dependencies;
  const emitter = createEmitter();
  const enqueue = createSerialQueue();
  const jobKinds = new Map();
  let session = null;
  let status = null;

  function onChange() {
    status = null;
    emitter.emit();
  }

  function stopSession() {
    session?.stop();
    session = null;
  }

  // Unfinished work is resumed at the next start, so it does not fail the sign-in.
  function reportUnfinishedWork(error) {
    if (error.code === 'disk-full') {
      database.reportProblem({
        kind: 'low-space',
        path: getPartitionDirectory(database.partitionId),
      });
    }
    reportError(error);
  }

  function startSession(uid) {
    stopSession();
    session = new SyncSession({ ...dependencies, uid, jobKinds, onChange });
    session.start();
    onChange();
  }

  async function activateAccount(uid) {
    const previousUid = session?.uid ?? null;
    stopSession();
    try {
      await activatePartition(dependencies, uid);
    } catch (error) {
      startSession(previousUid);
      throw error;
    }
    await finishPartitionWork(dependencies).catch(reportUnfinishedWork);
    startSession(uid);
  }

  async function deleteAccount() {
    const { uid } = session;
    stopSession();
    try {
      await cloud.call('deleteAccount', {}, { timeoutMs: DELETION_TIMEOUT_MS });
    } catch (error) {
      startSession(uid);
      throw error;
    }
    await markPartitionsForDeletion(database, uid);
    await activateAccount(null);
  }

  async function readBlob(blobId) {
    const readingSession = session;
    const bytes = await database.blobs.read(blobId);
    if (bytes || !readingSession?.uid) {
      return bytes;
    }
    return downloadBlob(readingSession, blobId).catch((error) => {
      readingSession.handleError(error);
      return null;
    });
  }

  return {
    subscribe: emitter.subscribe,
    getUid: () => session?.uid ?? null,
    getProgress: () => session?.getProgress() ?? null,
    getStatus() {
      status ??= computeSyncStatus(session);
      return status;
    },
    registerJobKind: (kind) => jobKinds.set(kind.name, kind),

    /** Shows and syncs the data of `uid`, or the signed-out data if it is null. Needs no network. */
    activateAccount: (uid) => enqueue(() => activateAccount(uid)),
    /** Stops syncing. The account's data stays visible, and new records still belong to it. */
    pauseAccount: () => enqueue(() => startSession(null)),
    /** Deletes the active account, with its data on the server and on this phone. */
    deleteAccount: () => enqueue(deleteAccount),
    stop: stopSession,

    /** Resolves, and never rejects, after one attempt to send and fetch everything. */
    syncNow: async () => session?.runLoops(),
    /** A blob's bytes, fetched now if the phone lacks them. Null if they are unavailable. */
    readBlob,
    retryJob: (kind, id) =>
      database.transact((transaction) => requeueJobs(transaction, [getJob(transaction, kind, id)])),
    retryFailures: () =>
      database.transact((transaction) => {
        requeueRecords(transaction, session?.unsentRecords.listFailed() ?? []);
        requeueJobs(transaction, database.list(outboxJobs));
      }),
  };
}
