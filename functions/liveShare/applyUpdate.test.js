import * as v from 'valibot';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../common/format/dates';
import { createShareUpdate, WALKER_POSITION } from '../../test/support/liveShareFixtures';
import { applyUpdate } from './applyUpdate';
import { updateSchema } from './updateSchema';

const NOW = Date.UTC(2027, 0, 9, 9);
const FIRST_SHARE = applyUpdate({ update: createShareUpdate(NOW), now: NOW }).share;

function applyLaterUpdate({ stored = FIRST_SHARE, delayMs = MINUTE_MS, ...fields }) {
  const now = stored.heardAt + delayMs;
  const update = createShareUpdate(now, { sequence: stored.sequence + 1, ...fields });
  return applyUpdate({ stored, update, now }).share;
}

test('an update that arrives out of order is not stored', () => {
  expect(applyLaterUpdate({ sequence: 1 })).toBeNull();
});

test('expiry is never more than 24 hours ahead', () => {
  expect(applyLaterUpdate({ delayMs: 0, expiresAt: NOW + 9 * DAY_MS }).expiresAt).toBe(
    NOW + DAY_MS,
  );
});

test('a share that was switched off cannot be switched on again', () => {
  const stored = applyLaterUpdate({ status: 'off' });
  expect(applyLaterUpdate({ stored }).active).toBe(false);
});

test('a resent fix keeps its first time', () => {
  const position = { ...WALKER_POSITION, t: NOW, ageMs: 0 };
  expect(applyLaterUpdate({ position }).position.fixedAt).toBe(NOW);
});

test('summit times move from the fixes’ clock to the server’s', () => {
  const t = NOW + 5 * HOUR_MS;
  const { summits } = applyLaterUpdate({
    delayMs: 0,
    position: { ...WALKER_POSITION, t, ageMs: 0 },
    summits: [{ hillId: '2521', reachedAt: t - HOUR_MS }],
  });
  expect(summits).toEqual([{ hillId: '2521', reachedAt: NOW - HOUR_MS }]);
});

test('fixes in one spot count as a stop', () => {
  expect(applyLaterUpdate({}).position.anchor.fixedAt).toBe(NOW);
});

test('a return to the same spot after an outage does not count as a stop', () => {
  expect(applyLaterUpdate({ delayMs: HOUR_MS }).position.anchor.fixedAt).toBe(NOW + HOUR_MS);
});

test.each([
  ['a short share id', { shareId: 'abc' }],
  ['a due-back time within four hours of expiry', { dueBackAt: NOW + 20 * HOUR_MS + 1 }],
  ['a latitude of 91', { position: { lat: 91, lon: 0, t: NOW, ageMs: 0 } }],
  ['a long name', { displayName: 'x'.repeat(41) }],
  ['an oversized track', { lines: { track: ['?'.repeat(12_002)], route: [], routeName: null } }],
])('the schema refuses %s', (description, fields) => {
  expect(v.is(updateSchema, createShareUpdate(NOW, fields))).toBe(false);
});
