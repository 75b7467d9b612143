import { randomBytes, randomUUID } from 'node:crypto';
import { DEFAULT_UNITS } from '../../common/format/units';
import { firestore, WEB_URL } from './support/backend';

const MARKUP = '<img src=x onerror=alert(1)>';

const createList = (itemFields, name = 'Day pack') => ({
  name,
  createdAt: 1,
  walkId: 'private-walk',
  items: [{ id: 'stove', name: 'Stove', category: 'other', weightG: 397, ...itemFields }],
});

async function fetchPage(token) {
  const response = await fetch(`${WEB_URL}/gear/${token}`);
  return { status: response.status, text: await response.text() };
}

async function fetchSharedList(gearList, { userId = randomUUID(), units = DEFAULT_UNITS } = {}) {
  const token = randomBytes(16).toString('hex');
  await firestore
    .batch()
    .set(firestore.doc(`users/${userId}/gearLists/list`), gearList)
    .set(firestore.doc(`users/${userId}/preferences/units`), { value: units })
    .set(firestore.doc(`sharedGearLists/${token}`), { userId, gearListId: 'list' })
    .commit();
  return fetchPage(token);
}

test('weights are in the owner’s unit', async () => {
  const { text } = await fetchSharedList(createList(), {
    units: { ...DEFAULT_UNITS, weight: 'oz' },
  });
  expect(text).toContain('14.0 oz');
});

test('markup in any field is escaped', async () => {
  const fields = {
    name: MARKUP,
    description: MARKUP,
    importedCategory: MARKUP,
    url: `https://example.test/">${MARKUP}`,
  };
  const { text } = await fetchSharedList(createList(fields, MARKUP));
  expect(text).toContain('&lt;img');
  expect(text).not.toContain('<img');
});

test('only a web address becomes a link', async () => {
  const page = await fetchSharedList(createList({ url: 'data:text/html,https://' }));
  expect(page).toEqual({ status: 200, text: expect.not.stringContaining('data:text') });
});

test('the owner, the walk and prices stay private', async () => {
  const page = await fetchSharedList(createList({ price: 'private-price' }), {
    userId: `private-${randomUUID()}`,
  });
  expect(page).toEqual({ status: 200, text: expect.not.stringContaining('private-') });
});

test.each([
  ['a deleted list', () => fetchSharedList({ deletedAt: 1 })],
  ['a malformed list', () => fetchSharedList(createList({ weightG: 'heavy' }))],
  ['an unknown token', () => fetchPage('0'.repeat(32))],
  ['a malformed token', () => fetchPage('not-a-token')],
])('%s is not found', async (title, requestPage) => {
  expect(await requestPage()).toEqual({ status: 404, text: expect.stringContaining('not shared') });
});
