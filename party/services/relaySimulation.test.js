import fc from 'fast-check';
import { createRelayPhone } from '../../test/support/partyPhones';
import { BROADCAST_INTERVAL_MS } from './limits';

const WALKER_COUNT = 12;
const RUN_COUNT = 100;
const LOSS_RATE = 0.3;
const DURATION_MS = 60_000;
const RANGE_M = 50;

const randomFractions = fc.infiniteStream(fc.noBias(fc.nat(9999)).map((value) => value / 10_000));

/** Walkers strung out along a path, each in range of the next, with clocks up to 12 h wrong. */
function createWalkers({ time, getRandom }) {
  let distanceM = 0;
  return Array.from({ length: WALKER_COUNT }, (unused, memberId) => {
    distanceM += getRandom() * RANGE_M;
    const name = 'W'.repeat(1 + getRandom() * 40);
    const clockErrorMs = Math.round((getRandom() - 0.5) * 86_400_000);
    const phaseMs = Math.floor(getRandom() * BROADCAST_INTERVAL_MS);
    return {
      memberId,
      distanceM,
      phaseMs,
      phone: createRelayPhone({ memberId, time, name, clockErrorMs }),
    };
  });
}

const listNeighbours = (walkers, walker) =>
  walkers.filter(
    (other) => other !== walker && Math.abs(other.distanceM - walker.distanceM) <= RANGE_M,
  );

/** Breadth-first search: a Map's iterator also visits entries added during the loop. */
function countHops(walkers, origin) {
  const hopCounts = new Map([[origin, 0]]);
  for (const [walker, hopCount] of hopCounts) {
    listNeighbours(walkers, walker)
      .filter((neighbour) => !hopCounts.has(neighbour))
      .forEach((neighbour) => hopCounts.set(neighbour, hopCount + 1));
  }
  hopCounts.delete(origin);
  return hopCounts;
}

/** Returns `{ hopCount, isSeen }` for every ordered pair of walkers. */
function runSimulation(fractions) {
  const getRandom = () => fractions.next().value;
  const time = { nowMs: 0 };
  const walkers = createWalkers({ time, getRandom }).sort((a, b) => a.phaseMs - b.phaseMs);
  for (let roundMs = 0; roundMs < DURATION_MS; roundMs += BROADCAST_INTERVAL_MS) {
    for (const sender of walkers) {
      time.nowMs = roundMs + sender.phaseMs;
      const packets = sender.phone.buildPackets();
      for (const { phone } of listNeighbours(walkers, sender)) {
        packets
          .filter(() => getRandom() >= LOSS_RATE)
          .forEach((packet) => phone.relay.receivePacket(packet));
      }
    }
  }
  return walkers.flatMap((walker) =>
    [...countHops(walkers, walker)].map(([other, hopCount]) => ({
      hopCount,
      isSeen: Boolean(walker.phone.getMember(other.memberId)?.position),
    })),
  );
}

describe('12 walkers with 30% packet loss', () => {
  let runs;
  beforeAll(() => {
    runs = fc.sample(randomFractions, { numRuns: RUN_COUNT }).map(runSimulation);
  });

  test('everyone within 3 hops is seen within 60 s in at least 95% of runs', () => {
    const completeRuns = runs.filter((pairs) =>
      pairs.every(({ hopCount, isSeen }) => isSeen || hopCount > 3),
    );
    expect(completeRuns.length / RUN_COUNT).toBeGreaterThanOrEqual(0.95);
  });

  test('nobody at 4 hops or more is ever seen', () => {
    const distantPairs = runs.flat().filter(({ hopCount }) => hopCount >= 4);
    expect(distantPairs.length).toBeGreaterThan(RUN_COUNT);
    expect(distantPairs.filter(({ isSeen }) => isSeen)).toEqual([]);
  });
});
