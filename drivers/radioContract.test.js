import { randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';
import { sleep } from '../common/async';
import { MAX_PACKET_BYTES } from '../common/radioLimits';
import { createSimulatedRadio } from '../dev/drivers/simulatedRadio';
import radioServer from '../dev/servers/radio';
import { MockDevice } from '../test/support/bluetooth/mockDevice';

const PACKET = Uint8Array.from({ length: MAX_PACKET_BYTES }, (unused, index) => 255 - index);
const POLL_INTERVAL_MS = 20;
const devices = [];
let server;

beforeAll(async () => {
  globalThis.WebSocket = WebSocket;
  server = await radioServer.start({ host: '127.0.0.1', port: 0 });
});

afterAll(() => new Promise((resolve) => server.close(resolve)));

describe.each([
  ['the Bluetooth driver', () => new MockDevice({ devices, os: 'android' }).loadRadioDriver()],
  [
    'the simulated radio',
    () => createSimulatedRadio({ serverUrl: `http://127.0.0.1:${server.address().port}` }),
  ],
])('%s', (name, createRadio) => {
  let sender;
  let member;
  let nonMember;

  async function openEndpoint(serviceUuid) {
    const radio = createRadio();
    const packets = [];
    await radio.requestPermission();
    const channel = radio.openChannel({ serviceUuid, onPacket: (packet) => packets.push(packet) });
    return { channel, packets, status: await channel.maintainLinks() };
  }

  beforeAll(async () => {
    const serviceUuid = randomUUID();
    sender = await openEndpoint(serviceUuid);
    nonMember = await openEndpoint(randomUUID());
    member = await openEndpoint(serviceUuid);
    while (member.packets.length === 0) {
      await sender.channel.broadcast([PACKET]);
      await sleep(POLL_INTERVAL_MS);
    }
  });

  afterAll(() => [sender, member, nonMember].forEach(({ channel }) => channel.close()));

  test('reports that it is on', () => {
    expect(sender.status).toBe('on');
  });

  test('delivers a packet of the maximum size unchanged', () => {
    expect(member.packets[0]).toEqual(PACKET);
  });

  test('delivers nothing to the sender or to another service UUID', () => {
    expect([...sender.packets, ...nonMember.packets]).toEqual([]);
  });
});
