import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { BASE_PORTS } from '../../../dev/backend/addresses.mjs';
import { getStack } from '../../../dev/backend/stack.mjs';
import createCloudDriver from '../../../drivers/cloud';

// The SDK logs every denied request, and these tests make many.
setLogLevel('silent');

function createClient(mockUserToken) {
  const { firebaseSettings, host, getPort, functionsUrl } = getStack();
  const app = initializeApp(firebaseSettings, randomUUID());
  connectFirestoreEmulator(getFirestore(app), host, getPort(BASE_PORTS.firestore), {
    mockUserToken,
  });
  return createCloudDriver({ app, functionsUrl, network: { isOnline: () => true } });
}

/** The cloud driver as `uid`, or signed out if it is null. */
export const createClientAs = (uid, claims) =>
  createClient(uid ? { sub: uid, ...claims } : undefined);

/** The emulator exempts the token `owner` from the rules. */
export const adminClient = createClient('owner');
export const { SERVER_TIME } = adminClient;

/** Resolves to whether the rules allowed the request. Any other failure rejects. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error.cause ?? error;
    }
    return false;
  }
}
