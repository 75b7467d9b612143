import { DAY_MS } from '../../common/format/dates';
import { getDistanceM } from '../../common/geo/distance';
import { filterPoints, visitPoints } from './forEachPoint';

const EARLIEST_TIME = Date.UTC(1995, 0, 1);
const MAX_CREDIBLE_SPEED_MPS = 70;
const DECISIVE_STEP_COUNT = 100;
const MIN_GROWING_INTERVAL_COUNT = 15;

/** Clears times that no receiver could have written, or that are later than both neighbours'. */
export function clearInvalidTimes(points, { timeSlicer }) {
  const latestTime = Date.now() + DAY_MS;
  function clearInvalidTime(point, index) {
    const nextTime = points[index + 1]?.t ?? Infinity;
    const isSpike = point.t > nextTime && nextTime > (points[index - 1]?.t ?? EARLIEST_TIME);
    if (point.t < EARLIEST_TIME || point.t > latestTime || isSpike) {
      point.t = null;
    }
  }
  return visitPoints(points, clearInvalidTime, { timeSlicer });
}

function hasCredibleSpeeds(timedPoints) {
  let credibleBalance = 0;
  let [from] = timedPoints;
  for (const to of timedPoints) {
    if (credibleBalance === DECISIVE_STEP_COUNT) {
      break;
    }
    if (to.t > from.t) {
      const speedMps = (getDistanceM(from, to) * 1000) / (to.t - from.t);
      credibleBalance += speedMps <= MAX_CREDIBLE_SPEED_MPS ? 1 : -1;
      from = to;
    }
  }
  return credibleBalance > 0;
}

/** Garmin Connect times each step of a course by its distance from the start, so none is shorter. */
function hasOnlyGrowingIntervals(timedPoints) {
  let growingCount = 0;
  let previousIntervalMs = 0;
  for (let index = 1; index < timedPoints.length; index += 1) {
    const intervalMs = timedPoints[index].t - timedPoints[index - 1].t;
    if (intervalMs < previousIntervalMs) {
      return false;
    }
    growingCount += Number(intervalMs > previousIntervalMs);
    previousIntervalMs = intervalMs;
  }
  return growingCount >= MIN_GROWING_INTERVAL_COUNT;
}

/** False when most points have no time, or the times cannot be those of a journey. */
export async function hasCredibleTimes(points, { timeSlicer }) {
  const timedPoints = await filterPoints(points, (point) => point.t !== null, { timeSlicer });
  return (
    timedPoints.length * 2 >= points.length &&
    hasCredibleSpeeds(timedPoints) &&
    !hasOnlyGrowingIntervals(timedPoints)
  );
}
