import fc from 'fast-check';
import { CloudError } from '../../../common/cloudError';
import { syncSequentially } from '../../../test/support/syncDevice';
import { createDevicePair, outings, UID } from '../../../test/support/syncFixtures';

const OTHER_UID = 'walker-b';
const PHOTO = Uint8Array.of(1, 2, 3);

const listIds = (device) => device.listFields(outings).map(({ id }) => id);

async function putWithPhoto({ database }, id) {
  await database.blobs.write(`${id}-photo`, PHOTO);
  await database.put(outings, { id, photoIds: [`${id}-photo`] });
}

/** A phone with one record in a signed-out account's partition and one saved since. */
async function createSignedOutDevice() {
  const { first: device } = await createDevicePair();
  await putWithPhoto(device, 'signed-in');
  await device.sync.activateAccount(null);
  await putWithPhoto(device, 'signed-out');
  return device;
}

beforeAll(() => jest.useFakeTimers());

test('signed-out records merge with the account at the first sign-in', async () => {
  const { first, second } = await createDevicePair({ uid: null });
  await putWithPhoto(first, 'offline');
  await putWithPhoto(second, 'account');
  await first.sync.activateAccount(UID);
  await syncSequentially(second, first, second);
  expect([first, second].map(listIds)).toEqual([
    ['account', 'offline'],
    ['account', 'offline'],
  ]);
});

test('a kill at any point of a later sign-in loses neither set of records', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(2200), async (stepCount) => {
      const device = await createSignedOutDevice();
      device.files.killAfter(stepCount);
      await Promise.allSettled([device.sync.activateAccount(UID)]);
      await device.restart();
      expect(listIds(device)).toEqual(['signed-in', 'signed-out']);
      expect(await device.database.blobs.read('signed-out-photo')).toEqual(PHOTO);
    }),
  ));

test('a sign-in that fails on a full disk leaves the signed-out records showing', async () => {
  const device = await createSignedOutDevice();
  device.files.setFreeBytes(0);
  await expect(device.sync.activateAccount(UID)).rejects.toMatchObject({ code: 'disk-full' });
  expect([device.sync.getUid(), listIds(device)]).toEqual([null, ['signed-out']]);
});

test('the next account neither sees nor uploads unsent records', async () => {
  const { server, first } = await createDevicePair();
  await putWithPhoto(first, 'private');
  await first.sync.activateAccount(null);
  await first.sync.activateAccount(OTHER_UID);
  await first.sync.syncNow();
  expect([listIds(first), server.documents.size]).toEqual([[], 0]);
});

test('records unsent at sign-out are sent at the next sign-in', async () => {
  const { first, second } = await createDevicePair();
  await putWithPhoto(first, 'unsent');
  await first.restart({ uid: OTHER_UID });
  await first.sync.activateAccount(UID);
  await syncSequentially(first, second);
  expect(listIds(second)).toEqual(['unsent']);
});

test.each(['outings', 'blobChunks'])(
  '%s that arrive after a change of account are discarded',
  async (name) => {
    const { first, second } = await createDevicePair();
    await putWithPhoto(second, 'private');
    await second.sync.syncNow();
    await first.syncThrough(async ({ argument }, respond) => {
      if ((argument.path ?? argument).includes(name)) {
        await first.sync.activateAccount(OTHER_UID);
      }
      return respond();
    });
    expect([listIds(first), await first.database.blobs.listIds()]).toEqual([[], []]);
  },
);

test('deleting the account erases its files from the phone', async () => {
  const { first } = await createDevicePair();
  await putWithPhoto(first, 'private');
  await first.sync.deleteAccount();
  expect(first.files.listAllPaths().filter((path) => path.startsWith('partitions/'))).toEqual([]);
});

test('a deletion that does not reach the server changes nothing', async () => {
  const { first } = await createDevicePair();
  await putWithPhoto(first, 'private');
  first.cloud.intercept = () => Promise.reject(new CloudError('offline'));
  await expect(first.sync.deleteAccount()).rejects.toMatchObject({ kind: 'offline' });
  expect([first.sync.getUid(), listIds(first)]).toEqual([UID, ['private']]);
});
