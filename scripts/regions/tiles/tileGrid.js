import { blur2, cross, range } from 'd3-array';
import { mergeBoxes } from '../../../map/services/boxes';
import {
  getMetresPerPixel,
  latToY,
  lonToX,
  TILE_SIZE_PX,
  xToLon,
  yToLat,
} from '../../../map/services/mercator';

export const TILE_EXTENT = 4096;

/** Samples beyond each edge of a tile, so that blurring and slopes agree across the edge. */
export const GRID_MARGIN = 6;
const EPSILON = 1e-6;

export function listTiles([west, south, east, north], minZoom, maxZoom) {
  return range(minZoom, maxZoom + 1).flatMap((zoom) => {
    const listIndexes = (from, to) =>
      range(Math.floor(from * 2 ** zoom + EPSILON), to * 2 ** zoom - EPSILON);
    const columns = listIndexes(lonToX(west), lonToX(east));
    const rows = listIndexes(latToY(north), latToY(south));
    return cross(columns, rows, (x, y) => ({ zoom, x, y }));
  });
}

export function getTileBox({ zoom, x, y }) {
  const tileCount = 2 ** zoom;
  return [
    xToLon(x / tileCount),
    yToLat((y + 1) / tileCount),
    xToLon((x + 1) / tileCount),
    yToLat(y / tileCount),
  ];
}

/** The indexes of the positions from `min` to `max`, and of a margin on each side. */
function listIndexesNear(positions, min, max) {
  const margin = Math.abs(positions[GRID_MARGIN] - positions[0]);
  return range(positions.length).filter(
    (index) => positions[index] >= min - margin && positions[index] <= max + margin,
  );
}

function computeMask(lons, lats, coverage) {
  const mask = new Uint8Array(lons.length * lats.length);
  for (const [west, south, east, north] of coverage) {
    const startColumn = lons.filter((lon) => lon < west - EPSILON).length;
    const endColumn = lons.filter((lon) => lon <= east + EPSILON).length;
    lats.forEach((lat, row) => {
      if (lat >= south - EPSILON && lat <= north + EPSILON) {
        mask.fill(1, row * lons.length + startColumn, row * lons.length + endColumn);
      }
    });
  }
  return mask;
}

/**
 * Samples smoothed heights over a tile of `cellCount` cells a side, at cell corners or, with
 * `sampleOffset` 0.5, at cell centres. `isCovered` marks the samples inside the source's coverage.
 */
export function sampleTile({ tile, source, cellCount, sampleOffset = 0, blurRadius }) {
  const side = cellCount + 2 * GRID_MARGIN;
  const listPositions = (origin) =>
    range(side).map(
      (index) => (origin + (index - GRID_MARGIN + sampleOffset) / cellCount) / 2 ** tile.zoom,
    );
  const lons = listPositions(tile.x).map(xToLon);
  const lats = listPositions(tile.y).map(yToLat);

  const heightsM = new Float32Array(side * side);
  const [west, south, east, north] = mergeBoxes(source.coverage);
  const columns = listIndexesNear(lons, west, east);
  for (const row of listIndexesNear(lats, south, north)) {
    for (const column of columns) {
      heightsM[row * side + column] = source.getHeightM(lats[row], lons[column]) || 0;
    }
  }
  blur2({ data: heightsM, width: side }, blurRadius);
  return {
    side,
    heightsM,
    isCovered: computeMask(lons, lats, source.coverage),
    cellSizeM: (getMetresPerPixel(lats[side / 2], tile.zoom) * TILE_SIZE_PX) / cellCount,
  };
}

export const getEastGradient = ({ heightsM, cellSizeM }, index) =>
  (heightsM[index + 1] - heightsM[index - 1]) / (2 * cellSizeM);

export const getSouthGradient = ({ heightsM, cellSizeM, side }, index) =>
  (heightsM[index + side] - heightsM[index - side]) / (2 * cellSizeM);
