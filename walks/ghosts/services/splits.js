export const SPLIT_LENGTH_M = 100;

const GROUP_SIZES = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000];

export const getSplitCount = (lengthM) => Math.ceil(lengthM / SPLIT_LENGTH_M);

/** The distance covered by the first `splitCount` splits. The last split may be short. */
export const getSplitEndM = (lengthM, splitCount) => Math.min(splitCount * SPLIT_LENGTH_M, lengthM);

/** The distances of the start and of the end of each split. */
export const listSplitBoundariesM = (lengthM) =>
  Array.from({ length: getSplitCount(lengthM) + 1 }, (_, index) => getSplitEndM(lengthM, index));

/**
 * Differences are the walker's seconds minus the ghost's, so a negative one is time gained. They
 * are null with no ghost.
 * @typedef {object} SplitRow
 * @property {number} fromM
 * @property {number} toM
 * @property {number} durationS
 * @property {?number} differenceS over this row
 * @property {?number} gapS from the start to the end of this row
 */

/** @returns {SplitRow[]} the splits, joined into round distances if there are over `maxRowCount` */
export function compareSplits({ lengthM, splits }, ghost, { maxRowCount = Infinity } = {}) {
  const groupSize = GROUP_SIZES.find((size) => splits.length / size <= maxRowCount);
  return Array.from({ length: Math.ceil(splits.length / groupSize) }, (_, rowIndex) => {
    const start = rowIndex * groupSize;
    const end = Math.min(start + groupSize, splits.length);
    const getDurationS = (times) => times[end - 1] - (times[start - 1] ?? 0);
    return {
      fromM: getSplitEndM(lengthM, start),
      toM: getSplitEndM(lengthM, end),
      durationS: getDurationS(splits),
      differenceS: ghost ? getDurationS(splits) - getDurationS(ghost.splits) : null,
      gapS: ghost ? splits[end - 1] - ghost.splits[end - 1] : null,
    };
  });
}
