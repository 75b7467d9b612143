import { interpolateSeries } from '../../following/services/series';
import { getEffortSeconds, isTimingValid } from './effortTiming';
import { listSplitBoundariesM } from './splits';

/**
 * @typedef {object} Race
 * @property {number} gapS the walker's seconds to here minus the ghost's: positive is behind
 * @property {object} ghostPosition
 * @property {boolean} isValid false after a short cut
 */

const seriesByGhost = new WeakMap();

function getGhostSeries(course, ghost) {
  if (!seriesByGhost.has(ghost)) {
    seriesByGhost.set(ghost, {
      distancesM: listSplitBoundariesM(course.lengthM),
      timesS: [0, ...ghost.splits],
    });
  }
  return seriesByGhost.get(ghost);
}

/**
 * @param {{ alongM: number, t: number }} options.sample where the walker is now
 * @returns {?Race} null until the walker has been at the start. The gap stops at the finish.
 */
export function getRace({ course, ghost, timing, sample }) {
  if (!timing.departure) {
    return null;
  }
  const { distancesM, timesS } = getGhostSeries(course, ghost);
  const { alongM, t } = timing.arrival ?? sample;
  const ghostAlongM = interpolateSeries(timesS, distancesM, getEffortSeconds(timing, sample.t));
  return {
    gapS: Math.round(getEffortSeconds(timing, t) - interpolateSeries(distancesM, timesS, alongM)),
    ghostPosition: course.line.getPointAt(ghostAlongM),
    isValid: isTimingValid(course, timing),
  };
}
