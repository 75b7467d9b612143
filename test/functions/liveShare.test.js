import { createSignedOutCloud, createTestUser, firestore, WEB_URL } from './support/backend';
import { randomBytes } from 'node:crypto';
import { deriveToken } from '../../walks/liveShare/services/token';
import { createShareUpdate } from '../support/liveShareFixtures';

const createHexId = () => randomBytes(16).toString('hex');
const sendUpdate = (cloud, fields) =>
  cloud.call('updateLiveShare', createShareUpdate(Date.now(), fields));

async function fetchPage(token) {
  const response = await fetch(`${WEB_URL}/live/${token}`);
  return { status: response.status, text: await response.text() };
}

let owner;
let shareId;
let token;

beforeAll(async () => {
  owner = await createTestUser();
});

beforeEach(async () => {
  shareId = createHexId();
  token = deriveToken(owner.uid, shareId);
  await sendUpdate(owner.cloud, { shareId });
});

test('the page refers to no other host', async () => {
  const { text } = await fetchPage(token);
  expect(text).toContain('Walker A is out walking');
  expect(text).not.toMatch(/https?:\/\//);
});

test('a link pasted with a full stop still opens', async () => {
  expect((await fetchPage(`${token}.`)).status).toBe(200);
});

test('another account cannot change a share, even with its id', async () => {
  const other = await createTestUser();
  await sendUpdate(other.cloud, { shareId, sequence: 2, status: 'finished', endedAt: Date.now() });
  expect((await fetchPage(token)).text).toContain('Walker A is out walking');
});

test('a signed-out caller is refused', async () => {
  await expect(sendUpdate(createSignedOutCloud(), { shareId })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('switching off erases the walk from the document', async () => {
  await sendUpdate(owner.cloud, { shareId, sequence: 2, status: 'off' });
  const fieldNames = Object.keys((await firestore.doc(`liveShares/${token}`).get()).data());
  expect(fieldNames.sort().join()).toBe('active,dueBackAt,expiresAt,heardAt,sequence,token,userId');
});

test('expired, unknown and malformed tokens get the same response', async () => {
  await firestore.doc(`liveShares/${token}`).update({ expiresAt: new Date() });
  const [expired, ...others] = await Promise.all([token, createHexId(), 'abc'].map(fetchPage));
  expect(expired.status).toBe(404);
  expect(others).toEqual([expired, expired]);
});
