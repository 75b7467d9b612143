import CheapRuler from 'cheap-ruler';
import { sumBy } from '../arrays';

/**
 * The app's only coordinate shape.
 * @typedef {object} Point
 * @property {number} lat WGS84 degrees
 * @property {number} lon WGS84 degrees
 * @property {?number} [eleM] metres above sea level
 * @property {?number} [t] milliseconds since the Unix epoch
 */

const RULERS_PER_DEGREE = 100;
const rulersByLatitudeBand = new Map();

/** A cached cheap-ruler in metres for the latitude. Its methods take `[lon, lat]`. */
export function getRuler(lat) {
  const band = Math.round(lat * RULERS_PER_DEGREE);
  let ruler = rulersByLatitudeBand.get(band);
  if (!ruler) {
    ruler = new CheapRuler(band / RULERS_PER_DEGREE, 'meters');
    rulersByLatitudeBand.set(band, ruler);
  }
  return ruler;
}

export const toLonLat = (point) => [point.lon, point.lat];

export function getDistanceM(from, to) {
  return getRuler((from.lat + to.lat) / 2).distance(toLonLat(from), toLonLat(to));
}

/** Degrees clockwise from true north, from 0 up to 360. */
export function getBearingDeg(from, to) {
  return (getRuler((from.lat + to.lat) / 2).bearing(toLonLat(from), toLonLat(to)) + 360) % 360;
}

export function offsetPoint(point, { eastM = 0, northM = 0 }) {
  const [lon, lat] = getRuler(point.lat).offset(toLonLat(point), eastM, northM);
  return { ...point, lat, lon };
}

export function getCentroid(points) {
  const getMean = (key) => sumBy(points, (point) => point[key]) / points.length;
  return { lat: getMean('lat'), lon: getMean('lon') };
}

/** @returns {number[]} `[west, south, east, north]` */
export function getBoundingBox(points) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    box[0] = Math.min(box[0], lon);
    box[1] = Math.min(box[1], lat);
    box[2] = Math.max(box[2], lon);
    box[3] = Math.max(box[3], lat);
  }
  return box;
}
