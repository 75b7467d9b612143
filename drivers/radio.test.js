import { BROADCAST_INTERVAL_MS } from '../party/services/limits';
import { MockDevice } from '../test/support/bluetooth/mockDevice';
import { CAR_PARK, createRelayPhone, SUMMIT } from '../test/support/partyPhones';

const SERVICE_UUID = '0b5c7a10-52f1-4c2e-8d3a-6e9f1a2b3c4d';
// Three bytes for each character, so every packet has the maximum size.
const LONGEST_NAME = '山'.repeat(40);

let devices;

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const getReceivedPosition = (observer, subject) =>
  observer.getMember(subject.relay.memberId)?.position;

async function startPhone({ serviceUuid = SERVICE_UUID, ...deviceOptions }) {
  const device = new MockDevice({ devices, ...deviceOptions });
  const radio = device.loadRadioDriver();
  const phone = { device, ...createRelayPhone({ memberId: devices.length, name: LONGEST_NAME }) };
  phone.openChannel = () => {
    phone.channel = radio.openChannel({
      serviceUuid,
      onPacket: (packet) => phone.relay.receivePacket(packet),
    });
  };
  await radio.requestPermission();
  phone.openChannel();
  setInterval(async () => {
    phone.status = await phone.channel.maintainLinks();
    await phone.channel.broadcast(phone.buildPackets());
  }, BROADCAST_INTERVAL_MS);
  return phone;
}

async function startLinkedPair() {
  const pair = {
    android: await startPhone({ os: 'android' }),
    iphone: await startPhone({ os: 'ios' }),
  };
  await advanceSeconds(16);
  return pair;
}

beforeEach(() => {
  devices = [];
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('exchanging positions', () => {
  test.each([
    ['android', 'android'],
    ['android', 'ios'],
    ['ios', 'ios'],
  ])('%s and %s see each other within 15 s', async (firstOs, secondOs) => {
    const first = await startPhone({ os: firstOs });
    const second = await startPhone({ os: secondOs });
    second.relay.recordFix(SUMMIT);
    await advanceSeconds(15);
    expect([getReceivedPosition(first, second), getReceivedPosition(second, first)]).toEqual([
      SUMMIT,
      CAR_PARK,
    ]);
    expect(console.warn).not.toHaveBeenCalled();
  });

  test('phones in different parties do not connect', async () => {
    await startPhone({ os: 'android' });
    await startPhone({ os: 'ios', serviceUuid: SERVICE_UUID.replace('0b', 'ff') });
    await advanceSeconds(30);
    expect(devices.map((device) => device.peakLinkCount)).toEqual([0, 0]);
  });

  test('a notification is retried when the iOS queue is full', async () => {
    const { android, iphone } = await startLinkedPair();
    iphone.device.pendingQueueFullCount = 2;
    iphone.relay.recordFix(SUMMIT);
    await advanceSeconds(5);
    expect(getReceivedPosition(android, iphone)).toEqual(SUMMIT);
  });

  test('Android does not keep a link whose MTU would truncate packets', async () => {
    const android = await startPhone({ os: 'android' });
    await startPhone({ os: 'android', maxMtu: 23 });
    await advanceSeconds(15);
    expect(android.device).toMatchObject({ peakLinkCount: 1, links: new Map() });
  });

  test('a late joiner’s packets reach seven phones that have all six links in use', async () => {
    const phones = [];
    while (phones.length < 7) {
      phones.push(await startPhone({ os: phones.length % 2 ? 'ios' : 'android' }));
    }
    await advanceSeconds(20);
    const lateArrival = await startPhone({ os: 'android' });
    await advanceSeconds(30);
    expect(phones.map((phone) => getReceivedPosition(phone, lateArrival))).toEqual(
      Array(7).fill(CAR_PARK),
    );
    expect(Math.max(...devices.map((device) => device.peakLinkCount))).toBe(6);
  });

  test('closing ends advertising, scanning and every outgoing link', async () => {
    const { android } = await startLinkedPair();
    android.channel.close();
    await advanceSeconds(30);
    const { links, peripherals, events } = android.device;
    expect([links.size, peripherals.size, events.eventNames().length]).toEqual([0, 0, 0]);
  });
});

describe('reconnection', () => {
  async function expectExchangeWithin(seconds, { android, iphone }) {
    [android, iphone].forEach((phone) => phone.relay.recordFix(SUMMIT));
    await advanceSeconds(seconds);
    expect([getReceivedPosition(android, iphone), getReceivedPosition(iphone, android)]).toEqual([
      SUMMIT,
      SUMMIT,
    ]);
  }

  test.each([
    ['an open', false],
    ['a locked', true],
  ])('follows the return of %s iPhone to range', async (description, isLocked) => {
    const pair = await startLinkedPair();
    pair.iphone.device.isLocked = isLocked;
    pair.iphone.device.leaveRange();
    await advanceSeconds(120);
    pair.iphone.device.isInRange = true;
    await expectExchangeWithin(30, pair);
  });

  test('follows Bluetooth being switched off and straight on again', async () => {
    const pair = await startLinkedPair();
    pair.android.device.setAdapterState('PoweredOff');
    pair.android.device.setAdapterState('PoweredOn');
    await expectExchangeWithin(30, pair);
  });

  test('follows a restart of the peer that leaves the connection open', async () => {
    const pair = await startLinkedPair();
    pair.android.channel.close();
    pair.android.openChannel();
    await expectExchangeWithin(50, pair);
  });
});

describe('status', () => {
  test.each([
    ['on', { os: 'android' }],
    ['on', { os: 'android', apiLevel: 30 }],
    ['off', { os: 'ios', adapterState: 'PoweredOff' }],
    ['denied', { os: 'android', grantsPermissions: false }],
    ['denied', { os: 'ios', adapterState: 'Unauthorized' }],
    ['unsupported', { os: 'android', adapterState: 'Unsupported' }],
    ['locationOff', { os: 'android', isLocationOn: false }],
    ['advertisingFailed', { os: 'android', canAdvertise: false }],
  ])('is %s for %j', async (expected, deviceOptions) => {
    const phone = await startPhone(deviceOptions);
    await advanceSeconds(10);
    expect(phone.status).toBe(expected);
  });

  test('Android 11 is asked only for location', async () => {
    const { device } = await startPhone({ os: 'android', apiLevel: 30 });
    expect(device.grantedPermissions).toEqual(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION']);
  });
});
