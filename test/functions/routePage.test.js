import { randomBytes } from 'node:crypto';
import { getAppLink, getSharedRoutePath, getWebLink } from '../../routes/sharing/services/links';
import { buildSharedRouteDocument } from '../../routes/sharing/services/sharedRouteDocument';
import { createShapeRoute, SHAPES } from '../support/courseWalks';
import { firestore, WEB_URL } from './support/backend';

const DOCUMENT = buildSharedRouteDocument(createShapeRoute(SHAPES.loop), {
  authorName: 'Walker A',
  now: 1,
});

async function fetchPage(id) {
  const response = await fetch(getWebLink(WEB_URL, id));
  return { id, status: response.status, text: await response.text() };
}

async function fetchPublishedRoute(fields) {
  const id = randomBytes(16).toString('hex');
  await firestore.doc(getSharedRoutePath(id)).set({ ...DOCUMENT, userId: 'owner', ...fields });
  return fetchPage(id);
}

test('the page opens the route in the app', async () => {
  const { id, text } = await fetchPublishedRoute();
  expect(text).toContain(`href="${getAppLink(id)}"`);
});

test('markup in a name stays text', async () => {
  const { text } = await fetchPublishedRoute({ name: '<script>', authorName: '<script>' });
  expect(text).toContain('&lt;script&gt;');
  expect(text).not.toContain('<script>');
});

test.each([
  ['an unknown id', () => fetchPage('0'.repeat(32))],
  ['a malformed id', () => fetchPage('not-an-id')],
  ['a malformed line', () => fetchPublishedRoute({ line: { ...DOCUMENT.line, positions: '' } })],
])('%s is not found', async (title, requestPage) => {
  expect(await requestPage()).toMatchObject({
    status: 404,
    text: expect.stringContaining('not published'),
  });
});
