import {
  createUserWithEmailAndPassword,
  getReactNativePersistence,
  GoogleAuthProvider,
  initializeAuth,
  OAuthProvider,
  onIdTokenChanged,
  sendEmailVerification,
  signInWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { UserFacingError } from '../common/errors';
import createAuthStorage from './authStorage';

const WRONG_PASSWORD_MESSAGE = 'That e-mail address and password do not match an account.';
const MESSAGES_BY_CODE = {
  'auth/invalid-credential': WRONG_PASSWORD_MESSAGE,
  'auth/wrong-password': WRONG_PASSWORD_MESSAGE,
  'auth/user-not-found': WRONG_PASSWORD_MESSAGE,
  'auth/invalid-email': 'That is not an e-mail address.',
  'auth/email-already-in-use':
    'That address already has an account. Sign in, or reset its password.',
  'auth/account-exists-with-different-credential':
    'That address already has an account. Sign in with an e-mailed code.',
  'auth/weak-password': 'Choose a stronger password.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/too-many-requests': 'Too many tries. Please wait a while and try again.',
  'auth/user-disabled': 'This account has been closed.',
  'auth/user-token-expired': 'Please sign in again.',
  'auth/operation-not-allowed': 'That way of signing in is not available. Use another way in.',
  'auth/network-request-failed': 'No connection. Try again when you have signal.',
};

function translateError(cause) {
  const message = MESSAGES_BY_CODE[cause.code];
  throw message ? new UserFacingError(message, { code: cause.code, cause }) : cause;
}

function toIdentity({ uid, email, phoneNumber, emailVerified }) {
  return { uid, email, phoneNumber, isEmailVerified: emailVerified };
}

const resolveIdentity = (signIn) => signIn.then(({ user }) => toIdentity(user), translateError);

function createProviderCredential({ provider, idToken, rawNonce }) {
  return provider === 'google'
    ? GoogleAuthProvider.credential(idToken)
    : new OAuthProvider('apple.com').credential({ idToken, rawNonce });
}

/** The phone's Auth instance, which keeps its user in the app's files. */
export const initializePhoneAuth = (app, files) =>
  initializeAuth(app, { persistence: getReactNativePersistence(createAuthStorage(files)) });

/** Firebase Authentication. Each sign-in resolves to `{ uid, email, phoneNumber, isEmailVerified }`. */
export default function createAuthDriver(auth) {
  // On a weak signal, restoring the stored user can take a minute.
  const getCurrentUser = () => auth.authStateReady().then(() => auth.currentUser);

  return {
    subscribe: (listener) => onIdTokenChanged(auth, (user) => listener(user && toIdentity(user))),
    register: ({ email, password }) =>
      resolveIdentity(createUserWithEmailAndPassword(auth, email, password)),
    signInWithPassword: ({ email, password }) =>
      resolveIdentity(signInWithEmailAndPassword(auth, email, password)),
    signInWithCustomToken: (token) => resolveIdentity(signInWithCustomToken(auth, token)),
    signInWithIdToken: (proof) =>
      resolveIdentity(signInWithCredential(auth, createProviderCredential(proof))),
    signOut: () => signOut(auth),
    sendEmailVerification: () => getCurrentUser().then(sendEmailVerification).catch(translateError),

    async refreshIdentity() {
      const user = await getCurrentUser();
      await user.reload().catch(translateError);
      await user.getIdToken(true).catch(translateError);
      return toIdentity(user);
    },
  };
}
