import http from 'node:http';
import CRC32 from 'crc-32';
import { listen } from '../../dev/backend/listen';
import { createMapServices } from '../../map/services/createMapServices';
import { PACK_FORMAT_VERSION } from '../../map/services/packManifest';
import { createMemoryFiles } from './memoryFiles';

const PACK_FILE_NAMES = ['map.pmtiles', 'paths.bin'];
const LAKE_DISTRICT_BOX = [-3.5, 54.2, -2.6, 54.7];

/** A Lake District pack whose two files each hold `content`. A higher `revision` is newer. */
export function createTestPack({ revision = 1, fileBytes = 600_000, ...fields } = {}) {
  const content = new Uint8Array(Buffer.alloc(fileBytes, `revision ${revision};`));
  const manifest = {
    formatVersion: PACK_FORMAT_VERSION,
    id: 'lake-district',
    name: 'Lake District',
    country: 'England',
    version: `v${revision}`,
    builtAt: revision,
    bbox: LAKE_DISTRICT_BOX,
    coverage: [LAKE_DISTRICT_BOX],
    sourceDate: '2021-08-01',
    credits: [],
    hasPathGrades: false,
    isInvented: false,
    sizeBytes: PACK_FILE_NAMES.length * fileBytes,
    files: PACK_FILE_NAMES.map((name) => ({
      name,
      sizeBytes: fileBytes,
      crc32: CRC32.buf(content),
    })),
    ...fields,
  };
  return { manifest, content };
}

/** Serves `server.pack` on loopback. `server.sendFile({ response, start, end })` can be replaced. */
export async function startPackServer() {
  const server = {
    reset() {
      server.pack = createTestPack();
      server.requestedOffsets = [];
      server.sendFile = server.sendRange;
    },
    sendRange: ({ response, start, end }) =>
      response.writeHead(206).end(server.pack.content.subarray(start, end + 1)),
  };
  const httpServer = http.createServer((request, response) => {
    if (request.url === '/index.json') {
      response.end(JSON.stringify({ packs: [server.pack.manifest] }));
    } else {
      const [start, end] = request.headers.range.match(/\d+/g).map(Number);
      server.requestedOffsets.push(start);
      server.sendFile({ response, start, end });
    }
  });
  await listen(httpServer, { host: '127.0.0.1', port: 0 });
  server.url = `http://127.0.0.1:${httpServer.address().port}`;
  server.close = () => httpServer.close().closeAllConnections();
  return server;
}

/** The map services as the app starts them. Pass the same `files` again to restart. */
export async function startMapServices({
  files = createMemoryFiles(),
  starterPack,
  isOnline = true,
  ...options
}) {
  const bundledMaps = {
    listStarterPacks: () => (starterPack ? [starterPack.manifest] : []),
    copyStarterFile: (pack, fileName, path) => files.write(path, starterPack.content),
  };
  const services = createMapServices({
    drivers: { files, bundledMaps, network: { isOnline: () => isOnline } },
    onError: () => {},
    releaseDelayMs: 0,
    ...options,
  });
  await services.regionDownloads.load();
  return {
    ...services,
    files,
    download: () => services.regionDownloads.download('lake-district'),
    getRegion: () =>
      services.regionDownloads.listRegions().find(({ id }) => id === 'lake-district'),
    async isInstalledIntact({ manifest, content }) {
      const pack = services.regions.getInstalled(manifest.id);
      if (pack?.version !== manifest.version) {
        return false;
      }
      const contents = await Promise.all(
        PACK_FILE_NAMES.map((name) => services.regions.readFile(pack, name)),
      );
      return contents.every((bytes) => Buffer.compare(bytes, content) === 0);
    },
  };
}
