import { DAY_MS } from '../common/format/dates';
import { routes } from '../routes/services/collections';
import { findRouteSummits } from '../routes/services/routeSummary';
import { createTestRoute } from '../test/support/createTestRoute';
import { getCourse } from '../walks/following/services/course';
import { createCourseTracker } from '../walks/following/services/courseTracker';
import { saveEffort } from '../walks/ghosts/services/saveEffort';
import { saveTrack } from '../walks/services/trackedWalks';
import { getSampleWalk } from './sampleWalk';

const SAMPLE_ROUTE_ID = 'sample-horseshoe';
const SAMPLE_WALK_ID = 'sample-ghost';
const MAX_LEAD_S = 420;
const DURATION_RATIO = 1.02;

/** The sample walk a week ago: quicker on the way up, and slower overall. */
function buildGhostTrack(points) {
  const totalS = points.at(-1).offsetS;
  const startedAt = Date.now() - 7 * DAY_MS;
  return points.map(({ offsetS, ...point }) => {
    const leadS = MAX_LEAD_S * Math.sin((2 * Math.PI * offsetS) / totalS);
    return { ...point, t: startedAt + Math.round(offsetS * DURATION_RATIO - leadS) * 1000 };
  });
}

/** Saves the Fairfield Horseshoe as a route, with one earlier walk and its effort. */
export async function addSampleGhost({ database, services: { progress } }) {
  const points = getSampleWalk();
  const fields = createTestRoute({
    id: SAMPLE_ROUTE_ID,
    name: 'Fairfield Horseshoe',
    type: 'loop',
    createdAt: Date.now(),
    points,
    hillIds: findRouteSummits(points).map((summit) => summit.hillId),
  });
  const route = await database.put(routes, fields);
  const segments = [buildGhostTrack(points)];
  const walk = await saveTrack({
    database,
    progress,
    id: SAMPLE_WALK_ID,
    source: 'gps',
    routeId: route.id,
    segments,
  });
  const course = getCourse(route);
  const tracker = createCourseTracker(course);
  tracker.readTrack(segments);
  await saveEffort(database, {
    id: walk.id,
    walk,
    route,
    course,
    timing: tracker.getTiming(),
    ghost: null,
  });
  return route;
}
