import { requireServiceSettings } from '../../common/settings';
import { postForm, requestService } from '../serviceRequest';
import { signAssertion } from '../tokens';
import { mapUnknownPurchaseToNull, PREMIUM_PRODUCT_ID } from './subscription';

// A cancelled subscription runs to the end of the period that was paid for.
const ACTIVE_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map(
  (state) => `SUBSCRIPTION_STATE_${state}`,
);

/** Returns `requestPurchases(path, options)`, authenticated as the service account. */
async function createPurchasesClient() {
  const { url, tokenUrl, packageName, clientEmail, privateKey } = requireServiceSettings(
    {
      url: 'PLAY_API_URL',
      tokenUrl: 'PLAY_TOKEN_URL',
      packageName: 'APPLICATION_ID',
      clientEmail: 'PLAY_CLIENT_EMAIL',
      privateKey: 'PLAY_PRIVATE_KEY',
    },
    'Fellmark is not connected to Google Play.',
  );
  const claims = {
    iss: clientEmail,
    aud: tokenUrl,
    scope: 'https://www.googleapis.com/auth/androidpublisher',
  };
  const { access_token: accessToken } = await postForm(tokenUrl, {
    grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
    assertion: await signAssertion({ privateKey, algorithm: 'RS256', claims }),
  });
  return (path, options) =>
    requestService(`${url}/androidpublisher/v3/applications/${packageName}/purchases/${path}`, {
      ...options,
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
    });
}

function toSubscription(purchase, lineItem) {
  // A purchase whose payment is pending has no expiry time.
  const expiresAt = Date.parse(lineItem.expiryTime) || 0;
  return {
    accountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    isActive: ACTIVE_STATES.includes(purchase.subscriptionState),
    expiresAt,
    trialEndsAt: lineItem.offerPhase?.freeTrial ? expiresAt : null,
    willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled === true,
    replacedPurchaseId: purchase.linkedPurchaseToken,
  };
}

/** The Google Play Developer API, and its real-time notifications by Pub/Sub push. */
export default {
  async fetchSubscription(purchaseToken) {
    const requestPurchases = await createPurchasesClient();
    const tokenPath = `tokens/${encodeURIComponent(purchaseToken)}`;
    const purchase = await requestPurchases(`subscriptionsv2/${tokenPath}`).catch(
      mapUnknownPurchaseToNull,
    );
    const lineItem = purchase?.lineItems.find(({ productId }) => productId === PREMIUM_PRODUCT_ID);
    if (!lineItem) {
      return null;
    }
    const acknowledge = () =>
      requestPurchases(`subscriptions/${PREMIUM_PRODUCT_ID}/${tokenPath}:acknowledge`, {
        method: 'POST',
        body: '{}',
      });
    const isAcknowledged = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return {
      ...toSubscription(purchase, lineItem),
      purchaseId: purchaseToken,
      acknowledge: isAcknowledged ? null : acknowledge,
    };
  },

  async readNotifiedPurchaseId({ message }) {
    const notification = JSON.parse(Buffer.from(message.data, 'base64'));
    return (notification.subscriptionNotification ?? notification.voidedPurchaseNotification)
      ?.purchaseToken;
  },
};
