import { CloudError } from '../../common/cloudError';
import { createEmitter } from '../../common/emitter';
import { createDevicePair, outings, UID } from '../../test/support/syncFixtures';
import { createAuthentication } from './authentication';
import { createSession } from './session';

const createIdentity = (uid) => ({
  uid,
  email: `${uid}@example.com`,
  phoneNumber: null,
  isEmailVerified: true,
});
const WALKER_A = createIdentity(UID);
const WALKER_B = createIdentity('walker-b');
const RECORDING_MESSAGE = 'Finish the walk that you are recording';
const assertNotSharing = jest.fn();

let server;
let device;
let auth;
let session;
let authentication;
let isRecording;

/** An auth driver whose credentials are the identity itself. */
function createFakeAuth() {
  const emitter = createEmitter();
  const fakeAuth = { identity: null, subscribe: emitter.subscribe };
  async function setIdentity(identity) {
    fakeAuth.identity = identity;
    emitter.emit(identity);
    return identity;
  }
  return Object.assign(fakeAuth, {
    signInWithPassword: setIdentity,
    signOut: () => setIdentity(null),
  });
}

async function startApp() {
  const { database, sync, cloud } = device;
  auth = createFakeAuth();
  session = createSession({
    auth,
    database,
    sync,
    isRecording: () => isRecording,
    assertNotSharing,
    onError() {},
  });
  const drivers = { auth, cloud, network: { isOnline: () => true } };
  authentication = createAuthentication({ drivers, session, sync });
  await session.start();
}

function startLiveShare() {
  assertNotSharing.mockImplementation(() => {
    throw new Error('Live share is on.');
  });
}

const listIds = () => device.listFields(outings).map(({ id }) => id);
const listUploadedPaths = () =>
  [...server.documents.keys()].filter((path) => path.includes('outings'));

beforeEach(async () => {
  jest.useFakeTimers();
  isRecording = false;
  assertNotSharing.mockReset();
  ({ server, first: device } = await createDevicePair({ uid: null }));
  await startApp();
  await authentication.signInWithPassword(WALKER_A);
  await device.database.put(outings, { id: 'earlier' });
});

test('a password sign-in fails if the server cannot review the account', async () => {
  await authentication.signOut();
  device.cloud.intercept = () => Promise.reject(new CloudError('server'));
  await expect(authentication.signInWithPassword(WALKER_A)).rejects.toThrow('had a problem');
  expect(auth.identity).toBeNull();
});

describe('during a recording', () => {
  test.each(['signOut', 'deleteAccount'])('%s is refused and changes nothing', async (name) => {
    isRecording = true;
    await expect(authentication[name]()).rejects.toThrow(RECORDING_MESSAGE);
    expect([session.getUser().uid, listIds()]).toEqual([UID, ['earlier']]);
  });

  test('a signed-out walker can sign in', async () => {
    await authentication.signOut();
    isRecording = true;
    await authentication.signInWithPassword(WALKER_B);
    expect(session.getUser()).toMatchObject(WALKER_B);
  });
});

test.each(['signOut', 'deleteAccount'])('%s is refused during a live share', async (name) => {
  startLiveShare();
  await expect(authentication[name]()).rejects.toThrow('Live share is on');
});

describe('after Firebase revokes the session', () => {
  beforeEach(async () => {
    await auth.signOut();
    await jest.advanceTimersByTimeAsync(0);
    await device.database.put(outings, { id: 'later' });
  });

  test('the log stays open with no user', () => {
    expect([session.getUser(), listIds()]).toEqual([null, ['earlier', 'later']]);
  });

  test('the log is still open after a restart', async () => {
    await device.reopen();
    await startApp();
    expect([session.getUser(), listIds()]).toEqual([null, ['earlier', 'later']]);
  });

  test('sync is paused', async () => {
    await device.sync.syncNow();
    expect(device.sync.getStatus()).toMatchObject({ phase: 'paused', waitingCount: 2 });
  });

  test('the same account uploads what was added, even during a recording', async () => {
    isRecording = true;
    await authentication.signInWithPassword(WALKER_A);
    await device.sync.syncNow();
    expect(listUploadedPaths()).toContain(`users/${UID}/outings/later`);
  });

  test('another account neither sees nor uploads what was added', async () => {
    await authentication.signInWithPassword(WALKER_B);
    await device.sync.syncNow();
    expect([listIds(), listUploadedPaths()]).toEqual([[], []]);
  });

  test('another account is refused during a recording', async () => {
    isRecording = true;
    await expect(authentication.signInWithPassword(WALKER_B)).rejects.toThrow(RECORDING_MESSAGE);
    expect([auth.identity, listIds()]).toEqual([null, ['earlier', 'later']]);
  });

  test('signing out hides the log, even with a live share left on', async () => {
    startLiveShare();
    await authentication.signOut();
    expect(listIds()).toEqual([]);
  });
});
