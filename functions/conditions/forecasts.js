import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { removeDuplicates } from '../../common/arrays';
import { DAY_MS, HOUR_MS } from '../../common/format/dates';
import { buildForecast } from '../../conditions/services/forecast/buildForecast';
import {
  FORECAST_FORMAT_VERSION,
  MAX_HILLS_PER_REQUEST,
  needsRefresh,
} from '../../conditions/services/forecast/forecast';
import { firestore } from '../common/admin';
import { createRefusal, defineCallable } from '../common/endpoints';
import { enforceRateLimit } from '../common/rateLimit';
import { getSetting, requireServiceSettings } from '../common/settings';
import { fetchHourlyWeather, WeatherServiceError } from './openMeteo';

const CACHE_RETENTION_MS = 3 * DAY_MS;
const RATE_LIMIT = {
  windowMs: HOUR_MS,
  message: 'You have asked for a lot of forecasts. Try again later.',
};
const REQUEST_LIMIT = { ...RATE_LIMIT, name: 'forecasts', limit: 240 };
// The weather service charges for each location, so large uncached requests have a lower limit.
const LARGE_REQUEST_LIMIT = { ...RATE_LIMIT, name: 'largeForecasts', limit: 20 };
const LARGE_REQUEST_HILL_COUNT = 10;

const getCacheReference = (hillId) =>
  firestore.doc(`forecasts/v${FORECAST_FORMAT_VERSION}.${hillId}`);

async function findHills(hillIds) {
  // Imported here so that the other functions' cold starts do not parse the hill table.
  const { getHill } = await import('../../hills/services/hillTable');
  // An app with a newer hill table may name a hill that this one lacks.
  const hills = removeDuplicates(hillIds).map(getHill).filter(Boolean);
  if (hills.length === 0) {
    throw createRefusal('not-found', 'There is no forecast for that hill.');
  }
  return hills;
}

async function readCachedForecasts(hills) {
  const snapshots = await firestore.getAll(...hills.map((hill) => getCacheReference(hill.id)));
  const forecasts = snapshots
    .filter((snapshot) => snapshot.exists)
    .map((snapshot) => JSON.parse(snapshot.get('json')));
  return new Map(forecasts.map((forecast) => [forecast.hillId, forecast]));
}

async function fetchForecasts(hills) {
  const { url } = requireServiceSettings({ url: 'WEATHER_URL' }, 'Forecasts are switched off.');
  const hoursByHill = await fetchHourlyWeather(hills, {
    url,
    apiKey: getSetting('WEATHER_API_KEY'),
  });
  const fetchedAt = Date.now();
  const forecasts = hills.map((hill, index) =>
    buildForecast({ hill, hours: hoursByHill[index], fetchedAt }),
  );
  const batch = firestore.batch();
  const expiresAt = new Date(fetchedAt + CACHE_RETENTION_MS);
  for (const forecast of forecasts) {
    batch.set(getCacheReference(forecast.hillId), { json: JSON.stringify(forecast), expiresAt });
  }
  await batch.commit();
  return forecasts;
}

/** If the weather service fails, the reply names the `problem` and holds whatever was cached. */
export const getForecasts = defineCallable(
  {
    requiresAuth: false,
    options: { memory: '512MiB' },
    schema: v.object({
      hillIds: v.pipe(
        v.array(v.pipe(v.string(), v.regex(/^[1-9]\d{0,5}$/))),
        v.nonEmpty(),
        v.maxLength(MAX_HILLS_PER_REQUEST),
      ),
    }),
  },
  async ({ data, uid, clientAddress }) => {
    const key = uid ?? clientAddress;
    await enforceRateLimit({ ...REQUEST_LIMIT, key });
    const hills = await findHills(data.hillIds);
    const forecasts = await readCachedForecasts(hills);
    const dueHills = hills.filter((hill) => needsRefresh(forecasts.get(hill.id), Date.now()));
    if (dueHills.length >= LARGE_REQUEST_HILL_COUNT) {
      await enforceRateLimit({ ...LARGE_REQUEST_LIMIT, key });
    }

    let problem = null;
    try {
      const newForecasts = dueHills.length > 0 ? await fetchForecasts(dueHills) : [];
      newForecasts.forEach((forecast) => forecasts.set(forecast.hillId, forecast));
    } catch (error) {
      if (!(error instanceof WeatherServiceError)) {
        throw error;
      }
      logger.warn(error.message);
      problem = error.problem;
    }
    return { forecasts: [...forecasts.values()], problem, serverTime: Date.now() };
  },
);
