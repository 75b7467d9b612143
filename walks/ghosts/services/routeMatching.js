import { getBoundingBox, getDistanceM, getRuler } from '../../../common/geo/distance';
import { filterInSteps } from '../../../common/steps';
import { getHill } from '../../../hills/services/hillTable';
import { isPointInBox } from '../../../map/services/boxes';
import { getRoutePoints } from '../../../routes/services/routeLine';
import { getCourse } from '../../following/services/course';
import { createCourseTracker } from '../../following/services/courseTracker';
import { thinSegmentsInSteps } from '../../services/thinTrack';
import { decodeOutline } from '../../services/trackOutline';
import { getEffortSplits } from './effortTiming';

// An effort passes each checkpoint within 100 m along the line and 60 m across it, and a summit is
// up to 50 m from the line.
const CHECKPOINT_RADIUS_M = 250;
// How far a track may leave the box of its outline, as a share of its length.
const OUTLINE_MARGIN_SHARE = 0.25;

/** The positions that every effort on the route passes, in either direction. */
function listCheckpoints(route) {
  const points = getRoutePoints(route);
  return [points[0], points.at(-1), ...route.hillIds.map(getHill).filter(Boolean)];
}

/** The routes that a stored walk may have followed, judged without reading its track. */
export function* findNearbyRoutes(walk, routes) {
  const outline = decodeOutline(walk.outline);
  const marginM = CHECKPOINT_RADIUS_M + walk.distanceM * OUTLINE_MARGIN_SHARE;
  const box = getRuler(outline[0].lat).bufferBBox(getBoundingBox(outline), marginM);
  const nearbyRoutes = [];
  for (const route of routes) {
    if (listCheckpoints(route).every((checkpoint) => isPointInBox(checkpoint, box))) {
      nearbyRoutes.push(route);
    }
    yield;
  }
  return nearbyRoutes;
}

function* passesCheckpoints(segments, route) {
  for (const checkpoint of listCheckpoints(route)) {
    yield;
    const isNear = (point) => getDistanceM(point, checkpoint) <= CHECKPOINT_RADIUS_M;
    if (!segments.some((points) => points.some(isNear))) {
      return false;
    }
  }
  return true;
}

function* matchRoute(segments, route) {
  for (const isReversed of [false, true]) {
    yield;
    const course = getCourse(route, { isReversed });
    const tracker = createCourseTracker(course);
    while (tracker.readNextPoint(segments)) {
      yield;
    }
    const timing = tracker.getTiming();
    if (getEffortSplits(course, timing)) {
      return { route, course, timing };
    }
  }
  return null;
}

const getFollowedM = ({ course, timing }) => course.lengthM - timing.bypassedM;

/** Of the routes that a track completes, the `{ route, course, timing }` it follows furthest. */
export function* findFollowedRoute(segments, routes) {
  const timedSegments = [];
  for (const points of segments) {
    timedSegments.push(yield* filterInSteps(points, (point) => point.t !== null));
  }
  const thinnedSegments = yield* thinSegmentsInSteps(timedSegments);
  const matches = [];
  for (const route of routes) {
    if (yield* passesCheckpoints(thinnedSegments, route)) {
      matches.push(yield* matchRoute(timedSegments, route));
    }
  }
  return matches.filter(Boolean).sort((a, b) => getFollowedM(b) - getFollowedM(a))[0] ?? null;
}
