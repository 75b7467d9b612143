// A blob outlives its record, because an unsent edit on another phone may still restore the record.
import { FieldValue } from 'firebase-admin/firestore';
import * as v from 'valibot';
import {
  BLOB_RETENTION_DAYS,
  createBlobDeletions,
} from '../../account/sync/services/blobDocuments';
import { createHeadWrite, getHeadPath, getRecordPath } from '../../account/sync/services/documents';
import { groupBy } from '../../common/arrays';
import { DAY_MS } from '../../common/format/dates';
import { idSchema } from '../../common/storage/defineCollection';
import { isLive } from '../../common/storage/transaction';
import { walks } from '../../walks/services/collections';
import { firestore } from '../common/admin';
import { applyWrites } from '../common/syncedRecords';

const PAGE_SIZE = 200;
const COLLECTIONS_WITH_BLOBS = [walks];

/** A manifest is marked although it is owned if, for example, two phones uploaded the same blob. */
async function isBlobOwned(transaction, uid, manifest) {
  const [collectionName, recordId] = manifest.get('recordKey').split('/');
  const collection = COLLECTIONS_WITH_BLOBS.find(({ name }) => name === collectionName);
  if (!collection || !v.is(idSchema, recordId)) {
    return false;
  }
  const snapshot = await transaction.get(firestore.doc(getRecordPath(uid, collection, recordId)));
  const record = snapshot.data();
  return isLive(record) && collection.getBlobIds(record).includes(manifest.id);
}

function eraseBlobIfExpired({ uid, reference, cutoffTime }) {
  return firestore.runTransaction(async (transaction) => {
    // Locks the head, which orders this commit among the phones' commits.
    const [manifest] = await transaction.getAll(reference, firestore.doc(getHeadPath(uid)));
    const unownedSince = manifest.get('unownedSince')?.toDate();
    if (!unownedSince || unownedSince > cutoffTime) {
      return;
    }
    if (await isBlobOwned(transaction, uid, manifest)) {
      transaction.update(reference, { unownedSince: null });
      return;
    }
    const serverTime = FieldValue.serverTimestamp();
    applyWrites(transaction, [
      ...createBlobDeletions(uid, manifest.id, manifest.data()),
      // The rules refuse a commit in flight that owns this blob. A new head makes its phone retry.
      createHeadWrite({ uid, collections: COLLECTIONS_WITH_BLOBS, serverTime }),
    ]);
  });
}

/** One blob's failure does not hold back the others. */
async function eraseAccountBlobs({ uid, manifests, cutoffTime }) {
  for (const { ref } of manifests) {
    await eraseBlobIfExpired({ uid, reference: ref, cutoffTime }).catch((error) =>
      console.error(`Blob erasure failed for path=${ref.path}.`, error),
    );
  }
}

/** Erases every blob that no record has owned for the retention period. */
export async function eraseExpiredBlobs() {
  const cutoffTime = new Date(Date.now() - BLOB_RETENTION_DAYS * DAY_MS);
  const query = firestore
    .collectionGroup('blobs')
    .where('unownedSince', '<=', cutoffTime)
    .orderBy('unownedSince')
    .limit(PAGE_SIZE);
  let page = await query.get();
  while (!page.empty) {
    const manifestsByUid = groupBy(page.docs, ({ ref }) => ref.parent.parent.id);
    await Promise.all(
      [...manifestsByUid].map(([uid, manifests]) =>
        eraseAccountBlobs({ uid, manifests, cutoffTime }),
      ),
    );
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}
