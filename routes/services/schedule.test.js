import { getDefaultStartAt, getSchedule } from './schedule';

// The sun sets here at about 15:48 on 21 December.
const AMBLESIDE = { lat: 54.43, lon: -2.96 };
const toTimestamp = (localTime) => new Date(localTime).getTime();

test.each([
  ['2026-06-01T06:10', '2026-06-01T09:00'],
  ['2026-06-01T11:10', '2026-06-01T11:30'],
  ['2026-03-28T20:00', '2026-03-29T09:00'],
])('at %s the default start is %s', (now, expected) => {
  expect(getDefaultStartAt(toTimestamp(now))).toBe(toTimestamp(expected));
});

test.each([
  [300, 'success', /before sunset/],
  [380, 'warning', /before sunset/],
  [420, 'dangerText', /after sunset/],
])('a %i-minute midwinter walk from 09:00 has tone %s', (minutes, tone, textPattern) => {
  const schedule = getSchedule({
    point: AMBLESIDE,
    startAt: toTimestamp('2026-12-21T09:00'),
    minutes,
  });
  expect(schedule).toMatchObject({ tone, marginText: expect.stringMatching(textPattern) });
});
