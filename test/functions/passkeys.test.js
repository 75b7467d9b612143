import { createHash, generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { createEmailAddress } from '../support/inbox';
import { auth, createSignedOutCloud, createTestUser, firestore, stack } from './support/backend';

const signedOutCloud = createSignedOutCloud();
const createKeyPair = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });
const hashBytes = (data) => createHash('sha256').update(data).digest();
const finishSignIn = (assertion) =>
  signedOutCloud.call('signIn', { operation: 'finishPasskeySignIn', ...assertion });

/** The CBOR map { kty: EC2, alg: ES256, crv: P-256, x, y }. */
function encodeCoseKey(publicKey) {
  const jwk = publicKey.export({ format: 'jwk' });
  const [x, y] = [jwk.x, jwk.y].map((value) => Buffer.from(value, 'base64url').toString('hex'));
  return Buffer.from(`a5010203262001215820${x}225820${y}`, 'hex');
}

async function seedPasskey() {
  const id = randomUUID();
  const { uid } = await auth.createUser({});
  const { publicKey, privateKey } = createKeyPair();
  const credential = { id, publicKey: encodeCoseKey(publicKey), counter: 0 };
  await firestore
    .doc(`passkeys/${hashBytes(id).toString('hex')}`)
    .set({ userId: uid, email: null, credential });
  return { id, uid, privateKey };
}

async function createAssertion({ id, privateKey, origin = stack.appUrl }) {
  const { challenge, rpId } = await signedOutCloud.call('signIn', {
    operation: 'startPasskeySignIn',
  });
  const clientData = Buffer.from(JSON.stringify({ type: 'webauthn.get', challenge, origin }));
  // The flags say "user present and verified". The counter stays 0, as it does for synced passkeys.
  const authenticatorData = Buffer.concat([hashBytes(rpId), Buffer.from([0b101, 0, 0, 0, 0])]);
  const signature = sign(
    'sha256',
    Buffer.concat([authenticatorData, hashBytes(clientData)]),
    privateKey,
  );
  const response = {
    clientDataJSON: clientData.toString('base64url'),
    authenticatorData: authenticatorData.toString('base64url'),
    signature: signature.toString('base64url'),
  };
  return { challenge, response: { id, rawId: id, type: 'public-key', response } };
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
