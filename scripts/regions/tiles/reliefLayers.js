import { extent, range } from 'd3-array';
import { contours } from 'd3-contour';
import simplify from 'simplify-js';
import { toRadians } from '../../../common/numbers';
import { BAND_HEIGHTS_M, SHORE_HEIGHT_M } from '../../../map/services/style/palette';
import {
  getEastGradient,
  getSouthGradient,
  GRID_MARGIN,
  sampleTile,
  TILE_EXTENT,
} from './tileGrid';
import { GEOMETRY_TYPES } from './vectorArchive';

const CELL_COUNT = 128;
const CELL_EXTENT = TILE_EXTENT / CELL_COUNT;
const LINE_BUFFER_CELLS = 2;
const SIMPLIFY_TOLERANCE = 2;
const STEEP_GRADIENT = Math.tan(toRadians(40));
const STEEP_MIN_ZOOM = 12;
const CONTOUR_SPACING_BY_ZOOM = {
  10: { intervalM: 50, indexIntervalM: 150 },
  11: { intervalM: 50, indexIntervalM: 150 },
  12: { intervalM: 25, indexIntervalM: 100 },
  13: { intervalM: 10, indexIntervalM: 50 },
};

// d3-contour puts sample n at coordinate n + 0.5.
const toCellOffset = (coordinate) => coordinate - 0.5 - GRID_MARGIN;

function toTileLine(gridLine) {
  const points = gridLine.map(([x, y]) => ({
    x: toCellOffset(x) * CELL_EXTENT,
    y: toCellOffset(y) * CELL_EXTENT,
  }));
  return simplify(points, SIMPLIFY_TOLERANCE, true).map(({ x, y }) => [
    Math.round(x),
    Math.round(y),
  ]);
}

function traceRings({ side }, values, threshold) {
  return contours().size([side, side]).contour(values, threshold).coordinates.flat();
}

/** One polygon for each threshold: the covered ground where `values` reach it. */
function traceAreas(grid, values, thresholds) {
  const coveredValues = values.map((value, index) => (grid.isCovered[index] ? value : NaN));
  return thresholds
    .map((threshold) => ({
      type: GEOMETRY_TYPES.polygon,
      tags: { threshold },
      // Vector tiles wind rings the other way.
      geometry: traceRings(grid, coveredValues, threshold)
        .map((ring) => toTileLine(ring).reverse())
        .filter((ring) => ring.length > 3),
    }))
    .filter(({ geometry }) => geometry.length > 0);
}

/** Cuts out the parts of a ring that leave the coverage or run round the edge of the grid. */
function splitRing({ side, isCovered }, ring) {
  const isNearTile = (coordinate) =>
    Math.abs(toCellOffset(coordinate) - CELL_COUNT / 2) <= CELL_COUNT / 2 + LINE_BUFFER_CELLS;
  const lines = [[]];
  for (const [x, y] of ring) {
    if (isNearTile(x) && isNearTile(y) && isCovered[Math.floor(y) * side + Math.floor(x)]) {
      lines.at(-1).push([x, y]);
    } else if (lines.at(-1).length > 0) {
      lines.push([]);
    }
  }
  return lines.filter((line) => line.length > 1);
}

function traceLine(grid, heightM, tags) {
  // Just above the height, or rounding noise would draw lines across a level lake or valley.
  const geometry = traceRings(grid, grid.heightsM, heightM + 0.01)
    .flatMap((ring) => splitRing(grid, ring))
    .map(toTileLine);
  return geometry.length > 0 ? [{ type: GEOMETRY_TYPES.line, tags, geometry }] : [];
}

function traceContours(grid, { intervalM, indexIntervalM }) {
  const [minHeightM, maxHeightM] = extent(grid.heightsM);
  const firstHeightM = (Math.floor(minHeightM / intervalM) + 1) * intervalM;
  return range(firstHeightM, maxHeightM, intervalM).flatMap((heightM) =>
    traceLine(grid, heightM, { heightM, isIndex: heightM % indexIntervalM === 0 }),
  );
}

function traceSteepGround(grid) {
  const gradients = grid.heightsM.map((heightM, index) =>
    Math.hypot(getEastGradient(grid, index), getSouthGradient(grid, index)),
  );
  return traceAreas(grid, gradients, [STEEP_GRADIENT]);
}

/** Heights are capped, or smoothing would push a steep shore out to sea and close narrow lochs. */
function sampleShore({ tile, source }) {
  const getHeightM = (lat, lon) => Math.min(source.getHeightM(lat, lon), 2 * SHORE_HEIGHT_M);
  return sampleTile({
    tile,
    source: { ...source, getHeightM },
    cellCount: CELL_COUNT,
    blurRadius: 0.2,
  });
}

export function buildBandLayer({ tile, source, blurRadius }) {
  const grid = sampleTile({ tile, source, cellCount: CELL_COUNT, blurRadius });
  return traceAreas(grid, grid.heightsM, BAND_HEIGHTS_M);
}

/** A tile's height bands, coast, contours and very steep ground. The lowest band is the sea. */
export function buildReliefLayers({ tile, source }) {
  const grid = sampleTile({ tile, source, cellCount: CELL_COUNT, blurRadius: 0.2 });
  const shoreGrid = sampleShore({ tile, source });
  const spacing = CONTOUR_SPACING_BY_ZOOM[tile.zoom];
  return {
    bands: [
      ...traceAreas(shoreGrid, shoreGrid.heightsM, [0, SHORE_HEIGHT_M]),
      ...traceAreas(grid, grid.heightsM, BAND_HEIGHTS_M.slice(1)),
    ],
    coast: traceLine(shoreGrid, SHORE_HEIGHT_M, {}),
    contours: spacing ? traceContours(grid, spacing) : [],
    steep: tile.zoom >= STEEP_MIN_ZOOM ? traceSteepGround(grid) : [],
  };
}
