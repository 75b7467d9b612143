import { getPosition } from 'suncalc';
import { DAY_MS, HOUR_MS } from '../../../common/format/dates';
import { getHill } from '../../../hills/services/hillTable';

const SUNRISE_ALTITUDE_DEG = -0.3;
// Between these UTC hours the sun is up all year, from Shetland to Kerry. Most summits fall here.
const ALWAYS_LIGHT_HOURS = { from: 9.5, to: 14.5 };

/** 'morning' or 'evening' if the sun was down when the summit was reached, otherwise null. */
export function getDarkPeriod({ reachedAt, hillId }) {
  if (!reachedAt) {
    return null;
  }
  const hour = (reachedAt % DAY_MS) / HOUR_MS;
  const mayBeDark = hour < ALWAYS_LIGHT_HOURS.from || hour > ALWAYS_LIGHT_HOURS.to;
  const hill = mayBeDark && getHill(hillId);
  if (!hill) {
    return null;
  }
  const { altitude, azimuth } = getPosition(new Date(reachedAt), hill.lat, hill.lon);
  if (altitude >= SUNRISE_ALTITUDE_DEG) {
    return null;
  }
  return azimuth < 180 ? 'morning' : 'evening';
}
