import { entitlementCache } from '../../account/services/entitlementCache';
import { createSession } from '../../account/services/session';

export default {
  collections: [entitlementCache],
  createServices: ({ drivers, database, services, reportError }) => ({
    session: createSession({
      auth: drivers.auth,
      database,
      sync: services.sync,
      onError: reportError,
    }),
  }),
  start: ({ services }) => services.session.start(),
};
