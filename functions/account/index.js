import { defineHttpEndpoint, defineSchedule } from '../common/endpoints';
import { defineOperations } from '../common/operations';
import { createNotificationHandler, redeemReceipt } from './billing/receipts';
import { reviewAllAccounts } from './claims/reviewAccount';
import { startPasswordSignIn } from './signIn/accounts';
import { resetPassword, sendCode, verifyCode } from './signIn/codes';
import {
  finishPasskeyRegistration,
  finishPasskeySignIn,
  listPasskeys,
  removePasskey,
  startPasskeyRegistration,
  startPasskeySignIn,
} from './signIn/passkeys';
import {
  finishProviderSignIn,
  forwardProviderResult,
  startProviderSignIn,
} from './signIn/providers';

export { legalPage } from './legalPage';

export const signIn = defineOperations(
  { requiresAuth: false },
  {
    startPasswordSignIn,
    sendCode,
    verifyCode,
    resetPassword,
    startProviderSignIn,
    finishProviderSignIn,
    startPasskeySignIn,
    finishPasskeySignIn,
  },
);

export const account = defineOperations(
  { requiresAuth: true },
  {
    startPasskeyRegistration,
    finishPasskeyRegistration,
    listPasskeys,
    removePasskey,
    redeemReceipt,
  },
);

export const accountSchedule = defineSchedule('every 24 hours', reviewAllAccounts);

const CALLBACK_HANDLERS = new Map([
  ['sign-in', forwardProviderResult],
  ['app-store', createNotificationHandler('apple')],
  ['play-store', createNotificationHandler('google')],
]);

/** Where Google, Apple and their stores call back. */
export const accountCallback = defineHttpEndpoint({}, (request, response) => {
  const handleCallback = CALLBACK_HANDLERS.get(request.path.split('/').at(-1));
  return handleCallback ? handleCallback(request, response) : response.sendStatus(404);
});
