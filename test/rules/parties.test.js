import { HOUR_MS } from '../../common/format/dates';
import { describeCollection, SERVER_TIME } from './support/ruleTable';

const getTimeFromNow = (hourCount) => new Date(Date.now() + hourCount * HOUR_MS);

const createParty = ({ ownerId, id }, fields) => ({
  code: id,
  userId: ownerId,
  memberIds: [ownerId],
  expiresAt: getTimeFromNow(1),
  ...fields,
});

const createPositionTable = (getPartyFields) => ({
  getPath: ({ id, ownerId }) => `parties/${id}/partyPositions/${ownerId}`,
  getSeeds: (ids) => [{ path: `parties/${ids.id}`, data: createParty(ids, getPartyFields(ids)) }],
  createData: ({ ownerId }) => ({
    userId: ownerId,
    memberId: 4_000_000_000,
    version: 1,
    name: 'Walker A',
    position: { lat: 54.4355, lon: -2.9655 },
    hasLeft: false,
    ageMs: 0,
    sentAt: SERVER_TIME,
    expiresAt: getTimeFromNow(1),
  }),
});

describeCollection({
  name: 'parties',
  createData: (ids) => createParty(ids),
  constrainList: ({ ownerId }) => ({ where: [['memberIds', 'array-contains', ownerId]] }),
  allowed: { get: ['owner'] },
});

describeCollection({
  ...createPositionTable(({ ownerId, otherId }) => ({ memberIds: [ownerId, otherId] })),
  name: 'partyPositions, when the other user is a member',
  allowed: {
    get: ['owner', 'other'],
    list: ['owner', 'other'],
    create: ['owner'],
    update: ['owner'],
  },
  invalidFields: {
    'a latitude beyond the pole': { position: { lat: 91, lon: 0 } },
    'a name of 41 characters': { name: 'W'.repeat(41) },
    'a name too long for a radio packet': { name: '🥾'.repeat(31) },
    'a negative age': { ageMs: -1 },
    'a sentAt from the phone’s clock': { sentAt: getTimeFromNow(1) },
    'an expiry that outlasts any party': { expiresAt: getTimeFromNow(48) },
  },
});

describeCollection({
  ...createPositionTable(({ otherId }) => ({ memberIds: [otherId] })),
  name: 'partyPositions, when the owner is not a member',
  allowed: { get: ['other'], list: ['other'] },
});

describeCollection({
  ...createPositionTable(() => ({ expiresAt: getTimeFromNow(-1) })),
  name: 'partyPositions, when the party has expired',
  allowed: {},
});
