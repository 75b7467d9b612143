import { ascents, badges, logImports, MAX_NOTES_LENGTH } from '../../hills/services/collections';
import { describeSyncedCollection } from './support/ruleTable';

describeSyncedCollection({
  collection: ascents,
  fields: { hillId: '278', date: '2019-05', source: 'manual', notes: 'ù'.repeat(MAX_NOTES_LENGTH) },
  invalidFields: {
    'a numeric hillId': { hillId: 278 },
    'a missing hillId': { hillId: undefined },
    'a day-first date': { date: '03/05/2019' },
    'an unknown source': { source: 'guess' },
    'notes over the limit': { notes: 'x'.repeat(MAX_NOTES_LENGTH + 1) },
  },
});

describeSyncedCollection({
  collection: badges,
  fields: { kind: 'milestone', listId: 'munros', threshold: 25, earnedOn: null, earnedAt: 1 },
  invalidFields: {
    'an unknown kind': { kind: 'moderator' },
    'a stored unlock': { isUnlocked: true },
    'a self-assigned rank': { rank: 1 },
  },
});

describeSyncedCollection({
  collection: logImports,
  fields: { name: 'munros.csv', importedAt: 1, ascentCount: 200 },
  invalidFields: { 'a name over the limit': { name: 'x'.repeat(201) } },
});
