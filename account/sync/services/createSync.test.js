import * as v from 'valibot';
import { CloudError } from '../../../common/cloudError';
import { defineCollection } from '../../../common/storage/defineCollection';
import { dropAcknowledgement, syncSequentially } from '../../../test/support/syncDevice';
import { createDevicePair, OUTING_FIELDS, outings } from '../../../test/support/syncFixtures';

let first;
let second;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ first, second } = await createDevicePair());
  await first.database.put(outings, { id: 'a', name: 'Skiddaw', notes: 'Windy.' });
  await syncSequentially(first, second, first);
});

const getOuting = (device, id = 'a') => device.database.get(outings, id);
const editOuting = (device, fields) => device.database.update(outings, 'a', fields);
const failCommits =
  (kind, isAffected = () => true) =>
  ({ method, argument }, respond) =>
    method === 'commit' && argument.some(isAffected)
      ? Promise.reject(new CloudError(kind))
      : respond();

function putOutings(device, count) {
  return device.database.transact((transaction) => {
    for (let index = 0; index < count; index += 1) {
      transaction.put(outings, { id: `bulk${index}` });
    }
  });
}

describe('conflicts', () => {
  test('edits to different fields are both kept', async () => {
    await editOuting(first, { name: 'Skiddaw by Ullock Pike' });
    await editOuting(second, { season: 'winter' });
    await syncSequentially(first, second, first);
    expect(getOuting(first)).toMatchObject({ name: 'Skiddaw by Ullock Pike', season: 'winter' });
  });

  test.each(['deletion', 'edit'])(
    'an edit outlives a deletion when the %s arrives first',
    async (earlier) => {
      await first.database.remove(outings, 'a');
      await editOuting(second, { season: 'winter' });
      await syncSequentially(earlier === 'deletion' ? first : second, second, first);
      expect(getOuting(first)).toMatchObject({ name: 'Skiddaw', season: 'winter' });
    },
  );

  test('of two records with the same derived id, the first to sync is kept', async () => {
    await first.database.put(outings, { id: 'derived', name: 'first' });
    await second.database.put(outings, { id: 'derived', name: 'second' });
    await syncSequentially(first, second);
    expect(getOuting(second, 'derived')).toMatchObject({ name: 'first', revision: 1 });
  });
});

describe('a lost acknowledgement', () => {
  test('does not overwrite a later edit from another device', async () => {
    await editOuting(first, { name: 'earlier' });
    await first.syncThrough(dropAcknowledgement);
    await second.sync.syncNow();
    await editOuting(second, { name: 'later' });
    await syncSequentially(second, first);
    expect(getOuting(first).name).toBe('later');
  });

  test('does not undo a later deletion on another device', async () => {
    await editOuting(first, { name: 'edited' });
    await first.syncThrough(dropAcknowledgement);
    await second.sync.syncNow();
    await second.database.remove(outings, 'a');
    await syncSequentially(second, first);
    expect(getOuting(first)).toBeNull();
  });

  test('does not undo a later deletion on the same device', async () => {
    await editOuting(first, { name: 'edited' });
    await first.syncThrough(dropAcknowledgement);
    await first.database.remove(outings, 'a');
    await syncSequentially(first, second);
    expect(getOuting(second)).toBeNull();
  });
});

describe('failures', () => {
  test.each([
    ['offline', 10, 'queued'],
    ['server', 2, 'queued'],
    ['server', 3, 'failed'],
    ['refused', 1, 'failed'],
  ])('after %s errors × %i a record is %s', async (kind, errorCount, expectedState) => {
    await editOuting(first, { name: 'edited' });
    for (let attempt = 0; attempt < errorCount; attempt += 1) {
      await first.syncThrough(failCommits(kind));
    }
    expect(getOuting(first).syncState).toBe(expectedState);
  });

  test('one refused record does not hold back the rest of its batch', async () => {
    await putOutings(first, 40);
    await first.syncThrough(failCommits('refused', ({ path }) => path.endsWith('/bulk17')));
    expect(first.sync.getStatus()).toMatchObject({
      waitingCount: 0,
      failures: [{ key: 'outings/bulk17' }],
    });
  });

  test('a retry sends a failed record', async () => {
    await editOuting(first, { name: 'edited' });
    await first.syncThrough(failCommits('refused'));
    await first.sync.retryFailures();
    await syncSequentially(first, second);
    expect(getOuting(second).name).toBe('edited');
  });

  test('an edit is retried automatically after an outage', async () => {
    await editOuting(first, { name: 'edited' });
    await first.syncThrough(failCommits('offline'));
    await jest.advanceTimersByTimeAsync(2000);
    expect(getOuting(first).syncState).toBe('sent');
  });

  test('an empty snapshot and a listener error remove nothing', async () => {
    const [listener] = first.cloud.listeners;
    listener.onData(null);
    listener.onError(new CloudError('refused'));
    await first.syncThrough(({ method }) => (method === 'getDocument' ? null : []));
    expect(getOuting(first).name).toBe('Skiddaw');
  });
});

describe('reading', () => {
  test('after a restart only changed records are read', async () => {
    await putOutings(first, 600);
    await syncSequentially(first, second);
    await editOuting(first, { name: 'edited' });
    await first.sync.syncNow();
    await second.restart();
    const readIds = [];
    await second.syncThrough(({ method }, respond) => {
      const response = respond();
      readIds.push(...(method === 'queryDocuments' ? response.map(({ id }) => id) : []));
      return response;
    });
    expect(readIds).toEqual(['a']);
  });

  test('a record that cannot sync yet stays on its device', async () => {
    await first.database.put(outings, { id: 'b', name: 'draft' });
    await syncSequentially(first, second);
    expect(getOuting(second, 'b')).toBeNull();
  });
});

describe('records from a newer version', () => {
  const newerOutings = defineCollection({
    name: 'outings',
    fields: { ...OUTING_FIELDS, season: v.string(), companion: v.optional(v.string(), '') },
  });
  const updateApp = (device) =>
    device.restart({ appVersion: '2.0.0', collections: [newerOutings] });

  beforeEach(() => updateApp(second));

  test('keep their unknown fields through an edit by the older version', async () => {
    await second.database.update(newerOutings, 'a', { companion: 'dog' });
    await syncSequentially(second, first);
    await editOuting(first, { name: 'edited' });
    await syncSequentially(first, second);
    expect(getOuting(second)).toMatchObject({ name: 'edited', companion: 'dog' });
  });

  test('are skipped if unreadable, until the app is updated', async () => {
    await second.database.put(newerOutings, { id: 'b', season: 'autumn' });
    await syncSequentially(second, first);
    expect([getOuting(first, 'b'), first.sync.getStatus().needsAppUpdate]).toEqual([null, true]);
    await updateApp(first);
    await first.sync.syncNow();
    expect(getOuting(first, 'b').season).toBe('autumn');
  });
});

test('an interrupted blob upload resumes at the next chunk', async () => {
  await first.database.blobs.write('photo', new Uint8Array(600_000));
  await editOuting(first, { photoIds: ['photo'] });
  await first.syncThrough(failCommits('offline', ({ path }) => path.endsWith('photo.1')));
  await first.syncThrough(failCommits('refused', ({ path }) => path.endsWith('photo.0')));
  expect(await second.sync.readBlob('photo')).toHaveLength(600_000);
});

describe('a collection in collectionsPulledFirst', () => {
  const awards = defineCollection({ name: 'awards', fields: {} });

  /** Syncs, and resolves to the names of the collections in the order in which they changed. */
  async function recordSyncOrder({ database, sync }) {
    const names = [];
    database.subscribe(({ changes }) => names.push(changes[0].collection.name));
    await sync.syncNow();
    return names.filter((name) => [outings.name, awards.name].includes(name));
  }

  beforeEach(async () => {
    const options = { collections: [outings, awards], collectionsPulledFirst: [awards] };
    ({ first, second } = await createDevicePair(options, options));
    await first.database.put(awards, { id: 'award' });
    await first.database.put(outings, { id: 'outing' });
  });

  test('keeps its position in a push', async () => {
    expect(await recordSyncOrder(first)).toEqual(['outings', 'awards']);
  });

  test('comes first in a pull', async () => {
    await first.sync.syncNow();
    expect(await recordSyncOrder(second)).toEqual(['awards', 'outings']);
  });
});
