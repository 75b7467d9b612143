import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../common/format/dates';
import { routes } from '../../../routes/services/collections';
import { createTestRoute } from '../../../test/support/createTestRoute';
import { createSharingPhone } from '../../../test/support/sharingPhone';
import { crossHill, FAIRFIELD_ID } from '../../../test/support/walkTracks';
import { SEND_INTERVAL_MS } from './limits';

const START_TIME = Date.UTC(2027, 0, 9, 9);
const DUE_BACK_AT = START_TIME + HOUR_MS;

let phone;

async function startSharedWalk() {
  await phone.runCommand(phone.liveShare.startSharing());
  await phone.runCommand(phone.liveShare.setDueBackAt(DUE_BACK_AT));
  await phone.runCommand(phone.recorder.start());
  await phone.walkFor(MINUTE_MS);
}

async function chooseRoute(name) {
  const route = createTestRoute({ points: crossHill(FAIRFIELD_ID), name });
  await phone.database.put(routes, route);
  await phone.runCommand(phone.recorder.setOptions({ routeId: route.id }));
}

/** Advances the clock without firing timers, then sends one update. */
async function skipToTime(timestamp) {
  jest.setSystemTime(timestamp);
  await phone.liveShare.sendNow();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME });
  phone = await createSharingPhone();
});

afterEach(() => {
  jest.useRealTimers();
  expect(phone.unexpectedErrors).toEqual([]);
});

test('a walk sends nothing while live share is off', async () => {
  await phone.recorder.start();
  await phone.walkFor(MINUTE_MS);
  expect(phone.updates).toEqual([]);
});

test('a share made with no signal starts when the signal returns', async () => {
  await phone.setSignal('offline');
  await phone.runCommand(phone.liveShare.startSharing());
  expect(phone.getStatus().code).toBe('unsentStart');
  await phone.setSignal('online');
  expect(phone.getWatcherState()).toBe('notRecording');
});

test('the planned route is shared before the walk starts, and outlasts a restart', async () => {
  await phone.liveShare.startSharing();
  await chooseRoute('Over the top');
  await phone.launchApp();
  await phone.runCommand(phone.liveShare.renewShare());
  expect(phone.getStoredShare().lines.routeName).toBe('Over the top');
});

describe('during a shared walk', () => {
  beforeEach(startSharedWalk);

  test('the location task sends a position with every timer stopped', async () => {
    phone.stopTimers();
    await phone.advanceTime(SEND_INTERVAL_MS);
    await phone.emitNextFix();
    expect(phone.getStoredShare()).toMatchObject({ position: phone.position, batteryPercent: 64 });
  });

  test('after an outage the newest position goes before the track', async () => {
    await phone.setSignal('offline');
    await phone.walkFor(5 * MINUTE_MS);
    phone.updates = [];
    await phone.setSignal('online');
    expect(phone.updates).toMatchObject([
      { position: phone.position, lines: null },
      { lines: { track: [expect.any(String)] } },
    ]);
  });

  test('a route chosen on the way is sent', async () => {
    await chooseRoute('Over the top');
    expect(phone.getStoredShare().lines.routeName).toBe('Over the top');
  });

  test('a phone with signal but no GPS is not shown as having no signal', async () => {
    await phone.advanceTime(4 * MINUTE_MS);
    expect(phone.getWatcherState()).toBe('noGps');
  });

  test('the page turns overdue with the phone dead', async () => {
    phone.stopTimers();
    await phone.advanceTime(HOUR_MS);
    expect(phone.getWatcherState()).toBe('overdue');
  });

  test('updates resume at once after a restart', async () => {
    phone.stopTimers();
    await phone.advanceTime(10 * MINUTE_MS);
    await phone.launchApp();
    expect(phone.getStoredShare().heardAt).toBe(phone.getTrueTime());
  });

  test('a restart during a pause does not move the position back', async () => {
    await phone.recorder.pause();
    await phone.walkFor(MINUTE_MS);
    await phone.launchApp();
    expect(phone.getStoredShare().position).toMatchObject(phone.position);
  });
});

describe('deadlines and endings', () => {
  beforeEach(startSharedWalk);

  test('a discarded walk is not shown as finished', async () => {
    await phone.runCommand(phone.recorder.discard());
    expect(phone.getWatcherState()).toBe('notRecording');
  });

  test('a new walk reopens a finished share', async () => {
    await phone.runCommand(phone.recorder.finish());
    await phone.runCommand(phone.recorder.start());
    expect(phone.getWatcherState()).toBe('walking');
  });

  test('a sent finish cancels every reminder', async () => {
    await phone.runCommand(phone.recorder.finish());
    expect(phone.listNotifications()).toEqual([]);
  });

  test('a due-back time within four hours of expiry is refused', async () => {
    await phone.liveShare.setDueBackAt(START_TIME + 20 * HOUR_MS);
    await expect(phone.liveShare.setDueBackAt(START_TIME + 20 * HOUR_MS + 1)).rejects.toThrow(
      'four hours',
    );
  });

  test('overlapping shifts of the due-back time add up', async () => {
    await phone.runCommand(Promise.all([HOUR_MS, HOUR_MS].map(phone.liveShare.shiftDueBack)));
    expect(phone.getStoredShare().dueBackAt).toBe(DUE_BACK_AT + 2 * HOUR_MS);
  });

  test('an unsent due-back time leaves the status and reminders on the old one', async () => {
    await phone.setSignal('offline');
    await phone.runCommand(phone.liveShare.setDueBackAt(DUE_BACK_AT + HOUR_MS));
    expect(phone.getStatus().message).toContain('still shows you as due back at 10:00');
    expect(phone.listNotifications()).toContainEqual({
      title: 'Your due-back time has passed',
      at: DUE_BACK_AT,
    });
  });

  test('the walker is warned two hours before expiry', () => {
    expect(phone.listNotifications()).toContainEqual({
      title: 'Your live share expires at 09:00',
      at: START_TIME + 22 * HOUR_MS,
    });
  });

  test('an expired share stops sending', async () => {
    await skipToTime(START_TIME + DAY_MS);
    phone.updates = [];
    await phone.walkFor(MINUTE_MS);
    expect(phone.updates).toEqual([]);
  });

  test('renewing brings back the same link after expiry', async () => {
    await phone.runCommand(phone.liveShare.setDueBackAt(null));
    await skipToTime(START_TIME + DAY_MS);
    await phone.emitNextFix();
    await phone.runCommand(phone.liveShare.renewShare());
    expect([...phone.storedSharesById.values()].map(phone.getWatcherState)).toEqual(['walking']);
  });

  test('switching off with no signal is reported, and erases the position later', async () => {
    await phone.setSignal('offline');
    await phone.runCommand(phone.liveShare.stopSharing());
    expect(phone.getStatus().code).toBe('unsentOff');
    await phone.setSignal('online');
    expect(phone.getStoredShare()).not.toHaveProperty('position');
  });

  test('no position leaves the phone after it is switched off', async () => {
    phone.updates = [];
    await phone.runCommand(phone.liveShare.stopSharing());
    await phone.walkFor(MINUTE_MS);
    expect(phone.updates).toMatchObject([{ status: 'off', position: null, lines: null }]);
  });
});

describe('after a finish with no signal', () => {
  beforeEach(async () => {
    await startSharedWalk();
    await phone.setSignal('offline');
    await phone.runCommand(phone.recorder.finish());
  });

  test('the status is unsentFinish', () => {
    expect(phone.getStatus().code).toBe('unsentFinish');
  });

  test('a reminder is scheduled for 10 minutes later', () => {
    expect(phone.listNotifications()).toContainEqual({
      title: 'Your live share has not been updated',
      at: phone.getTrueTime() + 10 * MINUTE_MS,
    });
  });

  test('once the link has expired, the walker is no longer said to be shown as out', async () => {
    await skipToTime(START_TIME + DAY_MS);
    expect(phone.getStatus().code).toBe('unsentEndNotLive');
  });

  test('signing out is refused', () => {
    expect(phone.liveShare.assertNotSharing).toThrow('Switch off live share');
  });

  test('the finish arrives after a restart, with its own time', async () => {
    const finishedAt = phone.getTrueTime();
    phone.stopTimers();
    await phone.advanceTime(2 * HOUR_MS);
    phone.signal = 'online';
    await phone.launchApp();
    expect(phone.getStoredShare().finish.at).toBe(finishedAt);
    expect(phone.getWatcherState()).toBe('finishedEarlier');
  });
});

describe.each([-400 * DAY_MS, -HOUR_MS, 10 * MINUTE_MS, 3 * DAY_MS])(
  'with clockErrorMs=%d',
  (clockErrorMs) => {
    test('the share lasts 24 true hours and its position is fresh', async () => {
      phone.setClockError(clockErrorMs);
      await startSharedWalk();
      expect(phone.getStoredShare().expiresAt).toBe(START_TIME + DAY_MS);
      expect(phone.getWatcherState()).toBe('walking');
    });

    test('a due-back time chosen before the first contact keeps its duration', async () => {
      phone.setClockError(clockErrorMs);
      await phone.setSignal('offline');
      await phone.liveShare.startSharing();
      await phone.runCommand(phone.liveShare.setDueBackAt(Date.now() + 6 * HOUR_MS));
      await phone.setSignal('online');
      expect(phone.getStoredShare().dueBackAt).toBe(START_TIME + 6 * HOUR_MS);
    });

    test('a clock change during the walk moves no deadline', async () => {
      await startSharedWalk();
      phone.setClockError(clockErrorMs);
      await phone.walkFor(MINUTE_MS);
      expect(phone.getStoredShare()).toMatchObject({
        expiresAt: START_TIME + DAY_MS,
        dueBackAt: DUE_BACK_AT,
      });
      expect(phone.getStatus().code).toBe('live');
    });
  },
);

test('after any commands, outages and restarts, the server matches the phone', async () => {
  const commands = {
    startSharing: () => phone.liveShare.startSharing(),
    stopSharing: () => phone.liveShare.stopSharing(),
    renewShare: () => phone.liveShare.renewShare(),
    startWalk: () => phone.recorder.start(),
    finishWalk: () => phone.recorder.finish(),
    discardWalk: () => phone.recorder.discard(),
    walk: () => phone.walkFor(20_000),
    restartApp: () => phone.launchApp(),
    loseSignal: () => phone.setSignal('offline'),
    loseReplies: () => phone.setSignal('oneWay'),
    regainSignal: () => phone.setSignal('online'),
  };
  const nameArbitrary = fc.constantFrom(...Object.keys(commands));
  await fc.assert(
    fc.asyncProperty(fc.array(nameArbitrary, { minLength: 8, maxLength: 20 }), async (names) => {
      phone = await createSharingPhone();
      for (const name of ['startSharing', ...names, 'regainSignal', 'walk']) {
        await phone.runCommand(commands[name]());
      }
      const share = phone.liveShare.getCurrentShare();
      const idleState = share?.status === 'finished' ? 'finished' : 'notRecording';
      const expectedState = phone.recorder.getState().walkId ? 'walking' : idleState;
      const states = [...phone.storedSharesById.values()].map(phone.getWatcherState);
      expect(states.filter((state) => state !== 'ended')).toEqual(share ? [expectedState] : []);
      expect(phone.unexpectedErrors).toEqual([]);
    }),
    { numRuns: 60 },
  );
});
