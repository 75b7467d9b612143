import { summitOffers } from '../../walks/activityLink/services/collections';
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

describeServerOnlyCollection('activityTokens');
describeServerOnlyCollection('activityLinkRequests');
describeServerOnlyCollection('activityJobs');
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
