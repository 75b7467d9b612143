import { setPreference } from '../../common/storage/preferences';
import { openHillLog } from '../../test/support/hillLog';
import { followedListsPreference } from './collections';
import { getHill, getListHillIds } from './hillTable';
import { selectMainListIds, suggestNextHills } from './nextHill';

const BEN_NEVIS_ID = '278';
const BEN_LOMOND_ID = '32';

async function openLogFollowing(listId) {
  const log = await openHillLog();
  await setPreference(log.database, followedListsPreference, [listId]);
  return log;
}

const getFirstName = (options) => suggestNextHills(options).suggestions[0].hill.name;

test('a walker with no ascents is offered a popular first hill on their list', async () => {
  expect(getFirstName(await openLogFollowing('wainwrights'))).toBe('Cat Bells');
});

test('only the last ten ascents set the centroid', async () => {
  const log = await openLogFollowing('munros');
  await log.logAscents(Array(10).fill({ hillId: BEN_NEVIS_ID, date: '2024-01-01' }));
  await log.logAscents(Array(30).fill({ hillId: BEN_LOMOND_ID, date: '2010-01-01' }));
  expect(getFirstName(log)).toBe('Carn Mor Dearg');
});

test('the last ten ascents are found wherever they lie in a long log', async () => {
  const log = await openLogFollowing('munros');
  await log.logAscents(
    Array.from({ length: 1000 }, (_, index) =>
      index % 100 === 0
        ? { hillId: BEN_NEVIS_ID, date: '2024' }
        : { hillId: BEN_LOMOND_ID, date: null },
    ),
  );
  expect(getFirstName(log)).toBe('Carn Mor Dearg');
});

test('an origin replaces the centroid', async () => {
  const log = await openLogFollowing('munros');
  await log.logAscents([{ hillId: BEN_NEVIS_ID }]);
  expect(getFirstName({ ...log, origin: getHill(BEN_LOMOND_ID) })).toBe('Ben Lomond');
});

test('the last hill of a list is offered, however far away it is', async () => {
  const log = await openLogFollowing('munros');
  const hillIds = getListHillIds('munros').filter((hillId) => hillId !== BEN_LOMOND_ID);
  await log.logAscents(hillIds.map((hillId) => ({ hillId })));
  expect(suggestNextHills(log).suggestions).toMatchObject([{ hill: { name: 'Ben Lomond' } }]);
});

test('with thousands of hills remaining, the nearest is offered', async () => {
  const log = await openLogFollowing('marilyns');
  expect(getFirstName({ ...log, origin: getHill(BEN_LOMOND_ID) })).toBe('Ben Lomond');
});

test('with no followed lists, a log of Munros and Wainwrights has only those main lists', async () => {
  const log = await openHillLog();
  const hillIds = ['munros', 'wainwrights'].flatMap((listId) =>
    getListHillIds(listId).slice(0, 30),
  );
  await log.logAscents(hillIds.map((hillId) => ({ hillId })));
  expect(selectMainListIds([], log.progress)).toEqual(['munros', 'wainwrights']);
});
