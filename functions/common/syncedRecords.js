import { FieldValue } from 'firebase-admin/firestore';
import {
  createBlobChunkWrites,
  createBlobDeletions,
  createOwnershipWrite,
  fetchBlob,
  getChunkCount,
} from '../../account/sync/services/blobDocuments';
import {
  createHeadWrite,
  createRecordWrite,
  getCollectionPath,
  getHeadPath,
  getRecordPath,
  SERVER_WRITER_ID,
} from '../../account/sync/services/documents';
import { parseRecordFields } from '../../common/storage/defineCollection';
import { getRecordKey, isLive } from '../../common/storage/transaction';
import { firestore, readDocument } from './admin';
import { assertAccountExists } from './deletedAccounts';

const toRecord = (snapshot) => (snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null);
const toLiveRecords = (querySnapshot) => querySnapshot.docs.map(toRecord).filter(isLive);

function buildQuery(uid, collectionName, filters = []) {
  return filters.reduce(
    (query, filter) => query.where(...filter),
    firestore.collection(getCollectionPath(uid, collectionName)),
  );
}

export function applyWrites(batch, writes) {
  for (const { path, data, merge = false } of writes) {
    if (data) {
      batch.set(firestore.doc(path), data, { merge });
    } else {
      batch.delete(firestore.doc(path));
    }
  }
}

/**
 * The snapshots of a record's blob manifests. Every change of ownership writes the head, which
 * `transactRecords` locks, so this read needs no lock of its own.
 */
export async function listManifests(uid, collection, recordId) {
  const filters = [['recordKey', '==', getRecordKey(collection, recordId)]];
  return (await buildQuery(uid, 'blobs', filters).get()).docs;
}

/** A function removes only a linked service's track, which has no retention period. */
async function prepareBlobWrites({ uid, collection, record }, stored) {
  const [previousIds, nextIds] = [stored, record].map((version) =>
    isLive(version) ? collection.getBlobIds(version) : [],
  );
  return (await listManifests(uid, collection, record.id)).flatMap((manifest) => {
    const blobId = manifest.id;
    if (nextIds.includes(blobId)) {
      return [createOwnershipWrite({ uid, blobId, unownedSince: null })];
    }
    return previousIds.includes(blobId) ? createBlobDeletions(uid, blobId, manifest.data()) : [];
  });
}

async function prepareWrites(transaction, uid, { collection, fields, deletedAt }) {
  const reference = firestore.doc(getRecordPath(uid, collection, fields.id));
  const stored = toRecord(await transaction.get(reference));
  if (deletedAt && !isLive(stored)) {
    return [];
  }
  const record = {
    ...fields,
    updatedAt: Date.now(),
    deletedAt,
    revision: stored?.revision ?? 0,
    editIds: stored?.editIds,
  };
  const entry = { uid, collection, record };
  const serverTime = FieldValue.serverTimestamp();
  return [
    createRecordWrite({ ...entry, writerId: SERVER_WRITER_ID, serverTime }),
    ...(collection.hasBlobs ? await prepareBlobWrites(entry, stored) : []),
  ];
}

/**
 * Edits a walker's synced records atomically, as another of their phones would. `stageEdits` may
 * run more than once, and its reads do not see its own edits. Resolves to its result.
 */
export function transactRecords(uid, stageEdits) {
  return firestore.runTransaction(async (transaction) => {
    // Locks the head, which orders this commit among the phones' commits.
    await transaction.get(firestore.doc(getHeadPath(uid)));
    await assertAccountExists(uid);
    const editsByKey = new Map();
    const blobDeletions = [];
    function stageEdit(collection, fields, deletedAt) {
      editsByKey.set(getRecordKey(collection, fields.id), { collection, fields, deletedAt });
      return fields;
    }
    const result = await stageEdits({
      getStored: async (collection, id) =>
        toRecord(await transaction.get(firestore.doc(getRecordPath(uid, collection, id)))),
      list: async (collection, filters) =>
        toLiveRecords(await transaction.get(buildQuery(uid, collection.name, filters))),
      put: (collection, record) =>
        stageEdit(collection, parseRecordFields(collection, record), null),
      remove: (collection, id) => stageEdit(collection, { id }, Date.now()),
      eraseBlob: (manifest) =>
        blobDeletions.push(...createBlobDeletions(uid, manifest.id, manifest.data())),
    });
    const edits = [...editsByKey.values()];
    const editWrites = await Promise.all(
      edits.map((edit) => prepareWrites(transaction, uid, edit)),
    );
    const writes = [...editWrites.flat(), ...blobDeletions];
    if (writes.length > 0) {
      const collections = edits.map((edit) => edit.collection);
      const serverTime = FieldValue.serverTimestamp();
      applyWrites(transaction, [...writes, createHeadWrite({ uid, collections, serverTime })]);
    }
    return result;
  });
}

/** A collection's live records. `filters` are `[field, operator, value]`. */
export async function listRecords(uid, collection, filters) {
  return toLiveRecords(await buildQuery(uid, collection.name, filters).get());
}

/** Call this before storing the record that owns the blob. */
export async function writeBlob(uid, { collection, recordId, blobId, bytes }) {
  await assertAccountExists(uid);
  const recordKey = getRecordKey(collection, recordId);
  const serverTime = FieldValue.serverTimestamp();
  for (let index = 0; index < getChunkCount(bytes); index += 1) {
    const batch = firestore.batch();
    applyWrites(batch, createBlobChunkWrites({ uid, recordKey, blobId, bytes, index, serverTime }));
    await batch.commit();
  }
}

export function readBlob(uid, blobId) {
  return fetchBlob({ uid, blobId, getDocument: readDocument });
}
