// Hillshade is rendered at build time. MapLibre's own shades whole tiles, so it would darken the
// ground twice wherever two packs share a tile.
import { range } from 'd3-array';
import { encode } from 'fast-png';
import { TileType } from 'pmtiles';
import { TILE_SIZE_PX } from '../../../map/services/mercator';
import { encodeArchive } from './archive';
import { getEastGradient, getSouthGradient, GRID_MARGIN, sampleTile } from './tileGrid';

const SHADOW_LEVEL_COUNT = 26;
const HIGHLIGHT_LEVEL_COUNT = 5;
const TRANSPARENT_INDEX = SHADOW_LEVEL_COUNT;
const PALETTE = [
  ...range(SHADOW_LEVEL_COUNT, 0, -1).map((level) => [52, 62, 92, level * 4]),
  [0, 0, 0, 0],
  ...range(1, HIGHLIGHT_LEVEL_COUNT + 1).map((level) => [255, 253, 240, level * 18]),
];

/** Brightness against level ground, from about -2 to 0.41, with the sun north-west and 45° up. */
function getRelativeBrightness(eastGradient, southGradient) {
  const normalLength = Math.sqrt(1 + eastGradient ** 2 + southGradient ** 2);
  return (1 + (eastGradient + southGradient) * Math.SQRT1_2) / normalLength - 1;
}

function toPaletteIndex(brightness) {
  const level =
    brightness < 0
      ? Math.tanh(brightness) * SHADOW_LEVEL_COUNT
      : (brightness / (Math.SQRT2 - 1)) * HIGHLIGHT_LEVEL_COUNT;
  return TRANSPARENT_INDEX + Math.round(level);
}

function renderTile({ tile, source, exaggeration, blurRadius }) {
  const grid = sampleTile({ tile, source, cellCount: TILE_SIZE_PX, sampleOffset: 0.5, blurRadius });
  const shadeSample = (index) =>
    toPaletteIndex(
      getRelativeBrightness(
        getEastGradient(grid, index) * exaggeration,
        getSouthGradient(grid, index) * exaggeration,
      ),
    );
  const data = new Uint8Array(TILE_SIZE_PX ** 2);
  for (let row = 0; row < TILE_SIZE_PX; row += 1) {
    const rowStart = (row + GRID_MARGIN) * grid.side + GRID_MARGIN;
    const pixels = grid.isCovered
      .subarray(rowStart, rowStart + TILE_SIZE_PX)
      .map((isCovered, column) => (isCovered ? shadeSample(rowStart + column) : TRANSPARENT_INDEX));
    data.set(pixels, row * TILE_SIZE_PX);
  }
  return encode(
    { width: TILE_SIZE_PX, height: TILE_SIZE_PX, data, channels: 1, palette: PALETTE },
    { zlib: { level: 6 } },
  );
}

export function buildShadingArchive({
  tiles,
  bbox,
  source,
  getExaggeration,
  blurRadius,
  onProgress,
}) {
  const renderedTiles = tiles.map((tile, index) => {
    onProgress?.(index / tiles.length);
    const exaggeration = getExaggeration(tile.zoom);
    return { ...tile, bytes: renderTile({ tile, source, exaggeration, blurRadius }) };
  });
  return encodeArchive({ tiles: renderedTiles, tileType: TileType.Png, bbox });
}
