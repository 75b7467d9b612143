import { createEmailAddress } from '../support/inbox';
import { createKeyPair, signChallenge, storePasskey } from './support/authenticator';
import { auth, createSignedOutCloud, createTestUser } from './support/backend';

const signedOutCloud = createSignedOutCloud();
const finishSignIn = (assertion) =>
  signedOutCloud.call('signIn', { operation: 'finishPasskeySignIn', ...assertion });

const seedPasskey = async () => storePasskey(await auth.createUser({}));

async function createAssertion(passkey) {
  const options = await signedOutCloud.call('signIn', { operation: 'startPasskeySignIn' });
  return { challenge: options.challenge, response: signChallenge(passkey, options) };
}

test('an assertion works once', async () => {
  const assertion = await createAssertion(await seedPasskey());
  await finishSignIn(assertion);
  await expect(finishSignIn(assertion)).rejects.toMatchObject({ code: 'permission-denied' });
});

test.each([
  ['key', { privateKey: createKeyPair().privateKey }],
  ['origin', { origin: 'https://other.example' }],
])('an assertion with another %s is refused', async (fieldName, overrides) => {
  const assertion = await createAssertion({ ...(await seedPasskey()), ...overrides });
  await expect(finishSignIn(assertion)).rejects.toThrow('could not be checked');
});

test('an account with an unproved address cannot add a passkey', async () => {
  const { cloud } = await createTestUser();
  await expect(cloud.call('account', { operation: 'startPasskeyRegistration' })).rejects.toThrow(
    'Confirm your e-mail',
  );
});

test('a token from before the address was verified cannot add a passkey', async () => {
  const { uid, cloud } = await createTestUser();
  await auth.updateUser(uid, { emailVerified: true });
  await expect(cloud.call('account', { operation: 'startPasskeyRegistration' })).rejects.toThrow(
    'Confirm your e-mail',
  );
});

test('a passkey is refused once its account has another address', async () => {
  const passkey = await seedPasskey();
  await auth.updateUser(passkey.uid, { email: createEmailAddress(), emailVerified: true });
  await expect(finishSignIn(await createAssertion(passkey))).rejects.toThrow('no longer on an');
});

test('another account cannot remove a passkey', async () => {
  const [passkey, { cloud }] = await Promise.all([seedPasskey(), createTestUser()]);
  await cloud.call('account', { operation: 'removePasskey', passkeyId: passkey.id });
  await expect(finishSignIn(await createAssertion(passkey))).resolves.toHaveProperty('customToken');
});
