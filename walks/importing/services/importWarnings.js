import { getDistanceM } from '../../../common/geo/distance';
import { getMedian } from '../../../common/numbers';
import { flattenSegments } from '../../services/forEachPoint';

const NOT_ON_FOOT_PATTERN =
  /rid(e\b|ing)|cycl|bik(e|ing)|swim|row|kayak|canoe|paddl|sail|surf|boat|driv|motor|fly|virtual/i;
const MAX_AVERAGE_FOOT_SPEED_MPS = 5.5;
const MIN_STEP_COUNT = 10;
const MAX_SAMPLED_STEP_COUNT = 500;
const CONSTANT_SPEED_TOLERANCE = 0.05;
const MIN_CONSTANT_STEP_RATIO = 0.9;

/** Route planners invent times by dividing each step's length by one speed. */
function hasConstantSpeed(points) {
  const stride = Math.ceil(points.length / MAX_SAMPLED_STEP_COUNT);
  const speeds = [];
  for (let index = 1; index < points.length; index += stride) {
    const [from, to] = [points[index - 1], points[index]];
    if (from.t && to.t) {
      speeds.push(getDistanceM(from, to) / (to.t - from.t));
    }
  }
  const medianSpeed = getMedian(speeds);
  const isConstant = (speed) => Math.abs(speed / medianSpeed - 1) <= CONSTANT_SPEED_TOLERANCE;
  return (
    speeds.length >= MIN_STEP_COUNT &&
    speeds.filter(isConstant).length >= speeds.length * MIN_CONSTANT_STEP_RATIO
  );
}

/** @returns {Promise<?('untimed'|'not-on-foot'|'constant-speed')>} why a track is left unticked */
export async function findImportWarning({ summary, segments, sport = '' }, { timeSlicer }) {
  if (summary.startedAt === null) {
    return 'untimed';
  }
  if (
    NOT_ON_FOOT_PATTERN.test(sport) ||
    summary.distanceM > summary.durationS * MAX_AVERAGE_FOOT_SPEED_MPS
  ) {
    return 'not-on-foot';
  }
  const points = await flattenSegments(segments, { timeSlicer });
  return hasConstantSpeed(points) ? 'constant-speed' : null;
}
