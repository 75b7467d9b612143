import { DAY_MS, HOUR_MS } from '../../../common/format/dates';
import { getDistanceM } from '../../../common/geo/distance';
import { getEndTime, getStartTime } from '../../services/cleanTrack';

const MIN_OVERNIGHT_GAP_MS = 6 * HOUR_MS;
const MAX_CAMP_DISTANCE_M = 1000;

function isNewOuting(previousPoints, points) {
  const endTime = getEndTime(previousPoints);
  const gapMs = endTime === null ? 0 : getStartTime(points) - endTime;
  const hasMoved = getDistanceM(previousPoints.at(-1), points[0]) > MAX_CAMP_DISTANCE_M;
  return gapMs > DAY_MS || (gapMs > MIN_OVERNIGHT_GAP_MS && hasMoved);
}

/** A handheld's log can hold weeks of walks in one file. A night in camp does not split a walk. */
export function splitIntoOutings(segments) {
  const outings = [];
  segments.forEach((points, index) => {
    if (index === 0 || isNewOuting(segments[index - 1], points)) {
      outings.push([]);
    }
    outings.at(-1).push(points);
  });
  return outings;
}
