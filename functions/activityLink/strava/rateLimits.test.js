import { getLimitResetTime, getScanResumeTime } from './rateLimits';

const NOW = Date.UTC(2020, 5, 1, 9, 7);
const NEXT_QUARTER_HOUR = Date.UTC(2020, 5, 1, 9, 15);
const NEXT_MIDNIGHT = Date.UTC(2020, 5, 2);

const createHeaders = (usage) =>
  new Headers({
    'X-RateLimit-Limit': '200,2000',
    'X-RateLimit-Usage': usage,
    'X-ReadRateLimit-Limit': '100,1000',
    'X-ReadRateLimit-Usage': usage,
  });

test.each([
  ['69,699', null],
  ['70,699', NEXT_QUARTER_HOUR],
  ['1,700', NEXT_MIDNIGHT],
  ['70,700', NEXT_MIDNIGHT],
])('at usage %s a scan resumes at %s', (usage, expected) => {
  expect(getScanResumeTime(createHeaders(usage), NOW)).toBe(expected);
});

test.each([
  ['101,999', NEXT_QUARTER_HOUR],
  ['5,1001', NEXT_MIDNIGHT],
])('a 429 at usage %s is retried at %s', (usage, expected) => {
  expect(getLimitResetTime(createHeaders(usage), NOW)).toBe(expected);
});

test('a scan does not wait when there are no headers', () => {
  expect(getScanResumeTime(new Headers(), NOW)).toBeNull();
});

test('a 429 with no headers is retried at the next quarter hour', () => {
  expect(getLimitResetTime(new Headers(), NOW)).toBe(NEXT_QUARTER_HOUR);
});
