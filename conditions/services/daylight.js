import { getTimes } from 'suncalc';

const toTimestamp = (date) => date?.getTime() ?? null;

/**
 * Sea-level sun times on the phone's calendar day that contains `timestamp`. `duskAt` is the end of
 * civil twilight. A time is null only beyond 60.5° N, on days when the sun does not reach its angle.
 * @returns {{ sunriseAt: ?number, sunsetAt: ?number, duskAt: ?number }} Epoch milliseconds.
 */
export function getDaylight(point, timestamp) {
  // SunCalc's day starts at solar midnight, which can be nearly two hours after the clock's.
  const noon = new Date(timestamp);
  noon.setHours(12, 0, 0, 0);
  const { sunrise, sunset, dusk } = getTimes(noon, point.lat, point.lon);
  return {
    sunriseAt: toTimestamp(sunrise),
    sunsetAt: toTimestamp(sunset),
    duskAt: toTimestamp(dusk),
  };
}
