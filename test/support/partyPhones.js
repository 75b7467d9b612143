import { randomBytes } from 'node:crypto';
import { Relay } from '../../party/services/relay';

export const CAR_PARK = { lat: 54.4355, lon: -2.9655 };
export const SUMMIT = { lat: 54.497, lon: -2.9917 };
export const getRandomBytes = (byteCount) => new Uint8Array(randomBytes(byteCount));

/** A relay whose wall clock is `time.nowMs`, or else the real time, plus `clockErrorMs`. */
export function createRelayPhone({
  memberId,
  time,
  name = `Walker ${memberId}`,
  position = CAR_PARK,
  clockErrorMs = 0,
  keyHex = 'ab'.repeat(32),
  isCreator = false,
  snapshot,
}) {
  const phone = { clockErrorMs };
  const relay = new Relay({
    membership: { memberId, keyHex, isCreator },
    snapshot,
    getRandomBytes,
    getWallClockMs: () => (time?.nowMs ?? Date.now()) + phone.clockErrorMs,
  });
  if (position) {
    relay.recordFix(position);
  }
  relay.refreshOwnReport(name);
  return Object.assign(phone, {
    relay,
    getMember: (id) => relay.listMembers().find((member) => member.memberId === id),
    buildPackets() {
      relay.refreshOwnReport(name);
      return relay.buildPackets();
    },
    sendTo: (receiver) =>
      phone.buildPackets().map((packet) => receiver.relay.receivePacket(packet)),
  });
}
