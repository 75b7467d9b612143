import fc from 'fast-check';

/** Numbers from `min` to `max` in steps of `1 / scale`. */
export const createScaledArbitrary = (min, max, scale) =>
  fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);
