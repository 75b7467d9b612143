import * as v from 'valibot';
import { HOUR_MS, MINUTE_MS } from '../../../common/format/dates';
import { auth, firestore } from '../../common/admin';
import { enforceRateLimit } from '../../common/rateLimit';
import { createRefusal } from '../../common/refusal';
import { requireServiceSettings } from '../../common/settings';
import { mintCustomToken } from '../claims/sessions';
import { hashText } from '../tokens';

const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_PASSKEY_COUNT = 10;
const CEREMONY_INPUT = { challenge: v.string(), response: v.looseObject({ id: v.string() }) };

const loadWebAuthn = () => import('@simplewebauthn/server');
const getChallengeReference = (challenge) =>
  firestore.doc(`passkeyChallenges/${hashText(challenge)}`);
const getPasskeyReference = (credentialId) => firestore.doc(`passkeys/${hashText(credentialId)}`);

async function findPasskeys(uid) {
  const snapshot = await firestore.collection('passkeys').where('userId', '==', uid).get();
  return snapshot.docs.map((document) => document.data());
}

function getRelyingParty() {
  return requireServiceSettings(
    { id: 'PASSKEY_DOMAIN', origins: 'PASSKEY_ORIGINS' },
    'Passkeys are not available. Use another way in.',
  );
}

/** Stores the challenge of `options`, and returns them as the phone's passkey module takes them. */
async function issueChallenge({ options, userId, clientAddress }) {
  await enforceRateLimit({
    name: 'passkeyChallenges',
    key: clientAddress,
    limit: 60,
    windowMs: HOUR_MS,
  });
  await getChallengeReference(options.challenge).create({
    userId,
    expiresAt: new Date(Date.now() + CHALLENGE_LIFETIME_MS),
  });
  // A callable would send each undefined member as null, which WebAuthn does not allow.
  return JSON.parse(JSON.stringify({ ...options, extensions: undefined }));
}

/** Consumes the challenge, then checks the authenticator's `response` with `verify`. */
async function verifyCeremony({ challenge, response, userId, verify }) {
  const reference = getChallengeReference(challenge);
  const issued = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    transaction.delete(reference);
    return snapshot.data();
  });
  if (issued?.userId !== userId || issued.expiresAt.toMillis() <= Date.now()) {
    throw createRefusal('permission-denied', 'That took too long. Please try again.');
  }
  const { id, origins } = getRelyingParty();
  const expectations = {
    expectedChallenge: challenge,
    expectedRPID: id,
    expectedOrigin: origins.split(','),
  };
  const result = await verify({ response, ...expectations }).catch((error) =>
    console.warn('Passkey verification failed.', error.message),
  );
  if (!result?.verified) {
    throw createRefusal(
      'permission-denied',
      'That passkey could not be checked. Please try again.',
    );
  }
  return result;
}

/**
 * Null for a phone account. Read from the token and not from the account, whose address may since
 * have been verified by someone else.
 */
function requireVerifiedEmail(token) {
  if (token.email && !token.email_verified) {
    throw createRefusal(
      'failed-precondition',
      'Confirm your e-mail address before you add a passkey.',
    );
  }
  return token.email ?? null;
}

/** A passkey is void once its account has an address that the passkey's holder never verified. */
async function isPasskeyCurrent({ userId, email }) {
  const user = await auth.getUser(userId);
  return email === (user.email ?? null);
}

export const startPasskeyRegistration = {
  async handle({ uid, token, clientAddress }) {
    const email = requireVerifiedEmail(token);
    const passkeys = await findPasskeys(uid);
    if (passkeys.length >= MAX_PASSKEY_COUNT) {
      throw createRefusal(
        'failed-precondition',
        `An account holds ${MAX_PASSKEY_COUNT} passkeys. Remove one first.`,
      );
    }
    const { generateRegistrationOptions } = await loadWebAuthn();
    const userName = email ?? token.phone_number ?? 'Fellmark';
    const options = await generateRegistrationOptions({
      rpName: 'Fellmark',
      rpID: getRelyingParty().id,
      userID: new TextEncoder().encode(uid),
      userName,
      userDisplayName: userName,
      excludeCredentials: passkeys.map(({ credential }) => ({ id: credential.id })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
    return issueChallenge({ options, userId: uid, clientAddress });
  },
};

export const finishPasskeyRegistration = {
  input: CEREMONY_INPUT,
  async handle({ data, uid, token }) {
    const email = requireVerifiedEmail(token);
    const { verifyRegistrationResponse } = await loadWebAuthn();
    const { registrationInfo } = await verifyCeremony({
      ...data,
      userId: uid,
      verify: verifyRegistrationResponse,
    });
    const { id, publicKey, counter } = registrationInfo.credential;
    await getPasskeyReference(id).create({
      userId: uid,
      email,
      credential: { id, publicKey, counter },
      createdAt: Date.now(),
      lastUsedAt: null,
    });
  },
};

export const startPasskeySignIn = {
  async handle({ clientAddress }) {
    const { generateAuthenticationOptions } = await loadWebAuthn();
    const options = await generateAuthenticationOptions({
      rpID: getRelyingParty().id,
      userVerification: 'required',
    });
    return issueChallenge({ options, userId: null, clientAddress });
  },
};

export const finishPasskeySignIn = {
  input: CEREMONY_INPUT,
  async handle({ data }) {
    const reference = getPasskeyReference(data.response.id);
    const passkey = (await reference.get()).data();
    if (!passkey || !(await isPasskeyCurrent(passkey))) {
      throw createRefusal(
        'permission-denied',
        'That passkey is no longer on an account. Sign in another way.',
      );
    }
    const { verifyAuthenticationResponse } = await loadWebAuthn();
    const { authenticationInfo } = await verifyCeremony({
      ...data,
      userId: null,
      verify: (options) =>
        verifyAuthenticationResponse({ ...options, credential: passkey.credential }),
    });
    await reference.update({
      'credential.counter': authenticationInfo.newCounter,
      lastUsedAt: Date.now(),
    });
    return { customToken: await mintCustomToken({ uid: passkey.userId, email: passkey.email }) };
  },
};

export const listPasskeys = {
  async handle({ uid }) {
    return (await findPasskeys(uid))
      .map(({ credential, createdAt, lastUsedAt }) => ({
        id: credential.id,
        createdAt,
        lastUsedAt,
      }))
      .sort((a, b) => a.createdAt - b.createdAt);
  },
};

export const removePasskey = {
  input: { passkeyId: v.string() },
  async handle({ data, uid }) {
    const snapshot = await getPasskeyReference(data.passkeyId).get();
    if (snapshot.get('userId') === uid) {
      await snapshot.ref.delete();
    }
  },
};
