import { CloudError } from '../../../common/cloudError';
import { DAY_MS, HOUR_MS } from '../../../common/format/dates';
import { createMemoryFiles } from '../../../test/support/memoryFiles';
import { createForecastCache } from './forecastCache';
import { createForecastClient } from './forecastClient';

const START_TIME = Date.parse('2027-01-08T12:00Z');
let now;
let files;
let cloud;

const createReply = (hillIds, { fetchedAt = now, serverTime = now, problem = null } = {}) => ({
  forecasts: hillIds.map((hillId) => ({ hillId, fetchedAt })),
  serverTime,
  problem,
});

function startApp() {
  const cache = createForecastCache({ files, onError: jest.fn() });
  const { refresh } = createForecastClient({ cloud, cache, getNow: () => now });
  return { refresh, getAgeMs: (hillId) => now - cache.getLoaded().get(hillId).fetchedAt };
}

beforeEach(() => {
  now = START_TIME;
  files = createMemoryFiles();
  cloud = { call: jest.fn(async (name, { hillIds }) => createReply(hillIds)) };
});

test.each([
  [3 * HOUR_MS - 1, 1],
  [3 * HOUR_MS, 2],
  [-HOUR_MS, 2],
])('a restart after elapsedMs=%i makes %i requests in all', async (elapsedMs, requestCount) => {
  await startApp().refresh(['1']);
  now += elapsedMs;
  await startApp().refresh(['1']);
  expect(cloud.call).toHaveBeenCalledTimes(requestCount);
});

test('one request names only the hills that are due', async () => {
  const app = startApp();
  await app.refresh(['1']);
  await app.refresh(['1', '2', '3']);
  expect(cloud.call.mock.calls.map(([, data]) => data.hillIds)).toEqual([['1'], ['2', '3']]);
});

test('concurrent refreshes of a hill share a request', async () => {
  const app = startApp();
  await Promise.all([app.refresh(['1']), app.refresh(['1'])]);
  expect(cloud.call).toHaveBeenCalledTimes(1);
});

test.each([
  ['offline', new CloudError('offline')],
  ['timed out', new CloudError('offline', { code: 'deadline-exceeded' })],
  ['rate-limited', new CloudError('refused', { code: 'resource-exhausted' })],
])('when %s, the cached forecast is loaded with its age', async (title, error) => {
  await startApp().refresh(['1']);
  now += 5 * HOUR_MS;
  cloud.call.mockRejectedValue(error);
  const app = startApp();
  await expect(app.refresh(['1'])).rejects.toBe(error);
  expect(app.getAgeMs('1')).toBe(5 * HOUR_MS);
});

test('an older forecast from the server does not replace a newer one', async () => {
  const app = startApp();
  await app.refresh(['1']);
  now += 4 * HOUR_MS;
  cloud.call.mockResolvedValue(createReply(['1'], { fetchedAt: now - DAY_MS, problem: 'busy' }));
  await expect(app.refresh(['1'])).rejects.toThrow('The weather service is busy.');
  expect(app.getAgeMs('1')).toBe(4 * HOUR_MS);
});

test('the age is right on a phone whose clock is two days fast', async () => {
  const serverTime = now - 2 * DAY_MS;
  cloud.call.mockResolvedValue(createReply(['1'], { serverTime, fetchedAt: serverTime - HOUR_MS }));
  const app = startApp();
  await app.refresh(['1']);
  expect(app.getAgeMs('1')).toBe(HOUR_MS);
});
