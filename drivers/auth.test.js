import { deleteApp, getApp, initializeApp } from 'firebase/app';
import { createMemoryFiles } from '../test/support/memoryFiles';
import createAuthDriver, { initializePhoneAuth } from './auth';

const CREDENTIALS = { email: 'walker.a@example.com', password: 'trig-point' };
const ACCOUNT = { localId: 'walker-a', email: CREDENTIALS.email };
const TOKENS = {
  idToken: `e30.${btoa('{"iat":1,"exp":3601}')}.`,
  refreshToken: 'refresh',
  expiresIn: '3600',
};

const startDriver = (files) =>
  createAuthDriver(initializePhoneAuth(initializeApp({ apiKey: 'key' }), files));

function mockResponses(body, { ok = true } = {}) {
  global.fetch = jest.fn().mockResolvedValue({ ok, json: async () => body });
}

// The SDK leaves its 60-second request timer running when fetch rejects.
jest.useFakeTimers();
afterEach(() => deleteApp(getApp()));

test('the user survives a restart with no signal', async () => {
  const files = createMemoryFiles();
  mockResponses({ ...ACCOUNT, ...TOKENS, users: [ACCOUNT] });
  await startDriver(files).signInWithPassword(CREDENTIALS);
  await deleteApp(getApp());
  global.fetch.mockRejectedValue(new TypeError('Network request failed'));

  const identity = await new Promise(startDriver(files).subscribe);

  expect(identity).toEqual({
    uid: 'walker-a',
    email: CREDENTIALS.email,
    phoneNumber: null,
    isEmailVerified: false,
  });
});

test('a wrong password has a message for the walker', async () => {
  mockResponses({ error: { message: 'INVALID_LOGIN_CREDENTIALS' } }, { ok: false });
  const signIn = startDriver(createMemoryFiles()).signInWithPassword(CREDENTIALS);
  await expect(signIn).rejects.toThrow('do not match an account');
});
