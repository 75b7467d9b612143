import fc from 'fast-check';
import { openHillLog } from '../../test/support/hillLog';
import { ascents } from './collections';
import { getHill, getListHills } from './hillTable';
import { getPercentage } from './progress';

const BEN_NEVIS_ID = '278';

test('one ascent counts in every list of its hill', async () => {
  const { progress, logAscents } = await openHillLog();
  await logAscents([{ hillId: BEN_NEVIS_ID }]);
  const counts = getHill(BEN_NEVIS_ID).listIds.map(
    (listId) => progress.getListProgress(listId).baggedCount,
  );
  expect(new Set(counts)).toEqual(new Set([1]));
});

test.each([
  [200, 282, 70],
  [281, 282, 99],
  [29, 100, 29],
  [1, 214, 0],
])('%i of %i is %i%%', (baggedCount, hillCount, expected) => {
  expect(getPercentage(baggedCount, hillCount)).toBe(expected);
});

test('an ascent of a hill from a newer table is kept but counts in no list', async () => {
  const { progress, logAscents } = await openHillLog();
  await logAscents([{ hillId: '999999' }]);
  expect(progress.getHillAscents('999999')).toHaveLength(1);
  expect(progress.getFirstAscents('tumps')).toEqual([]);
});

test('after any edits the count equals the number of distinct hills', () => {
  const hillIds = getListHills('munros')
    .slice(0, 4)
    .map((hill) => hill.id);
  const editArbitrary = fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    hillId: fc.option(fc.constantFrom(...hillIds)),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(editArbitrary), async (edits) => {
      const { database, progress, logAscents } = await openHillLog();
      for (const edit of edits) {
        await (edit.hillId ? logAscents([edit]) : database.remove(ascents, edit.id));
      }
      const distinctIds = new Set(database.list(ascents).map((ascent) => ascent.hillId));
      expect(progress.getListProgress('munros').baggedCount).toBe(distinctIds.size);
    }),
  );
});

test('marking an ascent as sent notifies no listener', async () => {
  const { database, progress, logAscents } = await openHillLog();
  const [ascent] = await logAscents([{ hillId: BEN_NEVIS_ID }]);
  const listener = jest.fn();
  progress.subscribe(listener);
  await database.transact((transaction) =>
    transaction.putStored(ascents, { ...ascent, revision: 1, syncState: 'sent' }),
  );
  expect(listener).not.toHaveBeenCalled();
});
