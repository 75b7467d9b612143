import { createHistory } from '../../test/support/createHistory';
import { getPersonalRecords } from './records';

const records = getPersonalRecords(
  createHistory({
    walks: [
      { id: 'tie', date: '2022-05-01', distanceM: 20_000, ascentM: 1500 },
      { id: 'first', date: '2019-05-01', distanceM: 20_000, ascentM: 600, durationS: 9000 },
    ],
    ascents: [
      { hillId: '32', date: '2019-05-01' },
      { hillId: '32', date: '2021-08-07' },
      { hillId: '32', date: '2021-08-07' },
      { hillId: '278', date: '2021-08-07' },
    ],
  }),
);

test.each([
  ['longestWalk', { value: 20_000, walkId: 'first' }],
  ['biggestClimb', { value: 1500, walkId: 'tie' }],
  ['longestTime', { value: 9000, walkId: 'first' }],
  ['mostHillsInDay', { value: 2, date: '2021-08-07' }],
  ['highestHill', { hillId: '278' }],
  ['mostClimbedHill', { value: 3, hillId: '32' }],
  ['bestMonth', { value: 2, date: '2021-08' }],
  ['bestYear', { value: 2, date: '2021' }],
])('finds %s', (recordId, expected) => {
  expect(records.find(({ id }) => id === recordId)).toMatchObject(expected);
});

test('a walk with no figures sets no record', () => {
  expect(getPersonalRecords(createHistory({ walks: [{}] }))).toEqual([]);
});
