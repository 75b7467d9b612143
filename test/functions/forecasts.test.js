import { createHash } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '../../common/format/dates';
import { CONDITIONS_PORT, postControl } from '../../dev/servers/conditions/control';
import { getListHills } from '../../hills/services/hillTable';
import { createSignedOutCloud, createTestUser, firestore, getServerUrl } from './support/backend';

// No other test asks for these hills, so their cached forecasts can be replaced.
const [HILL, OTHER_HILL] = getListHills('arderins').slice(-2);
const cloud = createSignedOutCloud();
const cacheDocument = firestore.doc(`forecasts/v1.${HILL.id}`);

const callGetForecasts = (hillIds = [HILL.id]) => cloud.call('getForecasts', { hillIds });
const setWeatherMode = (mode) =>
  postControl(getServerUrl(CONDITIONS_PORT), 'weather-mode', { mode, point: HILL });

async function cacheForecast({ ageMs }) {
  const forecast = { hillId: HILL.id, fetchedAt: Date.now() - ageMs };
  await cacheDocument.set({ json: JSON.stringify(forecast) });
  return forecast;
}

afterEach(() => Promise.all([setWeatherMode('normal'), cacheDocument.delete()]));

test('a signed-out caller gets 14 days and 96 hours for each hill', async () => {
  const { forecasts } = await callGetForecasts([HILL.id, OTHER_HILL.id]);
  const sizes = forecasts.map(({ hillId, daily, hourly }) => [
    hillId,
    daily.date.length,
    hourly.at.length,
  ]);
  expect(sizes.sort()).toEqual(
    [
      [HILL.id, 14, 96],
      [OTHER_HILL.id, 14, 96],
    ].sort(),
  );
});

test('a second call is answered from the cache', async () => {
  const { forecasts } = await callGetForecasts();
  await setWeatherMode('down');
  expect(await callGetForecasts()).toMatchObject({ forecasts, problem: null });
});

test('a forecast just under 3 hours old is reused', async () => {
  const cached = await cacheForecast({ ageMs: 3 * HOUR_MS - 5 * MINUTE_MS });
  expect((await callGetForecasts()).forecasts).toEqual([cached]);
});

test('a forecast 3 hours old is replaced', async () => {
  const cached = await cacheForecast({ ageMs: 3 * HOUR_MS });
  expect((await callGetForecasts()).forecasts[0].fetchedAt).toBeGreaterThan(cached.fetchedAt);
});

test('on a 429 the old forecast is returned with the problem', async () => {
  const cached = await cacheForecast({ ageMs: 5 * HOUR_MS });
  await setWeatherMode('busy');
  expect(await callGetForecasts()).toMatchObject({ forecasts: [cached], problem: 'busy' });
});

test.each([
  ['no hills', [], 'invalid-argument'],
  ['101 hills', Array(101).fill('1'), 'invalid-argument'],
  ['a position', ['54.5,-3.0'], 'invalid-argument'],
  ['an unknown hill', ['999999'], 'not-found'],
])('a request for %s is refused', async (title, hillIds, code) => {
  await expect(callGetForecasts(hillIds)).rejects.toMatchObject({ code });
});

test('the 241st request in an hour is refused', async () => {
  const user = await createTestUser();
  const keyHash = createHash('sha256').update(user.uid).digest('hex');
  await firestore
    .doc(`rateLimits/forecasts.${keyHash}`)
    .set({ count: 239, expiresAt: new Date(Date.now() + HOUR_MS) });
  const callAsUser = () => user.cloud.call('getForecasts', { hillIds: [HILL.id] });
  await callAsUser();
  await expect(callAsUser()).rejects.toMatchObject({ code: 'resource-exhausted' });
});
