import { IDENTITY_PORT } from '../../dev/servers/account/ports';
import createAuthDriver from '../../drivers/auth';
import { createEmailAddress } from '../support/inbox';
import {
  createSignedOutCloud,
  createTestUser,
  firestore,
  FUNCTIONS_URL,
  getServerUrl,
} from './support/backend';
import { submitConsent } from './support/signIn';

const signedOutCloud = createSignedOutCloud();

const startSignIn = (provider, returnUrl = 'fellmark://consent') =>
  signedOutCloud.call('signIn', { operation: 'startProviderSignIn', provider, returnUrl });
const finishSignIn = (grant) =>
  signedOutCloud.call('signIn', { operation: 'finishProviderSignIn', ...grant });

async function obtainGrant(provider, email = createEmailAddress()) {
  const { url, verifier } = await startSignIn(provider);
  const { code } = await submitConsent(url, email);
  return { provider, code, verifier };
}

async function listAuthorizedEmails() {
  return (await fetch(`${getServerUrl(IDENTITY_PORT)}/authorized-emails`)).json();
}

describe.each(['google', 'apple'])('%s', (provider) => {
  test('a code is refused with the verifier of another sign-in', async () => {
    const { verifier } = await startSignIn(provider);
    await expect(finishSignIn({ ...(await obtainGrant(provider)), verifier })).rejects.toThrow(
      'did not confirm',
    );
  });

  describe('when the owner of an address that someone else registered signs in', () => {
    let registrant;
    let owner;

    beforeAll(async () => {
      registrant = await createTestUser();
      await firestore.doc(`passkeys/${registrant.uid}`).set({ userId: registrant.uid });
      const proof = await finishSignIn(await obtainGrant(provider, registrant.email));
      owner = await createTestUser();
      await createAuthDriver(owner.clientAuth).signInWithIdToken({ provider, ...proof });
    });

    const listPasskeys = ({ cloud }) => cloud.call('account', { operation: 'listPasskeys' });

    test('the owner gets the account with no passkeys', async () => {
      expect(owner.clientAuth.currentUser.uid).toBe(registrant.uid);
      expect(await listPasskeys(owner)).toEqual([]);
    });

    test('the registrant’s unexpired ID token is refused', async () => {
      await expect(listPasskeys(registrant)).rejects.toThrow('sign in again');
    });
  });

  test('a code works once', async () => {
    const grant = await obtainGrant(provider);
    await finishSignIn(grant);
    await expect(finishSignIn(grant)).rejects.toThrow('did not confirm');
  });
});

test('a sign-in cannot start with the return URL of another app', async () => {
  await expect(startSignIn('google', 'other://consent')).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

test.each([
  ['fellmark://consent', 303],
  ['other://consent', 400],
])(
  'the callback answers a state that names %s with status %i',
  async (returnUrl, expectedStatus) => {
    const state = `${Buffer.from(returnUrl).toString('base64url')}.1`;
    const response = await fetch(`${FUNCTIONS_URL}/accountCallback/sign-in?code=1&state=${state}`, {
      redirect: 'manual',
    });
    expect(response.status).toBe(expectedStatus);
  },
);

test('deleting an account revokes its Apple token', async () => {
  const email = createEmailAddress();
  const { clientAuth, cloud } = await createTestUser();
  const proof = await finishSignIn(await obtainGrant('apple', email));
  await createAuthDriver(clientAuth).signInWithIdToken({ provider: 'apple', ...proof });
  expect(await listAuthorizedEmails()).toContain(email);

  await cloud.call('deleteAccount');

  expect(await listAuthorizedEmails()).not.toContain(email);
});
