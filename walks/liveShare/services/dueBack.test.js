import { DAY_MS, HOUR_MS } from '../../../common/format/dates';
import { DUE_BACK_STEP_MS, getDueBackProblem, shiftDueBackAt, suggestDueBackAt } from './dueBack';
import { formatShareTime } from './shareTime';

const now = Date.UTC(2027, 0, 9, 9, 7);

test('the suggestion is the route’s time plus an hour, on a quarter hour', () => {
  const dueBackAt = suggestDueBackAt({ estMinutes: 300, expiresAt: now + DAY_MS, now });
  expect(formatShareTime(dueBackAt, now)).toBe('15:15');
});

test('the suggestion for a multi-day route is the latest permitted time', () => {
  const dueBackAt = suggestDueBackAt({ estMinutes: 3000, expiresAt: now + DAY_MS, now });
  expect(formatShareTime(dueBackAt, now)).toBe('05:00 on Sunday');
});

test('one step later from a missed time is in the future', () => {
  const dueBackAt = shiftDueBackAt({
    dueBackAt: now - 2 * HOUR_MS,
    shiftMs: DUE_BACK_STEP_MS,
    now,
  });
  expect(formatShareTime(dueBackAt, now)).toBe('09:30');
});

test('a time that has passed cannot be chosen', () => {
  expect(getDueBackProblem({ dueBackAt: now, expiresAt: now + DAY_MS, now })).toContain(
    'still to come',
  );
});

test('times follow British Summer Time', () => {
  const timestamp = Date.UTC(2027, 6, 3, 23, 30);
  expect(formatShareTime(timestamp, timestamp - HOUR_MS)).toBe('00:30 on Sunday');
});
