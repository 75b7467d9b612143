import { getDistanceM } from '../../common/geo/distance';
import { getMedian } from '../../common/numbers';
import { createClockCorrector } from './clockCorrector';

const POSITION_ERROR_M = 20;
const MAX_FOOT_SPEED_MPS = 5;
const MAX_SUSTAINED_FOOT_SPEED_MPS = 3;
const SUSTAINED_DURATION_S = 300;
const MAX_SPEED_RATIO = 3;
const CONFIRMING_FIX_COUNT = 5;

const getDurationS = (from, to) => (to.t - from.t) / 1000;
const getSpeedMps = (from, to) => getDistanceM(from, to) / getDurationS(from, to);
const getMinSpeedMps = (from, to) =>
  Math.max(getDistanceM(from, to) - POSITION_ERROR_M, 0) / getDurationS(from, to);

/**
 * Passes usable fixes to `onAccept(fix, startsSegment)` and drops repeated, out-of-order and outlier
 * ones. A fix too far from the last is held until later fixes contradict or confirm it. A confirmed
 * jump starts a new segment; confirmed fast travel continues the line.
 */
export function createFixFilter({ onAccept }) {
  const correctTime = createClockCorrector();
  let lastFix = null;
  let lastSpeedMps = 0;
  let latestTime = -Infinity;
  let heldFixes = [];
  let startsSegment = true;

  function emitFix(fix) {
    onAccept(fix, startsSegment);
    startsSegment = false;
  }

  function acceptFix(fix, speedMps) {
    lastFix = fix;
    lastSpeedMps = speedMps;
    heldFixes = [];
    emitFix(fix);
  }

  function getSpeedLimitMps(fix) {
    const isSustained = getDurationS(lastFix, fix) > SUSTAINED_DURATION_S;
    const footSpeedMps = isSustained ? MAX_SUSTAINED_FOOT_SPEED_MPS : MAX_FOOT_SPEED_MPS;
    return Math.max(footSpeedMps, lastSpeedMps * MAX_SPEED_RATIO);
  }

  function isJump() {
    const speedsMps = heldFixes.slice(1).map((fix, index) => getSpeedMps(heldFixes[index], fix));
    return getSpeedMps(lastFix, heldFixes[0]) > (getMedian(speedsMps) ?? 0) * MAX_SPEED_RATIO;
  }

  function releaseHeldFixes() {
    const [first, ...rest] = heldFixes;
    startsSegment = isJump();
    acceptFix(first, startsSegment ? 0 : getMinSpeedMps(lastFix, first));
    rest.forEach(filterFix);
  }

  function filterFix(fix) {
    const speedMps = lastFix ? getMinSpeedMps(lastFix, fix) : 0;
    if (speedMps === 0 || speedMps <= getSpeedLimitMps(fix)) {
      acceptFix(fix, speedMps);
    } else if (heldFixes.push(fix) === CONFIRMING_FIX_COUNT) {
      releaseHeldFixes();
    }
  }

  return {
    /** A point with no timestamp has no speed to check, so it is accepted. */
    addPoint(point) {
      const fix = point.t === null ? point : correctTime(point);
      if (fix.t === null) {
        emitFix(fix);
      } else if (fix.t > latestTime) {
        latestTime = fix.t;
        filterFix(fix);
      }
    },
    endSegment() {
      if (heldFixes.length > 0 && !isJump()) {
        releaseHeldFixes();
      }
      lastFix = null;
      heldFixes = [];
      startsSegment = true;
    },
  };
}
