import { ascents } from '../../hills/services/collections';
import { createMemoryServer } from '../../test/support/memoryCloud';
import { createWalkPhone, syncWalkPhones } from '../../test/support/walkPhones';
import { crossHill, FAIRFIELD_ID } from '../../test/support/walkTracks';
import { walks } from './collections';
import { saveTrack } from './trackedWalks';
import { deleteWalk, saveWalk } from './walkEdits';
import { getWalkSummits } from './walkSummits';

let loggingPhone;
let trackingPhone;
let trackedWalk;

const logByHand = (date = trackedWalk.date) =>
  saveWalk({ ...loggingPhone, walkId: 'logged', fields: { date }, hillIds: [FAIRFIELD_ID] });

const listAscentValues = (field) =>
  [loggingPhone, trackingPhone].map(({ database }) =>
    database.list(ascents).map((ascent) => ascent[field]),
  );

beforeEach(async () => {
  const server = createMemoryServer();
  loggingPhone = await createWalkPhone(server);
  trackingPhone = await createWalkPhone(server);
  const { database, progress } = trackingPhone;
  const segments = [crossHill(FAIRFIELD_ID)];
  trackedWalk = await saveTrack({ database, progress, id: 'tracked', source: 'gps', segments });
});

describe.each([
  ['the logging phone syncs first', () => syncWalkPhones([loggingPhone, trackingPhone])],
  ['the tracking phone syncs first', () => syncWalkPhones([trackingPhone, loggingPhone])],
  [
    'both sync at once',
    () => syncWalkPhones([loggingPhone, trackingPhone], { isConcurrent: true }),
  ],
])('a summit logged on one phone and tracked on another, when %s', (_, syncPhones) => {
  beforeEach(() => logByHand());

  test('has one ascent', async () => {
    await syncPhones();
    expect(listAscentValues('walkId')).toEqual([['logged'], ['logged']]);
  });

  test('stays on both walks', async () => {
    await syncPhones();
    const { database, progress } = trackingPhone;
    expect(database.list(walks).map((walk) => getWalkSummits(progress, walk).length)).toEqual([
      1, 1,
    ]);
  });

  test('keeps the notes of the tracked ascent', async () => {
    await trackingPhone.database.update(ascents, `tracked.${FAIRFIELD_ID}`, { notes: 'Icy' });
    await syncPhones();
    expect(listAscentValues('notes')).toEqual([['Icy'], ['Icy']]);
  });

  test.each([
    ['logged', 'tracked'],
    ['tracked', 'logged'],
  ])('stays bagged when the %s walk is deleted', async (walkId, remainingId) => {
    await syncPhones();
    await deleteWalk({ ...loggingPhone, walkId });
    await syncPhones();
    expect(listAscentValues('walkId')).toEqual([[remainingId], [remainingId]]);
  });
});

test('the summit stays bagged if the entry is deleted before its phone has seen the merge', async () => {
  await logByHand();
  await loggingPhone.syncAndMerge();
  await trackingPhone.syncAndMerge();
  await deleteWalk({ ...loggingPhone, walkId: 'logged' });
  await syncWalkPhones([loggingPhone, trackingPhone]);
  expect(listAscentValues('walkId')).toEqual([['tracked'], ['tracked']]);
});

test('a repeat that is logged after the track has synced is kept', async () => {
  await syncWalkPhones([trackingPhone, loggingPhone]);
  await logByHand();
  await syncWalkPhones([loggingPhone, trackingPhone]);
  expect(trackingPhone.database.list(ascents)).toHaveLength(2);
});

test('an ascent on another day is kept', async () => {
  await logByHand('2019-05-03');
  await syncWalkPhones([loggingPhone, trackingPhone]);
  expect(trackingPhone.database.list(ascents)).toHaveLength(2);
});
