import { DAY_MS } from '../../common/format/dates';
import { getDistanceM } from '../../common/geo/distance';
import { isValidPosition } from '../../common/trackFiles/segmentBuilder';
import { createFixFilter } from './fixFilter';
import { forEachPoint } from './forEachPoint';
import { quantisePoint } from './trackCodec';

const EARLIEST_TIME = Date.UTC(1995, 0, 1);
const MAX_CREDIBLE_SPEED_MPS = 70;
const DECISIVE_STEP_COUNT = 100;

/** Clears times that no receiver could have written, or that are later than both neighbours'. */
function clearInvalidTimes(points) {
  const latestTime = Date.now() + DAY_MS;
  points.forEach((point, index) => {
    const nextTime = points[index + 1]?.t ?? Infinity;
    const isSpike = point.t > nextTime && nextTime > (points[index - 1]?.t ?? EARLIEST_TIME);
    if (point.t < EARLIEST_TIME || point.t > latestTime || isSpike) {
      point.t = null;
    }
  });
}

/** False when most points have no time, or the times only say when a planner drew the points. */
function hasCredibleTimes(points) {
  const timedPoints = points.filter((point) => point.t !== null);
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
  return timedPoints.length * 2 >= points.length && credibleBalance > 0;
}

function normaliseSegment(rawPoints) {
  const points = rawPoints.filter(isValidPosition).map(quantisePoint);
  clearInvalidTimes(points);
  const isTimed = hasCredibleTimes(points);
  // Exporters with no heights often write 0 for every point.
  const hasHeights = points.some((point) => point.eleM);
  if (isTimed && hasHeights) {
    return points;
  }
  return points.map((point) => ({
    ...point,
    eleM: hasHeights ? point.eleM : null,
    t: isTimed ? point.t : null,
  }));
}

export const getStartTime = (points) => points.find((point) => point.t !== null)?.t ?? null;
export const getEndTime = (points) => points.findLast((point) => point.t !== null)?.t ?? null;

/** The usable points, in segments of two or more, with the timed segments in time order. */
export async function cleanTrack(rawSegments, { timeSlicer }) {
  const orderedSegments = rawSegments
    .map(normaliseSegment)
    .map((points) => ({ points, startTime: getStartTime(points) }))
    .sort((a, b) => a.startTime - b.startTime)
    .map(({ points }) => points);
  const segments = [];
  const filter = createFixFilter({
    onAccept(point, startsSegment) {
      if (startsSegment) {
        segments.push([]);
      }
      segments[segments.length - 1].push(point);
    },
  });
  await forEachPoint(orderedSegments, filter, { timeSlicer });
  return segments.filter((points) => points.length > 1);
}
