import { interpolatePoint } from '../../../routes/services/geometry';
import { getCellGround, toGridPosition } from '../../../routes/services/network/grid';
import { STEP_FLAGS } from '../../../routes/services/routeLine';
import { assessTerrain, createCrossingTest } from './pathHazards';
import { hasTag, isCliff, isRiver } from './wayRules';

const STEEP_PATH_WEIGHT = 1.4;
const CRAG_PATH_WEIGHT = 4;
// Except on a crest, a path that meets a cliff at a shallower angle runs along its foot or top.
const MIN_CLIFF_CROSSING_DEG = 25;
const GROUNDS_THAT_SLOW_A_PATH = ['bog', 'scree', 'forestry'];

function getPathGround(terrain, way, from, to) {
  const { row, column } = toGridPosition(interpolatePoint(from, to, 0.5));
  const ground = getCellGround(terrain.getCell(row, column));
  return way.isFaint || GROUNDS_THAT_SLOW_A_PATH.includes(ground) ? ground : 'path';
}

/** A surveyed grade overrules the height data, which cannot see a zigzag or a ledge. */
function assessPath({ terrain, crossesCliff }, way, from, to) {
  const { isSteep, isOnCrest, isAmongCrags, isScramble } = assessTerrain(terrain, from, to);
  const minAngleDeg = isOnCrest ? 0 : MIN_CLIFF_CROSSING_DEG;
  return {
    isSteep: isSteep || way.isRough,
    isAmongCrags: isAmongCrags && !way.isGraded,
    isScramble:
      way.isScramble || (!way.isGraded && (isScramble || crossesCliff(from, to, minAngleDeg))),
  };
}

function describePathStep(context, way, from, to) {
  const { isSteep, isAmongCrags, isScramble } = assessPath(context, way, from, to);
  return {
    ground: getPathGround(context.terrain, way, from, to),
    weight: way.weight * (isSteep ? STEEP_PATH_WEIGHT : 1) * (isAmongCrags ? CRAG_PATH_WEIGHT : 1),
    flags:
      (way.isGraded ? 0 : STEP_FLAGS.ungraded) |
      (isSteep ? STEP_FLAGS.steep : 0) |
      (isScramble ? STEP_FLAGS.scramble : 0),
  };
}

/** Returns `describeStep(way, from, to)`: the step's kind, ground, flags and search weight. */
export function createStepDescriber({ source, terrain, fordNodeIds }) {
  const crossesCliff = createCrossingTest(source.ways.filter(({ tags }) => isCliff(tags)));
  const crossesRiver = createCrossingTest(source.ways.filter(({ tags }) => isRiver(tags)));

  function isFord(way, from, to) {
    const isFirstStep = from === way.points[0];
    return (
      fordNodeIds.has(to.nodeId) ||
      (isFirstStep && (hasTag(way.tags, 'ford') || fordNodeIds.has(from.nodeId))) ||
      (way.kind !== 'road' && !way.isOffGround && crossesRiver(from, to))
    );
  }

  return function describeStep(way, from, to) {
    const { ground, weight, flags } =
      way.kind === 'path' && !way.isOffGround
        ? describePathStep({ terrain, crossesCliff }, way, from, to)
        : { ground: 'path', weight: way.weight, flags: way.isScramble ? STEP_FLAGS.scramble : 0 };
    return {
      kind: way.kind,
      ground,
      weight,
      flags: flags | (isFord(way, from, to) ? STEP_FLAGS.ford : 0),
    };
  };
}
