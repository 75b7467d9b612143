import { clampValue } from '../numbers';
import { getRuler } from './distance';

/**
 * The nearest position to a point on a segment.
 * @typedef {object} SegmentProjection
 * @property {number} fraction from 0 at the segment's start to 1 at its end
 * @property {number} unclampedFraction the same on the segment's line, extended both ways
 * @property {number} offsetM from the point to the segment
 * @property {number} lengthM of the segment
 */

/** @returns {SegmentProjection} */
export function projectOntoSegment(point, from, to) {
  const { kx: metresPerLon, ky: metresPerLat } = getRuler(point.lat);
  const segmentEastM = (to.lon - from.lon) * metresPerLon;
  const segmentNorthM = (to.lat - from.lat) * metresPerLat;
  const pointEastM = (point.lon - from.lon) * metresPerLon;
  const pointNorthM = (point.lat - from.lat) * metresPerLat;
  const squaredLength = segmentEastM * segmentEastM + segmentNorthM * segmentNorthM;
  const dotProduct = pointEastM * segmentEastM + pointNorthM * segmentNorthM;
  const unclampedFraction = squaredLength > 0 ? dotProduct / squaredLength : 0;
  const fraction = clampValue(unclampedFraction, 0, 1);
  return {
    fraction,
    unclampedFraction,
    offsetM: Math.hypot(
      pointEastM - segmentEastM * fraction,
      pointNorthM - segmentNorthM * fraction,
    ),
    lengthM: Math.sqrt(squaredLength),
  };
}
