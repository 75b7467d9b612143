import { getDistanceM } from '../../../common/geo/distance';
import { interpolatePoint } from '../geometry';
import {
  getCellGround,
  getCellObstacle,
  getCellSlope,
  OBSTACLES,
  SLOPES,
  toGridPosition,
  traceCells,
  UNMAPPED_CELL,
} from '../network/grid';
import { STEP_FLAGS } from '../routeLine';

/** Short enough to follow the terrain, and for a step's coordinates to fit in a byte each. */
const MAX_STEP_M = 60;

const FLAGS_BY_OBSTACLE = {
  [OBSTACLES.water]: STEP_FLAGS.water,
  [OBSTACLES.cliff]: STEP_FLAGS.cliff,
  [OBSTACLES.unmapped]: STEP_FLAGS.unmapped,
};

/** Points after `from`, up to and including `to`, at most MAX_STEP_M apart. */
export function divideSegment(from, to) {
  const stepCount = Math.max(Math.ceil(getDistanceM(from, to) / MAX_STEP_M), 1);
  return Array.from({ length: stepCount }, (_, index) =>
    index + 1 === stepCount ? to : interpolatePoint(from, to, (index + 1) / stepCount),
  );
}

/** The RoutePoint at the end of a short straight step over open hill. */
export function describeOpenHillStep(terrain, from, to) {
  const start = toGridPosition(from);
  const end = toGridPosition(to);
  let flags = STEP_FLAGS.offPath;
  traceCells(start, end, (row, column) => {
    const cell = terrain.getCell(row, column);
    flags |= FLAGS_BY_OBSTACLE[getCellObstacle(cell)];
    flags |= getCellSlope(cell) >= SLOPES.steep ? STEP_FLAGS.steep : 0;
  });
  const middleCell = terrain.getCell((start.row + end.row) / 2, (start.column + end.column) / 2);
  const isMapped = terrain.getCell(end.row, end.column) !== UNMAPPED_CELL;
  return {
    lat: to.lat,
    lon: to.lon,
    eleM: isMapped ? terrain.getHeightM(end) : null,
    ground: getCellGround(middleCell),
    flags,
  };
}

/** RoutePoints along straight lines between `corners`, with every hazard that they touch. */
export function describeOpenHillLine(terrain, corners) {
  const positions = corners.flatMap((corner, index) =>
    index === 0 ? [corner] : divideSegment(corners[index - 1], corner),
  );
  return positions.map((position, index) =>
    describeOpenHillStep(terrain, positions[Math.max(index - 1, 0)], position),
  );
}
