import {
  gearLists,
  gearShares,
  MAX_ITEM_COUNT,
  MAX_LIST_NAME_LENGTH,
} from '../../gear/services/collections';
import {
  createClientAs,
  describeCollection,
  describeSyncedCollection,
  isAllowed,
} from './support/ruleTable';

describeSyncedCollection({
  collection: gearLists,
  fields: {
    name: 'Day pack',
    createdAt: 1,
    items: [{ id: 'map', category: 'navigation', weightG: 110 }],
  },
  invalidFields: {
    'a long name': { name: 'x'.repeat(MAX_LIST_NAME_LENGTH + 1) },
    'too many items': { items: Array(MAX_ITEM_COUNT + 1).fill(0) },
  },
});

describeSyncedCollection({ collection: gearShares, fields: { gearListId: 'list' } });

describeCollection({
  name: 'sharedGearLists',
  getPath: ({ id }) => `sharedGearLists/${id.replaceAll('-', '')}`,
  createData: ({ ownerId }) => ({ userId: ownerId, gearListId: 'list' }),
  allowed: { get: ['owner'], create: ['owner'], delete: ['owner'] },
  invalidFields: { 'a path as gearListId': { gearListId: 'list/items/other' } },
});

test('a shared list cannot have a short token', async () => {
  const write = { path: 'sharedGearLists/abc123', data: { userId: 'owner', gearListId: 'list' } };
  expect(await isAllowed(createClientAs('owner').commit([write]))).toBe(false);
});
