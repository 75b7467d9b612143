import { HOUR_MS, MINUTE_MS } from '../../../common/format/dates';
import { createSharingPhone } from '../../../test/support/sharingPhone';
import { SEND_INTERVAL_MS } from './limits';

const LOCATION_NOTE = 'Location stays on';

let phone;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 9, 9) });
  phone = await createSharingPhone();
  await phone.liveShare.startSharing();
  await phone.liveShare.setDueBackAt(Date.now() + HOUR_MS);
  await phone.runCommand(phone.recorder.start());
  await phone.setSignal('offline');
});

afterEach(() => {
  jest.useRealTimers();
  expect(phone.unexpectedErrors).toEqual([]);
});

/** Advances the clock with no timers, then delivers one location update. */
function emitUpdateAfter(durationMs) {
  phone.stopTimers();
  jest.setSystemTime(Date.now() + durationMs);
  return phone.liveShare.handleKeepAliveUpdate();
}

describe('after a finish with no signal', () => {
  beforeEach(() => phone.runCommand(phone.recorder.finish()));

  test('a locked phone sends the finish as soon as the signal returns', async () => {
    await phone.restoreSignalWhileLocked();
    expect(phone.getWatcherState()).toBe('finished');
  });

  test('location updates were never interrupted', () => {
    expect(phone.locationStopCount).toBe(0);
  });

  test('location stops once the finish is sent', async () => {
    await phone.restoreSignalWhileLocked();
    expect(phone.isUsingLocation()).toBe(false);
  });

  test('a location update retries after a weak signal, with no network event', async () => {
    await phone.setSignal('oneWay');
    phone.signal = 'online';
    await emitUpdateAfter(SEND_INTERVAL_MS);
    expect(phone.getStatus().code).toBe('finished');
  });

  test.each([
    [6 * HOUR_MS - MINUTE_MS, true],
    [6 * HOUR_MS, false],
  ])('after durationMs=%d, isUsingLocation=%s', async (durationMs, expected) => {
    await emitUpdateAfter(durationMs);
    expect(phone.isUsingLocation()).toBe(expected);
  });

  test('a restart does not renew the budget', async () => {
    await emitUpdateAfter(5 * HOUR_MS);
    await phone.launchApp();
    await emitUpdateAfter(HOUR_MS);
    expect(phone.isUsingLocation()).toBe(false);
  });

  test('location stops when the server keeps refusing the finish', async () => {
    phone.pendingRefusalCount = Infinity;
    await phone.setSignal('online');
    await phone.advanceTime(MINUTE_MS);
    expect(phone.isUsingLocation()).toBe(false);
    expect(phone.getStatus().message).not.toMatch(LOCATION_NOTE);
  });

  test('one refusal, as from a token that was not refreshed, does not strand the finish', async () => {
    phone.pendingRefusalCount = 1;
    await phone.restoreSignalWhileLocked();
    expect(phone.isUsingLocation()).toBe(true);
  });

  test('location stops when the session is revoked', async () => {
    await phone.revokeSession();
    expect(phone.isUsingLocation()).toBe(false);
  });

  test('a new recording outlasts the budget', async () => {
    await phone.runCommand(phone.recorder.start());
    await emitUpdateAfter(7 * HOUR_MS);
    await phone.walkFor(MINUTE_MS);
    expect(phone.isTracking).toBe(true);
    expect(phone.recorder.getState().distanceM).toBeGreaterThan(0);
  });

  test('location stops when the account’s records are closed', async () => {
    await phone.runCommand(phone.database.switchPartition('other'));
    expect(phone.isUsingLocation()).toBe(false);
  });
});

test.each([
  [64, 55, true],
  [64, 54, false],
  [12, 6, true],
  [12, 5, false],
  [null, null, true],
])('with the battery going from %s to %s, isUsingLocation=%s', async (from, to, expected) => {
  phone.batteryPercent = from;
  await phone.runCommand(phone.recorder.finish());
  phone.batteryPercent = to;
  await phone.advanceTime(SEND_INTERVAL_MS);
  expect(phone.isUsingLocation()).toBe(expected);
});

test('location stops when the link expires within the budget', async () => {
  jest.setSystemTime(phone.getLocalShare().expiresAt - HOUR_MS);
  await phone.runCommand(phone.recorder.finish());
  await emitUpdateAfter(HOUR_MS);
  expect(phone.isUsingLocation()).toBe(false);
});

test('a switch-off made during a long walk is sent from a locked phone after it', async () => {
  await phone.runCommand(phone.liveShare.stopSharing());
  jest.setSystemTime(Date.now() + 8 * HOUR_MS);
  phone.batteryPercent = 20;
  await phone.runCommand(phone.recorder.finish());
  await phone.restoreSignalWhileLocked();
  expect(phone.getWatcherState()).toBe('ended');
});

describe('after a discarded walk', () => {
  beforeEach(() => phone.runCommand(phone.recorder.discard()));

  test('location stops', () => expect(phone.isUsingLocation()).toBe(false));

  test.each([
    ['a switch-off', () => phone.liveShare.stopSharing()],
    ['a new due-back time', () => phone.liveShare.shiftDueBack(HOUR_MS)],
  ])('%s says that it turns location on', async (name, changeShare) => {
    await phone.runCommand(changeShare());
    expect(phone.getStatus().message).toMatch(LOCATION_NOTE);
  });

  test('a later due-back time is sent from a locked phone', async () => {
    const dueBackAt = Date.now() + 3 * HOUR_MS;
    await phone.runCommand(phone.liveShare.setDueBackAt(dueBackAt));
    await phone.restoreSignalWhileLocked();
    expect(phone.getStoredShare().dueBackAt).toBe(dueBackAt);
  });
});
