import { HOUR_MS, MINUTE_MS } from '../../../common/format/dates';
import { DUE_BACK_MARGIN_MS } from './limits';

export const DUE_BACK_STEP_MS = 15 * MINUTE_MS;
const DEFAULT_WALK_MINUTES = 360;
const ESTIMATE_BUFFER_MS = HOUR_MS;

const roundDownToStep = (timestamp) => Math.floor(timestamp / DUE_BACK_STEP_MS) * DUE_BACK_STEP_MS;
const roundUpToStep = (timestamp) => Math.ceil(timestamp / DUE_BACK_STEP_MS) * DUE_BACK_STEP_MS;

export const getLatestDueBackAt = (expiresAt) => expiresAt - DUE_BACK_MARGIN_MS;

/** Why the walker cannot choose `dueBackAt`, or null if they can. */
export function getDueBackProblem({ dueBackAt, expiresAt, now }) {
  if (dueBackAt > getLatestDueBackAt(expiresAt)) {
    return 'You must be due back at least four hours before the link expires. Renew the link for a later time.';
  }
  return dueBackAt > now ? null : 'Choose a time that is still to come.';
}

/** The route's estimate plus an hour, or the latest permitted time if that is sooner. */
export function suggestDueBackAt({ estMinutes = DEFAULT_WALK_MINUTES, expiresAt, now }) {
  const estimateAt = roundUpToStep(now + estMinutes * MINUTE_MS + ESTIMATE_BUFFER_MS);
  const latestAt = roundDownToStep(getLatestDueBackAt(expiresAt));
  return latestAt > now ? Math.min(estimateAt, latestAt) : estimateAt;
}

/** A time that has passed moves from `now`, so that one tap ends "overdue". */
export const shiftDueBackAt = ({ dueBackAt, shiftMs, now }) =>
  roundUpToStep(Math.max(dueBackAt, now) + shiftMs);
