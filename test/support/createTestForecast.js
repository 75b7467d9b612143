import { startOfDay } from 'date-fns/startOfDay';
import { HOUR_MS } from '../../common/format/dates';
import { buildForecast } from '../../conditions/services/forecast/buildForecast';

const BEN_NEVIS = { id: '278', lat: 56.7968, lon: -5.0035, heightM: 1345 };
const FINE_WEATHER = {
  weatherCode: 0,
  temperatureC: 8,
  feelsLikeC: 6,
  windKmh: 10,
  gustKmh: 15,
  windFromDeg: 225,
  precipitationMm: 0,
  precipitationChancePercent: 0,
  snowfallCm: 0,
  lowCloudPercent: 10,
  visibilityM: 30_000,
  freezingLevelM: 2500,
};

/**
 * A fortnight of fine weather from the local midnight before `fetchedAt`. `weather` overrides the
 * hourly fields, and is an object or a function of the hour's timestamp.
 */
export function createTestForecast({ hill = BEN_NEVIS, fetchedAt, weather }) {
  const midnight = startOfDay(fetchedAt).getTime();
  const hours = Array.from({ length: 14 * 24 }, (_, index) => {
    const at = midnight + index * HOUR_MS;
    return { at, ...FINE_WEATHER, ...(typeof weather === 'function' ? weather(at) : weather) };
  });
  return buildForecast({ hill, hours, fetchedAt });
}
