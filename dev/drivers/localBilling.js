import { Platform } from 'react-native';
import { getDevUrl } from '../backend/appSettings';
import { createDevSetting } from '../devSetting';
import { STORES_PORT } from '../servers/account/ports';

export const selectedStore = createDevSetting(
  'store',
  Platform.OS === 'android' ? 'google' : 'apple',
);
const storeUser = createDevSetting('storeUser', null);

const toReceipt = (subscription) =>
  subscription && {
    store: subscription.store,
    purchaseId: subscription.purchaseId,
    accountToken: subscription.accountToken,
  };

/** The billing driver on the stand-in stores. Each browser or phone has its own store account. */
export function createLocalBilling({ random }) {
  storeUser.set(storeUser.get() ?? random.createUuid());

  async function callStore(action, fields) {
    const store = selectedStore.get();
    const response = await fetch(`${getDevUrl(STORES_PORT)}/device/${action}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ store, storeAccountId: `${store}-${storeUser.get()}`, ...fields }),
    });
    const body = await response.json();
    if (!response.ok) {
      throw new Error(body.error);
    }
    return body;
  }

  const getActiveReceipt = () => callStore('subscription').then(toReceipt);
  return {
    getOffer: () => callStore('offer'),
    getEntitlement: getActiveReceipt,
    restore: getActiveReceipt,
    purchase: ({ accountToken }) => callStore('purchase', { accountToken }).then(toReceipt),
    /** Resolves once the functions have handled the store's notification. */
    triggerEvent: (event) => callStore('event', { event }),
  };
}
