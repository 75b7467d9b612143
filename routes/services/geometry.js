import simplify from 'simplify-js';
import { getBoundingBox, getRuler } from '../../common/geo/distance';
import { projectOntoSegment } from '../../common/geo/projection';

export const interpolatePoint = (from, to, fraction) => ({
  lat: from.lat + (to.lat - from.lat) * fraction,
  lon: from.lon + (to.lon - from.lon) * fraction,
});

/** @returns {number[]} `[west, south, east, north]` */
export const getPaddedBox = (points, paddingM) =>
  getRuler(points[0].lat).bufferBBox(getBoundingBox(points), paddingM);

/** The points that keep the line within `toleranceM` of its course. */
export function simplifyLine(points, toleranceM) {
  const { kx: metresPerLon, ky: metresPerLat } = getRuler(points[0].lat);
  const projected = points.map((point) => ({
    x: point.lon * metresPerLon,
    y: point.lat * metresPerLat,
    point,
  }));
  return simplify(projected, toleranceM).map(({ point }) => point);
}

/** The nearest position on a line. `offset` is a fractional index into `points`. */
export function projectOntoLine(points, point) {
  let nearest = { index: 0, fraction: 0, offsetM: Infinity };
  for (let index = 0; index < points.length; index += 1) {
    const from = points[index];
    const { fraction, offsetM } = projectOntoSegment(point, from, points[index + 1] ?? from);
    if (offsetM < nearest.offsetM) {
      nearest = { index, fraction, offsetM };
    }
  }
  const { index, fraction, offsetM } = nearest;
  return {
    ...interpolatePoint(points[index], points[index + 1] ?? points[index], fraction),
    offset: index + fraction,
    distanceM: offsetM,
  };
}

/** The point at a fractional index, with the attributes of the step that it lies on. */
export function getPointAtOffset(points, offset) {
  const from = points[Math.floor(offset)];
  const to = points[Math.ceil(offset)];
  const fraction = offset % 1;
  return {
    ...to,
    ...interpolatePoint(from, to, fraction),
    eleM: from.eleM + (to.eleM - from.eleM) * fraction,
  };
}
