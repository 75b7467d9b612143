import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { createSimulatedLocation } from '../dev/drivers/simulatedLocation';
import createLocationDriver from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, Highest: 5 },
  ActivityType: { Fitness: 3 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  requestForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: async () => true,
  stopLocationUpdatesAsync: jest.fn(),
}));

const BEN_NEVIS = { lat: 56.7969, lon: -5.0036, eleM: 1345, t: 1.6e12, accuracyM: 5 };
const ELLIPSOID_HEIGHT_M = 1400;
const EXPECTED_FIX = { ...BEN_NEVIS, eleM: expect.closeTo(1345, 0) };

const createLocation = (coords) => ({
  timestamp: BEN_NEVIS.t,
  coords: {
    latitude: BEN_NEVIS.lat,
    longitude: BEN_NEVIS.lon,
    accuracy: 5,
    altitudeAccuracy: 5,
    ...coords,
  },
});

const runTask = () =>
  defineTask.mock.lastCall[1]({
    data: { locations: [createLocation({ altitude: ELLIPSOID_HEIGHT_M })] },
  });

function getPositionFor(coords) {
  Location.getCurrentPositionAsync.mockResolvedValue(createLocation(coords));
  return createLocationDriver().getCurrentPosition();
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: BEN_NEVIS.t });
  Platform.OS = 'ios';
  AppState.currentState = 'active';
});

describe.each([
  ['real driver', createLocationDriver, runTask],
  ['stand-in', createSimulatedLocation, ({ simulator }) => simulator.emitFixes([BEN_NEVIS])],
])('%s', (name, createDriver, deliverFix) => {
  test('waits for the tracking handler to take sea-level fixes', async () => {
    const location = createDriver();
    const handled = [];
    location.setTrackingHandler(async (fixes) => handled.push(...(await Promise.resolve(fixes))));
    expect(await location.requestPermission()).toBe('granted');
    await location.startTracking();
    await deliverFix(location);
    expect(handled).toEqual([EXPECTED_FIX]);
  });
});

test.each([
  ['android', ELLIPSOID_HEIGHT_M],
  ['ios', BEN_NEVIS.eleM],
])('gives a foreground fix on %s a sea-level height', async (platform, altitude) => {
  Platform.OS = platform;
  expect(await getPositionFor({ altitude })).toEqual(EXPECTED_FIX);
});

test.each([
  { altitude: 0 },
  { altitude: 900, altitudeAccuracy: -1 },
  { altitude: 900, altitudeAccuracy: 80 },
])('has no height for %j', async (coords) => {
  expect((await getPositionFor(coords)).eleM).toBeNull();
});

test('rejects when location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  await expect(getPositionFor({})).rejects.toMatchObject({ code: 'location-off' });
});

test('times out when no fix arrives', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = createLocationDriver()
    .getCurrentPosition()
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await result).toMatchObject({ code: 'location-timeout' });
});

test('removes a watch that was cancelled before it started', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  createLocationDriver().watchPosition(jest.fn())();
  await jest.advanceTimersByTimeAsync(0);
  expect(remove).toHaveBeenCalled();
});

test('asks for fixes from a walker who is standing still', async () => {
  await createLocationDriver().startTracking();
  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
  });
});

test('defers tracking on Android until the app is in front', async () => {
  Platform.OS = 'android';
  AppState.currentState = 'background';
  await createLocationDriver().startTracking();
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  AppState.currentState = 'active';
  await AppState.addEventListener.mock.lastCall[1]();
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('no request depends on the dialog for Google Location Accuracy', async () => {
  Location.watchPositionAsync.mockResolvedValue({ remove() {} });
  createLocationDriver().watchPosition(() => {});
  await getPositionFor({});
  for (const request of [Location.watchPositionAsync, Location.getCurrentPositionAsync]) {
    expect(request.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
  }
});

test('a keep-alive takes no fixes from a recording whose restart failed', async () => {
  const location = createLocationDriver();
  const handler = jest.fn();
  location.setTrackingHandler(handler);
  location.setKeepAliveHandler(() => {});
  Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Location is disabled.'));
  await expect(location.startTracking()).rejects.toThrow('disabled');
  await location.setKeepAlive(true);
  await runTask();
  expect(handler).toHaveBeenCalledTimes(1);
});

describe('keep-alive', () => {
  const { Balanced, Highest } = Location.Accuracy;
  let location;

  const listRequestedAccuracies = () =>
    Location.startLocationUpdatesAsync.mock.calls.map(([, options]) => options.accuracy);

  beforeEach(async () => {
    location = createLocationDriver();
    await location.startTracking();
    await location.setKeepAlive(true);
  });

  test('lowers the accuracy when tracking stops, without stopping the task', async () => {
    await location.stopTracking();
    expect(listRequestedAccuracies()).toEqual([Highest, Balanced]);
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('leaves the task unchanged on Android in the background', async () => {
    Platform.OS = 'android';
    AppState.currentState = 'background';
    await location.stopTracking();
    expect(listRequestedAccuracies()).toEqual([Highest]);
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('calls its handler with no position', async () => {
    const handler = jest.fn();
    location.setKeepAliveHandler(handler);
    await location.stopTracking();
    await runTask();
    expect(handler.mock.calls).toEqual([[]]);
  });

  test('stops the task when it ends', async () => {
    await location.stopTracking();
    await location.setKeepAlive(false);
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  test('does not affect a new recording when it ends', async () => {
    await location.stopTracking();
    await Promise.all([location.startTracking(), location.setKeepAlive(false)]);
    expect(listRequestedAccuracies().at(-1)).toBe(Highest);
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('hands the task back to a new recording', async () => {
    const handler = jest.fn();
    location.setTrackingHandler(handler);
    await location.stopTracking();
    await location.startTracking();
    await runTask();
    expect(handler).toHaveBeenCalledTimes(1);
  });

  test('is skipped without location permission', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
    await location.stopTracking();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });
});
