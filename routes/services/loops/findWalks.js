import { findNearestHills, getHill, isOnAnyList } from '../../../hills/services/hillTable';
import { getPaddedBox } from '../geometry';
import { getRoutePoints } from '../routeLine';
import { describeWalk } from './foundWalk';
import { generateLoops, MIN_NEW_SUMMIT_COUNT, scoreWalk } from './generateLoops';

const MAX_CANDIDATE_COUNT = 32;
const MAX_DISTANCE_FROM_HILL_M = 10_000;
const MAX_DISTANCE_FROM_POINT_M = 15_000;
export const CAR_PARK_MARGIN_M = 6000;

/** Saved routes and new loops over two or more remaining hills, over a hill or near a point. */
export async function findWalks(
  { loadNetwork, savedRoutes, isBagged },
  { hillId, point, maxMinutes, listIds, signal },
) {
  const requiredHill = hillId ? getHill(hillId) : null;
  const centre = requiredHill ?? point;
  const isNewHill = (hill) => Boolean(hill) && !isBagged(hill.id) && isOnAnyList(hill, listIds);
  const newHills = findNearestHills(centre, {
    maxCount: MAX_CANDIDATE_COUNT,
    maxDistanceM: requiredHill ? MAX_DISTANCE_FROM_HILL_M : MAX_DISTANCE_FROM_POINT_M,
    filter: isNewHill,
  });

  const network = await loadNetwork(getPaddedBox([centre, ...newHills], CAR_PARK_MARGIN_M));
  const loops = network
    ? await generateLoops(network.graph, { newHills, requiredHill, maxMinutes, signal })
    : [];
  const nearbyRoutes = savedRoutes.filter(
    (route) =>
      route.estMinutes <= maxMinutes &&
      (requiredHill ? [requiredHill] : newHills).some((hill) => route.hillIds.includes(hill.id)),
  );

  const getScore = (walk) => scoreWalk(walk.newHillIds.length, walk.estMinutes);
  const isSaved = (loop) => nearbyRoutes.some(({ line }) => line.positions === loop.line.positions);
  return [...nearbyRoutes, ...loops.filter((loop) => !isSaved(loop))]
    .map((route) =>
      describeWalk(
        route,
        route.hillIds.filter((id) => isNewHill(getHill(id))),
      ),
    )
    .filter((walk) => walk.newHillIds.length >= MIN_NEW_SUMMIT_COUNT)
    .sort((a, b) => getScore(b) - getScore(a))
    .filter((walk, index, walks) => walks.findIndex(({ key }) => key === walk.key) === index)
    .map((walk) => ({ ...walk, points: getRoutePoints(walk) }));
}
