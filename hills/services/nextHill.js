import { groupBy } from '../../common/arrays';
import { getCentroid, getDistanceM } from '../../common/geo/distance';
import { getPreference } from '../../common/storage/preferences';
import { ascents, followedListsPreference } from './collections';
import { findNearestHills, getHill, getHillList, getHillListIds, getListHills } from './hillTable';
import { compareAscents } from './progress';

const RECENT_ASCENT_COUNT = 10;
const MIN_HILL_COUNT_FOR_MAIN_LISTS = 10;
const MIN_MAIN_LIST_SHARE = 0.15;
export const POPULAR_LIST_IDS = [
  'munros',
  'wainwrights',
  'corbetts',
  'grahams',
  'donalds',
  'birketts',
  'ethels',
  'hewitts',
  'welsh-3000s',
  'county-tops',
  'arderins',
  'vandeleur-lynams',
  'marilyns',
];
const DEFAULT_LIST_IDS = ['munros', 'wainwrights', 'county-tops'];
// Well-trodden hills that walkers often start with, such as Cat Bells, Ben Lomond and Pen y Fan.
const STARTER_HILL_IDS = [
  '2490',
  '32',
  '2226',
  '3641',
  '20078',
  '42',
  '1678',
  '2352',
  '103',
  '2507',
  '1',
  '445',
  '3644',
  '20253',
  '20016',
  '2854',
];

/** Each hill counts toward its best-known list only, so a log of Munros is not one of Marilyns. */
function findMainListIds(hillIds) {
  const hillIdsByListId = groupBy(hillIds, (hillId) => {
    const listIds = getHillListIds(hillId);
    return POPULAR_LIST_IDS.find((listId) => listIds.includes(listId));
  });
  return POPULAR_LIST_IDS.filter(
    (listId) => hillIdsByListId.get(listId)?.length >= hillIds.length * MIN_MAIN_LIST_SHARE,
  );
}

/** The lists that the walker follows; failing that, the popular lists that they have started. */
export function selectActiveListIds(followedIds, progress) {
  if (followedIds.some(getHillList)) {
    return followedIds.filter(getHillList);
  }
  const startedIds = POPULAR_LIST_IDS.filter(
    (listId) => progress.getListProgress(listId).baggedCount > 0,
  );
  return startedIds.length > 0 ? startedIds : DEFAULT_LIST_IDS;
}

export function getActiveListIds({ database, progress }) {
  return selectActiveListIds(getPreference(database, followedListsPreference), progress);
}

/** The active lists, narrowed to those that make up most of the log when none is followed. */
export function selectMainListIds(followedIds, progress) {
  const canInferLists =
    !followedIds.some(getHillList) &&
    progress.getBaggedHillCount() >= MIN_HILL_COUNT_FOR_MAIN_LISTS;
  const mainIds = canInferLists ? findMainListIds(progress.getBaggedHillIds()) : [];
  return mainIds.length > 0 ? mainIds : selectActiveListIds(followedIds, progress);
}

function getRecentHills(database) {
  const allAscents = database.list(ascents);
  let recent = [];
  // Ascents are mostly stored oldest first, so a backward scan rarely has to replace an entry.
  for (let index = allAscents.length - 1; index >= 0; index -= 1) {
    const ascent = allAscents[index];
    const isRecent = recent.length < RECENT_ASCENT_COUNT || compareAscents(ascent, recent[0]) > 0;
    if (isRecent && getHill(ascent.hillId)) {
      recent = [...recent, ascent].sort(compareAscents).slice(-RECENT_ASCENT_COUNT);
    }
  }
  return recent.map((ascent) => getHill(ascent.hillId));
}

function listStarterHills(listIds) {
  const isOnActiveList = (hill) => hill.listIds.some((listId) => listIds.includes(listId));
  const starters = STARTER_HILL_IDS.map(getHill).filter(isOnActiveList);
  return starters.length > 0 ? starters : getListHills(listIds[0]);
}

/**
 * Remaining hills on the active lists, nearest first to `origin`, which defaults to the centroid of
 * the last ten ascents. With neither, popular first hills.
 * @returns {{ basis: 'position'|'history'|'starter', suggestions: { hill: object, distanceM: ?number }[] }}
 */
export function suggestNextHills({
  database,
  progress,
  origin,
  listIds = selectMainListIds(getPreference(database, followedListsPreference), progress),
  maxCount = 3,
}) {
  const recentHills = origin ? [] : getRecentHills(database);
  if (!origin && recentHills.length === 0) {
    const hills = listStarterHills(listIds).slice(0, maxCount);
    return { basis: 'starter', suggestions: hills.map((hill) => ({ hill, distanceM: null })) };
  }
  const centre = origin ?? getCentroid(recentHills);
  const hills = findNearestHills(centre, {
    maxCount,
    filter: (hill) =>
      !progress.isBagged(hill.id) && hill.listIds.some((listId) => listIds.includes(listId)),
  });
  return {
    basis: origin ? 'position' : 'history',
    suggestions: hills.map((hill) => ({ hill, distanceM: getDistanceM(centre, hill) })),
  };
}
