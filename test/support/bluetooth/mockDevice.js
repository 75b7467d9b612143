import { EventEmitter } from 'node:events';
import { createCentralModule } from './centralModule';
import { createPeripheralModule } from './peripheralModule';

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH_SCAN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_ADVERTISE',
];

/** One phone's Bluetooth hardware and operating system. `devices` holds every phone in the test. */
export class MockDevice {
  adapterState = 'PoweredOn';
  apiLevel = 34;
  maxMtu = 185;
  canAdvertise = true;
  grantsPermissions = true;
  isInRange = true;
  isLocationOn = true;
  isLocked = false;
  pendingQueueFullCount = 0;
  peakLinkCount = 0;
  grantedPermissions = [];
  events = new EventEmitter();
  links = new Map();
  peripherals = new Map();

  constructor({ devices, ...options }) {
    Object.assign(this, { devices, id: `device-${devices.length}` }, options);
    devices.push(this);
  }

  listDevicesInRange() {
    const reachable = this.devices.filter(
      (device) => device.isInRange && device.adapterState === 'PoweredOn',
    );
    return reachable.includes(this) ? reachable.filter((device) => device !== this) : [];
  }

  findPeripheral(serviceUuid) {
    return [...this.peripherals.values()].find(({ advertisedUuids }) =>
      advertisedUuids?.includes(serviceUuid),
    );
  }

  assertPermission(name) {
    if (this.os === 'android' && this.apiLevel >= 31 && !this.grantedPermissions.includes(name)) {
      throw new Error(`SecurityException: permission ${name} is not granted.`);
    }
  }

  disconnectAll() {
    this.links.forEach((link) => link.disconnect());
    this.devices.forEach((device) => device.links.get(this.id)?.disconnect());
  }

  leaveRange() {
    this.isInRange = false;
    this.disconnectAll();
  }

  setAdapterState(adapterState) {
    this.adapterState = adapterState;
    this.peripherals.clear();
    this.disconnectAll();
    this.events.emit('StateChangeEvent', adapterState);
  }

  createReactNativeModule() {
    const { events } = this;
    return {
      Platform: { OS: this.os, Version: this.apiLevel, select: (options) => options[this.os] },
      NativeModules: {
        BlePlx: createCentralModule(this),
        ReactNativeMultiBlePeripheral: createPeripheralModule(this),
      },
      NativeEventEmitter: class {
        addListener(eventName, listener) {
          events.on(eventName, listener);
          return { remove: () => events.off(eventName, listener) };
        }
      },
      PermissionsAndroid: {
        PERMISSIONS: Object.fromEntries(ANDROID_PERMISSIONS.map((name) => [name, name])),
        check: async (name) => this.grantedPermissions.includes(name),
        requestMultiple: async (names) => {
          this.grantedPermissions = this.grantsPermissions ? names : [];
        },
      },
    };
  }

  /** A separate copy of the real driver and of both libraries' JavaScript, running on this device. */
  loadRadioDriver() {
    jest.resetModules();
    jest.doMock('react-native', () => this.createReactNativeModule());
    return require('../../../drivers/radio').default;
  }
}
