import { DATE_LENGTHS, PERIOD_INDEX_GETTERS } from './calendar';
import { memoizeByHistory } from './history';

function buildStreakSteps({ dateGroups }, unit) {
  const steps = [];
  let previous = { periodIndex: -Infinity, length: 0 };
  for (const group of dateGroups.filter(({ date }) => date?.length >= DATE_LENGTHS[unit])) {
    const periodIndex = PERIOD_INDEX_GETTERS[unit](group.date);
    if (periodIndex > previous.periodIndex) {
      const length = periodIndex === previous.periodIndex + 1 ? previous.length + 1 : 1;
      previous = { periodIndex, length, group };
      steps.push(previous);
    }
  }
  return steps;
}

/**
 * One step for each day, week or month with a walk or a summit.
 * @returns {{ periodIndex: number, length: number, group: object }[]} with its first DateGroup
 */
export const listStreakSteps = memoizeByHistory(buildStreakSteps);

/** The current streak lasts until a whole period has passed with no walk. */
export function getStreaks(history, unit, today) {
  const steps = listStreakSteps(history, unit);
  const lastStep = steps.at(-1);
  const isCurrent = lastStep?.periodIndex >= PERIOD_INDEX_GETTERS[unit](today) - 1;
  return {
    current: isCurrent ? lastStep.length : 0,
    longest: steps.reduce((longest, step) => Math.max(longest, step.length), 0),
  };
}
