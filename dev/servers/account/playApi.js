import { createRandomToken } from '../../../functions/account/tokens';
import { createErrorResponse } from '../../backend/serveRoutes';
import { loadKeyPair } from './keys';
import { APPLICATION_ID, findSubscription } from './subscriptions';

const CLIENT_EMAIL = 'billing@fellmark.example';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
const STATE_NAMES = {
  active: 'ACTIVE',
  gracePeriod: 'IN_GRACE_PERIOD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};
const NOTIFICATION_TYPES_BY_EVENT = { renew: 2, cancel: 3, failPayment: 6, refund: 12, expire: 13 };

const accessToken = createRandomToken();

const loadClientKey = () => loadKeyPair('play', 'rsa');

async function issueAccessToken({ body }) {
  const isAuthentic = await loadClientKey().isValidJwt(body.assertion, {
    issuer: CLIENT_EMAIL,
    requiredClaims: ['scope', 'aud'],
  });
  return isAuthentic
    ? Response.json({ access_token: accessToken, token_type: 'Bearer', expires_in: 3599 })
    : createErrorResponse(400, { error: 'invalid_grant' });
}

const requirePurchase =
  (handle) =>
  ({ params, headers }) => {
    if (headers.authorization !== `Bearer ${accessToken}`) {
      return createErrorResponse(401, { error: { code: 401, status: 'UNAUTHENTICATED' } });
    }
    const subscription = findSubscription('google', params.token);
    return subscription
      ? handle(subscription)
      : createErrorResponse(400, { error: { code: 400, message: 'Invalid Value' } });
  };

function describePurchase({
  state,
  willRenew,
  isAcknowledged,
  accountToken,
  productId,
  isTrial,
  expiresAt,
}) {
  const stateName = state === 'active' && !willRenew ? 'CANCELED' : STATE_NAMES[state];
  return Response.json({
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${stateName}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    externalAccountIdentifiers: accountToken && { obfuscatedExternalAccountId: accountToken },
    lineItems: [
      {
        productId,
        expiryTime: new Date(expiresAt).toISOString(),
        autoRenewingPlan: { autoRenewEnabled: willRenew },
        offerPhase: isTrial ? { freeTrial: {} } : { basePrice: {} },
      },
    ],
  });
}

function acknowledgePurchase(subscription) {
  subscription.isAcknowledged = true;
  return new Response();
}

export default {
  callbackName: 'play-store',
  routes: [
    ['POST', '/token', issueAccessToken],
    ['GET', `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, requirePurchase(describePurchase)],
    [
      'POST',
      `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
      requirePurchase(acknowledgePurchase),
    ],
  ],

  getSettings: (url) => ({
    PLAY_API_URL: url,
    PLAY_TOKEN_URL: `${url}/token`,
    PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
    PLAY_PRIVATE_KEY: loadClientKey().privateKeySetting,
  }),

  createNotification({ purchaseId }, event) {
    const notification = {
      packageName: APPLICATION_ID,
      subscriptionNotification: {
        notificationType: NOTIFICATION_TYPES_BY_EVENT[event],
        purchaseToken: purchaseId,
      },
    };
    return { message: { data: btoa(JSON.stringify(notification)) } };
  },
};
