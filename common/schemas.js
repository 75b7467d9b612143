import * as v from 'valibot';

export const createRangeSchema = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));

export const createIntegerSchema = (min, max) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export const createTextSchema = (maxLength) => v.pipe(v.string(), v.maxLength(maxLength));

/** A missing value defaults to the empty string. */
export const createOptionalTextSchema = (maxLength) => v.optional(createTextSchema(maxLength), '');
