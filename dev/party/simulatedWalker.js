import { offsetPoint } from '../../common/geo/distance';
import { BROADCAST_INTERVAL_MS } from '../../party/services/limits';
import { createMembership } from '../../party/services/membership';
import { Relay } from '../../party/services/relay';

const SPEED_MPS = 1.2;

/**
 * Another phone in the party, which circles `getCenter()` and runs the real relay over `radio`.
 * Resolves to a function that silences it, as if it had walked out of range.
 */
export async function startSimulatedWalker({ code, index, radio, getRandomBytes, getCenter }) {
  const name = `Walker ${String.fromCharCode('B'.charCodeAt(0) + index)}`;
  const radiusM = 120 + 60 * index;
  const membership = await createMembership({ code, isCreator: false, getRandomBytes });
  const relay = new Relay({ membership, getRandomBytes });
  const channel = radio.openChannel({
    serviceUuid: membership.serviceUuid,
    onPacket: (packet) => relay.receivePacket(packet),
  });

  async function broadcastPosition() {
    await channel.maintainLinks();
    const center = getCenter();
    if (center) {
      const walkedM = (SPEED_MPS * relay.clock.getTimeMs()) / 1000;
      const angleRad = 1 + 2 * index + walkedM / radiusM;
      const offset = { eastM: radiusM * Math.sin(angleRad), northM: radiusM * Math.cos(angleRad) };
      relay.recordFix(offsetPoint(center, offset));
    }
    relay.refreshOwnReport(name);
    await channel.broadcast(relay.buildPackets());
  }

  await broadcastPosition();
  const timer = setInterval(broadcastPosition, BROADCAST_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    channel.close();
  };
}
