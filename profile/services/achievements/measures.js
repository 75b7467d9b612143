import { findInSteps } from '../../../common/steps';
import { listStreakSteps } from '../streaks';

/**
 * Each function here returns a rule's measure, which gives its result through steps.
 * @callback Measure
 * @param {import('../history').History} history
 * @param {number} threshold
 * @returns {{ value: number, cause: ?{ earnedOn: ?string, walkId: ?string, hillId: ?string } }}
 *   `cause` is what first reached the threshold; null, with the best value so far, if nothing has
 */

const getWalkCause = (walk) => ({ earnedOn: walk.date, walkId: walk.id, hillId: null });
const getAscentCause = ({ date, walkId, hillId }) => ({ earnedOn: date, walkId, hillId });
const getStreakCause = ({ group }) =>
  group.walks.length > 0 ? getWalkCause(group.walks[0]) : getAscentCause(group.ascents[0]);

function* findFirstToReach(entries, threshold, { getValue, getCause }) {
  let value = 0;
  const entry = yield* findInSteps(entries, (candidate) => {
    const candidateValue = getValue(candidate);
    value = candidateValue > value ? candidateValue : value;
    return value >= threshold;
  });
  return { value, cause: entry ? getCause(entry) : null };
}

const scanWalks = (history, threshold, getValue) =>
  findFirstToReach(history.walks, threshold, { getValue, getCause: getWalkCause });
const scanAscents = (history, threshold, getValue) =>
  findFirstToReach(history.ascents, threshold, { getValue, getCause: getAscentCause });

export const sumWalks = (fieldName) => (history, threshold) => {
  let total = 0;
  return scanWalks(history, threshold, (walk) => {
    total += walk[fieldName] ?? 0;
    return total;
  });
};

export const findBestWalk = (fieldName) => (history, threshold) =>
  scanWalks(history, threshold, (walk) => walk[fieldName] ?? 0);

export const findStreak = (unit) => (history, threshold) =>
  findFirstToReach(listStreakSteps(history, unit), threshold, {
    getValue: (step) => step.length,
    getCause: getStreakCause,
  });

/** Counts the distinct truthy values of `getKey(ascent)`. */
export const countDistinct = (getKey) => (history, threshold) => {
  const keys = new Set();
  return scanAscents(history, threshold, (ascent) => {
    const key = getKey(ascent);
    return key ? keys.add(key).size : 0;
  });
};

/** As `countDistinct`, within the best group of ascents that share a truthy `getGroupKey`. */
export const countDistinctInGroup = (getGroupKey, getKey) => (history, threshold) => {
  const keysByGroup = new Map();
  return scanAscents(history, threshold, (ascent) => {
    const groupKey = getGroupKey(ascent);
    const key = getKey(ascent);
    const keys = keysByGroup.get(groupKey) ?? [];
    if (groupKey && key && !keys.includes(key)) {
      keys.push(key);
      keysByGroup.set(groupKey, keys);
    }
    return keys.length;
  });
};
