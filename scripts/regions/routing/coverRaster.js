import { toBoxRing } from '../../../map/services/boxes';
import { getPaddedBox } from '../../../routes/services/geometry';
import { GROUND_TYPES } from '../../../routes/services/ground';
import { OBSTACLES, toGridPosition, traceCells } from '../../../routes/services/network/grid';
import { listScramblingTops } from '../../../routes/services/scramblingTops';
import { hasRightToRoam } from './accessRules';
import { getAreaGround, getAreaObstacle, getLineObstacle } from './coverRules';
import { addEnclosures } from './enclosures';

// Height data rounds off an arete, so its flanks look walkable for this far from the top.
const SCRAMBLING_TOP_CLEARANCE_M = 130;

const toGridLine = (coordinates) => coordinates.map(([lon, lat]) => toGridPosition({ lat, lon }));

/** Ground, obstacles and enclosures by cell. Where features overlap, the larger value wins. */
class CoverRaster {
  constructor([west, south, east, north]) {
    const min = toGridPosition({ lat: south, lon: west });
    const max = toGridPosition({ lat: north, lon: east });
    this.firstRow = Math.round(min.row);
    this.firstColumn = Math.round(min.column);
    this.endRow = Math.round(max.row);
    this.endColumn = Math.round(max.column);
    this.columnCount = this.endColumn - this.firstColumn;
    // From a cell's index to itself and to the eight cells around it.
    this.blockOffsets = [-1, 0, 1].flatMap((row) =>
      [-1, 0, 1].map((column) => row * this.columnCount + column),
    );
    const cellCount = (this.endRow - this.firstRow) * this.columnCount;
    this.isCovered = new Uint8Array(cellCount);
    this.grounds = new Uint8Array(cellCount);
    this.obstacles = new Uint8Array(cellCount);
    this.enclosures = new Uint8Array(cellCount);
  }

  /** -1 outside the region. */
  getIndex(row, column) {
    const { firstRow, firstColumn, endRow, endColumn } = this;
    const isInside = row >= firstRow && row < endRow && column >= firstColumn && column < endColumn;
    return isInside ? (row - firstRow) * this.columnCount + column - firstColumn : -1;
  }

  createPainter(layer, value) {
    return (row, column) => {
      const index = this.getIndex(row, column);
      if (index >= 0) {
        layer[index] = Math.max(layer[index], value);
      }
    };
  }

  /** The columns at which the rings cross the middle of each row. */
  findRowCrossings(rings) {
    const crossingsByRow = new Map();
    for (const ring of rings) {
      ring.slice(1).forEach((to, index) => {
        const from = ring[index];
        const firstRow = Math.max(Math.round(Math.min(from.row, to.row)), this.firstRow);
        const endRow = Math.min(Math.round(Math.max(from.row, to.row)), this.endRow);
        for (let row = firstRow; row < endRow; row += 1) {
          const fraction = (row + 0.5 - from.row) / (to.row - from.row);
          const crossings = crossingsByRow.get(row) ?? [];
          crossings.push(from.column + (to.column - from.column) * fraction);
          crossingsByRow.set(row, crossings);
        }
      });
    }
    return crossingsByRow;
  }

  /** Paints the cells whose centres are inside the polygon, by the even-odd rule. */
  fillPolygon(polygon, paintCell) {
    this.findRowCrossings(polygon.map(toGridLine)).forEach((crossings, row) => {
      crossings.sort((a, b) => a - b);
      for (let index = 1; index < crossings.length; index += 2) {
        const firstColumn = Math.max(Math.round(crossings[index - 1]), this.firstColumn);
        const endColumn = Math.min(Math.round(crossings[index]), this.endColumn);
        for (let column = firstColumn; column < endColumn; column += 1) {
          paintCell(row, column);
        }
      }
    });
  }

  traceLine(coordinates, paintCell) {
    const line = toGridLine(coordinates);
    line.slice(1).forEach((to, index) => traceCells(line[index], to, paintCell));
  }

  strokeLine(coordinates, obstacle) {
    const paintObstacle = this.createPainter(this.obstacles, obstacle);
    const paintCliffEdge = this.createPainter(this.obstacles, OBSTACLES.cliffEdge);
    function paintCell(row, column) {
      paintObstacle(row, column);
      if (obstacle === OBSTACLES.cliff) {
        for (const offset of [-1, 1]) {
          paintCliffEdge(row + offset, column);
          paintCliffEdge(row, column + offset);
        }
      }
    }
    this.traceLine(coordinates, paintCell);
  }

  addArea({ tags, polygons }) {
    const ground = getAreaGround(tags);
    for (const polygon of polygons) {
      const obstacle = getAreaObstacle(tags, polygon);
      if (ground) {
        this.fillPolygon(polygon, this.createPainter(this.grounds, GROUND_TYPES.indexOf(ground)));
      }
      if (obstacle) {
        this.fillPolygon(polygon, this.createPainter(this.obstacles, obstacle));
        polygon.forEach((ring) => this.strokeLine(ring, obstacle));
      }
    }
  }
}

const createCragArea = (hill) => ({
  tags: { natural: 'cliff' },
  polygons: [[toBoxRing(getPaddedBox([hill], SCRAMBLING_TOP_CLEARANCE_M))]],
});

export function rasteriseCover({ region, source }) {
  const raster = new CoverRaster(region.bbox);
  for (const box of source.coverage) {
    raster.fillPolygon([toBoxRing(box)], raster.createPainter(raster.isCovered, 1));
  }
  [...source.areas, ...listScramblingTops().map(createCragArea)].forEach((area) =>
    raster.addArea(area),
  );
  for (const { tags, coordinates } of source.ways) {
    const obstacle = getLineObstacle(tags);
    if (obstacle) {
      raster.strokeLine(coordinates, obstacle);
    }
  }
  if (!hasRightToRoam(region)) {
    addEnclosures(raster, { region, source });
  }
  return raster;
}
