import {
  DURATION_AFTER_FINISH_MS,
  NO_SIGNAL_AFTER_MS,
} from '../../walks/liveShare/services/limits';

/**
 * The position is withdrawn an hour after the walk. A finish that arrived late is still announced
 * for an hour, without a position, or the page would go from "overdue" straight to "ended".
 */
function getFinishedState(finish, now) {
  if (now < finish.at + DURATION_AFTER_FINISH_MS) {
    return 'finished';
  }
  const arrivedLate = finish.heardAt - finish.at > NO_SIGNAL_AFTER_MS;
  return arrivedLate && now < finish.heardAt + DURATION_AFTER_FINISH_MS
    ? 'finishedEarlier'
    : 'ended';
}

function getRecordingState({ status, heardAt, position }, now) {
  if (now - heardAt > NO_SIGNAL_AFTER_MS) {
    return 'noSignal';
  }
  if (!position || heardAt - position.fixedAt > NO_SIGNAL_AFTER_MS) {
    return 'noGps';
  }
  return status === 'paused' ? 'paused' : 'walking';
}

/**
 * Depends only on the stored share and the server's clock, so it holds with the phone dead.
 * @param {import('./applyUpdate').StoredShare} [share]
 */
export function getWatcherState(share, now) {
  if (!share?.active || now >= share.expiresAt) {
    return 'ended';
  }
  if (share.finish) {
    return getFinishedState(share.finish, now);
  }
  if (share.dueBackAt !== null && now >= share.dueBackAt) {
    return 'overdue';
  }
  return share.status === 'idle' ? 'notRecording' : getRecordingState(share, now);
}
