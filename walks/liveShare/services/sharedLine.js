import polyline from '@mapbox/polyline';
import { splitIntoChunks } from '../../../common/arrays';
import { getDistanceM } from '../../../common/geo/distance';
import { MAX_LINE_POINT_COUNT } from './limits';

const INITIAL_SPACING_M = 20;

/** Keeps the first point of each pair. A gap after either point follows the kept one. */
const halvePoints = (points) =>
  splitIntoChunks(points, 2).map((pair) => ({
    ...pair[0],
    endsSegment: pair.some((point) => point.endsSegment),
  }));

function encodeSegments(points) {
  const segments = [[]];
  for (const { lat, lon, endsSegment } of points) {
    segments.at(-1).push([lat, lon]);
    if (endsSegment) {
      segments.push([]);
    }
  }
  return segments.filter((pairs) => pairs.length > 0).map((pairs) => polyline.encode(pairs));
}

/**
 * Returns `encodeLine(segments)` for one growing line. Each call reads only the new points, and
 * returns a polyline for each segment, with at most MAX_LINE_POINT_COUNT points in total.
 */
export function createLineEncoder() {
  let keptPoints = [];
  let spacingM = INITIAL_SPACING_M;
  let segmentIndex = 0;
  let pointIndex = 0;

  function addPoint({ lat, lon }, startsSegment) {
    const lastPoint = keptPoints.at(-1);
    if (lastPoint && startsSegment) {
      lastPoint.endsSegment = true;
    }
    if (!lastPoint || getDistanceM(lastPoint, { lat, lon }) >= spacingM) {
      keptPoints.push({ lat, lon, endsSegment: false });
    }
    if (keptPoints.length > MAX_LINE_POINT_COUNT) {
      keptPoints = halvePoints(keptPoints);
      spacingM *= 2;
    }
  }

  return function encodeLine(segments) {
    while (segmentIndex < segments.length) {
      const points = segments[segmentIndex];
      for (; pointIndex < points.length; pointIndex += 1) {
        addPoint(points[pointIndex], pointIndex === 0);
      }
      if (segmentIndex === segments.length - 1) {
        break;
      }
      segmentIndex += 1;
      pointIndex = 0;
    }
    return encodeSegments(keptPoints);
  };
}

export const decodeLine = (encodedSegments) =>
  encodedSegments.map((text) => polyline.decode(text).map(([lat, lon]) => ({ lat, lon })));
