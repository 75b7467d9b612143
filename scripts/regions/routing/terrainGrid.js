import { getRuler } from '../../../common/geo/distance';
import { GROUND_TYPES } from '../../../routes/services/ground';
import {
  COLUMNS_PER_DEGREE,
  encodeCell,
  fromGridPosition,
  OBSTACLES,
  ROWS_PER_DEGREE,
  SLOPES,
  UNMAPPED_CELL,
} from '../../../routes/services/network/grid';
import { encodeSections } from '../../../routes/services/network/sections';
import {
  encodeTile,
  getTileKey,
  getTileStart,
  ROWS_PER_SAMPLE,
  SAMPLE_COLUMN_COUNT,
  SAMPLE_COUNT,
  TILE_SIZE,
} from '../../../routes/services/network/terrain';
import { MIN_UPLAND_HEIGHT_M } from '../../../routes/services/search/openHillCost';
import { hasRightToRoam } from './accessRules';
import { toGradient } from './pathHazards';

export const MAX_OPEN_HILL_GRADIENT = toGradient(35);
const SLOPE_LIMITS = [
  { slope: SLOPES.gentle, maxGradient: toGradient(22) },
  { slope: SLOPES.moderate, maxGradient: toGradient(30) },
  { slope: SLOPES.steep, maxGradient: MAX_OPEN_HILL_GRADIENT },
  { slope: SLOPES.unsafe, maxGradient: Infinity },
];
const SEA_CELL = encodeCell(GROUND_TYPES.indexOf('other'), OBSTACLES.water, SLOPES.gentle);

function sampleHeights(source, { row, column }) {
  return new Float32Array(SAMPLE_COUNT).map((_, index) => {
    const { lat, lon } = fromGridPosition({
      row: row + Math.floor(index / SAMPLE_COLUMN_COUNT) * ROWS_PER_SAMPLE,
      column: column + (index % SAMPLE_COLUMN_COUNT),
    });
    return Math.round(source.getHeightM(lat, lon));
  });
}

/** A bilinear surface is steepest at a corner, so this bounds the slope anywhere in the cell. */
function getSteepestGradient(samples, tileRow, tileColumn, { widthM, lengthM }) {
  const south = Math.floor(tileRow / ROWS_PER_SAMPLE) * SAMPLE_COLUMN_COUNT + tileColumn;
  const north = south + SAMPLE_COLUMN_COUNT;
  const southRiseM = samples[south + 1] - samples[south];
  const northRiseM = samples[north + 1] - samples[north];
  const eastwardRiseM = Math.max(
    Math.abs(tileRow % ROWS_PER_SAMPLE === 0 ? southRiseM : northRiseM),
    Math.abs(southRiseM + northRiseM) / 2,
  );
  const northwardRiseM = Math.max(
    Math.abs(samples[north] - samples[south]),
    Math.abs(samples[north + 1] - samples[south + 1]),
  );
  return Math.sqrt(
    (eastwardRiseM / widthM) ** 2 + (northwardRiseM / (ROWS_PER_SAMPLE * lengthM)) ** 2,
  );
}

function buildTile({ source, cover, origin, fieldHeightM }) {
  const samples = sampleHeights(source, origin);
  const ruler = getRuler(fromGridPosition(origin).lat);
  const cellSize = {
    widthM: ruler.distance([0, 0], [1 / COLUMNS_PER_DEGREE, 0]),
    lengthM: ruler.distance([0, 0], [0, 1 / ROWS_PER_DEGREE]),
  };

  function buildCell(tileRow, tileColumn) {
    const index = cover.getIndex(origin.row + tileRow, origin.column + tileColumn);
    const gradient = getSteepestGradient(samples, tileRow, tileColumn, cellSize);
    if (!cover.isCovered[index] || Number.isNaN(gradient)) {
      return UNMAPPED_CELL;
    }
    const sample = Math.floor(tileRow / ROWS_PER_SAMPLE) * SAMPLE_COLUMN_COUNT + tileColumn;
    if (samples[sample] <= 0) {
      return SEA_CELL;
    }
    const { slope } = SLOPE_LIMITS.find(({ maxGradient }) => gradient <= maxGradient);
    const isField = samples[sample] < fieldHeightM;
    const obstacle = Math.max(cover.obstacles[index], isField ? OBSTACLES.fields : OBSTACLES.none);
    return encodeCell(cover.grounds[index], obstacle, slope);
  }

  const cells = new Uint8Array(TILE_SIZE * TILE_SIZE);
  for (let index = 0; index < cells.length; index += 1) {
    cells[index] = buildCell(Math.floor(index / TILE_SIZE), index % TILE_SIZE);
  }
  return encodeTile({ cells, samples: Int16Array.from(samples) });
}

/** The terrain file: heights, ground, obstacles and slopes for each cell in the region's box. */
export function buildTerrainFile({ region, source, cover }) {
  const fieldHeightM = hasRightToRoam(region) ? 0 : MIN_UPLAND_HEIGHT_M;
  const tileKeys = [];
  const tileOffsets = [0];
  const tiles = [];
  for (let row = getTileStart(cover.firstRow); row < cover.endRow; row += TILE_SIZE) {
    for (
      let column = getTileStart(cover.firstColumn);
      column < cover.endColumn;
      column += TILE_SIZE
    ) {
      const tile = buildTile({ source, cover, fieldHeightM, origin: { row, column } });
      tiles.push(tile);
      tileKeys.push(getTileKey(row, column));
      tileOffsets.push(tileOffsets.at(-1) + tile.length);
    }
  }
  return encodeSections({
    tileKeys: Uint32Array.from(tileKeys),
    tileOffsets: Uint32Array.from(tileOffsets),
    tileBytes: new Uint8Array(Buffer.concat(tiles)),
  });
}
