import { createAscentFilter, DEFAULT_THRESHOLD_M } from '../../common/geo/ascent';
import { getDistanceM } from '../../common/geo/distance';
import { createHeightNoiseMeter } from './trackNoise';

const HEIGHT_ERROR_M = 10;
const MAX_WALKABLE_GRADIENT = 0.8;
const MAX_GLITCH_LENGTH_M = 300;
const MAX_GLITCH_POINT_COUNT = 15;
const RECOVERY_RATIO = 0.3;
const THRESHOLD_TO_NOISE_RATIO = 8;
const MAX_THRESHOLD_M = 40;
const MAX_VERTICAL_SPEED_MPS = 1.5;
// The height of a 30 hPa change in air pressure.
const MAX_RECALIBRATION_M = 250;

export const isWalkableStep = (from, to) =>
  Math.abs(to.eleM - from.eleM) <= HEIGHT_ERROR_M + getDistanceM(from, to) * MAX_WALKABLE_GRADIENT;

function isRecalibration(from, to) {
  const changeM = Math.abs(to.eleM - from.eleM);
  const durationS = from.t && to.t ? (to.t - from.t) / 1000 : Infinity;
  return changeM > durationS * MAX_VERTICAL_SPEED_MPS && changeM <= MAX_RECALIBRATION_M;
}

/**
 * The ascent filter, without altimeter glitches. Heights after a change too steep to walk are held:
 * they are dropped if the height soon returns, and counted if it does not, apart from a step too
 * fast to climb. The filter's threshold grows with the noise in the heights.
 */
export function createClimbTotals() {
  const filter = createAscentFilter();
  const noiseMeter = createHeightNoiseMeter();
  let lastPoint = null;
  let heldPoints = [];
  let excursionM = 0;

  function addHeight(point) {
    noiseMeter.addPoint(point);
    const thresholdM = Math.min(noiseMeter.getNoiseM() * THRESHOLD_TO_NOISE_RATIO, MAX_THRESHOLD_M);
    filter.setThreshold(Math.max(thresholdM, DEFAULT_THRESHOLD_M));
    filter.addHeight(point.eleM);
  }

  function acceptPoints(points) {
    points.forEach(addHeight);
    lastPoint = points[points.length - 1];
    heldPoints = [];
    excursionM = 0;
  }

  function releaseHeldPoints() {
    if (heldPoints.length > 0 && isRecalibration(lastPoint, heldPoints[0])) {
      filter.startSegment();
    }
    acceptPoints(heldPoints);
  }

  function addPoint(point) {
    const from = lastPoint ?? point;
    const changeM = point.eleM - from.eleM;
    const distanceM = getDistanceM(from, point);
    const isWalkable = isWalkableStep(from, point);
    if (distanceM > MAX_GLITCH_LENGTH_M || heldPoints.length === MAX_GLITCH_POINT_COUNT) {
      releaseHeldPoints();
      acceptPoints([point]);
    } else if (isWalkable && (excursionM === 0 || changeM / excursionM < RECOVERY_RATIO)) {
      acceptPoints([point]);
    } else {
      heldPoints.push(point);
      excursionM = Math.abs(changeM) > Math.abs(excursionM) ? changeM : excursionM;
    }
  }

  return {
    addPoint,
    getTotals: filter.getTotals,
    endSegment() {
      releaseHeldPoints();
      lastPoint = null;
      filter.startSegment();
    },
  };
}
