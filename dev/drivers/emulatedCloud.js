import * as realtime from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import createCloudDriver from '../../drivers/cloud';
import { BASE_PORTS } from '../backend/addresses.mjs';

/** The real cloud driver, connected to the emulators of `stack`. */
export function createEmulatedCloud({ app, network, stack }) {
  for (const sdk of [lite, realtime]) {
    sdk.connectFirestoreEmulator(
      sdk.getFirestore(app),
      stack.host,
      stack.getPort(BASE_PORTS.firestore),
    );
  }
  return createCloudDriver({ app, network, functionsUrl: stack.functionsUrl });
}
