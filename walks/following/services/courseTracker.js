import { clampValue } from '../../../common/numbers';
import { advanceTiming, INITIAL_TIMING } from '../../ghosts/services/effortTiming';
import { createLineMatcher } from './lineMatcher';
import { createPaceEstimator } from './paceEstimator';

const OFF_ROUTE_DELAY_MS = 15_000;
// Well inside the match radius, so that walking along its edge is one departure and not many.
const REJOIN_RADIUS_M = 40;
const WRONG_WAY_DISTANCE_M = 150;
const WRONG_WAY_RECOVERY_M = 30;
const FINISH_RADIUS_M = 30;
const OFF_ROUTE_FINISH_RADIUS_M = 100;
// The way from the car to the start of a loop may be its last stretch.
const MIN_FINISHING_WALK_M = 500;

/** Follows one walk along one course. Its state depends only on the track, so a replay restores it. */
class CourseTracker {
  /** The latest Match, kept while off the route. Its `state` is a Timing. */
  match = null;
  isOffRoute = false;
  isWrongWay = false;
  reversedM = 0;
  segmentIndex = 0;
  pointIndex = 0;

  constructor(course) {
    this.course = course;
    this.pace = createPaceEstimator(course);
    this.matcher = createLineMatcher(course.line, {
      initialState: INITIAL_TIMING,
      reduceState: (previous, match) => advanceTiming(course, previous, match),
    });
  }

  /** Reads the next unread point of a growing track. Returns false if there is none. */
  readNextPoint(segments) {
    while (
      this.segmentIndex < segments.length - 1 &&
      this.pointIndex === segments[this.segmentIndex].length
    ) {
      this.segmentIndex += 1;
      this.pointIndex = 0;
    }
    const points = segments[this.segmentIndex] ?? [];
    const point = points[this.pointIndex];
    if (!point) {
      return false;
    }
    this.pointIndex += 1;
    if (this.pointIndex === points.length || this.matcher.isSampleDue(point)) {
      this.addFix(point);
    }
    return true;
  }

  /** Reads the points that a track has gained. Returns false if `shouldStop()` ended it early. */
  readTrack(segments, shouldStop = () => false) {
    while (this.readNextPoint(segments)) {
      if (shouldStop()) {
        return false;
      }
    }
    return true;
  }

  addFix(fix) {
    const match = this.matcher.matchFix(fix);
    if (match) {
      this.updateDirection(this.match ?? match, match);
      this.pace.addMatch(match);
      this.isOffRoute &&= match.offsetM > REJOIN_RADIUS_M;
      this.match = match;
    } else if (this.match && fix.t - this.match.t >= OFF_ROUTE_DELAY_MS) {
      this.isOffRoute = true;
    }
  }

  updateDirection(previous, match) {
    const lostM = Math.min(
      previous.alongM - match.alongM,
      Math.abs(match.walkedM - previous.walkedM),
    );
    this.reversedM = clampValue(this.reversedM + lostM, 0, WRONG_WAY_DISTANCE_M);
    this.isWrongWay =
      this.reversedM >= WRONG_WAY_DISTANCE_M - (this.isWrongWay ? WRONG_WAY_RECOVERY_M : 0);
  }

  hasFinished() {
    const { alongM, walkedM, state: timing } = this.match;
    const { lengthM } = this.course;
    const radiusM = this.isOffRoute ? OFF_ROUTE_FINISH_RADIUS_M : FINISH_RADIUS_M;
    return (
      Math.max(alongM, timing.reachedM) >= lengthM - radiusM &&
      walkedM >= Math.min(MIN_FINISHING_WALK_M, lengthM / 2)
    );
  }

  /** @returns {'approaching'|'onRoute'|'offRoute'|'wrongWay'|'finished'} */
  getStatus() {
    if (!this.match) {
      return 'approaching';
    }
    if (this.hasFinished()) {
      return 'finished';
    }
    if (this.isOffRoute) {
      return 'offRoute';
    }
    return this.isWrongWay ? 'wrongWay' : 'onRoute';
  }

  getTiming() {
    return this.match?.state ?? INITIAL_TIMING;
  }
}

export const createCourseTracker = (course) => new CourseTracker(course);
