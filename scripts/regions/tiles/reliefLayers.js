import { max } from 'd3-array';
import { contours } from 'd3-contour';
import maplibreContour from 'maplibre-contour';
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
const ISOLINE_UNITS_PER_CELL = 1024;
// Lines run just above their height, or rounding noise would draw them across a level lake.
const LEVEL_OFFSET_M = 0.01;
const MIN_INLAND_HEIGHT_M = 30;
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
  const maxValue = max(coveredValues);
  return thresholds
    .filter((threshold) => threshold <= maxValue)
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

/** Cuts out the parts of a line that leave the coverage or run round the edge of the grid. */
function splitLine({ side, isCovered }, gridLine) {
  const isNearTile = (coordinate) =>
    Math.abs(toCellOffset(coordinate) - CELL_COUNT / 2) <= CELL_COUNT / 2 + LINE_BUFFER_CELLS;
  const lines = [[]];
  for (const [x, y] of gridLine) {
    if (isNearTile(x) && isNearTile(y) && isCovered[Math.floor(y) * side + Math.floor(x)]) {
      lines.at(-1).push([x, y]);
    } else if (lines.at(-1).length > 0) {
      lines.push([]);
    }
  }
  return lines.filter((line) => line.length > 1);
}

function createLineFeatures(grid, gridLines, tags) {
  const geometry = gridLines.flatMap((line) => splitLine(grid, line)).map(toTileLine);
  return geometry.length > 0 ? [{ type: GEOMETRY_TYPES.line, tags, geometry }] : [];
}

function toGridLine(isoline) {
  const toCoordinate = (value) => value / ISOLINE_UNITS_PER_CELL + 0.5 + GRID_MARGIN;
  const line = [];
  for (let index = 0; index < isoline.length; index += 2) {
    line.push([toCoordinate(isoline[index]), toCoordinate(isoline[index + 1])]);
  }
  return line;
}

// maplibre-contour traces every height in one pass over the grid, where d3-contour takes one each.
function traceContours(grid, { intervalM, indexIntervalM }) {
  const heightTile = new maplibreContour.HeightTile(
    CELL_COUNT + 1,
    CELL_COUNT + 1,
    (x, y) => grid.heightsM[(y + GRID_MARGIN) * grid.side + x + GRID_MARGIN] - LEVEL_OFFSET_M,
  );
  const isolinesByHeight = maplibreContour.generateIsolines(
    intervalM,
    heightTile,
    CELL_COUNT * ISOLINE_UNITS_PER_CELL,
    LINE_BUFFER_CELLS + 1,
  );
  return Object.keys(isolinesByHeight)
    .map(Number)
    .filter((heightM) => heightM > 0)
    .flatMap((heightM) =>
      createLineFeatures(grid, isolinesByHeight[heightM].map(toGridLine), {
        heightM,
        isIndex: heightM % indexIntervalM === 0,
      }),
    );
}

function traceCoast(grid) {
  return createLineFeatures(
    grid,
    traceRings(grid, grid.heightsM, SHORE_HEIGHT_M + LEVEL_OFFSET_M),
    {},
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
  const isInland = grid.heightsM.every((heightM) => heightM > MIN_INLAND_HEIGHT_M);
  const shoreGrid = isInland ? grid : sampleShore({ tile, source });
  const spacing = CONTOUR_SPACING_BY_ZOOM[tile.zoom];
  return {
    bands: [
      ...traceAreas(shoreGrid, shoreGrid.heightsM, [0, SHORE_HEIGHT_M]),
      ...traceAreas(grid, grid.heightsM, BAND_HEIGHTS_M.slice(1)),
    ],
    coast: traceCoast(shoreGrid),
    contours: spacing ? traceContours(grid, spacing) : [],
    steep: tile.zoom >= STEEP_MIN_ZOOM ? traceSteepGround(grid) : [],
  };
}
