import { CloudError } from '../../../common/cloudError';
import { DAY_MS } from '../../../common/format/dates';
import { createDatabase } from '../../../common/storage/database';
import { createMemoryFiles } from '../../../test/support/memoryFiles';
import { createTestReport, HELVELLYN } from '../../../test/support/reportFixtures';
import { getCell } from './cells';
import { cachedReports } from './collections';
import { createReportFeed } from './reportFeed';

const NOW = Date.parse('2027-01-08T12:00Z');
const CELLS = [getCell(HELVELLYN)];
let database;
let cloud;
let feed;

beforeEach(async () => {
  database = await createDatabase({ files: createMemoryFiles(), getNow: () => NOW }).open();
  cloud = { queryDocuments: jest.fn(), watchQuery: jest.fn() };
  feed = createReportFeed({ cloud, database });
  await database.put(cachedReports, createTestReport({ id: 'cached', createdAt: NOW - DAY_MS }));
});

function receiveReports(reports, cells = CELLS) {
  cloud.queryDocuments.mockResolvedValue(
    reports
      .map(createTestReport)
      .map(({ id, ...data }) => ({ id, data: { ...data, createdAt: new Date(NOW) } })),
  );
  return feed.fetchCells(cells);
}

const isStillCached = () => database.get(cachedReports, 'cached') !== null;

test('a listener asks only for its cells and the last 7 days', () => {
  feed.watchCells(CELLS, {});
  expect(cloud.watchQuery.mock.calls[0][0].where).toEqual([
    ['cell', 'in', CELLS],
    ['createdAt', '>', new Date('2027-01-01T12:00Z')],
  ]);
});

test('31 cells take two listeners', () => {
  feed.watchCells([...Array(31).keys()], {});
  expect(cloud.watchQuery.mock.calls.map(([query]) => query.where[0][2].length)).toEqual([30, 1]);
});

test('a report that the server no longer has is removed', async () => {
  await receiveReports([]);
  expect(isStillCached()).toBe(false);
});

test('a reply for other cells removes nothing', async () => {
  await receiveReports([], [CELLS[0] + 1]);
  expect(isStillCached()).toBe(true);
});

test('a full page does not remove older reports', async () => {
  await receiveReports(Array.from({ length: 300 }, (_, index) => ({ id: `report-${index}` })));
  expect(isStillCached()).toBe(true);
});

test('a failed request leaves the cached reports', async () => {
  cloud.queryDocuments.mockRejectedValue(new CloudError('offline'));
  await expect(feed.fetchCells(CELLS)).rejects.toMatchObject({ kind: 'offline' });
  expect(isStillCached()).toBe(true);
});

test('an unchanged report is not written again', async () => {
  await receiveReports([{ id: 'new' }]);
  const listener = jest.fn();
  database.subscribe(listener);
  await receiveReports([{ id: 'new' }]);
  expect(listener).not.toHaveBeenCalled();
});

test('an unknown category is kept as other', async () => {
  await receiveReports([{ id: 'new', category: 'wildfire' }]);
  expect(database.get(cachedReports, 'new').category).toBe('other');
});
