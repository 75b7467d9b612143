import { createHistory } from '../../test/support/createHistory';
import { getTotals, listTotalsBy } from './totals';

const history = createHistory({
  walks: [
    { date: '2020-02-29', distanceM: 12_000, ascentM: 900, durationS: 18_000 },
    { date: '2020-02', distanceM: 5000 },
    { date: '2020', distanceM: 700 },
    { date: null, distanceM: 30 },
  ],
  ascents: [{ date: '2020-02-29' }, { date: '2021-07-01' }, { date: null, hillId: '32' }],
});

test('totals cover the whole log', () => {
  expect(getTotals(history)).toEqual({
    hillCount: 2,
    ascentCount: 3,
    walkCount: 4,
    dayCount: 2,
    distanceM: 17_730,
    ascentM: 900,
    durationS: 18_000,
  });
});

test.each([
  ['2020-02-01', '2020-02-28', 0],
  ['2020-02-02', '2020-02-29', 12_000],
  ['2020-02-01', '2020-02-29', 17_000],
  ['2020-01-01', '2020-12-31', 17_700],
])('the period %s to %s counts only dates that lie wholly inside it', (from, to, expectedM) => {
  expect(getTotals(history, { from, to }).distanceM).toBe(expectedM);
});

test('monthly totals leave out entries that have no month', () => {
  expect(listTotalsBy(history, 'month')).toMatchObject([
    { date: '2020-02', distanceM: 17_000 },
    { date: '2021-07', hillCount: 1 },
  ]);
});

test('yearly totals include entries dated only by their year', () => {
  expect(listTotalsBy(history, 'year')).toMatchObject([
    { date: '2020', distanceM: 17_700 },
    { date: '2021' },
  ]);
});
