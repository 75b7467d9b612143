import { getSharedRoutePath, isSharedRouteId } from '../../routes/sharing/services/links';
import { parseSharedRouteDocument } from '../../routes/sharing/services/sharedRouteDocument';
import { readDocument } from '../common/admin';
import { defineHttpEndpoint } from '../common/endpoints';
import { sendPage } from '../common/html';
import { buildRoutePage, NOT_PUBLISHED_PAGE } from './pageContent';

async function readSharedRoute(id) {
  return parseSharedRouteDocument({ id, data: await readDocument(getSharedRoutePath(id)) });
}

/** Serves /route/ID, the page behind a published route's link and QR code. */
export const routePage = defineHttpEndpoint({}, async (request, response) => {
  const id = request.path.split('/').filter(Boolean).at(-1);
  const route = isSharedRouteId(id) ? await readSharedRoute(id) : null;
  sendPage(response, route ? buildRoutePage(route) : NOT_PUBLISHED_PAGE);
});
