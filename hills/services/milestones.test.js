import { openHillLog, rethrowError } from '../../test/support/hillLog';
import { syncSequentially } from '../../test/support/syncDevice';
import { createDevicePair } from '../../test/support/syncFixtures';
import { ascents, badges } from './collections';
import { getListHills } from './hillTable';
import {
  getMilestoneBadge,
  getNextMilestone,
  previewListGains,
  watchMilestones,
} from './milestones';
import { createProgress } from './progress';

const LIST_ID = 'welsh-3000s';
const ALL_ASCENTS = getListHills(LIST_ID).map((hill, index) => ({
  hillId: hill.id,
  date: `${2001 + index}-05-01`,
}));

async function openLogWith(ascentCount) {
  const log = await openHillLog();
  const records = await log.logAscents(ALL_ASCENTS.slice(0, ascentCount));
  return {
    ...log,
    records,
    getBadge: (threshold) => getMilestoneBadge(log.database, LIST_ID, threshold),
  };
}

describe.each([
  [25, 4],
  [50, 8],
  [75, 12],
  [100, 15],
])('the %i%% milestone of 15 hills', (threshold, requiredCount) => {
  test('is not awarded one hill short', async () => {
    expect((await openLogWith(requiredCount - 1)).getBadge(threshold)).toBeNull();
  });

  test('is dated by the ascent that reaches it', async () => {
    expect((await openLogWith(requiredCount)).getBadge(threshold).earnedOn).toBe(
      `${2000 + requiredCount}-05-01`,
    );
  });
});

test('a repeat ascent does not award a milestone again', async () => {
  const { logAscents, getBadge } = await openLogWith(4);
  const badge = getBadge(25);
  await logAscents([ALL_ASCENTS[0]]);
  expect(getBadge(25)).toBe(badge);
});

test('an older ascent that arrives late moves the date', async () => {
  const { logAscents, getBadge } = await openLogWith(4);
  await logAscents([{ ...ALL_ASCENTS[4], date: '1999' }]);
  expect(getBadge(25).earnedOn).toBe('2003-05-01');
});

test('a milestone that two offline phones reach has the earlier date once both have synced', async () => {
  const options = { collections: [ascents, badges], collectionsPulledFirst: [badges] };
  const { first, second } = await createDevicePair(options, options);
  async function reachMilestone({ database }, date) {
    watchMilestones({ database, progress: createProgress(database), onError: rethrowError });
    for (const { hillId } of ALL_ASCENTS.slice(0, 4)) {
      await database.put(ascents, { id: `${date}.${hillId}`, hillId, date, source: 'manual' });
    }
  }
  await reachMilestone(first, '2020-05-01');
  await reachMilestone(second, '2010-05-01');
  await syncSequentially(first, second, second);
  expect(getMilestoneBadge(second.database, LIST_ID, 25).earnedOn).toBe('2010-05-01');
});

test('a completion stays when an ascent is deleted', async () => {
  const { database, records, waitForWrites, getBadge } = await openLogWith(15);
  await database.remove(ascents, records[0].id);
  await waitForWrites();
  expect(getBadge(100)).toMatchObject({ kind: 'completion', earnedOn: '2015-05-01' });
});

test('the next milestone counts the hills still needed', async () => {
  const { database, progress } = await openLogWith(5);
  expect(getNextMilestone(database, progress.getListProgress(LIST_ID))).toEqual({
    threshold: 50,
    remainingCount: 3,
  });
});

test('a preview shows that a list would be completed', async () => {
  const { progress } = await openLogWith(14);
  const gains = previewListGains(
    progress,
    ALL_ASCENTS.map((ascent) => ascent.hillId),
  );
  expect(gains.filter((gain) => gain.isCompleting)).toMatchObject([
    { list: { id: LIST_ID }, gainedCount: 1 },
  ]);
});
