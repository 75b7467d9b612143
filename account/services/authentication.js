import { CancelledError } from '../../common/async';
import { UserFacingError } from '../../common/errors';
import { assertOnline, createOperationCaller } from './accountApi';

// What Google and Apple send when the walker declines.
const DECLINED_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/** Every way into and out of an account. A sign-in resolves once the session shows its user. */
export function createAuthentication({ drivers, session, sync }) {
  const { auth, consent, network, passkeys } = drivers;
  const callSignIn = createOperationCaller(drivers, 'signIn');
  const callAccount = createOperationCaller(drivers, 'account');

  const requireSignal =
    (action) =>
    async (...actionArguments) => {
      assertOnline(network);
      return action(...actionArguments);
    };

  async function signInWithCustomToken(customToken) {
    await session.applyIdentity(await auth.signInWithCustomToken(customToken));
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

    register: requireSignal(async (credentials) =>
      session.applyIdentity(await auth.register(credentials)),
    ),
    signInWithPassword: requireSignal(async (credentials) =>
      session.applyIdentity(await auth.signInWithPassword(credentials)),
    ),
    sendPasswordReset: requireSignal((email) => auth.sendPasswordReset(email)),
    sendEmailVerification: requireSignal(() => auth.sendEmailVerification()),
    refreshIdentity: requireSignal(async () => session.applyIdentity(await auth.refreshIdentity())),

    /** `channel` is email or phone. Resolves to the `requestToken` that the code works with. */
    async sendCode({ channel, address }) {
      return (await callSignIn('sendCode', { channel, address })).requestToken;
    },

    async signInWithCode({ requestToken, code }) {
      const result = await callSignIn('verifyCode', { requestToken, code });
      await signInWithCustomToken(result.customToken);
      return { wasPasswordRemoved: result.wasPasswordRemoved };
    },

    /** `provider` is google or apple. */
    async signInWithProvider(provider) {
      const returnUrl = consent.getReturnUrl();
      const { url, verifier } = await callSignIn('startProviderSignIn', { provider, returnUrl });
      const code = await requestAuthorizationCode(url);
      const proof = await callSignIn('finishProviderSignIn', { provider, code, verifier });
      await session.applyIdentity(await auth.signInWithIdToken({ provider, ...proof }));
    },

    async signInWithPasskey() {
      const options = await callSignIn('startPasskeySignIn');
      const response = await passkeys.get(options);
      const { challenge } = options;
      const { customToken } = await callSignIn('finishPasskeySignIn', { challenge, response });
      await signInWithCustomToken(customToken);
    },

    async addPasskey() {
      const options = await callAccount('startPasskeyRegistration');
      const response = await passkeys.create(options);
      await callAccount('finishPasskeyRegistration', { challenge: options.challenge, response });
    },

    listPasskeys: () => callAccount('listPasskeys'),
    removePasskey: (passkeyId) => callAccount('removePasskey', { passkeyId }),

    deleteAccount: requireSignal(async () => {
      await sync.deleteAccount();
      await signOut();
    }),
  };
}
