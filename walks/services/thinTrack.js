import { getDistanceM } from '../../common/geo/distance';
import { filterInSteps, runToCompletion } from '../../common/steps';

const MIN_SPACING_M = 10;

function thinPointsInSteps(points) {
  let lastKept = null;
  return filterInSteps(points, (point) => {
    const isKept =
      !lastKept || point === points.at(-1) || getDistanceM(lastKept, point) >= MIN_SPACING_M;
    lastKept = isKept ? point : lastKept;
    return isKept;
  });
}

/** Fewer points for drawing. Both ends are kept. */
export const thinPoints = (points) => runToCompletion(thinPointsInSteps(points));

export function* thinSegmentsInSteps(segments) {
  const thinnedSegments = [];
  for (const points of segments) {
    thinnedSegments.push(yield* thinPointsInSteps(points));
    yield;
  }
  return thinnedSegments;
}
