import { sumBy } from '../../../common/arrays';
import RuinAndRecreate, { EMPTY_TOUR, NO_TOUR } from './ruinAndRecreate';

const ITERATIONS_PER_STOP = 200;
const MAX_ITERATION_COUNT = 50_000;
// The first share of the iterations removes days; the rest shortens the days that are left.
const REDUCTION_SHARE = 0.75;
const REDUCTION_TEMPERATURE_MINUTES = 8;

/** A fixed-seed Lehmer generator, so that the same input always gives the same plan. */
function createRandom() {
  const MODULUS = 2_147_483_647;
  let state = 1;
  return () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
}

function createSolution(matrix, tours, absentStops) {
  const tourIndexes = new Int16Array(matrix.size).fill(NO_TOUR);
  tours.forEach((tour, tourIndex) =>
    tour.stops.forEach((stop) => {
      tourIndexes[stop] = tourIndex;
    }),
  );
  return { tours, tourIndexes, absentStops, minutes: sumBy(tours, (tour) => tour.minutes) };
}

const getUsedTours = ({ tours }) => tours.filter((tour) => tour.stops.length > 0);

function isBetterCover(solution, best) {
  const difference = getUsedTours(solution).length - getUsedTours(best).length;
  return difference < 0 || (difference === 0 && solution.minutes < best.minutes);
}

/**
 * Covers `stops`, each of which fits in a day alone, with as few tours as it can find. It drops a
 * tour, then searches for room for its stops, favouring those that have been left out the longest.
 */
export async function coverStops(matrix, { stops, maxMinutes, timeSlicer, onProgress }) {
  const random = createRandom();
  const search = new RuinAndRecreate({ matrix, maxMinutes, random });
  const absenceCounts = new Float64Array(matrix.size).fill(1);
  const sumAbsences = (someStops) => sumBy(someStops, (stop) => absenceCounts[stop]);
  const iterationCount = Math.min(stops.length * ITERATIONS_PER_STOP, MAX_ITERATION_COUNT);
  const reductionCount = Math.floor(iterationCount * REDUCTION_SHARE);

  let best = createSolution(
    matrix,
    stops.map(() => EMPTY_TOUR),
    [...stops],
  );
  search.insertAbsentStops(best);
  let current = best;

  const passesAnnealing = (variant, temperatureMinutes) =>
    variant.minutes < current.minutes - temperatureMinutes * Math.log(random());

  function dropEasiestTour() {
    const [dropped, ...tours] = getUsedTours(best).sort(
      (a, b) => sumAbsences(a.stops) - sumAbsences(b.stops),
    );
    return createSolution(matrix, tours, [...dropped.stops]);
  }

  function reduceTourCount() {
    if (current.absentStops.length === 0) {
      best = current;
      current = dropEasiestTour();
    }
    const variant = search.createVariant(current);
    const absenceChange = sumAbsences(variant.absentStops) - sumAbsences(current.absentStops);
    if (
      variant.absentStops.length < current.absentStops.length ||
      absenceChange < 0 ||
      (absenceChange === 0 && passesAnnealing(variant, REDUCTION_TEMPERATURE_MINUTES))
    ) {
      current = variant;
    }
    for (const stop of current.absentStops) {
      absenceCounts[stop] += 1;
    }
  }

  function shortenTours(remainingShare) {
    current = current.absentStops.length > 0 ? best : current;
    const variant = search.createVariant(current);
    const temperatureMinutes = REDUCTION_TEMPERATURE_MINUTES * remainingShare;
    if (variant.absentStops.length === 0 && passesAnnealing(variant, temperatureMinutes)) {
      current = variant;
      best = isBetterCover(current, best) ? current : best;
    }
  }

  for (let iteration = 0; iteration < iterationCount; iteration += 1) {
    if (iteration < reductionCount) {
      reduceTourCount();
    } else {
      shortenTours((iterationCount - iteration) / (iterationCount - reductionCount));
    }
    if (timeSlicer.isYieldDue()) {
      onProgress?.(iteration / iterationCount);
      await timeSlicer.yieldToEventLoop();
    }
  }
  return getUsedTours(best);
}
