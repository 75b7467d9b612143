import { deflateSync, inflateSync } from 'fflate';
import { yieldIfDue } from '../timeSlicing';
import { toGridPosition, UNMAPPED_CELL } from './grid';
import { decodeSections } from './sections';

export const TERRAIN_FILE_NAME = 'ground.bin';
export const TILE_SIZE = 128;
// Heights are sampled on every column edge and every second row edge, as in a 2 arc-second source.
export const ROWS_PER_SAMPLE = 2;
export const SAMPLE_COLUMN_COUNT = TILE_SIZE + 1;
export const SAMPLE_COUNT = SAMPLE_COLUMN_COUNT * (TILE_SIZE / ROWS_PER_SAMPLE + 1);
const CELL_COUNT = TILE_SIZE * TILE_SIZE;
// Keeps the high byte of a small negative error zero.
const ERROR_BIAS = 128;
const MAX_CACHED_TILE_COUNT = 100;

export const getTileStart = (index) => index - (index % TILE_SIZE);

export const getTileKey = (row, column) =>
  Math.floor(row / TILE_SIZE) * 1024 + Math.floor(column / TILE_SIZE);

/** Continues the plane through the three samples to the west and south. */
function predictSample(samples, index) {
  const south = index - SAMPLE_COLUMN_COUNT;
  return south > 0
    ? samples[index - 1] + samples[south] - samples[south - 1]
    : (samples[index - 1] ?? 0);
}

/** Deflates a tile: its cells, then the low and the high bytes of each height's prediction error. */
export function encodeTile({ cells, samples }) {
  const bytes = new Uint8Array(CELL_COUNT + 2 * SAMPLE_COUNT);
  bytes.set(cells);
  samples.forEach((heightM, index) => {
    const difference = heightM - predictSample(samples, index) + ERROR_BIAS;
    bytes[CELL_COUNT + index] = difference;
    bytes[CELL_COUNT + SAMPLE_COUNT + index] = difference >> 8;
  });
  return deflateSync(bytes);
}

function decodeTile(compressed) {
  const bytes = inflateSync(compressed, { out: new Uint8Array(CELL_COUNT + 2 * SAMPLE_COUNT) });
  const samples = new Int16Array(SAMPLE_COUNT);
  for (let index = 0; index < SAMPLE_COUNT; index += 1) {
    const offset = CELL_COUNT + index;
    const difference = bytes[offset] | (bytes[offset + SAMPLE_COUNT] << 8);
    samples[index] = predictSample(samples, index) + difference - ERROR_BIAS;
  }
  return { cells: bytes.subarray(0, CELL_COUNT), samples, cellHeights: null };
}

function interpolateHeightM(samples, tileRow, tileColumn) {
  const sampleRow = Math.floor(tileRow / ROWS_PER_SAMPLE);
  const sampleColumn = Math.floor(tileColumn);
  const eastFraction = tileColumn - sampleColumn;
  const south = sampleRow * SAMPLE_COLUMN_COUNT + sampleColumn;
  const north = south + SAMPLE_COLUMN_COUNT;
  const southM = samples[south] + (samples[south + 1] - samples[south]) * eastFraction;
  const northM = samples[north] + (samples[north + 1] - samples[north]) * eastFraction;
  return southM + (northM - southM) * (tileRow / ROWS_PER_SAMPLE - sampleRow);
}

function getCellHeights(tile) {
  if (!tile.cellHeights) {
    const heights = new Float32Array(CELL_COUNT);
    for (let row = 0; row < TILE_SIZE; row += 1) {
      for (let column = 0; column < TILE_SIZE; column += 1) {
        heights[row * TILE_SIZE + column] = interpolateHeightM(
          tile.samples,
          row + 0.5,
          column + 0.5,
        );
      }
    }
    tile.cellHeights = heights;
  }
  return tile.cellHeights;
}

/** A pack leaves the cells outside its own box unmapped, so a neighbour's tile fills them in. */
function mergeTiles(tile, otherTile) {
  tile.cells.forEach((cell, index) => {
    tile.cells[index] = cell === UNMAPPED_CELL ? otherTile.cells[index] : cell;
  });
  return tile;
}

/** Heights and ground from the terrain files of one or more packs. Tiles inflate on first use. */
export function openTerrain(files, { maxCachedTileCount = MAX_CACHED_TILE_COUNT } = {}) {
  const packs = files.map(decodeSections);
  const tilesByKey = new Map();

  function readTile(key) {
    const tiles = packs.flatMap(({ tileKeys, tileOffsets, tileBytes }) => {
      const index = tileKeys.indexOf(key);
      return index < 0
        ? []
        : [decodeTile(tileBytes.subarray(tileOffsets[index], tileOffsets[index + 1]))];
    });
    return tiles.length > 0 ? tiles.reduce(mergeTiles) : null;
  }

  function getTile(row, column) {
    const key = getTileKey(row, column);
    let tile = tilesByKey.get(key);
    if (tile === undefined) {
      if (tilesByKey.size >= maxCachedTileCount) {
        tilesByKey.delete(tilesByKey.keys().next().value);
      }
      tile = readTile(key);
      tilesByKey.set(key, tile);
    }
    return tile;
  }

  /** Inflates the tiles under a rectangle of cells ahead of `readWindow`, yielding between them. */
  async function loadWindow({ firstRow, firstColumn, rowCount, columnCount }, timeSlicer) {
    const endColumn = firstColumn + columnCount;
    for (let row = getTileStart(firstRow); row < firstRow + rowCount; row += TILE_SIZE) {
      for (let column = getTileStart(firstColumn); column < endColumn; column += TILE_SIZE) {
        const tile = getTile(row, column);
        if (tile) {
          getCellHeights(tile);
        }
        await yieldIfDue(timeSlicer);
      }
    }
  }

  /** Copies a rectangle of cells and their centres' heights into flat arrays. */
  function readWindow({ firstRow, firstColumn, rowCount, columnCount }) {
    const cells = new Uint8Array(rowCount * columnCount).fill(UNMAPPED_CELL);
    const heights = new Float32Array(cells.length);
    const endColumn = firstColumn + columnCount;
    for (let row = firstRow; row < firstRow + rowCount; row += 1) {
      for (let column = firstColumn; column < endColumn;) {
        const length = Math.min(TILE_SIZE - (column % TILE_SIZE), endColumn - column);
        const tile = getTile(row, column);
        if (tile) {
          const start = (row % TILE_SIZE) * TILE_SIZE + (column % TILE_SIZE);
          const offset = (row - firstRow) * columnCount + column - firstColumn;
          cells.set(tile.cells.subarray(start, start + length), offset);
          heights.set(getCellHeights(tile).subarray(start, start + length), offset);
        }
        column += length;
      }
    }
    return { cells, heights };
  }

  function getCell(row, column) {
    const index = (Math.floor(row) % TILE_SIZE) * TILE_SIZE + (Math.floor(column) % TILE_SIZE);
    return getTile(row, column)?.cells[index] ?? UNMAPPED_CELL;
  }

  return {
    loadWindow,
    readWindow,
    getCell,
    getCellAt(point) {
      const { row, column } = toGridPosition(point);
      return getCell(row, column);
    },
    /** Null outside the packs. */
    getHeightM({ row, column }) {
      const tile = getTile(row, column);
      return tile && interpolateHeightM(tile.samples, row % TILE_SIZE, column % TILE_SIZE);
    },
  };
}
