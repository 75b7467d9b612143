import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listen } from '../../../dev/backend/listen';
import { isPointInAnyBox, toBoxRing } from '../../../map/services/boxes';
import { createFeature, createFeatureCollection } from '../../../map/services/geoJson';
import { encodeHeightTile, encodeOsmPbf } from '../../../test/support/mapSources';
import { getRegionDefinition } from '../definitions.mjs';
import { downloadSources } from './downloadSources.mjs';
import { loadSource } from './loadSource.mjs';

const region = getRegionDefinition('isle-of-man');
const OSM_URL_PATH = '/europe/isle-of-man-latest.osm.pbf';
const HEIGHTS_URL_PATH = '/N54/N54W005.hgt.gz';
const LARGE_ID = 2 ** 33;

// Nodes 2, 3 and 4 lie east of the region.
const OSM_FILE = encodeOsmPbf({
  timestampS: Date.UTC(2024, 4, 3) / 1000,
  nodes: [
    { id: 2, lat: 54.2, lon: -4.1 },
    { id: 3, lat: 54.3, lon: -4.1 },
    { id: 4, lat: 54.25, lon: -4, tags: { amenity: 'pub' } },
    { id: LARGE_ID, lat: 54.25, lon: -4.5, tags: { amenity: 'parking' } },
  ],
  ways: [
    { id: 1, refs: [LARGE_ID, 2], tags: { highway: 'path', sac_scale: 'hiking' } },
    { id: 2, refs: [2, LARGE_ID, 3] },
    { id: 3, refs: [2, 4, 3] },
    { id: 4, refs: [2, 3], tags: { highway: 'track' } },
  ],
  relations: [{ id: 1, wayIds: [2, 3], tags: { type: 'multipolygon', natural: 'water' } }],
});
const HEIGHTS_FILE = encodeHeightTile([
  [400, 600],
  [0, 200],
]);

let directory;
let server;
let handlersByPath;

const serveFile = (urlPath, bytes) =>
  handlersByPath.set(urlPath, (response) => response.end(bytes));

function downloadRegion() {
  const url = `http://127.0.0.1:${server.address().port}`;
  return downloadSources({ region, directory, osmUrl: url, heightsUrl: url, onProgress: () => {} });
}

const downloadAndLoad = () => downloadRegion().then(() => loadSource({ region, directory }));

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'fellmark-sources-'));
  handlersByPath = new Map();
  serveFile(OSM_URL_PATH, OSM_FILE);
  serveFile(HEIGHTS_URL_PATH, HEIGHTS_FILE);
  server = http.createServer((request, response) => handlersByPath.get(request.url)(response));
  await listen(server, { host: '127.0.0.1', port: 0 });
});

afterEach(() => {
  server.close().closeAllConnections();
  rmSync(directory, { recursive: true });
});

test('a way that leaves the region is read whole, and one outside it is not read', async () => {
  const { ways } = await downloadAndLoad();
  expect(ways).toMatchObject([
    {
      nodeIds: [LARGE_ID, 2],
      coordinates: [
        [-4.5, 54.25],
        [-4.1, 54.2],
      ],
    },
  ]);
});

test('a lake is assembled from members inside and outside the region', async () => {
  const { areas } = await downloadAndLoad();
  expect(areas[0].polygons[0][0]).toHaveLength(5);
});

test('only tagged nodes inside the region are read', async () => {
  expect((await downloadAndLoad()).nodes).toMatchObject([{ tags: { amenity: 'parking' } }]);
});

test('the source says when it was made and whether its paths are graded', async () => {
  expect(await downloadAndLoad()).toMatchObject({ sourceDate: '2024-05-03', hasPathGrades: true });
});

test.each([
  [54, -5, 0],
  [54.5, -4.5, 300],
  [54.75, -4.75, 350],
  [53.5, -4.5, NaN],
])('the height at %d, %d is %d', async (lat, lon, expectedM) => {
  expect((await downloadAndLoad()).getHeightM(lat, lon)).toBe(expectedM);
});

test('coverage.geojson limits the coverage to the extract', async () => {
  await downloadRegion();
  const outline = createFeature('Polygon', [toBoxRing([-5, 54, -4.4, 55])], {
    file: 'isle-of-man.osm.pbf',
  });
  writeFileSync(
    path.join(directory, 'osm/coverage.geojson'),
    JSON.stringify(createFeatureCollection([outline])),
  );
  const { coverage } = await loadSource({ region, directory });
  expect([-4.42, -4.38].map((lon) => isPointInAnyBox({ lat: 54.2, lon }, coverage))).toEqual([
    true,
    false,
  ]);
});

test('a dropped download keeps the earlier file', async () => {
  await downloadRegion();
  handlersByPath.set(OSM_URL_PATH, (response) =>
    response.writeHead(200, { 'Content-Length': 1000 }).write('part', () => response.destroy()),
  );
  await expect(downloadRegion()).rejects.toThrow(/Could not download .*isle-of-man-latest/);
  expect((await loadSource({ region, directory })).ways).toHaveLength(1);
});

test('a file that has not changed is kept', async () => {
  await downloadRegion();
  handlersByPath.set(OSM_URL_PATH, (response) => response.writeHead(304).end());
  expect((await downloadAndLoad()).ways).toHaveLength(1);
});

test('a refused download names the address and the status', async () => {
  handlersByPath.set(HEIGHTS_URL_PATH, (response) => response.writeHead(404).end());
  await expect(downloadRegion()).rejects.toThrow(/N54W005.hgt.gz: HTTP 404/);
});

test.each([
  ['cut short', OSM_FILE.subarray(0, -20)],
  ['a web page', '<html>Not found</html>'],
  ['empty', ''],
])('an extract that is %s is refused', async (description, bytes) => {
  serveFile(OSM_URL_PATH, bytes);
  await expect(downloadAndLoad()).rejects.toThrow(/isle-of-man.osm.pbf (is not a complete|has no)/);
});

test('a damaged height tile is refused', async () => {
  serveFile(HEIGHTS_URL_PATH, HEIGHTS_FILE.subarray(0, 12));
  const { getHeightM } = await downloadAndLoad();
  expect(() => getHeightM(54.2, -4.5)).toThrow(/N54W005.hgt.gz is not a complete/);
});

test('a region with no data says how to get it', async () => {
  await expect(loadSource({ region, directory })).rejects.toThrow(/FELLMARK_DATA.*--download/);
});
