import { range } from 'd3-array';
import { GROUND_TYPES } from '../../../routes/services/ground';
import {
  encodeCell,
  fromGridPosition,
  getCellGround,
  getCellObstacle,
  getCellSlope,
  OBSTACLES,
  SLOPES,
  toGridPosition,
  traceCells,
} from '../../../routes/services/network/grid';
import { mapTerrain } from './mapTerrain';
import { ARETE_GRADIENT, createHeightProbe, getFlankGradient } from './pathHazards';
import { MAX_OPEN_HILL_GRADIENT } from './terrainGrid';
import { isScrambleOrClimb } from './wayRules';

const BEARINGS_DEG = range(0, 180, 15);
// Lower ground this far to both sides puts the crest within about half a cell's diagonal.
const CREST_HALF_WIDTH_M = 50;
// Short steps, so that a rock step is not averaged with the level ridge on either side of it.
const STEP_M = 20;
const STEP_STARTS_M = [-40, -20, 0, 20];

function followsWalkableCrest(getHeightM) {
  const isCrest = [-CREST_HALF_WIDTH_M, CREST_HALF_WIDTH_M].every(
    (rightM) => getHeightM(0, rightM) < getHeightM(0, 0),
  );
  const getGradient = (aheadM) =>
    Math.abs(getHeightM(aheadM + STEP_M, 0) - getHeightM(aheadM, 0)) / STEP_M;
  return isCrest && STEP_STARTS_M.every((aheadM) => getGradient(aheadM) <= MAX_OPEN_HILL_GRADIENT);
}

function isOnWalkableCrest(terrain, centre) {
  const probes = BEARINGS_DEG.map((bearingDeg) => createHeightProbe(terrain, centre, bearingDeg));
  return (
    probes.some(followsWalkableCrest) &&
    probes.every((probe) => getFlankGradient(probe) <= ARETE_GRADIENT)
  );
}

/** Returns `isNearRock(row, column)`: whether bare rock, a scramble or a climb is mapped there. */
function createRockTest({ source, cover }) {
  const isRock = new Uint8Array(cover.obstacles.length);
  const paintRock = cover.createPainter(isRock, 1);
  source.ways
    .filter(({ tags }) => isScrambleOrClimb(tags))
    .forEach(({ coordinates }) => cover.traceLine(coordinates, paintRock));
  source.areas
    .filter(({ tags }) => tags.natural === 'bare_rock')
    .flatMap(({ polygons }) => polygons)
    .forEach((polygon) => cover.fillPolygon(polygon, paintRock));
  return (row, column) =>
    cover.blockOffsets.some((offset) => isRock[cover.getIndex(row, column) + offset]);
}

/**
 * A cell takes its steepest slope, so a ridge narrower than a cell is as impassable as its flanks.
 * This view of `terrain` opens such a crest, at a high cost, unless it is steep, rock or an arete.
 */
export function openCrests(terrain, { source, cover }) {
  const isNearRock = createRockTest({ source, cover });
  return mapTerrain(terrain, (cell, row, column) => {
    const isOpened =
      getCellSlope(cell) === SLOPES.unsafe &&
      getCellObstacle(cell) === OBSTACLES.none &&
      !isNearRock(row, column) &&
      isOnWalkableCrest(terrain, fromGridPosition({ row: row + 0.5, column: column + 0.5 }));
    return isOpened
      ? encodeCell(GROUND_TYPES.indexOf(getCellGround(cell)), OBSTACLES.cliffEdge, SLOPES.steep)
      : cell;
  });
}

/** Whether a step crosses a cell that is too steep in `baseTerrain`, and is opened in `terrain`. */
export function crossesOpenedCrest(from, to, { terrain, baseTerrain }) {
  let isCrossed = false;
  traceCells(toGridPosition(from), toGridPosition(to), (row, column) => {
    const isUnsafe = (view) => getCellSlope(view.getCell(row, column)) === SLOPES.unsafe;
    isCrossed ||= isUnsafe(baseTerrain) && !isUnsafe(terrain);
  });
  return isCrossed;
}
