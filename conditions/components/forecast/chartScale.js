/** Maps values to y, from `top` for the highest to `bottom`. A flat range is padded to `minSpan`. */
export function createChartScale(values, { top, bottom, minSpan }) {
  const knownValues = values.filter(Number.isFinite);
  const min = Math.min(...knownValues);
  const max = Math.max(...knownValues);
  const span = Math.max(max - min, minSpan);
  return (value) => (top + bottom) / 2 - ((value - (min + max) / 2) / span) * (bottom - top);
}
