import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import * as v from 'valibot';
import { splitIntoChunks } from '../../common/arrays';
import { createTimeSlicer } from '../../common/async';
import { UserFacingError } from '../../common/errors';
import { decodeText, MEGABYTE } from '../../common/format/bytes';
import { filterInSteps, forEachInSteps } from '../../common/steps';
import { listOwnedBlobIds } from '../../common/storage/blobStore';
import { parseRecordFields } from '../../common/storage/defineCollection';

// A backup is JSON Lines: a header, batches of records, one line for each blob, then an end mark.
// It is written and read a line at a time, so memory does not grow with tracks and photos.
const BACKUP_FORMAT = 'fellmark-backup';
const BACKUP_VERSION = 1;
const RECORDS_PER_LINE = 100;
const MAX_LINE_BYTES = 64 * MEGABYTE;
const NEWLINE_BYTE = 10;

const createDamageError = (cause) =>
  new UserFacingError('This backup is damaged or incomplete, so nothing was restored.', { cause });

const listBackedUp = (collections) => collections.filter((collection) => collection.isBackedUp);

/**
 * Passes the backup's text to `append`, line by line. Resolves to the number of blobs that were left
 * out because `readBlob` resolved to null.
 */
export async function writeBackup({ database, collections, readBlob, append }) {
  const timeSlicer = createTimeSlicer();
  async function appendLine(value) {
    await append(`${JSON.stringify(value)}\n`);
    if (timeSlicer.isYieldDue()) {
      await timeSlicer.yieldToEventLoop();
    }
  }

  const snapshots = listBackedUp(collections).map((collection) => ({
    collection,
    records: database.list(collection),
  }));
  await appendLine({ format: BACKUP_FORMAT, version: BACKUP_VERSION });
  for (const { collection, records } of snapshots) {
    for (const chunk of splitIntoChunks(records, RECORDS_PER_LINE)) {
      await appendLine({ collection: collection.name, records: chunk });
    }
  }
  const blobIds = snapshots.flatMap(({ collection, records }) =>
    records.flatMap(collection.getBlobIds),
  );
  let missingBlobCount = 0;
  for (const blobId of blobIds) {
    const bytes = await readBlob(blobId);
    if (bytes) {
      await appendLine({ blobId, base64: toBase64(bytes) });
    } else {
      missingBlobCount += 1;
    }
  }
  await appendLine({ isEnd: true });
  return missingBlobCount;
}

async function forEachLine(file, handleLine) {
  let offset = 0;
  let windowSize = 4 * MEGABYTE;
  while (offset < file.size) {
    const length = Math.min(windowSize, file.size - offset);
    const bytes = await file.readRange(offset, length);
    const wholeLinesLength =
      offset + length === file.size ? length : bytes.lastIndexOf(NEWLINE_BYTE) + 1;
    if (wholeLinesLength === 0) {
      windowSize *= 2;
    }
    if (windowSize > MAX_LINE_BYTES) {
      throw createDamageError();
    }
    for (const line of decodeText(bytes.subarray(0, wholeLinesLength))
      .split('\n')
      .filter((text) => text.trim())) {
      await handleLine(line);
    }
    offset += wholeLinesLength;
  }
}

async function assertIsBackup(file) {
  const opening = decodeText(await file.readRange(0, Math.min(file.size, 100)));
  const version = new RegExp(`^\\{"format":"${BACKUP_FORMAT}","version":(\\d+)`).exec(opening)?.[1];
  if (!version) {
    throw new UserFacingError(
      'This is not a Fellmark backup. To bring in a CSV log, use “Import a log”.',
    );
  }
  if (Number(version) > BACKUP_VERSION) {
    throw new UserFacingError(
      'This backup was made by a newer version of Fellmark. Update the app to restore it.',
    );
  }
}

function parseLine(text, collections) {
  try {
    const line = JSON.parse(text);
    const collection = listBackedUp(collections).find(({ name }) => name === line.collection);
    return {
      isEnd: line.isEnd === true,
      blob: line.blobId && { id: line.blobId, bytes: fromBase64(line.base64) },
      entries: (line.records ?? []).map((record) => ({
        collection,
        fields: parseRecordFields(collection, record),
        updatedAt: v.parse(v.number(), record.updatedAt),
      })),
    };
  } catch (error) {
    throw createDamageError(error);
  }
}

function isMissingOrOutdated(database, { collection, fields, updatedAt }) {
  const current = database.get(collection, fields.id);
  return !current || current.updatedAt < updatedAt;
}

/** Keeps the backup's `updatedAt`, so that a newer backup can still replace the record. */
function putRestoredRecord(transaction, { collection, fields, updatedAt }) {
  const previousUpdatedAt = transaction.getStored(collection, fields.id)?.updatedAt ?? 0;
  transaction.putStored(collection, {
    ...transaction.put(collection, fields),
    updatedAt: Math.max(updatedAt, previousUpdatedAt + 1),
  });
}

/** Steps that return the number stored. Sync or an edit may have changed a record since it was read. */
function* stageRestore(transaction, entries) {
  const neededEntries = yield* filterInSteps(entries, (entry) =>
    isMissingOrOutdated(transaction, entry),
  );
  yield* forEachInSteps(neededEntries, (entry) => putRestoredRecord(transaction, entry));
  return neededEntries.length;
}

function removeUnownedBlobs({ database, collections }, blobIds) {
  const ownedIds = new Set(listOwnedBlobIds({ database, collections }));
  const unownedIds = blobIds.filter((blobId) => !ownedIds.has(blobId));
  return Promise.allSettled(unownedIds.map(database.blobs.remove));
}

/**
 * Merges a backup into the log: it adds what is missing and removes nothing. Records are stored in
 * one transaction, after the whole file has been read. Resolves to the number restored.
 */
export async function restoreBackup({ database, collections, file }) {
  const { partitionId } = database;
  await assertIsBackup(file);
  const timeSlicer = createTimeSlicer();
  const entries = [];
  const ownedBlobIds = new Set();
  const writtenBlobIds = [];
  let isComplete = false;

  function assertSameAccount() {
    if (database.partitionId !== partitionId) {
      throw new UserFacingError('The account changed, so nothing was restored. Please try again.');
    }
  }

  async function handleLine(text) {
    assertSameAccount();
    const line = parseLine(text, collections);
    for (const entry of line.entries) {
      const isNeeded = isMissingOrOutdated(database, entry);
      const keptRecord = isNeeded ? entry.fields : database.get(entry.collection, entry.fields.id);
      entry.collection.getBlobIds(keptRecord).forEach((blobId) => ownedBlobIds.add(blobId));
      if (isNeeded) {
        entries.push(entry);
      }
    }
    if (ownedBlobIds.has(line.blob?.id) && !(await database.blobs.has(line.blob.id))) {
      await database.blobs.write(line.blob.id, line.blob.bytes);
      writtenBlobIds.push(line.blob.id);
    }
    isComplete = line.isEnd;
    if (timeSlicer.isYieldDue()) {
      await timeSlicer.yieldToEventLoop();
    }
  }

  try {
    await forEachLine(file, handleLine);
    if (!isComplete) {
      throw createDamageError();
    }
    return await database.transactInSlices((transaction) => {
      assertSameAccount();
      return stageRestore(transaction, entries);
    });
  } finally {
    await removeUnownedBlobs({ database, collections }, writtenBlobIds);
  }
}
