import { HOUR_MS, MINUTE_MS } from '../../common/format/dates';
import { offsetPoint } from '../../common/geo/distance';
import { CAR_PARK, createRelayPhone, SUMMIT } from '../../test/support/partyPhones';

let time;
let first;
let second;

const createPhone = (memberId, options) => createRelayPhone({ memberId, time, ...options });
const restartPhone = ({ relay }) =>
  createPhone(relay.memberId, {
    position: null,
    snapshot: JSON.parse(JSON.stringify(relay.getSnapshot())),
  });

beforeEach(() => {
  time = { nowMs: Date.UTC(2027, 0, 9, 9) };
  first = createPhone(1, { isCreator: true });
  second = createPhone(2);
});

describe('relaying', () => {
  test('a neighbour receives the name and position', () => {
    first.sendTo(second);
    expect(second.getMember(1)).toMatchObject({
      name: 'Walker 1',
      position: CAR_PARK,
      hopCount: 1,
      ageMs: 0,
    });
  });

  test('a member with no fix is listed without a position', () => {
    createPhone(3, { position: null }).sendTo(first);
    expect(first.getMember(3).position).toBeNull();
  });

  test('a report crosses three links and not a fourth', () => {
    const chain = [first, second, createPhone(3), createPhone(4), createPhone(5)];
    const receivers = chain.slice(1);
    receivers.forEach((receiver, index) => chain[index].sendTo(receiver));
    expect(receivers.map((phone) => phone.getMember(1)?.hopCount)).toEqual([1, 2, 3, undefined]);
  });

  test('a report that returns through a loop changes nothing', () => {
    const third = createPhone(3);
    first.sendTo(second);
    second.sendTo(third);
    time.nowMs += 5000;
    third.sendTo(second);
    third.sendTo(first);
    expect(second.getMember(1)).toMatchObject({ hopCount: 1, ageMs: 5000 });
    expect(first.getMember(1)).toBeUndefined();
  });

  test('a shorter path lowers the hop count', () => {
    const third = createPhone(3);
    first.sendTo(second);
    second.sendTo(third);
    first.sendTo(third);
    expect(third.getMember(1).hopCount).toBe(1);
  });

  test('an older report from the cloud does not replace a newer one from the radio', () => {
    const olderReport = first.relay.getOwnReport();
    first.relay.recordFix(SUMMIT);
    first.sendTo(second);
    second.relay.mergeReport(olderReport);
    expect(second.getMember(1).position).toEqual(SUMMIT);
  });

  test.each([
    [29_999, 40, false],
    [30_000, 40, true],
    [5000, 99, false],
    [5000, 101, true],
  ])('after %i ms and %i m, a new report is issued: %s', (elapsedMs, northM, expected) => {
    first.sendTo(second);
    time.nowMs += elapsedMs;
    first.relay.recordFix(offsetPoint(CAR_PARK, { northM }));
    expect(first.sendTo(second)).toEqual([expected]);
  });

  test('an older relayed report does not bring back a member who left', () => {
    const third = createPhone(3);
    first.sendTo(third);
    first.relay.reportDeparture();
    second.relay.receivePacket(first.relay.buildPackets()[0]);
    third.sendTo(second);
    expect(second.getMember(1)).toBeUndefined();
  });

  test('the table stops growing at 48 members', () => {
    for (let memberId = 10; memberId < 130; memberId += 1) {
      createPhone(memberId).sendTo(first);
    }
    expect(first.relay.listMembers()).toHaveLength(48);
  });
});

describe('dropped packets', () => {
  test('a packet from another party', () => {
    expect(createPhone(3, { keyHex: 'cd'.repeat(32) }).sendTo(first)).toEqual([false]);
  });

  test('a packet with any byte altered', () => {
    const [packet] = first.buildPackets();
    packet.forEach((byte, index) => second.relay.receivePacket(packet.with(index, byte ^ 1)));
    expect(second.relay.listMembers()).toEqual([]);
  });

  test('a packet truncated to any length', () => {
    const [packet] = first.buildPackets();
    packet.forEach((byte, index) => second.relay.receivePacket(packet.slice(0, index)));
    expect(second.relay.listMembers()).toEqual([]);
  });

  test('a packet older than the last one from its sender', () => {
    createPhone(3, { name: '山'.repeat(40) }).sendTo(first);
    const [, packetAboutThird] = first.buildPackets();
    second.relay.receivePacket(first.buildPackets()[0]);
    expect(second.relay.receivePacket(packetAboutThird)).toBe(false);
  });

  test('a replay, which leaves the age growing', () => {
    const [packet] = first.buildPackets();
    second.relay.receivePacket(packet);
    time.nowMs += 10 * MINUTE_MS;
    second.relay.receivePacket(packet);
    expect(second.getMember(1).ageMs).toBe(10 * MINUTE_MS);
  });

  test('a packet recorded out of range and played later, even after a restart', () => {
    first.sendTo(second);
    second.sendTo(first);
    first.relay.recordFix(SUMMIT);
    const [packet] = first.buildPackets();
    time.nowMs += 10 * MINUTE_MS;
    expect(restartPhone(second).relay.receivePacket(packet)).toBe(false);
  });
});

describe('ages', () => {
  test('add up along a chain of phones whose clocks differ by hours', () => {
    const fastPhone = createPhone(3, { clockErrorMs: 5 * HOUR_MS });
    const slowPhone = createPhone(4, { clockErrorMs: -30 * HOUR_MS });
    time.nowMs += MINUTE_MS;
    first.sendTo(fastPhone);
    time.nowMs += 2 * MINUTE_MS;
    fastPhone.sendTo(slowPhone);
    time.nowMs += 4 * MINUTE_MS;
    expect(slowPhone.getMember(1).ageMs).toBe(7 * MINUTE_MS);
  });

  test('do not shrink when the clock is set back', () => {
    time.nowMs += MINUTE_MS;
    first.sendTo(second);
    second.clockErrorMs = -HOUR_MS;
    expect(second.getMember(1).ageMs).toBe(MINUTE_MS);
  });

  test('recover in one exchange after the clock is set forward', () => {
    first.sendTo(second);
    second.clockErrorMs = HOUR_MS;
    second.sendTo(first);
    first.relay.recordFix(SUMMIT);
    first.sendTo(second);
    expect(second.getMember(1)).toMatchObject({ position: SUMMIT, ageMs: 0 });
  });

  test('include the time for which the app was closed', () => {
    first.sendTo(second);
    time.nowMs += HOUR_MS;
    expect(restartPhone(second).getMember(1).ageMs).toBe(HOUR_MS);
  });

  test('follow the newest fix when an older one arrives later', () => {
    first.relay.recordFix(SUMMIT, MINUTE_MS);
    first.sendTo(second);
    expect(second.getMember(1)).toMatchObject({ position: CAR_PARK, ageMs: 0 });
  });
});

describe('expiry', () => {
  test('a late joiner learns it from the party', () => {
    time.nowMs += 3 * HOUR_MS;
    const lateJoiner = createPhone(3);
    first.sendTo(lateJoiner);
    expect(lateJoiner.relay.getRemainingMs()).toBe(21 * HOUR_MS);
  });

  test('a clock set forward on one phone does not shorten it for the others', () => {
    first.sendTo(second);
    second.clockErrorMs = 23 * HOUR_MS;
    second.sendTo(first);
    expect(first.relay.getRemainingMs()).toBe(24 * HOUR_MS);
  });
});
