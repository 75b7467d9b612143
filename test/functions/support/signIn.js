import { applyActionCode, confirmPasswordReset } from 'firebase/auth';
import { createAuthentication } from '../../../account/services/authentication';
import { DAY_MS } from '../../../common/format/dates';
import createAuthDriver from '../../../drivers/auth';
import { readNewestCode } from '../../support/inbox';
import { auth, createClient, stack } from './backend';

export const FULL_ACCESS = { rules: true, functions: true };

/** The app's sign-in methods, with no database behind them. */
export function createPhone(extraDrivers) {
  const { clientAuth, cloud } = createClient();
  const network = { isOnline: () => true };
  const drivers = { auth: createAuthDriver(clientAuth), cloud, network, ...extraDrivers };
  const session = { applyIdentity() {}, getUser: () => clientAuth.currentUser };
  return { ...drivers, ...createAuthentication({ drivers, session }), clientAuth };
}

export const getUid = (phone) => phone.clientAuth.currentUser.uid;

function isAllowed(request) {
  const refusalCodes = ['permission-denied', 'unauthenticated'];
  return request.then(
    () => true,
    (error) => (refusalCodes.includes(error.code) ? false : Promise.reject(error)),
  );
}

export async function getAccess(phone) {
  return {
    rules: await isAllowed(phone.cloud.getDocument(`users/${getUid(phone)}`)),
    functions: await isAllowed(phone.listPasskeys()),
  };
}

export async function requestProof(address, channel = 'email') {
  const requestToken = await createPhone().sendCode({ channel, address });
  return { requestToken, code: await readNewestCode(address) };
}

/** Consents on a stand-in provider's page, and takes the code from its redirect or its form. */
export async function submitConsent(url, email) {
  const body = new URLSearchParams({ email, decision: 'allow' });
  const response = await fetch(url, { method: 'POST', body, redirect: 'manual' });
  const [, code] = /code(?:=|" value=")([\w-]+)/.exec(
    response.headers.get('location') ?? (await response.text()),
  );
  return { code };
}

const getActionCode = (link) => new URL(link).searchParams.get('oobCode');

export async function confirmByFirebaseLink(email) {
  const link = await auth.generateEmailVerificationLink(email);
  await applyActionCode(createClient().clientAuth, getActionCode(link));
}

export async function resetByFirebaseLink(email, password) {
  const link = await auth.generatePasswordResetLink(email);
  await confirmPasswordReset(createClient().clientAuth, getActionCode(link), password);
}

/** Auth's times are whole seconds, so a new account's revocation could not be told from its creation. */
export async function backdateAccount(uid) {
  const { authUrl, projectId } = stack;
  const createdAt = Date.now() - DAY_MS;
  await fetch(
    `${authUrl}/identitytoolkit.googleapis.com/v1/projects/${projectId}/accounts:update`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({
        localId: uid,
        createdAt: String(createdAt),
        validSince: String(Math.floor(createdAt / 1000)),
      }),
    },
  );
}
