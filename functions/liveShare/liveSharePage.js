import { HEX_ID_PATTERN } from '../../walks/liveShare/services/token';
import { defineHttpEndpoint } from '../common/endpoints';
import { sendPage } from '../common/html';
import { getShareReference } from './shareDocuments';

/** A link pasted from a message often keeps the punctuation that followed it. */
function parseToken(path) {
  const lastSegment = path.split('/').filter(Boolean).at(-1) ?? '';
  const token = lastSegment.toLowerCase().replace(/[.,;:!)]{1,3}$/, '');
  return HEX_ID_PATTERN.test(token) ? token : null;
}

/** Serves /live/TOKEN. */
export const liveSharePage = defineHttpEndpoint({}, async (request, response) => {
  // The page needs the hill table and the grid projections, which other functions should not load.
  const { buildSharePage, UNAVAILABLE_PAGE } = await import('./page/buildPage');
  const token = parseToken(request.path);
  try {
    const share = token && (await getShareReference(token).get()).data();
    sendPage(response, buildSharePage(share, Date.now()));
  } catch (error) {
    console.error(error);
    sendPage(response, UNAVAILABLE_PAGE);
  }
});
