import * as v from 'valibot';
import { defineCollection } from '../../common/storage/defineCollection';

export const ENTITLEMENT_ID = 'current';

/** The phone's copy of `entitlements/{uid}`, kept so that Premium works with no signal. */
export const entitlementCache = defineCollection({
  name: 'entitlementCache',
  isSynced: false,
  fields: {
    premium: v.boolean(),
    expiresAt: v.number(),
    trialEndsAt: v.nullish(v.number(), null),
    willRenew: v.optional(v.boolean(), false),
    store: v.nullish(v.picklist(['apple', 'google']), null),
  },
});

export const getCachedEntitlement = (database) => database.get(entitlementCache, ENTITLEMENT_ID);

/** Stores the server's answer for `uid`, unless the phone has since changed account. */
export function cacheEntitlement({ database, session, uid, entitlement }) {
  return database.transact((transaction) => {
    if (session.getUser()?.uid !== uid) {
      return;
    }
    if (entitlement) {
      transaction.put(entitlementCache, { ...entitlement, id: ENTITLEMENT_ID });
    } else if (getCachedEntitlement(transaction)) {
      transaction.remove(entitlementCache, ENTITLEMENT_ID);
    }
  });
}
