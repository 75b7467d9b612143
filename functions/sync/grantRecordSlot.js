import * as v from 'valibot';
import { FREE_LIMITS, isActionAllowed } from '../../account/services/permissions';
import { getCollectionPath } from '../../account/sync/services/documents';
import { idSchema } from '../../common/storage/defineCollection';
import { firestore } from '../common/admin';
import { createRefusal, defineCallable } from '../common/endpoints';

const ACTIONS_BY_COLLECTION_NAME = { routes: 'saveRoute', gearLists: 'saveGearList' };

const requestSchema = v.object({
  collectionName: v.picklist(Object.keys(ACTIONS_BY_COLLECTION_NAME)),
  recordId: idSchema,
  revision: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
});

/**
 * Lets one revision of one record add to a limited collection. A grant replaces the one before it,
 * so a client cannot accumulate grants below the limit and later exceed it.
 */
export const grantRecordSlot = defineCallable({ schema: requestSchema }, ({ data, uid }) => {
  const { collectionName, recordId, revision } = data;
  const action = ACTIONS_BY_COLLECTION_NAME[collectionName];
  const grantReference = firestore
    .collection(getCollectionPath(uid, 'slotGrants'))
    .doc(collectionName);
  const liveRecordsQuery = firestore
    .collection(getCollectionPath(uid, collectionName))
    .where('deletedAt', '==', null)
    .select()
    .limit(FREE_LIMITS[action]);

  return firestore.runTransaction(async (transaction) => {
    const [entitlement] = await transaction.getAll(
      firestore.doc(`entitlements/${uid}`),
      grantReference,
    );
    const existingCount = (await transaction.get(liveRecordsQuery)).size;
    if (!isActionAllowed({ action, entitlement: entitlement.data(), existingCount })) {
      throw createRefusal('permission-denied', 'This is over the free limit.', { reason: 'limit' });
    }
    transaction.set(grantReference, { recordId, revision });
  });
});
