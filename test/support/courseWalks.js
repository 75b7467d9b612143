import { offsetPoint } from '../../common/geo/distance';
import { buildWalk } from '../../dev/sampleWalk';
import { getCourse } from '../../walks/following/services/course';
import { createCourseTracker } from '../../walks/following/services/courseTracker';
import { createTestRoute } from './createTestRoute';
import { addTimes, FLAT_GROUND } from './walkTracks';

/** Lines as `[eastM, northM]` corners. */
export const SHAPES = {
  straight: [
    [0, 0],
    [2000, 0],
  ],
  outAndBack: [
    [0, 0],
    [1000, 0],
    [0, 0],
  ],
  loop: [
    [0, 0],
    [500, 0],
    [500, 500],
    [0, 500],
    [0, 0],
  ],
  figureOfEight: [
    [0, 0],
    [300, 0],
    [300, 600],
    [600, 600],
    [600, 300],
    [0, 300],
    [0, 0],
  ],
  loopWithStem: [
    [0, 0],
    [400, 0],
    [800, 0],
    [800, 400],
    [400, 400],
    [400, 0],
    [0, 0],
  ],
  twoLaps: [
    [0, 0],
    [300, 0],
    [300, 400],
    [0, 0],
    [300, 0],
    [300, 400],
    [0, 0],
  ],
  zigzag: Array.from({ length: 11 }, (_, index) => [(index % 2) * 80, index * 18]),
};

export const toPoint = ([eastM, northM], origin = FLAT_GROUND) =>
  offsetPoint(origin, { eastM, northM });

const toPoints = (corners, origin) => corners.map((corner) => toPoint(corner, origin));

/** Fixes through the corners, by default every 5 m at 1.25 m/s. */
export function walkCorners(corners, { origin, startTime, spacingM = 5, speedMps } = {}) {
  return addTimes(buildWalk(toPoints(corners, origin), { spacingM, speedMps }), startTime);
}

export const createShapeRoute = (corners, { origin, ...fields } = {}) =>
  createTestRoute({ points: toPoints(corners, origin), ...fields });

/** A CourseTracker that has read the fixes. */
export function trackFixes(route, fixes) {
  const tracker = createCourseTracker(getCourse(route));
  tracker.readTrack([fixes]);
  return tracker;
}

/** Adds a slow drift of up to `errorM` on each axis, and a third as much jitter. */
export const addGpsError = (fixes, { errorM, phase }) =>
  fixes.map((fix, index) =>
    offsetPoint(fix, {
      eastM: errorM * (Math.sin(phase + index / 23) + Math.sin(phase * index) / 3),
      northM: errorM * (Math.cos(2 * phase + index / 31) + Math.cos(3 * phase * index) / 3),
    }),
  );
