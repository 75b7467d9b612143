import { Linking } from 'react-native';
import { BleErrorCode, BleManager, State } from 'react-native-ble-plx';
import { hasBluetoothPermission, requestBluetoothPermission } from './bluetooth/permissions';
import { Receiver } from './bluetooth/receiver';
import { createTransmitter } from './bluetooth/transmitter';

/**
 * @typedef {'starting'|'on'|'off'|'denied'|'unsupported'|'locationOff'|'scanFailed'|'advertisingFailed'} RadioStatus
 *
 * @typedef {object} RadioChannel
 * @property {() => Promise<RadioStatus>} maintainLinks call every few seconds: the channel has no
 *   timer of its own, because Android stops timers in the background
 * @property {(packets: Uint8Array[]) => Promise} broadcast unacknowledged, to the phones in range
 * @property {() => void} close
 */

const STATUS_BY_ADAPTER_STATE = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

async function getAdapterStatus(manager) {
  if (!(await hasBluetoothPermission())) {
    return 'denied';
  }
  return STATUS_BY_ADAPTER_STATE[await manager.state()] ?? 'starting';
}

/** @returns {RadioChannel} */
function openChannel({ serviceUuid, onPacket }) {
  // BleManager is a singleton. It is not made at start-up, because that shows iOS's prompt.
  const manager = new BleManager();
  const receiver = new Receiver({ manager, serviceUuid, onPacket });
  const transmitter = createTransmitter({ serviceUuid });
  let isClosed = false;

  function stopRoles() {
    receiver.stop();
    transmitter.stop();
  }

  // Switching Bluetooth off ends advertising with no error, even if it is back on a second later.
  const stateSubscription = manager.onStateChange((state) => {
    if (state !== State.PoweredOn) {
      stopRoles();
    }
  });

  function getRoleStatus() {
    if (receiver.scanError) {
      const isLocationOff = receiver.scanError.errorCode === BleErrorCode.LocationServicesDisabled;
      return isLocationOff ? 'locationOff' : 'scanFailed';
    }
    return transmitter.hasFailed() ? 'advertisingFailed' : 'on';
  }

  return {
    broadcast: transmitter.sendPackets,
    async maintainLinks() {
      const adapterStatus = await getAdapterStatus(manager);
      if (isClosed || adapterStatus !== 'on') {
        stopRoles();
        return adapterStatus;
      }
      // Read first, because a new scan clears the last one's error before its own arrives.
      const status = getRoleStatus();
      transmitter.maintainAdvertising();
      receiver.maintainLinks();
      return status;
    },
    close() {
      isClosed = true;
      stateSubscription.remove();
      stopRoles();
    },
  };
}

export default {
  openChannel,
  requestPermission: requestBluetoothPermission,
  openSettings: () => Linking.openSettings(),
};
