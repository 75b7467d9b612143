import { randomInt } from 'node:crypto';
import { DAY_MS } from '../../../common/format/dates';
import { PREMIUM_PRODUCT_ID } from '../../../functions/account/billing/subscription';
import { createRandomToken } from '../../../functions/account/tokens';

// What the stand-in stores have sold, in terms common to both.

export const APPLICATION_ID = 'app.fellmark';
const TRIAL_DAYS = 14;
const PERIOD_MS = 365 * DAY_MS;
const GRACE_PERIOD_MS = 16 * DAY_MS;

const CHANGES_BY_EVENT = {
  renew: (now) => ({
    state: 'active',
    isTrial: false,
    willRenew: true,
    expiresAt: now + PERIOD_MS,
  }),
  cancel: () => ({ willRenew: false }),
  failPayment: (now) => ({
    state: 'gracePeriod',
    isTrial: false,
    expiresAt: now + GRACE_PERIOD_MS,
  }),
  expire: (now) => ({ state: 'expired', willRenew: false, expiresAt: now }),
  refund: () => ({ state: 'refunded', willRenew: false }),
};

const subscriptions = [];

export const findSubscription = (store, purchaseId) =>
  subscriptions.find(
    (subscription) => subscription.store === store && subscription.purchaseId === purchaseId,
  );

export const findNewestSubscription = (storeAccountId) =>
  subscriptions.findLast((subscription) => subscription.storeAccountId === storeAccountId);

export function findActiveSubscription(storeAccountId) {
  const subscription = findNewestSubscription(storeAccountId);
  return ['active', 'gracePeriod'].includes(subscription?.state) ? subscription : null;
}

export function getOffer({ store, storeAccountId }) {
  const trialDays = findNewestSubscription(storeAccountId) ? 0 : TRIAL_DAYS;
  return { store, priceText: '£19.99', period: 'year', trialDays };
}

export function createSubscription({
  store,
  storeAccountId,
  accountToken,
  productId = PREMIUM_PRODUCT_ID,
}) {
  const { trialDays } = getOffer({ store, storeAccountId });
  const subscription = {
    store,
    storeAccountId,
    accountToken,
    productId,
    purchaseId: store === 'apple' ? `20${randomInt(1e13, 1e14)}` : `play.${createRandomToken()}`,
    state: 'active',
    isTrial: trialDays > 0,
    willRenew: true,
    expiresAt: Date.now() + (trialDays > 0 ? trialDays * DAY_MS : PERIOD_MS),
  };
  subscriptions.push(subscription);
  return subscription;
}

export function applyEvent(subscription, event) {
  Object.assign(subscription, CHANGES_BY_EVENT[event](Date.now()));
}
