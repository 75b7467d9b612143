import fc from 'fast-check';
import { parseRecordFields } from '../../../common/storage/defineCollection';
import { ascents, badges } from '../../../hills/services/collections';
import { getListHillIds } from '../../../hills/services/hillTable';
import { openHillLog } from '../../../test/support/hillLog';
import { walks } from '../../../walks/services/collections';
import { getDayAtIndex } from '../calendar';
import { awardBadges } from './awardBadges';
import { describeCelebration } from './celebration';
import { watchAchievements } from './watchAchievements';

const BADGE_ID = 'elevation.1609';
const EARNING_WALK = { id: 'walk', source: 'manual', date: '2021-05-03', ascentM: 1700 };
const ROUND = getListHillIds('welsh-3000s').map((hillId) => ({
  id: hillId,
  hillId,
  source: 'manual',
  date: '2020-06-01',
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openWatchedLog() {
  const log = await openHillLog();
  const { database } = log;
  const onCelebrate = jest.fn();
  watchAchievements({ database, onCelebrate, onError: (error) => Promise.reject(error) });

  async function commitAndAward(stageWrites) {
    await database.transact(stageWrites);
    await jest.runAllTimersAsync();
  }
  const saveWalk = (fields) =>
    commitAndAward((transaction) => transaction.put(walks, { ...EARNING_WALK, ...fields }));
  return {
    ...log,
    onCelebrate,
    commitAndAward,
    saveWalk,
    getBadge: () => database.get(badges, BADGE_ID),
  };
}

test('a save does not wait for its badges', async () => {
  const { database, waitForWrites, getBadge } = await openWatchedLog();
  await database.put(walks, EARNING_WALK);
  await waitForWrites();
  expect(getBadge()).toBeNull();
});

test('a badge is celebrated once', async () => {
  const { saveWalk, onCelebrate } = await openWatchedLog();
  await saveWalk();
  await saveWalk({ id: 'later', date: '2022-05-03' });
  expect(onCelebrate.mock.calls).toEqual([[[BADGE_ID]]]);
});

test('an older walk that is imported later takes over the date', async () => {
  const { saveWalk, getBadge } = await openWatchedLog();
  await saveWalk();
  await saveWalk({ id: 'older', date: '2015-08-09' });
  expect(getBadge()).toMatchObject({ earnedOn: '2015-08-09', walkId: 'older' });
});

test('correcting the date of the walk corrects the badge', async () => {
  const { saveWalk, getBadge } = await openWatchedLog();
  await saveWalk();
  await saveWalk({ date: '2022-05-03' });
  expect(getBadge().earnedOn).toBe('2022-05-03');
});

test('a badge outlives its walk', async () => {
  const { saveWalk, commitAndAward, getBadge } = await openWatchedLog();
  await saveWalk();
  await commitAndAward((transaction) => transaction.remove(walks, EARNING_WALK.id));
  expect(getBadge().earnedOn).toBe(EARNING_WALK.date);
});

test('an import of many commits has one celebration, milestones included', async () => {
  const { database, logAscents, saveWalk, onCelebrate } = await openWatchedLog();
  for (const ascent of ROUND) {
    await logAscents([ascent]);
    await jest.advanceTimersByTimeAsync(300);
  }
  await saveWalk();
  expect(onCelebrate.mock.calls).toEqual([[database.list(badges).map((badge) => badge.id)]]);
});

test('ascents that arrive by sync earn badges with no celebration', async () => {
  const { database, commitAndAward, onCelebrate } = await openWatchedLog();
  const metadata = { updatedAt: 1, deletedAt: null, revision: 1, syncState: 'sent' };
  await commitAndAward((transaction) =>
    ROUND.forEach((ascent) =>
      transaction.putStored(ascents, { ...parseRecordFields(ascents, ascent), ...metadata }),
    ),
  );
  expect(database.get(badges, 'hidden.bigRound')).not.toBeNull();
  expect(onCelebrate).not.toHaveBeenCalled();
});

test('start-up awards a missed badge with no celebration', async () => {
  const { database, onCelebrate, getBadge } = await openWatchedLog();
  await database.put(walks, EARNING_WALK);
  await database.open();
  await jest.runAllTimersAsync();
  expect(getBadge()).not.toBeNull();
  expect(onCelebrate).not.toHaveBeenCalled();
});

test('a badge restored from a backup is not celebrated', async () => {
  const { commitAndAward, onCelebrate } = await openWatchedLog();
  await commitAndAward((transaction) => {
    transaction.put(walks, EARNING_WALK);
    transaction.put(badges, {
      id: BADGE_ID,
      kind: 'elevation',
      threshold: 1609,
      earnedOn: EARNING_WALK.date,
      earnedAt: 1,
    });
  });
  expect(onCelebrate).not.toHaveBeenCalled();
});

test('a completion leads its celebration', async () => {
  const { database, logAscents, saveWalk } = await openWatchedLog();
  await logAscents(ROUND);
  await saveWalk();
  expect(describeCelebration(database.list(badges), []).rule.name).toBe('Welsh 3000s complete');
});

test('badges and their dates do not depend on the order in which walks arrive', async () => {
  async function awardInOrder(walkRecords) {
    const { database } = await openHillLog();
    for (const walk of walkRecords) {
      await database.put(walks, walk);
      await awardBadges(database);
    }
    return Object.fromEntries(database.list(badges).map((badge) => [badge.id, badge.earnedOn]));
  }
  const walkArbitrary = fc.record({
    id: fc.uuid(),
    source: fc.constant('manual'),
    date: fc.option(fc.integer({ min: 18_000, max: 18_080 }).map(getDayAtIndex)),
    distanceM: fc.nat(50_000),
    ascentM: fc.nat(3000),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(walkArbitrary, { selector: (walk) => walk.id }),
      async (walkRecords) => {
        expect(await awardInOrder([...walkRecords].reverse())).toEqual(
          await awardInOrder(walkRecords),
        );
      },
    ),
    { numRuns: 30 },
  );
});
