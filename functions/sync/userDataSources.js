import { releasePurchases } from '../account/billing/purchases';
import { revokeAppleToken } from '../account/signIn/appleTokens';
import { deletePartyData } from '../party/membership';

/**
 * Every top-level collection, with how account deletion finds a walker's documents in it.
 * Subcollections go with their document. An entry has one of:
 * - `isKeyedByUid: true`: the document's id is the uid;
 * - `ownerField`: the field that holds the uid;
 * - `deleteData(uid)`: runs before any other entry is deleted, and may run twice;
 * - `retentionReason`: why nothing is deleted.
 */
export default {
  users: { isKeyedByUid: true },
  entitlements: { isKeyedByUid: true },
  claimedAccounts: { isKeyedByUid: true },
  passkeys: { ownerField: 'userId' },
  passkeyChallenges: { ownerField: 'userId' },
  purchases: { deleteData: releasePurchases },
  appleTokens: { deleteData: revokeAppleToken },
  parties: { deleteData: deletePartyData },
  signInCodes: { retentionReason: 'Requests name no account, and expire after ten minutes.' },
  crashReports: { retentionReason: 'Reports name no account, and expire after 90 days.' },
  deletedAccounts: { retentionReason: 'Blocks the unexpired ID tokens, and expires after a day.' },
  rateLimits: { retentionReason: 'Counters under hashed keys, which expire with their window.' },
};
