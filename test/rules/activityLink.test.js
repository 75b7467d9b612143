import { heldSummits, summitOffers } from '../../walks/activityLink/services/collections';
import {
  describeCollection,
  describeServerOnlyCollection,
  describeSyncedCollection,
} from './support/ruleTable';

describeCollection({
  name: 'activityLinks',
  getPath: ({ ownerId }) => `activityLinks/${ownerId}`,
  createData: ({ id }) => ({ athleteId: id, canReadPrivate: true }),
  allowed: { get: ['owner'] },
});

describeCollection({
  name: 'activityImports',
  getPath: ({ ownerId, id }) => `users/${ownerId}/activityImports/${id}`,
  createData: () => ({ activityId: '42', walkId: 'walk-1' }),
  allowed: { get: ['owner'], list: ['owner'] },
});

// Seeding a job triggers the worker, which needs an athleteId.
describeCollection({
  name: 'activityJobs',
  createData: ({ id }) => ({ athleteId: id }),
  allowed: {},
});

describeServerOnlyCollection('activityTokens');
describeServerOnlyCollection('activityLinkRequests');
describeServerOnlyCollection('activityLeases');
describeServerOnlyCollection(
  'pendingActivities',
  ({ ownerId, id }) => `activityLinks/${ownerId}/pendingActivities/${id}`,
);

describeSyncedCollection({
  collection: summitOffers,
  fields: { reason: 'disconnected' },
  invalidFields: { 'an unknown reason': { reason: 'other' } },
});

describeSyncedCollection({
  collection: heldSummits,
  fields: { walkId: 'walk', hillId: '2515', date: '2020-06-01', reachedAt: null },
  invalidFields: {
    'no walk': { walkId: null },
    'an invalid hill id': { hillId: 'Helvellyn' },
    'an invalid date': { date: 'June' },
    'a time that is not a number': { reachedAt: 'noon' },
  },
});
