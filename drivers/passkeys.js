import { create, get, isSupported } from 'react-native-passkeys';
import { CancelledError } from '../common/async';
import { UserFacingError } from '../common/errors';

// Android gives its reason as the message, iOS as the code and WebAuthn as the name.
const CANCELLED_PATTERN = /user_? ?cancelled|NotAllowedError/i;
const MESSAGES_BY_PATTERN = [
  [
    /NoCredentials/,
    'This phone has no Fellmark passkey. Sign in another way, then add one in Settings.',
  ],
  [/InvalidState/, 'This phone already has a passkey for your account.'],
  // Only iOS reports this: the library requires enrolled biometrics there, even with a passcode.
  [/Biometric/i, 'Set up Face ID or Touch ID on this phone first, or use another way in.'],
];
const DEFAULT_MESSAGE = 'This phone could not use a passkey. Try again, or use another way in.';

function translateError(cause) {
  const description = `${cause.name} ${cause.code} ${cause.message}`;
  if (CANCELLED_PATTERN.test(description)) {
    throw new CancelledError();
  }
  const [, message = DEFAULT_MESSAGE] =
    MESSAGES_BY_PATTERN.find(([pattern]) => pattern.test(description)) ?? [];
  throw new UserFacingError(message, { code: 'passkey-failed', cause });
}

async function runCeremony(ceremony, options) {
  const credential = await ceremony(options).catch(translateError);
  if (!credential) {
    throw new CancelledError();
  }
  // The library adds a getPublicKey method, which cannot be sent to a function.
  return JSON.parse(JSON.stringify(credential));
}

/** Options and results are WebAuthn's JSON forms, with binary values in base64url. */
export default {
  isSupported,
  create: (options) => runCeremony(create, options),
  get: (options) => runCeremony(get, options),
};
