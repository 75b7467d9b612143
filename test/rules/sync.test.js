import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { createOwnershipWrite } from '../../account/sync/services/blobDocuments';
import { accountPreferences } from '../../common/storage/preferences';
import { listPrivateCollectionNames, listTopLevelCollectionNames } from '../support/rulePaths';
import {
  adminClient,
  createClientAs,
  describeCollection,
  describeServerOnlyCollection,
  describeSyncedCollection,
  isAllowed,
  SERVER_TIME,
} from './support/ruleTable';

const OWNER = ['owner'];
const CHUNK_BYTE_COUNT = 256 * 1024;
const HEAD = { syncedAt: SERVER_TIME, collectionTimes: { ascents: SERVER_TIME } };

describeCollection({
  name: 'users',
  getPath: ({ ownerId }) => `users/${ownerId}`,
  createData: () => HEAD,
  allowed: { get: OWNER, create: OWNER, update: OWNER },
  invalidFields: { 'a future syncedAt': { syncedAt: new Date('2100-01-01') } },
});

describeSyncedCollection({
  collection: accountPreferences,
  fields: { value: ['munros', 'wainwrights'] },
  invalidFields: {
    'a text over the limit': { value: 'x'.repeat(2001) },
    'a bytes value': { value: new Uint8Array(1) },
  },
});

describeCollection({
  name: 'users/{uid}/blobs',
  getPath: ({ ownerId, id }) => `users/${ownerId}/blobs/${id}`,
  createData: () => ({ recordKey: 'walks/first', chunkCount: 3, storedChunkCount: 1 }),
  allowed: { get: OWNER, list: OWNER, create: OWNER, update: OWNER, delete: OWNER },
  invalidFields: {
    'too many chunks': { chunkCount: 129 },
    'a skipped chunk': { storedChunkCount: 3 },
    'an unownedSince from the phone’s clock': { unownedSince: new Date(0) },
  },
});

describeCollection({
  name: 'users/{uid}/blobChunks',
  getPath: ({ ownerId, id }) => `users/${ownerId}/blobChunks/${id}.0`,
  createData: () => ({ bytes: new Uint8Array(10) }),
  allowed: { get: OWNER, create: OWNER, update: OWNER, delete: OWNER },
  invalidFields: {
    'an oversized chunk': { bytes: new Uint8Array(CHUNK_BYTE_COUNT + 1) },
    'text in place of bytes': { bytes: 'text' },
  },
});

describeServerOnlyCollection(
  'users/{uid}/slotGrants',
  ({ ownerId }) => `users/${ownerId}/slotGrants/routes`,
);
describeServerOnlyCollection(
  'users/{uid}/undeclared',
  ({ ownerId, id }) => `users/${ownerId}/undeclared/${id}`,
);
describeServerOnlyCollection('undeclared');
describeServerOnlyCollection('crashReports');
describeServerOnlyCollection('deletedAccounts');
describeServerOnlyCollection('rateLimits');

test('a commit cannot move the head back in time', async () => {
  const uid = randomUUID();
  const path = `users/${uid}`;
  await adminClient.commit([{ path, data: { ...HEAD, syncedAt: new Date('2100-01-01') } }]);
  expect(await isAllowed(createClientAs(uid).commit([{ path, data: HEAD }]))).toBe(false);
});

test('an erased blob cannot be marked as owned', async () => {
  const uid = randomUUID();
  const write = createOwnershipWrite({ uid, blobId: 'track', unownedSince: null });
  expect(await isAllowed(createClientAs(uid).commit([write]))).toBe(false);
});

test('the unexpired token of a deleted account cannot write', async () => {
  const uid = randomUUID();
  await adminClient.commit([{ path: `deletedAccounts/${uid}`, data: {} }]);
  const request = createClientAs(uid).commit([{ path: `users/${uid}`, data: HEAD }]);
  expect(await isAllowed(request)).toBe(false);
});

test('every collection in the rules is named by a rules test', () => {
  const testFileNames = readdirSync(__dirname).filter((name) => name.endsWith('.test.js'));
  const words = new Set(
    testFileNames.flatMap((name) => readFileSync(`${__dirname}/${name}`, 'utf8').split(/\W+/)),
  );
  const collectionNames = [...listTopLevelCollectionNames(), ...listPrivateCollectionNames()];
  expect(collectionNames.filter((name) => !words.has(name))).toEqual([]);
});
