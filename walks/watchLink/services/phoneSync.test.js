import fc from 'fast-check';
import { DAY_MS } from '../../../common/format/dates';
import { DEFAULT_UNITS } from '../../../common/format/units';
import { getPreference, setPreference, unitsPreference } from '../../../common/storage/preferences';
import { ascents } from '../../../hills/services/collections';
import { getListHillIds } from '../../../hills/services/hillTable';
import {
  crossHill,
  FAIRFIELD_ID,
  getSampleTrack,
  START_TIME,
} from '../../../test/support/walkTracks';
import { openWatchPair } from '../../../test/support/watchDevices';
import { walks } from '../../services/collections';
import { quantisePoint, readWalkTrack } from '../../services/trackCodec';
import { saveTrack } from '../../services/trackedWalks';
import { deleteWalk } from '../../services/walkEdits';
import { pendingWalks, phoneProgress, watchStatusPreference } from './collections';
import { MAX_MESSAGE_LENGTH } from './protocol';

const SHORT_TRACK = crossHill(FAIRFIELD_ID, { startTime: START_TIME - DAY_MS });
// Irregular times compress badly, so this track spans several chunks.
const LONG_TRACK = getSampleTrack().map((point, index) => ({
  ...point,
  t: point.t + (index ** 3 % 1999),
}));
const LONG_TRACK_SUMMIT_COUNT = 9;

let pair;

beforeEach(async () => {
  jest.useFakeTimers();
  pair = await openWatchPair();
});
afterEach(() => jest.useRealTimers());

async function runSync() {
  const { phoneSync } = pair.watch;
  const syncing = phoneSync.requestSync();
  await jest.runAllTimersAsync();
  await syncing;
  return phoneSync.getState().result;
}

/** `rewrite(message)` returns the message to deliver, or null to drop it. */
function rewriteMessages(rewrite) {
  pair.transmit = (text, deliver) => {
    const message = rewrite(JSON.parse(text));
    return message && deliver(JSON.stringify(message));
  };
}

const restoreLink = () => rewriteMessages((message) => message);
const listPendingWalks = () => pair.watch.database.list(pendingWalks);
const listPhoneWalks = () => pair.phone.database.list(walks);

describe('sending walks', () => {
  test('stores a walk and its ascent on the phone with source=watch', async () => {
    const { id } = await pair.watch.recordWalk(SHORT_TRACK);
    expect(await runSync()).toBe('synced');
    expect(listPhoneWalks()).toMatchObject([{ id, source: 'watch' }]);
    expect(pair.phone.database.list(ascents)).toMatchObject([
      { hillId: FAIRFIELD_ID, walkId: id, source: 'watch' },
    ]);
  });

  test('deletes the track from the watch once the phone has stored it', async () => {
    await pair.watch.recordWalk(SHORT_TRACK);
    await runSync();
    expect(await pair.watch.database.blobs.listIds()).toEqual([]);
  });

  test.each([
    ['rejects', () => Promise.reject(new Error('No connected nodes found.'))],
    ['never settles', () => new Promise(() => {})],
  ])('keeps the walk across a restart when link.send %s', async (_, transmit) => {
    pair.transmit = transmit;
    await pair.watch.recordWalk(SHORT_TRACK);
    expect(await runSync()).toBe('unreachable');
    await pair.restartWatch();
    expect(listPendingWalks()).toHaveLength(1);
  });

  test('resumes an interrupted transfer at the first missing chunk', async () => {
    await pair.watch.recordWalk(LONG_TRACK);
    rewriteMessages((message) => (message.body.chunk?.index === 2 ? null : message));
    await runSync();
    const sentIndexes = [];
    rewriteMessages((message) => {
      sentIndexes.push(message.body.chunk?.index);
      return message;
    });
    await runSync();
    expect(sentIndexes.filter(Number.isInteger)).toEqual([0, 2]);
  });

  test('does not restore a walk that was deleted after its acknowledgement was lost', async () => {
    const { id } = await pair.watch.recordWalk(SHORT_TRACK);
    rewriteMessages((message) => (message.body.isStored ? null : message));
    await runSync();
    await deleteWalk({ ...pair.phone, walkId: id });
    await pair.restartPhone();
    restoreLink();
    expect(await runSync()).toBe('synced');
    expect(listPhoneWalks()).toEqual([]);
  });

  test('merges with the same walk recorded by the phone', async () => {
    const { database, progress } = pair.phone;
    await saveTrack({ database, progress, id: 'phone', source: 'gps', segments: [SHORT_TRACK] });
    await pair.watch.recordWalk(SHORT_TRACK);
    expect(await runSync()).toBe('synced');
    expect([listPhoneWalks().length, database.list(ascents).length]).toEqual([1, 1]);
  });

  test('keeps the walk until a phone with full storage has space', async () => {
    await pair.watch.recordWalk(SHORT_TRACK);
    pair.phone.files.setFreeBytes(0);
    expect(await runSync()).toBe('storage');
    pair.phone.files.restart();
    await runSync();
    expect(listPhoneWalks()).toHaveLength(1);
  });

  test('refuses a payload that fails its checksum', async () => {
    await pair.watch.recordWalk(SHORT_TRACK);
    pair.transmit = (text, deliver) => deliver(text.replace(/(walkId.*"data":")./, '$1_'));
    expect(await runSync()).toBe('invalid');
    expect([listPendingWalks().length, listPhoneWalks().length]).toEqual([1, 0]);
  });

  test('sends the walks queued behind an unreadable one', async () => {
    const damagedWalk = await pair.watch.recordWalk(LONG_TRACK);
    const intactWalk = await pair.watch.recordWalk(SHORT_TRACK);
    await pair.watch.database.blobs.write(damagedWalk.id, Uint8Array.of(1, 2, 3));
    await runSync();
    expect(listPhoneWalks()).toMatchObject([{ id: intactWalk.id }]);
    expect(listPendingWalks()).toMatchObject([{ id: damagedWalk.id }]);
  });

  test('sends a track whose record on the watch was lost', async () => {
    await pair.watch.recordWalk(SHORT_TRACK);
    await pair.watch.files.remove('device');
    await pair.restartWatch();
    await runSync();
    expect(listPhoneWalks()).toHaveLength(1);
  });

  test('reports a protocol version mismatch on both devices', async () => {
    rewriteMessages((message) => ({ ...message, version: 2 }));
    expect(await runSync()).toBe('version');
    expect(pair.phone.server.getState().problem).toBe('version');
  });
});

describe('settings and status', () => {
  test('copies changed units to the watch', async () => {
    const units = { ...DEFAULT_UNITS, distance: 'mi', height: 'ft' };
    await runSync();
    await setPreference(pair.phone.database, unitsPreference, units);
    await runSync();
    expect(getPreference(pair.watch.database, unitsPreference)).toEqual(units);
  });

  test('copies a large log in messages within MAX_MESSAGE_LENGTH', async () => {
    const hillIds = getListHillIds('humps');
    await pair.phone.logAscents(hillIds.map((hillId) => ({ hillId })));
    const transmit = jest.spyOn(pair, 'transmit');
    await runSync();
    expect(pair.watch.database.list(phoneProgress)[0].baggedHillIds).toEqual(hillIds.sort());
    const lengths = transmit.mock.calls.map(([text]) => text.length);
    expect(Math.max(...lengths)).toBeLessThan(MAX_MESSAGE_LENGTH);
  });

  test('makes one request when nothing has changed', async () => {
    await runSync();
    const handleMessage = jest.spyOn(pair.phone.server, 'handleMessage');
    await runSync();
    expect(handleMessage).toHaveBeenCalledTimes(1);
  });

  test('keeps the last status on the phone across a restart', async () => {
    await pair.watch.recorder.start();
    await runSync();
    await pair.restartPhone();
    const status = getPreference(pair.phone.database, watchStatusPreference);
    expect(status).toMatchObject({ isRecording: true, pendingWalkCount: 0 });
  });
});

describe('properties', () => {
  async function expectStoredOnce(tracks, expectedAscentCount) {
    const { database } = pair.phone;
    const storedTracks = await Promise.all(
      listPhoneWalks().map((walk) => readWalkTrack(database, walk)),
    );
    const expectedTracks = tracks.map((points) => [points.map(quantisePoint)]);
    expect(JSON.stringify(storedTracks)).toBe(JSON.stringify(expectedTracks));
    expect(database.list(ascents)).toHaveLength(expectedAscentCount);
    expect(listPendingWalks()).toEqual([]);
  }

  test('dropped, repeated and reordered messages lose and duplicate nothing', async () => {
    // Each message takes the next list of delays: none drops it, and several repeat it.
    const delayLists = fc.array(fc.array(fc.nat(9000), { maxLength: 3 }), {
      minLength: 20,
      maxLength: 60,
    });
    await fc.assert(
      fc.asyncProperty(delayLists, async ([...remainingDelays]) => {
        pair = await openWatchPair();
        await pair.watch.recordWalk(LONG_TRACK);
        await pair.watch.recordWalk(SHORT_TRACK);
        pair.transmit = (text, deliver) =>
          (remainingDelays.shift() ?? [0]).forEach((delayMs) => setTimeout(deliver, delayMs, text));
        let result;
        do {
          result = await runSync();
        } while (result === 'unreachable');
        await expectStoredOnce([LONG_TRACK, SHORT_TRACK], LONG_TRACK_SUMMIT_COUNT + 1);
      }),
      { numRuns: 30 },
    );
  });

  test('a kill during any write on either device loses and duplicates nothing', async () => {
    const stepCounts = fc.noBias(fc.record({ phone: fc.nat(1500), watch: fc.nat(800) }));
    await fc.assert(
      fc.asyncProperty(stepCounts, async ({ phone, watch }) => {
        pair = await openWatchPair();
        await pair.watch.recordWalk(SHORT_TRACK);
        pair.phone.files.killAfter(phone);
        pair.watch.files.killAfter(watch);
        await runSync();
        pair.phone.files.restart();
        pair.watch.files.restart();
        await Promise.all([pair.restartPhone(), pair.restartWatch()]);
        await runSync();
        await expectStoredOnce([SHORT_TRACK], 1);
      }),
      { numRuns: 40 },
    );
  });

  test('a malformed request stores nothing and does not break the next transfer', async () => {
    const chunk = fc.record({
      checksum: fc.integer(),
      chunkCount: fc.integer(),
      index: fc.integer(),
      data: fc.string(),
    });
    const request = fc.record({
      version: fc.constant(1),
      requestId: fc.constant('request'),
      type: fc.constantFrom('putStatus', 'getSettingsChunk', 'putWalkChunk', 'constructor'),
      body: fc.oneof(
        fc.jsonValue(),
        fc.record({ walkId: fc.constantFrom('walk', '../walk'), chunk }),
      ),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string(), fc.json(), request.map(JSON.stringify)),
        async (text) => {
          await pair.phone.server.handleMessage(text);
          expect(listPhoneWalks()).toEqual([]);
        },
      ),
    );
    await pair.watch.recordWalk(SHORT_TRACK);
    await runSync();
    await expectStoredOnce([SHORT_TRACK], 1);
  });
});
