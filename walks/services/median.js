/** The upper of the two middle values when their count is even. */
export const getMedian = (values) => [...values].sort((a, b) => a - b)[values.length >> 1];
