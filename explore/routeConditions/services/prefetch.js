import { removeDuplicates } from '../../../common/arrays';
import { MAX_HILLS_PER_REQUEST } from '../../../conditions/services/forecast/forecast';
import { listCellsNear } from '../../../conditions/services/reports/cells';

const MAX_CELL_COUNT = 60;
// Waypoints stand in for the line, which would have to be decoded, so the margin is wide.
const WAYPOINT_MARGIN_M = 8000;

/** Fetches forecasts and reports for saved routes, the most recently changed first. */
export async function prefetchRouteConditions({ savedRoutes, forecastClient, reportFeed }) {
  const newestFirst = [...savedRoutes].sort((a, b) => b.updatedAt - a.updatedAt);
  const hillIds = removeDuplicates(newestFirst.flatMap((route) => route.hillIds));
  const cells = removeDuplicates(
    newestFirst.flatMap((route) => listCellsNear(route.waypoints, WAYPOINT_MARGIN_M)),
  );
  await Promise.all([
    forecastClient.refresh(hillIds.slice(0, MAX_HILLS_PER_REQUEST)),
    reportFeed.fetchCells(cells.slice(0, MAX_CELL_COUNT)),
  ]);
}
