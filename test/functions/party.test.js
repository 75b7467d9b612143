import { HOUR_MS, MINUTE_MS } from '../../common/format/dates';
import { CloudLink } from '../../party/services/cloudLink';
import { generatePartyCode } from '../../party/services/partyCode';
import { CAR_PARK, createRelayPhone, getRandomBytes, SUMMIT } from '../support/partyPhones';
import { createSignedOutCloud, createTestUser, firestore, waitUntil } from './support/backend';

let creator;
let joiner;
let code;
const openLinks = [];

const joinParty = ({ cloud }, fields) =>
  cloud.call('joinParty', { code, isCreator: false, remainingMs: 24 * HOUR_MS, ...fields });
const readParty = async () => (await firestore.doc(`parties/${code}`).get()).data();
const getPositionReference = ({ uid }) => firestore.doc(`parties/${code}/partyPositions/${uid}`);

async function connectPhone(user, phoneOptions) {
  const phone = createRelayPhone(phoneOptions);
  const link = new CloudLink({
    cloud: user.cloud,
    network: { isOnline: () => true },
    session: { getUser: () => user },
    membership: { code, isCreator: user === creator },
    relay: phone.relay,
    onChange() {},
  });
  openLinks.push(link);
  await link.syncReports();
  return { ...phone, link };
}

beforeAll(async () => {
  [creator, joiner] = await Promise.all([createTestUser(), createTestUser()]);
});

beforeEach(() => {
  code = generatePartyCode(getRandomBytes);
});

afterEach(() => openLinks.splice(0).forEach((link) => link.close()));

describe('joinParty', () => {
  test('needs an account', async () => {
    await expect(joinParty({ cloud: createSignedOutCloud() })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test.each([{ code: 'A/B/CD' }, { remainingMs: 25 * HOUR_MS }])('refuses %j', async (fields) => {
    await expect(joinParty(joiner, fields)).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  test('lets the creator set the owner and expiry after a joiner found signal first', async () => {
    await joinParty(joiner);
    const { expiresAt, serverTime } = await joinParty(creator, {
      isCreator: true,
      remainingMs: HOUR_MS,
    });
    expect(await readParty()).toMatchObject({
      userId: creator.uid,
      memberIds: [joiner.uid, creator.uid],
    });
    expect(expiresAt - serverTime).toBeLessThanOrEqual(HOUR_MS);
  });

  test('keeps a second creator of the same code out', async () => {
    await joinParty(creator, { isCreator: true });
    await expect(joinParty(joiner, { isCreator: true })).rejects.toMatchObject({
      code: 'already-exists',
    });
  });

  test.each([
    [/has ended/, { expiresAt: new Date(0) }],
    [/is full/, { memberIds: Array.from({ length: 24 }, (unused, index) => `walker-${index}`) }],
  ])('refuses with a message matching %s', async (expectedMessage, fields) => {
    await joinParty(creator);
    await firestore.doc(`parties/${code}`).update(fields);
    const { link } = await connectPhone(joiner, { memberId: 2 });
    expect(link.getRefusalMessage()).toMatch(expectedMessage);
  });

  test('removes the positions of an earlier party with the same code', async () => {
    await getPositionReference(creator).set({ position: SUMMIT });
    await joinParty(joiner);
    expect((await getPositionReference(creator).get()).exists).toBe(false);
  });

  test('refuses a 21st code in an hour, but lets a member reconnect', async () => {
    const user = await createTestUser();
    const joinAnotherParty = () => joinParty(user, { code: generatePartyCode(getRandomBytes) });
    await joinParty(user);
    for (let joinCount = 1; joinCount < 20; joinCount += 1) {
      await joinAnotherParty();
    }
    await expect(joinAnotherParty()).rejects.toMatchObject({ code: 'resource-exhausted' });
    await expect(joinParty(user)).resolves.toHaveProperty('expiresAt');
  });
});

describe('positions through Firestore', () => {
  test('a newer position replaces one that came by radio', async () => {
    const sender = await connectPhone(creator, { memberId: 1 });
    const receiver = await connectPhone(joiner, { memberId: 2 });
    sender.sendTo(receiver);
    sender.relay.recordFix(SUMMIT);
    sender.relay.refreshOwnReport('Walker A');
    await sender.link.syncReports();
    await waitUntil(() => receiver.getMember(1).name === 'Walker A');
    expect(receiver.getMember(1).position).toEqual(SUMMIT);
  });

  test('an age comes from the server’s clock, whatever the phones’ clocks say', async () => {
    await connectPhone(creator, { memberId: 1, clockErrorMs: 3 * HOUR_MS });
    await getPositionReference(creator).update({
      ageMs: 0,
      sentAt: new Date(Date.now() - 10 * MINUTE_MS),
    });
    const receiver = await connectPhone(joiner, { memberId: 2, clockErrorMs: -5 * HOUR_MS });
    const member = await waitUntil(() => receiver.getMember(1));
    expect(member.position).toEqual(CAR_PARK);
    expect(Math.round(member.ageMs / MINUTE_MS)).toBe(10);
  });
});

describe('leaveParty', () => {
  test('removes the membership and the position', async () => {
    const observer = await connectPhone(creator, { memberId: 1 });
    await connectPhone(joiner, { memberId: 2 });
    const { version } = await waitUntil(() => observer.getMember(2));
    await joiner.cloud.call('leaveParty', { code, memberId: 2, version: version + 1 });
    await waitUntil(() => !observer.getMember(2));
    expect((await readParty()).memberIds).toEqual([creator.uid]);
    expect((await getPositionReference(joiner).get()).data()).toMatchObject({
      name: '',
      position: null,
    });
  });

  test('does nothing if it arrives after the walker has rejoined', async () => {
    await connectPhone(joiner, { memberId: 2 });
    await joiner.cloud.call('leaveParty', { code, memberId: 2, version: 0 });
    expect((await readParty()).memberIds).toEqual([joiner.uid]);
  });
});

test('deleting an account removes it from its parties', async () => {
  const user = await createTestUser();
  await joinParty(user, { isCreator: true });
  await connectPhone(user, { memberId: 1 });
  await user.cloud.call('deleteAccount', {});
  expect(await readParty()).toMatchObject({ userId: null, memberIds: [] });
  expect((await getPositionReference(user).get()).exists).toBe(false);
});
