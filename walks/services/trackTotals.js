import { getDistanceM } from '../../common/geo/distance';
import { createClimbTotals } from './climbTotals';
import { forEachPoint } from './forEachPoint';
import { getMedian } from './median';

// Movement counts in legs. A leg ends once the walker is MIN_LEG_M from its start, which the drift
// of a stationary receiver does not reach.
const MIN_LEG_M = 20;
const MIN_STEP_M = 8;
const MAX_DETOUR_RATIO = 1.5;
const MIN_MOVING_SPEED_MPS = 0.2;
const MAX_UNSMOOTHED_HEIGHT_COUNT = 4;

/** Running distance, climb and time. Each point costs the same, however long the track. */
export function createTrackTotals() {
  const climb = createClimbTotals();
  const totals = { distanceM: 0, durationS: 0, movingS: 0 };
  let leg = null;
  let lastPoint = null;
  let lastTime = null;
  let hasMoved = false;

  function startLeg(point) {
    leg = { start: point, stepEnd: point, pathM: 0, heightPoints: [] };
  }

  function addLegHeights(end) {
    const { heightPoints } = leg;
    if (heightPoints.length <= MAX_UNSMOOTHED_HEIGHT_COUNT) {
      heightPoints.forEach(climb.addPoint);
    } else {
      climb.addPoint({ ...end, eleM: getMedian(heightPoints.map((point) => point.eleM)) });
    }
  }

  function endLeg(end) {
    const straightM = getDistanceM(leg.start, end);
    const durationS = end.t && leg.start.t ? (end.t - leg.start.t) / 1000 : 0;
    const isMoving = straightM >= durationS * MIN_MOVING_SPEED_MPS;
    const pathM = leg.pathM + getDistanceM(leg.stepEnd, end);
    totals.distanceM += isMoving ? Math.min(pathM, straightM * MAX_DETOUR_RATIO) : straightM;
    totals.movingS += isMoving ? durationS : 0;
    addLegHeights(end);
    startLeg(end);
  }

  function addTime({ t }) {
    if (t !== null) {
      totals.durationS += (t - (lastTime ?? t)) / 1000;
      lastTime = t;
    }
  }

  return {
    addPoint(point) {
      addTime(point);
      lastPoint = point;
      if (!leg) {
        startLeg(point);
      }
      if (point.eleM !== null) {
        leg.heightPoints.push(point);
      }
      if (getDistanceM(leg.start, point) >= MIN_LEG_M) {
        hasMoved = true;
        endLeg(point);
        return;
      }
      const stepM = getDistanceM(leg.stepEnd, point);
      if (stepM >= MIN_STEP_M) {
        leg.pathM += stepM;
        leg.stepEnd = point;
      }
    },
    endSegment() {
      if (hasMoved) {
        endLeg(lastPoint);
      }
      climb.endSegment();
      leg = null;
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
