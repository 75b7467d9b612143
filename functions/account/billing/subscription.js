/**
 * A store's answer about one purchase.
 * @typedef {object} Subscription
 * @property {string} purchaseId stable across renewals
 * @property {?string} accountToken
 * @property {boolean} isActive
 * @property {number} expiresAt
 * @property {?number} trialEndsAt
 * @property {boolean} willRenew
 * @property {string} [replacedPurchaseId] an earlier purchase that this one ends
 * @property {?() => Promise} [acknowledge] present while the store awaits confirmation of delivery
 */

export const PREMIUM_PRODUCT_ID = 'fellmark.premium';

const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

export function mapUnknownPurchaseToNull(error) {
  if (!UNKNOWN_PURCHASE_STATUSES.includes(error.status)) {
    throw error;
  }
  return null;
}
