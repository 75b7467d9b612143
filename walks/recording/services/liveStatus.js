import { MAX_FIX_GAP_MS } from './recording';

const STALE_FIX_AGE_MS = 45_000;

/** Null until the first fix. */
export const getFixAgeMs = ({ positionReceivedAt }, now) =>
  positionReceivedAt && Math.max(now - positionReceivedAt, 0);

export const isSignalLost = (state, now) => getFixAgeMs(state, now) > STALE_FIX_AGE_MS;

/** The track's duration, running on between fixes. */
export function getElapsedS(state, now) {
  const fixAgeMs = getFixAgeMs(state, now);
  const isRunning = state.status === 'recording' && fixAgeMs <= MAX_FIX_GAP_MS;
  return state.durationS + (isRunning ? fixAgeMs / 1000 : 0);
}

/** "4:07" or "2:04:07". */
export function formatStopwatch(durationS) {
  const [hours, minutes, seconds] = [durationS / 3600, (durationS / 60) % 60, durationS % 60].map(
    Math.floor,
  );
  const [first, ...rest] = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return [first, ...rest.map((part) => String(part).padStart(2, '0'))].join(':');
}
