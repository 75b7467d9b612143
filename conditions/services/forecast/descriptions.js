import { getWeatherType } from './weatherCodes';

// The bands start at Beaufort forces 0, 4, 6, 8 and 10.
const WIND_BANDS = [
  { min: 89, name: 'storm', label: 'storm-force wind' },
  { min: 62, name: 'gale', label: 'gale' },
  { min: 39, name: 'strong', label: 'strong wind' },
  { min: 20, name: 'breezy', label: 'breezy' },
  { min: 0, name: 'light', label: 'light wind' },
];
const CLOUD_BANDS = [
  { min: 75, label: 'thick low cloud' },
  { min: 35, label: 'some low cloud' },
  { min: 0, label: 'little low cloud' },
];
const PRECIPITATION_BANDS = [
  { min: 10, rain: 'heavy rain', snow: 'heavy snow' },
  { min: 2, rain: 'rain', snow: 'snow' },
  { min: 0.1, rain: 'a little rain', snow: 'a little snow' },
  { min: 0, rain: 'dry', snow: 'dry' },
];
const SNOW_CM_PER_WATER_MM = 0.7;
const GALE_KMH = 62;
const STRONG_WIND_KMH = 39;
const POOR_VISIBILITY_M = 1000;

// JavaScript compares null as 0, so every threshold test goes through one of these.
const isAtLeast = (value, threshold) => value !== null && value >= threshold;
export const isBelow = (value, threshold) => value !== null && value < threshold;

const findBand = (bands, value) => bands.find((band) => isAtLeast(value, band.min)) ?? null;
const hasWeatherKind = (day, kind) => getWeatherType(day.weatherCode)?.kind === kind;
const capitaliseText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const getWindBand = (speedKmh) => findBand(WIND_BANDS, speedKmh);
export const hasPoorVisibility = ({ visibilityM }) => isBelow(visibilityM, POOR_VISIBILITY_M);

export const isMostlySnow = ({ snowfallCm, precipitationMm }) =>
  snowfallCm > 0 && snowfallCm / SNOW_CM_PER_WATER_MM >= precipitationMm / 2;

const HAZARDS = [
  { label: 'Lightning', isSevere: true, appliesTo: (day) => hasWeatherKind(day, 'thunder') },
  {
    label: 'Blizzard',
    isSevere: true,
    appliesTo: (day) => isAtLeast(day.snowfallCm, 1) && isAtLeast(day.windKmh, STRONG_WIND_KMH),
  },
  {
    label: 'Gale-force gusts',
    isSevere: true,
    appliesTo: (day) => isAtLeast(day.gustKmh, GALE_KMH) || isAtLeast(day.windKmh, GALE_KMH),
  },
  {
    label: 'Freezing rain',
    isSevere: true,
    appliesTo: (day) => hasWeatherKind(day, 'freezingRain'),
  },
  { label: 'Severe wind chill', appliesTo: (day) => isBelow(day.feelsLikeC, -15) },
  { label: 'Deep new snow', appliesTo: (day) => isAtLeast(day.wholeDaySnowfallCm, 10) },
  {
    label: 'Rivers may be high',
    appliesTo: (day) =>
      day.wholeDayPrecipitationMm - day.wholeDaySnowfallCm / SNOW_CM_PER_WATER_MM >= 25,
  },
  { label: 'Poor visibility', appliesTo: hasPoorVisibility },
  { label: 'Heat', appliesTo: (day) => isAtLeast(day.maxTemperatureC, 25) },
];

/** @returns {{ label: string, isSevere?: boolean }[]} worst first */
export const listHazards = (day) => HAZARDS.filter((hazard) => hazard.appliesTo(day));

/** "Heavy snow, strong wind". */
export function describeWeather({ weatherCode, windKmh }) {
  const parts = [getWeatherType(weatherCode)?.label, getWindBand(windKmh)?.label];
  return capitaliseText(parts.filter(Boolean).join(', ') || 'not forecast yet');
}

/** "Light wind, dry, little low cloud". */
export function describeWalkingConditions(day) {
  const precipitationBand = findBand(PRECIPITATION_BANDS, day.precipitationMm);
  const parts = [
    getWindBand(day.windKmh)?.label ?? 'wind unknown',
    precipitationBand?.[isMostlySnow(day) ? 'snow' : 'rain'] ?? 'rain unknown',
    findBand(CLOUD_BANDS, day.lowCloudPercent)?.label ?? 'cloud unknown',
  ];
  return capitaliseText(parts.join(', '));
}
