import { sumBy } from '../../common/arrays';

export const DONUT = { size: 120, center: 60, radius: 52, strokeWidth: 14 };

const CIRCUMFERENCE = 2 * Math.PI * DONUT.radius;
const GAP_LENGTH = 1.5;

/** Each category's slice as a dash on the DONUT circle, clockwise from the top. */
export function buildDonutSlices(categories) {
  const weighted = categories.filter((group) => group.weightG > 0);
  const totalG = sumBy(weighted, (group) => group.weightG);
  let start = 0;
  return weighted.map(({ category, color, weightG }) => {
    const length = (weightG / totalG) * CIRCUMFERENCE;
    const dashLength = weighted.length > 1 ? Math.max(length - GAP_LENGTH, length / 2) : length;
    const dashOffset = CIRCUMFERENCE * 1.25 - start;
    start += length;
    return {
      id: category.id,
      color,
      dashArray: [dashLength, CIRCUMFERENCE - dashLength],
      dashOffset,
    };
  });
}
