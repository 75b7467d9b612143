import { randomUUID } from 'node:crypto';
import { applyActionCode, confirmPasswordReset } from 'firebase/auth';
import { createAuthentication } from '../../account/services/authentication';
import { DAY_MS } from '../../common/format/dates';
import createAuthDriver from '../../drivers/auth';
import { createEmailAddress, createPhoneNumber, readNewestCode } from '../support/inbox';
import { auth, createClient, firestore, stack } from './support/backend';
import { reviewAccounts } from '../../functions/account/claims/reviewAccount';
import { listRecords, transactRecords } from '../../functions/common/syncedRecords';
import { gearShares } from '../../gear/services/collections';

const NEW_PASSWORD = 'a new password';
const FULL_ACCESS = { rules: true, functions: true };
const NO_ACCESS = { rules: false, functions: false };

/** The app's sign-in methods, with no database behind them. */
function createPhone() {
  const { clientAuth, cloud } = createClient();
  const drivers = { auth: createAuthDriver(clientAuth), cloud, network: { isOnline: () => true } };
  const session = { applyIdentity() {}, getUser: () => clientAuth.currentUser };
  return { ...drivers, ...createAuthentication({ drivers, session }), clientAuth };
}

const getUid = (phone) => phone.clientAuth.currentUser.uid;
const getActionCode = (link) => new URL(link).searchParams.get('oobCode');
const hasDocument = async (path) => (await firestore.doc(path).get()).exists;

function isAllowed(request) {
  const refusalCodes = ['permission-denied', 'unauthenticated'];
  return request.then(
    () => true,
    (error) => (refusalCodes.includes(error.code) ? false : Promise.reject(error)),
  );
}

async function getAccess(phone) {
  return {
    rules: await isAllowed(phone.cloud.getDocument(`users/${getUid(phone)}`)),
    functions: await isAllowed(phone.listPasskeys()),
  };
}

async function requestProof(address, channel = 'email') {
  const requestToken = await createPhone().sendCode({ channel, address });
  return { requestToken, code: await readNewestCode(address) };
}

async function signInByCode(email) {
  const phone = createPhone();
  await phone.signInWithCode(await requestProof(email));
  return phone;
}

async function signInByPassword(email, password = NEW_PASSWORD) {
  const phone = createPhone();
  await phone.signInWithPassword({ email, password });
  return phone;
}

async function signInByCustomToken(customToken) {
  const phone = createPhone();
  await phone.auth.signInWithCustomToken(customToken);
  return phone;
}

async function resetByFirebaseLink(email) {
  const link = await auth.generatePasswordResetLink(email);
  await confirmPasswordReset(createClient().clientAuth, getActionCode(link), NEW_PASSWORD);
}

/** Auth's times are whole seconds, so a new account's revocation could not be told from its creation. */
async function backdateAccount(uid) {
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

/** A phone that has registered `email` and not confirmed it. */
async function registerAccount() {
  const phone = { ...createPhone(), email: createEmailAddress(), password: randomUUID() };
  await phone.register({ email: phone.email, password: phone.password });
  await backdateAccount(getUid(phone));
  return phone;
}

describe('a custom token minted for a phone number, whose account then took someone’s address', () => {
  async function prepareAccount() {
    const proof = await requestProof(createPhoneNumber(), 'phone');
    const { customToken } = await createPhone().cloud.call('signIn', {
      operation: 'verifyCode',
      ...proof,
    });
    const uid = getUid(await signInByCustomToken(customToken));
    const email = createEmailAddress();
    await auth.updateUser(uid, { email, password: randomUUID() });
    await backdateAccount(uid);
    return { uid, email, customToken };
  }

  describe('after the owner signs in by code', () => {
    let account;
    let owner;

    beforeAll(async () => {
      account = await prepareAccount();
      owner = await signInByCode(account.email);
    });

    test('starts no session', () =>
      expect(signInByCustomToken(account.customToken)).rejects.toThrow('has been closed'));

    test('does not name the owner’s account', () => {
      expect(getUid(owner)).not.toBe(account.uid);
    });

    test('does not lock the owner out', async () => {
      expect(await getAccess(owner)).toEqual(FULL_ACCESS);
    });
  });

  test.each([
    ['unexpired', DAY_MS],
    ['expired', -DAY_MS],
  ])('if %s, loses a session started after Firebase’s reset link', async (title, remainingMs) => {
    const { uid, email, customToken } = await prepareAccount();
    await resetByFirebaseLink(email);
    const earlierHolder = await signInByCustomToken(customToken);
    await firestore
      .doc(`accountHolders/${uid}`)
      .set({ customTokenExpiresAt: Date.now() + remainingMs }, { merge: true });
    await signInByCode(email);
    expect(await getAccess(earlierHolder)).toEqual(NO_ACCESS);
  });
});

describe('after a claim by code', () => {
  let registrant;
  let customToken;
  let owner;

  beforeAll(async () => {
    registrant = await registerAccount();
    const uid = getUid(registrant);
    await auth.updateUser(uid, { emailVerified: true });
    await registrant.refreshIdentity();
    customToken = await auth.createCustomToken(uid);
    await firestore.doc(`sharedGearLists/${uid}`).set({ userId: uid, gearListId: 'list' });
    await transactRecords(uid, ({ put }) => put(gearShares, { id: uid, gearListId: 'list' }));
    const email = createEmailAddress();
    await auth.updateUser(uid, { email, emailVerified: false });
    owner = await signInByCode(email);
  });

  test('the owner has the same account', () => {
    expect(getUid(owner)).toBe(getUid(registrant));
  });

  test('the owner has access', async () => {
    expect(await getAccess(owner)).toEqual(FULL_ACCESS);
  });

  test('a session from an earlier custom token has no access', async () => {
    expect(await getAccess(await signInByCustomToken(customToken))).toEqual(NO_ACCESS);
  });

  test('an ID token with the account’s earlier, verified address has no access', async () => {
    expect(await getAccess(registrant)).toEqual(NO_ACCESS);
  });

  test('gear list links are withdrawn', async () => {
    expect(await hasDocument(`sharedGearLists/${getUid(owner)}`)).toBe(false);
    expect(await listRecords(getUid(owner), gearShares)).toEqual([]);
  });
});

describe('Firebase’s own links', () => {
  let registrant;

  /** Only a function can add a passkey or an activity link, and a claim removes both. */
  async function addServerCredential() {
    await registrant.listPasskeys();
    await firestore.doc(`passkeys/${getUid(registrant)}`).set({
      userId: getUid(registrant),
      credential: { id: 'passkey' },
    });
  }

  const hasServerCredential = () => hasDocument(`passkeys/${getUid(registrant)}`);

  async function confirmByFirebaseLink() {
    const link = await auth.generateEmailVerificationLink(registrant.email);
    await applyActionCode(registrant.clientAuth, getActionCode(link));
  }

  beforeEach(async () => {
    registrant = await registerAccount();
  });

  test('a reset ends the registrant’s access before the owner is signed in', async () => {
    await resetByFirebaseLink(registrant.email);
    await signInByPassword(registrant.email);
    expect(await getAccess(registrant)).toEqual(NO_ACCESS);
  });

  test('a reset gives the owner access with the new password', async () => {
    await addServerCredential();
    await resetByFirebaseLink(registrant.email);
    expect(await getAccess(await signInByPassword(registrant.email))).toEqual(FULL_ACCESS);
  });

  test('a reset removes the registrant’s credentials when the owner signs in', async () => {
    await addServerCredential();
    await resetByFirebaseLink(registrant.email);
    await signInByCode(registrant.email);
    expect(await hasServerCredential()).toBe(false);
  });

  test('a reset removes the registrant’s credentials at the daily review', async () => {
    await addServerCredential();
    await resetByFirebaseLink(registrant.email);
    await reviewAccounts([await auth.getUser(getUid(registrant))]);
    expect(await hasServerCredential()).toBe(false);
  });

  test('a confirmation keeps the session that registered', async () => {
    await addServerCredential();
    await confirmByFirebaseLink();
    await signInByPassword(registrant.email, registrant.password);
    expect(await getAccess(registrant)).toEqual(FULL_ACCESS);
  });

  test('a confirmation followed by a reset in the app is no claim', async () => {
    await addServerCredential();
    await confirmByFirebaseLink();
    const proof = await requestProof(registrant.email);
    await registrant.resetPassword({ ...proof, password: NEW_PASSWORD });
    expect(await registrant.listPasskeys()).toHaveLength(1);
  });

  test('a confirmed account keeps a session from a reset in version 1.0.0', async () => {
    await confirmByFirebaseLink();
    await auth.updateUser(getUid(registrant), { password: NEW_PASSWORD });
    const phone = await signInByCustomToken(await auth.createCustomToken(getUid(registrant)));
    await signInByPassword(registrant.email);
    expect(await getAccess(phone)).toEqual(FULL_ACCESS);
  });
});

test('the owner of an account claimed in version 1.0.0 is prompted to sign in again', async () => {
  const uid = getUid(await registerAccount());
  const user = await auth.updateUser(uid, { emailVerified: true });
  await firestore.doc(`claimedAccounts/${uid}`).set({ claimedAt: new Date() });
  await reviewAccounts([user]);
  expect((await auth.getUser(uid)).tokensValidAfterTime).not.toBe(user.tokensValidAfterTime);
});
