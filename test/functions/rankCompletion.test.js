import { getHeadPath, getRecordPath } from '../../account/sync/services/documents';
import { parseRecordFields } from '../../common/storage/defineCollection';
import { ascents } from '../../hills/services/collections';
import { getListHillIds } from '../../hills/services/hillTable';
import { deleteCompletions } from '../support/deleteCompletions';
import { createSignedOutCloud, createTestUser, firestore } from './support/backend';

const listId = 'irish-county-tops';
const HILL_IDS = getListHillIds(listId);

function storeAscents({ uid }, hillIds, fields) {
  const batch = firestore.batch();
  for (const hillId of hillIds) {
    const ascent = parseRecordFields(ascents, { id: hillId, hillId, source: 'manual', date: null });
    batch.set(firestore.doc(getRecordPath(uid, ascents, hillId)), { ...ascent, ...fields });
  }
  return batch
    .set(firestore.doc(getHeadPath(uid)), { collectionTimes: { ascents: new Date() } })
    .commit();
}

async function createWalker(date, hillIds = HILL_IDS) {
  const walker = await createTestUser();
  await storeAscents(walker, hillIds, { date });
  return walker;
}

const requestStanding = async ({ cloud }) =>
  (await cloud.call('rankCompletion', { listId })).standing;
const requestRanks = async (walkers) =>
  (await Promise.all(walkers.map(requestStanding))).map(({ rank }) => rank);

async function completeInOrder(dates) {
  const walkers = await Promise.all(dates.map((date) => createWalker(date)));
  for (const walker of walkers) {
    await requestStanding(walker);
  }
  return walkers;
}

beforeEach(() => deleteCompletions(listId));

test('an earlier date that arrives late ranks first', async () => {
  expect(
    await requestRanks(await completeInOrder(['2020-05-01', '2022-05-01', '2011-05-01'])),
  ).toEqual([2, 3, 1]);
});

test('ties keep their order of arrival after a later check', async () => {
  const walkers = await completeInOrder(Array(3).fill('2020-05-01'));
  await storeAscents(walkers[0], ['278'], { date: '2021-01-01' });
  await requestStanding(walkers[0]);
  expect(await requestRanks(walkers)).toEqual([1, 2, 3]);
});

test('an undated completion ranks on the day it was recorded', async () => {
  expect(await requestRanks(await completeInOrder([null, '2022-05-01']))).toEqual([2, 1]);
});

test('repeated calls record one completion', async () => {
  const walker = await createWalker('2020-05-01');
  await requestRanks([walker, walker]);
  expect(await requestStanding(walker)).toEqual({ rank: 1, totalCount: 1 });
});

test('simultaneous completions get distinct ranks', async () => {
  const walkers = await Promise.all(Array.from({ length: 4 }, () => createWalker('2020-05-01')));
  expect((await requestRanks(walkers)).sort()).toEqual([1, 2, 3, 4]);
});

test('a list with one hill missing is not ranked', async () => {
  expect(await requestStanding(await createWalker('2020-05-01', HILL_IDS.slice(1)))).toBeNull();
});

test('a deleted ascent does not count', async () => {
  const walker = await createWalker('2020-05-01');
  await storeAscents(walker, [HILL_IDS[0]], { deletedAt: 1 });
  expect(await requestStanding(walker)).toBeNull();
});

test('a recorded completion outlives its ascents', async () => {
  const [walker] = await completeInOrder(['2020-05-01']);
  await storeAscents(walker, HILL_IDS, { deletedAt: 1 });
  expect(await requestStanding(walker)).toEqual({ rank: 1, totalCount: 1 });
});

test('a corrected date moves the rank', async () => {
  const walkers = await completeInOrder(['2020-05-01', '2022-05-01']);
  await storeAscents(walkers[1], HILL_IDS, { date: '2012-05-01' });
  expect(await requestStanding(walkers[1])).toEqual({ rank: 1, totalCount: 2 });
});

test('an unknown list is refused', async () => {
  const { cloud } = await createTestUser();
  await expect(cloud.call('rankCompletion', { listId: 'alps' })).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

test('a signed-out caller is refused', async () => {
  await expect(requestStanding({ cloud: createSignedOutCloud() })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
