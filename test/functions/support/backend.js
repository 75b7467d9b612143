import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';
import { createEmulatedCloud } from '../../../dev/drivers/emulatedCloud';
import { auth, firestore, stack } from '../../support/backend';

export * from '../../support/backend';

// The SDK logs every denied request, and these tests make many.
setLogLevel('silent');
afterAll(() => Promise.all([...getApps().map(deleteApp), firestore.terminate()]));

export function createClient() {
  const app = initializeApp(stack.firebaseSettings, randomUUID());
  const clientAuth = initializeAuth(app);
  connectAuthEmulator(clientAuth, stack.authUrl, { disableWarnings: true });
  const cloud = createEmulatedCloud({ app, stack, network: { isOnline: () => true } });
  return { app, clientAuth, cloud };
}

export const createSignedOutCloud = () => createClient().cloud;

/** A new account, with the app's own cloud driver signed in to it. */
export async function createTestUser({ emailVerified = false } = {}) {
  const credentials = { email: `walker-${randomUUID()}@example.test`, password: randomUUID() };
  const { uid } = await auth.createUser({ ...credentials, emailVerified });
  const client = createClient();
  await signInWithEmailAndPassword(client.clientAuth, credentials.email, credentials.password);
  return { uid, ...credentials, ...client };
}
