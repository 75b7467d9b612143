import { getJob } from '../../../account/sync/services/outbox';
import { createShapeRoute, SHAPES, walkCorners } from '../../../test/support/courseWalks';
import { startFollowing } from '../../../test/support/followingPhone';
import { openHillLog } from '../../../test/support/hillLog';
import { walks } from '../../services/collections';
import { mergeWalks } from '../../services/mergeWalks';
import { deleteWalk } from '../../services/walkEdits';
import { cachedLeaderboards, efforts } from './collections';
import { listPublicGhosts } from './ghosts';
import {
  addEffortWithdrawalHook,
  publicEffortJobs,
  publishEffort,
  storeLeaderboard,
  withdrawEffort,
} from './publicEfforts';

async function recordEffort({ isPublic }) {
  const { database, progress, recorder } = await startFollowing(createShapeRoute(SHAPES.straight));
  addEffortWithdrawalHook(database);
  await recorder.handleFixes(walkCorners(SHAPES.straight, { spacingM: 50 }));
  const walk = await recorder.finish();
  const [effort] = database.list(efforts);
  if (isPublic) {
    await publishEffort(database, { effort, displayName: 'Walker A' });
  }
  return { database, progress, walkId: walk.id, effort };
}

const getEffortJob = ({ database, effort }) => getJob(database, publicEffortJobs, effort.id);

const receiveWalkTombstone = ({ database, walkId }) =>
  database.transact((transaction) =>
    transaction.putStored(walks, { id: walkId, updatedAt: 1, deletedAt: 1, syncState: 'sent' }),
  );

test('an effort is private by default', async () => {
  expect(getEffortJob(await recordEffort({ isPublic: false }))).toBeNull();
});

test('publishing sends only a name, the line’s hash and the times', async () => {
  const { payload } = getEffortJob(await recordEffort({ isPublic: true }));
  expect(Object.keys(payload)).toEqual(['displayName', 'lineId', 'totalSeconds', 'splits']);
});

test.each([
  ['switching it off', ({ database, effort }) => withdrawEffort(database, effort.id)],
  ['removing the effort', ({ database, effort }) => database.remove(efforts, effort.id)],
  ['deleting the walk', deleteWalk],
  ['deleting the walk on another phone', receiveWalkTombstone],
])('a public effort is withdrawn by %s', async (title, withdraw) => {
  const context = await recordEffort({ isPublic: true });
  await withdraw(context);
  expect(getEffortJob(context)).toMatchObject({ isWithdrawal: true, state: 'queued' });
});

test('deleting the walk deletes its effort', async () => {
  const context = await recordEffort({ isPublic: false });
  await deleteWalk(context);
  expect(context.database.list(efforts)).toEqual([]);
});

test('an effort moves with its walk when that merges into another', async () => {
  const { database, progress, walkId } = await recordEffort({ isPublic: false });
  const duplicate = database.get(walks, walkId);
  const kept = await database.put(walks, { ...duplicate, id: 'kept', trackBlobId: 'other' });
  await mergeWalks({ database, progress, collections: [efforts], kept, duplicate });
  expect(database.list(efforts)).toMatchObject([{ walkId: 'kept' }]);
});

describe('a leaderboard', () => {
  const course = { lineId: 'line', lengthM: 300 };
  const createDocument = (id, splits) => ({
    id,
    data: { userId: id, displayName: 'Walker B', splits },
  });

  test('keeps only well-formed efforts of the right length', async () => {
    const { database } = await openHillLog();
    await storeLeaderboard(database, course, [
      createDocument('valid', [80, 160, 240]),
      createDocument('short', [80, 160]),
      createDocument('unordered', [80, 40, 240]),
      createDocument('text', [80, '160', 240]),
    ]);
    expect(database.get(cachedLeaderboards, 'line').efforts).toMatchObject([{ id: 'valid' }]);
  });

  test('drops an effort that has been withdrawn', async () => {
    const { database } = await openHillLog();
    await storeLeaderboard(database, course, [createDocument('valid', [80, 160, 240])]);
    await storeLeaderboard(database, course, []);
    expect(database.list(cachedLeaderboards)).toEqual([]);
  });

  test('lists neither the walker nor anyone they have blocked', () => {
    const publicEfforts = ['self', 'blocked', 'other'].map((id) => ({ id, userId: id }));
    const ghosts = listPublicGhosts({
      publicEfforts,
      lineId: 'line',
      uid: 'self',
      blockedIds: ['blocked'],
    });
    expect(ghosts).toMatchObject([{ id: 'other' }]);
  });
});
