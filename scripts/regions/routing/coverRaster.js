import { toBoxRing } from '../../../map/services/boxes';
import { getPaddedBox } from '../../../routes/services/geometry';
import { GROUND_TYPES } from '../../../routes/services/ground';
import { OBSTACLES, toGridPosition, traceCells } from '../../../routes/services/network/grid';
import { listScramblingTops } from '../../../routes/services/scramblingTops';
import { hasTag, isCliff, isRiver } from './wayRules';

// Height data rounds off an arete, so its flanks look walkable for this far from the top.
const SCRAMBLING_TOP_CLEARANCE_M = 130;

const GROUND_BY_TAG = {
  'natural=wood': 'forestry',
  'landuse=forest': 'forestry',
  'natural=heath': 'heather',
  'natural=moor': 'heather',
  'natural=scrub': 'heather',
  'natural=wetland': 'bog',
  'natural=mud': 'bog',
  'natural=scree': 'scree',
  'natural=bare_rock': 'scree',
};

const OBSTACLES_BY_TAG = {
  'natural=cliff': OBSTACLES.cliff,
  'natural=water': OBSTACLES.water,
  'waterway=riverbank': OBSTACLES.water,
  'landuse=reservoir': OBSTACLES.water,
  'wetland=tidalflat': OBSTACLES.water,
  'landuse=residential': OBSTACLES.closed,
  'landuse=industrial': OBSTACLES.closed,
  'landuse=commercial': OBSTACLES.closed,
  'landuse=farmyard': OBSTACLES.closed,
  'landuse=quarry': OBSTACLES.closed,
  'landuse=military': OBSTACLES.closed,
  'military=danger_area': OBSTACLES.closed,
  'leisure=garden': OBSTACLES.closed,
  'landuse=farmland': OBSTACLES.fields,
  'landuse=meadow': OBSTACLES.fields,
  'leisure=golf_course': OBSTACLES.fields,
};

const lookUpTags = (table, tags) =>
  Object.entries(tags)
    .map(([key, value]) => table[`${key}=${value}`])
    .find(Boolean);

const toGridLine = (coordinates) => coordinates.map(([lon, lat]) => toGridPosition({ lat, lon }));

function getLineObstacle(tags) {
  if (isCliff(tags) || tags.natural === 'arete') {
    return OBSTACLES.cliff;
  }
  if (isRiver(tags)) {
    return OBSTACLES.water;
  }
  const isTrafficBarrier = tags.railway === 'rail' || tags.highway === 'motorway';
  return isTrafficBarrier && !hasTag(tags, 'tunnel') ? OBSTACLES.closed : null;
}

/** Ground and obstacle values by cell. Where features overlap, the larger value wins. */
class CoverRaster {
  constructor([west, south, east, north]) {
    const min = toGridPosition({ lat: south, lon: west });
    const max = toGridPosition({ lat: north, lon: east });
    this.firstRow = Math.round(min.row);
    this.firstColumn = Math.round(min.column);
    this.endRow = Math.round(max.row);
    this.endColumn = Math.round(max.column);
    const cellCount = (this.endRow - this.firstRow) * (this.endColumn - this.firstColumn);
    this.isCovered = new Uint8Array(cellCount);
    this.grounds = new Uint8Array(cellCount);
    this.obstacles = new Uint8Array(cellCount);
  }

  /** -1 outside the region. */
  getIndex(row, column) {
    const { firstRow, firstColumn, endRow, endColumn } = this;
    const isInside = row >= firstRow && row < endRow && column >= firstColumn && column < endColumn;
    return isInside ? (row - firstRow) * (endColumn - firstColumn) + column - firstColumn : -1;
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

  /** Paints the cells whose centres are inside the rings, by the even-odd rule. */
  fillRings(rings, paintCell) {
    this.findRowCrossings(rings).forEach((crossings, row) => {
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

  strokeLine(line, obstacle) {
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
    line.slice(1).forEach((to, index) => traceCells(line[index], to, paintCell));
  }

  addArea({ tags, polygons }) {
    const ground = lookUpTags(GROUND_BY_TAG, tags);
    const obstacle = hasTag(tags, 'building')
      ? OBSTACLES.closed
      : lookUpTags(OBSTACLES_BY_TAG, tags);
    for (const polygon of ground || obstacle ? polygons : []) {
      const rings = polygon.map(toGridLine);
      if (ground) {
        this.fillRings(rings, this.createPainter(this.grounds, GROUND_TYPES.indexOf(ground)));
      }
      if (obstacle) {
        this.fillRings(rings, this.createPainter(this.obstacles, obstacle));
        rings.forEach((ring) => this.strokeLine(ring, obstacle));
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
    raster.fillRings([toGridLine(toBoxRing(box))], raster.createPainter(raster.isCovered, 1));
  }
  [...source.areas, ...listScramblingTops().map(createCragArea)].forEach((area) =>
    raster.addArea(area),
  );
  for (const { tags, coordinates } of source.ways) {
    const obstacle = getLineObstacle(tags);
    if (obstacle) {
      raster.strokeLine(toGridLine(coordinates), obstacle);
    }
  }
  return raster;
}
