import fc from 'fast-check';
import { splitIntoChunks } from '../../../common/arrays';
import { HOUR_MS } from '../../../common/format/dates';
import { createMemoryFiles } from '../../../test/support/memoryFiles';
import { crossHill, FAIRFIELD_ID, getSampleTrack } from '../../../test/support/walkTracks';
import { analyseTrack } from '../../services/analyseTrack';
import { createRecorder } from './recorder';

const FIXES = crossHill(FAIRFIELD_ID, { spacingM: 25.1 });

async function openRecorder({ files = createMemoryFiles(), permission = 'granted' } = {}) {
  const dependencies = {
    files,
    location: {
      requestPermission: async () => permission,
      startTracking: jest.fn().mockResolvedValue(),
      stopTracking: jest.fn().mockResolvedValue(),
    },
    createId: () => 'walk-1',
    saveRecording: jest.fn(async ({ walkId }) => ({ id: walkId })),
    onError: jest.fn(),
  };
  const recorder = createRecorder(dependencies);
  await recorder.restore();
  return { ...dependencies, recorder };
}

async function startRecording(fixes = [], options = {}) {
  const context = await openRecorder();
  await context.recorder.start(options);
  await context.recorder.handleFixes(fixes);
  return context;
}

const getRestoredState = async (files) => (await openRecorder({ files })).recorder.getState();

test('does not start without permission', async () => {
  const { recorder } = await openRecorder({ permission: 'denied' });
  await expect(recorder.start()).rejects.toMatchObject({ code: 'location-denied' });
});

test('adds nothing for ground covered while paused', async () => {
  const { recorder } = await startRecording(FIXES.slice(0, 3));
  await recorder.pause();
  await recorder.handleFixes(FIXES.slice(3, -3));
  await recorder.resume();
  await recorder.handleFixes(FIXES.slice(-3));
  expect(recorder.getState()).toMatchObject({
    distanceM: expect.closeTo(100, 0),
    durationS: 80,
    summits: [],
  });
});

test('keeps the position moving while paused', async () => {
  const { recorder } = await startRecording();
  await recorder.pause();
  await recorder.handleFixes(FIXES);
  expect(recorder.getState().position).toBe(FIXES.at(-1));
});

test('drops inaccurate fixes', async () => {
  const { recorder } = await startRecording(FIXES.map((fix) => ({ ...fix, accuracyM: 800 })));
  expect(recorder.getState()).toMatchObject({ pointCount: 0, position: null });
});

test('treats hours with no fix as a pause', async () => {
  const laterFixes = FIXES.slice(-3).map((fix) => ({ ...fix, t: fix.t + 5 * HOUR_MS }));
  const { recorder } = await startRecording([...FIXES.slice(0, 3), ...laterFixes]);
  expect(recorder.getState().durationS).toBe(80);
});

test('announces a summit once', async () => {
  const { recorder } = await startRecording();
  const announced = [];
  recorder.subscribeToFixes(({ newSummits }) => announced.push(...newSummits));
  await Promise.all(FIXES.map((fix) => recorder.handleFixes([fix])));
  expect(announced).toMatchObject([{ hillId: FAIRFIELD_ID }]);
});

test('waits for a listener, and reports its failure without rejecting', async () => {
  const { recorder, onError } = await startRecording();
  const error = new Error('Listener failed.');
  recorder.subscribeToFixes(() => new Promise((resolve, reject) => setTimeout(reject, 0, error)));
  await recorder.handleFixes(FIXES);
  expect(onError).toHaveBeenCalledWith(error);
});

test('agrees with an import of the same fixes, however they are batched or disturbed', async () => {
  const track = getSampleTrack();
  const indexes = fc.uniqueArray(fc.integer({ min: 1, max: track.length - 2 }), { maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(indexes, fc.integer({ min: 5, max: 500 }), async (wildIndexes, batchSize) => {
      const fixes = track.map((fix, index) =>
        wildIndexes.includes(index) ? { ...fix, lat: fix.lat + 0.02 } : fix,
      );
      const { recorder } = await startRecording();
      await Promise.all(splitIntoChunks(fixes, batchSize).map(recorder.handleFixes));
      await recorder.pause();
      const { distanceM, ascentM, summits } = recorder.getState();
      expect((await analyseTrack([fixes])).summary).toMatchObject({
        distanceM: Math.round(distanceM),
        ascentM: Math.round(ascentM),
        summits,
      });
    }),
    { numRuns: 10 },
  );
});

describe('after a kill', () => {
  test('restores the same walk, totals and options', async () => {
    const { recorder, files } = await startRecording(getSampleTrack().slice(0, 700), {
      routeId: 'route-1',
    });
    await recorder.setOptions({ metadata: { ghost: 'Sgùrr' } });
    const { position, positionReceivedAt, isRestored, ...expected } = recorder.getState();
    expect(await getRestoredState(files)).toMatchObject(expected);
  });

  test('restores a pause', async () => {
    const { recorder, files } = await startRecording(FIXES);
    await recorder.pause();
    expect((await getRestoredState(files)).status).toBe('paused');
  });

  test('restarts tracking', async () => {
    const { files } = await startRecording(FIXES);
    expect((await openRecorder({ files })).location.startTracking).toHaveBeenCalled();
  });

  test('loses at most the last fix wherever the journal is cut, and records on', async () => {
    const { files } = await startRecording(FIXES.slice(0, -1), { metadata: { name: 'Sgùrr' } });
    const [path] = files.listAllPaths();
    const bytes = await files.readBytes(path);
    for (let length = 0; length <= bytes.length; length += 1) {
      await files.write(path, bytes.subarray(0, length));
      const completeFixCount = (await files.readText(path)).match(/\["fix".*\]/g)?.length ?? 0;
      const { recorder } = await openRecorder({ files });
      await recorder.handleFixes(FIXES.slice(-1));
      expect((await getRestoredState(files)).pointCount).toBe(completeFixCount + 1);
    }
  });

  test('completes a save that was interrupted', async () => {
    const { recorder, files, saveRecording } = await startRecording(FIXES);
    saveRecording.mockRejectedValue(new Error('Killed.'));
    await expect(recorder.finish()).rejects.toThrow('Killed.');
    const restarted = await openRecorder({ files });
    expect(restarted.saveRecording.mock.calls[0][0].segments[0]).toHaveLength(FIXES.length);
  });
});

describe('with a full disk', () => {
  test('reports the problem and keeps recording', async () => {
    const { recorder, files } = await startRecording();
    files.setFreeBytes(70);
    await recorder.handleFixes(FIXES);
    expect(recorder.getState()).toMatchObject({ problem: 'storage', pointCount: FIXES.length });
  });

  test('writes the missed fixes once there is space', async () => {
    const { recorder, files } = await startRecording();
    files.setFreeBytes(70);
    await recorder.handleFixes(FIXES.slice(0, 10));
    files.restart();
    await recorder.handleFixes(FIXES.slice(10));
    expect((await getRestoredState(files)).pointCount).toBe(FIXES.length);
  });

  test('keeps the walk, paused, if it cannot be saved', async () => {
    const { recorder, saveRecording } = await startRecording(FIXES);
    saveRecording.mockRejectedValue(new Error('ENOSPC'));
    await expect(recorder.finish()).rejects.toThrow('ENOSPC');
    expect(recorder.getState()).toMatchObject({ status: 'paused', pointCount: FIXES.length });
  });
});

describe.each([
  ['finish', { id: 'walk-1' }],
  ['discard', null],
])('%s', (command, expectedWalk) => {
  test('notifies listeners of the saved walk', async () => {
    const { recorder } = await startRecording(FIXES);
    const listener = jest.fn();
    recorder.subscribeToEnd(listener);
    await recorder[command]();
    expect(listener.mock.calls).toMatchObject([[{ walkId: 'walk-1', walk: expectedWalk }]]);
  });

  test('stops tracking and removes the journal', async () => {
    const { recorder, files, location } = await startRecording(FIXES);
    location.stopTracking.mockClear();
    await recorder[command]();
    expect(location.stopTracking).toHaveBeenCalled();
    expect(files.listAllPaths()).toEqual([]);
  });
});

test('withdraws its tracking request if GPS does not start', async () => {
  const { recorder, location } = await openRecorder();
  location.startTracking.mockRejectedValue(new Error('Location is disabled.'));
  location.stopTracking.mockClear();
  await expect(recorder.start()).rejects.toThrow('GPS did not start');
  expect(location.stopTracking).toHaveBeenCalled();
});

test('lets a timer run while it replays a slow journal', async () => {
  const { files } = await startRecording(getSampleTrack());
  let now = Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 50));
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);
  await openRecorder({ files });
  clock.mockRestore();
  expect(onTimeout).toHaveBeenCalled();
});
