import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Linking, Platform } from 'react-native';
import { createSerialQueue } from '../common/async';
import { UserFacingError } from '../common/errors';
import { getGeoidHeightM } from '../common/geo/geoid';
import { colors } from '../common/theme';
import { subscribeListener } from './asyncSubscription';

/** @typedef {import('../common/geo/distance').Point & { accuracyM: ?number }} Fix */

const TASK_NAME = 'fellmark-recording';
const POSITION_TIMEOUT_MS = 30_000;
const MAX_HEIGHT_ERROR_M = 30;

// With Google Location Accuracy off, Android would otherwise prompt on every request, and give no
// GPS fix to a walker who declines.
const POSITION_OPTIONS = { accuracy: Location.Accuracy.Highest, mayShowUserSettingsDialog: false };
// Without distanceInterval: 0, a walker standing on a summit would produce no fixes.
const UPDATE_OPTIONS = {
  ...POSITION_OPTIONS,
  distanceInterval: 0,
  timeInterval: 2000,
};
const TRACKING_OPTIONS = {
  ...UPDATE_OPTIONS,
  activityType: Location.ActivityType.Fitness,
  // Documented as off by default, but the iOS module turns it on unless it is given.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Walk in progress',
    notificationBody: 'Fellmark is using GPS until you finish your walk.',
    notificationColor: colors.primary,
    killServiceOnDestroy: false,
  },
};
// iOS may suspend an app that asks for less than this accuracy, which is 100 m.
const KEEP_ALIVE_OPTIONS = {
  ...TRACKING_OPTIONS,
  accuracy: Location.Accuracy.Balanced,
  timeInterval: 30_000,
  foregroundService: {
    ...TRACKING_OPTIONS.foregroundService,
    notificationTitle: 'Updating your live share',
    notificationBody: 'Fellmark will send the update as soon as you have signal.',
  },
};

// A missing height is 0 on Android, and has a negative accuracy on iOS.
const hasUsableHeight = ({ altitude, altitudeAccuracy }) =>
  Boolean(altitude) && !(altitudeAccuracy < 0 || altitudeAccuracy > MAX_HEIGHT_ERROR_M);

function toFix({ coords, timestamp }, { isEllipsoidHeight }) {
  const position = { lat: coords.latitude, lon: coords.longitude };
  const datumOffsetM = isEllipsoidHeight ? getGeoidHeightM(position) : 0;
  return {
    ...position,
    eleM: hasUsableHeight(coords) ? coords.altitude - datumOffsetM : null,
    t: Math.round(timestamp),
    accuracyM: coords.accuracy,
  };
}

// expo-location gives ellipsoid heights everywhere except in its iOS foreground calls.
const toTaskFix = (location) => toFix(location, { isEllipsoidHeight: true });
const toForegroundFix = (location) =>
  toFix(location, { isEllipsoidHeight: Platform.OS === 'android' });

const createNoFixError = (cause) =>
  new UserFacingError('No GPS fix yet. Move into the open and try again.', {
    code: 'location-timeout',
    cause,
  });

async function getCurrentPosition() {
  if (!(await Location.hasServicesEnabledAsync())) {
    throw new UserFacingError('Location is switched off. Turn it on in your phone’s settings.', {
      code: 'location-off',
    });
  }
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createNoFixError()), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync(POSITION_OPTIONS)
      .then(toForegroundFix)
      .then(resolve, (error) => reject(createNoFixError(error)))
      .finally(() => clearTimeout(timer));
  });
}

function watchPosition(listener) {
  return subscribeListener(
    (callback) => Location.watchPositionAsync(UPDATE_OPTIONS, callback),
    (location) => listener(toForegroundFix(location)),
  );
}

const getPermission = async () => (await Location.getForegroundPermissionsAsync()).status;

const isLocationAvailable = async () =>
  (await getPermission()) === 'granted' && Location.hasServicesEnabledAsync();

/**
 * Call at module level: the system may run the task with no screen mounted. Tracking and keep-alive
 * share one task, because neither platform lets an app restart location updates in the background.
 */
export default function createLocationDriver() {
  const enqueue = createSerialQueue();
  let isTracking = false;
  let isKeptAlive = false;
  let trackingHandler = null;
  let keepAliveHandler = null;
  let isStartDeferred = false;

  defineTask(TASK_NAME, async ({ data, error }) => {
    if (error) {
      console.warn(error);
    } else if (isKeptAlive && !isTracking) {
      await keepAliveHandler();
    } else {
      await trackingHandler?.(data.locations.map(toTaskFix));
    }
  });

  /** For a task that is running, this only replaces the options. */
  async function startTask(options) {
    // Android starts a foreground service only while the app is in front.
    isStartDeferred = Platform.OS === 'android' && AppState.currentState !== 'active';
    if (!isStartDeferred) {
      await Location.startLocationUpdatesAsync(TASK_NAME, options);
    }
  }

  async function stopTask() {
    isStartDeferred = false;
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  }

  async function updateTask() {
    if (isTracking) {
      await startTask(TRACKING_OPTIONS);
    } else if (isKeptAlive && (await isLocationAvailable())) {
      await startTask(KEEP_ALIVE_OPTIONS);
    } else {
      await stopTask();
    }
  }

  AppState.addEventListener(
    'change',
    () => isStartDeferred && enqueue(updateTask).catch(console.warn),
  );

  return {
    /** @returns {Promise<'granted'|'denied'|'undetermined'>} */
    getPermission,
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
    openSettings: () => Linking.openSettings().catch(console.warn),
    getCurrentPosition,
    watchPosition,
    /** The task stays alive until `handler(fixes)` resolves. */
    setTrackingHandler(handler) {
      trackingHandler = handler;
    },
    /** Tracking stays requested if this rejects, since an earlier launch's task may resume. */
    startTracking: () =>
      enqueue(() => {
        isTracking = true;
        return updateTask();
      }),
    stopTracking: () =>
      enqueue(() => {
        isTracking = false;
        return updateTask();
      }),
    /** `handler()` is awaited on each update that only keeps the app alive. It gets no position. */
    setKeepAliveHandler(handler) {
      keepAliveHandler = handler;
    },
    /** Prevents suspension while tracking is off. Idempotent, and never prompts for permission. */
    setKeepAlive: (isEnabled) =>
      enqueue(async () => {
        const needsUpdate = isEnabled !== isKeptAlive && !isTracking;
        isKeptAlive = isEnabled;
        if (needsUpdate) {
          await updateTask();
        }
      }),
  };
}
