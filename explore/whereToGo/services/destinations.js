import { groupBy, removeDuplicates } from '../../../common/arrays';
import { getDistanceM } from '../../../common/geo/distance';
import { filterInSteps, mapInSteps } from '../../../common/steps';
import {
  getForecastDay,
  isForecastStale,
  MAX_HILLS_PER_REQUEST,
} from '../../../conditions/services/forecast/forecast';
import { getHill, getListPositions } from '../../../hills/services/hillTable';
import { isFairOrBetter, rateDay } from './rating';

const MIN_CELL_SIZE_DEG = 0.01;
const CELL_GROWTH_FACTOR = 1.25;
// At 55° N, this makes cells square.
const LONGITUDE_SCALE = 0.57;
const ROW_STRIDE = 100_000;

/** The hills still to do on these lists, within `maxDistanceM` in a straight line. */
function* findRemainingHills({ origin, maxDistanceM, listIds, isBagged }) {
  // Filtering positions first avoids decoding the row of every hill on the lists.
  const hillIdsByList = [];
  for (const listId of listIds) {
    const positions = yield* filterInSteps(
      getListPositions(listId),
      (position) => getDistanceM(origin, position) <= maxDistanceM && !isBagged(position.id),
    );
    hillIdsByList.push(positions.map((position) => position.id));
  }
  return yield* mapInSteps(removeDuplicates(hillIdsByList.flat()), getHill);
}

const getGridCell = ({ lat, lon }, sizeDeg) =>
  Math.floor(lat / sizeDeg) * ROW_STRIDE + Math.floor((lon * LONGITUDE_SCALE) / sizeDeg);

function fitsOneRequest(hills, sizeDeg) {
  const cells = new Set();
  return hills.every((hill) => cells.add(getGridCell(hill, sizeDeg)).size <= MAX_HILLS_PER_REQUEST);
}

/**
 * Groups of neighbours, each highest first, few enough for one request to forecast every group's
 * first hill. The grid is fixed to the globe, so different walkers share the server's cache.
 */
export function* groupNeighbours(hills) {
  if (hills.length <= MAX_HILLS_PER_REQUEST) {
    return hills.map((hill) => [hill]);
  }
  let sizeDeg = MIN_CELL_SIZE_DEG;
  while (!fitsOneRequest(hills, sizeDeg)) {
    sizeDeg *= CELL_GROWTH_FACTOR;
    yield;
  }
  const groups = [];
  yield;
  for (const group of groupBy(hills, (hill) => getGridCell(hill, sizeDeg)).values()) {
    groups.push(group.sort((a, b) => b.heightM - a.heightM));
    yield;
  }
  return groups;
}

/** Steps that return the remaining `hills` near `origin`, and the same hills in `groups`. */
export function* findCandidates(search) {
  const hills = yield* findRemainingHills(search);
  return { hills, groups: yield* groupNeighbours(hills) };
}

function rateGroup(group, { forecasts, date, now }) {
  for (const hill of group) {
    const forecast = forecasts.get(hill.id);
    const day = forecast && getForecastDay(forecast, date, now);
    const result = day && rateDay(day, now);
    if (result) {
      return {
        ...result,
        id: hill.id,
        hill,
        day,
        neighbours: group.filter((other) => other !== hill),
        fetchedAt: forecast.fetchedAt,
        isStale: isForecastStale(forecast, now),
      };
    }
  }
  return null;
}

/** One destination for each group that has a forecast for `date`, best first and stale ones last. */
export function rankDestinations({ groups, origin, ...ratingOptions }) {
  return groups
    .map((group) => rateGroup(group, ratingOptions))
    .filter(Boolean)
    .map((destination) => ({ ...destination, distanceM: getDistanceM(origin, destination.hill) }))
    .sort(
      (a, b) =>
        Number(a.isStale) - Number(b.isStale) || b.score - a.score || a.distanceM - b.distanceM,
    );
}

/** The first of `dates` on which some group has a good or fair day; undefined if there is none. */
export function findFairDate({ dates, groups, ...ratingOptions }) {
  return dates.find((date) =>
    groups.some((group) => isFairOrBetter(rateGroup(group, { ...ratingOptions, date }))),
  );
}
