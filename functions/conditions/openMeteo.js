import * as v from 'valibot';
import { FORECAST_DAY_COUNT } from '../../conditions/services/forecast/forecast';

const DEFAULT_TIMEOUT_MS = 10_000;

const VARIABLES_BY_FIELD = {
  weatherCode: 'weather_code',
  temperatureC: 'temperature_2m',
  feelsLikeC: 'apparent_temperature',
  windKmh: 'wind_speed_10m',
  gustKmh: 'wind_gusts_10m',
  windFromDeg: 'wind_direction_10m',
  precipitationMm: 'precipitation',
  precipitationChancePercent: 'precipitation_probability',
  snowfallCm: 'snowfall',
  lowCloudPercent: 'cloud_cover_low',
  visibilityM: 'visibility',
  freezingLevelM: 'freezing_level_height',
};

const replySchema = v.object({
  hourly: v.looseObject({ time: v.pipe(v.array(v.number()), v.nonEmpty()) }),
});

export class WeatherServiceError extends Error {
  /** @param {'busy'|'timeout'|'unavailable'} problem */
  constructor(problem, message) {
    super(message);
    this.name = 'WeatherServiceError';
    this.problem = problem;
  }
}

function buildRequestUrl(hills, { url, apiKey }) {
  const query = new URLSearchParams({
    latitude: hills.map((hill) => hill.lat.toFixed(4)),
    longitude: hills.map((hill) => hill.lon.toFixed(4)),
    elevation: hills.map((hill) => Math.round(hill.heightM)),
    hourly: Object.values(VARIABLES_BY_FIELD),
    forecast_days: FORECAST_DAY_COUNT,
    timezone: 'Europe/London',
    // Local times keep one UTC offset throughout, so they are an hour out after a clock change.
    timeformat: 'unixtime',
    wind_speed_unit: 'kmh',
    ...(apiKey && { apikey: apiKey }),
  });
  return `${url.replace(/\/$/, '')}/v1/forecast?${query}`;
}

function readHours({ hourly }) {
  const fields = Object.keys(VARIABLES_BY_FIELD);
  return hourly.time.map((timeS, index) => {
    const hour = { at: timeS * 1000 };
    for (const field of fields) {
      const value = hourly[VARIABLES_BY_FIELD[field]]?.[index];
      hour[field] = Number.isFinite(value) ? value : null;
    }
    return hour;
  });
}

async function requestJson(url, timeoutMs) {
  let response;
  try {
    response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
    if (response.ok) {
      return await response.json();
    }
  } catch (error) {
    // The error's message can hold the URL, and so the API key.
    const problem = error.name === 'TimeoutError' ? 'timeout' : 'unavailable';
    throw new WeatherServiceError(problem, `The weather request failed with ${error.name}.`);
  }
  await response.body?.cancel();
  throw new WeatherServiceError(
    response.status === 429 ? 'busy' : 'unavailable',
    `The weather service responded with status=${response.status}.`,
  );
}

/** One request for all of `hills`. Resolves to an array of ForecastHour for each, in order. */
export async function fetchHourlyWeather(hills, { timeoutMs = DEFAULT_TIMEOUT_MS, ...settings }) {
  const body = await requestJson(buildRequestUrl(hills, settings), timeoutMs);
  // A single location is answered with an object, and several with an array.
  const replies = [body].flat();
  if (replies.length !== hills.length || !v.is(v.array(replySchema), replies)) {
    throw new WeatherServiceError(
      'unavailable',
      `The weather reply does not hold hourly data for locationCount=${hills.length}.`,
    );
  }
  return replies.map(readHours);
}
