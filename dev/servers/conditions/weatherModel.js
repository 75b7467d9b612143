// Invented weather. It is a smooth function of position and time, so neighbouring hills agree,
// fronts cross from west to east, and the same hour always has the same weather.
import { DAY_MS, HOUR_MS } from '../../../common/format/dates';
import { clampValue } from '../../../common/numbers';

const LAPSE_RATE_C_PER_M = 0.0065;
const SNOW_BELOW_C = 0.7;

const roundToTenth = (value) => Math.round(value * 10) / 10;
const roundToStep = (value, step) => Math.round(value / step) * step;

/** Between -1 and 1. The three periods share no factor, so the pattern does not repeat. */
function sampleWave({ lat, lon }, timestamp, periodHours) {
  const phase = (2 * Math.PI * (timestamp / HOUR_MS - 5 * lon)) / periodHours;
  return (
    0.5 * Math.sin(phase + 0.6 * lat) +
    0.3 * Math.sin(phase * 2.37 - 1.9 * lat + 1.3 * lon) +
    0.2 * Math.sin(phase * 0.41 + 5 * lat + 4 * lon)
  );
}

function selectWetCode({ precipitationMm, temperatureC, cloudPercent }) {
  const intensity = Number(precipitationMm >= 1) + Number(precipitationMm >= 2.5);
  const isShowery = cloudPercent < 80;
  if (temperatureC < SNOW_BELOW_C) {
    return (isShowery ? [85, 85, 86] : [71, 73, 75])[intensity];
  }
  if (temperatureC > 12 && intensity === 2) {
    return 95;
  }
  return (isShowery ? [80, 81, 82] : [53, 63, 65])[intensity];
}

function selectDryCode({ cloudPercent, visibilityM }) {
  return visibilityM < 1000 ? 45 : [15, 35, 75].filter((limit) => cloudPercent >= limit).length;
}

function sampleAtmosphere(location, timestamp) {
  const winter = Math.cos((2 * Math.PI * (timestamp / DAY_MS - 25)) / 365.25);
  const afternoon = Math.cos((2 * Math.PI * (timestamp / HOUR_MS - 14)) / 24);
  const storminess =
    sampleWave(location, timestamp, 127) + 0.1 * winter - 0.02 * (location.lon + 4);
  const airMass = sampleWave(location, timestamp, 211);
  const squall = sampleWave(location, timestamp, 13);

  const cloudPercent = clampValue(42 + 85 * storminess + 25 * squall, 0, 100);
  const seaLevelC =
    10 -
    6 * winter -
    0.45 * (location.lat - 54) +
    6 * airMass +
    (3.5 - winter - cloudPercent / 50) * afternoon;
  const exposure = 1 + location.elevationM / 4000;
  return {
    cloudPercent,
    temperatureC: seaLevelC - LAPSE_RATE_C_PER_M * location.elevationM,
    freezingLevelM: Math.max(0, seaLevelC / LAPSE_RATE_C_PER_M),
    windKmh: (17 + 4 * squall) * Math.exp(1.25 * storminess) * exposure,
    windFromDeg: (260 - 130 * airMass + 20 * squall) % 360,
    precipitationMm: roundToTenth(Math.max(0, 3.5 * (storminess - 0.3) + 1.2 * squall)),
    chancePercent: clampValue(15 + 110 * storminess + 35 * squall, 0, 100),
    visibilityM: 200 + 45_000 * (1 - cloudPercent / 100) ** 1.5,
  };
}

/** One hour at `{ lat, lon, elevationM }`, under Open-Meteo's variable names. */
export function getHourlyVariables(location, timestamp) {
  const air = sampleAtmosphere(location, timestamp);
  return {
    weather_code: air.precipitationMm > 0 ? selectWetCode(air) : selectDryCode(air),
    temperature_2m: roundToTenth(air.temperatureC),
    apparent_temperature: roundToTenth(air.temperatureC - 1.5 - 0.17 * air.windKmh),
    wind_speed_10m: roundToTenth(air.windKmh),
    wind_gusts_10m: roundToTenth(5 + 1.5 * air.windKmh),
    wind_direction_10m: Math.round(air.windFromDeg),
    precipitation: air.precipitationMm,
    precipitation_probability: Math.round(air.chancePercent),
    snowfall: air.temperatureC < SNOW_BELOW_C ? roundToTenth(0.7 * air.precipitationMm) : 0,
    cloud_cover_low: Math.round(air.cloudPercent),
    visibility: roundToStep(air.visibilityM, 20),
    freezing_level_height: roundToStep(air.freezingLevelM, 10),
  };
}
