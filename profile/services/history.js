import { groupBy, removeDuplicates, sumBy } from '../../common/arrays';
import { isFullDate } from '../../common/format/dates';
import { mapInSteps, runToCompletion } from '../../common/steps';
import { ascents } from '../../hills/services/collections';
import { compareAscents } from '../../hills/services/progress';
import { walks } from '../../walks/services/collections';

/**
 * @typedef {object} DateGroup the walks and ascents that share a date, in the order they happened
 * @property {import('../../common/format/dates').PartialDate} date
 * @property {object[]} walks
 * @property {object[]} ascents
 * @property {number} distanceM
 * @property {number} ascentM
 */

/**
 * @typedef {object} History every array is oldest first, with undated entries before dated ones
 * @property {object[]} walks finished walks
 * @property {object[]} ascents
 * @property {DateGroup[]} dateGroups
 * @property {DateGroup[]} days the groups that have a full date
 */

const UNDATED_KEY = '';
const cachesByDatabase = new WeakMap();

const getDateKey = (record) => record.date ?? UNDATED_KEY;
const compareWalks = (a, b) => (a.startedAt ?? 0) - (b.startedAt ?? 0) || (a.id < b.id ? -1 : 1);

/** Steps that return a History. */
export function* buildHistory(records) {
  const finishedWalks = records.walks.filter((walk) => walk.state === 'finished');
  const walksByDate = groupBy(finishedWalks, getDateKey);
  yield;
  const ascentsByDate = groupBy(records.ascents, getDateKey);
  yield;
  // Sorting the distinct dates natively is several times faster than comparing every record.
  const dateKeys = removeDuplicates([...walksByDate.keys(), ...ascentsByDate.keys()]).sort();
  const dateGroups = yield* mapInSteps(dateKeys, (dateKey) => {
    const groupWalks = walksByDate.get(dateKey)?.sort(compareWalks) ?? [];
    return {
      date: dateKey || null,
      walks: groupWalks,
      ascents: ascentsByDate.get(dateKey)?.sort(compareAscents) ?? [],
      distanceM: sumBy(groupWalks, (walk) => walk.distanceM ?? 0),
      ascentM: sumBy(groupWalks, (walk) => walk.ascentM ?? 0),
    };
  });
  yield;
  return {
    dateGroups,
    days: dateGroups.filter((group) => isFullDate(group.date)),
    walks: dateGroups.flatMap((group) => group.walks),
    ascents: dateGroups.flatMap((group) => group.ascents),
  };
}

export function* getHistoryInSteps(database) {
  const records = { walks: database.list(walks), ascents: database.list(ascents) };
  const cache = cachesByDatabase.get(database);
  if (cache?.walks === records.walks && cache.ascents === records.ascents) {
    return cache.history;
  }
  const history = yield* buildHistory(records);
  cachesByDatabase.set(database, { ...records, history });
  return history;
}

/** The same object until a walk or an ascent changes. */
export const getHistory = (database) => runToCompletion(getHistoryInSteps(database));

/** Caches `compute(history, unit)`. Results are shared, so copy an array before sorting it. */
export function memoizeByHistory(compute) {
  const resultsByHistory = new WeakMap();
  return (history, unit) => {
    const resultsByUnit = resultsByHistory.get(history) ?? {};
    resultsByUnit[unit] ??= compute(history, unit);
    resultsByHistory.set(history, resultsByUnit);
    return resultsByUnit[unit];
  };
}
