import { routes } from '../../routes/services/collections';
import { createRouting } from '../../routes/services/routing';

const NO_REGIONS = { listInstalled: () => [], findCovering: () => [], findIntersecting: () => [] };

/** GuideSources for a phone at 09:00 on `today`, with no map region downloaded. */
export function createGuideSources(
  { database, progress },
  { today, position = null, forecasts = [] },
) {
  const routing = createRouting({
    regions: NO_REGIONS,
    listSavedRoutes: () => database.list(routes),
    isBagged: progress.isBagged,
  });
  return {
    database,
    progress,
    regions: NO_REGIONS,
    now: new Date(`${today}T09:00`).getTime(),
    getPosition: async () => position,
    loadForecasts: async () => new Map(forecasts.map((forecast) => [forecast.hillId, forecast])),
    findWalks: routing.findWalks,
  };
}
