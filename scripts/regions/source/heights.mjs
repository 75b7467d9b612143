import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { cross, range } from 'd3-array';
import { UserFacingError } from '../../../common/errors';
import { interpolateValue } from '../../../common/numbers';

const VOID_SAMPLE = -32768;

function getTileName(south, west) {
  const formatDegrees = (value, width) => String(Math.abs(value)).padStart(width, '0');
  return `N${formatDegrees(south, 2)}${west < 0 ? 'W' : 'E'}${formatDegrees(west, 3)}.hgt.gz`;
}

export function listHeightTileNames([west, south, east, north]) {
  return cross(range(Math.floor(south), north), range(Math.floor(west), east), getTileName);
}

function decodeTile(compressedBytes) {
  const bytes = gunzipSync(compressedBytes);
  const side = Math.sqrt(bytes.length / 2);
  if (!Number.isInteger(side) || side < 2) {
    throw new RangeError(`${bytes.length} bytes is not a square grid of 16-bit samples.`);
  }
  return { side, view: new DataView(bytes.buffer, bytes.byteOffset, bytes.length) };
}

function readTile(filePath) {
  try {
    return existsSync(filePath) ? decodeTile(readFileSync(filePath)) : null;
  } catch (cause) {
    throw new UserFacingError(`${filePath} is not a complete .hgt.gz file.`, { cause });
  }
}

function getSample({ side, view }, row, column) {
  const sample = view.getInt16((row * side + column) * 2);
  return sample === VOID_SAMPLE ? NaN : sample;
}

const interpolateRow = (tile, row, column, fraction) =>
  interpolateValue(getSample(tile, row, column), getSample(tile, row, column + 1), fraction);

/** Returns `getHeightM(lat, lon)` over a directory of one-degree tiles. No data gives NaN. */
export function createHeightSampler(directory) {
  const tilesByKey = new Map();

  function getTile(south, west) {
    const key = south * 360 + west;
    if (!tilesByKey.has(key)) {
      tilesByKey.set(key, readTile(path.join(directory, getTileName(south, west))));
    }
    return tilesByKey.get(key);
  }

  return function getHeightM(lat, lon) {
    const south = Math.floor(lat);
    const west = Math.floor(lon);
    const tile = getTile(south, west);
    if (!tile) {
      return NaN;
    }
    const x = (lon - west) * (tile.side - 1);
    const y = (south + 1 - lat) * (tile.side - 1);
    const column = Math.min(Math.floor(x), tile.side - 2);
    const row = Math.min(Math.floor(y), tile.side - 2);
    const northM = interpolateRow(tile, row, column, x - column);
    const southM = interpolateRow(tile, row + 1, column, x - column);
    // Some sources include the sea bed.
    return Math.max(0, interpolateValue(northM, southM, y - row));
  };
}
