import { createHistory } from '../../test/support/createHistory';
import { getStreaks } from './streaks';

const createWalkHistory = (...dates) => createHistory({ walks: dates.map((date) => ({ date })) });

test.each([
  ['a Sunday and the next day are two weeks', 'week', ['2021-01-03', '2021-01-04'], 2],
  ['a Monday and the next Sunday are one week', 'week', ['2020-12-28', '2021-01-03'], 1],
  ['a missed week ends a streak', 'week', ['2021-01-03', '2021-01-11'], 1],
  ['months run on across New Year', 'month', ['2020-11-01', '2020-12', '2021-01-31'], 3],
  ['a date with no day is in no week', 'week', ['2020-12', '2020', null], 0],
])('%s', (title, unit, dates, expectedLength) => {
  expect(getStreaks(createWalkHistory(...dates), unit, '2022-01-01').longest).toBe(expectedLength);
});

test.each([
  ['2021-01-17', 2],
  ['2021-01-18', 0],
])('on %s the current streak is %i', (today, expectedLength) => {
  expect(getStreaks(createWalkHistory('2021-01-03', '2021-01-04'), 'week', today).current).toBe(
    expectedLength,
  );
});
