import { clampValue, interpolateValue } from '../../../common/numbers';

/** The index of the interval of the ascending `keys` that holds `key`, and how far through it is. */
export function locateInSeries(keys, key) {
  let low = 0;
  let high = keys.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (keys[middle] <= key) {
      low = middle;
    } else {
      high = middle;
    }
  }
  const span = keys[high] - keys[low];
  const fraction = span > 0 ? (key - keys[low]) / span : 1;
  return { index: low, fraction: clampValue(fraction, 0, 1) };
}

/** Linear interpolation over at least two ascending `keys`, clamped at both ends. */
export function interpolateSeries(keys, values, key) {
  const { index, fraction } = locateInSeries(keys, key);
  return interpolateValue(values[index], values[index + 1], fraction);
}
