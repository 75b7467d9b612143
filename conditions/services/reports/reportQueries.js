import Flatbush from 'flatbush';
import { outboxJobs } from '../../../account/sync/services/outbox';
import { getDistanceM, getRuler, toLonLat } from '../../../common/geo/distance';
import { getPreference } from '../../../common/storage/preferences';
import {
  blockedAuthorsPreference,
  cachedReports,
  flaggedReportIdsPreference,
  isReportExpired,
  ownReports,
} from './collections';
import { reportJobs } from './reportJobs';

export const HILL_REPORT_RADIUS_M = 3000;
export const LINE_REPORT_RADIUS_M = 300;

/**
 * This phone's and the server's reports, newest first, without deleted, flagged or blocked ones.
 * `syncState` is queued, sent or failed on a report written on this phone, and otherwise null.
 */
export function mergeReports({ own, cached, jobs, blockedAuthors, flaggedIds }) {
  const jobsById = new Map(
    jobs.filter((job) => job.kindName === reportJobs.name).map((job) => [job.subjectId, job]),
  );
  const excludedIds = new Set([...own.map((report) => report.id), ...flaggedIds]);
  const blockedIds = new Set(blockedAuthors.map((author) => author.id));

  function isListed({ id, userId }) {
    const job = jobsById.get(id);
    const isDeleted = job?.isWithdrawal && job.state !== 'failed';
    return !isDeleted && !excludedIds.has(id) && !blockedIds.has(userId);
  }

  return [
    ...own.map((report) => ({ ...report, syncState: jobsById.get(report.id)?.state ?? 'sent' })),
    ...cached.filter(isListed).map((report) => ({ ...report, syncState: null })),
  ].sort((a, b) => b.createdAt - a.createdAt);
}

/** The reports of the last 7 days that this phone holds, newest first. */
export function listReports(database, now) {
  return mergeReports({
    own: database.list(ownReports),
    cached: database.list(cachedReports),
    jobs: database.list(outboxJobs),
    blockedAuthors: getPreference(database, blockedAuthorsPreference),
    flaggedIds: getPreference(database, flaggedReportIdsPreference),
  }).filter((report) => !isReportExpired(report, now));
}

export const isOwnReport = (report, user) =>
  report.syncState !== null || report.userId === user?.uid;

export const selectHillReports = (reports, hill) =>
  reports.filter(
    (report) => report.hillId === hill.id || getDistanceM(report, hill) <= HILL_REPORT_RADIUS_M,
  );

function indexSegments(points) {
  const index = new Flatbush(points.length - 1);
  const startDistancesM = [0];
  for (let end = 1; end < points.length; end += 1) {
    const from = points[end - 1];
    const to = points[end];
    index.add(
      Math.min(from.lon, to.lon),
      Math.min(from.lat, to.lat),
      Math.max(from.lon, to.lon),
      Math.max(from.lat, to.lat),
    );
    startDistancesM.push(startDistancesM[end - 1] + getDistanceM(from, to));
  }
  index.finish();
  return { index, startDistancesM };
}

function measureDistanceAlongM(report, points, { index, startDistancesM }) {
  const ruler = getRuler(report.lat);
  const position = toLonLat(report);
  const [nearest] = index
    .search(...ruler.bufferPoint(position, LINE_REPORT_RADIUS_M))
    .map((start) => {
      const segment = [toLonLat(points[start]), toLonLat(points[start + 1])];
      const { point } = ruler.pointOnLine(segment, position);
      return {
        // Rounded, so that the two passes of an out-and-back tie and the first is chosen.
        offsetM: Math.round(ruler.distance(position, point)),
        alongM: startDistancesM[start] + ruler.distance(segment[0], point),
      };
    })
    .filter(({ offsetM }) => offsetM <= LINE_REPORT_RADIUS_M)
    .sort((a, b) => a.offsetM - b.offsetM || a.alongM - b.alongM);
  return nearest?.alongM ?? null;
}

/** The reports beside a line, in walking order, each with `alongM` from its start. */
export function selectLineReports(reports, points) {
  if (reports.length === 0 || points.length < 2) {
    return [];
  }
  const segments = indexSegments(points);
  return reports
    .map((report) => ({ ...report, alongM: measureDistanceAlongM(report, points, segments) }))
    .filter((report) => report.alongM !== null)
    .sort((a, b) => a.alongM - b.alongM);
}
