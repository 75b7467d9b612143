import { DAY_MS } from '../../common/format/dates';
import { DEFAULT_UNITS } from '../../common/format/units';

/** 300 m south of the top of Fairfield. */
export const WALKER_POSITION = { lat: 54.4943, lon: -2.9917, eleM: 830, accuracyM: 5 };

/** A valid request to updateLiveShare from a walker who is recording at `now`. */
export const createShareUpdate = (now, fields) => ({
  shareId: '0123456789abcdef0123456789abcdef',
  sequence: 1,
  sentAt: now,
  status: 'recording',
  walkId: 'walk-1',
  expiresAt: now + DAY_MS,
  dueBackAt: null,
  endedAt: null,
  displayName: 'Walker A',
  units: DEFAULT_UNITS,
  batteryPercent: 80,
  distanceM: 5200,
  ascentM: 700,
  position: { ...WALKER_POSITION, t: now, ageMs: 0 },
  summits: [],
  lines: null,
  ...fields,
});
