import { formatBritishTime, formatAge, HOUR_MS } from '../../../common/format/dates';
import { formatNumber, joinNames } from '../../../common/format/text';
import { describeWeather, listHazards } from '../../../conditions/services/forecast/descriptions';
import {
  isForecastStale,
  listForecastDays,
  listForecastHours,
} from '../../../conditions/services/forecast/forecast';
import { selectDaytimeHours, summariseHours } from '../../../conditions/services/forecast/summary';
import { getWeatherType } from '../../../conditions/services/forecast/weatherCodes';
import {
  createWeatherFormatters,
  describePrecipitation,
  formatDay,
  formatPercent,
} from '../../../conditions/services/forecast/weatherFormatters';
import { getTimeOnDay } from './daylight';

const SKY_FIELD = {
  name: 'weather',
  figure: 'weatherCode',
  describe: (day) => describeWeather(day).toLowerCase(),
};

/** `figure` is the ForecastDay field that ranks hills or days, and that the text needs. */
const WEATHER_FIELDS = {
  wind: {
    name: 'wind',
    figure: 'windKmh',
    describe: (day, formatters) =>
      `wind ${formatters.formatWind(day)}${day.gustKmh === null ? '' : `, gusts ${formatters.formatWindSpeed(day.gustKmh)}`}`,
  },
  temperature: {
    name: 'temperature',
    figure: 'maxTemperatureC',
    describe: (day, formatters) =>
      `${formatters.formatTemperatureRange(day)}, feeling like ${formatters.formatTemperature(day.feelsLikeC)}`,
  },
  rain: {
    name: 'rain or snow',
    figure: 'precipitationMm',
    describe: (day) => describePrecipitation(day).toLowerCase(),
  },
  snowfall: {
    name: 'snowfall',
    figure: 'snowfallCm',
    describe: (day) => `${formatNumber(day.snowfallCm, 1)} cm of new snow`,
  },
  cloud: {
    name: 'low cloud',
    figure: 'lowCloudPercent',
    describe: (day, formatters) =>
      `low cloud ${formatPercent(day.lowCloudPercent)}, visibility ${formatters.formatVisibility(day.visibilityM)}`,
  },
  freezingLevel: {
    name: 'freezing level',
    figure: 'freezingLevelM',
    describe: (day, formatters) => `freezing level ${formatters.formatHeight(day.freezingLevelM)}`,
  },
  thunder: SKY_FIELD,
  sky: SKY_FIELD,
};
const OVERVIEW_TERMS = ['sky', 'temperature', 'wind', 'rain'];

export const WIND_NOTE = 'Wind is not corrected for height, so expect more on the top.';

export const hasThunder = (day) => getWeatherType(day.weatherCode)?.kind === 'thunder';

export const listAskedFields = (query) =>
  Object.keys(WEATHER_FIELDS)
    .filter((term) => query.has(term))
    .map((term) => WEATHER_FIELDS[term]);

/** Narrows a day to the hours that the question names, where the forecast still has them. */
function applyTime(day, forecast, time) {
  const dayLabel = formatDay(day.date, 'EEE d MMM');
  if (!time) {
    return { ...day, label: day.isAfterDark ? `${dayLabel}, after dark` : dayLabel };
  }
  const from = getTimeOnDay(day.date, time);
  const hours = listForecastHours(forecast, { from, to: from + (time.hourCount - 1) * HOUR_MS });
  if (hours.length === 0) {
    return { ...day, label: `${dayLabel} (whole day: I have no hours for it)` };
  }
  const end = hours.length > 1 ? ` to ${formatBritishTime(hours.at(-1).at + HOUR_MS)}` : '';
  return {
    ...day,
    ...summariseHours(hours),
    label: `${dayLabel}, ${formatBritishTime(hours[0].at)}${end}`,
  };
}

/** The hours of `day` that are still to come, or the day itself if its hours are not held. */
function splitIntoHours(day, forecast, { now, includesNight }) {
  const hours = listForecastHours(forecast, {
    from: Math.max(now, day.firstHourAt),
    to: day.lastHourAt,
  });
  const entries = (includesNight ? hours : selectDaytimeHours(hours, day)).map((hour) => ({
    ...day,
    ...summariseHours([hour]),
    label: `${formatDay(day.date, 'EEE')} ${formatBritishTime(hour.at)}`,
  }));
  return entries.length > 0 ? entries : applyTime(day, forecast, null);
}

/** The forecast's days in the query's periods, or one day's hours, each with a `label`. */
export function selectForecastDays(forecast, { periods, time, dayParts, has }, now) {
  const days = listForecastDays(forecast, now).filter(({ date }) =>
    periods.some(({ from, to }) => date >= from && date <= to),
  );
  const isHourly = days.length === 1 && (time ? has('until', 'after') : has('hourly', 'when'));
  return days.flatMap((day) =>
    isHourly
      ? splitIntoHours(day, forecast, { now, includesNight: Boolean(time) })
      : (has('dayPartPair') ? dayParts : [time]).map((part) => applyTime(day, forecast, part)),
  );
}

/** The figures that were asked for. Hazards are always added. */
export function describeForecastDay(day, query, unitFormatters) {
  const formatters = createWeatherFormatters(unitFormatters);
  const asked = listAskedFields(query);
  const fields = asked.length > 0 ? asked : OVERVIEW_TERMS.map((term) => WEATHER_FIELDS[term]);
  const parts = fields.map((field) =>
    day[field.figure] === null ? `${field.name} not forecast` : field.describe(day, formatters),
  );
  const hazards = listHazards(day).map(({ label }) => label.toLowerCase());
  return `${parts.join('; ')}.${hazards.length > 0 ? ` Warning: ${joinNames(hazards)}.` : ''}`;
}

export function describeForecastAge(forecasts, now) {
  const oldest = forecasts.reduce((older, forecast) =>
    forecast.fetchedAt < older.fetchedAt ? forecast : older,
  );
  const subject = forecasts.length > 1 ? 'The oldest forecast shown was' : 'This forecast was';
  return `${subject} fetched ${formatAge(now - oldest.fetchedAt)}${isForecastStale(oldest, now) ? ' and is out of date' : ''}.`;
}
