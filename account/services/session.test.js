import { createDatabase } from '../../common/storage/database';
import { setPreference } from '../../common/storage/preferences';
import { createMemoryFiles } from '../../test/support/memoryFiles';
import { createSession, displayNamePreference } from './session';

const IDENTITY = {
  uid: 'walker-a',
  email: 'walker.a@example.com',
  phoneNumber: null,
  isEmailVerified: true,
};
const UNRESPONSIVE_AUTH = { subscribe: () => {} };

async function startSession({ files = createMemoryFiles(), auth = UNRESPONSIVE_AUTH } = {}) {
  const database = await createDatabase({ files }).open();
  const sync = { activateAccount: jest.fn() };
  const session = createSession({
    auth,
    database,
    sync,
    isRecording: () => false,
    assertNotSharing() {},
  });
  await session.start();
  return { session, sync, database, files };
}

async function startSignedInSession() {
  const started = await startSession();
  await started.session.applyIdentity(IDENTITY);
  return started;
}

test('a restart restores the user without waiting for Firebase', async () => {
  const { files } = await startSignedInSession();
  const { session, sync } = await startSession({ files });
  expect(session.getUser()).toEqual({ ...IDENTITY, displayName: 'Walker' });
  expect(sync.activateAccount.mock.calls).toEqual([['walker-a']]);
});

test('a restart after sign-out has no user', async () => {
  const { session, files } = await startSignedInSession();
  await session.applyIdentity(null);
  expect((await startSession({ files })).session.getUser()).toBeNull();
});

test('a build with no Firebase settings runs signed out', async () => {
  const { files } = await startSignedInSession();
  expect((await startSession({ files, auth: null })).session.getUser()).toBeNull();
});

test('there is no user while the records of another account are being opened', async () => {
  const { session, sync } = await startSignedInSession();
  sync.activateAccount.mockImplementation(session.getUser);
  await session.applyIdentity({ ...IDENTITY, uid: 'walker-b' });
  expect(sync.activateAccount).toHaveLastReturnedWith(null);
});

test('a sign-out that fails leaves the user signed in', async () => {
  const { session, sync } = await startSignedInSession();
  sync.activateAccount.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(session.applyIdentity(null)).rejects.toThrow('ENOSPC');
  expect(session.getUser()).toMatchObject(IDENTITY);
});

test('a token refresh notifies no listener', async () => {
  const { session } = await startSignedInSession();
  const listener = jest.fn();
  session.subscribe(listener);
  await session.applyIdentity({ ...IDENTITY });
  expect(listener).not.toHaveBeenCalled();
});

test('the user carries the normalized display name', async () => {
  const { session, database } = await startSignedInSession();
  await setPreference(database, displayNamePreference, '  Walker \n A ');
  expect(session.getUser().displayName).toBe('Walker A');
});
