import * as logger from 'firebase-functions/logger';
import { activityImports } from '../../walks/activityLink/services/collections';
import { firestore } from '../common/admin';
import { listRecords } from '../common/syncedRecords';
import { enqueueJob, stageJob } from './jobs';
import { runWithLease } from './leases';
import { getLink, getLinkReference, getTokensReference, transactLink } from './links';
import { removeImports } from './removeImports';
import { stopScan } from './scanState';
import { revokeAccess } from './strava/oauth';

// Keeps a step well within the lease's duration.
const IMPORTS_PER_STEP = 500;

/** An outage at the service must not prevent the removal, so a failed revocation becomes a job. */
async function revokeAndDeleteLink({ uid, athleteId }) {
  const refreshToken = (await getTokensReference(uid).get()).get('refreshToken');
  if (refreshToken) {
    await revokeAccess(refreshToken).catch((error) => {
      logger.warn(`Revocation failed and is queued: ${error.message}`);
      return enqueueJob({ athleteId, kind: 'revokeAccess', input: { refreshToken } });
    });
  }
  await getTokensReference(uid).delete();
  await firestore.recursiveDelete(getLinkReference(uid));
}

/** Once this resolves no further job uses the link, if any, and the worker removes it. */
export function requestUnlink(uid) {
  return transactLink(uid, (transaction, { athleteId }) => {
    transaction.update(getLinkReference(uid), { isDisconnecting: true });
    stageJob(transaction, { athleteId, kind: 'startWorker' });
  });
}

/**
 * Runs one step of the removal under the lease, and resolves to `{ runAt }` if more steps remain.
 * The link goes last, so that an interrupted removal resumes.
 */
export async function advanceUnlink(link) {
  // Duplicates go first: afterwards, a walk removed here would look as if the walker deleted it.
  const records = (await listRecords(link.uid, activityImports))
    .filter((record) => record.activityId !== null)
    .sort((first, second) => Number(second.isDuplicate) - Number(first.isDuplicate));
  await removeImports(link.uid, records.slice(0, IMPORTS_PER_STEP), 'disconnected');
  if (records.length > IMPORTS_PER_STEP) {
    return { runAt: Date.now() };
  }
  await revokeAndDeleteLink(link);
  return null;
}

/** For account deletion, which erases the imported walks itself. */
export async function deleteActivityLink(uid) {
  const link = await getLink(uid);
  if (link) {
    await stopScan(uid);
    await runWithLease(link.athleteId, () => revokeAndDeleteLink(link));
  }
}
