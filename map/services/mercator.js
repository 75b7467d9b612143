// Web Mercator in world units: x and y run from 0 to 1, starting at the north-west corner.

const EARTH_CIRCUMFERENCE_M = 40_075_016.686;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** MapLibre draws the world this many pixels wide at zoom 0. */
export const TILE_SIZE_PX = 512;

export const lonToX = (lon) => lon / 360 + 0.5;
export const xToLon = (x) => (x - 0.5) * 360;
export const latToY = (lat) => 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
export const yToLat = (y) => Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;

export function getMetresPerPixel(lat, zoom) {
  return (EARTH_CIRCUMFERENCE_M * Math.cos(lat * RADIANS_PER_DEGREE)) / (TILE_SIZE_PX * 2 ** zoom);
}
