import fc from 'fast-check';
import { ascents } from '../../hills/services/collections';
import { getListHillIds } from '../../hills/services/hillTable';
import { openHillLog } from '../../test/support/hillLog';
import {
  findFinalAscent,
  formatTimeTaken,
  getRankingDay,
  listCompletionBadges,
} from './completions';

test.each([
  ['2019-05-03', '2019-05-03'],
  ['2020-02', '2020-02-29'],
  ['2019', '2019-12-31'],
  ['2024', '2024-06-15'],
  [null, '2024-06-15'],
  ['2030-01-01', '2024-06-15'],
  ['2019-00-00', '2024-06-15'],
])('a completion dated %s and recorded on 2024-06-15 ranks as %s', (date, expectedDay) => {
  expect(getRankingDay(date, '2024-06-15')).toBe(expectedDay);
});

test.each([
  [['2020-06-01', '2020-06-01'], '1 day'],
  [['2020-06-01', '2020-07-02'], '32 days'],
  [['2020-06-01', '2020-10-15'], '4 months'],
  [['2008-03-10', '2020-07-12'], '12 years, 4 months'],
  [['2019-11', '2020-07-12'], 'About 8 months'],
  [['1998', '2020-07-12'], 'About 22 years'],
  [[null, '2018-07-12', '2020-07-12'], 'At least 2 years'],
  [[null, '2020-07-12'], null],
  [[null, null], null],
])('the time taken over %j is %j', (dates, expected) => {
  expect(
    formatTimeTaken(
      dates.map((date) => ({ date })),
      dates.at(-1),
    ),
  ).toBe(expected);
});

test('the server’s check finds the same final ascent as the phone’s badge', async () => {
  const hillIds = getListHillIds('welsh-3000s');
  const datesArbitrary = fc.array(
    fc.constantFrom(null, '2018', '2018-04', '2018-04-09', '2021-10-30'),
    { minLength: hillIds.length, maxLength: 40 },
  );
  await fc.assert(
    fc.asyncProperty(datesArbitrary, async (dates) => {
      const { database, logAscents } = await openHillLog();
      await logAscents(
        dates.map((date, index) => ({ date, hillId: hillIds[index % hillIds.length] })),
      );
      const { date, hillId } = findFinalAscent(database.list(ascents), 'welsh-3000s');
      expect(listCompletionBadges(database)).toMatchObject([{ earnedOn: date, hillId }]);
    }),
    { numRuns: 25 },
  );
});
