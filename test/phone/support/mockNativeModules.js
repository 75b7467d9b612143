// Mocks the native side of each library, so that its JavaScript and the app's drivers run unchanged.
import { randomFillSync, randomUUID } from 'node:crypto';
import { AppState, NativeModules } from 'react-native';

const MAP_MODULE_NAMES = [
  ...['Camera', 'GeoJSONSource', 'Images', 'Location', 'Log', 'MapView', 'Network', 'Offline'],
  ...['StaticMap', 'TransformRequest', 'VectorSource'],
].map((name) => `MLRN${name}Module`);
const OTHER_MODULE_NAMES = [
  'BlePlx',
  'ReactNativeMultiBlePeripheral',
  'RNViewShot',
  'WearConnectivity',
];
const GRANTED = { status: 'granted', granted: true };

const createNativeMethod = (name) =>
  /^on[A-Z]/.test(name) ? () => ({ remove() {} }) : async () => {};

/** A native module in which every method and event exists, and does nothing. */
const createNativeModule = () =>
  new Proxy({}, { get: (methods, name) => (methods[name] ??= createNativeMethod(String(name))) });

function mockExpoModule(name, methods) {
  const { modules, NativeModule } = global.expo;
  modules[name] = Object.assign(new NativeModule(), methods);
}

function overrideMethods(modulePath, methods) {
  Object.assign(require(`../../../node_modules/${modulePath}`).default, methods);
}

/** FlashList renders no rows until it has measured itself. */
function mockListLayout() {
  const modulePath = '@shopify/flash-list/dist/recyclerview/utils/measureLayout';
  const createMeasurer = (height) => () => ({ x: 0, y: 0, width: 390, height });
  jest.doMock(modulePath, () => ({
    ...jest.requireActual(modulePath),
    measureParentSize: createMeasurer(600),
    measureFirstChildLayout: createMeasurer(600),
    measureItemLayout: createMeasurer(100),
  }));
}

export function mockNativeModules({ position }) {
  AppState.currentState = 'active';
  for (const name of [...MAP_MODULE_NAMES, ...OTHER_MODULE_NAMES]) {
    NativeModules[name] = createNativeModule();
  }
  jest.spyOn(require('expo/src/environment/ExpoGo'), 'isRunningInExpoGo').mockReturnValue(false);
  mockExpoModule('ExpoNotificationChannelManager');
  mockExpoModule('ExpoNotificationChannelGroupManager');
  mockExpoModule('ReactNativePasskeys', { isSupported: () => true });
  overrideMethods('expo-crypto/build/ExpoCrypto', { randomUUID, getRandomValues: randomFillSync });
  overrideMethods('expo-location/build/ExpoLocation', {
    getForegroundPermissionsAsync: async () => GRANTED,
    requestForegroundPermissionsAsync: async () => GRANTED,
    hasServicesEnabledAsync: async () => true,
    getCurrentPositionAsync: async () => ({
      coords: { latitude: position.lat, longitude: position.lon, accuracy: 5 },
      timestamp: Date.now(),
    }),
  });
  overrideMethods('expo-network/build/ExpoNetwork', {
    getNetworkStateAsync: async () => ({ isConnected: true, isInternetReachable: true }),
  });
  jest.doMock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
  );
  mockListLayout();

  // The phone reports a connection, but no request succeeds, as on a weak signal.
  global.fetch = () => Promise.reject(new TypeError('Network request failed'));
  global.XMLHttpRequest = class {
    open() {}
    setRequestHeader() {}
    send() {}
    abort() {}
  };
}
