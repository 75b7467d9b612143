import fc from 'fast-check';
import { CloudError } from '../../../common/cloudError';
import { decodeText, encodeText } from '../../../common/format/bytes';
import { syncSequentially } from '../../../test/support/syncDevice';
import { createDevicePair, outings, UID } from '../../../test/support/syncFixtures';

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
    deviceIndex: fc.nat(1),
    id: fc.constantFrom('a', 'b'),
    faultIndex: fc.nat(6),
    clock: fc.constantFrom(1000, 1001, 4e12),
  }),
  { minLength: 10, maxLength: 50, size: 'max' },
);

async function runUntilSynced(steps) {
  let now = 1000;
  const options = { getNow: () => now };
  const { server, first, second } = await createDevicePair(options, options);
  const devices = [first, second];
  const model = { addedTokens: [], deletedTokens: new Set() };
  for (const step of steps) {
    now = step.clock;
    await ACTIONS[step.action]({ ...step, device: devices[step.deviceIndex], devices, model });
  }
  await syncSequentially(first, second, first);
  const keptTokens = model.addedTokens.filter((token) => !model.deletedTokens.has(token));
  return { server, first, second, keptTokens };
}

function assertForRandomHistories(checkOutcome) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) =>
    checkOutcome(await runUntilSynced(steps)),
  );
  return fc.assert(property, { numRuns: 60 });
}

beforeAll(() => jest.useFakeTimers());

describe('two devices with random edits, outages, restarts and clocks', () => {
  test('end with equal logs and nothing unsent', () =>
    assertForRandomHistories(({ first, second }) => {
      expect(first.listFields(outings)).toEqual(second.listFields(outings));
      for (const device of [first, second]) {
        expect(device.faults).toEqual([]);
        expect(device.sync.getStatus()).toMatchObject({ waitingCount: 0, failures: [] });
      }
    }));

  test('keep every note and photo that neither deleted', () =>
    assertForRandomHistories(async ({ first, second, keptTokens }) => {
      const records = first.listFields(outings);
      expect(records.flatMap(getTokens)).toEqual(expect.arrayContaining(keptTokens));
      const photoIds = records.flatMap(outings.getBlobIds).filter((id) => keptTokens.includes(id));
      for (const { database } of [first, second]) {
        const photos = await Promise.all(photoIds.map((id) => database.blobs.read(id)));
        expect(photos.map((bytes) => bytes && decodeText(bytes))).toEqual(photoIds);
      }
    }));

  test('agree on deletions made after they have synced', () =>
    assertForRandomHistories(async ({ server, first, second }) => {
      const photoIds = first.listFields(outings).flatMap(outings.getBlobIds);
      await Promise.all(['a', 'b'].map((id) => second.database.remove(outings, id)));
      await syncSequentially(second, first);
      expect(first.listFields(outings)).toEqual([]);
      expect(photoIds.filter((id) => server.getDocument(`users/${UID}/blobs/${id}`))).toEqual([]);
    }));
});
