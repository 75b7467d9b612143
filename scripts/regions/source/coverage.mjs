import { range } from 'd3-array';
import { polygonContains } from 'd3-polygon';
import { latToY, lonToX, xToLon, yToLat } from '../../../map/services/mercator';

// Coverage follows the edges of zoom 14 tiles (about 1.4 km). Those are also pixel edges in every
// raster tile, so overlapping packs meet with no seam.
const CELLS_PER_WORLD = 2 ** 14;

const toLon = (column) => xToLon(column / CELLS_PER_WORLD);
const toLat = (row) => yToLat(row / CELLS_PER_WORLD);
const toCellEdge = (worldUnits) => Math.round(worldUnits * CELLS_PER_WORLD);

function listRuns(columns) {
  const runs = [];
  for (const column of columns) {
    if (runs.at(-1)?.right === column) {
      runs.at(-1).right += 1;
    } else {
      runs.push({ left: column, right: column + 1 });
    }
  }
  return runs;
}

/** The part of `bbox` that is inside one of `outerRings` (or all of it), as disjoint boxes. */
export function computeCoverage([west, south, east, north], outerRings = null) {
  const columns = range(toCellEdge(lonToX(west)), toCellEdge(lonToX(east)));
  const isCovered = (column, row) =>
    outerRings?.some((ring) => polygonContains(ring, [toLon(column + 0.5), toLat(row + 0.5)])) ??
    true;

  const rectangles = [];
  for (const row of range(toCellEdge(latToY(north)), toCellEdge(latToY(south)))) {
    for (const run of listRuns(columns.filter((column) => isCovered(column, row)))) {
      const above = rectangles.find(
        ({ left, right, bottom }) => bottom === row && left === run.left && right === run.right,
      );
      if (above) {
        above.bottom += 1;
      } else {
        rectangles.push({ ...run, top: row, bottom: row + 1 });
      }
    }
  }
  return rectangles.map(({ left, bottom, right, top }) => [
    toLon(left),
    toLat(bottom),
    toLon(right),
    toLat(top),
  ]);
}
