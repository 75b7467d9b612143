import { generateKeyPairSync } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { createErrorResponse } from '../../backend/serveRoutes';
import { loadKeyPair } from './keys';
import { APPLICATION_ID, findSubscription } from './subscriptions';

const ISSUER_ID = 'stand-in-issuer';
const STATUSES_BY_STATE = { active: 1, expired: 2, gracePeriod: 4, refunded: 5 };
const NOTIFICATION_TYPES_BY_EVENT = {
  renew: 'DID_RENEW',
  cancel: 'DID_CHANGE_RENEWAL_STATUS',
  failPayment: 'DID_FAIL_TO_RENEW',
  expire: 'EXPIRED',
  refund: 'REFUND',
};

const { privateKey: storeKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const loadClientKey = () => loadKeyPair('app-store', 'ec');
const signPayload = (payload) =>
  new SignJWT({ ...payload, signedDate: Date.now() })
    .setProtectedHeader({ alg: 'ES256' })
    .sign(storeKey);

async function describeStatus({
  purchaseId,
  productId,
  accountToken,
  state,
  isTrial,
  willRenew,
  expiresAt,
}) {
  const isInGracePeriod = state === 'gracePeriod';
  return {
    originalTransactionId: purchaseId,
    status: STATUSES_BY_STATE[state],
    signedTransactionInfo: await signPayload({
      originalTransactionId: purchaseId,
      bundleId: APPLICATION_ID,
      productId,
      appAccountToken: accountToken,
      expiresDate: isInGracePeriod ? Date.now() : expiresAt,
      ...(isTrial && { offerType: 1, offerDiscountType: 'FREE_TRIAL' }),
      ...(state === 'refunded' && { revocationDate: Date.now() }),
    }),
    signedRenewalInfo: await signPayload({
      autoRenewStatus: Number(willRenew),
      ...(isInGracePeriod && { gracePeriodExpiresDate: expiresAt }),
    }),
  };
}

async function getAllSubscriptionStatuses({ params, headers }) {
  const token = headers.authorization?.replace('Bearer ', '');
  const isAuthentic = await loadClientKey().isValidJwt(token, {
    issuer: ISSUER_ID,
    audience: 'appstoreconnect-v1',
  });
  if (!isAuthentic || decodeJwt(token).bid !== APPLICATION_ID) {
    return new Response(null, { status: 401 });
  }
  const subscription = findSubscription('apple', params.transactionId);
  if (!subscription) {
    return createErrorResponse(404, {
      errorCode: 4040010,
      errorMessage: 'Transaction id not found.',
    });
  }
  return Response.json({
    bundleId: APPLICATION_ID,
    data: [{ lastTransactions: [await describeStatus(subscription)] }],
  });
}

export default {
  callbackName: 'app-store',
  routes: [['GET', '/inApps/v1/subscriptions/:transactionId', getAllSubscriptionStatuses]],

  getSettings: (url) => ({
    APP_STORE_API_URL: url,
    APP_STORE_ISSUER_ID: ISSUER_ID,
    APP_STORE_KEY_ID: 'STANDINKEY',
    APP_STORE_PRIVATE_KEY: loadClientKey().privateKeySetting,
  }),

  async createNotification(subscription, event) {
    const data = { bundleId: APPLICATION_ID, ...(await describeStatus(subscription)) };
    return {
      signedPayload: await signPayload({
        notificationType: NOTIFICATION_TYPES_BY_EVENT[event],
        version: '2.0',
        data,
      }),
    };
  },
};
