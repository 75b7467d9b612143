import { readFileSync } from 'node:fs';
import http from 'node:http';
import express from 'express';
import { listen } from '../../dev/backend/listen';
import { createWeatherRouter } from '../../dev/servers/conditions/weatherService';
import { describeWithRealData, resolveDataPath } from '../../test/support/realData';
import { fetchHourlyWeather } from './openMeteo';

const BEN_NEVIS = { lat: 56.7968, lon: -5.0035, heightM: 1344.5 };

async function fetchFromServer(handleRequest, { hills = [BEN_NEVIS], ...settings } = {}) {
  const server = await listen(http.createServer(express().use(handleRequest)), {
    host: '127.0.0.1',
    port: 0,
  });
  try {
    return await fetchHourlyWeather(hills, {
      url: `http://127.0.0.1:${server.address().port}`,
      ...settings,
    });
  } finally {
    server.close();
    server.closeAllConnections();
  }
}

const createHandler = (body, status = 200) =>
  jest.fn((request, response) => response.status(status).json(body));

test('the request names the summit’s height, 14 days, Unix time and the key', async () => {
  const handleRequest = createHandler({ hourly: { time: [0] } });
  await fetchFromServer(handleRequest, { apiKey: 'key' });
  expect(handleRequest.mock.calls[0][0].query).toMatchObject({
    elevation: '1345',
    forecast_days: '14',
    timeformat: 'unixtime',
    apikey: 'key',
  });
});

test('several hills are answered in order', async () => {
  const [summit, shore] = await fetchFromServer(createWeatherRouter(), {
    hills: [BEN_NEVIS, { ...BEN_NEVIS, heightM: 0 }],
  });
  expect(shore[0].temperatureC - summit[0].temperatureC).toBeCloseTo(8.7, 0);
});

test('null, missing and non-numeric values become null, and zero stays zero', async () => {
  const [hours] = await fetchFromServer(
    createHandler({ hourly: { time: [0, 1, 2, 3], temperature_2m: [0, null, 'NaN'] } }),
  );
  expect(hours.map((hour) => hour.temperatureC)).toEqual([0, null, null, null]);
});

test.each([
  ['a 429', createHandler({ error: true, reason: 'Limit' }, 429), 'busy'],
  ['a 503', createHandler({ error: true, reason: 'Overloaded' }, 503), 'unavailable'],
  ['a page that is not JSON', (request, response) => response.send('<html>'), 'unavailable'],
  ['no hours', createHandler({ hourly: { time: [] } }), 'unavailable'],
  ['local times', createHandler({ hourly: { time: ['2027-01-08T00:00'] } }), 'unavailable'],
  ['too few locations', createHandler([]), 'unavailable'],
])('%s is a named problem', async (title, handleRequest, problem) => {
  await expect(fetchFromServer(handleRequest)).rejects.toMatchObject({ problem });
});

test.each([
  ['before the headers', () => {}],
  ['in the body', (request, response) => response.write('{')],
])('a stall %s is a timeout', async (title, handleRequest) => {
  await expect(fetchFromServer(handleRequest, { timeoutMs: 100 })).rejects.toMatchObject({
    problem: 'timeout',
  });
});

describeWithRealData('recorded replies', () => {
  test.each([
    ['open-meteo-null-tail.json', 4, null],
    ['open-meteo-8day-clock-change.json', 192, 2],
  ])('%s has %i hours, the last with weather code %s', async (fileName, hourCount, weatherCode) => {
    const reply = JSON.parse(readFileSync(resolveDataPath(`services/${fileName}`), 'utf8'));
    // The recordings are in local time, and the adapter asks for Unix time.
    reply.hourly.time = reply.hourly.time.map(
      (time) => Date.parse(`${time}Z`) / 1000 - reply.utc_offset_seconds,
    );
    const [hours] = await fetchFromServer(createHandler(reply));
    expect(hours).toHaveLength(hourCount);
    expect(hours.at(-1)).toMatchObject({ weatherCode, freezingLevelM: null });
  });
});
