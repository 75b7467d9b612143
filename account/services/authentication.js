import { CancelledError } from '../../common/async';
import { UserFacingError } from '../../common/errors';
import { assertOnline, createOperationCaller } from './accountApi';

// What Google and Apple send when the walker declines.
const DECLINED_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/** Sign-in methods, sign-out and account deletion. A sign-in resolves once it has a user. */
export function createAuthentication({ drivers, session, sync }) {
  const { auth, consent, network, passkeys } = drivers;
  const callSignIn = createOperationCaller(drivers, 'signIn');
  const callAccount = createOperationCaller(drivers, 'account');

  const requireNetwork =
    (action) =>
    async (...actionArguments) => {
      assertOnline(network);
      return action(...actionArguments);
    };

  async function completeSignIn(identity) {
    try {
      await session.applyIdentity(identity);
    } finally {
      // Firebase must not keep credentials for an account that the session refused to open.
      if (session.getUser()?.uid !== identity.uid) {
        await auth.signOut();
      }
    }
  }

  async function signInWithCustomToken(customToken) {
    await completeSignIn(await auth.signInWithCustomToken(customToken));
  }

  // The password may come from Firebase's own reset link, after which the server must remove the
  // account's earlier holder before this phone uploads its log.
  async function signInWithPassword(credentials) {
    await callSignIn('startPasswordSignIn', { email: credentials.email }).catch((error) => {
      // Firebase has the clearer message for a malformed address.
      if (error.code !== 'invalid-argument') {
        throw error;
      }
    });
    await completeSignIn(await auth.signInWithPassword(credentials));
  }

  async function requestAuthorizationCode(url) {
    const { code, error } = await consent.authorize({ url });
    if (DECLINED_ERRORS.includes(error)) {
      throw new CancelledError();
    }
    if (!code) {
      throw new UserFacingError('That sign-in did not finish. Try again, or use another way in.');
    }
    return code;
  }

  // The session ends first, so that nothing is still being sent when the credentials go.
  async function signOut() {
    await session.applyIdentity(null);
    await auth.signOut();
  }

  return {
    signOut,

    register: requireNetwork(async (credentials) =>
      completeSignIn(await auth.register(credentials)),
    ),
    signInWithPassword: requireNetwork(signInWithPassword),
    sendEmailVerification: requireNetwork(() => auth.sendEmailVerification()),
    refreshIdentity: requireNetwork(async () =>
      session.applyIdentity(await auth.refreshIdentity()),
    ),

    /** `channel` is email or phone. Resolves to the `requestToken` that the code works with. */
    async sendCode({ channel, address }) {
      return (await callSignIn('sendCode', { channel, address })).requestToken;
    },

    async signInWithCode({ requestToken, code }) {
      const result = await callSignIn('verifyCode', { requestToken, code });
      await signInWithCustomToken(result.customToken);
      return { wasPasswordRemoved: result.wasPasswordRemoved };
    },

    async resetPassword({ requestToken, code, password }) {
      const { customToken } = await callSignIn('resetPassword', { requestToken, code, password });
      await signInWithCustomToken(customToken);
    },

    /** `provider` is google or apple. */
    async signInWithProvider(provider) {
      const returnUrl = consent.getReturnUrl();
      const { url, verifier } = await callSignIn('startProviderSignIn', { provider, returnUrl });
      const code = await requestAuthorizationCode(url);
      const proof = await callSignIn('finishProviderSignIn', { provider, code, verifier });
      await completeSignIn(await auth.signInWithIdToken({ provider, ...proof }));
    },

    async signInWithPasskey() {
      const options = await callSignIn('startPasskeySignIn');
      const response = await passkeys.get(options);
      const { challenge } = options;
      const { customToken } = await callSignIn('finishPasskeySignIn', { challenge, response });
      await signInWithCustomToken(customToken);
    },

    addPasskey: requireNetwork(async () => {
      // The server reads the address's confirmation from the ID token, which may predate it.
      await auth.refreshIdentity();
      const options = await callAccount('startPasskeyRegistration');
      const response = await passkeys.create(options);
      await callAccount('finishPasskeyRegistration', { challenge: options.challenge, response });
    }),

    listPasskeys: () => callAccount('listPasskeys'),
    removePasskey: (passkeyId) => callAccount('removePasskey', { passkeyId }),

    deleteAccount: requireNetwork(async () => {
      session.assertCanLeaveAccount();
      await sync.deleteAccount();
      await signOut();
    }),
  };
}
