import { getDistanceM } from '../../common/geo/distance';
import { GROUND_FACTORS } from './ground';

const MINUTES_PER_METRE = 60 / 4500;
const MINUTES_PER_METRE_OF_ASCENT = 1 / 10;
const MINUTES_PER_METRE_OF_STEEP_DESCENT = 10 / 300;
const STEEP_DESCENT_GRADIENT = 0.12;

/** The walking time of one step. `riseM` is negative downhill. */
export function getStepMinutes(distanceM, riseM, ground) {
  const levelMinutes = distanceM * MINUTES_PER_METRE * GROUND_FACTORS[ground];
  if (riseM >= 0) {
    return levelMinutes + riseM * MINUTES_PER_METRE_OF_ASCENT;
  }
  return -riseM > distanceM * STEEP_DESCENT_GRADIENT
    ? levelMinutes - riseM * MINUTES_PER_METRE_OF_STEEP_DESCENT
    : levelMinutes;
}

const hasHeight = (point) => Number.isFinite(point.eleM);

/** Running totals at each point. A step with an unknown height counts as level. */
export function getCumulativeFigures(points) {
  const [distancesM, ascentsM, descentsM, minutes] = [0, 1, 2, 3].map(
    () => new Float64Array(points.length),
  );
  for (let index = 1; index < points.length; index += 1) {
    const from = points[index - 1];
    const to = points[index];
    const distanceM = getDistanceM(from, to);
    const riseM = hasHeight(from) && hasHeight(to) ? to.eleM - from.eleM : 0;
    distancesM[index] = distancesM[index - 1] + distanceM;
    ascentsM[index] = ascentsM[index - 1] + Math.max(riseM, 0);
    descentsM[index] = descentsM[index - 1] + Math.max(-riseM, 0);
    minutes[index] = minutes[index - 1] + getStepMinutes(distanceM, riseM, to.ground ?? 'other');
  }
  return { distancesM, ascentsM, descentsM, minutes };
}

/** Totals for a line. Ascent and descent are null if any height is unknown. */
export function measureLine(points) {
  const { distancesM, ascentsM, descentsM, minutes } = getCumulativeFigures(points);
  const getTotal = (values) => values[points.length - 1] ?? 0;
  const hasHeights = points.every(hasHeight);
  return {
    distanceM: Math.round(getTotal(distancesM)),
    ascentM: hasHeights ? Math.round(getTotal(ascentsM)) : null,
    descentM: hasHeights ? Math.round(getTotal(descentsM)) : null,
    estMinutes: Math.round(getTotal(minutes)),
  };
}

export const getLineMinutes = (points) => getCumulativeFigures(points).minutes[points.length - 1];
