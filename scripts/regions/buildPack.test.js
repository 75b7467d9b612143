import { VectorTile } from '@mapbox/vector-tile';
import { decode } from 'fast-png';
import { PbfReader } from 'pbf';
import { createPracticeSource, PRACTICE_REGION } from '../../dev/practiceRegion/practiceSource';
import { latToY, lonToX, TILE_SIZE_PX } from '../../map/services/mercator';
import {
  parseManifest,
  SHADING_FILE_NAME,
  VECTOR_FILE_NAME,
} from '../../map/services/packManifest';
import { openArchive } from '../../test/support/mapSources';
import { buildPack } from './buildPack.mjs';
import { computeCoverage } from './source/coverage.mjs';

const FAIRFIELD = { lat: 54.497054, lon: -2.991648 };
const source = {
  ...createPracticeSource(),
  coverage: computeCoverage([-3.01, 54.485, -2.97, 54.51]),
  getHeightM,
};
let pack;

// A dome centred on Fairfield.
function getHeightM(lat, lon) {
  const northing = lat - FAIRFIELD.lat;
  const easting = lon - FAIRFIELD.lon;
  const heightM = 873 - 4e6 * northing * northing - 14e5 * easting * easting;
  return heightM > 0 ? heightM : 0;
}

function listHeightsM({ type, coordinates }) {
  return coordinates.flat(type === 'LineString' ? 0 : 1).map(([lon, lat]) => getHeightM(lat, lon));
}

async function readTile(fileName, { lat, lon }, zoom) {
  const [x, y] = [lonToX(lon), latToY(lat)].map((worldUnits) => worldUnits * 2 ** zoom);
  const { data } = await openArchive(pack.contentsByName[fileName]).getZxy(
    zoom,
    Math.floor(x),
    Math.floor(y),
  );
  return { x, y, bytes: new Uint8Array(data) };
}

async function readFeatures(layerName, zoom = 13) {
  const { x, y, bytes } = await readTile(VECTOR_FILE_NAME, FAIRFIELD, zoom);
  const layer = new VectorTile(new PbfReader(bytes)).layers[layerName];
  return Array.from({ length: layer.length }, (_, index) =>
    layer.feature(index).toGeoJSON(Math.floor(x), Math.floor(y), zoom),
  );
}

async function readShading(point) {
  const { x, y, bytes } = await readTile(SHADING_FILE_NAME, point, 11);
  const { data, palette } = decode(bytes);
  const [column, row] = [x, y].map((position) => Math.floor((position % 1) * TILE_SIZE_PX));
  const [red, , , alpha] = palette[data[row * TILE_SIZE_PX + column]];
  return { isShadow: alpha > 0 && red < 128, alpha };
}

beforeAll(async () => {
  pack = await buildPack({ region: PRACTICE_REGION, source });
});

test('the app accepts the manifest', () => {
  expect(parseManifest(JSON.stringify(pack.manifest))).toEqual(pack.manifest);
});

test('contours are 10 m apart, with every fifth one an index', async () => {
  const contours = (await readFeatures('contours')).map(({ properties }) => [
    properties.heightM,
    properties.isIndex,
  ]);
  expect(contours.slice(-4)).toEqual([
    [840, false],
    [850, true],
    [860, false],
    [870, false],
  ]);
});

test('a contour lies within 2 m of its height', async () => {
  const { geometry } = (await readFeatures('contours')).find(
    ({ properties }) => properties.heightM === 700,
  );
  expect(
    Math.max(...listHeightsM(geometry).map((heightM) => Math.abs(heightM - 700))),
  ).toBeLessThan(2);
});

// The dome meets the sea at 45°, so a metre of height is a metre of distance.
test('the shore at zoom 11 is within 100 m of where the ground meets the sea', async () => {
  const [{ geometry }] = await readFeatures('coast', 11);
  const heightsM = listHeightsM(geometry);
  expect(Math.max(...heightsM)).toBeLessThan(100);
});

test('summits are named with their listed height', async () => {
  const summits = (await readFeatures('summits')).map(({ properties }) => properties);
  expect(summits).toContainEqual(expect.objectContaining({ name: 'Fairfield', heightM: 873 }));
});

test('grid squares are named', async () => {
  expect((await readFeatures('gridLabels')).map(({ properties }) => properties.name)).toContain(
    'NY 35 12',
  );
});

test('the light comes from the north-west', async () => {
  const slopes = await Promise.all(
    [
      { lat: 54.501, lon: -2.998 },
      { lat: 54.493, lon: -2.985 },
    ].map(readShading),
  );
  expect(slopes.map(({ isShadow }) => isShadow)).toEqual([false, true]);
});

test('ground outside the coverage is not shaded', async () => {
  expect((await readShading({ lat: 54.48, lon: -2.985 })).alpha).toBe(0);
});
