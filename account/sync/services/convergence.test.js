import fc from 'fast-check';
import { CloudError } from '../../../common/cloudError';
import { decodeText, encodeText } from '../../../common/format/bytes';
import { createMemoryServer } from '../../../test/support/memoryCloud';
import { syncSequentially } from '../../../test/support/syncDevice';
import {
  createDevice,
  eraseUnownedBlobs,
  listServerChunkIds,
  outings,
  syncWithoutDownloads,
} from '../../../test/support/syncFixtures';

const RECORD_IDS = ['a', 'b'];

// Every edit adds a unique token to a record's notes or photos. A token may be lost only if a
// device that could see it deleted it.
const getTokens = (outing) => [...outing.notes.split(/\s+/).filter(Boolean), ...outing.photoIds];

async function addToken({ device, id, model }, createFields) {
  const token = `t${model.addedTokens.length}x`;
  const outing = device.database.get(outings, id) ?? { id, notes: '', photoIds: [] };
  await device.database.put(outings, { ...outing, ...(await createFields(outing, token)) });
  model.addedTokens.push(token);
}

const appendNote = (step) => addToken(step, ({ notes }, token) => ({ notes: `${notes} ${token}` }));

/** Syncs, passing the request at `step.faultIndex` to `handleRequest(respond)`. */
function syncWithFault({ device, faultIndex }, handleRequest) {
  let requestCount = 0;
  return device.syncThrough((request, respond) => {
    requestCount += 1;
    return requestCount === faultIndex + 1 ? handleRequest(respond) : respond();
  });
}

const ACTIONS = {
  appendNote,
  addPhoto: (step) =>
    addToken(step, async ({ photoIds }, token) => {
      await step.device.database.blobs.write(token, encodeText(token));
      return { photoIds: [...photoIds, token] };
    }),
  async removePhoto({ device, id, model }) {
    const [removedId, ...photoIds] = device.database.get(outings, id)?.photoIds ?? [];
    model.deletedTokens.add(removedId);
    await device.database.update(outings, id, { photoIds });
  },
  async remove({ device, id, model }) {
    const outing = device.database.get(outings, id);
    (outing ? getTokens(outing) : []).forEach((token) => model.deletedTokens.add(token));
    await device.database.remove(outings, id);
  },
  sync: ({ device }) => device.sync.syncNow(),
  syncWithoutDownloads: ({ device }) => syncWithoutDownloads(device),
  syncAnotherDuringRequest(step) {
    const otherDevice = step.devices.find((device) => device !== step.device);
    return syncWithFault(step, (respond) => otherDevice.sync.syncNow().then(respond));
  },
  syncTogether: ({ devices }) => Promise.all(devices.map((device) => device.sync.syncNow())),
  loseRequest: (step) => syncWithFault(step, () => Promise.reject(new CloudError('offline'))),
  loseResponse: (step) =>
    syncWithFault(step, (respond) => {
      respond();
      throw new CloudError('offline');
    }),
  editDuringRequest: (step) => syncWithFault(step, (respond) => appendNote(step).then(respond)),
  async killDuringSync({ device, faultIndex }) {
    device.files.killAfter(faultIndex * 170);
    await device.sync.syncNow();
    await device.restart();
    device.faults = [];
  },
};

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    deviceIndex: fc.nat(5),
    id: fc.constantFrom(...RECORD_IDS),
    faultIndex: fc.nat(6),
    clock: fc.constantFrom(1000, 1001, 4e12),
  }),
  { minLength: 10, maxLength: 50, size: 'max' },
);

/** Gives every device each record, and only the first device its photo. */
async function seedRecords({ devices, model }) {
  for (const id of RECORD_IDS) {
    await ACTIONS.addPhoto({ device: devices[0], id, model });
  }
  for (const device of devices) {
    await syncWithoutDownloads(device);
  }
}

async function runUntilSynced({ steps, deviceCount, isSeeded }) {
  let now = 1000;
  const server = createMemoryServer();
  const devices = await Promise.all(
    Array.from({ length: deviceCount }, () => createDevice(server, { getNow: () => now })),
  );
  const model = { addedTokens: [], deletedTokens: new Set() };
  if (isSeeded) {
    await seedRecords({ devices, model });
  }
  for (const step of steps) {
    now = step.clock;
    const device = devices[step.deviceIndex % deviceCount];
    await ACTIONS[step.action]({ ...step, device, devices, model });
  }
  await syncSequentially(...devices, ...devices);
  const keptTokens = model.addedTokens.filter((token) => !model.deletedTokens.has(token));
  return { server, devices, keptTokens, records: devices[0].listFields(outings) };
}

function assertForRandomHistories(checkOutcome) {
  const historyArbitrary = fc.record({
    steps: stepsArbitrary,
    deviceCount: fc.constantFrom(2, 3),
    isSeeded: fc.boolean(),
  });
  const property = fc.asyncProperty(historyArbitrary, async (history) =>
    checkOutcome(await runUntilSynced(history)),
  );
  return fc.assert(property, { numRuns: 60 });
}

beforeAll(() => jest.useFakeTimers());

describe('two or three devices with random edits, outages, restarts and clocks', () => {
  test('end with equal logs and nothing unsent', () =>
    assertForRandomHistories(({ devices, records }) => {
      for (const device of devices) {
        expect(device.listFields(outings)).toEqual(records);
        expect(device.faults).toEqual([]);
        expect(device.sync.getStatus()).toMatchObject({ waitingCount: 0, failures: [] });
      }
    }));

  test('keep every note and photo that none deleted', () =>
    assertForRandomHistories(({ records, keptTokens }) => {
      expect(records.flatMap(getTokens)).toEqual(expect.arrayContaining(keptTokens));
    }));

  test('each hold every blob of a live record', () =>
    assertForRandomHistories(async ({ devices, records }) => {
      const photoIds = records.flatMap(outings.getBlobIds);
      for (const { database } of devices) {
        const photos = await Promise.all(photoIds.map((id) => database.blobs.read(id)));
        expect(photos.map((bytes) => bytes && decodeText(bytes))).toEqual(photoIds);
      }
    }));

  test('leave exactly the blobs of live records on the server after the retention period', () =>
    assertForRandomHistories(({ server, records }) => {
      eraseUnownedBlobs(server);
      const expectedChunkIds = records.flatMap(outings.getBlobIds).map((id) => `${id}.0`);
      expect(listServerChunkIds(server)).toEqual(expectedChunkIds.sort());
    }));

  test('agree on deletions made after they have synced', () =>
    assertForRandomHistories(async ({ devices: [first, second] }) => {
      await Promise.all(RECORD_IDS.map((id) => second.database.remove(outings, id)));
      await syncSequentially(second, first);
      expect(first.listFields(outings)).toEqual([]);
    }));
});
