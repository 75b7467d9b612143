import { extent, range } from 'd3-array';
import { contours } from 'd3-contour';
import simplify from 'simplify-js';
import { BAND_HEIGHTS_M } from '../../../map/services/style/palette';
import {
  getEastGradient,
  getSouthGradient,
  GRID_MARGIN,
  sampleTile,
  TILE_EXTENT,
} from './tileGrid.mjs';
import { GEOMETRY_TYPES } from './vectorArchive.mjs';

const CELL_COUNT = 128;
const CELL_EXTENT = TILE_EXTENT / CELL_COUNT;
const LINE_BUFFER_CELLS = 2;
const SIMPLIFY_TOLERANCE = 1.5;
const STEEP_GRADIENT = Math.tan((40 * Math.PI) / 180);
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

function traceContours(grid, { intervalM, indexIntervalM }) {
  const [minHeightM, maxHeightM] = extent(grid.heightsM);
  const firstHeightM = (Math.floor(minHeightM / intervalM) + 1) * intervalM;
  return range(firstHeightM, maxHeightM, intervalM)
    .map((heightM) => ({
      type: GEOMETRY_TYPES.line,
      tags: { heightM, isIndex: heightM % indexIntervalM === 0 },
      // Just above the height, or rounding noise would draw lines across a level lake or valley.
      geometry: traceRings(grid, grid.heightsM, heightM + 0.01)
        .flatMap((ring) => splitRing(grid, ring))
        .map(toTileLine),
    }))
    .filter(({ geometry }) => geometry.length > 0);
}

function traceSteepGround(grid) {
  const gradients = grid.heightsM.map((heightM, index) =>
    Math.hypot(getEastGradient(grid, index), getSouthGradient(grid, index)),
  );
  return traceAreas(grid, gradients, [STEEP_GRADIENT]);
}

export function buildBandLayer({ tile, source, blurRadius }) {
  const grid = sampleTile({ tile, source, cellCount: CELL_COUNT, blurRadius });
  return traceAreas(grid, grid.heightsM, BAND_HEIGHTS_M);
}

/** A tile's height bands, contours and very steep ground. The lowest band is the coverage. */
export function buildReliefLayers({ tile, source }) {
  const grid = sampleTile({ tile, source, cellCount: CELL_COUNT, blurRadius: 0.2 });
  const spacing = CONTOUR_SPACING_BY_ZOOM[tile.zoom];
  return {
    bands: traceAreas(grid, grid.heightsM, BAND_HEIGHTS_M),
    contours: spacing ? traceContours(grid, spacing) : [],
    steep: tile.zoom >= STEEP_MIN_ZOOM ? traceSteepGround(grid) : [],
  };
}
