import { applyInsertion, createTour, findCheapestInsertion, reorientTour } from './tours';

const NEIGHBOUR_COUNT = 16;
const MAX_RUINED_TOUR_COUNT = 4;
const MAX_STRING_LENGTH = 8;
// The best insertion is skipped at random, which lets the search leave a local optimum.
const SKIP_PROBABILITY = 0.03;
export const NO_TOUR = -1;
export const EMPTY_TOUR = { stops: [], minutes: 0 };

/**
 * @typedef {object} Solution
 * @property {import('./tours').Tour[]} tours the days available, of which some may be empty
 * @property {Int16Array} tourIndexes by stop
 * @property {number[]} absentStops those that fit in no tour
 * @property {number} minutes the total over all tours
 */

/** Each stop, then the stops nearest to it. */
function findNeighbours({ size, hopMinutes }, { stop, maxMinutes }) {
  const row = hopMinutes.subarray(stop * size, (stop + 1) * size);
  const others = [...row.keys()].filter((other) => other !== stop && row[other] < maxMinutes);
  return [stop, ...others.sort((a, b) => row[a] - row[b]).slice(0, NEIGHBOUR_COUNT)];
}

function setTour(solution, tourIndex, tour) {
  solution.minutes += tour.minutes - solution.tours[tourIndex].minutes;
  solution.tours[tourIndex] = tour;
}

/** Takes strings of stops out of neighbouring tours and puts them back greedily. */
export default class RuinAndRecreate {
  constructor({ matrix, maxMinutes, random }) {
    this.matrix = matrix;
    this.maxMinutes = maxMinutes;
    this.random = random;
    this.neighboursByStop = new Array(matrix.size);
  }

  getNeighbours(stop) {
    this.neighboursByStop[stop] ??= findNeighbours(this.matrix, {
      stop,
      maxMinutes: this.maxMinutes,
    });
    return this.neighboursByStop[stop];
  }

  pickInteger(count) {
    return Math.floor(this.random() * count);
  }

  removeString(solution, stop) {
    const tourIndex = solution.tourIndexes[stop];
    const stops = solution.tours[tourIndex].stops.slice();
    const length = 1 + this.pickInteger(Math.min(stops.length, MAX_STRING_LENGTH));
    const start = Math.max(stops.indexOf(stop) - this.pickInteger(length), 0);
    const removedStops = stops.splice(start, length);
    let tour = createTour(this.matrix, stops);
    // The stops that remain may be too far apart to have a time between them.
    if (tour.minutes > this.maxMinutes) {
      removedStops.push(...stops);
      tour = EMPTY_TOUR;
    }
    setTour(solution, tourIndex, tour);
    for (const removedStop of removedStops) {
      solution.tourIndexes[removedStop] = NO_TOUR;
      solution.absentStops.push(removedStop);
    }
  }

  removeStringsAround(solution, seedStop) {
    const tourCount = 1 + this.pickInteger(MAX_RUINED_TOUR_COUNT);
    const neighbours = this.getNeighbours(seedStop);
    const ruinedIndexes = [NO_TOUR];
    for (
      let index = 0;
      index < neighbours.length && ruinedIndexes.length <= tourCount;
      index += 1
    ) {
      const tourIndex = solution.tourIndexes[neighbours[index]];
      if (!ruinedIndexes.includes(tourIndex)) {
        ruinedIndexes.push(tourIndex);
        this.removeString(solution, neighbours[index]);
      }
    }
  }

  findBestInsertion({ tours, tourIndexes }, stop) {
    const neighbours = this.getNeighbours(stop);
    const triedIndexes = [NO_TOUR];
    let best = null;
    for (let index = 1; index < neighbours.length; index += 1) {
      const tourIndex = tourIndexes[neighbours[index]];
      if (!triedIndexes.includes(tourIndex)) {
        triedIndexes.push(tourIndex);
        const insertion = findCheapestInsertion(this.matrix, tours[tourIndex], stop);
        const isBetter = !best || insertion.addedMinutes < best.insertion.addedMinutes;
        const fits = tours[tourIndex].minutes + insertion.addedMinutes <= this.maxMinutes;
        if (isBetter && fits && this.random() > SKIP_PROBABILITY) {
          best = { tourIndex, insertion };
        }
      }
    }
    return best;
  }

  /** Returns whether the stop found a tour. */
  insertStop(solution, stop) {
    const { tours, tourIndexes } = solution;
    const best = this.findBestInsertion(solution, stop);
    const tourIndex = best ? best.tourIndex : tours.findIndex((tour) => tour.stops.length === 0);
    if (tourIndex === NO_TOUR) {
      return false;
    }
    const tour = best
      ? applyInsertion(tours[tourIndex], best.insertion)
      : createTour(this.matrix, [stop]);
    setTour(solution, tourIndex, tour);
    tourIndexes[stop] = tourIndex;
    return true;
  }

  insertAbsentStops(solution) {
    const pendingStops = solution.absentStops;
    const changedIndexes = new Set();
    solution.absentStops = [];
    while (pendingStops.length > 0) {
      const [stop] = pendingStops.splice(this.pickInteger(pendingStops.length), 1);
      if (this.insertStop(solution, stop)) {
        changedIndexes.add(solution.tourIndexes[stop]);
      } else {
        solution.absentStops.push(stop);
      }
    }
    changedIndexes.forEach((tourIndex) =>
      setTour(solution, tourIndex, reorientTour(this.matrix, solution.tours[tourIndex])),
    );
  }

  /** A changed copy of the solution. */
  createVariant({ tours, tourIndexes, absentStops, minutes }) {
    const variant = {
      tours: tours.slice(),
      tourIndexes: tourIndexes.slice(),
      absentStops: absentStops.slice(),
      minutes,
    };
    const seedStop =
      absentStops.length > 0 && this.random() < 0.5
        ? absentStops[this.pickInteger(absentStops.length)]
        : this.pickInteger(this.matrix.size);
    this.removeStringsAround(variant, seedStop);
    this.insertAbsentStops(variant);
    return variant;
  }
}
