import { findHillsInBox } from '../../../hills/services/hillTable';
import { interpolatePoint } from '../../../routes/services/geometry';
import { getCellGround } from '../../../routes/services/network/grid';
import { STEP_FLAGS } from '../../../routes/services/routeLine';
import { listScramblingTops } from '../../../routes/services/scramblingTops';
import { assessTerrain, createCrossingTest } from './pathHazards';
import { createNearestFinder } from './pointIndex';
import { isProminent } from './summits';
import { hasTag, isCliff, isRiver } from './wayRules';

const STEEP_PATH_WEIGHT = 1.3;
const CRAG_PATH_WEIGHT = 1.4;
const VERY_STEEP_PATH_WEIGHT = 4;
const SCRAMBLING_TOP_RADIUS_M = 50;
const ARETE_EXEMPTION_RADIUS_M = 150;
// Ordinary walkers' ridges whose flanks are as steep as an arete's.
const WALKERS_RIDGES = [
  { lat: 57.5866, lon: -5.4282 }, // Beinn Eighe, the col below Ruadh-stac Mor
  { lat: 56.8104, lon: -4.8956 }, // The Grey Corries, south-west of Stob Coire Easain
];
// Except on a crest, a path that meets a cliff at a shallower angle runs along its foot or top.
const MIN_CLIFF_CROSSING_DEG = 25;
const GROUNDS_THAT_SLOW_A_PATH = ['bog', 'scree', 'forestry'];

function getPathGround(terrain, way, from, to) {
  const ground = getCellGround(terrain.getCellAt(interpolatePoint(from, to, 0.5)));
  return way.isFaint || GROUNDS_THAT_SLOW_A_PATH.includes(ground) ? ground : 'path';
}

/** A surveyed grade overrules the height data, which cannot resolve a zigzag or a ledge. */
function isScrambleStep(context, { way, from, to, assessment }) {
  const { crossesCliff, findScramblingTop, findAreteExemption } = context;
  const middle = interpolatePoint(from, to, 0.5);
  if (way.isScramble || findScramblingTop(middle, SCRAMBLING_TOP_RADIUS_M)) {
    return true;
  }
  if (way.isGraded) {
    return false;
  }
  const isArete = assessment.isArete && !findAreteExemption(middle, ARETE_EXEMPTION_RADIUS_M);
  const minAngleDeg = assessment.isOnCrest ? 0 : MIN_CLIFF_CROSSING_DEG;
  return isArete || assessment.isTooSteepToWalk || crossesCliff(from, to, minAngleDeg);
}

function getTerrainWeight(way, { isSteep, isVerySteep, isAmongCrags }) {
  if (!way.isGraded && isVerySteep) {
    return VERY_STEEP_PATH_WEIGHT;
  }
  if (!way.isGraded && isAmongCrags) {
    return CRAG_PATH_WEIGHT;
  }
  return isSteep ? STEEP_PATH_WEIGHT : 1;
}

function describePathStep(context, way, from, to) {
  const assessment = assessTerrain(context.terrain, from, to);
  const isSteep = assessment.isSteep || way.isRough;
  const isScramble = isScrambleStep(context, { way, from, to, assessment });
  return {
    ground: getPathGround(context.terrain, way, from, to),
    weight: way.weight * getTerrainWeight(way, assessment),
    flags:
      (way.isGraded ? 0 : STEP_FLAGS.ungraded) |
      (isSteep ? STEP_FLAGS.steep : 0) |
      (isScramble ? STEP_FLAGS.scramble : 0),
  };
}

/** Returns `describeStep(way, from, to)`: the step's kind, ground, flags and search weight. */
export function createStepDescriber({ region, source, terrain, fordNodeIds }) {
  const pathContext = {
    terrain,
    crossesCliff: createCrossingTest(source.ways.filter(({ tags }) => isCliff(tags))),
    findScramblingTop: createNearestFinder(listScramblingTops()),
    // The ground falls away on both sides of a pointed summit, as it does on an arete.
    findAreteExemption: createNearestFinder([
      ...findHillsInBox(region.bbox).filter(isProminent),
      ...WALKERS_RIDGES,
    ]),
  };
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
        ? describePathStep(pathContext, way, from, to)
        : { ground: 'path', weight: way.weight, flags: way.isScramble ? STEP_FLAGS.scramble : 0 };
    return {
      kind: way.kind,
      ground,
      weight,
      flags: flags | (isFord(way, from, to) ? STEP_FLAGS.ford : 0),
    };
  };
}
