import { getBearingDeg, getDistanceM } from '../../../common/geo/distance';
import { projectOntoSegment } from '../../../common/geo/projection';
import { buildReturnTree, isUnrecordedStep } from './returnTree';

const LOOK_AHEAD_M = 10;
const ON_PATH_RADIUS_M = 20;
const OFF_PATH_RADIUS_M = 40;
const ARRIVAL_RADIUS_M = 15;
const MIN_HEADING_STEP_M = 8;

/**
 * @typedef {object} BackTrackGuidance
 * @property {number} bearingDeg the way to walk, clockwise from true north
 * @property {?number} headingDeg the course over the ground; null until the walker has moved
 * @property {number} offPathM to the nearest ground that was walked
 * @property {number} remainingM to the start, by way of the path
 * @property {boolean} isOffPath
 * @property {boolean} isUnrecorded the way crosses a gap in the track, so it is a straight line
 * @property {boolean} hasArrived
 * @property {object[]} path the way back, for drawing; the same array until it takes another branch
 */

/** The turn from `headingDeg` to `bearingDeg`, from -180 (left) up to 180 (right). */
export const getTurnDeg = (bearingDeg, headingDeg) => ((bearingDeg - headingDeg + 540) % 360) - 180;

/** Along the step to its end, and negative beyond it. */
const getRemainingM = ({ lengthM, unclampedFraction }) => lengthM * (1 - unclampedFraction);

/**
 * Steers at one node after another. The target moves only forwards while the walker stays near its
 * step, so GPS error cannot move it to the next leg of a zigzag or the other arm of a crossing.
 */
class BackTrack {
  headingDeg = null;
  isOffPath = false;
  pathIndexes = new Set();

  constructor(tree) {
    this.tree = tree;
    this.nodes = this.tree.line.points;
    this.headingOrigin = this.nodes.at(-3) ?? this.nodes[0];
    this.updateHeading(this.nodes.at(-1));
    this.startStepAt(this.nodes.length - 1);
    this.updatePath();
  }

  startStepAt(nodeIndex) {
    this.fromIndex = nodeIndex;
    this.targetIndex = this.tree.parentIndexes[nodeIndex];
  }

  projectOntoCurrentStep(position) {
    return projectOntoSegment(position, this.nodes[this.fromIndex], this.nodes[this.targetIndex]);
  }

  /** Returns whether the position is on the step that it stops at. */
  advanceTarget(position) {
    let step = this.projectOntoCurrentStep(position);
    while (
      this.targetIndex > 0 &&
      step.offsetM <= ON_PATH_RADIUS_M &&
      getRemainingM(step) < LOOK_AHEAD_M
    ) {
      this.startStepAt(this.targetIndex);
      step = this.projectOntoCurrentStep(position);
    }
    return step.offsetM <= ON_PATH_RADIUS_M;
  }

  moveToStep(index) {
    const { distancesM } = this.tree;
    [this.fromIndex, this.targetIndex] =
      distancesM[index] <= distancesM[index + 1] ? [index + 1, index] : [index, index + 1];
  }

  updatePath() {
    if (this.pathIndexes.has(this.targetIndex)) {
      return;
    }
    const indexes = [this.fromIndex, this.targetIndex];
    while (indexes.at(-1) > 0) {
      indexes.push(this.tree.parentIndexes[indexes.at(-1)]);
    }
    this.pathIndexes = new Set(indexes);
    this.path = indexes.map((index) => this.nodes[index]);
  }

  updateHeading(position) {
    if (getDistanceM(this.headingOrigin, position) >= MIN_HEADING_STEP_M) {
      this.headingDeg = getBearingDeg(this.headingOrigin, position);
      this.headingOrigin = position;
    }
  }

  /** @returns {BackTrackGuidance} */
  updatePosition(position) {
    const { line, distancesM } = this.tree;
    const nearest = line.findNearest(position);
    if (!this.advanceTarget(position)) {
      this.moveToStep(nearest.index);
      this.advanceTarget(position);
      this.updatePath();
    }
    this.updateHeading(position);
    this.isOffPath = nearest.offsetM > (this.isOffPath ? ON_PATH_RADIUS_M : OFF_PATH_RADIUS_M);

    const target = this.nodes[this.targetIndex];
    const waypoint = nearest.offsetM > ON_PATH_RADIUS_M ? line.getPointAt(nearest.alongM) : target;
    const toTargetM = getDistanceM(position, waypoint) + getDistanceM(waypoint, target);
    const hasArrived = getDistanceM(position, this.nodes[0]) <= ARRIVAL_RADIUS_M;
    return {
      bearingDeg: getBearingDeg(position, waypoint),
      headingDeg: this.headingDeg,
      offPathM: nearest.offsetM,
      remainingM: hasArrived ? 0 : toTargetM + distancesM[this.targetIndex],
      isOffPath: this.isOffPath,
      isUnrecorded: isUnrecordedStep(this.nodes[this.fromIndex], target),
      hasArrived,
      path: this.path,
    };
  }
}

/** Guides back to the first of `points`, a track of at least one point in walking order. */
export async function createBackTrack(points) {
  if (points.length === 0) {
    throw new RangeError('createBackTrack requires points.length >= 1, but received 0.');
  }
  return new BackTrack(await buildReturnTree(points));
}

/** Journals the switch with the length of the outward path, so that both survive a kill. */
export function storeBackTracking(recorder, isBackTracking) {
  const outwardPointCount = Math.max(recorder.getState().pointCount, 1);
  return recorder.setOptions({ metadata: { isBackTracking, outwardPointCount } });
}

/** Points recorded after the switch may be a detour, so they set only the heading. */
async function restoreBackTrack(points, outwardPointCount) {
  const backTrack = await createBackTrack(points.slice(0, outwardPointCount));
  points.slice(outwardPointCount).forEach((point) => backTrack.updateHeading(point));
  return backTrack;
}

/**
 * Returns `updateGuidance()`, which resolves to the BackTrackGuidance at the recorder's position, or
 * to null while `metadata.isBackTracking` is off. Calls must not overlap.
 */
export function createBackTrackUpdater(recorder) {
  let backTrack = null;
  return async function updateGuidance() {
    const { metadata, pointCount, position } = recorder.getState();
    // The recorder releases its track just before it reports that the walk has ended.
    const hasTrack = pointCount > 0 && recorder.getSegments().length > 0;
    if (!metadata.isBackTracking || !hasTrack) {
      backTrack = null;
      return null;
    }
    backTrack ??= await restoreBackTrack(recorder.getPoints(), metadata.outwardPointCount);
    return backTrack.updatePosition(position);
  };
}
