import { HOUR_MS } from '../../../common/format/dates';
import { describeWatch } from './describeWatch';

const NOW = Date.UTC(2020, 5, 1);
const STATUS = { seenAt: NOW, pendingWalkCount: 0, isRecording: false };
const PENDING_STATUS = { ...STATUS, pendingWalkCount: 2 };

test.each([
  ['No watch yet', { status: null }],
  ['Watch connected', { status: STATUS }],
  ['Last seen 3 h ago', { status: { ...STATUS, seenAt: NOW - 3 * HOUR_MS } }],
  ['Walk started on your watch', { status: { ...STATUS, isRecording: true } }],
  [
    'Receiving a walk: 40%',
    { status: PENDING_STATUS, transfer: { fraction: 0.4, updatedAt: NOW } },
  ],
  [
    '2 walks still on your watch',
    { status: PENDING_STATUS, transfer: { fraction: 0.4, updatedAt: NOW - HOUR_MS } },
  ],
  ['A walk could not be saved', { status: PENDING_STATUS, problem: 'storage' }],
  ['Update needed', { status: null, problem: 'version' }],
])('returns the title "%s"', (expectedTitle, state) => {
  expect(describeWatch({ ...state, now: NOW }).title).toBe(expectedTitle);
});
