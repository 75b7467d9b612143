import { getDistanceM } from '../../../common/geo/distance';
import { COORDINATE_SCALE, HEIGHT_SCALE } from '../../../routes/services/network/graph';
import { STEP_FLAGS } from '../../../routes/services/routeLine';
import { getStepMinutes } from '../../../routes/services/timing';

const FORD_PENALTY_MINUTES = 10;

const roundTo = (value, scale) => Math.round(value * scale) / scale;

export const isScramble = (step) => (step.flags & STEP_FLAGS.scramble) !== 0;
export const isOnRoad = (vertex) => vertex.steps.some((step) => step.kind === 'road');
export const getOtherEnd = (step, vertex) => (step.from === vertex ? step.to : step.from);

export function getMinutesFrom(step, vertex) {
  const riseM = getOtherEnd(step, vertex).eleM - vertex.eleM;
  return getStepMinutes(step.distanceM, riseM, step.ground);
}

export function getCostFrom(step, vertex) {
  const penaltyMinutes = step.flags & STEP_FLAGS.ford ? FORD_PENALTY_MINUTES : 0;
  return getMinutesFrom(step, vertex) * step.weight + penaltyMinutes;
}

/** The union-find root of everything that a walker can reach from `vertex` without scrambling. */
export function findComponent(vertex) {
  let current = vertex;
  while (current.parent) {
    current.parent = current.parent.parent ?? current.parent;
    current = current.parent;
  }
  return current;
}

/** The builder's graph, with a vertex at every point of every line and a step between each pair. */
export class StepGraph {
  vertices = [];

  addVertex({ lat, lon, eleM }) {
    const vertex = {
      lat: roundTo(lat, COORDINATE_SCALE),
      lon: roundTo(lon, COORDINATE_SCALE),
      eleM: roundTo(eleM, HEIGHT_SCALE),
      steps: [],
      parent: null,
      // On a component's root: whether it holds a car park.
      hasCarPark: false,
      isBorder: false,
      isDestination: false,
      // Scratch space for GraphCosts.
      search: null,
      searchCost: Infinity,
    };
    this.vertices.push(vertex);
    return vertex;
  }

  /** `kind` is 'road', 'track', 'path' or 'openHill'. */
  addStep(from, to, { kind, ground, flags, weight }) {
    const step = {
      from,
      to,
      kind,
      ground,
      flags,
      weight,
      distanceM: getDistanceM(from, to),
      meanCost: NaN,
    };
    step.meanCost = (getCostFrom(step, from) + getCostFrom(step, to)) / 2;
    from.steps.push(step);
    to.steps.push(step);
    const [root, otherRoot] = [findComponent(from), findComponent(to)];
    if (root !== otherRoot && !isScramble(step)) {
      otherRoot.parent = root;
      root.hasCarPark ||= otherRoot.hasCarPark;
    }
  }
}
