import { assertPointCount } from './limits';

const MIN_HEIGHT_M = -500;
const MAX_HEIGHT_M = 9000;

/** Devices write 0, 0 when they have no fix. */
export const isValidPosition = ({ lat, lon }) =>
  Number.isFinite(lat) &&
  Number.isFinite(lon) &&
  Math.abs(lat) <= 90 &&
  Math.abs(lon) <= 180 &&
  (lat !== 0 || lon !== 0);

/** Collects a parser's points into segments, leaving out invalid positions and empty segments. */
export function createSegmentBuilder() {
  const segments = [];
  let segment = null;
  let pointCount = 0;
  return {
    segments,
    /** Includes the points that were left out. */
    getPointCount: () => pointCount,
    endSegment() {
      segment = null;
    },
    addPoint({ lat, lon, eleM, t }) {
      pointCount += 1;
      assertPointCount(pointCount);
      const point = {
        lat,
        lon,
        eleM: eleM >= MIN_HEIGHT_M && eleM <= MAX_HEIGHT_M ? eleM : null,
        t: Number.isFinite(t) ? t : null,
      };
      if (!isValidPosition(point)) {
        return;
      }
      if (!segment) {
        segment = [];
        segments.push(segment);
      }
      segment.push(point);
    },
  };
}
