import { firestore } from './support/backend';
import { startDueCatchUps } from '../../functions/activityLink/scanState';
import {
  hillWalksOnlyPreference,
  summitOffers,
} from '../../walks/activityLink/services/collections';
import { walks } from '../../walks/services/collections';
import { HELVELLYN_BLOCK } from '../support/activityService';
import {
  createLinkedWalker,
  resumePostponedJob,
  waitForPostponedJob,
} from './support/linkedWalker';

const HIKES = [
  { hikeId: 'catBells', ageDays: 300, description: 'Old words.' },
  { hikeId: 'penYFan', ageDays: 400 },
];

/** The daily window is used because a quarter hour could end during the test. */
async function startPostponedScan(dailyUsage) {
  const walker = await createLinkedWalker({ history: HIKES });
  await walker.runAthleteCommand('setUsage', { usage: [0, dailyUsage] });
  await walker.callOperation('startScan', { isCatchUp: false });
  return { walker, job: await waitForPostponedJob(walker) };
}

describe('a scan of a history whose hikes are on the second page', () => {
  let walker;
  let scan;
  let requests;

  beforeAll(async () => {
    const rides = Array.from({ length: 200 }, (_, index) => ({
      sport: 'Ride',
      ageDays: index + 1,
    }));
    walker = await createLinkedWalker({ history: [...rides, ...HIKES] });
    await walker.runScan();
    ({ scan } = await walker.getLink());
    ({ requests } = await walker.getAthlete());
  });

  test('imports the hikes and reports its progress', async () => {
    expect(await walker.listRecords(walks)).toHaveLength(2);
    expect(scan).toMatchObject({ listedCount: 202, checkedCount: 2, walkCount: 2, summitCount: 2 });
  });

  test('makes one request for each page and hike, and writes no description', () => {
    expect(requests).toEqual([
      ...Array(3).fill('GET /athlete/activities'),
      ...Array(2).fill('GET /activities/:id/streams'),
    ]);
  });

  test('leaves nothing for a second scan to check', async () => {
    await walker.runScan();
    expect((await walker.getLink()).scan).toMatchObject({ listedCount: 202, totalCount: 0 });
  });
});

test('a scan waits before it has spent the rate limit, and can be stopped', async () => {
  const { walker } = await startPostponedScan(697);
  expect((await walker.getLink()).scan).toMatchObject({ checkedCount: 1, totalCount: 2 });
  await walker.callOperation('stopScan');
  expect((await walker.getLink()).scan).toMatchObject({ isStopped: true, walkCount: 1 });
});

test('a scan resumes after a 429', async () => {
  const { walker, job } = await startPostponedScan(1000);
  expect((await walker.getAthlete()).requests).toHaveLength(1);
  await walker.runAthleteCommand('setUsage', { usage: [0, 0] });
  await resumePostponedJob(walker, job);
  expect(await walker.listRecords(walks)).toHaveLength(2);
});

test('a walk with no hills is skipped only while the walker asks for hill days', async () => {
  const walker = await createLinkedWalker({ history: [{ hikeId: 'fens', ageDays: 9 }] });
  const { collection, id } = hillWalksOnlyPreference;
  await walker.putRecord(collection, { id, value: true });
  await walker.runScan();
  expect(await walker.listRecords(walks)).toEqual([]);
  await walker.putRecord(collection, { id, value: false });
  await walker.runScan();
  expect(await walker.listRecords(walks)).toHaveLength(1);
});

describe('the daily catch-up after lost events', () => {
  let walker;

  beforeAll(async () => {
    walker = await createLinkedWalker({ history: HIKES });
    const deletedActivity = await walker.createActivity({ hikeId: 'penYFan' });
    await walker.runAthleteCommand('setFault', { fault: 'lostEvents' });
    await walker.deleteActivity(deletedActivity);
    await walker.createActivity();
    await firestore.doc(`activityLinks/${walker.uid}`).update({ nextCatchUpAt: 0 });
    await walker.waitForJobs(startDueCatchUps());
  });

  test('imports the missed hike and none from before the link', async () => {
    const linkedWalks = (await walker.listRecords(walks)).filter((walk) => walk.externalActivityId);
    expect(linkedWalks).toMatchObject([{ name: 'Helvellyn from Glenridding' }]);
  });

  test('writes the missed hike’s description', async () => {
    expect((await walker.getAthlete()).activities[0].description).toBe(HELVELLYN_BLOCK);
  });

  test('finds the missed deletion', async () => {
    expect(await walker.listRecords(summitOffers)).toMatchObject([{ reason: 'activityRemoved' }]);
  });
});
