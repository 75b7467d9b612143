import { subDays } from 'date-fns/subDays';
import { sumBy } from '../common/arrays';
import { toDeviceDay } from '../common/format/dates';
import { getDistanceM } from '../common/geo/distance';
import { ascents, followedListsPreference } from '../hills/services/collections';
import { findNearestHills, getListHills } from '../hills/services/hillTable';
import { setPreference } from '../common/storage/preferences';
import { walks } from '../walks/services/collections';

const HILL_COUNTS_BY_LIST_ID = { munros: 200, wainwrights: 60, corbetts: 18 };
const DAYS_BETWEEN_WALKS = 14;

function groupIntoOutings(listId, hillCount) {
  const remainingHills = new Set(getListHills(listId).slice(0, hillCount));
  const outings = [];
  for (const firstHill of remainingHills) {
    const hills = findNearestHills(firstHill, {
      maxCount: 4,
      maxDistanceM: 4000,
      filter: (hill) => remainingHills.has(hill),
    });
    hills.forEach((hill) => remainingHills.delete(hill));
    outings.push(hills);
  }
  return outings;
}

// A deterministic order that follows neither name, height nor area.
const getShuffleKey = ([firstHill]) => (firstHill.lat * 1000) % 1;

function putOuting(transaction, hills, index) {
  const walkId = `sample-${index}`;
  const date = toDeviceDay(subDays(Date.now(), 6 + index * DAYS_BETWEEN_WALKS));
  const distanceM = Math.round(
    hills[0].heightM * 11 + sumBy(hills, (hill) => getDistanceM(hills[0], hill)),
  );
  const ascentM = Math.round(hills[0].heightM * 0.85 + (hills.length - 1) * 160);
  const durationS = Math.round(distanceM * 0.9 + ascentM * 6);
  transaction.put(walks, { id: walkId, date, source: 'manual', distanceM, ascentM, durationS });
  hills.forEach(({ id: hillId }, sequence) =>
    transaction.put(ascents, {
      id: `${walkId}.${hillId}`,
      hillId,
      walkId,
      date,
      sequence,
      source: 'manual',
    }),
  );
}

/** Invented fortnightly walks over real hills, ending last week. */
export async function loadSampleLog(database) {
  const outings = Object.entries(HILL_COUNTS_BY_LIST_ID)
    .flatMap(([listId, hillCount]) => groupIntoOutings(listId, hillCount))
    .sort((a, b) => getShuffleKey(a) - getShuffleKey(b));
  await database.transact((transaction) =>
    outings.forEach((hills, index) => putOuting(transaction, hills, index)),
  );
  await setPreference(database, followedListsPreference, Object.keys(HILL_COUNTS_BY_LIST_ID));
}
