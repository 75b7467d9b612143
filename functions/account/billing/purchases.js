import { removeDuplicates } from '../../../common/arrays';
import { firestore } from '../../common/admin';
import { hashText } from '../tokens';

const NO_ENTITLEMENT = {
  premium: false,
  expiresAt: 0,
  trialEndsAt: null,
  willRenew: false,
  store: null,
};

const queryPurchases = (uid) => firestore.collection('purchases').where('userId', '==', uid);

export const getPurchaseReference = ({ store, purchaseId }) =>
  firestore.doc(`purchases/${store}-${hashText(purchaseId)}`);
export const getEntitlementReference = (uid) => firestore.doc(`entitlements/${uid}`);

/** The active purchase that lasts longest decides, or else the one that ended last. */
function deriveEntitlement(purchases) {
  const [best] = [...purchases].sort(
    (a, b) => b.isActive - a.isActive || b.expiresAt - a.expiresAt,
  );
  if (!best) {
    return NO_ENTITLEMENT;
  }
  const { isActive, expiresAt, trialEndsAt, willRenew, store, checkedAt } = best;
  return isActive
    ? { premium: true, expiresAt, trialEndsAt, willRenew, store }
    : { ...NO_ENTITLEMENT, expiresAt: Math.min(expiresAt, checkedAt), store };
}

/**
 * Stores what the store said at `checkedAt`, and rewrites the entitlement of each account that it
 * affects. `chooseOwner(storedPurchase)` returns the owner's uid, or throws to change nothing.
 */
export function savePurchase({ store, subscription, checkedAt, chooseOwner }) {
  const { purchaseId, isActive, expiresAt, trialEndsAt, willRenew } = subscription;
  const reference = getPurchaseReference({ store, purchaseId });
  const fetched = { store, isActive, expiresAt, trialEndsAt, willRenew, checkedAt };

  return firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    // A slow request must not undo a newer answer, such as a refund.
    const newest = stored?.checkedAt > checkedAt ? stored : fetched;
    const purchase = { ...newest, userId: chooseOwner(stored) };
    const affectedUids = removeDuplicates([stored?.userId, purchase.userId].filter(Boolean));
    const snapshots = await Promise.all(
      affectedUids.map((uid) => transaction.get(queryPurchases(uid))),
    );

    transaction.set(reference, purchase);
    affectedUids.forEach((uid, index) => {
      const others = snapshots[index].docs
        .filter(({ id }) => id !== reference.id)
        .map((document) => document.data());
      const owned = [...others, purchase].filter(({ userId }) => userId === uid);
      transaction.set(getEntitlementReference(uid), deriveEntitlement(owned));
    });
  });
}

/** Detaches a deleted account's purchases, so that their buyer can restore them to a new one. */
export async function releasePurchases(uid) {
  const snapshot = await queryPurchases(uid).get();
  await Promise.all(snapshot.docs.map((document) => document.ref.update({ userId: null })));
}
