import fc from 'fast-check';
import { createTestPack, startMapServices, startPackServer } from '../../test/support/regionPacks';

const CHUNK_BYTES = 512 * 1024;
let server;

beforeAll(async () => {
  server = await startPackServer();
});
beforeEach(() => server.reset());
afterAll(() => server.close());

const startPhone = (options) => startMapServices({ regionsUrl: server.url, ...options });
const listPackPaths = ({ files }) =>
  files.listAllPaths().filter((path) => path.startsWith('regions/'));

function interruptSecondChunk(interrupt) {
  server.sendFile = (exchange) =>
    exchange.start === 0 ? server.sendRange(exchange) : interrupt(exchange);
}

describe('a download', () => {
  test('is usable offline after a restart', async () => {
    const { files, download } = await startPhone();
    await download();
    const phone = await startPhone({ files, isOnline: false });
    expect(await phone.isInstalledIntact(server.pack)).toBe(true);
  });

  test('reports the bytes received', async () => {
    const phone = await startPhone();
    const byteCounts = new Set();
    phone.regionDownloads.subscribe(() => byteCounts.add(phone.getRegion().receivedBytes));
    await phone.download();
    expect([...byteCounts]).toEqual([0, CHUNK_BYTES, 600_000, 600_000 + CHUNK_BYTES, 1_200_000]);
  });

  test('is paused after a restart, with its progress', async () => {
    const { files, download } = await startPhone();
    interruptSecondChunk(({ response }) => response.destroy());
    await download();
    const phone = await startPhone({ files, isOnline: false });
    expect(phone.getRegion()).toMatchObject({
      status: 'paused',
      receivedBytes: CHUNK_BYTES,
      installedPack: null,
    });
  });

  test('resumes from where it was paused', async () => {
    const phone = await startPhone();
    interruptSecondChunk(() => phone.regionDownloads.pause('lake-district'));
    await phone.download();
    server.reset();
    await phone.download();
    expect(server.requestedOffsets).toEqual([CHUNK_BYTES, 0, CHUNK_BYTES]);
    expect(await phone.isInstalledIntact(server.pack)).toBe(true);
  });

  test('resumes from a server that ignores ranges', async () => {
    const phone = await startPhone();
    interruptSecondChunk(({ response }) => response.end(server.pack.content));
    await phone.download();
    expect(await phone.isInstalledIntact(server.pack)).toBe(true);
  });

  test('leaves no files when it is cancelled', async () => {
    const phone = await startPhone();
    await new Promise((resolve) => {
      interruptSecondChunk(() => resolve(phone.regionDownloads.cancel('lake-district')));
      phone.download();
    });
    expect(phone.getRegion().status).toBe('none');
    expect(listPackPaths(phone)).toEqual([]);
  });

  test('survives being started twice', async () => {
    const phone = await startPhone();
    await Promise.all([phone.download(), phone.download()]);
    expect(phone.getRegion().status).toBe('ready');
    expect(await phone.isInstalledIntact(server.pack)).toBe(true);
  });

  test('says so when the phone is offline', async () => {
    const phone = await startPhone({ isOnline: false });
    await phone.download();
    expect(phone.getRegion().errorMessage).toMatch(/offline/);
  });

  test.each([
    ['another format version', { formatVersion: 999 }],
    ['a file outside its directory', { files: [{ name: '../../log', sizeBytes: 1, crc32: 0 }] }],
    ['a size over the limit', { sizeBytes: 1e12 }],
  ])('refuses a pack with %s', async (description, fields) => {
    server.pack = createTestPack(fields);
    const phone = await startPhone();
    await phone.download();
    expect(phone.getRegion().errorMessage).toMatch(/not been published/);
    expect(server.requestedOffsets).toEqual([]);
  });
});

describe('an update', () => {
  async function startWithUpdatePublished({ fileBytes, ...options } = {}) {
    const oldPack = createTestPack({ fileBytes });
    const phone = await startPhone({ starterPack: oldPack, ...options });
    await phone.regionDownloads.installStarterPacks();
    server.pack = createTestPack({ revision: 2, fileBytes });
    return { phone, oldPack };
  }

  test('is offered once the catalogue is refreshed', async () => {
    const { phone } = await startWithUpdatePublished();
    await phone.regionCatalogue.refresh();
    expect(phone.getRegion()).toMatchObject({ status: 'ready', availablePack: { version: 'v2' } });
  });

  test('replaces the old version', async () => {
    const { phone } = await startWithUpdatePublished();
    await phone.regionCatalogue.refresh();
    await phone.download();
    expect(await phone.isInstalledIntact(server.pack)).toBe(true);
    expect(await phone.files.list('regions/lake-district')).toEqual(['v2']);
  });

  test.each([
    ['a dropped connection', /connection dropped/, ({ response }) => response.destroy()],
    ['a server error', /Try again later/, ({ response }) => response.writeHead(503).end()],
    ['a Wi-Fi sign-in page', /sign in/, ({ response }) => response.end('<html>Log in</html>')],
    [
      'damaged bytes',
      /damaged/,
      ({ response, start, end }) => response.writeHead(206).end(Buffer.alloc(end - start + 1)),
    ],
    [
      'a disk that fills up',
      /storage is full/,
      (exchange, files) => {
        files.setFreeBytes(10);
        server.sendRange(exchange);
      },
    ],
  ])('keeps the old version after %s', async (description, messagePattern, interrupt) => {
    const { phone, oldPack } = await startWithUpdatePublished();
    await phone.regionCatalogue.refresh();
    interruptSecondChunk((exchange) => interrupt(exchange, phone.files));
    await phone.download();
    expect(phone.getRegion().errorMessage).toMatch(messagePattern);
    expect(await phone.isInstalledIntact(oldPack)).toBe(true);
  });

  test('does not start without room for it', async () => {
    const { phone } = await startWithUpdatePublished();
    await phone.regionCatalogue.refresh();
    phone.files.setFreeBytes(1_000_000);
    await phone.download();
    expect(phone.getRegion().errorMessage).toMatch(/not enough room.*Free 21 MB/);
    expect(server.requestedOffsets).toEqual([]);
  });

  test('leaves one whole version when the app is killed at any step', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(1600), async (stepCount) => {
        const { phone, oldPack } = await startWithUpdatePublished({ fileBytes: 200 });
        await phone.regionCatalogue.refresh();
        phone.files.killAfter(stepCount);
        await phone.download();
        phone.files.restart();
        const { isInstalledIntact } = await startPhone({ files: phone.files });
        expect([await isInstalledIntact(oldPack), await isInstalledIntact(server.pack)]).toContain(
          true,
        );
      }),
      { numRuns: 40 },
    );
  });
});

test('a request that stalls times out', async () => {
  server.sendFile = () => {};
  const phone = await startPhone({ timeoutMs: 50 });
  await phone.download();
  expect(phone.getRegion().errorMessage).toMatch(/connection dropped/);
});

test('deleting a region removes its files', async () => {
  const phone = await startPhone();
  await phone.download();
  await phone.regionDownloads.remove('lake-district');
  expect(phone.regions.listInstalled()).toEqual([]);
  expect(listPackPaths(phone)).toEqual([]);
});

describe('a pack with a file missing at start-up', () => {
  async function startWithMissingFile() {
    const { files, download } = await startPhone();
    await download();
    await files.remove('regions/lake-district/v1/map.pmtiles');
    return startPhone({ files });
  }

  test('is reported and not used', async () => {
    const phone = await startWithMissingFile();
    expect(phone.getRegion()).toMatchObject({
      installedPack: null,
      errorMessage: expect.stringMatching(/damaged/),
    });
  });

  test('is repaired by downloading again', async () => {
    const phone = await startWithMissingFile();
    await phone.download();
    expect(await phone.isInstalledIntact(server.pack)).toBe(true);
  });
});

describe('a starter pack', () => {
  const starterPack = createTestPack({ fileBytes: 100 });

  async function launchOffline(files) {
    const phone = await startPhone({ files, starterPack, isOnline: false });
    await phone.regionDownloads.installStarterPacks();
    return phone;
  }

  test('is installed on the first launch with no signal', async () => {
    const phone = await launchOffline();
    expect(await phone.isInstalledIntact(starterPack)).toBe(true);
  });

  test('stays deleted after a restart', async () => {
    const { files, regionDownloads } = await launchOffline();
    await regionDownloads.remove('lake-district');
    expect((await launchOffline(files)).getRegion().status).toBe('none');
  });

  test('can be installed again with no signal', async () => {
    const phone = await launchOffline();
    await phone.regionDownloads.remove('lake-district');
    await phone.download();
    expect(await phone.isInstalledIntact(starterPack)).toBe(true);
  });
});
