import { getDistanceM } from '../../common/geo/distance';

const MIN_SPACING_M = 10;

/** Fewer points for drawing. Both ends are kept. */
export function thinPoints(points) {
  let lastKept = null;
  return points.filter((point, index) => {
    const isKept =
      !lastKept || index === points.length - 1 || getDistanceM(lastKept, point) >= MIN_SPACING_M;
    lastKept = isKept ? point : lastKept;
    return isKept;
  });
}
