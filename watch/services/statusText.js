import { getUserMessage, isStorageError } from '../../common/errors';
import { formatCount } from '../../common/format/text';
import { formatCompassPoint } from '../../common/format/units';
import { isSignalLost } from '../../walks/recording/services/liveStatus';

const RECORDER_PROBLEMS = { storage: 'Storage full', location: 'GPS is off' };
const SYNC_PROBLEMS = {
  unreachable: 'Open Fellmark on your phone, close by',
  version: 'Update Fellmark on watch and phone',
  storage: 'Free some space on your phone',
  invalid: 'Your phone could not read it. It is kept here',
};

/** Why the recording's figures are not advancing, or null if they are. */
export function getRecordingWarning(recording, now) {
  if (recording.problem) {
    return RECORDER_PROBLEMS[recording.problem];
  }
  if (recording.status === 'paused') {
    return 'Paused';
  }
  if (!recording.position) {
    return 'Finding GPS';
  }
  return isSignalLost(recording, now) ? 'No GPS' : null;
}

/** `isReliable` is false when the arrow should not be followed blindly. */
export function describeGuidance({ guidance, headingDeg, isPositionStale }) {
  if (isPositionStale) {
    return { text: 'No GPS', isReliable: false };
  }
  if (guidance.isOffPath) {
    return { text: 'Off your path', isReliable: false };
  }
  if (guidance.isUnrecorded) {
    return { text: 'No track here', isReliable: false };
  }
  const compassPoint = formatCompassPoint(guidance.bearingDeg);
  return headingDeg === null
    ? { text: `${compassPoint} · north up`, isReliable: false }
    : { text: `Head ${compassPoint}`, isReliable: true };
}

export function describeSync({ sentFraction, result, pendingWalkCount }) {
  if (sentFraction !== null) {
    const title = `Sending ${Math.floor(sentFraction * 100)}%`;
    return { color: 'link', title, message: 'Keep your phone close' };
  }
  if (pendingWalkCount > 0) {
    const title = `${formatCount(pendingWalkCount, 'walk')} to send`;
    return { color: 'warning', title, message: SYNC_PROBLEMS[result] ?? SYNC_PROBLEMS.unreachable };
  }
  if (result === 'synced') {
    return {
      color: 'success',
      title: 'Up to date',
      message: 'Every walk is in your phone’s logbook',
    };
  }
  const message =
    result === 'version' ? SYNC_PROBLEMS.version : 'Walks are kept here until your phone is near';
  return { color: 'muted', title: 'Nothing to send', message };
}

/** The shared storage messages name the phone. */
export const getWatchMessage = (error) =>
  isStorageError(error) ? 'Not saved. Free some space on your watch.' : getUserMessage(error);
