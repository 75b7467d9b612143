import { addProtocol } from 'maplibre-gl';
import { PMTiles, Protocol } from 'pmtiles';
import browserFiles from '../browserFiles';

const FILE_URL_PREFIX = 'opfs://app/';
const ARCHIVE_URL_PREFIX = 'pmtiles://';
const archiveProtocol = new Protocol();

export const getFileUrl = (path) => `${FILE_URL_PREFIX}${path}`;
const toPath = (url) => url.slice(FILE_URL_PREFIX.length);

addProtocol('pmtiles', async (request, abortController) => {
  const { data } = await archiveProtocol.tilev4(request, abortController);
  // maplibre-gl would wait for ever on a raster tile with no data.
  return { data: data ?? new ArrayBuffer(0) };
});
addProtocol('opfs', async ({ url, type }) => {
  const bytes = await browserFiles.readBytes(toPath(url));
  if (!bytes) {
    // maplibre-gl would fall back to a system font, which hides a fault that phones have.
    const error = new Error(`The map requested ${url}, which does not exist.`);
    globalThis.reportError(error);
    throw error;
  }
  return { data: type === 'json' ? JSON.parse(new TextDecoder().decode(bytes)) : bytes.buffer };
});

function openArchive(fileUrl) {
  return new PMTiles({
    getKey: () => fileUrl,
    getBytes: async (offset, length) => ({
      data: (await browserFiles.readRange(toPath(fileUrl), offset, length)).buffer,
    }),
  });
}

export function registerArchives(mapStyle) {
  Object.values(mapStyle.sources)
    .map(({ url }) => url.slice(ARCHIVE_URL_PREFIX.length))
    .forEach((fileUrl) => archiveProtocol.add(openArchive(fileUrl)));
}
