import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { createEmitter } from '../common/emitter';
import { crossHill, FAIRFIELD_ID } from '../test/support/walkTracks';
import { openWatch } from '../test/support/watchDevices';
import WatchApp from './WatchApp';

const pressButton = (name) => fireEventAsync.press(screen.getByRole('button', { name }));

/** Walks east over a summit and opens back-track through each page on the way. */
async function renderBackTrack() {
  const compass = createEmitter();
  const locks = new Set();
  const watch = await openWatch({
    compass: { watchHeading: compass.subscribe },
    keepAwake: {
      acquireLock() {
        const releaseLock = () => {
          locks.delete(releaseLock);
        };
        locks.add(releaseLock);
        return releaseLock;
      },
    },
    watchLink: {
      subscribe: createEmitter().subscribe,
      send: () => Promise.reject(new Error('No nodes.')),
    },
  });
  await renderAsync(<WatchApp runtime={watch.runtime} />);
  await pressButton('Start');
  await act(() => watch.recorder.handleFixes(crossHill(FAIRFIELD_ID)));
  for (const name of [
    'Walk on',
    'Show track',
    'Show grid reference',
    'Show back-track',
    'Guide me',
  ]) {
    await pressButton(name);
  }
  return { compass, locks };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the arrow follows the compass', async () => {
  const { compass } = await renderBackTrack();
  act(() => compass.emit(180));
  expect(screen.getByLabelText('Arrow at 3 o’clock')).toBeVisible();
});

test('the arrow falls back to the GPS course when the compass becomes unreliable', async () => {
  const { compass } = await renderBackTrack();
  act(() => compass.emit(180));
  act(() => compass.emit(null));
  expect(screen.getByLabelText('Arrow at 6 o’clock')).toBeVisible();
});

test('back-track warns when fixes stop', async () => {
  await renderBackTrack();
  await act(() => jest.advanceTimersByTimeAsync(50_000));
  expect(screen.getByText('No GPS')).toBeVisible();
});

test('the screen is kept on only while the arrow is shown', async () => {
  const { locks } = await renderBackTrack();
  expect(locks.size).toBe(1);
  await pressButton('Show figures');
  expect(locks.size).toBe(0);
});
