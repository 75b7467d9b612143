import { DAY_MS, HOUR_MS } from '../../../common/format/dates';
import { selectDaytimeHours, summariseHours } from './summary';

/**
 * Sent and stored as one array for each field, which is a quarter of the size of row objects.
 * @typedef {object} Forecast
 * @property {string} hillId
 * @property {number} heightM
 * @property {number} fetchedAt when the weather service answered
 * @property {Object<string, Array>} hourly columns of ForecastHour
 * @property {Object<string, Array>} daily columns of ForecastDay
 */

/**
 * Any figure but `at` may be null. Gusts, precipitation and snowfall cover the hour before `at`.
 * @typedef {object} ForecastHour
 * @property {number} at
 * @property {?number} weatherCode
 * @property {?number} temperatureC
 * @property {?number} feelsLikeC
 * @property {?number} windKmh
 * @property {?number} gustKmh
 * @property {?number} windFromDeg
 * @property {?number} precipitationMm
 * @property {?number} precipitationChancePercent
 * @property {?number} snowfallCm
 * @property {?number} lowCloudPercent
 * @property {?number} visibilityM
 * @property {?number} freezingLevelM
 */

/**
 * A WeatherSummary of the daytime hours still to come, with these fields added.
 * @typedef {object} ForecastDay
 * @property {string} date the British calendar day
 * @property {number} firstHourAt
 * @property {number} lastHourAt
 * @property {number} sunriseAt
 * @property {number} sunsetAt
 * @property {?number} wholeDayPrecipitationMm
 * @property {?number} wholeDaySnowfallCm
 * @property {boolean} isOutlook
 * @property {boolean} isToday
 * @property {boolean} isAfterDark no daytime hour is left, so the summary runs to midnight
 */

export const FORECAST_FORMAT_VERSION = 1;
export const FORECAST_DAY_COUNT = 14;
const FIRST_OUTLOOK_DAY_INDEX = 5;
export const MAX_HILLS_PER_REQUEST = 100;
const REFRESH_AGE_MS = 3 * HOUR_MS;
const MIN_CHART_HOUR_COUNT = 12;

/** A negative age means that the clock was set back, so the true age is unknown. */
export function needsRefresh(forecast, now) {
  return !forecast || now < forecast.fetchedAt || now - forecast.fetchedAt >= REFRESH_AGE_MS;
}

export const isForecastStale = (forecast, now) => now - forecast.fetchedAt > DAY_MS;

const hasHourEnded = (hourAt, now) => hourAt + HOUR_MS <= now;

function readRow(columns, index) {
  const row = {};
  for (const field of Object.keys(columns)) {
    row[field] = columns[field][index];
  }
  return row;
}

/** @returns {ForecastHour[]} the stored hours from the one that contains `from`, up to `to` */
export function listForecastHours({ hourly }, { from, to }) {
  return hourly.at.flatMap((at, index) =>
    hasHourEnded(at, from) || at > to ? [] : [readRow(hourly, index)],
  );
}

function summariseRestOfDay(forecast, day, now) {
  if (forecast.hourly.at.at(-1) < day.lastHourAt) {
    return null;
  }
  const hours = listForecastHours(forecast, { from: now, to: day.lastHourAt });
  const daytimeHours = selectDaytimeHours(hours, day);
  const isAfterDark = daytimeHours.length === 0;
  return { ...summariseHours(isAfterDark ? hours : daytimeHours), isAfterDark };
}

/** @returns {?ForecastDay} null if the day is over or beyond the forecast */
export function getForecastDay(forecast, date, now) {
  const index = forecast.daily.date.indexOf(date);
  if (index < 0 || hasHourEnded(forecast.daily.lastHourAt[index], now)) {
    return null;
  }
  const day = readRow(forecast.daily, index);
  const isToday = now >= day.firstHourAt;
  return {
    ...day,
    isToday,
    isOutlook: index >= FIRST_OUTLOOK_DAY_INDEX,
    isAfterDark: false,
    ...(isToday && summariseRestOfDay(forecast, day, now)),
  };
}

/** @returns {ForecastDay[]} today and the days after it */
export const listForecastDays = (forecast, now) =>
  forecast.daily.date.map((date) => getForecastDay(forecast, date, now)).filter(Boolean);

/** The day's hours that are still to come. Late in the day they run on past midnight. */
export function listChartHours(forecast, day, now) {
  const from = Math.max(now, day.firstHourAt);
  const to = Math.max(day.lastHourAt, from + MIN_CHART_HOUR_COUNT * HOUR_MS);
  const hours = listForecastHours(forecast, { from, to });
  // After the spring clock change, the last stored hour is the only one of its day.
  return day.isToday || hours.length >= MIN_CHART_HOUR_COUNT ? hours : [];
}
