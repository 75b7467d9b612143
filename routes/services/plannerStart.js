import { getBoundingBox } from '../../common/geo/distance';
import { needsRockClimb } from '../../hills/services/climbingTops';
import { getHill } from '../../hills/services/hillTable';
import { routes } from './collections';
import { getRoutePoints } from './routeLine';
import { needsScramble } from './scramblingTops';

const PLANNING_ZOOM = 12;

const startFromRoute = (route) => ({
  initialRoute: route,
  initialCamera: { box: getBoundingBox(getRoutePoints(route)) },
});

const startAtPoint = (center, waypoints) => ({
  initialRoute: { waypoints },
  initialCamera: { center, zoom: PLANNING_ZOOM },
});

function explainMissingApproach(routing, hill) {
  if (needsRockClimb(hill.id)) {
    return `${hill.name} is a rock climb, so Fellmark does not plan a way up it.`;
  }
  if (needsScramble(hill.id)) {
    return `Every way up ${hill.name} is a scramble, so Fellmark does not choose one. To plan your own, turn on Allow scrambles.`;
  }
  return routing.isCovered(hill)
    ? `Fellmark found no walkers’ way up ${hill.name} from a car park. It may need a scramble or a boat, so check a guidebook.`
    : `Download the region and Fellmark will find a way up ${hill.name} from a car park.`;
}

async function startAtHill(routing, hill) {
  const route = await routing.proposeRoute(hill);
  return route
    ? startFromRoute({ ...route, name: hill.name })
    : { ...startAtPoint(hill, []), explanation: explainMissingApproach(routing, hill) };
}

function startEmpty({ database, services }, { center, zoom }) {
  const recentRoute = database.list(routes).at(-1);
  const initialCamera = recentRoute
    ? startFromRoute(recentRoute).initialCamera
    : { box: services.regions.listInstalled()[0]?.bbox };
  return { initialRoute: {}, initialCamera: center?.lat ? { center, zoom } : initialCamera };
}

/**
 * The route and camera with which the planner opens, and an `explanation` if a hill has no
 * proposal. Null if the params name something that does not exist.
 */
export async function getPlannerStart(runtime, params) {
  const { routeId, hillId, unsavedRoute, point } = params;
  const { routing } = runtime.services;
  if (routeId) {
    const route = runtime.database.get(routes, routeId);
    return route && startFromRoute(route);
  }
  if (hillId) {
    return getHill(hillId) && startAtHill(routing, getHill(hillId));
  }
  if (Array.isArray(unsavedRoute?.waypoints)) {
    return startFromRoute(unsavedRoute);
  }
  return point?.lat
    ? startAtPoint(point, [await routing.snapWaypoint(point)])
    : startEmpty(runtime, params);
}
