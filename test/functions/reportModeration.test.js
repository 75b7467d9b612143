import { randomUUID } from 'node:crypto';
import { createDatabase } from '../../common/storage/database';
import { getPhotoPath, getReportPath } from '../../conditions/services/reports/collections';
import { submitReport } from '../../conditions/services/reports/reportActions';
import { flagJobs, reportJobs } from '../../conditions/services/reports/reportJobs';
import { createMemoryFiles } from '../support/memoryFiles';
import { createTestDraft } from '../support/reportFixtures';
import { createTestUser, firestore } from './support/backend';

let author;
let reader;
let moderator;
let reportId;
let sendReport;

beforeAll(async () => {
  [author, reader, moderator] = await Promise.all([
    createTestUser(),
    createTestUser(),
    createTestUser(),
  ]);
  await firestore.doc(`roles/${moderator.uid}`).set({ moderator: true });
});

beforeEach(async () => {
  reportId = randomUUID();
  const database = await createDatabase({ files: createMemoryFiles() }).open();
  await submitReport(
    database,
    createTestDraft({ id: reportId, hillId: null, point: { lat: 50.1, lon: -12.3 } }),
  );
  sendReport = () => reportJobs.send({ ...author, id: reportId, database });
  await sendReport();
  await flagJobs.send({ ...reader, id: reportId, payload: { reason: 'spam' } });
});

const findInQueue = async () =>
  (await moderator.cloud.call('listFlaggedReports')).find(({ id }) => id === reportId);

test('sending a report again succeeds and writes nothing', async () => {
  await sendReport();
  const { createTime, updateTime } = await firestore.doc(getReportPath(reportId)).get();
  expect(updateTime).toEqual(createTime);
});

test('a flagged report is in the moderator’s queue', async () => {
  expect(await findInQueue()).toMatchObject({
    category: 'flooding',
    flagCount: 1,
    reasons: ['spam'],
  });
});

test('hideReport unpublishes the report and its photo', async () => {
  await moderator.cloud.call('hideReport', { reportId });
  expect(await reader.cloud.getDocument(getReportPath(reportId))).toBeNull();
  expect(await reader.cloud.getDocument(getPhotoPath(reportId))).toBeNull();
});

test('dismissReportFlags takes a report off the queue and leaves it published', async () => {
  await moderator.cloud.call('dismissReportFlags', { reportId });
  expect(await findInQueue()).toBeUndefined();
  expect(await reader.cloud.getDocument(getReportPath(reportId))).not.toBeNull();
});

test.each(['hideReport', 'dismissReportFlags', 'listFlaggedReports'])(
  '%s refuses a walker with no role',
  async (name) => {
    await expect(reader.cloud.call(name, { reportId })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  },
);
