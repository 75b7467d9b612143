import { toPoint } from '../../test/support/testTerrain';
import { getStepMinutes, measureLine } from './timing';

test.each([
  ['path', 60],
  ['forestry', 66],
  ['other', 72],
  ['heather', 78],
  ['bog', 84],
  ['scree', 90],
])('4.5 level km of %s take %i minutes', (ground, expectedMinutes) => {
  expect(getStepMinutes(4500, 0, ground)).toBeCloseTo(expectedMinutes, 9);
});

test('ascent adds a minute for each 10 m, whatever the ground', () => {
  expect(getStepMinutes(4500, 300, 'scree')).toBeCloseTo(120, 9);
});

test('a descent of 12% adds nothing', () => {
  expect(getStepMinutes(4500, -540, 'path')).toBeCloseTo(60, 9);
});

test('a descent steeper than 12% adds 10 minutes for each 300 m', () => {
  expect(getStepMinutes(4500, -600, 'path')).toBeCloseTo(80, 9);
});

test('a line sums its steps, each on the ground of its arrival point', () => {
  const points = [
    { ...toPoint([0, 0]), eleM: 100, ground: 'bog' },
    { ...toPoint([4500, 0]), eleM: 700, ground: 'path' },
    { ...toPoint([9000, 0]), eleM: 100, ground: 'scree' },
  ];
  expect(measureLine(points)).toEqual({
    distanceM: 9000,
    ascentM: 600,
    descentM: 600,
    estMinutes: 230,
  });
});

test('ascent is unknown, not zero, when a height is missing', () => {
  const points = [
    { ...toPoint([0, 0]), eleM: 100 },
    { ...toPoint([4500, 0]), eleM: null },
  ];
  expect(measureLine(points).ascentM).toBeNull();
});
