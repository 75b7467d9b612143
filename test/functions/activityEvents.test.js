import { firestore, FUNCTIONS_URL } from './support/backend';
import { WEBHOOK_SECRET } from '../../dev/servers/activityLink/control';
import { SAMPLE_HIKES } from '../../dev/servers/activityLink/sampleHikes';
import { readBlob } from '../../functions/common/syncedRecords';
import { ascents } from '../../hills/services/collections';
import {
  descriptionsPreference,
  summitOffers,
} from '../../walks/activityLink/services/collections';
import { analyseTrack } from '../../walks/services/analyseTrack';
import { walks } from '../../walks/services/collections';
import { decodeTrack } from '../../walks/services/trackCodec';
import {
  CATSTYE_CAM_ID,
  createAthlete,
  HELVELLYN_BLOCK,
  HELVELLYN_ID,
  runCommand,
} from '../support/activityService';
import { addTimes, crossHill, START_TIME } from '../support/walkTracks';
import {
  createLinkedWalker,
  resumePostponedJob,
  waitForPostponedJob,
} from './support/linkedWalker';

const WEBHOOK_URL = `${FUNCTIONS_URL}/activityCallback/webhook`;

const sendEvent = (walker, activityId, aspect) =>
  runCommand('sendEvent', {
    object_type: activityId ? 'activity' : 'athlete',
    object_id: Number(activityId ?? walker.athleteId),
    owner_id: Number(walker.athleteId),
    aspect_type: aspect,
    updates: activityId ? {} : { authorized: 'false' },
  });

const listHillIds = async (walker) =>
  (await walker.listRecords(ascents)).map((ascent) => ascent.hillId).sort();

const getDescription = async (walker) => (await walker.getAthlete()).activities[0].description;

const toStreams = (points) => ({
  latlng: points.map(({ lat, lon }) => [lat, lon]),
  time: points.map(({ t }) => Math.round((t - START_TIME) / 1000)),
  altitude: points.map(({ eleM }) => eleM),
});

describe('the webhook', () => {
  test.each([
    [WEBHOOK_SECRET, WEBHOOK_SECRET, 200],
    [WEBHOOK_SECRET, 'guess', 403],
    ['guess', WEBHOOK_SECRET, 404],
  ])('answers a handshake at /%s with token %s with %d', async (path, token, expectedStatus) => {
    const query = `hub.mode=subscribe&hub.challenge=1&hub.verify_token=${token}`;
    expect((await fetch(`${WEBHOOK_URL}/${path}?${query}`)).status).toBe(expectedStatus);
  });

  test('refuses a malformed event', async () => {
    const response = await fetch(`${WEBHOOK_URL}/${WEBHOOK_SECRET}`, { method: 'POST', body: '1' });
    expect(response.status).toBe(400);
  });
});

describe('a finished hike', () => {
  let walker;
  let activity;
  let importRequests;

  beforeAll(async () => {
    walker = await createLinkedWalker();
    activity = await walker.createActivity({ description: 'Windy.', startedAt: START_TIME });
    importRequests = (await walker.getAthlete()).requests;
  });

  const expectOnlyTheHike = async () =>
    expect(await walker.listRecords(walks)).toMatchObject([{ externalActivityId: activity.id }]);

  test('becomes a private walk with its track', async () => {
    const [walk] = await walker.listRecords(walks);
    expect(walk).toMatchObject({ name: activity.name, date: '2020-06-01', isPublic: false });
    const [points] = await decodeTrack(await readBlob(walker.uid, walk.trackBlobId));
    expect(points[0].t).toBe(START_TIME);
  });

  test('bags its summits', async () => {
    expect(await listHillIds(walker)).toEqual([HELVELLYN_ID, CATSTYE_CAM_ID]);
  });

  test('marks its ascents with the writer id by which a phone recognises an import', async () => {
    const [{ editIds }] = await walker.listRecords(ascents);
    expect(editIds).toEqual([expect.stringMatching(/^server:/)]);
  });

  test('gains the block under the walker’s text', async () => {
    expect(await getDescription(walker)).toBe(`Windy.\n\n${HELVELLYN_BLOCK}`);
  });

  test('costs three requests', () => expect(importRequests).toHaveLength(3));

  test('survives a forged deletion', async () => {
    await walker.waitForJobs(sendEvent(walker, activity.id, 'delete'));
    await expectOnlyTheHike();
  });

  test('survives a forged revocation', async () => {
    await walker.waitForJobs(sendEvent(walker, null, 'update'));
    await expectOnlyTheHike();
  });

  test('is not joined by another athlete’s activity, which is a 404 with no body', async () => {
    const athleteId = await createAthlete();
    const { id } = await runCommand('createActivity', { athleteId, hikeId: 'catBells' });
    await walker.waitForJobs(sendEvent(walker, id, 'create'));
    await expectOnlyTheHike();
  });

  test('is not joined by a ride', async () => {
    await walker.createActivity({ hikeId: 'catBells', sport: 'Ride', startedAt: 1e12 });
    await expectOnlyTheHike();
  });
});

test('repeated, simultaneous and out-of-order events give one walk, refresh and block', async () => {
  const walker = await createLinkedWalker({ history: [{ hikeId: 'helvellyn' }] });
  const [{ id }] = (await walker.getAthlete()).activities;
  await walker.runAthleteCommand('expireAccessToken');
  await firestore.doc(`activityTokens/${walker.uid}`).update({ expiresAt: 0 });
  await Promise.all([sendEvent(walker, id, 'update'), sendEvent(walker, id, 'create')]);
  await walker.waitForJobs(sendEvent(walker, id, 'create'));

  expect(await walker.listRecords(walks)).toHaveLength(1);
  expect(await getDescription(walker)).toBe(HELVELLYN_BLOCK);
  const { requests } = await walker.getAthlete();
  expect(requests.filter((request) => !request.startsWith('GET'))).toEqual([
    'POST /oauth/token',
    'PUT /activities/:id',
  ]);
});

test('an expired token is refreshed after a 401, and a wrong client secret unlinks nobody', async () => {
  const walker = await createLinkedWalker();
  await walker.runAthleteCommand('expireAccessToken');
  await walker.runAthleteCommand('setFault', { fault: 'wrongClientSecret' });
  await walker.runAthleteCommand('createActivity', { hikeId: 'catBells' });
  const job = await waitForPostponedJob(walker);
  await walker.runAthleteCommand('setFault', { fault: null });
  await resumePostponedJob(walker, job);
  expect(await walker.listRecords(walks)).toHaveLength(1);
});

test('a 429 between the import and the description is resumed', async () => {
  const walker = await createLinkedWalker();
  await walker.runAthleteCommand('setUsage', { usage: [0, 998] });
  await walker.runAthleteCommand('createActivity', { hikeId: 'helvellyn' });
  const job = await waitForPostponedJob(walker);
  expect(await getDescription(walker)).toBeNull();
  await walker.runAthleteCommand('setUsage', { usage: [0, 0] });
  await resumePostponedJob(walker, job);
  expect(await getDescription(walker)).toBe(HELVELLYN_BLOCK);
});

test('streams with nulls still bag the summit', async () => {
  const walker = await createLinkedWalker();
  const streams = toStreams(crossHill(HELVELLYN_ID));
  streams.latlng[0] = streams.time[1] = streams.altitude[2] = streams.latlng[17] = null;
  await walker.createActivity({ hikeId: null, streams });
  expect(await listHillIds(walker)).toEqual([HELVELLYN_ID]);
});

test.each([
  ['a near miss', toStreams(crossHill(HELVELLYN_ID, { northM: -100 })), [HELVELLYN_ID]],
  ['an activity with no track', undefined, []],
])('%s is a walk that bags nothing', async (_, streams, offeredHillIds) => {
  const walker = await createLinkedWalker();
  await walker.createActivity({ hikeId: null, streams });
  expect(await walker.listRecords(walks)).toMatchObject([{ offeredHillIds }]);
  expect(await listHillIds(walker)).toEqual([]);
});

describe('a walk that was partly recorded in the app', () => {
  let walker;
  let activity;

  const listSummitTimes = async () =>
    (await walker.listRecords(ascents)).map((ascent) => ascent.reachedAt);

  beforeAll(async () => {
    walker = await createLinkedWalker();
    const { summary } = await analyseTrack([
      addTimes(SAMPLE_HIKES.helvellyn.buildPoints()).slice(0, 300),
    ]);
    await walker.putRecord(walks, { ...summary, id: 'own', source: 'gps', trackBlobId: 'track' });
    activity = await walker.createActivity({ startedAt: START_TIME });
  });

  test('gains its summits and is not doubled', async () => {
    expect(await walker.listRecords(walks)).toMatchObject([
      { id: 'own', externalActivityId: null, trackBlobId: 'track' },
    ]);
    expect(await walker.countBlobChunks()).toBe(0);
    expect(await getDescription(walker)).toBe(HELVELLYN_BLOCK);
  });

  test('gains no summit times', async () => {
    expect(await listSummitTimes()).toEqual([null, null]);
  });

  test('loses a summit time from an earlier version when the activity is deleted', async () => {
    const [ascent] = await walker.listRecords(ascents);
    await walker.putRecord(ascents, { ...ascent, reachedAt: START_TIME });
    await walker.deleteActivity(activity);
    expect(await listSummitTimes()).toEqual([null, null]);
  });
});

test('a walk deleted in the app does not come back', async () => {
  const walker = await createLinkedWalker();
  const activity = await walker.createActivity();
  await walker.removeRecord(walks, (await walker.listRecords(walks))[0].id);
  await sendEvent(walker, activity.id, 'create');
  await walker.updateActivity(activity, { name: 'Renamed' });
  expect(await walker.listRecords(walks)).toEqual([]);
});

test('a new title renames the walk until the walker names it', async () => {
  const walker = await createLinkedWalker();
  const activity = await walker.createActivity({ hikeId: 'fens' });
  await walker.updateActivity(activity, { name: 'Renamed' });
  const [walk] = await walker.listRecords(walks);
  expect(walk.name).toBe('Renamed');
  await walker.putRecord(walks, { ...walk, name: 'My name' });
  await walker.updateActivity(activity, { name: 'Renamed again' });
  expect(await walker.listRecords(walks)).toMatchObject([{ name: 'My name' }]);
});

test('deleting an activity keeps the walker’s notes, with no offer to answer', async () => {
  const walker = await createLinkedWalker();
  const activity = await walker.createActivity({ hikeId: 'fens' });
  await walker.putRecord(walks, { ...(await walker.listRecords(walks))[0], notes: 'Saw an owl.' });
  await walker.deleteActivity(activity);
  expect(await walker.listRecords(walks)).toMatchObject([
    { notes: 'Saw an owl.', trackBlobId: null },
  ]);
  expect(await walker.listRecords(summitOffers)).toEqual([]);
});

test('a second upload of one outing replaces the first only when that is deleted', async () => {
  const walker = await createLinkedWalker();
  const first = await walker.createActivity({ startedAt: START_TIME });
  const second = await walker.createActivity({ startedAt: START_TIME + 30_000 });
  expect(await walker.listRecords(walks)).toMatchObject([{ externalActivityId: first.id }]);
  await walker.deleteActivity(first);
  expect(await walker.listRecords(walks)).toMatchObject([{ externalActivityId: second.id }]);
  expect(await listHillIds(walker)).toEqual([HELVELLYN_ID, CATSTYE_CAM_ID]);
});

test('descriptions can be switched off', async () => {
  const walker = await createLinkedWalker();
  const { collection, id } = descriptionsPreference;
  await walker.putRecord(collection, { id, value: false });
  await walker.createActivity({ description: 'Windy.' });
  expect(await getDescription(walker)).toBe('Windy.');
});

test('without the write scope a hike is imported and no description is attempted', async () => {
  const walker = await createLinkedWalker({ untickedScopes: ['activity:write'] });
  await walker.createActivity();
  expect(await walker.listRecords(walks)).toHaveLength(1);
  expect((await walker.getAthlete()).requests).not.toContain('PUT /activities/:id');
});
