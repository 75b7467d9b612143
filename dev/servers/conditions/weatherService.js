// Stands in for Open-Meteo's forecast endpoint, for hourly variables in Unix time.
import express from 'express';
import { HOUR_MS, toBritishDay } from '../../../common/format/dates';
import { getHourlyVariables } from './weatherModel';

// Only the Met Office's 2 km model has a freezing level, and it runs for about two days.
const FREEZING_LEVEL_RANGE_MS = 54 * HOUR_MS;
const VARIABLE_NAMES = Object.keys(getHourlyVariables({ lat: 0, lon: 0, elevationM: 0 }, 0));
const FAILURES = {
  busy: { status: 429, reason: 'Minutely API request limit exceeded.' },
  down: { status: 503, reason: 'The service is overloaded.' },
};

const splitList = (text) => (text ? String(text).split(',') : []);

function parseLocations(query) {
  const longitudes = splitList(query.longitude);
  const elevations = splitList(query.elevation);
  return splitList(query.latitude).map((latitude, index) => ({
    lat: Number(latitude),
    lon: Number(longitudes[index]),
    elevationM: Number(elevations[index] ?? 0),
  }));
}

function findInvalidParameter({ locations, variables, dayCount }) {
  const isOnEarth = ({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  if (locations.length === 0 || !locations.every(isOnEarth)) {
    return { status: 400, reason: 'Invalid latitude or longitude.' };
  }
  if (!(dayCount >= 1 && dayCount <= 16)) {
    return { status: 400, reason: 'Invalid forecast_days.' };
  }
  const unknownName = variables.find((name) => !VARIABLE_NAMES.includes(name));
  return unknownName ? { status: 400, reason: `Invalid hourly variable ${unknownName}.` } : null;
}

function buildReply(location, { variables, dayCount }, now) {
  const today = toBritishDay(now);
  const utcMidnight = Date.parse(today);
  const utcOffsetMs = toBritishDay(utcMidnight - HOUR_MS) === today ? HOUR_MS : 0;
  const times = Array.from(
    { length: dayCount * 24 },
    (_, index) => utcMidnight - utcOffsetMs + index * HOUR_MS,
  );
  const hours = times.map((time) => ({
    ...getHourlyVariables(location, time),
    ...(time > now + FREEZING_LEVEL_RANGE_MS && { freezing_level_height: null }),
  }));
  return {
    latitude: location.lat,
    longitude: location.lon,
    elevation: location.elevationM,
    timezone: 'Europe/London',
    utc_offset_seconds: utcOffsetMs / 1000,
    hourly: {
      time: times.map((time) => time / 1000),
      ...Object.fromEntries(variables.map((name) => [name, hours.map((hour) => hour[name])])),
    },
  };
}

/** POST /weather-mode takes `{ mode, point? }`. With a point, other locations are unaffected. */
export function createWeatherRouter() {
  const modesByLocation = new Map();
  const getLocationKey = ({ lat, lon }) => `${lat.toFixed(4)},${lon.toFixed(4)}`;
  let defaultMode = 'normal';

  function setMode({ body: { mode, point } }, response) {
    if (point) {
      modesByLocation.set(getLocationKey(point), mode);
    } else {
      defaultMode = mode;
    }
    response.json({});
  }

  function getMode(locations) {
    return (
      (locations.length === 1 && modesByLocation.get(getLocationKey(locations[0]))) || defaultMode
    );
  }

  function sendForecast({ query }, response) {
    const locations = parseLocations(query);
    const options = {
      variables: splitList(query.hourly),
      dayCount: Number(query.forecast_days ?? 7),
    };
    const mode = getMode(locations);
    const failure = FAILURES[mode] ?? findInvalidParameter({ locations, ...options });
    if (failure) {
      response.status(failure.status).json({ error: true, reason: failure.reason });
    } else if (mode !== 'slow') {
      const replies = locations.map((location) => buildReply(location, options, Date.now()));
      response.json(replies.length === 1 ? replies[0] : replies);
    }
  }

  return express
    .Router()
    .get('/v1/forecast', sendForecast)
    .get('/weather-mode', (request, response) => response.json({ mode: defaultMode }))
    .post('/weather-mode', setMode);
}
