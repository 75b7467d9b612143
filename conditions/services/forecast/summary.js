import { sumBy } from '../../../common/arrays';
import { HOUR_MS } from '../../../common/format/dates';
import { selectRepresentativeCode } from './weatherCodes';

/**
 * The weather over several hours. Any figure may be null.
 * @typedef {object} WeatherSummary
 * @property {?number} weatherCode
 * @property {?number} minTemperatureC
 * @property {?number} maxTemperatureC
 * @property {?number} feelsLikeC the lowest
 * @property {?number} windKmh the strongest; not corrected for the summit's height
 * @property {?number} gustKmh the strongest
 * @property {?number} windFromDeg in the hour of the strongest wind
 * @property {?number} precipitationMm the total, melted snow included
 * @property {?number} precipitationChancePercent the highest
 * @property {?number} snowfallCm the total
 * @property {?number} lowCloudPercent the mean
 * @property {?number} visibilityM the lowest
 * @property {?number} freezingLevelM the lowest
 */

// A total or peak over too few hours would understate the weather.
const MIN_KNOWN_SHARE = 0.75;

const getMin = (values) => Math.min(...values);
const getMax = (values) => Math.max(...values);
const getTotal = (values) => Math.round(sumBy(values, Number) * 10) / 10;
const getMean = (values) => Math.round(sumBy(values, Number) / values.length);

/** @returns {WeatherSummary} */
export function summariseHours(hours) {
  function aggregateField(field, combineValues) {
    const values = hours.map((hour) => hour[field]).filter(Number.isFinite);
    const isKnown = values.length > 0 && values.length >= hours.length * MIN_KNOWN_SHARE;
    return isKnown ? combineValues(values) : null;
  }

  const windKmh = aggregateField('windKmh', getMax);
  return {
    weatherCode: aggregateField('weatherCode', selectRepresentativeCode),
    minTemperatureC: aggregateField('temperatureC', getMin),
    maxTemperatureC: aggregateField('temperatureC', getMax),
    feelsLikeC: aggregateField('feelsLikeC', getMin),
    windKmh,
    gustKmh: aggregateField('gustKmh', getMax),
    windFromDeg:
      windKmh === null ? null : hours.find((hour) => hour.windKmh === windKmh).windFromDeg,
    precipitationMm: aggregateField('precipitationMm', getTotal),
    precipitationChancePercent: aggregateField('precipitationChancePercent', getMax),
    snowfallCm: aggregateField('snowfallCm', getTotal),
    lowCloudPercent: aggregateField('lowCloudPercent', getMean),
    visibilityM: aggregateField('visibilityM', getMin),
    freezingLevelM: aggregateField('freezingLevelM', getMin),
  };
}

/** From the last hour before sunrise to the first hour after sunset. */
export const selectDaytimeHours = (hours, { sunriseAt, sunsetAt }) =>
  hours.filter(({ at }) => at > sunriseAt - HOUR_MS && at < sunsetAt + HOUR_MS);
