import { getCell } from '../../../conditions/services/reports/cells';
import { HELVELLYN } from '../../../test/support/reportFixtures';
import { prefetchRouteConditions } from './prefetch';

async function runPrefetch(savedRoutes) {
  const refresh = jest.fn();
  const fetchCells = jest.fn();
  await prefetchRouteConditions({
    savedRoutes,
    forecastClient: { refresh },
    reportFeed: { fetchCells },
  });
  return { hillIds: refresh.mock.calls[0][0], cells: fetchCells.mock.calls[0][0] };
}

const createRoute = (number) => ({
  updatedAt: number,
  hillIds: [String(number)],
  waypoints: [HELVELLYN],
});

test('past 100 hills, those of the most recently changed routes are fetched', async () => {
  const { hillIds } = await runPrefetch(
    Array.from({ length: 150 }, (_, index) => createRoute(index + 1)),
  );
  expect([hillIds.length, hillIds[0], hillIds.at(-1)]).toEqual([100, '150', '51']);
});

test('reports are fetched around the waypoints', async () => {
  expect((await runPrefetch([createRoute(1)])).cells).toContain(getCell(HELVELLYN));
});
