import { removeDuplicates, splitIntoChunks, sumBy } from '../arrays';
import { sleep } from '../async';
import { createStorageError, UserFacingError } from '../errors';
import { runInSlices } from '../steps';
import { decodeSegment, encodeEntry, encodeEntryInSteps, LOG_FORMAT_VERSION } from './logEntries';

const SEGMENT_FILE_PATTERN = /^(\d+)\.(primary|mirror)$/;
const SNAPSHOT_WRITES_PER_ENTRY = 500;
const MIN_OBSOLETE_WRITES_TO_COMPACT = 1000;

/**
 * @typedef {object} StorageProblem
 * @property {'repaired'|'lossy'|'low-space'} kind
 * @property {string} path
 */

function assertSupportedVersion(entry) {
  if (entry.version > LOG_FORMAT_VERSION) {
    throw new UserFacingError(
      'Your log was saved by a newer version of Fellmark. Update the app to open it.',
      { code: 'newer-format' },
    );
  }
}

async function encodeEntryInSlices(sequence, writes) {
  const text = await runInSlices(encodeEntryInSteps(sequence, writes));
  // A phone appends to a file synchronously, so that starts a new slice.
  await sleep(0);
  return text;
}

/**
 * An append-only, mirrored log of record writes in one directory, and the tables it describes.
 * No file is ever overwritten, so a kill at any moment leaves every earlier entry readable.
 * Callers must not overlap calls to `append` and `compact`.
 */
class RecordLog {
  tables = new Map();
  segmentNumbers = [];
  damagedSegmentNumbers = [];
  activeSegmentNumber = 1;
  lastSequence = 0;
  writeCount = 0;

  constructor({ files, directory, onProblem }) {
    this.files = files;
    this.directory = directory;
    this.onProblem = onProblem;
  }

  /** @returns {Map<string, object>} the collection's records by id, tombstones included */
  getTable(collectionName) {
    let table = this.tables.get(collectionName);
    if (!table) {
      table = new Map();
      this.tables.set(collectionName, table);
    }
    return table;
  }

  getSegmentPaths(segmentNumber) {
    return ['primary', 'mirror'].map((copy) => `${this.directory}/${segmentNumber}.${copy}`);
  }

  applyWrites(writes) {
    // Indexed access: destructuring allocates an iterator per write, which start-up would notice.
    for (let index = 0; index < writes.length; index += 1) {
      const write = writes[index];
      const table = this.getTable(write[0]);
      if (write[2]) {
        table.set(write[1], write[2]);
      } else {
        table.delete(write[1]);
      }
    }
    this.writeCount += writes.length;
  }

  async load() {
    const names = await this.files.list(this.directory);
    const matches = names.map((name) => SEGMENT_FILE_PATTERN.exec(name)).filter(Boolean);
    this.segmentNumbers = removeDuplicates(matches.map((match) => Number(match[1])));
    this.segmentNumbers.sort((a, b) => a - b);

    const statusesBySegment = new Map();
    for (const segmentNumber of this.segmentNumbers) {
      statusesBySegment.set(segmentNumber, await this.loadSegment(segmentNumber));
      this.activeSegmentNumber = segmentNumber;
    }
    this.damagedSegmentNumbers = this.segmentNumbers.filter((segmentNumber) =>
      ['repaired', 'lossy'].includes(statusesBySegment.get(segmentNumber)),
    );
    this.damagedSegmentNumbers.forEach((segmentNumber) =>
      this.onProblem({ kind: statusesBySegment.get(segmentNumber), path: this.directory }),
    );

    const needsRepair = [...statusesBySegment.values()].some((status) => status !== 'intact');
    if (needsRepair || this.isMostlyObsolete()) {
      await this.compact().catch(() => this.onProblem({ kind: 'low-space', path: this.directory }));
    }
  }

  async loadSegment(segmentNumber) {
    const [primary, mirror] = await Promise.allSettled(
      this.getSegmentPaths(segmentNumber).map((path) => this.files.readText(path)),
    );
    // One unreadable copy is damage. Two suggest locked storage, which must not open as empty.
    if (primary.status === 'rejected' && mirror.status === 'rejected') {
      throw primary.reason;
    }
    const { entries, status } = decodeSegment(primary.value ?? '', mirror.value ?? '');
    for (const entry of entries) {
      assertSupportedVersion(entry);
      this.applyWrites(entry.writes);
      this.lastSequence = Math.max(this.lastSequence, entry.sequence);
    }
    return status;
  }

  isMostlyObsolete() {
    const recordCount = sumBy([...this.tables.values()], (table) => table.size);
    return (
      this.writeCount - recordCount > Math.max(recordCount / 2, MIN_OBSOLETE_WRITES_TO_COMPACT)
    );
  }

  /** Writes one entry to both copies. Returns the mirror's error, if only the mirror failed. */
  async writeEntry(writes, { isSliced } = {}) {
    this.lastSequence += 1;
    const text = isSliced
      ? await encodeEntryInSlices(this.lastSequence, writes)
      : encodeEntry(this.lastSequence, writes);
    const [primaryPath, mirrorPath] = this.getSegmentPaths(this.activeSegmentNumber);
    if (!this.segmentNumbers.includes(this.activeSegmentNumber)) {
      this.segmentNumbers.push(this.activeSegmentNumber);
    }
    let isPrimaryWritten = false;
    try {
      await this.files.append(primaryPath, text);
      isPrimaryWritten = true;
      await this.files.append(mirrorPath, text);
      return null;
    } catch (error) {
      // The segment may now end in a partial entry, which must remain its last.
      this.activeSegmentNumber += 1;
      if (isPrimaryWritten) {
        return createStorageError(error);
      }
      throw createStorageError(error);
    }
  }

  /**
   * Stores the writes atomically. Rejects, changing nothing, if they could not be stored. With
   * `isSliced` it yields to the event loop, and the tables still change all at once.
   */
  async append(writes, { isSliced } = {}) {
    const mirrorError = await this.writeEntry(writes, { isSliced });
    if (isSliced) {
      // Applying the writes and notifying listeners cannot be split, so they start a new slice.
      await sleep(0);
    }
    this.applyWrites(writes);
    if (mirrorError) {
      this.onProblem({ kind: 'low-space', path: this.directory });
    }
  }

  /** Writes the current tables to a new segment, then discards the older segments. */
  async compact() {
    const oldSegmentNumbers = [...this.segmentNumbers];
    this.activeSegmentNumber += 1;
    const snapshotSegmentNumber = this.activeSegmentNumber;
    try {
      await this.writeSnapshot();
    } catch (error) {
      await this.discardSegment(snapshotSegmentNumber);
      throw error;
    }
    // Oldest first, or a kill could keep a record and lose the later entry that removes it.
    for (const segmentNumber of oldSegmentNumbers) {
      await this.discardSegment(segmentNumber);
    }
  }

  async writeSnapshot() {
    const writes = [...this.tables].flatMap(([collectionName, table]) =>
      [...table].map(([id, record]) => [collectionName, id, record]),
    );
    for (const chunk of splitIntoChunks(writes, SNAPSHOT_WRITES_PER_ENTRY)) {
      const mirrorError = await this.writeEntry(chunk);
      if (mirrorError) {
        throw mirrorError;
      }
    }
  }

  async discardSegment(segmentNumber) {
    const isDamaged = this.damagedSegmentNumbers.includes(segmentNumber);
    for (const path of this.getSegmentPaths(segmentNumber)) {
      if (isDamaged && (await this.files.getSize(path)) !== null) {
        await this.files.move(path, `${path}.damaged-${Date.now()}`);
      } else {
        await this.files.remove(path);
      }
    }
    this.segmentNumbers = this.segmentNumbers.filter((number) => number !== segmentNumber);
  }
}

/**
 * @param {object} options
 * @param {object} options.files the files driver
 * @param {string} options.directory
 * @param {(problem: StorageProblem) => void} options.onProblem
 */
export async function openRecordLog(options) {
  const log = new RecordLog(options);
  await log.load();
  return log;
}
