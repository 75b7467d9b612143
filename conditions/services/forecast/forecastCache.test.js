import fc from 'fast-check';
import { createMemoryFiles } from '../../../test/support/memoryFiles';
import { createForecastCache } from './forecastCache';

const openCache = (files, options) =>
  createForecastCache({ files, onError: jest.fn(), ...options });
const readAfterRestart = async (files) => [...(await openCache(files).loadAll()).values()];

test('after a restart each hill has the forecast that was stored last', async () => {
  const forecast = fc.record(
    { hillId: fc.constantFrom('1', '2', '3'), fetchedAt: fc.nat(5) },
    { noNullPrototype: true },
  );
  await fc.assert(
    fc.asyncProperty(fc.array(forecast), async (forecasts) => {
      const files = createMemoryFiles();
      const cache = openCache(files);
      await Promise.all(forecasts.map((stored) => cache.store([stored])));
      expect(await openCache(files).loadAll()).toEqual(
        new Map(forecasts.map((stored) => [stored.hillId, stored])),
      );
    }),
  );
});

test('a kill during a write leaves the old or the new forecast', async () => {
  const versions = [1, 2].map((fetchedAt) => ({ hillId: '1', fetchedAt }));
  await fc.assert(
    fc.asyncProperty(fc.nat(40), async (stepCount) => {
      const files = createMemoryFiles();
      await openCache(files).store([versions[0]]);
      files.killAfter(stepCount);
      await Promise.allSettled([openCache(files).store([versions[1]])]);
      files.restart();
      expect(versions).toContainEqual((await readAfterRestart(files))[0]);
    }),
  );
});

test('past maxHillCount the oldest forecast is removed', async () => {
  const files = createMemoryFiles();
  const cache = openCache(files, { maxHillCount: 2 });
  for (const fetchedAt of [1, 2, 3]) {
    await cache.store([{ hillId: String(fetchedAt), fetchedAt }]);
  }
  expect(await readAfterRestart(files)).toMatchObject([{ hillId: '3' }, { hillId: '2' }]);
});

test('with a full disk the forecast is shown and the error says why it was not saved', async () => {
  const files = createMemoryFiles();
  files.setFreeBytes(0);
  const cache = openCache(files);
  await expect(cache.store([{ hillId: '1', fetchedAt: 1 }])).rejects.toMatchObject({
    code: 'disk-full',
  });
  expect(cache.getLoaded().has('1')).toBe(true);
});
