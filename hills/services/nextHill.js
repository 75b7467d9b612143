import { groupBy, removeDuplicates, splitIntoChunks, sumBy } from '../../common/arrays';
import { getCentroid, getDistanceM } from '../../common/geo/distance';
import { runToCompletion } from '../../common/steps';
import { getPreference } from '../../common/storage/preferences';
import { ascents, followedListsPreference } from './collections';
import {
  findNearestHills,
  getHill,
  getHillList,
  getHillListIds,
  getListHillIds,
  getListHills,
  hasHill,
  isOnAnyList,
} from './hillTable';
import { compareAscents } from './progress';

const RECENT_ASCENT_COUNT = 10;
const ASCENTS_PER_STEP = 400;
const MIN_HILL_COUNT_FOR_MAIN_LISTS = 10;
const MIN_MAIN_LIST_SHARE = 0.15;
const MAX_REMAINING_COUNT_TO_SCAN = 500;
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
  const countsByListId = {};
  // Hills on the same lists share one array, so each combination is looked up once.
  for (const [listIds, group] of groupBy(hillIds, getHillListIds)) {
    const listId = POPULAR_LIST_IDS.find((popularId) => listIds.includes(popularId));
    countsByListId[listId] = (countsByListId[listId] ?? 0) + group.length;
  }
  return POPULAR_LIST_IDS.filter(
    (listId) => countsByListId[listId] >= hillIds.length * MIN_MAIN_LIST_SHARE,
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

/** Sorts one chunk at a time, leaving out the ascents that are too old to be among the newest. */
function* getRecentHills(database) {
  let recentAscents = [];
  for (const chunk of splitIntoChunks(database.list(ascents), ASCENTS_PER_STEP)) {
    yield;
    const minDate = recentAscents.at(-RECENT_ASCENT_COUNT)?.date ?? '';
    const candidates = chunk.filter(
      ({ date, hillId }) => (date ?? '') >= minDate && hasHill(hillId),
    );
    recentAscents = recentAscents
      .concat(candidates)
      .sort(compareAscents)
      .slice(-RECENT_ASCENT_COUNT);
  }
  return recentAscents.map(({ hillId }) => getHill(hillId));
}

function listStarterHills(listIds) {
  const starters = STARTER_HILL_IDS.map(getHill).filter((hill) => isOnAnyList(hill, listIds));
  return starters.length > 0 ? starters : getListHills(listIds[0]);
}

function findNearestRemainingHills(centre, { progress, listIds, maxCount }) {
  const isRemaining = (hillId) => !progress.isBagged(hillId);
  const countRemaining = (listId) =>
    getHillList(listId).hillCount - progress.getListProgress(listId).baggedCount;
  if (sumBy(listIds, countRemaining) > MAX_REMAINING_COUNT_TO_SCAN) {
    return findNearestHills(centre, {
      maxCount,
      filter: (hill) => isRemaining(hill.id) && isOnAnyList(hill, listIds),
    });
  }
  // The spatial index would visit most of the table to find the last few hills of a list.
  const unfinishedListIds = listIds.filter((listId) => countRemaining(listId) > 0);
  return removeDuplicates(
    unfinishedListIds.flatMap((listId) => getListHillIds(listId).filter(isRemaining)),
  )
    .map(getHill)
    .map((hill) => ({ hill, distanceM: getDistanceM(centre, hill) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .slice(0, maxCount)
    .map(({ hill }) => hill);
}

/**
 * Steps that return the remaining hills on the active lists, nearest first to `origin`, which defaults
 * to the centroid of the last ten ascents. With neither, popular first hills. The result is
 * `{ basis: 'position'|'history'|'starter', suggestions: { hill, distanceM: ?number }[] }`.
 */
export function* suggestNextHillsInSteps({
  database,
  progress,
  origin,
  listIds = selectMainListIds(getPreference(database, followedListsPreference), progress),
  maxCount = 3,
}) {
  const recentHills = origin ? [] : yield* getRecentHills(database);
  if (!origin && recentHills.length === 0) {
    const hills = listStarterHills(listIds).slice(0, maxCount);
    return { basis: 'starter', suggestions: hills.map((hill) => ({ hill, distanceM: null })) };
  }
  const centre = origin ?? getCentroid(recentHills);
  const hills = findNearestRemainingHills(centre, { progress, listIds, maxCount });
  return {
    basis: origin ? 'position' : 'history',
    suggestions: hills.map((hill) => ({ hill, distanceM: getDistanceM(centre, hill) })),
  };
}

export const suggestNextHills = (options) => runToCompletion(suggestNextHillsInSteps(options));
