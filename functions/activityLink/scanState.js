import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../common/format/dates';
import { isScanRunning } from '../../walks/activityLink/services/collections';
import { stageJob } from './jobs';
import { getLinkReference, getLinksCollection, transactLink } from './links';

const CATCH_UP_INTERVAL_MS = DAY_MS;
// The list is filtered by start time, and a watch may upload weeks after a trip.
const CATCH_UP_PERIOD_MS = 30 * DAY_MS;
const MAX_SCHEDULED_CATCH_UP_COUNT = 10;

function createScan(link, isCatchUp) {
  const now = Date.now();
  return {
    id: randomUUID(),
    isCatchUp,
    after: isCatchUp ? Math.max(link.linkedAt - DAY_MS, now - CATCH_UP_PERIOD_MS) : 0,
    // Fixed, so that a new activity does not shift the pages.
    before: now,
    page: 1,
    listedCount: 0,
    totalCount: null,
    checkedCount: 0,
    walkCount: 0,
    summitCount: 0,
    failedCount: 0,
    stepFailureCount: 0,
    resumesAt: null,
    endedAt: null,
    isStopped: false,
  };
}

/** A running scan continues, except that a full scan replaces a catch-up. */
export function startScan(uid, { isCatchUp }) {
  return transactLink(uid, (transaction, link) => {
    const isCovered = isScanRunning(link.scan) && (isCatchUp || !link.scan.isCatchUp);
    transaction.update(getLinkReference(uid), {
      scan: isCovered ? link.scan : createScan(link, isCatchUp),
      nextCatchUpAt: Date.now() + CATCH_UP_INTERVAL_MS,
    });
    stageJob(transaction, { athleteId: link.athleteId, kind: 'scan' });
  });
}

export function stopScan(uid) {
  return transactLink(uid, (transaction, { scan, athleteId }) => {
    if (isScanRunning(scan)) {
      const stoppedScan = { ...scan, isStopped: true, endedAt: Date.now() };
      transaction.update(getLinkReference(uid), { scan: stoppedScan });
      stageJob(transaction, { athleteId, kind: 'scan' });
    }
  });
}

/** Does nothing if the scan has been stopped or replaced since it was read. */
export function saveScan(uid, scan) {
  return transactLink(uid, (transaction, link) => {
    if (isScanRunning(link.scan) && link.scan.id === scan.id) {
      transaction.update(getLinkReference(uid), { scan });
    }
  });
}

export async function startDueCatchUps() {
  const query = getLinksCollection().where('nextCatchUpAt', '<=', Date.now());
  const { docs } = await query.select().limit(MAX_SCHEDULED_CATCH_UP_COUNT).get();
  await Promise.all(docs.map(({ id }) => startScan(id, { isCatchUp: true })));
}
