const MAX_ADVERTISEMENT_BYTES = 31;
const FLAGS_BYTES = 3;
const UUID_FIELD_BYTES = 18;
const DEVICE_NAME_FIELD_BYTES = 14;
const NOTIFICATION_HEADER_BYTES = 3;

function countAndroidAdvertisementBytes(services, { includeDeviceName = true }) {
  let byteCount = FLAGS_BYTES + (includeDeviceName ? DEVICE_NAME_FIELD_BYTES : 0);
  for (const data of Object.values(services)) {
    const dataBytes =
      typeof data === 'string' ? UUID_FIELD_BYTES + Buffer.byteLength(data, 'base64') : 0;
    byteCount += UUID_FIELD_BYTES + dataBytes;
  }
  return byteCount;
}

/** The native module of react-native-multi-ble-peripheral 0.1.8, with the limits in its source. */
export function createPeripheralModule(device) {
  const { peripherals } = device;
  return {
    async createPeripheral(id) {
      if (device.adapterState !== 'PoweredOn' || !device.canAdvertise) {
        throw new Error('Not support bluetoothLeAdvertiser');
      }
      peripherals.set(id, { services: new Map(), advertisedUuids: null });
    },

    async addService(id, serviceUuid) {
      peripherals.get(id).services.set(serviceUuid, new Map());
    },

    async addCharacteristic(id, serviceUuid, uuid, properties) {
      peripherals
        .get(id)
        .services.get(serviceUuid)
        .set(uuid, { properties, subscribedLinks: new Set() });
    },

    async updateValue(id, serviceUuid, uuid, value) {
      peripherals.get(id).services.get(serviceUuid).get(uuid).value = value;
    },

    async startAdvertising(id, services, options) {
      const peripheral = peripherals.get(id);
      device.assertPermission('BLUETOOTH_ADVERTISE');
      if (peripheral.advertisedUuids) {
        throw new Error('Already advertising');
      }
      if (
        device.os === 'android' &&
        countAndroidAdvertisementBytes(services ?? {}, options) > MAX_ADVERTISEMENT_BYTES
      ) {
        throw new Error('Error on advertising, code 1');
      }
      peripheral.advertisedUuids = Object.keys(services ?? {});
    },

    async sendNotification(id, serviceUuid, uuid, value) {
      if (!peripherals.get(id)?.advertisedUuids) {
        throw new Error('Have not started advertising');
      }
      if (device.pendingQueueFullCount > 0) {
        device.pendingQueueFullCount -= 1;
        throw new Error('Send notification failed');
      }
      for (const link of peripherals.get(id).services.get(serviceUuid).get(uuid).subscribedLinks) {
        const bytes = Buffer.from(value, 'base64').subarray(
          0,
          link.mtu - NOTIFICATION_HEADER_BYTES,
        );
        link.deliverValue(bytes.toString('base64'));
      }
    },

    async destroyPeripheral(id) {
      peripherals.delete(id);
    },
  };
}
