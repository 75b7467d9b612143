import { DAY_MS, MINUTE_MS } from '../../../common/format/dates';
import { createSharingPhone } from '../../../test/support/sharingPhone';

const START_TIME = Date.UTC(2027, 0, 9, 9);

let phone;

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME });
  phone = await createSharingPhone();
  await phone.runCommand(phone.liveShare.startSharing());
  await phone.runCommand(phone.recorder.start());
  await phone.walkFor(MINUTE_MS);
  await phone.setSignal('offline');
});

afterEach(() => {
  jest.useRealTimers();
  expect(phone.unexpectedErrors).toEqual([]);
});

test('the background task sends a switch-off made with no signal', async () => {
  await phone.runCommand(phone.liveShare.stopSharing());
  await phone.runBackgroundTaskOnline();
  expect(phone.getStoredShare()).not.toHaveProperty('position');
});

test('an unsent renewal registers no background task', async () => {
  await phone.runCommand(phone.liveShare.renewShare());
  expect(phone.backgroundTask.isRegistered()).toBe(false);
});

describe('after a finish with no signal', () => {
  beforeEach(() => phone.runCommand(phone.recorder.finish()));

  test('the background task sends the finish', async () => {
    await phone.runBackgroundTaskOnline();
    expect(phone.getWatcherState()).toBe('finished');
  });

  test('the background task is unregistered once the finish is sent', async () => {
    await phone.setSignal('online');
    expect(phone.backgroundTask.isRegistered()).toBe(false);
  });

  test('the background task stays registered after a failed attempt', async () => {
    await phone.backgroundTask.runTask();
    expect(phone.backgroundTask.isRegistered()).toBe(true);
  });

  test('the background task is unregistered once the link has expired', async () => {
    jest.setSystemTime(START_TIME + DAY_MS);
    await phone.backgroundTask.runTask();
    expect(phone.backgroundTask.isRegistered()).toBe(false);
  });
});
