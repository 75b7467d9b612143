import { queueJob, queueWithdrawal } from '../../../account/sync/services/outbox';
import { UserFacingError } from '../../../common/errors';
import { setPreference } from '../../../common/storage/preferences';
import {
  blockedAuthorsPreference,
  flaggedReportIdsPreference,
  getPhotoBlobId,
  ownReports,
} from './collections';
import { getDraftErrors } from './reportDraft';
import { flagJobs, reportJobs } from './reportJobs';

const MAX_STORED_FLAG_COUNT = 500;

/** Stores the report with its photo, and queues it to be sent. */
export async function submitReport(database, { id, hillId, ...draft }) {
  const [errorMessage] = Object.values(getDraftErrors(draft));
  if (errorMessage) {
    throw new UserFacingError(errorMessage);
  }
  await database.blobs.write(getPhotoBlobId(id), draft.photo);
  try {
    await database.transact((transaction) => {
      transaction.put(ownReports, {
        id,
        hillId,
        lat: draft.point.lat,
        lon: draft.point.lon,
        category: draft.category,
        note: draft.note.trim(),
        createdAt: transaction.now,
      });
      queueJob(transaction, reportJobs, id);
    });
  } catch (error) {
    await database.blobs.remove(getPhotoBlobId(id));
    throw error;
  }
}

export function deleteReport(database, reportId) {
  return database.transact((transaction) => {
    transaction.remove(ownReports, reportId);
    queueWithdrawal(transaction, reportJobs, reportId);
  });
}

/** Tells the moderators, and hides the report from this walker. */
export async function flagReport(database, { reportId, reason }) {
  await database.transact((transaction) => queueJob(transaction, flagJobs, reportId, { reason }));
  await setPreference(database, flaggedReportIdsPreference, (reportIds) =>
    [...reportIds, reportId].slice(-MAX_STORED_FLAG_COUNT),
  );
}

const omitAuthor = (authors, userId) => authors.filter((author) => author.id !== userId);

export const blockAuthor = (database, { userId, authorName }) =>
  setPreference(database, blockedAuthorsPreference, (authors) => [
    ...omitAuthor(authors, userId),
    { id: userId, name: authorName },
  ]);

export const unblockAuthor = (database, userId) =>
  setPreference(database, blockedAuthorsPreference, (authors) => omitAuthor(authors, userId));
