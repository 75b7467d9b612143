import { removeDuplicates } from '../../../common/arrays';
import { CancelledError } from '../../../common/async';
import { MINUTE_MS } from '../../../common/format/dates';
import { isLive } from '../../../common/storage/transaction';
import { entitlementCache } from '../../services/entitlementCache';
import { downloadMissingBlobs } from './blobTransfer';
import { syncWriters } from './collections';
import { getHeadPath } from './documents';
import { createFailurePolicy } from './failurePolicy';
import { outboxJobs } from './outbox';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { createRetryLoop } from './retryLoop';
import { sendJobs } from './sendJobs';
import { createUnsentRecords, requeueRecords } from './unsentRecords';

// Lets the screen finish drawing, and lets a burst of edits share one request.
const START_DELAY_MS = 300;
const WRITER_ID_LENGTH = 8;
const REQUEST_METHODS = ['getDocument', 'queryDocuments', 'countDocuments', 'commit', 'call'];

/** The cloud driver, except that no request starts or returns once the session has stopped. */
function guardCloud(cloud, assertIsActive) {
  const guardedMethods = REQUEST_METHODS.map((name) => [
    name,
    async (...requestArguments) => {
      assertIsActive();
      const response = await cloud[name](...requestArguments);
      assertIsActive();
      return response;
    },
  ]);
  return { ...cloud, ...Object.fromEntries(guardedMethods) };
}

function addsBlob({ collection, previous, next }) {
  const previousIds = isLive(previous) ? collection.getBlobIds(previous) : [];
  return isLive(next) && collection.getBlobIds(next).some((id) => !previousIds.includes(id));
}

const mayFreeQuota = ({ collection, previous, next }) =>
  collection === entitlementCache || (collection.limitAction && isLive(previous) && !isLive(next));

/**
 * Syncs one partition, from the moment it becomes active until `stop`. Work that is in flight then
 * ends with a CancelledError, so it can touch neither the next account's data nor its credentials.
 * With a null `uid`, only the jobs that need no sign-in are sent.
 */
export default class SyncSession {
  isStopped = false;
  hasSynced = false;
  writerId = null;
  headTime = null;
  stopWatchingHead = null;
  unsubscribers = [];
  progressByTransfer = {};
  downloadsByBlobId = new Map();
  isFinalFailure = createFailurePolicy();

  constructor({ cloud, collections, collectionsPulledFirst = [], ...dependencies }) {
    Object.assign(this, dependencies);
    this.cloud = cloud && guardCloud(cloud, this.assertIsActive);
    this.collections = collections.filter((collection) => collection.isSynced);
    this.collectionsInPullOrder = removeDuplicates([
      ...collectionsPulledFirst,
      ...this.collections,
    ]);
    this.unsentRecords = createUnsentRecords(this);
    this.recordLoop = this.createLoop(() => this.uid && this.syncRecords());
    this.jobLoop = this.createLoop(() => sendJobs(this));
    this.blobLoop = this.createLoop(() => this.uid && downloadMissingBlobs(this));
    this.loops = [this.recordLoop, this.jobLoop, this.blobLoop];
  }

  assertIsActive = () => {
    if (this.isStopped) {
      throw new CancelledError();
    }
  };

  transact = (stageWrites) =>
    this.database.transact((transaction) => {
      this.assertIsActive();
      return stageWrites(transaction);
    });

  handleError = (error) => {
    if (!this.isStopped) {
      this.reportError(error);
    }
  };

  createLoop(task) {
    return createRetryLoop({
      task: () => this.cloud && this.network.isOnline() && task(),
      onChange: this.onChange,
      onError: this.handleError,
    });
  }

  start() {
    const scheduleLoops = () => this.loops.forEach((loop) => loop.schedule(START_DELAY_MS));
    this.unsubscribers = [
      this.database.subscribe(
        (event) => event.type === 'commit' && this.handleCommit(event.changes),
      ),
      this.network.subscribe(scheduleLoops),
      this.network.subscribe(this.onChange),
    ];
    scheduleLoops();
  }

  stop() {
    this.isStopped = true;
    this.loops.forEach((loop) => loop.stop());
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    this.stopWatchingHead?.();
  }

  async runLoops() {
    for (const loop of this.loops) {
      await loop.run();
    }
  }

  getProgress() {
    const { download, upload, files } = this.progressByTransfer;
    return download ?? upload ?? files ?? null;
  }

  setProgress(transfer, counts) {
    this.progressByTransfer[transfer] = counts && { transfer, ...counts };
    this.onChange();
  }

  async syncRecords() {
    this.writerId ??= await this.loadWriterId();
    await pullChanges(this);
    this.stopWatchingHead ??= this.watchHead();
    await pushChanges(this);
    this.hasSynced = true;
  }

  loadWriterId() {
    return this.transact((transaction) => {
      const [writer] = this.database.list(syncWriters);
      const id = this.random.createUuid().slice(-WRITER_ID_LENGTH);
      return (writer ?? transaction.put(syncWriters, { id })).id;
    });
  }

  // The listener only prompts a pull. Nothing that it reports, or fails to, changes local data.
  watchHead() {
    this.assertIsActive();
    return this.cloud.watchDocument(
      getHeadPath(this.uid),
      (head) => {
        // A snapshot shows that the connection is back, so a loop need not wait out its backoff.
        const offlineLoops = this.loops.filter((loop) => loop.state.error?.kind === 'offline');
        offlineLoops.forEach((loop) => loop.schedule(START_DELAY_MS));
        if (head && head.syncedAt.getTime() !== this.headTime) {
          this.recordLoop.schedule(START_DELAY_MS);
        }
      },
      () => {
        this.stopWatchingHead = null;
        this.recordLoop.schedule(MINUTE_MS);
      },
    );
  }

  getLoopForChange({ collection, next }) {
    if (collection === outboxJobs) {
      return next?.state === 'queued' ? this.jobLoop : null;
    }
    return next?.syncState === 'queued' ? this.recordLoop : null;
  }

  handleCommit(changes) {
    changes.forEach(this.unsentRecords.applyChange);
    const loops = new Set(changes.map((change) => this.getLoopForChange(change)));
    loops.forEach((loop) => loop?.schedule(START_DELAY_MS));
    if (changes.some(addsBlob)) {
      this.blobLoop.schedule(START_DELAY_MS);
    }
    if (changes.some(mayFreeQuota)) {
      this.requeueRecordsOverLimit().catch(this.handleError);
    }
    this.onChange();
  }

  requeueRecordsOverLimit() {
    return this.transact((transaction) => {
      const failures = this.unsentRecords.listFailed();
      requeueRecords(
        transaction,
        failures.filter(({ record }) => record.syncError === 'limit'),
      );
    });
  }
}
