import { getJob, outboxJobs } from '../../../account/sync/services/outbox';
import { CloudError } from '../../../common/cloudError';
import { UserFacingError } from '../../../common/errors';
import { createBlobStore } from '../../../common/storage/blobStore';
import {
  cachedReports,
  getPhotoBlobId,
  getPhotoPath,
  isReportExpired,
  ownReports,
} from './collections';
import { PHOTO_TIMEOUT_MS, reportJobs } from './reportJobs';

const PHOTO_DIRECTORY = 'reportPhotos';

const listExpired = (database, collection) =>
  database.list(collection).filter((report) => isReportExpired(report, database.getNow()));

/** Keeps each opened photo on the phone for as long as its report lasts. */
export function createReportStorage({ cloud, files, database }) {
  const downloads = createBlobStore({ files, getDirectory: () => PHOTO_DIRECTORY });

  async function downloadPhoto(reportId) {
    if (!cloud) {
      throw new CloudError('offline');
    }
    const photo = await cloud.getDocument(getPhotoPath(reportId), { timeoutMs: PHOTO_TIMEOUT_MS });
    if (!photo) {
      throw new UserFacingError('This photo has been removed.');
    }
    await downloads.write(getPhotoBlobId(reportId), photo.bytes);
  }

  return {
    async getPhotoUri(reportId) {
      const blobId = getPhotoBlobId(reportId);
      if (await database.blobs.has(blobId)) {
        return database.blobs.getUri(blobId);
      }
      if (!(await downloads.has(blobId))) {
        await downloadPhoto(reportId);
      }
      return downloads.getUri(blobId);
    },

    /** An unsent report stays until its author deletes it. */
    async removeExpired() {
      await database.transact((transaction) => {
        for (const { id } of listExpired(database, ownReports)) {
          const job = getJob(transaction, reportJobs, id);
          if (job?.state === 'sent') {
            transaction.remove(ownReports, id);
            transaction.remove(outboxJobs, job.id);
          }
        }
      });
      await database.transact((transaction) => {
        listExpired(database, cachedReports).forEach(({ id }) =>
          transaction.remove(cachedReports, id),
        );
      });
      const retainedNames = new Set(
        database.list(cachedReports).map(({ id }) => getPhotoBlobId(id)),
      );
      const names = await files.list(PHOTO_DIRECTORY);
      for (const name of names.filter((candidate) => !retainedNames.has(candidate))) {
        await files.remove(`${PHOTO_DIRECTORY}/${name}`);
      }
    },
  };
}
