import { sleep } from '../../../common/async';

const DEFAULT_MTU = 23;
const IOS_MTU = 185;
const NOTIFY_PROPERTY = 16;
const SCAN_REPORT_INTERVAL_MS = 1000;
const ANDROID_SCAN_LIMIT = { startCount: 5, windowMs: 30_000 };
const ERROR_CODES = {
  cancelled: 2,
  disconnected: 201,
  notConnected: 205,
  noCharacteristic: 404,
  locationOff: 601,
};

const createBleError = (name) => new Error(JSON.stringify({ errorCode: ERROR_CODES[name] }));

function createScanMethods(device) {
  const startTimes = [];
  let timer = null;

  function reportAdvertisers(serviceUuids, reportedIds) {
    for (const peer of device.listDevicesInRange()) {
      const isHidden =
        peer.os === 'ios' && peer.isLocked && (device.os === 'android' || device.isLocked);
      const isDuplicate = device.os === 'ios' && reportedIds.has(peer.id);
      if (!isHidden && !isDuplicate && serviceUuids.some((uuid) => peer.findPeripheral(uuid))) {
        reportedIds.add(peer.id);
        device.events.emit('ScanEvent', [null, { id: peer.id }]);
      }
    }
  }

  return {
    async startDeviceScan(serviceUuids) {
      device.assertPermission('BLUETOOTH_SCAN');
      startTimes.push(Date.now());
      const recentCount = startTimes.filter(
        (time) => Date.now() - time < ANDROID_SCAN_LIMIT.windowMs,
      ).length;
      if (device.os === 'android' && !device.isLocationOn) {
        device.events.emit('ScanEvent', [createBleError('locationOff').message, null]);
      } else if (device.os === 'ios' || recentCount <= ANDROID_SCAN_LIMIT.startCount) {
        timer = setInterval(reportAdvertisers, SCAN_REPORT_INTERVAL_MS, serviceUuids, new Set());
      }
    },
    stopDeviceScan: async () => clearInterval(timer),
  };
}

/** The native module of react-native-ble-plx 3.5.1, with each platform's documented limits. */
export function createCentralModule(device) {
  const { links } = device;

  function getLink(peerId) {
    if (!links.has(peerId)) {
      throw createBleError('notConnected');
    }
    return links.get(peerId);
  }

  return {
    ...createScanMethods(device),
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    createClient() {},
    state: async () => device.adapterState,
    isDeviceConnected: async (peerId) => links.has(peerId),
    servicesForDevice: async () => [],

    async connectToDevice(peerId, { requestMTU = DEFAULT_MTU, timeout }) {
      device.assertPermission('BLUETOOTH_CONNECT');
      const peer = device.listDevicesInRange().find(({ id }) => id === peerId);
      if (!peer) {
        await sleep(timeout);
        throw createBleError('cancelled');
      }
      const link = {
        peer,
        mtu: Math.min(device.os === 'ios' ? IOS_MTU : requestMTU, peer.maxMtu),
        disconnect() {
          links.delete(peerId);
          link.endMonitoring?.(createBleError('disconnected'));
        },
      };
      links.set(peerId, link);
      device.peakLinkCount = Math.max(device.peakLinkCount, links.size);
      return { id: peerId, mtu: device.os === 'ios' ? DEFAULT_MTU : link.mtu };
    },

    async cancelDeviceConnection(peerId) {
      getLink(peerId).disconnect();
      return { id: peerId };
    },

    async discoverAllServicesAndCharacteristicsForDevice(peerId) {
      getLink(peerId).isDiscovered = true;
      return { id: peerId };
    },

    async monitorCharacteristicForDevice(peerId, serviceUuid, uuid, transactionId) {
      const link = getLink(peerId);
      const characteristic = link.peer
        .findPeripheral(serviceUuid)
        ?.services.get(serviceUuid)
        .get(uuid);
      if (!link.isDiscovered || !(characteristic?.properties & NOTIFY_PROPERTY)) {
        throw createBleError('noCharacteristic');
      }
      characteristic.subscribedLinks.add(link);
      link.transactionId = transactionId;
      link.deliverValue = (value) =>
        device.events.emit('ReadEvent', [null, { value }, transactionId]);
      await new Promise((resolve, reject) => {
        link.endMonitoring = reject;
      }).finally(() => characteristic.subscribedLinks.delete(link));
    },

    async cancelTransaction(transactionId) {
      const link = [...links.values()].find(
        (candidate) => candidate.transactionId === transactionId,
      );
      link?.endMonitoring(createBleError('cancelled'));
    },
  };
}
