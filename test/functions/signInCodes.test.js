import { signInWithEmailAndPassword } from 'firebase/auth';
import { decodeJwt } from 'jose';
import { createEmailAddress, createPhoneNumber } from '../support/inbox';
import { auth, createSignedOutCloud, createTestUser, firestore } from './support/backend';
import { requestProof } from './support/signIn';

const NEW_PASSWORD = 'a new password';

const cloud = createSignedOutCloud();

const sendCode = (address, channel = 'email') =>
  cloud.call('signIn', { operation: 'sendCode', channel, address });
const verifyCode = (proof) => cloud.call('signIn', { operation: 'verifyCode', ...proof });
const withWrongCode = (proof) => ({
  ...proof,
  code: proof.code === '000000' ? '000001' : '000000',
});

async function signInByCode(address, channel) {
  const { customToken } = await verifyCode(await requestProof(address, channel));
  return auth.getUser(decodeJwt(customToken).uid);
}

async function resetPassword(address, channel) {
  const proof = await requestProof(address, channel);
  await cloud.call('signIn', { operation: 'resetPassword', ...proof, password: NEW_PASSWORD });
  return auth.getUserByEmail(address);
}

async function findStoredRequest(address) {
  return (await firestore.collection('signInCodes').where('address', '==', address).get()).docs[0];
}

async function enterWrongCodes(proof, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await expect(verifyCode(withWrongCode(proof))).rejects.toThrow(/not right|Too many wrong/);
  }
}

test('an e-mailed code creates an account with a proved address', async () => {
  const email = createEmailAddress();
  expect(await signInByCode(email)).toMatchObject({ email, emailVerified: true });
});

test('a phone number always reaches the same account', async () => {
  const phoneNumber = createPhoneNumber();
  const { uid } = await signInByCode(phoneNumber, 'phone');
  expect(await signInByCode(phoneNumber, 'phone')).toMatchObject({ uid, phoneNumber });
});

test('a code works once', async () => {
  const proof = await requestProof(createEmailAddress());
  await verifyCode(proof);
  await expect(verifyCode(proof)).rejects.toThrow('no longer works');
});

test('only a hash of the code is stored', async () => {
  const address = createEmailAddress();
  await sendCode(address);
  expect((await findStoredRequest(address)).data()).toEqual({
    channel: 'email',
    address,
    codeHash: expect.objectContaining({ length: 32 }),
    attemptCount: 0,
    expiresAt: expect.anything(),
  });
});

test('an expired code is refused', async () => {
  const address = createEmailAddress();
  const proof = await requestProof(address);
  await (await findStoredRequest(address)).ref.update({ expiresAt: new Date() });
  await expect(verifyCode(proof)).rejects.toThrow('no longer works');
});

test('a code survives four wrong attempts', async () => {
  const proof = await requestProof(createEmailAddress());
  await enterWrongCodes(proof, 4);
  await expect(verifyCode(proof)).resolves.toHaveProperty('customToken');
});

test('a code does not survive five wrong attempts', async () => {
  const proof = await requestProof(createEmailAddress());
  await enterWrongCodes(proof, 5);
  await expect(verifyCode(proof)).rejects.toThrow('no longer works');
});

test('an address gets five codes an hour, in any letter case', async () => {
  const address = createEmailAddress();
  for (let sendCount = 0; sendCount < 5; sendCount += 1) {
    await sendCode(address);
  }
  await expect(sendCode(address.toUpperCase())).rejects.toThrow('Too many codes');
});

test('no text is sent outside the UK and Ireland', async () => {
  await expect(sendCode('+12025550100', 'phone')).rejects.toThrow('UK or Irish mobile');
});

test('the password of a proved address survives a sign-in by code', async () => {
  const { uid, email, password, clientAuth } = await createTestUser();
  await auth.updateUser(uid, { emailVerified: true });
  await signInByCode(email);
  await expect(signInWithEmailAndPassword(clientAuth, email, password)).resolves.toHaveProperty(
    'user.uid',
    uid,
  );
});

test('a reset sets the new password', async () => {
  const { uid, email, clientAuth } = await createTestUser({ emailVerified: true });
  await resetPassword(email);
  const { user } = await signInWithEmailAndPassword(clientAuth, email, NEW_PASSWORD);
  expect(user.uid).toBe(uid);
});

test('a texted code cannot reset a password', async () => {
  await expect(resetPassword(createPhoneNumber(), 'phone')).rejects.toThrow('e-mailed code');
});

test('a texted code cannot open an account that has an address', async () => {
  const phoneNumber = createPhoneNumber();
  await auth.createUser({ phoneNumber, email: createEmailAddress(), emailVerified: true });
  await expect(signInByCode(phoneNumber, 'phone')).rejects.toThrow('with its e-mail address');
});

describe.each([
  ['signs in by code', signInByCode],
  ['resets the password', resetPassword],
])('when the owner of an address that someone else registered %s', (title, reclaimAddress) => {
  let registrant;
  let owner;

  beforeAll(async () => {
    registrant = await createTestUser();
    await auth.updateUser(registrant.uid, { phoneNumber: createPhoneNumber() });
    await firestore.doc(`passkeys/${registrant.uid}`).set({ userId: registrant.uid });
    owner = await reclaimAddress(registrant.email);
  });

  test('the rules refuse the unexpired ID token', async () => {
    await expect(
      registrant.cloud.getDocument(`entitlements/${registrant.uid}`),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('the functions refuse the unexpired ID token', async () => {
    await expect(registrant.cloud.call('account', { operation: 'listPasskeys' })).rejects.toThrow(
      'sign in again',
    );
  });

  test('the password stops working', async () => {
    const { clientAuth, email, password } = registrant;
    await expect(signInWithEmailAndPassword(clientAuth, email, password)).rejects.toThrow(
      'wrong-password',
    );
  });

  test('the phone number is removed', () => {
    expect(owner).toMatchObject({ uid: registrant.uid, phoneNumber: undefined });
  });

  test('the passkeys are removed', async () => {
    expect((await firestore.doc(`passkeys/${registrant.uid}`).get()).exists).toBe(false);
  });
});
