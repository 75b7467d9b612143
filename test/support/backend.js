// The Admin SDK and the addresses of the running emulators, for backend and browser tests.
import './setUpEmulatorEnvironment';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { sleep } from '../../common/async';
import { DAY_MS } from '../../common/format/dates';
import { getStack } from '../../dev/backend/stack.mjs';

const POLL_INTERVAL_MS = 50;

export const stack = getStack();
const app = getApps()[0] ?? initializeApp({ projectId: stack.projectId });

export const auth = getAuth(app);
export const firestore = getFirestore(app);
export const FUNCTIONS_URL = stack.functionsUrl;
export const WEB_URL = stack.webUrl;
export const getServerUrl = stack.getUrl;

export function grantPremium(uid, { expiresAt = Date.now() + DAY_MS } = {}) {
  return firestore.doc(`entitlements/${uid}`).set({ premium: true, expiresAt, trialEndsAt: null });
}

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil(getValue, { timeoutMs = 60_000 } = {}) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`No truthy result within timeoutMs=${timeoutMs} from: ${getValue}`);
}
