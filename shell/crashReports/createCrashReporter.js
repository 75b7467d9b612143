import * as v from 'valibot';
import { toDeviceDay } from '../../common/format/dates';
import { defineCollection } from '../../common/storage/defineCollection';
import { defineJobKind, outboxJobs, queueJob } from '../../account/sync/services/outbox';
import { describeError } from './describeError';

const MAX_REPORTS_PER_DAY = 10;
const MAX_QUEUED_REPORT_COUNT = 20;
const USAGE_ID = 'today';

export const crashReportUsage = defineCollection({
  name: 'crashReportUsage',
  isSynced: false,
  fields: { day: v.string(), reportCount: v.number() },
});

export const crashReportJobs = defineJobKind({
  name: 'crashReport',
  label: null,
  requiresSignIn: false,
  send: ({ payload, cloud }) => cloud.call('recordCrash', payload),
});

function queueReport(database, report) {
  return database.transact((transaction) => {
    const day = toDeviceDay(transaction.now);
    const usage = transaction.get(crashReportUsage, USAGE_ID);
    const reportCount = usage?.day === day ? usage.reportCount : 0;
    const queuedJobs = database
      .list(outboxJobs)
      .filter((job) => job.kindName === crashReportJobs.name);
    if (reportCount < MAX_REPORTS_PER_DAY && queuedJobs.length < MAX_QUEUED_REPORT_COUNT) {
      transaction.put(crashReportUsage, { id: USAGE_ID, day, reportCount: reportCount + 1 });
      queueJob(transaction, crashReportJobs, report.id, report);
    }
  });
}

/** Returns `reportCrash(error, { isFatal })`, which never rejects and reports a fault once a run. */
export function createCrashReporter({ database, cloud, random, appVersion, platform }) {
  const reportedFaults = new Set();

  return async function reportCrash(error, { isFatal = false } = {}) {
    const description = { ...describeError(error), isFatal };
    const fault = JSON.stringify(description);
    if (!cloud || reportedFaults.has(fault)) {
      return;
    }
    reportedFaults.add(fault);
    const report = {
      ...description,
      id: random.createUuid(),
      appVersion,
      platform,
      occurredAt: Date.now(),
    };
    await queueReport(database, report)
      // The fault may be in storage itself, and then the report cannot wait in the outbox.
      .catch(() => crashReportJobs.send({ payload: report, cloud }))
      .catch((sendError) => console.warn(`Crash report id=${report.id} was dropped.`, sendError));
  };
}
