import { parseISO } from 'date-fns/parseISO';
import { groupBy } from '../../../common/arrays';
import { toBritishDay } from '../../../common/format/dates';
import { getDaylight } from '../daylight';
import { FORECAST_DAY_COUNT } from './forecast';
import { selectDaytimeHours, summariseHours } from './summary';

// Counted from midnight, so at least 72 hours lie ahead whenever the forecast is fetched.
const STORED_HOUR_COUNT = 96;

function toColumns(rows) {
  const fields = Object.keys(rows[0]);
  return Object.fromEntries(fields.map((field) => [field, rows.map((row) => row[field])]));
}

function buildDay(hill, date, hours) {
  const { sunriseAt, sunsetAt } = getDaylight(hill, parseISO(date).getTime());
  const wholeDay = summariseHours(hours);
  return {
    date,
    firstHourAt: hours[0].at,
    lastHourAt: hours.at(-1).at,
    sunriseAt,
    sunsetAt,
    ...summariseHours(selectDaytimeHours(hours, { sunriseAt, sunsetAt })),
    wholeDayPrecipitationMm: wholeDay.precipitationMm,
    wholeDaySnowfallCm: wholeDay.snowfallCm,
  };
}

/**
 * @param {object} options
 * @param {import('./forecast').ForecastHour[]} options.hours every hour from today's midnight
 * @returns {import('./forecast').Forecast}
 */
export function buildForecast({ hill, hours, fetchedAt }) {
  const days = [...groupBy(hours, (hour) => toBritishDay(hour.at))]
    .slice(0, FORECAST_DAY_COUNT)
    .map(([date, dayHours]) => buildDay(hill, date, dayHours));
  return {
    hillId: hill.id,
    heightM: hill.heightM,
    fetchedAt,
    hourly: toColumns(hours.slice(0, STORED_HOUR_COUNT)),
    daily: toColumns(days),
  };
}
