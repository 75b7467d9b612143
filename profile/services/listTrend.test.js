import { listSpacedDays } from '../../test/support/createHistory';
import { getListTrend } from './listTrend';

const getTrend = (dates, hillCount) =>
  getListTrend({ firstAscents: dates.map((date) => ({ date })), hillCount, today: '2024-06-15' });

test('projects the finish from the last two years', () => {
  const dates = [...listSpacedDays('2010-01-01', 50, 7), ...listSpacedDays('2022-07-01', 20, 30)];
  expect(getTrend(dates, 100).finishDate).toBe('2027-06');
});

test('undated hills raise the start of the chart but not the rate', () => {
  const trend = getTrend([null, null, ...listSpacedDays('2023-06-16', 4, 30)], 10);
  expect([trend.points[0].baggedCount, trend.finishDate]).toEqual([3, '2025-06']);
});

test.each([
  ['no hills', [], 10],
  ['only old hills', listSpacedDays('2015-01-01', 5, 7), 10],
  ['two recent hills', ['2024-01-01', '2024-02-01'], 10],
  ['a log ticked on one day', Array(8).fill('2024-06-15'), 10],
  ['a finished list', listSpacedDays('2024-01-01', 10, 7), 10],
  ['a finish that is centuries away', listSpacedDays('2024-01-01', 10, 7), 17_000],
])('there is no projection for %s', (title, dates, hillCount) => {
  expect(getTrend(dates, hillCount).finishDate).toBeNull();
});
