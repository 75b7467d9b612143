import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../../common/format/dates';
import { getCell } from '../../conditions/services/reports/cells';
import {
  getApprovalPath,
  getPhotoPath,
  getReportPath,
  REPORT_LIFETIME_MS,
} from '../../conditions/services/reports/collections';
import {
  adminClient,
  createClientAs,
  describeCollection,
  describeServerOnlyCollection,
  isAllowed,
} from './support/ruleTable';

// At sea, where no other test looks for reports.
const POINT = { lat: 50.1, lon: -12.3 };
const EVERYONE = ['owner', 'other', 'signedOut'];

const createDates = (createdAt) => ({
  createdAt: new Date(createdAt),
  expiresAt: new Date(createdAt + REPORT_LIFETIME_MS),
});
const DATES = createDates(Date.now() - HOUR_MS);

const createReport = ({ ownerId, id }, fields) => ({
  path: getReportPath(id),
  data: {
    ...POINT,
    ...DATES,
    userId: ownerId,
    authorName: 'Walker A',
    cell: getCell(POINT),
    hillId: null,
    category: 'flooding',
    note: '',
    photoUrl: getPhotoPath(id),
    ...fields,
  },
});

const createPhoto = ({ ownerId, id }, fields) => ({
  path: getPhotoPath(id),
  data: { userId: ownerId, bytes: new Uint8Array(10), expiresAt: DATES.expiresAt, ...fields },
});

const createApproval = ({ ownerId, id }, fields) => ({
  path: getApprovalPath(ownerId),
  data: { reportId: id, authorName: 'Walker A', note: '', ...fields },
});

describeCollection({
  name: 'conditionReports',
  getSeeds: (ids) => [createApproval(ids)],
  createData: (ids) => createReport(ids).data,
  getCompanions: (ids) => [createPhoto(ids)],
  constrainList: () => ({ limit: 1 }),
  allowed: { get: EVERYONE, list: EVERYONE, create: ['owner'], delete: ['owner'] },
  invalidFields: {
    'a note that was not approved': { note: 'Another note' },
    'a name that was not approved': { authorName: 'Walker B' },
    'a future date': createDates(Date.now() + HOUR_MS),
    'a longer life': { expiresAt: new Date(DATES.expiresAt.getTime() + 1) },
    'an unknown category': { category: 'advert' },
    'another position’s cell': { cell: getCell(POINT) + 1 },
    'an outside photo address': { photoUrl: 'https://example.test/photo.jpg' },
  },
});

describeCollection({
  name: 'conditionReportPhotos',
  getSeeds: (ids) => [createApproval(ids)],
  createData: (ids) => createPhoto(ids).data,
  getCompanions: (ids) => [createReport(ids)],
  allowed: { get: EVERYONE, create: ['owner'], delete: ['owner'] },
  invalidFields: {
    'a 1,000,001-byte photo': { bytes: new Uint8Array(1_000_001) },
    'an empty photo': { bytes: new Uint8Array(0) },
  },
});

describeCollection({
  name: 'reportFlags',
  getPath: ({ id, ownerId }) => `reportFlags/${id}_${ownerId}`,
  getSeeds: ({ id, otherId }) => [createReport({ id, ownerId: otherId })],
  createData: ({ id, ownerId }) => ({
    userId: ownerId,
    reportId: id,
    reason: 'spam',
    expiresAt: DATES.expiresAt,
  }),
  allowed: { create: ['owner'], update: ['owner'] },
  invalidFields: { 'an unknown reason': { reason: 'dislike' } },
});

describeCollection({
  name: 'roles',
  getPath: ({ ownerId }) => `roles/${ownerId}`,
  createData: () => ({ moderator: true }),
  allowed: { get: ['owner'] },
});

describeServerOnlyCollection('hiddenReports');
describeServerOnlyCollection('forecasts');

describe('a report and its photo', () => {
  let ids;
  beforeEach(async () => {
    ids = { ownerId: randomUUID(), id: randomUUID() };
    await adminClient.commit([createApproval(ids)]);
  });
  const tryCommit = (writes) => isAllowed(createClientAs(ids.ownerId).commit(writes));

  test('a report with no photo is refused', async () => {
    expect(await tryCommit([createReport(ids)])).toBe(false);
  });

  test('a photo with no report is refused', async () => {
    expect(await tryCommit([createPhoto(ids)])).toBe(false);
  });

  test('a report is refused with the approval of another', async () => {
    await adminClient.commit([createApproval(ids, { reportId: 'another' })]);
    expect(await tryCommit([createReport(ids), createPhoto(ids)])).toBe(false);
  });

  test.each([
    [280, true],
    [281, false],
  ])('a note of %i accented characters is accepted: %s', async (length, expected) => {
    const note = 'ù'.repeat(length);
    await adminClient.commit([createApproval(ids, { note })]);
    expect(await tryCommit([createReport(ids, { note }), createPhoto(ids)])).toBe(expected);
  });

  test('a photo of 1,000,000 bytes is accepted', async () => {
    const photo = createPhoto(ids, { bytes: new Uint8Array(1_000_000) });
    expect(await tryCommit([createReport(ids), photo])).toBe(true);
  });

  test('whole-degree coordinates, which are stored as integers, are accepted', async () => {
    const point = { lat: 50, lon: -12 };
    expect(
      await tryCommit([createReport(ids, { ...point, cell: getCell(point) }), createPhoto(ids)]),
    ).toBe(true);
  });

  test.each([
    ['report', getReportPath],
    ['photo', getPhotoPath],
  ])('deleting only the %s is refused', async (title, getPath) => {
    await adminClient.commit([createReport(ids), createPhoto(ids)]);
    expect(await tryCommit([{ path: getPath(ids.id), data: null }])).toBe(false);
  });

  test('deleting a report that was never sent is accepted', async () => {
    expect(
      await tryCommit(
        [getReportPath, getPhotoPath].map((getPath) => ({ path: getPath(ids.id), data: null })),
      ),
    ).toBe(true);
  });

  test('a hidden report cannot be published again', async () => {
    await adminClient.commit([{ path: `hiddenReports/${ids.id}`, data: { userId: ids.ownerId } }]);
    expect(await tryCommit([createReport(ids), createPhoto(ids)])).toBe(false);
  });

  test('a query with no limit is refused', async () => {
    expect(await isAllowed(createClientAs(null).queryDocuments({ path: 'conditionReports' }))).toBe(
      false,
    );
  });
});
