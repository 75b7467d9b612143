import { randomBytes, randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { CloudError } from '../../common/cloudError';
import { createEmitter } from '../../common/emitter';
import { offsetPoint } from '../../common/geo/distance';
import { createDatabase } from '../../common/storage/database';
import { createSimulatedBackgroundTask } from '../../dev/drivers/simulatedBackgroundTask';
import { applyUpdate } from '../../functions/liveShare/applyUpdate';
import { updateSchema } from '../../functions/liveShare/updateSchema';
import { getWatcherState } from '../../functions/liveShare/watcherState';
import { getServerTime, liveShares } from '../../walks/liveShare/services/collections';
import { createLiveShare } from '../../walks/liveShare/services/liveShare';
import { describeShareStatus } from '../../walks/liveShare/services/statusText';
import { createRecorder } from '../../walks/recording/services/recorder';
import { WALKER_POSITION } from './liveShareFixtures';
import { createMemoryFiles } from './memoryFiles';

const FIX_INTERVAL_MS = 10_000;
const FIX_SPACING_M = 12;

/** The real recorder and live share, over the server's real logic. Needs Jest's fake timers. */
class SharingPhone {
  files = createMemoryFiles();
  backgroundTask = createSimulatedBackgroundTask();
  storedSharesById = new Map();
  notificationsById = new Map();
  updates = [];
  unexpectedErrors = [];
  user = { uid: 'walker-a' };
  /** How many of the next requests the server refuses. */
  pendingRefusalCount = 0;
  /** 'online', 'offline', or 'oneWay', in which requests arrive and replies are lost. */
  signal = 'online';
  /** What the network driver last saw. The cloud driver refuses requests while it is true. */
  isKnownOffline = false;
  clockErrorMs = 0;
  batteryPercent = 64;
  isTracking = false;
  isKeptAlive = false;
  /** How often location updates have stopped, each of which lets the system suspend the app. */
  locationStopCount = 0;
  position = WALKER_POSITION;

  getTrueTime = () => Date.now() - this.clockErrorMs;
  getLocalShare = () => this.database.list(liveShares).at(-1);
  getStoredShare = () => [...this.storedSharesById.values()].at(-1);
  getWatcherState = (share = this.getStoredShare()) => getWatcherState(share, this.getTrueTime());
  advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
  listNotifications = () => [...this.notificationsById.values()];

  getStatus() {
    const share = this.getLocalShare();
    const delivery = this.liveShare.getDeliveries()[share.id];
    return describeShareStatus({ share, delivery, now: getServerTime(share) });
  }

  refreshNetworkState = () => {
    this.isKnownOffline = this.signal === 'offline';
  };

  callServer = async (name, data) => {
    if (this.signal === 'offline' || this.isKnownOffline) {
      throw new CloudError('offline');
    }
    if (this.pendingRefusalCount > 0) {
      this.pendingRefusalCount -= 1;
      throw new CloudError('refused');
    }
    const update = v.parse(updateSchema, data);
    const stored = this.storedSharesById.get(update.shareId);
    const { share, reply } = applyUpdate({ stored, update, now: this.getTrueTime() });
    this.updates.push(update);
    if (share) {
      this.storedSharesById.set(update.shareId, share);
    }
    if (this.signal === 'oneWay') {
      throw new CloudError('offline');
    }
    return reply;
  };

  isUsingLocation = () => this.isTracking || this.isKeptAlive;

  async setLocationRequests(requests) {
    const wasUsingLocation = this.isUsingLocation();
    Object.assign(this, requests);
    this.locationStopCount += Number(wasUsingLocation && !this.isUsingLocation());
  }

  location = {
    requestPermission: async () => 'granted',
    startTracking: () => this.setLocationRequests({ isTracking: true }),
    stopTracking: () => this.setLocationRequests({ isTracking: false }),
    setKeepAlive: (isKeptAlive) => this.setLocationRequests({ isKeptAlive }),
  };

  /** Stands in for a dead phone, a killed app or Android's background. */
  stopTimers() {
    // clearAllTimers also resets the fake clock.
    const phoneTime = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(phoneTime);
  }

  async launchApp() {
    this.stopTimers();
    const onError = (error) => error instanceof CloudError || this.unexpectedErrors.push(error);
    this.network = { ...createEmitter(), refreshState: this.refreshNetworkState };
    this.session = {
      ...createEmitter(),
      getUser: () => this.user,
      getDisplayName: () => 'Walker A',
    };
    this.refreshNetworkState();
    this.database = await createDatabase({ files: this.files }).open();
    this.recorder = createRecorder({
      files: this.files,
      location: this.location,
      createId: randomUUID,
      saveRecording: async ({ walkId }) => ({ id: walkId }),
      onError,
    });
    this.liveShare = createLiveShare({
      backgroundTask: this.backgroundTask,
      battery: { getLevelPercent: async () => this.batteryPercent },
      cloud: { call: this.callServer },
      database: this.database,
      location: this.location,
      network: this.network,
      notifications: {
        scheduleNotification: async ({ id, title, delayMs }) =>
          this.notificationsById.set(id, { title, at: this.getTrueTime() + delayMs }),
        cancelNotification: async (id) => this.notificationsById.delete(id),
      },
      random: { getRandomBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)) },
      recorder: this.recorder,
      session: this.session,
      onError,
    });
    this.backgroundTask.setHandler(this.liveShare.runBackgroundTask);
    await this.recorder.restore();
    await this.liveShare.start();
    await this.advanceTime();
  }

  /** Waits for `command`, then for the requests that it starts. */
  async runCommand(command) {
    await command;
    await this.advanceTime();
  }

  async setSignal(signal) {
    this.signal = signal;
    this.refreshNetworkState();
    this.network.emit();
    await this.advanceTime();
  }

  async revokeSession() {
    this.user = null;
    this.session.emit(null);
    await this.advanceTime();
  }

  /** With the screen locked, Android runs no timers, and only an app using location gets events. */
  async restoreSignalWhileLocked() {
    this.stopTimers();
    this.signal = 'online';
    if (this.isUsingLocation()) {
      await this.setSignal('online');
    }
  }

  /** The signal returns to a suspended app, which has no timers and gets no network event. */
  runBackgroundTaskOnline() {
    this.stopTimers();
    this.signal = 'online';
    return this.backgroundTask.runTask();
  }

  setClockError(clockErrorMs) {
    jest.setSystemTime(this.getTrueTime() + clockErrorMs);
    this.clockErrorMs = clockErrorMs;
  }

  /** Fixes carry satellite time, which is correct whatever the phone's clock says. */
  emitNextFix() {
    this.position = offsetPoint(this.position, { eastM: FIX_SPACING_M });
    return this.recorder.handleFixes([{ ...this.position, t: this.getTrueTime() }]);
  }

  async walkFor(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FIX_INTERVAL_MS) {
      await this.emitNextFix();
      await this.advanceTime(FIX_INTERVAL_MS);
    }
  }
}

export async function createSharingPhone() {
  const phone = new SharingPhone();
  await phone.launchApp();
  return phone;
}
