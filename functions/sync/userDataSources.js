import { releasePurchases } from '../account/billing/purchases';
import { revokeAppleToken } from '../account/signIn/appleTokens';
import { deleteActivityLink } from '../activityLink/unlink';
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
  accountHolders: { isKeyedByUid: true },
  claimedAccounts: { isKeyedByUid: true },
  passkeys: { ownerField: 'userId' },
  passkeyChallenges: { ownerField: 'userId' },
  purchases: { deleteData: releasePurchases },
  appleTokens: { deleteData: revokeAppleToken },
  parties: { deleteData: deletePartyData },
  activityLinks: { deleteData: deleteActivityLink },
  activityTokens: { isKeyedByUid: true },
  activityLinkRequests: { ownerField: 'userId' },
  activityJobs: { retentionReason: 'Name no account, and are discarded once their link is gone.' },
  activityLeases: { retentionReason: 'Name no account, and last minutes at most.' },
  signInCodes: { retentionReason: 'Requests name no account, and expire after ten minutes.' },
  conditionReports: { ownerField: 'userId' },
  conditionReportPhotos: { ownerField: 'userId' },
  hiddenReports: { ownerField: 'userId' },
  reportFlags: { ownerField: 'userId' },
  roles: { isKeyedByUid: true },
  forecasts: { retentionReason: 'Cached by hill, and name no account.' },
  completions: { ownerField: 'userId' },
  efforts: { ownerField: 'userId' },
  sharedRoutes: { ownerField: 'userId' },
  sharedGearLists: { ownerField: 'userId' },
  liveShares: { ownerField: 'userId' },
  rankings: { retentionReason: 'Holds only the time at which a list’s ranks last changed.' },
  crashReports: { retentionReason: 'Reports name no account, and expire after 90 days.' },
  deletedAccounts: { retentionReason: 'Blocks the unexpired ID tokens, and expires after a day.' },
  rateLimits: { retentionReason: 'Counters under hashed keys, which expire with their window.' },
};
