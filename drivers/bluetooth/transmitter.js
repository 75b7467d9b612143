import { Buffer } from 'buffer';
import Peripheral, { Permission, Property, TxPowerLevel } from 'react-native-multi-ble-peripheral';
import { createSerialQueue, sleep } from '../../common/async';
import { hasElapsed } from './elapsedTime';
import { PACKET_CHARACTERISTIC_UUID } from './gatt';

const RESTART_INTERVAL_MS = 15_000;
// The library does not report when a notification has been sent, so packets are spaced out.
const PACKET_INTERVAL_MS = 50;
const MAX_SEND_ATTEMPT_COUNT = 3;

// The library's AdvertiseMode values are passed to Android unchanged, but do not match Android's.
const ANDROID_ADVERTISE_MODE_BALANCED = 1;
const ADVERTISE_OPTIONS = {
  connectable: true,
  includeDeviceName: false,
  mode: ANDROID_ADVERTISE_MODE_BALANCED,
  txPowerLevel: TxPowerLevel.HIGH,
};

// The library calls toString on each service's data, and Android advertises any string, even an
// empty one, with a second copy of the UUID. That exceeds the 31 bytes of an advertisement.
const NO_SERVICE_DATA = { toString: () => false };

async function startAdvertising(peripheral, serviceUuid) {
  await new Promise((resolve, reject) => peripheral.once('ready', resolve).once('error', reject));
  await peripheral.addService(serviceUuid, true);
  await peripheral.addCharacteristic(
    serviceUuid,
    PACKET_CHARACTERISTIC_UUID,
    Property.NOTIFY,
    Permission.READABLE,
  );
  // On Android, a read of an unset value by any other device throws in the native module.
  await peripheral.updateValue(serviceUuid, PACKET_CHARACTERISTIC_UUID, Buffer.alloc(1));
  await peripheral.startAdvertising({ [serviceUuid]: NO_SERVICE_DATA }, ADVERTISE_OPTIONS);
}

/** The peripheral role: advertises `serviceUuid` and notifies every subscribed phone. */
export function createTransmitter({ serviceUuid }) {
  const enqueue = createSerialQueue();
  let peripheral = null;
  let isAdvertising = false;
  let hasFailed = false;
  let startedAt = 0;

  // Android cannot advertise again after stopAdvertising, so each start uses a new peripheral.
  function destroyPeripheral() {
    peripheral?.destroy().catch(console.warn);
    peripheral = null;
    isAdvertising = false;
  }

  async function restartPeripheral() {
    destroyPeripheral();
    startedAt = Date.now();
    const newPeripheral = new Peripheral();
    peripheral = newPeripheral;
    try {
      await startAdvertising(newPeripheral, serviceUuid);
      isAdvertising ||= peripheral === newPeripheral;
      hasFailed = false;
    } catch (error) {
      console.warn(error);
      hasFailed = true;
    }
  }

  // iOS rejects a notification while its transmit queue is full.
  async function sendPacket(packet, attemptCount = 1) {
    if (!isAdvertising) {
      return;
    }
    const error = await peripheral
      .sendNotification(serviceUuid, PACKET_CHARACTERISTIC_UUID, Buffer.from(packet))
      .then(
        () => null,
        (sendError) => sendError,
      );
    await sleep(PACKET_INTERVAL_MS);
    if (error && attemptCount < MAX_SEND_ATTEMPT_COUNT) {
      await sendPacket(packet, attemptCount + 1);
    } else if (error) {
      console.warn(error);
    }
  }

  return {
    hasFailed: () => hasFailed,
    sendPackets: (packets) =>
      Promise.all(packets.map((packet) => enqueue(() => sendPacket(packet)))),
    maintainAdvertising() {
      if (!isAdvertising && hasElapsed(RESTART_INTERVAL_MS, startedAt)) {
        restartPeripheral();
      }
    },
    stop() {
      destroyPeripheral();
      startedAt = 0;
    },
  };
}
