import fc from 'fast-check';
import { sumBy } from '../../../common/arrays';
import { compareSplits } from './splits';

const accumulateDurations = (durationsS) =>
  durationsS.map((_, index) => sumBy(durationsS.slice(0, index + 1), Number));

test('each row has its own gain or loss, and the gap so far', () => {
  expect(
    compareSplits({ lengthM: 250, splits: [80, 190, 230] }, { splits: [100, 200, 240] }),
  ).toEqual([
    { fromM: 0, toM: 100, durationS: 80, differenceS: -20, gapS: -20 },
    { fromM: 100, toM: 200, durationS: 110, differenceS: 10, gapS: -10 },
    { fromM: 200, toM: 250, durationS: 40, differenceS: 0, gapS: -10 },
  ]);
});

test('too many rows are joined into round distances', () => {
  const effort = { lengthM: 1250, splits: accumulateDurations(Array(13).fill(80)) };
  expect(compareSplits(effort, null, { maxRowCount: 4 }).map(({ toM }) => toM)).toEqual([
    500, 1000, 1250,
  ]);
});

test('gains and losses add up to the final gap, however the rows are joined', () => {
  const durationPairs = fc.array(fc.tuple(fc.nat(900), fc.nat(900)), {
    minLength: 1,
    maxLength: 80,
    size: 'max',
  });
  fc.assert(
    fc.property(durationPairs, fc.integer({ min: 1, max: 40 }), (pairs, maxRowCount) => {
      const [splits, ghostSplits] = [0, 1].map((side) =>
        accumulateDurations(pairs.map((pair) => pair[side])),
      );
      const rows = compareSplits(
        { lengthM: pairs.length * 100, splits },
        { splits: ghostSplits },
        { maxRowCount },
      );
      expect(sumBy(rows, (row) => row.differenceS)).toBe(splits.at(-1) - ghostSplits.at(-1));
    }),
  );
});
