import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { UserFacingError } from '../../../common/errors';
import { mergeBoxes } from '../../../map/services/boxes';
import { resolveDataPath } from '../../dataDirectory.mjs';
import { computeCoverage } from './coverage.mjs';
import { listExtractNames } from './extracts.mjs';
import { createHeightSampler, listHeightTileNames } from './heights.mjs';
import { readOsm } from './readOsm.mjs';

/**
 * Everything that a pack is built from. Coordinates are `[lon, lat]`.
 * @typedef {object} Source
 * @property {{ id: number, tags: object, nodeIds: number[], coordinates: number[][] }[]} ways
 * @property {{ id: number, tags: object, polygons: number[][][][] }[]} areas
 * @property {{ id: number, tags: object, lat: number, lon: number }[]} nodes
 * @property {(lat: number, lon: number) => number} getHeightM NaN where there is no data
 * @property {number[][]} coverage the boxes in which the data is complete
 * @property {boolean} hasPathGrades whether any path carries `sac_scale`
 * @property {?string} sourceDate
 * @property {string[]} credits
 */

const DEFAULT_CREDITS = [
  '© OpenStreetMap contributors (ODbL)',
  '© OpenMapTiles (CC BY 4.0)',
  'Contains OS data © Crown copyright and database right 2013',
  'LiDAR terrain models by Sonny, sonny.4lima.de (CC BY 4.0)',
  'Produced using Copernicus data and information funded by the European Union - EU-DEM layers (modified)',
];

const readOptionalJson = (filePath) =>
  existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : null;

/** The outer rings that `coverage.geojson` gives for an extract, or null if it gives none. */
function readExtractOutline(osmPath) {
  const collection = readOptionalJson(path.join(path.dirname(osmPath), 'coverage.geojson'));
  const feature = collection?.features.find(
    ({ properties }) => properties.file === path.basename(osmPath),
  );
  if (!feature) {
    return null;
  }
  const { type, coordinates } = feature.geometry;
  return (type === 'Polygon' ? [coordinates] : coordinates).map(([outerRing]) => outerRing);
}

/** Finds a region's data under `directory`. Returns null if it has no paths or no heights. */
export function locateSource({ region, directory = resolveDataPath('maps') }) {
  const osmPath = listExtractNames(region)
    .map((name) => path.join(directory, 'osm', `${name}.osm.pbf`))
    .find(existsSync);
  const heightDirectory = path.join(directory, 'hgt');
  const hasHeights = listHeightTileNames(region.bbox).some((name) =>
    existsSync(path.join(heightDirectory, name)),
  );
  if (!osmPath || !hasHeights) {
    return null;
  }
  const coverage = computeCoverage(region.bbox, readExtractOutline(osmPath));
  return coverage.length > 0 ? { osmPath, heightDirectory, coverage } : null;
}

/** @returns {Promise<Source>} */
export async function loadSource({ region, directory = resolveDataPath('maps') }) {
  const location = locateSource({ region, directory });
  if (!location) {
    throw new UserFacingError(
      `${directory} has no .osm.pbf and .hgt.gz files that cover ${region.id}. Set FELLMARK_DATA, or pass --download.`,
    );
  }
  const features = await readOsm(location.osmPath, mergeBoxes(location.coverage));
  if (features.ways.length === 0) {
    throw new UserFacingError(`${location.osmPath} has no ways inside ${region.id}.`);
  }
  return {
    ...features,
    coverage: location.coverage,
    getHeightM: createHeightSampler(location.heightDirectory),
    hasPathGrades: features.ways.some(({ tags }) => 'sac_scale' in tags),
    credits: readOptionalJson(path.join(directory, 'credits.json')) ?? DEFAULT_CREDITS,
  };
}
