import { createPositionReader } from './positionReader';

const CURRENT_FIX = { lat: 54.5, lon: -3 };
const RECORDED_FIX = { lat: 54.4, lon: -3 };

function createReader({ permission = 'granted', hasSignal = true, recordedAgeMs }) {
  const state = recordedAgeMs
    ? { position: RECORDED_FIX, positionReceivedAt: Date.now() - recordedAgeMs }
    : { position: null };
  return createPositionReader({
    location: {
      requestPermission: async () => permission,
      getCurrentPosition: () => (hasSignal ? Promise.resolve(CURRENT_FIX) : new Promise(() => {})),
    },
    recorder: { getState: () => state },
    onError: jest.fn(),
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('uses a recent fix of the recording', async () => {
  expect(await createReader({ recordedAgeMs: 5000 })()).toBe(RECORDED_FIX);
});

test('asks GPS when the recorded fix is old', async () => {
  expect(await createReader({ recordedAgeMs: 60_000 })()).toBe(CURRENT_FIX);
});

test('resolves to null without permission', async () => {
  expect(await createReader({ permission: 'denied' })()).toBeNull();
});

test('an urgent request falls back to an old fix after two seconds', async () => {
  const position = createReader({ hasSignal: false, recordedAgeMs: 60_000 })({ isUrgent: true });
  await jest.advanceTimersByTimeAsync(2000);
  expect(await position).toBe(RECORDED_FIX);
});
