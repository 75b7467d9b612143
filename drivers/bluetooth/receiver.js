import { Buffer } from 'buffer';
import { Platform } from 'react-native';
import { ScanMode } from 'react-native-ble-plx';
import { MINUTE_MS } from '../../common/format/dates';
import { MAX_PACKET_BYTES } from '../../common/radioLimits';
import { hasElapsed } from './elapsedTime';
import { PACKET_CHARACTERISTIC_UUID } from './gatt';

const MAX_LINK_COUNT = 6;
const NOTIFICATION_HEADER_BYTES = 3;
const MIN_MTU = MAX_PACKET_BYTES + NOTIFICATION_HEADER_BYTES;
// Android caches a phone's services, and the service UUID changes with each party.
const CONNECTION_OPTIONS = { requestMTU: MIN_MTU, refreshGatt: 'OnConnected', timeout: 8000 };
// iOS reports a device once in each scan, and Android allows five scan starts in 30 s.
const SCAN_DURATION_MS = 20_000;
const RECONNECT_INTERVAL_MS = 10_000;
const ROTATION_INTERVAL_MS = 20_000;
// When a peer's app restarts, the connection stays up but its notifications stop.
const IDLE_TIMEOUT_MS = 30_000;
// A phone's Bluetooth address rotates about this often.
const PEER_RETENTION_MS = 15 * MINUTE_MS;

const isAdvertising = (peer) => !hasElapsed(2 * SCAN_DURATION_MS, peer.advertisedAt);

const compareConnectionPriority = (first, second) =>
  Number(isAdvertising(second)) - Number(isAdvertising(first)) ||
  first.attemptedAt - second.attemptedAt;

/**
 * The central role: scans for `serviceUuid` and subscribes to the phones that it finds. A lost peer
 * is also retried by its address, because a locked iPhone does not appear in Android's scans.
 */
export class Receiver {
  peers = new Map();
  scanStartedAt = 0;
  scanError = null;
  rotatedAt = 0;
  connectingPeer = null;

  constructor({ manager, serviceUuid, onPacket }) {
    Object.assign(this, { manager, serviceUuid, onPacket });
  }

  listLinkedPeers() {
    return [...this.peers.values()].filter((peer) => peer.subscription);
  }

  findNextPeer() {
    return [...this.peers.values()]
      .filter((peer) => !peer.subscription && hasElapsed(RECONNECT_INTERVAL_MS, peer.attemptedAt))
      .sort(compareConnectionPriority)[0];
  }

  handleScanResult(error, device) {
    if (error) {
      this.scanError = error;
      return;
    }
    const { id } = device;
    const peer = this.peers.get(id) ?? { id, attemptedAt: 0, activeAt: 0, subscription: null };
    peer.advertisedAt = Date.now();
    this.peers.set(id, peer);
    this.connectNextPeer();
  }

  restartScan() {
    const { manager, serviceUuid } = this;
    const listener = (error, device) => this.handleScanResult(error, device);
    this.scanStartedAt = Date.now();
    this.scanError = null;
    manager.stopDeviceScan().catch(console.warn);
    manager
      .startDeviceScan([serviceUuid], { scanMode: ScanMode.Balanced }, listener)
      .catch(listener);
  }

  async openLink(peer) {
    const { manager } = this;
    const { mtu } = await manager.connectToDevice(peer.id, CONNECTION_OPTIONS);
    // iOS negotiates the MTU by itself, after it reports the connection.
    if (Platform.OS === 'android' && mtu < MIN_MTU) {
      throw new Error(`Negotiated mtu=${mtu} is below MIN_MTU=${MIN_MTU}.`);
    }
    await manager.discoverAllServicesAndCharacteristicsForDevice(peer.id);
    if (this.peers.get(peer.id) !== peer) {
      throw new Error(`The receiver stopped while connecting to id=${peer.id}.`);
    }
    const subscription = manager.monitorCharacteristicForDevice(
      peer.id,
      this.serviceUuid,
      PACKET_CHARACTERISTIC_UUID,
      (error, characteristic) => {
        if (peer.subscription !== subscription) {
          return;
        }
        if (error) {
          this.closeLink(peer);
        } else {
          peer.activeAt = Date.now();
          this.onPacket(Uint8Array.from(Buffer.from(characteristic.value ?? '', 'base64')));
        }
      },
    );
    peer.subscription = subscription;
  }

  closeLink(peer) {
    const { subscription } = peer;
    peer.subscription = null;
    subscription?.remove();
    // This rejects if the connection has already dropped, which is the usual reason to be here.
    return Promise.allSettled([this.manager.cancelDeviceConnection(peer.id)]);
  }

  /** One at a time: Android queues attempts, and a queued attempt's timeout is already running. */
  async connectNextPeer() {
    const peer = this.findNextPeer();
    if (!peer || this.connectingPeer || this.listLinkedPeers().length >= MAX_LINK_COUNT) {
      return;
    }
    this.connectingPeer = peer;
    peer.attemptedAt = Date.now();
    // Failure is routine at the edge of range. The peer is retried after RECONNECT_INTERVAL_MS.
    await this.openLink(peer).catch(() => this.closeLink(peer));
    this.connectingPeer = null;
    if (peer.subscription) {
      this.connectNextPeer();
    }
  }

  /** Without rotation, phones with all their links in use would never hear a late arrival. */
  rotateLinks() {
    const linkedPeers = this.listLinkedPeers();
    const waitingPeer = this.findNextPeer();
    const isRotationDue =
      linkedPeers.length >= MAX_LINK_COUNT && hasElapsed(ROTATION_INTERVAL_MS, this.rotatedAt);
    if (isRotationDue && waitingPeer && isAdvertising(waitingPeer)) {
      const [oldestPeer] = linkedPeers.sort(compareConnectionPriority);
      this.rotatedAt = Date.now();
      oldestPeer.attemptedAt = Date.now();
      this.closeLink(oldestPeer);
    }
  }

  removeInactivePeers() {
    for (const peer of this.peers.values()) {
      const isInUse = peer.subscription || peer === this.connectingPeer;
      if (isInUse && hasElapsed(IDLE_TIMEOUT_MS, Math.max(peer.activeAt, peer.attemptedAt))) {
        this.closeLink(peer);
      }
      if (!isInUse && hasElapsed(PEER_RETENTION_MS, Math.max(peer.activeAt, peer.advertisedAt))) {
        this.peers.delete(peer.id);
      }
    }
  }

  maintainLinks() {
    if (hasElapsed(SCAN_DURATION_MS, this.scanStartedAt)) {
      this.restartScan();
    }
    this.removeInactivePeers();
    this.rotateLinks();
    this.connectNextPeer();
  }

  stop() {
    if (this.scanStartedAt !== 0) {
      this.scanStartedAt = 0;
      this.scanError = null;
      this.manager.stopDeviceScan().catch(console.warn);
      this.listLinkedPeers().forEach((peer) => this.closeLink(peer));
      this.peers.clear();
    }
  }
}
