import isEqual from 'fast-deep-equal';
import * as logger from 'firebase-functions/logger';
import { MINUTE_MS } from '../../common/format/dates';
import { getBackoffTime, listDueJobs, rescheduleJob } from './jobs';
import { tryWithLease } from './leases';
import { findAthleteLink, getTokensReference } from './links';
import { advanceScan } from './scan';
import { createApiClient } from './strava/apiClient';
import { AccessRevokedError, RateLimitError } from './strava/errors';
import { revokeAccess } from './strava/oauth';
import { syncActivity } from './syncActivity';
import { advanceUnlink, requestUnlink } from './unlink';

// Below the function's timeout. The schedule resumes any jobs that remain.
const MAX_RUN_DURATION_MS = 5 * MINUTE_MS;
const MAX_FAILURE_COUNT = 7;

/** Each takes `({ link, api }, input)`, and may resolve to `{ runAt }` to run again. */
const HANDLERS_BY_KIND = {
  syncActivity,
  scan: advanceScan,
  verifyAccess: ({ api }) => api.verifyAccess(),
  // The athlete has connected again, and revoking the earlier token could end the new grant.
  revokeAccess() {},
  startWorker() {},
};

async function createContext(link) {
  const reference = getTokensReference(link.uid);
  const api = createApiClient({
    athleteId: link.athleteId,
    tokens: (await reference.get()).data(),
    saveTokens: (tokens) => reference.update(tokens),
  });
  return { link, api };
}

async function runJob({ athleteId, kind, input }) {
  const link = await findAthleteLink(athleteId);
  if (!link) {
    return kind === 'revokeAccess' ? revokeAccess(input.refreshToken) : null;
  }
  if (link.isDisconnecting) {
    return advanceUnlink(link);
  }
  try {
    return await HANDLERS_BY_KIND[kind](await createContext(link), input);
  } catch (error) {
    if (!(error instanceof AccessRevokedError)) {
      throw error;
    }
    return requestUnlink(link.uid);
  }
}

/** The schedule of the job's next attempt, or null if it is abandoned. */
function planRetry(job, error) {
  if (error instanceof RateLimitError) {
    return { runAt: error.resetsAt, failureCount: job.failureCount };
  }
  const failureCount = job.failureCount + 1;
  logger.error(`Job kind=${job.kind} failed, failureCount=${failureCount}: ${error.stack}`);
  return failureCount < MAX_FAILURE_COUNT
    ? { runAt: getBackoffTime(failureCount), failureCount }
    : null;
}

async function processNextJob(athleteId) {
  const [job, ...laterJobs] = await listDueJobs(athleteId);
  if (!job) {
    return;
  }
  const duplicates = laterJobs.filter(
    ({ kind, input }) => kind === job.kind && isEqual(input, job.input),
  );
  await Promise.all(duplicates.map(({ reference }) => reference.delete()));
  const schedule = await runJob(job).then(
    (result) => result?.runAt && { runAt: result.runAt, failureCount: 0 },
    (error) => planRetry(job, error),
  );
  await (schedule ? rescheduleJob(job, schedule) : job.reference.delete());
}

/**
 * Runs an athlete's due jobs, one at a time. It may stop when another worker has the lease, because
 * that worker checks for jobs again after releasing it.
 */
export async function runWorker(athleteId) {
  const deadline = Date.now() + MAX_RUN_DURATION_MS;
  while (Date.now() < deadline && (await listDueJobs(athleteId)).length > 0) {
    if (!(await tryWithLease(athleteId, () => processNextJob(athleteId)))) {
      return;
    }
  }
}
