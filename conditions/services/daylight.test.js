import { MINUTE_MS } from '../../common/format/dates';
import { getDaylight } from './daylight';

const LONDON = { lat: 51.5074, lon: -0.1278 };

test.each([
  ['sunriseAt', '2026-06-21T04:43+01:00'],
  ['sunsetAt', '2026-06-21T21:21+01:00'],
  ['sunriseAt', '2026-12-21T08:04Z'],
  ['sunsetAt', '2026-12-21T15:53Z'],
])('%s in London is within two minutes of %s', (field, time) => {
  const expected = Date.parse(time);
  expect(Math.abs(getDaylight(LONDON, expected)[field] - expected)).toBeLessThan(2 * MINUTE_MS);
});

test('just after midnight in the west of Ireland, the times are those of the new day', () => {
  const timestamp = Date.parse('2026-06-21T00:10+01:00');
  expect(getDaylight({ lat: 52, lon: -9.74 }, timestamp).sunriseAt).toBeGreaterThan(timestamp);
});

test('dusk is null in north Shetland at midsummer', () => {
  expect(getDaylight({ lat: 60.83, lon: -0.84 }, Date.parse('2026-06-21')).duskAt).toBeNull();
});
