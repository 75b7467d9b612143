import { MAX_WALK_NAME_LENGTH, walks } from '../../walks/services/collections';
import { describeSyncedCollection } from './support/ruleTable';

describeSyncedCollection({
  collection: walks,
  fields: {
    name: 'ù'.repeat(MAX_WALK_NAME_LENGTH),
    date: '2019-05-03',
    source: 'gps',
    distanceM: 16_200,
    // The flag grants nothing: the table expects other users to be refused all the same.
    isPublic: true,
    trackBlobId: 'track-1',
    photoBlobIds: ['photo-1'],
    sharedSummits: [{ hillId: '2521', date: '2019-05-03', reachedAt: null }],
  },
  invalidFields: {
    'a name over the limit': { name: 'x'.repeat(MAX_WALK_NAME_LENGTH + 1) },
    'a negative distance': { distanceM: -1 },
    'an unknown source': { source: 'guess' },
    'a track id that is a path': { trackBlobId: '../track' },
    'an inline track': { track: [{ lat: 54, lon: -3 }] },
  },
});
