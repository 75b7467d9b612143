import * as v from 'valibot';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../account/services/session';
import { createTextSchema } from '../../../common/schemas';
import { defineCollection, idSchema } from '../../../common/storage/defineCollection';
import { routes } from '../../services/collections';

/** The owner's record of a published copy, which has the same id. A backup must not publish. */
export const routePublications = defineCollection({
  name: 'routePublications',
  label: 'Published route',
  isBackedUp: false,
  fields: { routeId: idSchema, lineId: idSchema },
});

/** Published routes that the walker has opened: a Route with its author, outside the free limit. */
export const cachedSharedRoutes = defineCollection({
  name: 'cachedSharedRoutes',
  isSynced: false,
  fields: {
    ...routes.schema.entries,
    userId: v.string(),
    authorName: createTextSchema(MAX_DISPLAY_NAME_LENGTH),
  },
});

/** A saved route, or a published one that is on this phone, or null. */
export const findRoute = (database, routeId) =>
  database.get(routes, routeId) ?? database.get(cachedSharedRoutes, routeId);
