import { formatAge } from '../../../common/format/dates';
import { formatCount } from '../../../common/format/text';
import { STATUS_SAVE_INTERVAL_MS } from './watchServer';

const MAX_CONNECTED_AGE_MS = 1.5 * STATUS_SAVE_INTERVAL_MS;
const TRANSFER_TIMEOUT_MS = 15_000;
const SYNC_HINT = 'Open Fellmark on the watch while it is open here';

const PROBLEM_MESSAGES = {
  version: 'Update Fellmark on both your watch and this phone. Your walks are safe on the watch.',
  storage: 'Free some space on this phone. The walk is safe on your watch.',
  invalid: 'It is still on your watch, which will send it again. Check both apps are up to date.',
};

function describeLastStatus({ seenAt, pendingWalkCount, isRecording }, now) {
  const ageMs = Math.max(now - seenAt, 0);
  const lastSeen = `Last seen ${formatAge(ageMs)}`;
  if (pendingWalkCount > 0) {
    return {
      color: 'warning',
      title: `${formatCount(pendingWalkCount, 'walk')} still on your watch`,
      message: `${lastSeen}. ${SYNC_HINT}.`,
    };
  }
  if (isRecording) {
    return {
      color: 'link',
      title: 'Walk started on your watch',
      message: `${lastSeen}. It comes across once you finish it.`,
    };
  }
  return ageMs <= MAX_CONNECTED_AGE_MS
    ? { color: 'success', title: 'Watch connected', message: 'All its walks are in your logbook.' }
    : { color: 'muted', title: lastSeen, message: `${SYNC_HINT} to bring new walks across.` };
}

/** @returns {{ color: string, title: string, message: string }} */
export function describeWatch({ status, transfer, problem, now }) {
  if (transfer && now - transfer.updatedAt < TRANSFER_TIMEOUT_MS) {
    const title = `Receiving a walk: ${Math.floor(transfer.fraction * 100)}%`;
    return { color: 'link', title, message: 'Keep both apps open.' };
  }
  if (problem) {
    const title = problem === 'version' ? 'Update needed' : 'A walk could not be saved';
    return { color: 'dangerText', title, message: PROBLEM_MESSAGES[problem] };
  }
  if (!status) {
    return {
      color: 'muted',
      title: 'No watch yet',
      message: `Record and back-track from a Wear OS watch, free. ${SYNC_HINT} to connect them.`,
    };
  }
  return describeLastStatus(status, now);
}
