// Builds the map that ships inside the app, in assets/map, from npm packages and the hill table.
import { copyFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { zipSync } from 'fflate';
import { encodeText } from '../common/format/bytes';
import { getAllHills } from '../hills/services/hillTable';
import { RESOURCES_FILE_NAME } from '../map/services/baseMap';
import { formatFileSize } from '../map/services/formatFileSize';
import {
  PLACES_FILE_NAME,
  SHADING_FILE_NAME,
  VECTOR_FILE_NAME,
} from '../map/services/packManifest';
import { encodePlaces } from '../map/services/places';
import { OVERVIEW_RELIEF_END_ZOOM } from '../map/services/style/zooms';
import { createCoastFeatures } from './overview/coast.mjs';
import { buildGlyphFiles } from './overview/glyphs.mjs';
import { resolvePackageFile } from './overview/packageFiles.mjs';
import { invertLand } from './overview/sea.mjs';
import { createCountyFeatures, listTowns } from './overview/settlements.mjs';
import { buildSpriteFiles } from './overview/sprite.mjs';
import { hashContents } from './regions/hashContents.mjs';
import { createProgressReporter } from './regions/progress.mjs';
import { createSummitSurface } from './regions/summitSurface';
import { createTileFeature } from './regions/tiles/mapFeatures';
import { buildBandLayer } from './regions/tiles/reliefLayers';
import { buildShadingArchive } from './regions/tiles/shadingArchive';
import { listTiles } from './regions/tiles/tileGrid';
import { buildVectorArchive, createFeatureIndex } from './regions/tiles/vectorArchive';

const OUTPUT_DIRECTORY = 'assets/map';
const HOME_BOX = [-11, 49, 2.2, 61];
const SURROUNDINGS_BOX = [-33, 41, 28, 70];
const MAX_SURROUNDINGS_ZOOM = 6;
const MAX_SHADING_ZOOM = 7;
const MAX_ZOOM = 9;

const reportProgress = createProgressReporter('overview');
const towns = listTowns();

// No height data covers both islands, so the uplands are generalised from their summits.
const terrain = {
  coverage: [HOME_BOX],
  getHeightM: createSummitSurface({
    hills: getAllHills(),
    gradient: 0.15,
    tipRadiusM: 300,
    floorHeightM: 0,
  }),
};

function buildVectorFile() {
  const features = [
    ...createCoastFeatures(SURROUNDINGS_BOX),
    ...createCountyFeatures(),
    ...towns.map(({ lat, lon, ...rule }) => createTileFeature(rule, 'Point', [lon, lat])),
  ];
  const getFeatureLayers = createFeatureIndex(features, { maxZoom: MAX_ZOOM });

  function getLayers(tile) {
    const { land, ...layers } = getFeatureLayers(tile);
    if (land.length === 0) {
      return layers;
    }
    const hasRelief = tile.zoom < OVERVIEW_RELIEF_END_ZOOM;
    const bands = hasRelief ? buildBandLayer({ tile, source: terrain, blurRadius: 0.1 }) : [];
    return { ...layers, ...invertLand(land), bands };
  }

  return buildVectorArchive({
    tiles: [
      ...listTiles(SURROUNDINGS_BOX, 0, MAX_SURROUNDINGS_ZOOM),
      ...listTiles(HOME_BOX, MAX_SURROUNDINGS_ZOOM + 1, MAX_ZOOM),
    ],
    bbox: SURROUNDINGS_BOX,
    getLayers,
    onProgress: (fraction) => reportProgress('Drawing tiles', fraction),
  });
}

const resources = {
  ...buildGlyphFiles(),
  ...(await buildSpriteFiles()),
  [PLACES_FILE_NAME]: encodeText(encodePlaces(towns)),
};
const contentsByName = {
  [VECTOR_FILE_NAME]: buildVectorFile(),
  [SHADING_FILE_NAME]: buildShadingArchive({
    tiles: listTiles(HOME_BOX, 3, MAX_SHADING_ZOOM),
    bbox: HOME_BOX,
    source: terrain,
    blurRadius: 0.5,
    getExaggeration: (zoom) => 3 * 1.6 ** (MAX_SHADING_ZOOM - zoom),
    onProgress: (fraction) => reportProgress('Shading hills', fraction),
  }),
  // Stored, so that the first launch inflates nothing. The fixed date keeps the build reproducible.
  [RESOURCES_FILE_NAME]: zipSync(resources, { level: 0, mtime: '2000-01-01T00:00:00' }),
};

for (const [name, bytes] of Object.entries(contentsByName)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, name), bytes);
  reportProgress(`Wrote ${name}, ${formatFileSize(bytes.length)}`);
}
const version = hashContents(Object.values(contentsByName));
writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'overview.json'),
  `${JSON.stringify({ version }, null, 2)}\n`,
);
copyFileSync(
  resolvePackageFile('@expo-google-fonts/noto-sans/LICENSE_FONT'),
  path.join(OUTPUT_DIRECTORY, 'OFL.txt'),
);
