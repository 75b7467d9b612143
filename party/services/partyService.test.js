import { getJob } from '../../account/sync/services/outbox';
import { createEmitter } from '../../common/emitter';
import { HOUR_MS, MINUTE_MS } from '../../common/format/dates';
import { createDatabase } from '../../common/storage/database';
import { createMemoryFiles } from '../../test/support/memoryFiles';
import { CAR_PARK, getRandomBytes, SUMMIT } from '../../test/support/partyPhones';
import { createPartyService, partyDepartureJobs } from './partyService';

let medium;
let errors;

function createRadio() {
  const radio = {
    openChannelCount: 0,
    requestPermission: async () => {},
    openChannel({ serviceUuid, onPacket }) {
      radio.openChannelCount += 1;
      const unsubscribe = medium.subscribe(
        (frame) => frame.serviceUuid === serviceUuid && onPacket(frame.packet),
      );
      return {
        maintainLinks: async () => 'on',
        broadcast: async (packets) =>
          packets.forEach((packet) => medium.emit({ serviceUuid, packet })),
        close() {
          radio.openChannelCount -= 1;
          unsubscribe();
        },
      };
    },
  };
  return radio;
}

async function createPhone({ name, files = createMemoryFiles(), user = null }) {
  const database = createDatabase({ files });
  await database.open();
  const stopWatching = jest.fn();
  const radio = createRadio();
  const location = {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    watchPosition(listener) {
      listener(CAR_PARK);
      return stopWatching;
    },
  };
  const service = createPartyService({
    database,
    drivers: { radio, location, cloud: null, random: { getRandomBytes } },
    session: { getUser: () => user, getDisplayName: () => name },
    onError: (error) => errors.push(error),
  });
  service.resumeParty();
  return {
    ...service,
    files,
    database,
    radio,
    stopWatching,
    getParty: () => service.getState().party,
  };
}

async function createPair({ user } = {}) {
  const creator = await createPhone({ name: 'Walker A' });
  const joiner = await createPhone({ name: 'Walker B', user });
  await creator.startParty();
  const { code } = creator.getParty();
  await joiner.joinParty(code);
  await jest.advanceTimersByTimeAsync(30_000);
  return { creator, joiner, code };
}

beforeEach(() => {
  // Key derivation yields through setTimeout.
  jest.useFakeTimers({ doNotFake: ['setTimeout', 'nextTick', 'queueMicrotask'] });
  medium = createEmitter();
  errors = [];
});

afterEach(() => {
  jest.useRealTimers();
  expect(errors).toEqual([]);
});

test('two phones with no account and no network see each other', async () => {
  const { creator, joiner } = await createPair();
  expect(creator.getParty().members).toMatchObject([{ name: 'Walker B', position: CAR_PARK }]);
  expect(joiner.getParty().members).toMatchObject([{ name: 'Walker A', position: CAR_PARK }]);
});

test('neither the code nor a name is transmitted in clear', async () => {
  let transmitted = '';
  medium.subscribe(({ serviceUuid, packet }) => {
    transmitted += serviceUuid.toUpperCase() + Buffer.from(packet).toString('latin1');
  });
  const { code } = await createPair();
  expect(transmitted).not.toBe('');
  expect(transmitted).not.toMatch(new RegExp(`${code}|Walker`));
});

test('the location task keeps positions flowing while timers are stopped', async () => {
  const { creator, joiner } = await createPair();
  jest.setSystemTime(Date.now() + MINUTE_MS);
  await joiner.handleTrackedPosition({ position: SUMMIT, positionReceivedAt: Date.now() - 2000 });
  expect(creator.getParty().members).toMatchObject([{ position: SUMMIT, ageMs: 2000 }]);
});

test('a restart resumes the party with the last known positions', async () => {
  const { joiner, code } = await createPair();
  const restarted = await createPhone({ name: 'Walker B', files: joiner.files });
  expect(restarted.getParty()).toMatchObject({ code, members: [{ position: CAR_PARK }] });
});

describe('leaving', () => {
  test('removes the member from the other phone', async () => {
    const { creator, joiner } = await createPair();
    await joiner.leaveParty();
    expect(creator.getParty().members).toEqual([]);
  });

  test('releases the GPS and the radio', async () => {
    const { joiner } = await createPair();
    await joiner.leaveParty();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(joiner.stopWatching).toHaveBeenCalledTimes(1);
    expect(joiner.radio.openChannelCount).toBe(0);
  });

  test('outlasts a restart', async () => {
    const { joiner } = await createPair();
    await joiner.leaveParty();
    expect((await createPhone({ name: 'Walker B', files: joiner.files })).getParty()).toBeNull();
  });

  test('is queued for the server when signed in', async () => {
    const { joiner, code } = await createPair({ user: { uid: 'walker-b' } });
    await joiner.leaveParty();
    expect(getJob(joiner.database, partyDepartureJobs, code)).toMatchObject({
      state: 'queued',
      payload: { code },
    });
  });

  test('and rejoining keeps the member id', async () => {
    const { creator, joiner, code } = await createPair();
    const [{ memberId }] = creator.getParty().members;
    await joiner.leaveParty();
    await joiner.joinParty(code);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(creator.getParty().members).toMatchObject([{ memberId, name: 'Walker B' }]);
  });
});

test('a party expires after 24 hours and releases the radio', async () => {
  const { creator } = await createPair();
  jest.setSystemTime(Date.now() + 24 * HOUR_MS);
  await jest.advanceTimersByTimeAsync(1000);
  expect(creator.getState()).toEqual({ party: null, hasExpired: true });
  expect(creator.radio.openChannelCount).toBe(0);
});
