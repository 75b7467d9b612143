import { HOUR_MS } from '../../../common/format/dates';
import { createTimedFix, selectBestFix } from './fixTiming';

const NOW = Date.UTC(2027, 0, 9, 12);
const OLD_FIX = createTimedFix({ t: NOW - HOUR_MS }, NOW, null);

test('a cached first fix keeps its age', () => {
  expect(OLD_FIX.fixedAt).toBe(NOW - HOUR_MS);
});

test('a cached fix that is delivered again keeps its age', () => {
  expect(createTimedFix(OLD_FIX.position, NOW + 2000, OLD_FIX).fixedAt).toBe(NOW - HOUR_MS);
});

test('a stream of fixes is current on a phone whose clock is an hour fast', () => {
  const fix = createTimedFix({ t: NOW - HOUR_MS + 2000 }, NOW + 2000, OLD_FIX);
  expect(fix.fixedAt).toBe(NOW + 2000);
});

test.each([
  [10_000, 'recordedFix'],
  [10_001, 'watchedFix'],
])('with the watched fix %d ms newer, the best is %s', (leadMs, expectedName) => {
  const fixes = { recordedFix: { fixedAt: NOW }, watchedFix: { fixedAt: NOW + leadMs } };
  expect(selectBestFix(fixes)).toBe(fixes[expectedName]);
});
