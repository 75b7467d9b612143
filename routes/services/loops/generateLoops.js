import { removeDuplicates } from '../../../common/arrays';
import { createTimeSlicer } from '../../../common/async';
import { getSummitStop } from '../search/approach';
import { buildLoopRoute } from './loopRoute';
import { buildTimeMatrix } from './timeMatrix';
import { applyInsertion, createTour, findCheapestInsertion, reorientTour } from './tours';

export const MIN_NEW_SUMMIT_COUNT = 2;
const MAX_LOOP_COUNT = 8;
const AREA_ANCHOR_COUNT = 4;
const MAX_SHARED_SUMMIT_SHARE = 0.6;

/** New summits times new summits an hour, so that a full day can outrank a quick pair. */
export const scoreWalk = (newSummitCount, minutes) =>
  newSummitCount ** 2 / Math.max(minutes / 60, 1);

function findNextInsertion(matrix, tour) {
  let best = null;
  for (let stop = 0; stop < matrix.size; stop += 1) {
    const insertion = tour.stops.includes(stop) ? null : findCheapestInsertion(matrix, tour, stop);
    if (insertion && (!best || insertion.addedMinutes < best.addedMinutes)) {
      best = insertion;
    }
  }
  return best;
}

/** Grows a tour by its cheapest summit at a time, and records the quickest tour of each set. */
function growTour(matrix, seedStops, { maxMinutes, toursByKey }) {
  let tour = reorientTour(matrix, createTour(matrix, seedStops));
  while (tour.minutes <= maxMinutes) {
    const key = [...tour.stops].sort().join();
    if (toursByKey.get(key)?.minutes <= tour.minutes) {
      return;
    }
    toursByKey.set(key, tour);
    const insertion = findNextInsertion(matrix, tour);
    if (!insertion) {
      return;
    }
    tour = reorientTour(matrix, applyInsertion(tour, insertion));
  }
}

function areSimilar(first, second) {
  const sharedCount = first.stops.filter((stop) => second.stops.includes(stop)).length;
  const totalCount = first.stops.length + second.stops.length - sharedCount;
  return sharedCount / totalCount > MAX_SHARED_SUMMIT_SHARE;
}

function selectVariedTours(rankedTours) {
  const selected = [];
  for (const tour of rankedTours) {
    if (selected.length < MAX_LOOP_COUNT && !selected.some((other) => areSimilar(tour, other))) {
      selected.push(tour);
    }
  }
  return selected;
}

/**
 * Varied loops from car parks, as unsaved routes, over two or more of `newHills`, which are
 * nearest first. Every loop takes in `requiredHill`, if there is one.
 */
export async function generateLoops(graph, { newHills, requiredHill, maxMinutes, signal }) {
  const timeSlicer = createTimeSlicer({ signal });
  const hills = removeDuplicates(requiredHill ? [requiredHill, ...newHills] : newHills);
  const stops = hills.flatMap((hill) => getSummitStop(graph, hill) ?? []);
  if (requiredHill && stops[0]?.hillId !== requiredHill.id) {
    return [];
  }
  const matrix = await buildTimeMatrix(graph, { stops, maxMinutes, timeSlicer });
  const toursByKey = new Map();
  for (const anchor of [...stops.keys()].slice(0, requiredHill ? 1 : AREA_ANCHOR_COUNT)) {
    for (let other = anchor + 1; other < stops.length; other += 1) {
      growTour(matrix, [anchor, other], { maxMinutes, toursByKey });
    }
    await timeSlicer.yieldToEventLoop();
  }
  for (const stop of requiredHill ? [] : stops.keys()) {
    growTour(matrix, [stop], { maxMinutes, toursByKey });
  }

  const baggedCount = hills.length - newHills.length;
  const getScore = (tour) => scoreWalk(tour.stops.length - baggedCount, tour.minutes);
  const rankedTours = [...toursByKey.values()]
    .filter((tour) => tour.stops.length - baggedCount >= MIN_NEW_SUMMIT_COUNT)
    .sort((a, b) => getScore(b) - getScore(a));
  const routes = [];
  for (const tour of selectVariedTours(rankedTours)) {
    routes.push(buildLoopRoute(graph, { matrix, stops, tour }));
    await timeSlicer.yieldToEventLoop();
  }
  return routes;
}
