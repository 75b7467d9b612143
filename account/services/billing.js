import { UserFacingError } from '../../common/errors';
import { assertOnline, createOperationCaller } from './accountApi';
import { getAccountToken } from './accountToken';
import { cacheEntitlement, getCachedEntitlement } from './entitlementCache';
import { hasPremium } from './permissions';

/**
 * @typedef {object} Receipt
 * @property {'apple'|'google'} store
 * @property {string} purchaseId Apple's original transaction id, or Google's purchase token
 * @property {?string} accountToken Apple's appAccountToken, or Google's obfuscated account id
 *
 * @typedef {object} Offer
 * @property {'apple'|'google'} store
 * @property {string} priceText in the store's currency, such as "£19.99"
 * @property {'month'|'year'} period
 * @property {number} trialDays 0 once this store account has had its trial
 *
 * @typedef {object} BillingDriver `drivers.billing`, which is null with no store connected
 * @property {() => Promise<Offer>} getOffer
 * @property {() => Promise<?Receipt>} getEntitlement the active subscription; never prompts
 * @property {(options: { accountToken: string }) => Promise<Receipt>} purchase throws
 *   CancelledError if the walker closes the store's sheet
 * @property {() => Promise<?Receipt>} restore may ask for the store's password
 */

const UNCONFIRMED_MESSAGE =
  'The store took your order, but we could not confirm it yet. Premium starts as soon as we can, and you will not pay twice.';

/** Premium comes only from the server's answer. Nothing that the store driver says grants it. */
export function createBilling({ drivers, database, session }) {
  const { billing: store, network } = drivers;
  const callAccount = createOperationCaller(drivers, 'account');

  async function redeemReceipt(receipt) {
    const { uid } = session.getUser();
    const entitlement = await callAccount('redeemReceipt', { receipt });
    await cacheEntitlement({ database, session, uid, entitlement });
    return hasPremium(entitlement);
  }

  return {
    getEntitlement: () => getCachedEntitlement(database),

    async getOffer() {
      assertOnline(network);
      return store.getOffer();
    },

    /** Resolves to whether Premium is active: a payment can still be pending. */
    async purchase() {
      assertOnline(network);
      const receipt = await store.purchase({
        accountToken: getAccountToken(session.getUser().uid),
      });
      return redeemReceipt(receipt).catch((cause) => {
        const isRefusal = cause.code === 'failed-precondition';
        throw isRefusal ? cause : new UserFacingError(UNCONFIRMED_MESSAGE, { cause });
      });
    },

    /** Resolves to whether Premium is active. */
    async restore() {
      assertOnline(network);
      const receipt = await store.restore();
      return receipt !== null && redeemReceipt(receipt);
    },

    /** Redeems a purchase or renewal that the server missed, such as when the signal dropped. */
    async recoverPurchase() {
      if (!store || !session.getUser() || hasPremium(getCachedEntitlement(database))) {
        return;
      }
      const receipt = await store.getEntitlement();
      const user = session.getUser();
      if (user && receipt?.accountToken === getAccountToken(user.uid)) {
        await redeemReceipt(receipt);
      }
    },
  };
}
