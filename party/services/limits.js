import { HOUR_MS, MINUTE_MS } from '../../common/format/dates';

export const PARTY_DURATION_MS = 24 * HOUR_MS;
export const MAX_MEMBER_COUNT = 24;
export const MAX_HOP_COUNT = 3;
export const REFRESH_INTERVAL_MS = 30_000;
export const STALE_AGE_MS = 5 * MINUTE_MS;

// Nothing is acknowledged, so each report is repeated several times before the next replaces it.
export const BROADCAST_INTERVAL_MS = 5000;
