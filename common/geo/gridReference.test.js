import { getAllHills } from '../../hills/services/hillTable';
import { getDistanceM } from './distance';
import { formatGridReference, parseGridReference } from './gridReference';

// DoBIH's own coordinates and grid references disagree for a handful of hills.
const MAX_INCONSISTENT_HILL_COUNT = 6;
const HALF_DIAGONAL_WITH_DATUM_ERROR_M = 80;

test.each([
  ['Ben Nevis', { lat: 56.796849, lon: -5.003525 }, 'NN 166 712'],
  ['Slieve Donard', { lat: 54.180221, lon: -5.920898 }, 'J 357 276'],
])('the reference of %s', (name, point, expected) => {
  expect(formatGridReference(point)).toBe(expected);
});

test('every hill is placed on the same grid as in the hill table', () => {
  const countLetters = (gridRef) => gridRef?.indexOf(' ');
  const misplacedHills = getAllHills().filter(
    (hill) => countLetters(formatGridReference(hill)) !== countLetters(hill.gridRef),
  );
  expect(misplacedHills.map((hill) => `${hill.name} ${hill.gridRef}`)).toEqual([]);
});

test('the hill table’s references convert to its positions', () => {
  const outliers = getAllHills().filter(
    (hill) =>
      getDistanceM(parseGridReference(hill.gridRef), hill) > HALF_DIAGONAL_WITH_DATUM_ERROR_M,
  );
  expect(outliers.length).toBeLessThanOrEqual(MAX_INCONSISTENT_HILL_COUNT);
});

test('a point outside the grids has no reference', () => {
  expect(formatGridReference({ lat: 45.83, lon: 6.86 })).toBeNull();
});

test.each(['', 'NN 166 71', 'ZZ 123 456', '166712'])('"%s" is not a reference', (text) => {
  expect(parseGridReference(text)).toBeNull();
});
