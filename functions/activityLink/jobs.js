import { removeDuplicates } from '../../common/arrays';
import { DAY_MS, MINUTE_MS } from '../../common/format/dates';
import { firestore } from '../common/admin';

const JOB_LIFETIME_MS = 7 * DAY_MS;
const MAX_ATHLETE_BATCH_SIZE = 20;
const MAX_SCHEDULED_BATCH_SIZE = 1000;

/**
 * A document in `activityJobs`. Creating one triggers the athlete's worker.
 * @typedef {object} Job
 * @property {string} athleteId
 * @property {'syncActivity'|'verifyAccess'|'scan'|'revokeAccess'|'startWorker'} kind
 * @property {object} input
 * @property {number} runAt
 * @property {number} failureCount
 * @property {Date} expiresAt
 */

const getJobsCollection = () => firestore.collection('activityJobs');
const queryDueJobs = () => getJobsCollection().where('runAt', '<=', Date.now()).orderBy('runAt');
const createSchedule = (runAt) => ({ runAt, expiresAt: new Date(runAt + JOB_LIFETIME_MS) });

/** 1, 4, 16, … minutes from now, for a `failureCount` of 1, 2, 3, …. */
export const getBackoffTime = (failureCount) => Date.now() + MINUTE_MS * 4 ** (failureCount - 1);

/** Adds a job to `writer`, which is a batch or a transaction. */
export function stageJob(writer, { athleteId, kind, input = {} }) {
  const job = { athleteId, kind, input, failureCount: 0, ...createSchedule(Date.now()) };
  return writer.create(getJobsCollection().doc(), job);
}

export const enqueueJob = (job) => stageJob(firestore.batch(), job).commit();

export const rescheduleJob = (job, { runAt, failureCount }) =>
  job.reference.update({ ...createSchedule(runAt), failureCount });

/** Oldest first, each with its document's `reference`. */
export async function listDueJobs(athleteId) {
  const query = queryDueJobs().where('athleteId', '==', athleteId).limit(MAX_ATHLETE_BATCH_SIZE);
  const { docs } = await query.get();
  return docs.map((snapshot) => ({ ...snapshot.data(), reference: snapshot.ref }));
}

/** Triggers the worker of each athlete whose postponed or interrupted job is due. */
export async function resumeDueJobs() {
  const { docs } = await queryDueJobs().select('athleteId').limit(MAX_SCHEDULED_BATCH_SIZE).get();
  const athleteIds = removeDuplicates(docs.map((snapshot) => snapshot.get('athleteId')));
  await Promise.all(athleteIds.map((athleteId) => enqueueJob({ athleteId, kind: 'startWorker' })));
}
