import { getDistanceM } from '../../common/geo/distance';
import { getMedian } from '../../common/numbers';
import { createClimbTotals } from './climbTotals';
import { forEachPoint } from './forEachPoint';
import { createPositionNoiseMeter } from './trackNoise';

// Movement counts in legs. A leg ends once the walker is MIN_LEG_M from its start, which the drift
// of a stationary receiver does not reach. Legs and steps are longer where the fixes are noisy.
const MIN_LEG_M = 20;
const MIN_STEP_M = 8;
const STEP_TO_NOISE_RATIO = 7;
const MAX_DETOUR_RATIO = 1.5;
const MIN_MOVING_SPEED_MPS = 0.2;
const MAX_UNSMOOTHED_HEIGHT_COUNT = 4;

/** Running distance, climb and time. Each point costs the same, however long the track. */
export function createTrackTotals() {
  const climb = createClimbTotals();
  const totals = { distanceM: 0, durationS: 0, movingS: 0 };
  const noiseMeter = createPositionNoiseMeter();
  let minStepM = MIN_STEP_M;
  let leg = null;
  let secondLastPoint = null;
  let lastPoint = null;
  let lastTime = null;
  let hasMoved = false;

  function startLeg(point) {
    leg = { start: point, stepEnd: point, pathM: 0, heightPoints: [] };
  }

  function addLegHeights() {
    const { heightPoints } = leg;
    if (heightPoints.length <= MAX_UNSMOOTHED_HEIGHT_COUNT) {
      heightPoints.forEach(climb.addPoint);
    } else {
      const middlePoint = heightPoints[heightPoints.length >> 1];
      climb.addPoint({ ...middlePoint, eleM: getMedian(heightPoints.map((point) => point.eleM)) });
    }
  }

  function endLeg(end) {
    const straightM = getDistanceM(leg.start, end);
    const durationS = end.t && leg.start.t ? (end.t - leg.start.t) / 1000 : 0;
    const isMoving = straightM >= durationS * MIN_MOVING_SPEED_MPS;
    const pathM = leg.pathM + getDistanceM(leg.stepEnd, end);
    totals.distanceM += isMoving ? Math.min(pathM, straightM * MAX_DETOUR_RATIO) : straightM;
    totals.movingS += isMoving ? durationS : 0;
    addLegHeights();
    startLeg(end);
  }

  function addTime({ t }) {
    if (t !== null) {
      totals.durationS += (t - (lastTime ?? t)) / 1000;
      lastTime = t;
    }
  }

  function addMovement(point) {
    const stepM = getDistanceM(leg.stepEnd, point);
    if (stepM >= minStepM) {
      noiseMeter.addFixes(secondLastPoint, lastPoint, point);
      minStepM = Math.max(MIN_STEP_M, noiseMeter.getNoiseM() * STEP_TO_NOISE_RATIO);
    }
    if (getDistanceM(leg.start, point) >= Math.max(MIN_LEG_M, minStepM)) {
      hasMoved = true;
      endLeg(point);
    } else if (stepM >= minStepM) {
      leg.pathM += stepM;
      leg.stepEnd = point;
    }
  }

  return {
    addPoint(point) {
      addTime(point);
      if (!leg) {
        startLeg(point);
      }
      if (point.eleM !== null) {
        leg.heightPoints.push(point);
      }
      addMovement(point);
      secondLastPoint = lastPoint;
      lastPoint = point;
    },
    endSegment() {
      if (hasMoved) {
        endLeg(lastPoint);
      }
      climb.endSegment();
      leg = null;
      lastPoint = null;
      lastTime = null;
      hasMoved = false;
    },
    getTotals: () => ({ ...totals, ...climb.getTotals() }),
  };
}

/** Resolves to `{ distanceM, ascentM, descentM, durationS, movingS }`. */
export async function measureTrack(segments, { timeSlicer }) {
  const totals = createTrackTotals();
  await forEachPoint(segments, totals, { timeSlicer });
  return totals.getTotals();
}
