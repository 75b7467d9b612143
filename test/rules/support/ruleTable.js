import { randomUUID } from 'node:crypto';
import { parseRecordFields } from '../../../common/storage/defineCollection';
import { omitMetadata } from '../../../common/storage/transaction';
import { adminClient, createClientAs, isAllowed, SERVER_TIME } from './clients';

export { adminClient, createClientAs, isAllowed, SERVER_TIME };

const ACTORS = ['owner', 'other', 'signedOut'];
const OWNER_ONLY = ['owner'];
const SELF_GRANTED_FIELDS = {
  'a self-granted premium': { premium: true },
  'a self-granted role': { role: 'moderator' },
};

/**
 * Each function takes a case's `{ ownerId, otherId, id }`, which are new for every request.
 * @typedef {object} RuleTable
 * @property {string} name
 * @property {Function} [getPath] the document's path; by default `name/id`
 * @property {Function} createData a valid document
 * @property {Function} [updateData] the whole document after a valid update; by default the same
 * @property {Object<string, string[]>} allowed by operation, the actors who may; others are denied
 * @property {Object<string, object>} [invalidFields] by description, fields that the owner may not write
 * @property {Function} [getSeeds] `[{ path, data }]` that exist beforehand
 * @property {Function} [getCompanions] `[{ path, data }]` created and deleted with the document
 * @property {Function} [constrainList] `{ where, orderBy, limit }` of the list query
 */

async function prepareCase(table, { isStored }) {
  const ids = { ownerId: randomUUID(), otherId: randomUUID(), id: randomUUID() };
  const { getSeeds = () => [], getCompanions = () => [], updateData = table.createData } = table;
  const path = table.getPath?.(ids) ?? `${table.name}/${ids.id}`;
  const data = table.createData(ids);
  const companions = getCompanions(ids);
  await adminClient.commit([
    ...getSeeds(ids),
    ...(isStored ? [{ path, data }, ...companions] : []),
  ]);
  const query = { path: path.slice(0, path.lastIndexOf('/')), ...table.constrainList?.(ids) };
  return { ...ids, path, data, updatedData: updateData(ids), companions, query };
}

const OPERATIONS = {
  get: (client, { path }) => client.getDocument(path),
  list: (client, { query }) => client.queryDocuments(query),
  create: (client, { path, data, companions }, fields) =>
    client.commit([{ path, data: { ...data, ...fields } }, ...companions]),
  update: (client, { path, updatedData }, fields) =>
    client.commit([{ path, data: { ...updatedData, ...fields } }]),
  delete: (client, { path, companions }) =>
    client.commit([{ path }, ...companions].map((write) => ({ path: write.path, data: null }))),
};

async function tryOperation(table, { operation, actor = 'owner', getFields }) {
  const testCase = await prepareCase(table, { isStored: operation !== 'create' });
  const uid = { owner: testCase.ownerId, other: testCase.otherId, signedOut: null }[actor];
  return isAllowed(OPERATIONS[operation](createClientAs(uid), testCase, getFields?.(testCase)));
}

function testAccess(table) {
  for (const operation of Object.keys(OPERATIONS)) {
    const expectedActors = ACTORS.filter((actor) => table.allowed[operation]?.includes(actor));
    test(`${operation} is allowed for: ${expectedActors.join(', ') || 'nobody'}`, async () => {
      const results = await Promise.all(
        ACTORS.map((actor) => tryOperation(table, { operation, actor })),
      );
      expect(ACTORS.filter((actor, index) => results[index])).toEqual(expectedActors);
    });
  }
}

function testRefusal(table, title, request) {
  test(`${request.operation} is refused with ${title}`, async () => {
    expect(await tryOperation(table, request)).toBe(false);
  });
}

function testValidation(table) {
  const invalidFields = { ...SELF_GRANTED_FIELDS, ...table.invalidFields };
  const hasUserId = 'userId' in table.createData({ ownerId: 'owner', otherId: 'other', id: 'id' });
  const getOtherUserId = ({ otherId }) => ({ userId: otherId });
  const operations = ['create', 'update'].filter((name) => table.allowed[name]?.includes('owner'));
  for (const operation of operations) {
    for (const [title, fields] of Object.entries(invalidFields)) {
      testRefusal(table, title, { operation, getFields: () => fields });
    }
    testRefusal(table, 'the userId of another user', { operation, getFields: getOtherUserId });
  }
  if (hasUserId) {
    const request = { operation: 'update', actor: 'other', getFields: getOtherUserId };
    testRefusal(table, 'another user naming themselves as userId', request);
  }
}

/**
 * Tests get, list, create, update and delete as the owner, as another user and signed out.
 * @param {RuleTable} table
 */
export function describeCollection(table) {
  describe(`rules for ${table.name}`, () => {
    testAccess(table);
    testValidation(table);
  });
}

/** By default the document's id is its owner's uid. */
export function describeServerOnlyCollection(
  name,
  getPath = ({ ownerId }) => `${name}/${ownerId}`,
) {
  describeCollection({
    name,
    getPath,
    createData: ({ ownerId }) => ({ userId: ownerId }),
    allowed: {},
  });
}

const createMetadata = (revision) => ({
  updatedAt: 1,
  deletedAt: null,
  revision,
  editIds: ['writer:0:1'],
  syncedAt: SERVER_TIME,
});

function createSyncedTable({ collection, fields, invalidFields }) {
  const data = omitMetadata(parseRecordFields(collection, { id: 'id', ...fields }));
  const getSlotGrant = ({ ownerId, id }) => ({
    path: `users/${ownerId}/slotGrants/${collection.name}`,
    data: { recordId: id, revision: 1 },
  });
  return {
    name: `users/{uid}/${collection.name}`,
    getPath: ({ ownerId, id }) => `users/${ownerId}/${collection.name}/${id}`,
    getSeeds: (ids) => (collection.limitAction ? [getSlotGrant(ids)] : []),
    createData: () => ({ ...data, ...createMetadata(1) }),
    updateData: () => ({ ...data, ...createMetadata(2) }),
    allowed: { get: OWNER_ONLY, list: OWNER_ONLY, create: OWNER_ONLY, update: OWNER_ONLY },
    invalidFields: {
      'a syncedAt from the phone’s clock': { syncedAt: new Date(0) },
      ...invalidFields,
    },
  };
}

/** The table for a private collection. `fields` is a valid record, without its id. */
export function describeSyncedCollection(definition) {
  const table = createSyncedTable(definition);
  const createUpdate = (fields) => ({ operation: 'update', getFields: () => fields });
  describeCollection(table);
  describe(`sync rules for ${table.name}`, () => {
    testRefusal(table, 'a stale revision', createUpdate({ revision: 1 }));
    testRefusal(table, 'a skipped revision', createUpdate({ revision: 3 }));
    testRefusal(table, 'a tombstone that keeps its fields', createUpdate({ deletedAt: 1 }));
    if (definition.collection.limitAction) {
      testRefusal({ ...table, getSeeds: () => [] }, 'no slot grant', { operation: 'create' });
    }
    test('the owner can replace a record with a tombstone', async () => {
      const updateData = () => ({ ...createMetadata(2), deletedAt: 1 });
      expect(await tryOperation({ ...table, updateData }, { operation: 'update' })).toBe(true);
    });
  });
}
