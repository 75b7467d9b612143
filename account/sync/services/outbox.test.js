import { CloudError } from '../../../common/cloudError';
import { createDevicePair, UID } from '../../../test/support/syncFixtures';
import { createOnce, defineJobKind, getJob, queueJob, queueWithdrawal } from './outbox';

let kind;
let device;

beforeEach(async () => {
  jest.useFakeTimers();
  kind = defineJobKind({ name: 'report', label: 'Report', send: jest.fn(), withdraw: jest.fn() });
  ({ first: device } = await createDevicePair({ jobKinds: [kind] }));
});

const queueReport = (id = 'a') =>
  device.database.transact((transaction) => queueJob(transaction, kind, id, { note: 'Snow' }));
const withdrawReport = () =>
  device.database.transact((transaction) => queueWithdrawal(transaction, kind, 'a'));
const getState = (id = 'a') => getJob(device.database, kind, id)?.state;

test('a job survives a restart and is sent once', async () => {
  await queueReport();
  await device.restart();
  await device.sync.syncNow();
  await device.sync.syncNow();
  expect(kind.send.mock.calls).toMatchObject([[{ id: 'a', uid: UID, payload: { note: 'Snow' } }]]);
});

test('a job queued while signed out waits for sign-in', async () => {
  await device.sync.activateAccount(null);
  await queueReport();
  await device.sync.syncNow();
  expect(getState()).toBe('queued');
  await device.sync.activateAccount(UID);
  await device.sync.syncNow();
  expect(getState()).toBe('sent');
});

test('the next account does not send the previous account’s job', async () => {
  await queueReport();
  await device.sync.activateAccount('walker-b');
  await device.sync.syncNow();
  expect(kind.send).not.toHaveBeenCalled();
});

test('a refused job does not hold back the next one', async () => {
  kind.send.mockRejectedValueOnce(new CloudError('refused'));
  await queueReport('a');
  await queueReport('b');
  await device.sync.syncNow();
  expect([getState('a'), getState('b')]).toEqual(['failed', 'sent']);
});

test('a job whose token could not be refreshed stays queued', async () => {
  kind.send.mockRejectedValueOnce(new CloudError('refused', { code: 'unauthenticated' }));
  await queueReport();
  await device.sync.syncNow();
  expect(getState()).toBe('queued');
});

test('a failed job is sent again only on request', async () => {
  kind.send.mockRejectedValueOnce(new CloudError('refused'));
  await queueReport();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(getState()).toBe('failed');
  await device.sync.retryJob(kind, 'a');
  await jest.advanceTimersByTimeAsync(1000);
  expect(getState()).toBe('sent');
});

test('a withdrawal queued during the send still runs', async () => {
  kind.send.mockImplementationOnce(withdrawReport);
  await queueReport();
  await jest.advanceTimersByTimeAsync(1000);
  expect(kind.withdraw).toHaveBeenCalledTimes(1);
});

describe('createOnce, when refused', () => {
  const tryCreate = (existing) =>
    createOnce(
      {
        commit: () => Promise.reject(new CloudError('refused')),
        getDocument: async () => existing,
      },
      [{ path: 'reports/a', data: { userId: UID } }],
    );

  test('succeeds if an earlier attempt created the document', () =>
    expect(tryCreate({ userId: UID })).resolves.toBeUndefined());

  test.each([null, { userId: 'walker-b' }])('fails if the stored document is %j', (existing) =>
    expect(tryCreate(existing)).rejects.toMatchObject({ kind: 'refused' }),
  );
});
