import { displayNamePreference } from '../../../account/services/session';
import { createOnce, defineJobKind } from '../../../account/sync/services/outbox';
import { CloudError } from '../../../common/cloudError';
import { getPreference } from '../../../common/storage/preferences';
import { getCell } from './cells';
import {
  cachedReports,
  getPhotoBlobId,
  getPhotoPath,
  getReportPath,
  ownReports,
  REPORT_LIFETIME_MS,
} from './collections';

// Long enough for a 1 MB photo on a weak signal.
export const PHOTO_TIMEOUT_MS = 180_000;

async function sendReport({ id, uid, cloud, database }) {
  const report = database.get(ownReports, id);
  const bytes = await database.blobs.read(getPhotoBlobId(id));
  if (!report || !bytes) {
    throw new CloudError('refused', { message: 'The photo is no longer on this phone.' });
  }
  // The phone's clock may have been set back since the report was written.
  const createdAt = Math.min(report.createdAt, database.getNow());
  const expiresAt = new Date(createdAt + REPORT_LIFETIME_MS);
  const data = {
    userId: uid,
    authorName: getPreference(database, displayNamePreference),
    lat: report.lat,
    lon: report.lon,
    cell: getCell(report),
    hillId: report.hillId,
    category: report.category,
    note: report.note,
    photoUrl: getPhotoPath(id),
    createdAt: new Date(createdAt),
    expiresAt,
  };
  const writes = [
    { path: getReportPath(id), data },
    { path: getPhotoPath(id), data: { userId: uid, bytes, expiresAt } },
  ];
  await cloud.call('approveReport', { reportId: id, authorName: data.authorName, note: data.note });
  await createOnce(cloud, writes, { timeoutMs: PHOTO_TIMEOUT_MS });
}

export const reportJobs = defineJobKind({
  name: 'conditionReport',
  label: 'Condition report',
  send: sendReport,
  async withdraw({ id, cloud, database }) {
    await cloud.commit([getReportPath(id), getPhotoPath(id)].map((path) => ({ path, data: null })));
    await database.remove(cachedReports, id);
  },
});

export const flagJobs = defineJobKind({
  name: 'reportFlag',
  label: 'Flag on a report',
  async send({ id, payload, uid, cloud }) {
    const report = await cloud.getDocument(getReportPath(id));
    if (report) {
      const data = {
        userId: uid,
        reportId: id,
        reason: payload.reason,
        expiresAt: report.expiresAt,
      };
      await cloud.commit([{ path: `reportFlags/${id}_${uid}`, data }]);
    }
  },
});
