import polyline from '@mapbox/polyline';

const OUTLINE_POINT_COUNT = 40;
const POLYLINE_PRECISION = 4;

/** A rough shape, small enough for the walk's record, so that the logbook reads no tracks. */
export function encodeOutline(points) {
  const stride = Math.ceil(points.length / OUTLINE_POINT_COUNT);
  const samples = [];
  for (let index = 0; index < points.length - 1; index += stride) {
    samples.push(points[index]);
  }
  const coordinates = [...samples, points.at(-1)].map(({ lat, lon }) => [lat, lon]);
  return polyline.encode(coordinates, POLYLINE_PRECISION);
}

export const decodeOutline = (outline) =>
  polyline.decode(outline, POLYLINE_PRECISION).map(([lat, lon]) => ({ lat, lon }));
