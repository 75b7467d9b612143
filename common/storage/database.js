import * as v from 'valibot';
import { createSerialQueue, sleep } from '../async';
import { createEmitter } from '../emitter';
import { runInSlices } from '../steps';
import { createBlobStore } from './blobStore';
import { defineCollection, idSchema } from './defineCollection';
import { openRecordLog } from './recordLog';
import { createTransaction, isLive } from './transaction';

const INITIAL_PARTITION_ID = 'initial';
const MIN_CHANGES_FOR_SLICED_COMMIT = 1000;

const activePartition = defineCollection({
  name: 'activePartition',
  scope: 'device',
  fields: { partitionId: idSchema },
});

// plugins/withBackupExclusions.js keeps the `local` directory out of the phone's own backups.
const ROOT_DIRECTORIES_BY_SCOPE = { account: 'partitions', local: 'local' };

/** The scopes that have a record log in each partition. */
export const PARTITION_SCOPES = Object.keys(ROOT_DIRECTORIES_BY_SCOPE);

export const getPartitionDirectory = (partitionId, scope = 'account') =>
  `${ROOT_DIRECTORIES_BY_SCOPE[scope]}/${v.parse(idSchema, partitionId)}`;

export const getBlobDirectory = (partitionId) => `${getPartitionDirectory(partitionId)}/blobs`;

function getReleasedBlobIds({ collection, previous, next }) {
  const getBlobIds = (record) => (isLive(record) ? collection.getBlobIds(record) : []);
  const retainedIds = getBlobIds(next);
  return getBlobIds(previous).filter((blobId) => !retainedIds.includes(blobId));
}

/**
 * The phone's records. Reads are synchronous and from memory; a write is visible only once it is
 * on disk. Account and local collections live in the active partition, one for each account.
 */
class Database {
  /** @type {import('./recordLog').StorageProblem[]} */
  problems = [];
  partitionId = INITIAL_PARTITION_ID;
  logsByScope = {};
  liveRecordCache = new Map();
  beforeCommitHooks = [];
  commitPreparers = [];
  emitter = createEmitter();
  enqueue = createSerialQueue();

  constructor({ files, getNow = Date.now }) {
    this.files = files;
    this.getNow = getNow;
    this.blobs = createBlobStore({
      files,
      getDirectory: () => getBlobDirectory(this.partitionId),
    });
  }

  async open() {
    await this.enqueue(async () => {
      this.logsByScope.device = await this.openLog('device');
      this.partitionId = this.get(activePartition, 'active')?.partitionId ?? INITIAL_PARTITION_ID;
      this.activatePartition(await this.openPartitionLogs(this.partitionId));
    });
    return this;
  }

  /** Makes another partition active, now and after a restart. The previous one stays on disk. */
  switchPartition(partitionId) {
    return this.enqueue(async () => {
      const logs = await this.openPartitionLogs(partitionId);
      await this.runTransaction((transaction) =>
        transaction.put(activePartition, { id: 'active', partitionId }),
      );
      this.partitionId = partitionId;
      this.activatePartition(logs);
    });
  }

  async openPartitionLogs(partitionId) {
    const logsByScope = {};
    for (const scope of PARTITION_SCOPES) {
      logsByScope[scope] = await this.openLog(getPartitionDirectory(partitionId, scope));
    }
    return logsByScope;
  }

  openLog(parentDirectory) {
    return openRecordLog({
      files: this.files,
      directory: `${parentDirectory}/records`,
      onProblem: (problem) => this.reportProblem(problem),
    });
  }

  reportProblem(problem) {
    this.problems.push(problem);
    this.emitter.emit({ type: 'problem', problem });
  }

  activatePartition(logsByScope) {
    Object.assign(this.logsByScope, logsByScope);
    this.liveRecordCache.clear();
    this.emitter.emit({ type: 'load' });
  }

  getTable(collection) {
    return this.logsByScope[collection.scope].getTable(collection.name);
  }

  get(collection, id) {
    const record = this.getTable(collection).get(id);
    return isLive(record) ? record : null;
  }

  /** Live records. The array is shared until the collection changes: copy it before sorting. */
  list(collection) {
    if (!this.liveRecordCache.has(collection.name)) {
      this.liveRecordCache.set(collection.name, this.listStored(collection).filter(isLive));
    }
    return this.liveRecordCache.get(collection.name);
  }

  /** All records, tombstones included. */
  listStored(collection) {
    return Array.from(this.getTable(collection).values());
  }

  /**
   * Listens for `{ type: 'load' }` (every account record may differ), `{ type: 'commit', changes }`
   * and `{ type: 'problem', problem }`.
   */
  subscribe = this.emitter.subscribe;

  /** `hook(transaction)` runs before each commit and may add derived writes to it. */
  addBeforeCommitHook(hook) {
    this.beforeCommitHooks.push(hook);
  }

  /**
   * `prepareCommit(changes)` returns steps that run before a large sliced commit, so that a listener
   * can precompute its response. If the commit succeeds, its event has the same `changes` array.
   */
  addCommitPreparer(prepareCommit) {
    this.commitPreparers.push(prepareCommit);
  }

  /**
   * Runs the synchronous `stageWrites(transaction)` and stores all of its writes or none.
   * Resolves to the callback's result. A transaction writes to one scope only.
   */
  transact(stageWrites) {
    return this.enqueue(() => this.runTransaction(stageWrites));
  }

  /**
   * As `transact`, for thousands of writes. `createSteps(transaction)` returns steps (see
   * common/steps.js). Later transactions wait, and readers see all of the writes or none.
   */
  transactInSlices(createSteps) {
    return this.enqueue(async () => {
      const transaction = this.beginTransaction();
      const result = await runInSlices(createSteps(transaction));
      const isLarge = transaction.getChanges().length >= MIN_CHANGES_FOR_SLICED_COMMIT;
      await (isLarge ? this.commitInSlices(transaction) : this.commitAtOnce(transaction));
      return result;
    });
  }

  put(collection, record) {
    return this.transact((transaction) => transaction.put(collection, record));
  }

  update(collection, id, fields) {
    return this.transact((transaction) => transaction.update(collection, id, fields));
  }

  remove(collection, id) {
    return this.transact((transaction) => transaction.remove(collection, id));
  }

  /** Erases the scope's superseded and purged records from disk. */
  compact(scope) {
    return this.enqueue(() => this.logsByScope[scope].compact());
  }

  beginTransaction() {
    return createTransaction({
      getTable: (collection) => this.getTable(collection),
      now: this.getNow(),
    });
  }

  async runTransaction(stageWrites) {
    const transaction = this.beginTransaction();
    const result = stageWrites(transaction);
    await this.commitAtOnce(transaction);
    return result;
  }

  commitAtOnce(transaction) {
    this.beforeCommitHooks.forEach((hook) => hook(transaction));
    return this.commitChanges(transaction.getChanges());
  }

  async commitInSlices(transaction) {
    for (const hook of this.beforeCommitHooks) {
      await sleep(0);
      hook(transaction);
    }
    const changes = transaction.getChanges();
    for (const prepareCommit of this.commitPreparers) {
      await sleep(0);
      await runInSlices(prepareCommit(changes));
    }
    await sleep(0);
    await this.commitChanges(changes, { isSliced: true });
  }

  async commitChanges(changes, appendOptions) {
    if (changes.length === 0) {
      return;
    }
    const { scope } = changes[0].collection;
    const otherChange = changes.find((change) => change.collection.scope !== scope);
    if (otherChange) {
      throw new Error(
        `A transaction cannot write both scope=${scope} and scope=${otherChange.collection.scope}.`,
      );
    }
    await this.logsByScope[scope].append(
      changes.map(({ collection, id, next }) => [collection.name, id, next]),
      appendOptions,
    );
    changes.forEach((change) => this.liveRecordCache.delete(change.collection.name));
    this.emitter.emit({ type: 'commit', changes });
    const blobChanges = changes.filter((change) => change.collection.hasBlobs);
    // The commit succeeds even if a blob cannot be deleted, which leaves an orphaned file.
    await Promise.allSettled(blobChanges.flatMap(getReleasedBlobIds).map(this.blobs.remove));
  }
}

export const createDatabase = (options) => new Database(options);
