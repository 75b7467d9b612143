/** Options of a SegmentedControl. `value` is a key of the totals, and `unit` one for formatAmount. */
export const METRICS = [
  { value: 'distanceM', label: 'Distance', unit: 'distance' },
  { value: 'ascentM', label: 'Ascent', unit: 'height' },
  { value: 'hillCount', label: 'Hills', unit: 'hills' },
];

export const getMetricUnit = (metric) => METRICS.find(({ value }) => value === metric).unit;

/** A log of summits alone has no distances to chart. */
export const getDefaultMetric = (periodTotals) =>
  periodTotals.some((totals) => totals.distanceM > 0) ? 'distanceM' : 'hillCount';
