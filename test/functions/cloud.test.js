import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { initializeApp } from 'firebase/app';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';
import { createSignedOutCloud, createTestUser, firestore, stack } from './support/backend';
import { listen } from '../../dev/backend/listen';
import { createEmulatedCloud } from '../../dev/drivers/emulatedCloud';
import { enforceRateLimit } from '../../functions/common/rateLimit';

describe('the cloud driver', () => {
  const servers = [];
  afterAll(() => servers.forEach((server) => server.close().closeAllConnections()));

  const respondWithStatus = (status) => (request, response) => response.writeHead(status).end('{}');

  async function createCloudServedBy(handleRequest) {
    const server = await listen(createServer(handleRequest), { host: stack.host, port: 0 });
    servers.push(server);
    const { port } = server.address();
    return createEmulatedCloud({
      app: initializeApp(stack.firebaseSettings, randomUUID()),
      network: { isOnline: () => true },
      stack: {
        host: stack.host,
        getPort: () => port,
        functionsUrl: `http://${stack.host}:${port}`,
      },
    });
  }

  test.each([
    {
      title: 'a dropped connection',
      kind: 'offline',
      handleRequest: (request) => request.socket.destroy(),
    },
    { title: 'a timeout', kind: 'offline', handleRequest: () => {}, options: { timeoutMs: 50 } },
    { title: 'HTTP 403', kind: 'refused', handleRequest: respondWithStatus(403) },
    { title: 'HTTP 503', kind: 'server', handleRequest: respondWithStatus(503) },
  ])('classes $title as $kind', async ({ kind, handleRequest, options }) => {
    const cloud = await createCloudServedBy(handleRequest);
    await expect(cloud.commit([{ path: 'a/b', data: {} }], options)).rejects.toMatchObject({
      kind,
    });
    await expect(cloud.call('name', {}, options)).rejects.toMatchObject({ kind });
  });

  test('does not report the empty cache of a listener that starts offline', async () => {
    const { app, cloud, uid } = await createTestUser();
    const path = `users/${uid}/ascents`;
    await firestore.doc(`${path}/a`).set({ hillId: '278' });
    await disableNetwork(getFirestore(app));
    const firstSnapshot = new Promise((resolve, reject) =>
      cloud.watchQuery({ path }, resolve, reject),
    );
    await cloud.queryDocuments({ path });
    await enableNetwork(getFirestore(app));
    expect(await firstSnapshot).toEqual([{ id: 'a', data: { hillId: '278' } }]);
  });
});

describe('the rate limiter', () => {
  const countUse = (key) => enforceRateLimit({ name: 'test', key, limit: 2, windowMs: 60_000 });

  async function createExhaustedKey() {
    const key = randomUUID();
    await countUse(key);
    await countUse(key);
    return key;
  }

  afterEach(() => jest.restoreAllMocks());

  test('refuses the use after the limit', async () => {
    await expect(countUse(await createExhaustedKey())).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
  });

  test('allows the key again after the window', async () => {
    const key = await createExhaustedKey();
    const windowEnd = Date.now() + 60_000;
    jest.spyOn(Date, 'now').mockReturnValue(windowEnd);
    await expect(countUse(key)).resolves.toBeUndefined();
  });
});

describe('recordCrash', () => {
  const REPORT = {
    name: 'TypeError',
    code: null,
    message: 'findHill is not a function',
    stack: ['at findHill (main.jsbundle:1:48213)'],
    isFatal: true,
    appVersion: '1.0.0',
    platform: 'ios 26',
    occurredAt: 1,
  };

  test('stores a report without its sender’s account', async () => {
    const id = randomUUID();
    await (await createTestUser()).cloud.call('recordCrash', { ...REPORT, id });
    const stored = await firestore.doc(`crashReports/${id}`).get();
    expect(stored.data()).toEqual({ ...REPORT, expiresAt: expect.anything() });
  });

  test.each([
    ['a position', { lat: 54.527 }],
    ['a number in its message', { message: 'No data at 54.527' }],
    ['too many frames', { stack: Array(31).fill('at f (a:1:1)') }],
  ])('refuses a report with %s', async (title, fields) => {
    const request = createSignedOutCloud().call('recordCrash', {
      ...REPORT,
      id: randomUUID(),
      ...fields,
    });
    await expect(request).rejects.toMatchObject({ kind: 'refused', code: 'invalid-argument' });
  });
});
