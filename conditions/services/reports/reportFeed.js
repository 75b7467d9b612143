import isEqual from 'fast-deep-equal';
import { getJob } from '../../../account/sync/services/outbox';
import { splitIntoChunks } from '../../../common/arrays';
import { parseRecordFields } from '../../../common/storage/defineCollection';
import { getCell } from './cells';
import { cachedReports, ownReports, REPORT_LIFETIME_MS } from './collections';
import { reportJobs } from './reportJobs';

const MAX_CELLS_PER_QUERY = 30;
const MAX_REPORTS_PER_QUERY = 300;

const createQuery = (cells, now) => ({
  path: 'conditionReports',
  where: [
    ['cell', 'in', cells],
    ['createdAt', '>', new Date(now - REPORT_LIFETIME_MS)],
  ],
  orderBy: [['createdAt', 'desc']],
  limit: MAX_REPORTS_PER_QUERY,
});

const toReport = ({ id, data }) =>
  parseRecordFields(cachedReports, { ...data, id, createdAt: data.createdAt.getTime() });

function listRemovedIds(database, cells, reports) {
  const reportIds = new Set(reports.map((report) => report.id));
  // A full page says nothing about reports older than its last.
  const cutoffAt = reports.length < MAX_REPORTS_PER_QUERY ? -Infinity : reports.at(-1).createdAt;
  return database
    .list(cachedReports)
    .filter((report) => cells.includes(getCell(report)) && report.createdAt > cutoffAt)
    .map((report) => report.id)
    .filter((id) => !reportIds.has(id));
}

async function applySnapshot(database, cells, documents) {
  const reports = documents.map(toReport);
  const removedIds = await database.transact((transaction) => {
    for (const report of reports) {
      const stored = transaction.get(cachedReports, report.id);
      if (!stored || !isEqual(parseRecordFields(cachedReports, stored), report)) {
        transaction.put(cachedReports, report);
      }
    }
    const ids = listRemovedIds(database, cells, reports);
    ids.forEach((id) => transaction.remove(cachedReports, id));
    return ids;
  });
  // The walker's own report may have been deleted on another phone, or hidden by a moderator.
  await database.transact((transaction) =>
    removedIds
      .filter((id) => getJob(transaction, reportJobs, id)?.state === 'sent')
      .forEach((id) => transaction.remove(ownReports, id)),
  );
}

/** Copies the server's recent reports for some cells into `cachedReports`. */
export function createReportFeed({ cloud, database }) {
  const splitCells = (cells) => (cloud ? splitIntoChunks(cells, MAX_CELLS_PER_QUERY) : []);

  return {
    /**
     * `onUpdate` runs once every cell has been answered, and after each later change.
     * @returns {() => void} a function that stops the listeners
     */
    watchCells(cells, { onUpdate, onError }) {
      const chunks = splitCells(cells);
      const unansweredChunks = new Set(chunks);

      async function handleSnapshot(chunk, documents) {
        await applySnapshot(database, chunk, documents);
        unansweredChunks.delete(chunk);
        if (unansweredChunks.size === 0) {
          onUpdate();
        }
      }

      const unsubscribers = chunks.map((chunk) =>
        cloud.watchQuery(
          createQuery(chunk, database.getNow()),
          (documents) => handleSnapshot(chunk, documents).catch(onError),
          onError,
        ),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },

    async fetchCells(cells) {
      for (const chunk of splitCells(cells)) {
        const documents = await cloud.queryDocuments(createQuery(chunk, database.getNow()));
        await applySnapshot(database, chunk, documents);
      }
    },
  };
}
