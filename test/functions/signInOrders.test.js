import { randomUUID } from 'node:crypto';
import { createEmailAddress } from '../support/inbox';
import { signChallenge, storePasskey } from './support/authenticator';
import { auth } from './support/backend';
import {
  backdateAccount,
  confirmByFirebaseLink,
  createPhone,
  FULL_ACCESS,
  getAccess,
  getUid,
  requestProof,
  resetByFirebaseLink,
  submitConsent,
} from './support/signIn';

const SIGN_IN_METHODS = {
  password: (phone, credentials) => phone.signInWithPassword(credentials),
  code: async (phone, { email }) => phone.signInWithCode(await requestProof(email)),
  google: (phone) => phone.signInWithProvider('google'),
  apple: (phone) => phone.signInWithProvider('apple'),
  passkey: (phone) => phone.signInWithPasskey(),
  reset: async (phone, { email, password }) =>
    phone.resetPassword({ ...(await requestProof(email)), password }),
  async register(phone, credentials) {
    await phone.register(credentials);
    await backdateAccount(getUid(phone));
  },
  async confirmationLink(phone, credentials) {
    await confirmByFirebaseLink(credentials.email);
    await phone.signInWithPassword(credentials);
  },
  async resetLink(phone, credentials) {
    await resetByFirebaseLink(credentials.email, credentials.password);
    await phone.signInWithPassword(credentials);
  },
};

/** The drivers that answer as the owner of `email`. The passkey is added at its first use. */
function createOwnerDrivers(email) {
  let passkey;
  return {
    consent: {
      getReturnUrl: () => 'fellmark://consent',
      authorize: ({ url }) => submitConsent(url, email),
    },
    passkeys: {
      async get(options) {
        passkey ??= await storePasskey(await auth.getUserByEmail(email));
        return signChallenge(passkey, options);
      },
    },
  };
}

test.each([
  [['register', 'code', 'passkey', 'reset', 'passkey', 'password']],
  [['register', 'confirmationLink', 'google', 'passkey', 'password']],
  [['register', 'apple', 'code', 'resetLink', 'apple']],
])('one person who signs in by %j has one account throughout', async (methodNames) => {
  const credentials = { email: createEmailAddress(), password: randomUUID() };
  const drivers = createOwnerDrivers(credentials.email);
  const sessions = [];
  for (const methodName of methodNames) {
    const phone = createPhone(drivers);
    await SIGN_IN_METHODS[methodName](phone, credentials);
    sessions.push({ uid: getUid(phone), access: await getAccess(phone) });
  }
  expect(sessions).toEqual(methodNames.map(() => ({ uid: sessions[0].uid, access: FULL_ACCESS })));
});
