import { createSignedOutCloud, firestore, FUNCTIONS_URL } from './support/backend';
import { ascents } from '../../hills/services/collections';
import { activityImports, summitOffers } from '../../walks/activityLink/services/collections';
import { walks } from '../../walks/services/collections';
import { createAthlete } from '../support/activityService';
import { createSyncDevice } from '../support/syncDevice';
import {
  createLinkedWalker,
  createWalker,
  resumePostponedJob,
  waitForPostponedJob,
} from './support/linkedWalker';
import { requestProof } from './support/signIn';

async function expectUnlinked(walker) {
  expect(await walker.getLink()).toBeUndefined();
  expect(await walker.getTokens()).toBeUndefined();
  expect((await walker.getAthlete()).isAuthorized).toBe(false);
}

describe('connecting', () => {
  let walker;
  let otherWalker;

  beforeAll(async () => {
    walker = await createLinkedWalker();
    otherWalker = await createWalker();
  });

  const expectRefusal = (caller, consent) =>
    expect(caller.callOperation('finishLink', consent)).rejects.toThrow(/has expired/);

  test('a free account can read its link, which holds no token', async () => {
    const link = await walker.cloud.getDocument(`activityLinks/${walker.uid}`);
    expect(link).toMatchObject({ athleteName: 'Athlete C', canReadPrivate: true });
    expect(JSON.stringify(link)).not.toMatch(/token/i);
  });

  test('a state works once', async () => {
    const consent = await walker.requestConsent();
    await walker.callOperation('finishLink', consent);
    await expectRefusal(walker, consent);
  });

  test('a state does not work for another user', async () =>
    expectRefusal(otherWalker, await walker.requestConsent()));

  test('a state does not work without its ticket', async () =>
    expectRefusal(walker, { ...(await walker.requestConsent()), ticket: 'guess' }));

  test('a state expires', async () => {
    const consent = await walker.requestConsent();
    const requests = firestore.collection('activityLinkRequests').where('userId', '==', walker.uid);
    const { docs } = await requests.get();
    await Promise.all(docs.map(({ ref }) => ref.update({ expiresAt: new Date(0) })));
    await expectRefusal(walker, consent);
  });

  test('the callback does not redirect for an unknown state', async () => {
    const url = `${FUNCTIONS_URL}/activityCallback/consent?state=unknown&code=1`;
    expect((await fetch(url, { redirect: 'manual' })).status).toBe(400);
  });

  test('an unlisted return URL is refused', () =>
    expect(
      walker.callOperation('startLink', { returnUrl: 'other://consent' }),
    ).rejects.toMatchObject({ code: 'invalid-argument' }));

  test('declining returns the error to the app', async () => {
    expect(await otherWalker.requestConsent({ decision: 'deny' })).toEqual({
      state: expect.any(String),
      error: 'access_denied',
    });
  });

  test('a grant with no read scope is refused with the reason', () =>
    expect(
      otherWalker.connect({ untickedScopes: ['activity:read', 'activity:read_all'] }),
    ).rejects.toThrow(/view your activities/));

  test('a second athlete does not replace the first', async () => {
    await expect(walker.connect({ athleteId: await createAthlete() })).rejects.toThrow(
      /Disconnect/,
    );
    expect((await walker.getLink()).athleteId).toBe(walker.athleteId);
  });

  test('an athlete cannot join a second account, and the first link still works', async () => {
    await expect(otherWalker.connect({ athleteId: walker.athleteId })).rejects.toThrow(
      /another Fellmark account/,
    );
    await walker.createActivity();
    expect(await walker.listRecords(walks)).toHaveLength(1);
  });
});

describe('disconnecting', () => {
  let walker;

  beforeAll(async () => {
    walker = await createLinkedWalker();
    await walker.createActivity();
    await walker.createActivity({ hikeId: 'fens', ageDays: 1 });
    await walker.disconnect();
  });

  test('revokes access and removes the link', () => expectUnlinked(walker));

  test('keeps only the date of the walk that has summits', async () => {
    expect(await walker.listRecords(walks)).toMatchObject([
      {
        date: expect.any(String),
        source: 'manual',
        name: '',
        outline: '',
        externalActivityId: null,
        trackBlobId: null,
        startedAt: null,
        distanceM: null,
      },
    ]);
  });

  test('removes the tracks and import records', async () => {
    expect(await walker.countBlobChunks()).toBe(0);
    expect(await walker.listRecords(activityImports)).toEqual([]);
  });

  test('leaves the summits ticked and offers them to the walker', async () => {
    const expectedAscent = { source: 'manual', reachedAt: null };
    expect(await walker.listRecords(ascents)).toMatchObject([expectedAscent, expectedAscent]);
    expect(await walker.listRecords(summitOffers)).toMatchObject([{ reason: 'disconnected' }]);
  });
});

describe('a track that a phone has released', () => {
  const BYTES = Uint8Array.of(1, 2, 3);
  let walker;
  let activity;
  let phone;
  let walkId;

  async function listServerBlobIds() {
    const { docs } = await firestore.collection(`users/${walker.uid}/blobs`).get();
    return docs.map(({ id }) => id);
  }

  beforeEach(async () => {
    walker = await createLinkedWalker();
    activity = await walker.createActivity({ hikeId: 'fens' });
    phone = await createSyncDevice({ ...walker, collections: [walks] });
    await phone.sync.syncNow();
    walkId = phone.database.list(walks)[0].id;
  });

  test('by deleting its walk is erased on disconnecting, unlike the walker’s photo', async () => {
    await phone.database.blobs.write('photo', BYTES);
    await phone.database.update(walks, walkId, { photoBlobIds: ['photo'] });
    await phone.sync.syncNow();
    await phone.database.remove(walks, walkId);
    await phone.sync.syncNow();
    await walker.disconnect();
    expect(await listServerBlobIds()).toEqual(['photo']);
  });

  test('for the walker’s own track is erased when its activity is deleted', async () => {
    await phone.database.blobs.write('ownTrack', BYTES);
    await phone.database.update(walks, walkId, {
      trackBlobId: 'ownTrack',
      externalActivityId: null,
    });
    await phone.sync.syncNow();
    await walker.deleteActivity(activity);
    expect(await listServerBlobIds()).toEqual(['ownTrack']);
  });
});

describe('a scan after connecting again', () => {
  let walker;

  beforeAll(async () => {
    walker = await createLinkedWalker();
    await walker.createActivity({ hikeId: 'fens', ageDays: 1 });
    await walker.removeRecord(walks, (await walker.listRecords(walks))[0].id);
    await walker.createActivity();
    await walker.disconnect();
    await walker.connect();
    await walker.runScan();
  });

  test('restores the kept walk’s track, and not the walk that was deleted in the app', async () => {
    expect(await walker.listRecords(walks)).toMatchObject([
      { name: 'Helvellyn from Glenridding', trackBlobId: expect.any(String) },
    ]);
  });

  test('doubles no summit and withdraws the offer', async () => {
    expect(await walker.listRecords(ascents)).toHaveLength(2);
    expect(await walker.listRecords(summitOffers)).toEqual([]);
  });
});

test('revoking access on the service removes its data', async () => {
  const walker = await createLinkedWalker();
  await walker.createActivity();
  await walker.waitForJobs(walker.runAthleteCommand('revokeAccess'));
  await expectUnlinked(walker);
  expect(await walker.listRecords(walks)).toMatchObject([{ externalActivityId: null }]);
});

test('a revocation that meets an outage is retried after the link has gone', async () => {
  const walker = await createLinkedWalker();
  await walker.runAthleteCommand('setFault', { fault: 'outage' });
  await walker.callOperation('disconnect');
  const job = await waitForPostponedJob(walker);
  expect(await walker.getLink()).toBeUndefined();
  await walker.runAthleteCommand('setFault', { fault: null });
  await resumePostponedJob(walker, job);
  await expectUnlinked(walker);
});

test('deleting the account revokes and removes the link', async () => {
  const walker = await createLinkedWalker({ emailVerified: true });
  await walker.cloud.call('deleteAccount');
  await expectUnlinked(walker);
});

test('the owner of an address who claims its account removes the registrant’s link', async () => {
  const registrant = await createLinkedWalker();
  const proof = await requestProof(registrant.email);
  await registrant.waitForJobs(
    createSignedOutCloud().call('signIn', { operation: 'verifyCode', ...proof }),
  );
  await expectUnlinked(registrant);
});
