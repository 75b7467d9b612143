import fc from 'fast-check';
import { createAscentFilter } from './ascent';

function measureClimb(heightsM) {
  const filter = createAscentFilter();
  heightsM.forEach(filter.addHeight);
  return filter.getTotals();
}

test('ignores heights that alternate by 2 m', () => {
  const heightsM = Array.from({ length: 100 }, (_, index) => 100 + (index % 2) * 2);
  expect(measureClimb(heightsM)).toEqual({ ascentM: 0, descentM: 0 });
});

test('counts each climb in full', () => {
  expect(measureClimb([100, 600, 300, 700])).toEqual({ ascentM: 900, descentM: 300 });
});

test('counts a climb made of steps below the threshold', () => {
  expect(measureClimb(Array.from({ length: 101 }, (_, index) => index)).ascentM).toBe(100);
});

test('reversing the heights swaps ascent and descent', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 40 })), (heightsM) => {
      const { ascentM, descentM } = measureClimb(heightsM);
      expect(measureClimb([...heightsM].reverse())).toEqual({
        ascentM: descentM,
        descentM: ascentM,
      });
    }),
  );
});
