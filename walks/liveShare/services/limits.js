import { HOUR_MS, MINUTE_MS } from '../../../common/format/dates';

export const SHARE_DURATION_MS = 24 * HOUR_MS;
export const DURATION_AFTER_FINISH_MS = HOUR_MS;
/** The least time for which a page can show "overdue" before it expires. */
export const DUE_BACK_MARGIN_MS = 4 * HOUR_MS;

export const EXPIRY_WARNING_MS = 2 * HOUR_MS;
export const DUE_BACK_WARNING_MS = 30 * MINUTE_MS;
export const NO_SIGNAL_AFTER_MS = 3 * MINUTE_MS;
export const MAX_CLOCK_ERROR_MS = 2 * MINUTE_MS;

// Their sum leaves 7 s for the next fix and two requests, so a position shows within 30 s.
export const SEND_INTERVAL_MS = 15_000;
export const POLL_INTERVAL_MS = 8000;

/** The budget for keeping the app alive until an unsent change is delivered. */
export const MAX_KEEP_ALIVE_HOURS = 6;
export const MAX_KEEP_ALIVE_DRAIN_PERCENT = 10;
export const MIN_KEEP_ALIVE_BATTERY_PERCENT = 5;
/** One refusal is not final, because a weak signal can make the ID token's renewal fail. */
export const MAX_REFUSAL_COUNT = 3;

export const MAX_LINE_POINT_COUNT = 1000;
export const MAX_SUMMIT_COUNT = 300;
