import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import * as v from 'valibot';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  codeSchema,
  emailSchema,
  newPasswordSchema,
  phoneNumberSchema,
} from '../../../account/services/signInInputs';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../common/format/dates';
import { auth, firestore } from '../../common/admin';
import { enforceRateLimit } from '../../common/rateLimit';
import { createRefusal } from '../../common/refusal';
import { mintCustomToken } from '../claims/sessions';
import { createRandomToken, hashText } from '../tokens';
import { resolveEmailAccount, resolvePhoneAccount } from './accounts';
import { createMailSender, createSmsSender } from './codeDelivery';

const MAX_ATTEMPT_COUNT = 5;
const CHANNELS = {
  email: {
    schema: emailSchema,
    createSender: createMailSender,
    resolveAccount: resolveEmailAccount,
  },
  phone: {
    schema: phoneNumberSchema,
    createSender: createSmsSender,
    resolveAccount: resolvePhoneAccount,
  },
};

const getRequestReference = (requestToken) =>
  firestore.doc(`signInCodes/${hashText(requestToken)}`);

// The key is held only by the phone that asked, so a copy of the database cannot be brute-forced.
const hashCode = ({ requestToken, code }) =>
  createHmac('sha256', requestToken).update(code).digest();

async function enforceSendLimits({ address, clientAddress }) {
  const limits = [
    { name: 'codesPerClient', key: clientAddress, limit: 30, windowMs: HOUR_MS },
    { name: 'codesPerHour', key: address, limit: 5, windowMs: HOUR_MS },
    { name: 'codesPerDay', key: address, limit: 10, windowMs: DAY_MS },
  ];
  for (const limit of limits) {
    await enforceRateLimit({
      ...limit,
      message: 'Too many codes have been sent. Try later, or use another way in.',
    });
  }
}

/** Uses one attempt, and deletes the request when the code is right or the attempts run out. */
function consumeAttempt({ requestToken, code }) {
  const reference = getRequestReference(requestToken);
  return firestore.runTransaction(async (transaction) => {
    const request = (await transaction.get(reference)).data();
    if (!request || request.expiresAt.toMillis() <= Date.now()) {
      return { refusalMessage: 'That code no longer works. Ask for a new one.' };
    }
    if (timingSafeEqual(request.codeHash, hashCode({ requestToken, code }))) {
      transaction.delete(reference);
      return { request };
    }
    const attemptCount = request.attemptCount + 1;
    if (attemptCount >= MAX_ATTEMPT_COUNT) {
      transaction.delete(reference);
      return { refusalMessage: 'Too many wrong tries. Ask for a new code.' };
    }
    transaction.update(reference, { attemptCount });
    return { refusalMessage: 'That code is not right. Check the newest message and try again.' };
  });
}

/** Resolves to the `{ channel, address }` that the code was sent to, or throws a refusal. */
async function redeemCode({ requestToken, code }) {
  const { request, refusalMessage } = await consumeAttempt({ requestToken, code });
  if (!request) {
    throw createRefusal('permission-denied', refusalMessage);
  }
  return request;
}

export const sendCode = {
  input: { channel: v.picklist(Object.keys(CHANNELS)), address: v.string() },
  async handle({ data: { channel, address: addressText }, clientAddress }) {
    const { output: address, issues } = v.safeParse(CHANNELS[channel].schema, addressText, {
      abortPipeEarly: true,
    });
    if (issues) {
      throw createRefusal('invalid-argument', issues[0].message);
    }
    const deliverCode = CHANNELS[channel].createSender();
    await enforceSendLimits({ address, clientAddress });

    const requestToken = createRandomToken();
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    await getRequestReference(requestToken).create({
      channel,
      address,
      codeHash: hashCode({ requestToken, code }),
      attemptCount: 0,
      expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
    await deliverCode(address, code).catch((error) => {
      console.error(`Code delivery failed for channel=${channel}.`, error);
      throw createRefusal(
        'failed-precondition',
        `We could not send a code to ${address}. Check it, or try again later.`,
      );
    });
    return { requestToken };
  },
};

export const verifyCode = {
  input: { requestToken: v.string(), code: codeSchema },
  async handle({ data }) {
    const { channel, address } = await redeemCode(data);
    const { uid, email, wasPasswordRemoved } = await CHANNELS[channel].resolveAccount(address);
    return { customToken: await mintCustomToken({ uid, email }), wasPasswordRemoved };
  },
};

// Firebase's own reset link calls no function, so it could not claim an unverified account.
export const resetPassword = {
  input: { requestToken: v.string(), code: codeSchema, password: newPasswordSchema },
  async handle({ data }) {
    const { channel, address } = await redeemCode(data);
    if (channel !== 'email') {
      throw createRefusal('invalid-argument', 'Use an e-mailed code to reset a password.');
    }
    const { uid, email } = await resolveEmailAccount(address);
    await auth.updateUser(uid, { password: data.password });
    return { customToken: await mintCustomToken({ uid, email }) };
  },
};
