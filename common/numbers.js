export const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

export const interpolateValue = (from, to, fraction) => from + (to - from) * fraction;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** The upper of the two middle values when their count is even. */
export const getMedian = (values) => [...values].sort((a, b) => a - b)[values.length >> 1];
