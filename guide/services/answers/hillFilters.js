import { removeDuplicates } from '../../../common/arrays';
import { formatNumber, joinNames } from '../../../common/format/text';
import { getDistanceM } from '../../../common/geo/distance';
import { getPreference } from '../../../common/storage/preferences';
import { followedListsPreference } from '../../../hills/services/collections';
import { getAllHills, getHillList, getListHills } from '../../../hills/services/hillTable';
import {
  getActiveListIds,
  POPULAR_LIST_IDS,
  selectMainListIds,
} from '../../../hills/services/nextHill';
import { isWithinBound } from '../query/buildQuery';
import { joinWords } from './wording';

export const MAX_NAMED_LIST_COUNT = 4;
const NEARBY_RADIUS_M = 40_000;

let allHills;

const isOnList = (listId) => (hill) => hill.listIds.includes(listId);
const matchAny = (predicates) => (hill) => predicates.some((predicate) => predicate(hill));
const negatePredicate = (predicate) => (hill) => !predicate(hill);
const combinePredicates = (predicates, isUnion) =>
  isUnion && predicates.length > 1 ? [matchAny(predicates)] : predicates;

/** One predicate for each of the query's lists, areas and bounds. A hill must pass them all. */
function listHillPredicates(query) {
  const { height, drop } = query.bounds;
  return [
    height && ((hill) => isWithinBound(hill.heightM, height)),
    drop && ((hill) => isWithinBound(hill.dropM, drop)),
    ...combinePredicates(query.listIds.map(isOnList), query.isListUnion),
    ...combinePredicates(
      query.areas.map((area) => area.contains),
      query.isAreaUnion,
    ),
    ...query.excludedListIds.map(isOnList).map(negatePredicate),
    ...query.excludedAreas.map((area) => negatePredicate(area.contains)),
  ].filter(Boolean);
}

export const hasHillFilter = (query) => listHillPredicates(query).length > 0;

export const filterHills = (query, hills) =>
  listHillPredicates(query).reduce((passed, predicate) => passed.filter(predicate), hills);

/** The hills that the query's lists, areas and bounds describe, climbed or not. */
export function selectHills(query) {
  allHills ??= getAllHills();
  return filterHills(
    query,
    query.listIds.length > 0 ? removeDuplicates(query.listIds.flatMap(getListHills)) : allHills,
  );
}

export function matchesStatus(query, progress, hill) {
  return query.has('remaining')
    ? !progress.isBagged(hill.id)
    : !query.has('logged') || progress.isBagged(hill.id);
}

export const replaceListIds = (query, listIds) => ({ ...query, listIds, isListUnion: true });

/** With no list named, "remaining" means on the lists that the walker is working through. */
export function applyDefaultLists(query, sources) {
  if (query.listIds.length > 0) {
    return query;
  }
  const activeIds = getActiveListIds(sources);
  const localIds = activeIds.filter((listId) =>
    query.areas.some((area) => getListHills(listId).some(area.contains)),
  );
  return replaceListIds(query, localIds.length > 0 ? localIds : activeIds);
}

/** With no list named, a suggestion uses the same lists as the one on the Lists tab. */
export function applyMainLists(query, { database, progress }) {
  const followedIds = getPreference(database, followedListsPreference);
  return query.listIds.length > 0
    ? query
    : replaceListIds(query, selectMainListIds(followedIds, progress));
}

/** With no list named and nothing left nearby on the walker's own, the well-known lists are searched. */
export function widenListsNear({ point }, query, { progress }) {
  const isLeftNearby = (hill) =>
    !progress.isBagged(hill.id) && getDistanceM(point, hill) <= NEARBY_RADIUS_M;
  return query.has('list') || selectHills(query).some(isLeftNearby)
    ? query
    : replaceListIds(query, POPULAR_LIST_IDS);
}

function describeLists({ listIds, isListUnion, has }, count) {
  const names = listIds.map(getHillList).map((list) => (count === 1 ? list.memberName : list.name));
  const noun = count === 1 ? 'hill' : 'hills';
  if (names.length === 0) {
    return noun;
  }
  if (names.length > (has('list') || count !== 1 ? MAX_NAMED_LIST_COUNT : 1)) {
    return `${noun} on ${listIds === POPULAR_LIST_IDS ? 'the well-known' : 'your'} lists`;
  }
  if (!isListUnion) {
    return names.join(count === 1 ? ' that is also a ' : ' that are also ');
  }
  return count === 1 ? names.join(' or ') : joinNames(names);
}

/** "Munros over 1000 m on Skye", in the number that suits `count`. */
export function describeHills(query, count = 0) {
  const { height, drop } = query.bounds;
  const exclusions = [
    ...query.excludedListIds.map((listId) => `the ${getHillList(listId).name}`),
    ...query.excludedAreas.map((area) => `those ${area.label}`),
  ];
  return joinWords(
    describeLists(query, count),
    height?.label,
    drop && `with a drop ${drop.label}`,
    query.areas.map((area) => area.label).join(query.isAreaUnion ? ' and ' : ' '),
    exclusions.length > 0 && `(leaving out ${joinNames(removeDuplicates(exclusions))})`,
  );
}

export const formatHillCount = (query, count) =>
  `${formatNumber(count)} ${describeHills(query, count)}`;

function describeBoundary({ countyKey, center, radiusM, isApproximate }, { formatDistance }) {
  if (countyKey) {
    return 'Counties follow today’s council boundaries.';
  }
  if (radiusM) {
    return `I counted hills within ${formatDistance(radiusM)} of ${center.name}.`;
  }
  return isApproximate && 'Guidebooks differ on where this area ends.';
}

export const listAreaNotes = (query, formatters) =>
  query.areas.map((area) => describeBoundary(area, formatters));
