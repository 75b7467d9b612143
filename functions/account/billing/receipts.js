import * as v from 'valibot';
import { getAccountToken } from '../../../account/services/accountToken';
import { HOUR_MS } from '../../../common/format/dates';
import { enforceRateLimit } from '../../common/rateLimit';
import { createRefusal } from '../../common/refusal';
import appStore from './appStore';
import playStore from './playStore';
import { getEntitlementReference, getPurchaseReference, savePurchase } from './purchases';

const STORE_CLIENTS = { apple: appStore, google: playStore };
const STORE_CHECK_LIMIT = { name: 'storeChecks', limit: 30, windowMs: HOUR_MS };

const purchaseIdSchema = v.pipe(v.string(), v.maxLength(2048), v.regex(/^\w[\w.-]*$/));

function mayRedeem({ uid, receipt, subscription, stored }) {
  const { accountToken } = subscription;
  if (accountToken === getAccountToken(uid) || stored?.userId === uid) {
    return true;
  }
  // Its account has been deleted, or it was bought in the store's own app.
  const isUnowned = stored ? stored.userId === null : accountToken === null;
  // Google's purchase token is a secret. Apple's transaction id can be guessed.
  const isBuyer =
    receipt.store === 'google' || (accountToken !== null && receipt.accountToken === accountToken);
  return isUnowned && isBuyer;
}

/** Asks the store again about a purchase that an account has redeemed. Any other id is ignored. */
async function refreshPurchase({ store, purchaseId }) {
  const snapshot = await getPurchaseReference({ store, purchaseId }).get();
  if (!snapshot.exists) {
    return;
  }
  await enforceRateLimit({ ...STORE_CHECK_LIMIT, key: snapshot.id });
  const checkedAt = Date.now();
  const subscription = await STORE_CLIENTS[store].fetchSubscription(purchaseId);
  if (subscription) {
    await savePurchase({ store, subscription, checkedAt, chooseOwner: (stored) => stored.userId });
    await acknowledgeIfActive(subscription);
  }
}

// Google refunds a purchase that is not acknowledged within three days.
async function acknowledgeIfActive({ isActive, acknowledge }) {
  if (isActive) {
    await acknowledge?.();
  }
}

export const redeemReceipt = {
  input: {
    receipt: v.object({
      store: v.picklist(Object.keys(STORE_CLIENTS)),
      purchaseId: purchaseIdSchema,
      accountToken: v.nullish(v.pipe(v.string(), v.toLowerCase())),
    }),
  },
  async handle({ data: { receipt }, uid }) {
    await enforceRateLimit({ ...STORE_CHECK_LIMIT, key: uid });
    const { store } = receipt;
    const checkedAt = Date.now();
    const subscription = await STORE_CLIENTS[store].fetchSubscription(receipt.purchaseId);
    if (!subscription) {
      throw createRefusal('failed-precondition', 'The store does not recognise that purchase.');
    }

    function chooseOwner(stored) {
      if (!mayRedeem({ uid, receipt, subscription, stored })) {
        throw createRefusal(
          'failed-precondition',
          'That subscription belongs to another Fellmark account. Sign in to that one to use it.',
        );
      }
      return uid;
    }

    await savePurchase({ store, subscription, checkedAt, chooseOwner });
    await acknowledgeIfActive(subscription);
    if (subscription.replacedPurchaseId) {
      await refreshPurchase({ store, purchaseId: subscription.replacedPurchaseId });
    }
    return (await getEntitlementReference(uid).get()).data();
  },
};

/**
 * A notification only names a purchase, whose state then comes from the store's API, so a forged,
 * repeated or late one changes nothing. On an error status the store sends it again.
 */
export const createNotificationHandler = (store) => async (request, response) => {
  const [decoding] = await Promise.allSettled([
    STORE_CLIENTS[store].readNotifiedPurchaseId(request.body),
  ]);
  if (v.is(purchaseIdSchema, decoding.value)) {
    await refreshPurchase({ store, purchaseId: decoding.value });
  }
  response.sendStatus(decoding.status === 'fulfilled' ? 200 : 400);
};
