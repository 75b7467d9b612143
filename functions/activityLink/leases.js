// One holder at a time works for an athlete, which serialises token refreshes and imports.
import { GrpcStatus } from 'firebase-admin/firestore';
import { sleep } from '../../common/async';
import { MINUTE_MS } from '../../common/format/dates';
import { firestore } from '../common/admin';
import { createRefusal } from '../common/refusal';

const LEASE_DURATION_MS = 4 * MINUTE_MS;
const WAIT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 50;
const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

function mapConflictToNull(error) {
  if (!CONFLICT_CODES.includes(error.code)) {
    throw error;
  }
  return null;
}

/** Resolves to the write's result, or to null if another holder has the lease. */
async function acquireLease(reference) {
  const snapshot = await reference.get();
  if (snapshot.exists && snapshot.get('expiresAt').toMillis() > Date.now()) {
    return null;
  }
  const lease = { expiresAt: new Date(Date.now() + LEASE_DURATION_MS) };
  const write = snapshot.exists
    ? reference.update(lease, { lastUpdateTime: snapshot.updateTime })
    : reference.create(lease);
  return write.catch(mapConflictToNull);
}

/** Resolves to false, without running `task`, if another holder has the lease. */
export async function tryWithLease(athleteId, task) {
  const reference = firestore.doc(`activityLeases/${athleteId}`);
  const acquisition = await acquireLease(reference);
  if (!acquisition) {
    return false;
  }
  try {
    await task();
    return true;
  } finally {
    await reference.delete({ lastUpdateTime: acquisition.writeTime }).catch(mapConflictToNull);
  }
}

/** Waits for the lease, then runs `task`. */
export async function runWithLease(athleteId, task) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await tryWithLease(athleteId, task))) {
    if (Date.now() > deadline) {
      throw createRefusal(
        'failed-precondition',
        'Fellmark is busy with your Strava activities. Please try again in a few minutes.',
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
