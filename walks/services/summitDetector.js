import { getBoundingBox, getDistanceM, getRuler } from '../../common/geo/distance';
import { projectOntoSegment } from '../../common/geo/projection';
import { clampValue, interpolateValue } from '../../common/numbers';
import { needsRockClimb } from '../../hills/services/climbingTops';
import { findHillsInBox } from '../../hills/services/hillTable';
import { isPointInBox } from '../../map/services/boxes';

export const SUMMIT_RADIUS_M = 50;
export const SUMMIT_HEIGHT_TOLERANCE_M = 20;
const SUMMIT_DWELL_MS = 10_000;
const NEAR_MISS_RADIUS_M = 150;

const SAMPLE_SPACING_M = 2;
// Further than this from a real fix, a straight line is no evidence of where the walker went.
const MAX_INTERPOLATION_M = 250;
const MAX_LEG_M = 5000;
const SEARCH_MARGIN_M = 300;

function interpolateNullable(from, to, fraction) {
  if (from === null || to === null) {
    return fraction < 0.5 ? from : to;
  }
  return interpolateValue(from, to, fraction);
}

const interpolatePoint = ({ from, to }, fraction) => ({
  lat: interpolateValue(from.lat, to.lat, fraction),
  lon: interpolateValue(from.lon, to.lon, fraction),
  eleM: interpolateNullable(from.eleM, to.eleM, fraction),
  t: interpolateNullable(from.t, to.t, fraction),
});

function isOnSummit(point, hill, nearbyHills) {
  const distanceM = getDistanceM(point, hill);
  return (
    distanceM <= SUMMIT_RADIUS_M &&
    (point.eleM === null || Math.abs(point.eleM - hill.heightM) <= SUMMIT_HEIGHT_TOLERANCE_M) &&
    nearbyHills.every((other) => other === hill || getDistanceM(point, other) >= distanceM)
  );
}

/**
 * @typedef {object} Pass a top that the track came within NEAR_MISS_RADIUS_M of
 * @property {import('../../hills/services/hillRows').Hill} hill
 * @property {number} distanceM at the closest approach
 * @property {?number} eleM the track's height there
 * @property {boolean} isRockClimb
 * @property {?number} reachedAt set once the summit rule is met
 */

/** Applies the summit rule to points as they arrive. Heights must be above sea level. */
export function createSummitDetector({ onSummit } = {}) {
  const passesByHill = new Map();
  let lastPoint = null;
  let searchedBox = [0, 0, 0, 0];
  let nearbyHills = [];

  function searchAround(from, to) {
    const ruler = getRuler(to.lat);
    searchedBox = ruler.bufferBBox(getBoundingBox([from, to]), SEARCH_MARGIN_M);
    nearbyHills = findHillsInBox(ruler.bufferBBox(searchedBox, NEAR_MISS_RADIUS_M));
  }

  function addDwellTime(pass, leg, { unclampedFraction }) {
    const reach = SUMMIT_RADIUS_M / leg.lengthM;
    const start = clampValue(unclampedFraction - reach, 0, 1);
    const span = clampValue(unclampedFraction + reach, 0, 1) - start;
    const sampleCount = Math.max(Math.ceil((span * leg.lengthM) / SAMPLE_SPACING_M), 1);
    for (let index = 0; index < sampleCount && pass.reachedAt === null; index += 1) {
      const fraction = start + (span * (index + 0.5)) / sampleCount;
      const sample = interpolatePoint(leg, fraction);
      const isNearFix = Math.min(fraction, 1 - fraction) * leg.lengthM <= MAX_INTERPOLATION_M;
      if (isNearFix && isOnSummit(sample, pass.hill, nearbyHills)) {
        pass.dwellMs += ((leg.to.t - leg.from.t) * span) / sampleCount;
      }
      if (Math.round(pass.dwellMs) >= SUMMIT_DWELL_MS) {
        pass.reachedAt = Math.round(sample.t);
        onSummit?.({ hillId: pass.hill.id, reachedAt: pass.reachedAt });
      }
    }
  }

  function recordPass(hill, distanceM, { eleM }) {
    const pass = passesByHill.get(hill) ?? {
      hill,
      distanceM,
      eleM,
      isRockClimb: needsRockClimb(hill.id),
      dwellMs: 0,
      reachedAt: null,
    };
    if (distanceM < pass.distanceM) {
      pass.distanceM = distanceM;
      pass.eleM = eleM ?? pass.eleM;
    }
    passesByHill.set(hill, pass);
    return pass;
  }

  function checkHill(hill, leg) {
    const projection = projectOntoSegment(hill, leg.from, leg.to);
    const distanceM = projection.offsetM;
    if (distanceM > NEAR_MISS_RADIUS_M) {
      return;
    }
    const pass = recordPass(hill, distanceM, interpolatePoint(leg, projection.fraction));
    const isTimed = leg.from.t !== null && leg.to.t !== null;
    if (distanceM <= SUMMIT_RADIUS_M && isTimed && !pass.isRockClimb) {
      addDwellTime(pass, leg, projection);
    }
    if (getDistanceM(leg.to, hill) > SUMMIT_RADIUS_M) {
      pass.dwellMs = 0;
    }
  }

  return {
    addPoint(to) {
      const stepM = lastPoint ? getDistanceM(lastPoint, to) : Infinity;
      const leg =
        stepM <= MAX_LEG_M ? { from: lastPoint, to, lengthM: stepM } : { from: to, to, lengthM: 0 };
      if (!isPointInBox(to, searchedBox)) {
        searchAround(leg.from, to);
      }
      nearbyHills.forEach((hill) => checkHill(hill, leg));
      lastPoint = to;
    },
    endSegment() {
      lastPoint = null;
    },
    /** @returns {Pass[]} in the order the track first came near them */
    getPasses: () => [...passesByHill.values()],
  };
}
