import { MAX_ROUTE_NAME_LENGTH, routes } from '../../routes/services/collections';
import { createTestRoute } from '../support/createTestRoute';
import { describeSyncedCollection } from './support/ruleTable';

const route = createTestRoute({
  points: [
    { lat: 54.45, lon: -2.98, eleM: 80 },
    { lat: 54.46, lon: -2.99, eleM: 440 },
  ],
});

describeSyncedCollection({
  collection: routes,
  fields: route,
  invalidFields: {
    'a name over the limit': { name: 'x'.repeat(MAX_ROUTE_NAME_LENGTH + 1) },
    'an unknown type': { type: 'flight' },
    'a missing createdAt': { createdAt: undefined },
    'a line over the limit': { line: { ...route.line, positions: 'x'.repeat(200_001) } },
  },
});
