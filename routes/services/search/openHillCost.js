import { getDistanceM } from '../../../common/geo/distance';
import {
  fromGridPosition,
  getCellGround,
  getCellObstacle,
  getCellSlope,
  isFieldCell,
  OBSTACLES,
  SLOPES,
  toGridPosition,
} from '../network/grid';
import { getStepMinutes } from '../timing';

/** Open hill must be this much quicker than a path before a search prefers it. */
export const OPEN_HILL_WEIGHT = 1.25;
/** Below this height unmapped ground is likely to be walled fields, not open hill. */
export const MIN_UPLAND_HEIGHT_M = 250;

// An obstacle or slope with no weight here is never entered.
const OBSTACLE_WEIGHTS = { [OBSTACLES.none]: 1, [OBSTACLES.cliffEdge]: 3, [OBSTACLES.fields]: 10 };
const SLOPE_WEIGHTS = { [SLOPES.gentle]: 1, [SLOPES.moderate]: 1.6, [SLOPES.steep]: 4 };

const createCellTable = (getValue) =>
  Float32Array.from({ length: 256 }, (_, cell) => getValue(cell));

/** By cell value. Zero for cliffs, water, closed land, slopes over 35° and unmapped ground. */
export const CELL_WEIGHTS = createCellTable(
  (cell) =>
    OPEN_HILL_WEIGHT *
    (OBSTACLE_WEIGHTS[getCellObstacle(cell)] ?? 0) *
    (SLOPE_WEIGHTS[getCellSlope(cell)] ?? 0),
);

export const CELL_WEIGHTS_WITHOUT_FIELDS = createCellTable((cell) =>
  isFieldCell(cell) ? 0 : CELL_WEIGHTS[cell],
);

const LEVEL_MINUTES_PER_METRE = createCellTable((cell) =>
  getStepMinutes(1, 0, getCellGround(cell)),
);
const MINUTES_PER_VERTICAL_METRE =
  (getStepMinutes(0, 1, 'other') + getStepMinutes(0, -1, 'other')) / 2;

/** Weighted minutes, averaged over both directions so that a line can be walked either way. */
export const getOpenHillCost = (cell, distanceM, riseM) =>
  CELL_WEIGHTS[cell] *
  (distanceM * LEVEL_MINUTES_PER_METRE[cell] + Math.abs(riseM) * MINUTES_PER_VERTICAL_METRE);

export const isWalkable = (terrain, point) => CELL_WEIGHTS[terrain.getCellAt(point)] > 0;

/** The centres of the walkable cells next to a point's own, nearest first. */
export function findWalkableNeighbours(terrain, point, maxDistanceM) {
  const { row, column } = toGridPosition(point);
  const offsets = [-0.5, 0.5, 1.5];
  return offsets
    .flatMap((rowOffset) =>
      offsets.map((columnOffset) =>
        fromGridPosition({
          row: Math.floor(row) + rowOffset,
          column: Math.floor(column) + columnOffset,
        }),
      ),
    )
    .filter((centre) => isWalkable(terrain, centre) && getDistanceM(point, centre) <= maxDistanceM)
    .sort((a, b) => getDistanceM(point, a) - getDistanceM(point, b));
}
