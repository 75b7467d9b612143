import { getBearingDeg, getBoundingBox, offsetPoint } from '../../../common/geo/distance';
import { toRadians } from '../../../common/numbers';
import { interpolatePoint } from '../../../routes/services/geometry';
import {
  getCellSlope,
  isCragCell,
  SLOPES,
  toGridPosition,
} from '../../../routes/services/network/grid';
import { createLineFinder } from './lineIndex';

export const toGradient = (degrees) => Math.tan(toRadians(degrees));

// Along the path, over this distance.
const CLIMB_BASELINE_M = 80;
const STEEP_CLIMB_GRADIENT = toGradient(30);
const VERY_STEEP_CLIMB_GRADIENT = toGradient(35);
const SCRAMBLE_CLIMB_GRADIENT = toGradient(42);
// Falling away on both sides of the path, over this distance.
const FLANK_WIDTH_M = 100;
const CREST_GRADIENT = toGradient(15);
const NARROW_RIDGE_GRADIENT = toGradient(26);
export const ARETE_GRADIENT = toGradient(33);

const getSide = (from, to, point) =>
  (to.lon - from.lon) * (point.lat - from.lat) - (to.lat - from.lat) * (point.lon - from.lon) > 0;

/** Returns `crossesLine(from, to, minAngleDeg)`: whether a segment crosses any of the ways. */
export function createCrossingTest(ways) {
  const segments = ways.flatMap(({ coordinates }) => {
    const points = coordinates.map(([lon, lat]) => ({ lat, lon }));
    return points.slice(1).map((point, index) => [points[index], point]);
  });
  const findSegments = createLineFinder(segments);
  return (from, to, minAngleDeg = 0) =>
    findSegments(getBoundingBox([from, to])).some(([start, end]) => {
      const angleDeg = Math.abs(getBearingDeg(from, to) - getBearingDeg(start, end)) % 180;
      return (
        getSide(from, to, start) !== getSide(from, to, end) &&
        getSide(start, end, from) !== getSide(start, end, to) &&
        Math.min(angleDeg, 180 - angleDeg) >= minAngleDeg
      );
    });
}

/** Returns `getHeightM(aheadM, rightM)`, measured from `centre` facing along `bearingDeg`. */
export function createHeightProbe(terrain, centre, bearingDeg) {
  const east = Math.sin(toRadians(bearingDeg));
  const north = Math.cos(toRadians(bearingDeg));
  return function getHeightM(aheadM, rightM) {
    const eastM = east * aheadM + north * rightM;
    const northM = north * aheadM - east * rightM;
    return terrain.getHeightM(toGridPosition(offsetPoint(centre, { eastM, northM }))) ?? NaN;
  };
}

const getClimbGradient = (getHeightM) =>
  Math.abs(getHeightM(CLIMB_BASELINE_M / 2, 0) - getHeightM(-CLIMB_BASELINE_M / 2, 0)) /
  CLIMB_BASELINE_M;

/** The fall of the gentler flank. */
export function getFlankGradient(getHeightM) {
  const higherFlankM = Math.max(getHeightM(0, FLANK_WIDTH_M), getHeightM(0, -FLANK_WIDTH_M));
  return (getHeightM(0, 0) - higherFlankM) / FLANK_WIDTH_M;
}

/** What the terrain alone says about a step of a path. */
export function assessTerrain(terrain, from, to) {
  const middle = interpolatePoint(from, to, 0.5);
  const cell = terrain.getCellAt(middle);
  const isOnUnsafeSlope = getCellSlope(cell) === SLOPES.unsafe;
  const getHeightM = createHeightProbe(terrain, middle, getBearingDeg(from, to));
  const climbGradient = getClimbGradient(getHeightM);
  const flankGradient = getFlankGradient(getHeightM);
  const isAmongCrags = isCragCell(cell);
  const isNarrowRidge = flankGradient > NARROW_RIDGE_GRADIENT;
  return {
    isAmongCrags,
    isSteep: isOnUnsafeSlope || isNarrowRidge || climbGradient > STEEP_CLIMB_GRADIENT,
    isVerySteep: climbGradient > VERY_STEEP_CLIMB_GRADIENT,
    isTooSteepToWalk: climbGradient > SCRAMBLE_CLIMB_GRADIENT,
    isOnCrest: flankGradient > CREST_GRADIENT,
    isArete: flankGradient > ARETE_GRADIENT || (isNarrowRidge && isAmongCrags),
  };
}
