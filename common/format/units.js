import { formatNumber } from './text';

export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_MILE = 1609.344;
export const GRAMS_PER_OUNCE = 28.349523125;
export const GRAMS_PER_POUND = 16 * GRAMS_PER_OUNCE;
const METRES_PER_YARD = 3 * METRES_PER_FOOT;
const SECONDS_PER_HOUR = 3600;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/**
 * @typedef {object} Units
 * @property {'km'|'mi'} distance
 * @property {'m'|'ft'} height
 * @property {'g'|'oz'} weight
 * @property {'C'|'F'} temperature
 * @property {'mph'|'km/h'} windSpeed
 */
export const DEFAULT_UNITS = {
  distance: 'km',
  height: 'm',
  weight: 'g',
  temperature: 'C',
  windSpeed: 'mph',
};

export const UNKNOWN_VALUE = '–';

const allowUnknown = (formatValue) => (value) =>
  Number.isFinite(value) ? formatValue(value) : UNKNOWN_VALUE;

function formatDistance(distanceM, unit) {
  const longDistance = distanceM / (unit === 'mi' ? METRES_PER_MILE : 1000);
  if (unit === 'mi' && longDistance < 0.25) {
    return `${formatNumber(distanceM / METRES_PER_YARD)} yd`;
  }
  if (unit === 'km' && Math.round(distanceM) < 1000) {
    return `${formatNumber(distanceM)} m`;
  }
  return `${formatNumber(longDistance, longDistance < 100 ? 1 : 0)} ${unit}`;
}

function formatSpeed(speedMps, distanceUnit) {
  const metresPerHour = speedMps * SECONDS_PER_HOUR;
  return distanceUnit === 'mi'
    ? `${formatNumber(metresPerHour / METRES_PER_MILE, 1)} mph`
    : `${formatNumber(metresPerHour / 1000, 1)} km/h`;
}

function formatWeight(weightG, unit) {
  if (unit === 'oz') {
    return weightG < GRAMS_PER_POUND
      ? `${formatNumber(weightG / GRAMS_PER_OUNCE, 1)} oz`
      : `${formatNumber(weightG / GRAMS_PER_POUND, 2)} lb`;
  }
  return weightG < 1000 ? `${formatNumber(weightG)} g` : `${formatNumber(weightG / 1000, 2)} kg`;
}

/** "45 min" or "5 h 20 min". */
export const formatDuration = allowUnknown((durationS) => {
  const totalMinutes = Math.round(durationS / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${formatNumber(hours)} h` : `${formatNumber(hours)} h ${minutes} min`;
});

export const formatCompassPoint = allowUnknown(
  (bearingDeg) => COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length],
);

/** Formatters for the walker's units. Each takes a metric value and shows null as a dash. */
export function createUnitFormatters(units = DEFAULT_UNITS) {
  return {
    units,
    formatDistance: allowUnknown((distanceM) => formatDistance(distanceM, units.distance)),
    formatSpeed: allowUnknown((speedMps) => formatSpeed(speedMps, units.distance)),
    formatWeight: allowUnknown((weightG) => formatWeight(weightG, units.weight)),
    formatHeight: allowUnknown(
      (heightM) =>
        `${formatNumber(units.height === 'ft' ? heightM / METRES_PER_FOOT : heightM)} ${units.height}`,
    ),
    formatTemperature: allowUnknown(
      (celsius) =>
        `${formatNumber(units.temperature === 'F' ? celsius * 1.8 + 32 : celsius)}°${units.temperature}`,
    ),
    formatWindSpeed: allowUnknown(
      (speedKmh) =>
        `${formatNumber(units.windSpeed === 'mph' ? (speedKmh * 1000) / METRES_PER_MILE : speedKmh)} ${units.windSpeed}`,
    ),
  };
}
