import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatNumber } from '../../../common/format/text';
import { formatCompassPoint, METRES_PER_MILE, UNKNOWN_VALUE } from '../../../common/format/units';
import { isMostlySnow } from './descriptions';

/** Formats a 'yyyy-MM-dd' date with a date-fns pattern. */
export const formatDay = (date, pattern) => format(parseISO(date), pattern);

export const formatPercent = (value) =>
  value === null ? UNKNOWN_VALUE : `${formatNumber(value)}%`;

/** "12 mph" becomes "12", and "-3°C" becomes "-3°". */
export const omitUnit = (text) => text.replace(/ \S+$|[CF]$/, '');

const formatAmount = (value) => formatNumber(value, value > 0 && value < 10 ? 1 : 0);

/** Snow in centimetres or rain in millimetres, whichever is the greater part. */
export function formatPrecipitation(weather) {
  if (isMostlySnow(weather)) {
    return `${formatAmount(weather.snowfallCm)} cm`;
  }
  return weather.precipitationMm === null
    ? UNKNOWN_VALUE
    : `${formatAmount(weather.precipitationMm)} mm`;
}

/** "Dry", "4.0 mm rain" or "12 cm snow". */
export function describePrecipitation(weather) {
  if (isMostlySnow(weather)) {
    return `${formatPrecipitation(weather)} snow`;
  }
  if (weather.precipitationMm === null) {
    return UNKNOWN_VALUE;
  }
  return weather.precipitationMm === 0 ? 'Dry' : `${formatPrecipitation(weather)} rain`;
}

/** Adds weather formats to the formatters of `createUnitFormatters`. */
export function createWeatherFormatters(formatters) {
  const { units, formatTemperature, formatWindSpeed } = formatters;
  return {
    ...formatters,
    formatVisibility(visibilityM) {
      if (visibilityM === null) {
        return UNKNOWN_VALUE;
      }
      const distance = visibilityM / (units.distance === 'mi' ? METRES_PER_MILE : 1000);
      return `${distance < 0.1 ? '<0.1' : formatAmount(distance)} ${units.distance}`;
    },
    formatWind: ({ windKmh, windFromDeg }) =>
      windKmh === null || windFromDeg === null
        ? formatWindSpeed(windKmh)
        : `${formatCompassPoint(windFromDeg)} ${formatWindSpeed(windKmh)}`,
    formatTemperatureRange({ minTemperatureC, maxTemperatureC }) {
      const [low, high] = [minTemperatureC, maxTemperatureC].map(formatTemperature);
      return low === high ? high : `${omitUnit(low)} to ${high}`;
    },
  };
}
