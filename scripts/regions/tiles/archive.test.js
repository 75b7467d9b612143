import fc from 'fast-check';
import { TileType } from 'pmtiles';
import { openArchive } from '../../../test/support/mapSources';
import { encodeArchive } from './archive';

const BOX = [-3.5, 54.25, -2.5, 54.75];
const tilesArbitrary = fc.uniqueArray(
  fc.record({
    zoom: fc.integer({ min: 8, max: 13 }),
    x: fc.nat(255),
    y: fc.nat(255),
    bytes: fc.uint8Array({ minLength: 1 }),
  }),
  { minLength: 1, selector: ({ zoom, x, y }) => `${zoom}/${x}/${y}` },
);

test.each(['Mvt', 'Png'])('the reference reader gets back every %s tile', async (typeName) => {
  await fc.assert(
    fc.asyncProperty(tilesArbitrary, async (tiles) => {
      const archive = openArchive(
        encodeArchive({ tiles, tileType: TileType[typeName], bbox: BOX }),
      );
      for (const { zoom, x, y, bytes } of tiles) {
        expect([...new Uint8Array((await archive.getZxy(zoom, x, y)).data)]).toEqual([...bytes]);
      }
    }),
    { numRuns: 20 },
  );
});

test('the header gives the bounds and zooms', async () => {
  const tiles = [8, 11].map((zoom) => ({ zoom, x: 0, y: 0, bytes: Uint8Array.of(1) }));
  const header = await openArchive(
    encodeArchive({ tiles, tileType: TileType.Png, bbox: BOX }),
  ).getHeader();
  expect(header).toMatchObject({
    minZoom: 8,
    maxZoom: 11,
    minLon: -3.5,
    minLat: 54.25,
    maxLon: -2.5,
    maxLat: 54.75,
  });
});
