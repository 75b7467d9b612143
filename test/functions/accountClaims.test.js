import { randomUUID } from 'node:crypto';
import { sleep } from '../../common/async';
import { createEmailAddress, createPhoneNumber } from '../support/inbox';
import { auth, firestore } from './support/backend';
import {
  backdateAccount,
  confirmByFirebaseLink,
  createPhone,
  FULL_ACCESS,
  getAccess,
  getUid,
  requestProof,
  resetByFirebaseLink,
} from './support/signIn';
import { reviewAccounts } from '../../functions/account/claims/reviewAccount';
import { listRecords, transactRecords } from '../../functions/common/syncedRecords';
import { gearShares } from '../../gear/services/collections';

const NEW_PASSWORD = 'a new password';
const NO_ACCESS = { rules: false, functions: false };

const hasDocument = async (path) => (await firestore.doc(path).get()).exists;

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

  describe('and started a session after Firebase’s reset link', () => {
    let account;
    let earlierHolder;

    beforeEach(async () => {
      account = await prepareAccount();
      await resetByFirebaseLink(account.email, NEW_PASSWORD);
      earlierHolder = await signInByCustomToken(account.customToken);
    });

    test('loses the session if the owner signs in before the token expires', async () => {
      await signInByCode(account.email);
      expect(await getAccess(earlierHolder)).toEqual(NO_ACCESS);
    });

    test('loses the session if the owner signs in after the token expires', async () => {
      await firestore.doc(`accountHolders/${account.uid}`).update({ customTokenExpiresAt: 1 });
      // Auth's times are whole seconds, so the claim must fall in a later one than the session.
      await sleep(1000);
      await signInByCode(account.email);
      expect(await getAccess(earlierHolder)).toEqual(NO_ACCESS);
    });
  });
});

describe('after a claim by code', () => {
  let registrant;
  let owner;

  beforeAll(async () => {
    registrant = await registerAccount();
    const uid = getUid(registrant);
    await auth.updateUser(uid, { emailVerified: true });
    await registrant.refreshIdentity();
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

  beforeEach(async () => {
    registrant = await registerAccount();
  });

  test('a reset ends the registrant’s access before the owner is signed in', async () => {
    await resetByFirebaseLink(registrant.email, NEW_PASSWORD);
    await signInByPassword(registrant.email);
    expect(await getAccess(registrant)).toEqual(NO_ACCESS);
  });

  test('a reset gives the owner access with the new password', async () => {
    await addServerCredential();
    await resetByFirebaseLink(registrant.email, NEW_PASSWORD);
    expect(await getAccess(await signInByPassword(registrant.email))).toEqual(FULL_ACCESS);
  });

  test('a reset removes the registrant’s credentials when the owner signs in', async () => {
    await addServerCredential();
    await resetByFirebaseLink(registrant.email, NEW_PASSWORD);
    await signInByCode(registrant.email);
    expect(await hasServerCredential()).toBe(false);
  });

  test('a reset removes the registrant’s credentials at the daily review', async () => {
    await addServerCredential();
    await resetByFirebaseLink(registrant.email, NEW_PASSWORD);
    await reviewAccounts([await auth.getUser(getUid(registrant))]);
    expect(await hasServerCredential()).toBe(false);
  });

  test('a confirmation keeps the session that registered', async () => {
    await addServerCredential();
    await confirmByFirebaseLink(registrant.email);
    await signInByPassword(registrant.email, registrant.password);
    expect(await getAccess(registrant)).toEqual(FULL_ACCESS);
  });

  test('a confirmation followed by a reset in the app is no claim', async () => {
    await addServerCredential();
    await confirmByFirebaseLink(registrant.email);
    const proof = await requestProof(registrant.email);
    await registrant.resetPassword({ ...proof, password: NEW_PASSWORD });
    expect(await registrant.listPasskeys()).toHaveLength(1);
  });

  test('a confirmed account keeps a session from a reset in version 1.0.0', async () => {
    await confirmByFirebaseLink(registrant.email);
    await auth.updateUser(getUid(registrant), { password: NEW_PASSWORD });
    const phone = await signInByCustomToken(await auth.createCustomToken(getUid(registrant)));
    await signInByPassword(registrant.email);
    expect(await getAccess(phone)).toEqual(FULL_ACCESS);
  });
});

describe('the owner of an account claimed by code in version 1.0.0', () => {
  let user;
  let owner;

  beforeEach(async () => {
    const uid = getUid(await registerAccount());
    await firestore.doc(`claimedAccounts/${uid}`).set({ claimedAt: new Date() });
    user = await auth.updateUser(uid, { emailVerified: true });
    owner = await signInByCustomToken(await auth.createCustomToken(uid));
  });

  test('keeps access', async () => {
    expect(await getAccess(owner)).toEqual(FULL_ACCESS);
  });

  test('is not signed out by a review', async () => {
    await reviewAccounts([user]);
    expect((await auth.getUser(user.uid)).tokensValidAfterTime).toBe(user.tokensValidAfterTime);
  });
});
