import { getActiveListIds } from '../../../hills/services/nextHill';
import { findRoute } from '../../../routes/sharing/services/collections';
import { getRace } from '../../ghosts/services/race';
import { saveEffort } from '../../ghosts/services/saveEffort';
import { createBackTrack } from './backTrack';
import { getCourse } from './course';
import { createCourseTracker } from './courseTracker';
import { getRouteProgress } from './routeProgress';

/**
 * @typedef {object} FollowingState a field is null when it does not apply
 * @property {?object} route a saved or a published route
 * @property {?import('./course').Course} course
 * @property {?import('../../ghosts/services/collections').Ghost} ghost
 * @property {?import('./routeProgress').RouteProgress} progress
 * @property {?import('../../ghosts/services/race').Race} race
 * @property {?import('./backTrack').BackTrackGuidance} backTrack
 */

/**
 * Derives route progress, the race and back-track from the recorder. The walker's choices live in
 * the recorder's metadata and the rest is rebuilt from its track, so all of it survives a kill.
 */
class Following {
  cached = null;
  tracker = null;
  trackedWalkId = null;
  backTrack = null;

  constructor({ database, recorder, hillProgress }) {
    Object.assign(this, { database, recorder, hillProgress });
    recorder.subscribeToEnd((event) => this.endWalk(event));
  }

  /**
   * Applies to the walk in progress, or else the next one. A null `routeId` follows no route. With
   * `isReversed` or `ghost` left out, an earlier choice for the same route stands.
   */
  selectRoute = ({ routeId, isReversed, ghost }) =>
    this.recorder.setOptions({
      routeId,
      metadata: {
        ...(isReversed !== undefined && { reversedRouteId: isReversed ? routeId : null }),
        ...(ghost !== undefined && { ghost }),
      },
    });

  setBackTracking = (isBackTracking) => {
    this.backTrack = null;
    return this.recorder.setOptions({ metadata: { isBackTracking } });
  };

  /** @returns {FollowingState} the same object until the recording or its route changes */
  getState = () => {
    const recording = this.recorder.getState();
    const route = findRoute(this.database, recording.routeId);
    if (this.cached?.recording !== recording || this.cached.state.route !== route) {
      const selection = this.getSelection(recording);
      const state = {
        ...selection,
        ...this.followCourse(recording, selection),
        backTrack: this.followBackTrack(recording),
      };
      this.cached = { recording, state };
    }
    return this.cached.state;
  };

  getSelection({ routeId, metadata: { reversedRouteId, ghost } }) {
    const route = findRoute(this.database, routeId);
    const course = route && getCourse(route, { isReversed: reversedRouteId === routeId });
    return { route, course, ghost: course && ghost?.lineId === course.lineId ? ghost : null };
  }

  updateTracker({ walkId, course, segments }) {
    if (this.trackedWalkId !== walkId || this.tracker.course !== course) {
      this.tracker = createCourseTracker(course);
      this.trackedWalkId = walkId;
    }
    this.tracker.readTrack(segments);
    return this.tracker;
  }

  followCourse({ walkId, position, summits }, { course, ghost }) {
    if (!course || !position) {
      return { progress: null, race: null };
    }
    const tracker = this.updateTracker({ walkId, course, segments: this.recorder.getSegments() });
    const progress = getRouteProgress({
      tracker,
      position,
      listIds: getActiveListIds({ database: this.database, progress: this.hillProgress }),
      reachedHillIds: summits.map((summit) => summit.hillId),
    });
    const sample = { alongM: progress.alongM, t: position.t };
    return {
      progress,
      race: ghost && getRace({ course, ghost, timing: tracker.getTiming(), sample }),
    };
  }

  followBackTrack({ metadata, pointCount, position }) {
    if (!metadata.isBackTracking || pointCount === 0) {
      return null;
    }
    // The recorder releases its track just before it reports that the walk has ended.
    if (!this.backTrack && this.recorder.getSegments().length > 0) {
      this.backTrack = createBackTrack(this.recorder.getPoints());
    }
    return this.backTrack?.updatePosition(position) ?? null;
  }

  async endWalk({ walkId, walk, segments, ...options }) {
    this.backTrack = null;
    const { route, course, ghost } = this.getSelection(options);
    if (walk && course) {
      const timing = this.updateTracker({ walkId, course, segments }).getTiming();
      await saveEffort(this.database, { id: walkId, walk, route, course, timing, ghost });
    }
  }
}

export const createFollowing = (options) => new Following(options);
