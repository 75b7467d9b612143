import { getMemberAppearance } from './memberAppearance';

const MEMBER = { memberId: 1, name: 'Walker A', ageMs: 0 };

test.each([
  [300_000, 1],
  [300_001, 0.45],
])('a member seen %i ms ago has opacity %d', (ageMs, expected) => {
  expect(getMemberAppearance({ ...MEMBER, ageMs }).opacity).toBe(expected);
});

test.each([
  ['walker', 'W'],
  ['Walker of Éire', 'WÉ'],
  ['🥾 Walker', '🥾W'],
  ['', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(getMemberAppearance({ ...MEMBER, name }).initials).toBe(expected);
});
