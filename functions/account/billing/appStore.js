import { getSetting, requireServiceSettings } from '../../common/settings';
import { requestService } from '../serviceRequest';
import { decodeClaims, signAssertion } from '../tokens';
import { mapUnknownPurchaseToNull, PREMIUM_PRODUCT_ID } from './subscription';

const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;

async function fetchStatuses(transactionId) {
  const { url, bundleId, issuerId, keyId, privateKey } = requireServiceSettings(
    {
      url: 'APP_STORE_API_URL',
      bundleId: 'APPLICATION_ID',
      issuerId: 'APP_STORE_ISSUER_ID',
      keyId: 'APP_STORE_KEY_ID',
      privateKey: 'APP_STORE_PRIVATE_KEY',
    },
    'Fellmark is not connected to the App Store.',
  );
  const claims = { iss: issuerId, aud: 'appstoreconnect-v1', bid: bundleId };
  const token = await signAssertion({ privateKey, keyId, algorithm: 'ES256', claims });
  const fetchFrom = (baseUrl) =>
    requestService(`${baseUrl}/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`, {
      headers: { authorization: `Bearer ${token}` },
    }).catch(mapUnknownPurchaseToNull);

  // App Review buys in the sandbox with the release build.
  const sandboxUrl = getSetting('APP_STORE_SANDBOX_API_URL');
  return (await fetchFrom(url)) ?? (sandboxUrl && fetchFrom(sandboxUrl));
}

async function decodeEntry({ status, signedTransactionInfo, signedRenewalInfo }) {
  return {
    status,
    transaction: await decodeClaims(signedTransactionInfo),
    renewal: await decodeClaims(signedRenewalInfo),
  };
}

function toSubscription({ status, transaction, renewal }) {
  return {
    purchaseId: transaction.originalTransactionId,
    accountToken: transaction.appAccountToken?.toLowerCase() ?? null,
    isActive: [STATUS_ACTIVE, STATUS_GRACE_PERIOD].includes(status) && !transaction.revocationDate,
    expiresAt:
      status === STATUS_GRACE_PERIOD ? renewal.gracePeriodExpiresDate : transaction.expiresDate,
    trialEndsAt: transaction.offerDiscountType === 'FREE_TRIAL' ? transaction.expiresDate : null,
    willRenew: renewal.autoRenewStatus === 1,
  };
}

/** The App Store Server API, and App Store Server Notifications V2. */
export default {
  async fetchSubscription(transactionId) {
    const groups = (await fetchStatuses(transactionId))?.data ?? [];
    const entries = await Promise.all(
      groups.flatMap((group) => group.lastTransactions).map(decodeEntry),
    );
    const entry = entries.find(({ transaction }) => transaction.productId === PREMIUM_PRODUCT_ID);
    return entry ? toSubscription(entry) : null;
  },

  async readNotifiedPurchaseId({ signedPayload }) {
    const signedTransaction = (await decodeClaims(signedPayload)).data?.signedTransactionInfo;
    return signedTransaction && (await decodeClaims(signedTransaction)).originalTransactionId;
  },
};
