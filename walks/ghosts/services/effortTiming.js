import { interpolateSeries } from '../../following/services/series';
import { MAX_SPLIT_COUNT } from './collections';
import { getSplitCount, listSplitBoundariesM, SPLIT_LENGTH_M } from './splits';

// How much of the line may be missed at either end, or saved at one place.
const TOLERANCE_M = 100;
const MIN_COURSE_LENGTH_M = 3 * TOLERANCE_M;
const MAX_BYPASSED_SHARE = 0.25;
const MIN_WALKED_SHARE = 0.85;
const MIN_MEAN_SPLIT_S = 10;
// Below this speed, a walker near the start or the finish counts as stationary.
const STANDING_MS_PER_M = 3000;
// What was missed at either end is added at 4.5 km/h.
const MISSED_MS_PER_M = 800;

/**
 * @typedef {object} Timing
 * @property {number} reachedM how far the course has been covered with no short cut
 * @property {boolean} isContinuous false while the walker is beyond a stretch that they missed
 * @property {number} bypassedM the length of line that detours went round
 * @property {?object} departure the Match at which the walker left the start
 * @property {?object} arrival the Match at which they reached the finish
 * @property {?{ alongM: number, t: number, previous: ?object }} lastSplit a linked list, so that
 *   hypotheses share their history and a fix copies none of it
 */
export const INITIAL_TIMING = Object.freeze({
  reachedM: 0,
  isContinuous: false,
  bypassedM: 0,
  departure: null,
  arrival: null,
  lastSplit: null,
});

function isShortCut(course, from, to) {
  const savedM = to.alongM - from.alongM - (to.walkedM - from.walkedM);
  const isMissed = ({ alongM }) =>
    alongM > from.alongM + TOLERANCE_M && alongM < to.alongM - TOLERANCE_M;
  return savedM > TOLERANCE_M || course.summits.some(isMissed);
}

const isMovingBetween = (from, to) => to.t - from.t < (to.alongM - from.alongM) * STANDING_MS_PER_M;

function selectDeparture({ departure, reachedM }, match) {
  const isAtStart = Math.max(reachedM, match.alongM) < TOLERANCE_M;
  return !departure || (isAtStart && !isMovingBetween(departure, match)) ? match : departure;
}

function selectArrival(course, { arrival }, match) {
  const isAtFinish = match.alongM > course.lengthM - TOLERANCE_M;
  return isAtFinish && (!arrival || isMovingBetween(arrival, match)) ? match : arrival;
}

function appendSplits(lastSplit, from, to) {
  let split = lastSplit;
  const firstM = (lastSplit?.alongM ?? 0) + SPLIT_LENGTH_M;
  for (let alongM = firstM; alongM <= to.alongM; alongM += SPLIT_LENGTH_M) {
    const t = interpolateSeries([from.alongM, to.alongM], [from.t, to.t], alongM);
    split = { alongM, t, previous: split };
  }
  return split;
}

/** @returns {Timing} after the step from the Match `previous`, whose `state` is a Timing */
export function advanceTiming(course, previous, match) {
  const timing = previous.state;
  const gainM = Math.max(match.alongM - timing.reachedM, 0);
  const isContinuous =
    gainM < TOLERANCE_M || (timing.isContinuous && !isShortCut(course, previous, match));
  if (!isContinuous) {
    return { ...timing, isContinuous };
  }
  return {
    reachedM: timing.reachedM + gainM,
    isContinuous,
    bypassedM: timing.bypassedM + (match.followsDetour ? gainM : 0),
    departure: selectDeparture(timing, match),
    arrival: selectArrival(course, timing, match),
    lastSplit: appendSplits(timing.lastSplit, timing.isContinuous ? previous : match, match),
  };
}

/** Seconds on the effort's clock at the timestamp `t`. */
export const getEffortSeconds = ({ departure }, t) =>
  (t - departure.t + departure.alongM * MISSED_MS_PER_M) / 1000;

/** Whether the walk so far can still become an effort. */
export const isTimingValid = (course, { isContinuous, arrival, bypassedM }) =>
  (isContinuous || arrival !== null) && bypassedM <= course.lengthM * MAX_BYPASSED_SHARE;

function isCourseCompleted(course, timing) {
  const { departure, arrival } = timing;
  return (
    arrival !== null &&
    isTimingValid(course, timing) &&
    // Many small short cuts can add up, as when every corner of a zigzag is cut.
    arrival.walkedM - departure.walkedM >= (arrival.alongM - departure.alongM) * MIN_WALKED_SHARE
  );
}

/** The splits of an effort, or null if the walk does not make one. */
export function getEffortSplits(course, timing) {
  const splitCount = getSplitCount(course.lengthM);
  const isTimeable = course.lengthM >= MIN_COURSE_LENGTH_M && splitCount <= MAX_SPLIT_COUNT;
  if (!isTimeable || !isCourseCompleted(course, timing)) {
    return null;
  }
  const timesByDistance = new Map();
  for (let split = timing.lastSplit; split; split = split.previous) {
    timesByDistance.set(split.alongM, split.t);
  }
  const { arrival } = timing;
  const getTime = (alongM) =>
    alongM < Math.min(arrival.alongM, course.lengthM)
      ? timesByDistance.get(alongM)
      : arrival.t + (alongM - arrival.alongM) * MISSED_MS_PER_M;
  const splits = listSplitBoundariesM(course.lengthM)
    .slice(1)
    .map((alongM) => Math.round(getEffortSeconds(timing, getTime(alongM))));

  // A drive along the route fails the first test, and a clock that was set back the second.
  const isOnFoot = splits.at(-1) >= splitCount * MIN_MEAN_SPLIT_S;
  const isInOrder = splits.every((seconds, index) => seconds >= (splits[index - 1] ?? 0));
  return isOnFoot && isInOrder ? splits : null;
}
