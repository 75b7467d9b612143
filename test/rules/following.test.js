import { DAY_MS } from '../../common/format/dates';
import { routePublications } from '../../routes/sharing/services/collections';
import { buildSharedRouteDocument } from '../../routes/sharing/services/sharedRouteDocument';
import { effortPublications, efforts } from '../../walks/ghosts/services/collections';
import { createLeaderboardQuery } from '../../walks/ghosts/services/publicEfforts';
import { createShapeRoute, SHAPES } from '../support/courseWalks';
import {
  createClientAs,
  describeCollection,
  describeSyncedCollection,
  isAllowed,
} from './support/ruleTable';

const TIMES = { lineId: 'ab'.repeat(16), totalSeconds: 240, splits: [80, 160, 240] };
const SHARED_ROUTE = buildSharedRouteDocument(createShapeRoute(SHAPES.loop), {
  authorName: 'Walker A',
  now: 1,
});
const createPublicEffort = ({ ownerId }) => ({
  ...TIMES,
  userId: ownerId,
  displayName: 'Walker A',
});

describeSyncedCollection({
  collection: efforts,
  fields: {
    ...TIMES,
    walkId: 'walk',
    routeId: 'route',
    routeName: 'Round',
    date: '2020-06-01',
    lengthM: 300,
  },
  invalidFields: { 'splits that are not a list': { splits: 'fast' } },
});

describeSyncedCollection({ collection: effortPublications, fields: { walkId: 'walk' } });

describeSyncedCollection({
  collection: routePublications,
  fields: { routeId: 'route', lineId: 'line' },
});

describeCollection({
  name: 'efforts',
  getPath: ({ ownerId, id }) => `efforts/${ownerId}_${id}`,
  createData: createPublicEffort,
  constrainList: () => createLeaderboardQuery(TIMES),
  allowed: {
    get: ['owner'],
    list: ['owner', 'other', 'signedOut'],
    create: ['owner'],
    update: ['owner'],
    delete: ['owner'],
  },
  invalidFields: {
    'a track': { track: [{ lat: 54, lon: -3 }] },
    'a long name': { displayName: 'x'.repeat(41) },
    'a total that is not the last split': { totalSeconds: 200 },
    'a time too fast to be on foot': { totalSeconds: 3, splits: [1, 2, 3] },
  },
});

describeCollection({
  name: 'sharedRoutes',
  getPath: ({ id }) => `sharedRoutes/${id.replaceAll('-', '')}`,
  createData: ({ ownerId }) => ({ ...SHARED_ROUTE, userId: ownerId }),
  constrainList: () => ({ where: [['hillIds', 'array-contains', '1']], limit: 20 }),
  allowed: {
    get: ['owner', 'other', 'signedOut'],
    list: ['owner', 'other', 'signedOut'],
    create: ['owner'],
    delete: ['owner'],
  },
  invalidFields: {
    'a long name': { name: 'x'.repeat(121) },
    'a future date': { createdAt: Date.now() + 2 * DAY_MS },
    'an oversized line': { line: { ...SHARED_ROUTE.line, positions: '?'.repeat(200_001) } },
  },
});

test.each([
  ['efforts on every line', { path: 'efforts', limit: 30 }],
  ['one walker’s efforts', { path: 'efforts', where: [['userId', '==', 'owner']], limit: 30 }],
  ['published routes with no limit', { path: 'sharedRoutes' }],
])('a query for %s is refused', async (title, query) => {
  expect(await isAllowed(createClientAs('other').queryDocuments(query))).toBe(false);
});

test('an effort cannot take an id that belongs to another walker', async () => {
  const write = { path: 'efforts/owner_walk', data: createPublicEffort({ ownerId: 'other' }) };
  expect(await isAllowed(createClientAs('other').commit([write]))).toBe(false);
});
