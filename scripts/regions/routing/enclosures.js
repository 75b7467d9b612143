import { findHillsInBox } from '../../../hills/services/hillTable';
import {
  encodeCell,
  isFieldCell,
  OBSTACLES,
  SLOPES,
  toGridPosition,
} from '../../../routes/services/network/grid';
import { MIN_UPLAND_HEIGHT_M } from '../../../routes/services/search/openHillCost';
import { isPrivateWay, isWallOpening } from './accessRules';
import { MAX_FIELD_AREA_M2 } from './coverRules';
import { mapTerrain } from './mapTerrain';
import { hasTag } from './wayRules';

// Values of `CoverRaster.enclosures`. A boundary is a wall, a fence, a hedge or a private way.
const BOUNDARY = 1;
const FIELD = 2;

const CELL_AREA_M2 = 1100;
const CLOSED_CELL = encodeCell(0, OBSTACLES.closed, SLOPES.gentle);

const isWall = ({ tags }) => /wall|fence|hedge/.test(tags.barrier);

const isPrivateWayOnGround = ({ tags }) =>
  tags.highway && isPrivateWay(tags) && !hasTag(tags, 'tunnel');

/** Marks each area that `walls` surround, with those walls, if it is no larger than a field. */
function markWalledFields(raster, walls) {
  const { blockOffsets } = raster;
  const isVisited = walls.slice();
  const queue = new Uint32Array(walls.length);

  function fillArea(startIndex) {
    let cellCount = 1;
    queue[0] = startIndex;
    isVisited[startIndex] = 1;
    for (let head = 0; head < cellCount; head += 1) {
      for (const offset of blockOffsets) {
        const index = queue[head] + offset;
        if (isVisited[index] === 0) {
          isVisited[index] = 1;
          queue[cellCount] = index;
          cellCount += 1;
        }
      }
    }
    return queue.subarray(0, cellCount);
  }

  function markBlock(index) {
    for (const offset of blockOffsets) {
      raster.enclosures[index + offset] = FIELD;
    }
  }

  for (let start = isVisited.indexOf(0); start >= 0; start = isVisited.indexOf(0, start)) {
    const indexes = fillArea(start);
    if (indexes.length * CELL_AREA_M2 <= MAX_FIELD_AREA_M2) {
      indexes.forEach(markBlock);
    }
  }
}

function clearAround(raster, boundaries, point) {
  const { row, column } = toGridPosition(point);
  const index = raster.getIndex(Math.floor(row), Math.floor(column));
  for (const offset of index >= 0 ? raster.blockOffsets : []) {
    boundaries[index + offset] = 0;
  }
}

/** Fills in `raster.enclosures`, and makes each such cell a `fields` obstacle. */
export function addEnclosures(raster, { region, source }) {
  const { enclosures, obstacles } = raster;
  const boundaries = new Uint8Array(enclosures.length);
  const traceBoundary = (line) => raster.traceLine(line, raster.createPainter(boundaries, 1));
  const walls = [
    ...source.ways.filter(isWall).map(({ coordinates }) => coordinates),
    ...source.areas.filter(isWall).flatMap(({ polygons }) => polygons.flat()),
  ];
  walls.forEach(traceBoundary);
  if (walls.length > 0) {
    markWalledFields(raster, boundaries);
  }
  source.nodes
    .filter(({ tags }) => isWallOpening(tags))
    .forEach((gate) => clearAround(raster, boundaries, gate));
  source.ways.filter(isPrivateWayOnGround).forEach(({ coordinates }) => traceBoundary(coordinates));
  // A boundary often runs over a summit, which must stay open from both sides.
  findHillsInBox(region.bbox).forEach((hill) => clearAround(raster, boundaries, hill));

  for (let index = 0; index < obstacles.length; index += 1) {
    if (obstacles[index] === OBSTACLES.fields) {
      enclosures[index] = FIELD;
    } else if (enclosures[index] || boundaries[index]) {
      enclosures[index] ||= BOUNDARY;
      obstacles[index] = Math.max(obstacles[index], OBSTACLES.fields);
    }
  }
}

/**
 * A view of `terrain` that closes mapped fields and lowland boundaries. The `fields` cells that
 * remain are unmapped lowland, and boundaries on the open hill.
 */
export function closeEnclosures(terrain, raster) {
  function isClosed(row, column) {
    const enclosure = raster.enclosures[raster.getIndex(row, column)];
    return enclosure === BOUNDARY
      ? terrain.getHeightM({ row, column }) < MIN_UPLAND_HEIGHT_M
      : enclosure === FIELD;
  }
  return mapTerrain(terrain, (cell, row, column) =>
    isFieldCell(cell) && isClosed(row, column) ? CLOSED_CELL : cell,
  );
}
