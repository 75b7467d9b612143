import { createSerialQueue, createTimeSlicer } from '../../../common/async';
import { createEmitter } from '../../../common/emitter';
import { getActiveListIds } from '../../../hills/services/nextHill';
import { findRoute } from '../../../routes/sharing/services/collections';
import { getRace } from '../../ghosts/services/race';
import { saveEffort } from '../../ghosts/services/saveEffort';
import { createBackTrackUpdater, storeBackTracking } from './backTrack';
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

const INITIAL_STATE = {
  route: null,
  course: null,
  ghost: null,
  progress: null,
  race: null,
  backTrack: null,
};

/**
 * Derives route progress, the race and back-track from the recorder. The walker's choices live in
 * the recorder's metadata and the rest is rebuilt from its track, so all of it survives a restart.
 */
class Following {
  state = INITIAL_STATE;
  emitter = createEmitter();
  enqueue = createSerialQueue();
  /** The recorder's state from which `state` was derived. */
  recording = null;
  tracker = null;
  trackedWalkId = null;

  constructor({ database, recorder, hillProgress, onError }) {
    Object.assign(this, { database, recorder, hillProgress });
    this.updateBackTrack = createBackTrackUpdater(recorder);
    const handleChange = () => this.refreshState().catch(onError);
    recorder.subscribe(handleChange);
    database.subscribe(handleChange);
    recorder.subscribeToEnd((event) => this.enqueue(() => this.endWalk(event)));
  }

  subscribe = this.emitter.subscribe;

  /** @returns {FollowingState} the same object until the recording or its route changes */
  getState = () => this.state;

  /** Resolves to the FollowingState once it reflects the recorder's current state. */
  refreshState = () =>
    this.enqueue(async () => {
      const recording = this.recorder.getState();
      const selection = this.getSelection(recording);
      if (this.recording !== recording || this.state.route !== selection.route) {
        this.state = {
          ...selection,
          ...(await this.followCourse(recording, selection)),
          backTrack: await this.updateBackTrack(),
        };
        this.recording = recording;
        this.emitter.emit();
      }
      return this.state;
    });

  /**
   * Applies to the walk in progress, or else the next one. A null `routeId` follows no route. With
   * `isReversed` or `ghost` undefined, the previous value for the same route is kept.
   */
  selectRoute = async ({ routeId, isReversed, ghost }) => {
    await this.recorder.setOptions({
      routeId,
      metadata: {
        ...(isReversed !== undefined && { reversedRouteId: isReversed ? routeId : null }),
        ...(ghost !== undefined && { ghost }),
      },
    });
    await this.refreshState();
  };

  setBackTracking = async (isBackTracking) => {
    await storeBackTracking(this.recorder, isBackTracking);
    await this.refreshState();
  };

  getSelection({ routeId, metadata: { reversedRouteId, ghost } }) {
    const route = routeId ? findRoute(this.database, routeId) : null;
    const course = route && getCourse(route, { isReversed: reversedRouteId === routeId });
    return { route, course, ghost: course && ghost?.lineId === course.lineId ? ghost : null };
  }

  /** After a restart or a change of route this reads the whole track, so it yields. */
  async updateTracker({ walkId, course, segments }) {
    if (this.trackedWalkId !== walkId || this.tracker.course !== course) {
      this.tracker = createCourseTracker(course);
      this.trackedWalkId = walkId;
    }
    const timeSlicer = createTimeSlicer();
    while (!this.tracker.readTrack(segments, timeSlicer.isYieldDue)) {
      await timeSlicer.yieldToEventLoop();
    }
    return this.tracker;
  }

  async followCourse({ walkId, position, summits }, { course, ghost }) {
    if (!course || !position) {
      return { progress: null, race: null };
    }
    const segments = this.recorder.getSegments();
    const tracker = await this.updateTracker({ walkId, course, segments });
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

  async endWalk({ walkId, walk, segments, ...options }) {
    const { route, course, ghost } = this.getSelection(options);
    if (walk && course) {
      const timing = (await this.updateTracker({ walkId, course, segments })).getTiming();
      await saveEffort(this.database, { id: walkId, walk, route, course, timing, ghost });
    }
  }
}

export const createFollowing = (options) => new Following(options);
