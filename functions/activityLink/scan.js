// A scan first lists the activities that need a change, then checks them one at a time. Each step
// is stored, so a scan survives a rate limit, a timeout or a deployment.
import * as logger from 'firebase-functions/logger';
import { splitIntoChunks } from '../../common/arrays';
import {
  activityImports,
  hillWalksOnlyPreference,
  isScanRunning,
} from '../../walks/activityLink/services/collections';
import { firestore } from '../common/admin';
import { listRecords } from '../common/syncedRecords';
import { getBackoffTime } from './jobs';
import { getLinkReference } from './links';
import { readImport, readPreference } from './records';
import { saveScan } from './scanState';
import { AccessRevokedError, RateLimitError } from './strava/errors';
import { selectChange, syncActivity, syncListedActivity } from './syncActivity';

const MAX_PAGE_COUNT = 500;
const MAX_STEP_FAILURE_COUNT = 3;
const WRITES_PER_BATCH = 400;

/** Documents of `{ startedAt, activity }` by activity id. A null `activity` was not in the list. */
const getPendingCollection = (uid) => getLinkReference(uid).collection('pendingActivities');

/** Marks every earlier import as pending. Those that the list omits have probably been deleted. */
async function resetPendingActivities({ uid, scan }) {
  const pending = getPendingCollection(uid);
  await firestore.recursiveDelete(pending);
  const records = await listRecords(uid, activityImports, [['startedAt', '>', scan.after]]);
  for (const chunk of splitIntoChunks(records, WRITES_PER_BATCH)) {
    const batch = firestore.batch();
    chunk.forEach(({ activityId, startedAt }) =>
      batch.set(pending.doc(activityId), { startedAt, activity: null }),
    );
    await batch.commit();
  }
}

async function updatePendingActivities(uid, activities) {
  const isHillWalksOnly = await readPreference(uid, hillWalksOnlyPreference);
  const importRecords = await Promise.all(activities.map(({ id }) => readImport(uid, id)));
  const batch = firestore.batch();
  activities.forEach((activity, index) => {
    const reference = getPendingCollection(uid).doc(activity.id);
    const importRecord = importRecords[index];
    if (selectChange({ activity, importRecord, isHillWalksOnly })) {
      batch.set(reference, { startedAt: activity.startedAt, activity });
    } else if (importRecord) {
      batch.delete(reference);
    }
  });
  await batch.commit();
}

async function countPendingActivities(uid) {
  return (await getPendingCollection(uid).count().get()).data().count;
}

async function listNextPage({ link, api }) {
  const { uid, scan } = link;
  if (scan.stepFailureCount >= MAX_STEP_FAILURE_COUNT) {
    return { totalCount: 0, failedCount: 1 };
  }
  if (scan.page === 1) {
    await resetPendingActivities(link);
  }
  const activities = scan.page > MAX_PAGE_COUNT ? [] : await api.listActivities(scan);
  if (activities.length === 0) {
    return { totalCount: await countPendingActivities(uid) };
  }
  await updatePendingActivities(uid, activities);
  return { page: scan.page + 1, listedCount: scan.listedCount + activities.length };
}

async function syncPendingActivity(context, snapshot) {
  const { scan } = context.link;
  if (scan.stepFailureCount >= MAX_STEP_FAILURE_COUNT) {
    return { failedCount: scan.failedCount + 1 };
  }
  const { activity } = snapshot.data();
  const gains = await (activity
    ? syncListedActivity(context, activity)
    : syncActivity(context, { activityId: snapshot.id }));
  return {
    walkCount: scan.walkCount + (gains?.walkCount ?? 0),
    summitCount: scan.summitCount + (gains?.summitCount ?? 0),
  };
}

async function checkNextActivity(context) {
  const { uid, scan } = context.link;
  const query = getPendingCollection(uid).orderBy('startedAt', 'desc').limit(1);
  const [snapshot] = (await query.get()).docs;
  if (!snapshot) {
    return { checkedCount: scan.totalCount };
  }
  const changes = await syncPendingActivity(context, snapshot);
  await snapshot.ref.delete();
  return { ...changes, checkedCount: scan.checkedCount + 1 };
}

function postponeScan(scan, error) {
  if (error instanceof AccessRevokedError) {
    throw error;
  }
  if (error instanceof RateLimitError) {
    return { ...scan, resumesAt: error.resetsAt };
  }
  const stepFailureCount = scan.stepFailureCount + 1;
  logger.error(`A scan step failed, stepFailureCount=${stepFailureCount}: ${error.stack}`);
  return { ...scan, stepFailureCount, resumesAt: getBackoffTime(stepFailureCount) };
}

async function runScanStep(context) {
  const runStep = context.link.scan.totalCount === null ? listNextPage : checkNextActivity;
  const scan = { ...context.link.scan, ...(await runStep(context)), stepFailureCount: 0 };
  return scan.checkedCount === scan.totalCount
    ? { ...scan, resumesAt: null, endedAt: Date.now() }
    : { ...scan, resumesAt: context.api.getScanResumeTime() };
}

/** Runs one step of the link's scan. Resolves to `{ runAt }` if more steps remain. */
export async function advanceScan(context) {
  const { uid, scan } = context.link;
  if (!isScanRunning(scan)) {
    await firestore.recursiveDelete(getPendingCollection(uid));
    return null;
  }
  if (scan.resumesAt > Date.now()) {
    return { runAt: scan.resumesAt };
  }
  const nextScan = await runScanStep(context).catch((error) => postponeScan(scan, error));
  await saveScan(uid, nextScan);
  return { runAt: nextScan.resumesAt ?? Date.now() };
}
