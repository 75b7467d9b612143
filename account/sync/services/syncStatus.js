import { getRecordKey } from '../../../common/storage/transaction';
import { syncCursors } from './collections';
import { outboxJobs } from './outbox';
import { getActiveOwner } from './partitions';

/**
 * @typedef {object} SyncStatus
 * @property {?string} uid
 * @property {'unavailable'|'signedOut'|'paused'|'offline'|'syncing'|'retrying'|'idle'} phase
 * @property {?{ transfer: 'upload'|'download'|'files', doneCount: number, totalCount: number }} progress
 * @property {number} waitingCount
 * @property {{ key: string, label: string, name: ?string, message: string, isOverLimit: boolean }[]} failures
 * @property {boolean} isDiskFull
 * @property {boolean} needsAppUpdate the account has records that this version cannot read
 */

const FAILURE_MESSAGES = {
  limit: 'Over the free limit, so it is on this phone only.',
  refused: 'Fellmark’s server did not accept it.',
  server: 'Fellmark’s server had a problem.',
};

/** The status between two sessions, while the partition changes. */
const STARTING_STATUS = {
  uid: null,
  phase: 'syncing',
  progress: null,
  waitingCount: 0,
  failures: [],
  isDiskFull: false,
  needsAppUpdate: false,
};

function describeFailedRecord({ collection, record }) {
  return {
    key: getRecordKey(collection, record.id),
    label: collection.label ?? 'Log entry',
    name: record.name || null,
    message: FAILURE_MESSAGES[record.syncError],
    isOverLimit: record.syncError === 'limit',
  };
}

function describeFailedJob(job, kind) {
  return {
    key: job.id,
    label: kind.label,
    name: null,
    message: job.errorMessage,
    isOverLimit: false,
  };
}

function getTransferPhase(session, { waitingCount, progress }) {
  const error = session.loops.map((loop) => loop.state.error).find(Boolean);
  if (error && !progress) {
    return error.kind === 'offline' ? 'offline' : 'retrying';
  }
  return progress || waitingCount > 0 || !session.hasSynced ? 'syncing' : 'idle';
}

function getPhase(session, activity) {
  if (!session.cloud) {
    return 'unavailable';
  }
  if (!session.uid) {
    return getActiveOwner(session.database) ? 'paused' : 'signedOut';
  }
  return session.network.isOnline() ? getTransferPhase(session, activity) : 'offline';
}

/** @returns {SyncStatus} */
export function computeSyncStatus(session) {
  if (!session) {
    return STARTING_STATUS;
  }
  const { database, jobKinds, unsentRecords } = session;
  const jobs = database.list(outboxJobs).filter((job) => jobKinds.get(job.kindName)?.label);
  const listJobs = (state) => jobs.filter((job) => job.state === state);
  const activity = {
    progress: session.getProgress(),
    waitingCount: unsentRecords.countQueued() + listJobs('queued').length,
  };
  return {
    ...activity,
    uid: session.uid,
    phase: getPhase(session, activity),
    isDiskFull: session.loops.some((loop) => loop.state.error?.code === 'disk-full'),
    failures: [
      ...unsentRecords.listFailed().map(describeFailedRecord),
      ...listJobs('failed').map((job) => describeFailedJob(job, jobKinds.get(job.kindName))),
    ],
    needsAppUpdate: database
      .list(syncCursors)
      .some((cursor) => cursor.skippedByVersion === session.appVersion),
  };
}
