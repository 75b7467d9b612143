export const FREE_LIMITS = { saveRoute: 3, saveGearList: 2 };
const PREMIUM_ACTIONS = ['importTracks', 'exportTracks', 'viewAnalytics', 'unlockMilestones'];

export const hasPremium = (entitlement, now = Date.now()) =>
  entitlement?.premium === true && entitlement.expiresAt > now;

/**
 * The one answer to "may this walker do this?", on the phone and on the server.
 * `existingCount` is the number of routes or gear lists older than the one being saved.
 */
export function isActionAllowed({ action, entitlement, existingCount = 0, now }) {
  if (!(action in FREE_LIMITS) && !PREMIUM_ACTIONS.includes(action)) {
    throw new Error(`Unknown action=${action}.`);
  }
  return hasPremium(entitlement, now) || existingCount < (FREE_LIMITS[action] ?? 0);
}

const isRefusedByServer = (record) => record.syncError === 'limit';

// A refused record takes no slot, however old. The id breaks ties, so that every phone agrees.
const compareBySlotOrder = (a, b) =>
  isRefusedByServer(a) - isRefusedByServer(b) ||
  a.createdAt - b.createdAt ||
  (a.id < b.id ? -1 : 1);

/** The ids of the routes or gear lists past the free limit. The oldest stay editable. */
export function getReadOnlyIds({ action, records, entitlement, now }) {
  const readOnlyRecords = [...records]
    .sort(compareBySlotOrder)
    .filter(
      (record, existingCount) => !isActionAllowed({ action, entitlement, existingCount, now }),
    );
  return new Set(readOnlyRecords.map((record) => record.id));
}
