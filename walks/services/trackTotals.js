import { createAscentFilter } from '../../common/geo/ascent';
import { getDistanceM } from '../../common/geo/distance';
import { getMedian } from './median';

// Movement counts in legs. A leg ends once the walker is MIN_LEG_M from its start, which the drift
// of a stationary receiver does not reach.
const MIN_LEG_M = 20;
const MIN_STEP_M = 8;
const MAX_DETOUR_RATIO = 1.5;
const MIN_MOVING_SPEED_MPS = 0.2;
const MAX_UNSMOOTHED_HEIGHT_COUNT = 3;
const MIN_SPIKE_M = 15;
const MAX_SPIKE_BASE_RATIO = 0.25;

/** One height far above or below two neighbours that agree, on a slope steeper than 45°. */
function isHeightSpike(previous, point, next) {
  const spikeM = Math.min(Math.abs(point.eleM - previous.eleM), Math.abs(point.eleM - next.eleM));
  return (
    spikeM > MIN_SPIKE_M &&
    Math.abs(next.eleM - previous.eleM) < spikeM * MAX_SPIKE_BASE_RATIO &&
    spikeM > Math.max(getDistanceM(previous, point), getDistanceM(point, next))
  );
}

/** The ascent filter, one point behind so that it can leave out spikes. */
function createClimbTotals() {
  const filter = createAscentFilter();
  let previous = null;
  let pending = null;
  return {
    getTotals: filter.getTotals,
    addPoint(point) {
      if (pending && !(previous && isHeightSpike(previous, pending, point))) {
        filter.addHeight(pending.eleM);
        previous = pending;
      }
      pending = point;
    },
    endSegment() {
      if (pending) {
        filter.addHeight(pending.eleM);
      }
      previous = null;
      pending = null;
      filter.startSegment();
    },
  };
}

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

/** @returns {{ distanceM: number, ascentM: number, descentM: number, durationS: number, movingS: number }} */
export function measureTrack(segments) {
  const totals = createTrackTotals();
  for (const points of segments) {
    points.forEach(totals.addPoint);
    totals.endSegment();
  }
  return totals.getTotals();
}
