import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';
import { getFirebaseApp } from '../../drivers/firebaseApp';
import uncaughtErrors from '../../drivers/uncaughtErrors';
import { FIREBASE_SETTINGS, STACK } from '../backend/appSettings';
import browserUncaughtErrors from '../drivers/browserUncaughtErrors';
import { createEmulatedCloud } from '../drivers/emulatedCloud';
import { IS_BROWSER } from '../host';

// The driver sends no request while offline, but a listener's stream would outlive airplane mode.
function disconnectListenersWhileOffline(app, network) {
  const store = getFirestore(app);
  network.subscribe((isOnline) => (isOnline ? enableNetwork(store) : disableNetwork(store)));
  if (!network.isOnline()) {
    disableNetwork(store);
  }
}

function createCloud(network) {
  const app = getFirebaseApp(FIREBASE_SETTINGS);
  const cloud = createEmulatedCloud({ app, network, stack: STACK });
  disconnectListenersWhileOffline(app, network);
  return cloud;
}

export default {
  config: { firebase: FIREBASE_SETTINGS, webUrl: STACK.webUrl },
  createDrivers: ({ network }) => ({
    cloud: FIREBASE_SETTINGS && createCloud(network),
    uncaughtErrors: IS_BROWSER ? browserUncaughtErrors : uncaughtErrors,
  }),
  createTestApi: ({ services }) => ({
    syncNow: () => services.sync.syncNow(),
    getSyncStatus: () => services.sync.getStatus(),
  }),
};
