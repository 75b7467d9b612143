import { CloudError } from '../../../common/cloudError';
import { DAY_MS } from '../../../common/format/dates';
import { createTestDraft, createTestReport } from '../../../test/support/reportFixtures';
import { dropAcknowledgement } from '../../../test/support/syncDevice';
import { createDevicePair, UID } from '../../../test/support/syncFixtures';
import {
  cachedReports,
  getPhotoBlobId,
  getPhotoPath,
  getReportPath,
  ownReports,
} from './collections';
import {
  blockAuthor,
  deleteReport,
  flagReport,
  submitReport,
  unblockAuthor,
} from './reportActions';
import { getDraftErrors } from './reportDraft';
import { flagJobs, reportJobs } from './reportJobs';
import { listReports } from './reportQueries';
import { createReportStorage } from './reportStorage';

const DRAFT = createTestDraft();
let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, first: device } = await createDevicePair({
    collections: [ownReports],
    jobKinds: [reportJobs, flagJobs],
  }));
});

const getReports = () => listReports(device.database, Date.now());
const refuseRequest = () => Promise.reject(new CloudError('refused'));
const isPublished = () => server.documents.has(getReportPath(DRAFT.id));

describe('drafts', () => {
  test.each([
    ['a 280-character note', { note: 'x'.repeat(280) }, []],
    ['a 281-character note', { note: 'x'.repeat(281) }, ['note']],
    ['an abusive note', { note: 'Fuck off' }, ['note']],
    ['a 1,000,000-byte photo', { photo: new Uint8Array(1_000_000) }, []],
    ['a 1,000,001-byte photo', { photo: new Uint8Array(1_000_001) }, ['photo']],
    ['a point in the Alps', { point: { lat: 46, lon: 7 } }, ['point']],
    [
      'nothing filled in',
      { photo: null, category: null, point: null },
      ['photo', 'category', 'point'],
    ],
  ])('the invalid fields with %s', (title, fields, expected) => {
    expect(Object.keys(getDraftErrors(createTestDraft(fields)))).toEqual(expected);
  });

  test('a draft with no photo is not stored', async () => {
    await expect(submitReport(device.database, createTestDraft({ photo: null }))).rejects.toThrow(
      'Add a photo',
    );
    expect(getReports()).toEqual([]);
  });
});

describe('own reports', () => {
  beforeEach(() => submitReport(device.database, DRAFT));

  test('a queued report is sent with its photo after a restart', async () => {
    await device.restart();
    expect(getReports()).toMatchObject([{ syncState: 'queued' }]);
    await device.sync.syncNow();
    expect([...server.getDocument(getPhotoPath(DRAFT.id)).bytes]).toEqual([...DRAFT.photo]);
  });

  test('a lost acknowledgement publishes one report', async () => {
    await device.syncThrough(dropAcknowledgement);
    await device.sync.syncNow();
    expect([...server.documents.keys()]).toEqual([getReportPath(DRAFT.id), getPhotoPath(DRAFT.id)]);
    expect(getReports()).toMatchObject([{ syncState: 'sent' }]);
  });

  test('a refused report is failed until it is retried', async () => {
    await device.syncThrough((request, respond) =>
      request.method === 'commit' ? refuseRequest() : respond(),
    );
    await device.sync.syncNow();
    expect(getReports()).toMatchObject([{ syncState: 'failed' }]);
    await device.sync.retryJob(reportJobs, DRAFT.id);
    await device.sync.syncNow();
    expect(isPublished()).toBe(true);
  });

  test('a report sent late keeps the time at which it was written', async () => {
    const writtenAt = new Date();
    jest.setSystemTime(Date.now() + DAY_MS);
    await device.sync.syncNow();
    expect(server.getDocument(getReportPath(DRAFT.id)).createdAt).toEqual(writtenAt);
  });

  test('a report written under a fast clock is not sent with a future date', async () => {
    jest.setSystemTime(Date.now() - DAY_MS);
    await device.sync.syncNow();
    expect(server.getDocument(getReportPath(DRAFT.id)).createdAt).toEqual(new Date());
  });

  test('deleting removes the report and photo from the phone and the server', async () => {
    await device.sync.syncNow();
    await device.database.put(cachedReports, createTestReport({ id: DRAFT.id, userId: UID }));
    await deleteReport(device.database, DRAFT.id);
    expect(getReports()).toEqual([]);
    await device.sync.syncNow();
    expect(getReports()).toEqual([]);
    expect(server.documents.size).toBe(0);
    expect(await device.database.blobs.has(getPhotoBlobId(DRAFT.id))).toBe(false);
  });

  test.each([
    ['sent', 0],
    ['queued', 1],
  ])('after 7 days, cleaning up a %s report leaves %i', async (state, expectedCount) => {
    if (state === 'sent') {
      await device.sync.syncNow();
    }
    jest.setSystemTime(Date.now() + 7 * DAY_MS);
    await createReportStorage(device).removeExpired();
    expect(device.database.list(ownReports)).toHaveLength(expectedCount);
  });
});

test('a report written signed out is sent after sign-in', async () => {
  await device.sync.activateAccount(null);
  await submitReport(device.database, DRAFT);
  await device.sync.syncNow();
  expect(isPublished()).toBe(false);
  await device.sync.activateAccount(UID);
  await device.sync.syncNow();
  expect(server.getDocument(getReportPath(DRAFT.id)).userId).toBe(UID);
});

describe('other walkers’ reports', () => {
  let report;
  beforeEach(async () => {
    report = await device.database.put(cachedReports, createTestReport());
  });

  test.each([
    [7 * DAY_MS - 1, 1],
    [7 * DAY_MS, 0],
  ])('at ageMs=%i, %i are listed', (ageMs, expectedCount) => {
    expect(listReports(device.database, report.createdAt + ageMs)).toHaveLength(expectedCount);
  });

  test('a flagged report is hidden', async () => {
    await flagReport(device.database, { reportId: report.id, reason: 'spam' });
    expect(getReports()).toEqual([]);
  });

  test('a blocked author’s reports are hidden until they are unblocked', async () => {
    await blockAuthor(device.database, report);
    expect(getReports()).toEqual([]);
    await unblockAuthor(device.database, report.userId);
    expect(getReports()).toHaveLength(1);
  });

  test('an opened photo needs no second request', async () => {
    server.commit([{ path: getPhotoPath(report.id), data: { bytes: DRAFT.photo } }]);
    const storage = createReportStorage(device);
    const uri = await storage.getPhotoUri(report.id);
    await storage.removeExpired();
    device.cloud.intercept = refuseRequest;
    expect(await storage.getPhotoUri(report.id)).toBe(uri);
  });
});
