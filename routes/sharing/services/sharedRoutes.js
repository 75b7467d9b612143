import { putCachedRecord } from '../../../common/storage/recordCache';
import { cachedSharedRoutes } from './collections';
import { getSharedRoutePath, isSharedRouteId } from './links';
import { parseSharedRouteDocument } from './sharedRouteDocument';

const MAX_CACHED_ROUTE_COUNT = 50;
const MAX_HILL_ROUTE_COUNT = 20;

/** Reads published routes. `cloud` may be null. `isInUse(id)` is true of the route being walked. */
export function createSharedRoutes({ database, cloud, isInUse }) {
  async function fetchRoute(id) {
    const data =
      cloud && isSharedRouteId(id) ? await cloud.getDocument(getSharedRoutePath(id)) : null;
    return parseSharedRouteDocument({ id, data });
  }

  return {
    /** Keeps the route on this phone or, if it has been withdrawn, removes it. */
    async refreshRoute(id) {
      const route = await fetchRoute(id);
      const isPublished = route !== null;
      if (isInUse(id) && database.get(cachedSharedRoutes, id)) {
        return { isPublished };
      }
      await (route
        ? putCachedRecord(database, {
            collection: cachedSharedRoutes,
            record: route,
            maxCount: MAX_CACHED_ROUTE_COUNT,
          })
        : database.remove(cachedSharedRoutes, id));
      return { isPublished };
    },

    /** The newest published routes over the hill. */
    async fetchHillRoutes(hillId) {
      const documents = await cloud?.queryDocuments({
        path: 'sharedRoutes',
        where: [['hillIds', 'array-contains', hillId]],
        orderBy: [['createdAt', 'desc']],
        limit: MAX_HILL_ROUTE_COUNT,
      });
      return documents?.map(parseSharedRouteDocument).filter(Boolean) ?? [];
    },
  };
}
