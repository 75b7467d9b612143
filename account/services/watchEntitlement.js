import { cacheEntitlement } from './entitlementCache';

/** Keeps the phone's entitlement equal to the server's. With no answer, the last one stands. */
export function watchEntitlement({ cloud, network, database, session, billing, onError }) {
  let watchedUid = null;
  let unsubscribe = null;

  async function applyEntitlement(uid, entitlement) {
    await cacheEntitlement({ database, session, uid, entitlement });
    await billing.recoverPurchase();
  }

  // Listening afresh whenever the signal returns also replaces a listener that ended in an error.
  function updateListener() {
    const uid = network.isOnline() ? (session.getUser()?.uid ?? null) : null;
    if (uid === watchedUid) {
      return;
    }
    watchedUid = uid;
    unsubscribe?.();
    const onData = (entitlement) => applyEntitlement(uid, entitlement).catch(onError);
    unsubscribe = uid && cloud.watchDocument(`entitlements/${uid}`, onData, onError);
  }

  session.subscribe(updateListener);
  network.subscribe(updateListener);
  updateListener();
}
