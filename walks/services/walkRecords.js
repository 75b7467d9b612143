import { isFullDate } from '../../common/format/dates';
import { getBoundingBox, getRuler } from '../../common/geo/distance';
import { decodeOutline } from './trackOutline';

const MIN_OVERLAP_RATIO = 0.8;
const MAX_DISTANCE_DIFFERENCE_RATIO = 0.15;
const BOX_MARGIN_M = 200;

/** Computed, so that two devices derive the same record. */
export const getWalkAscentId = (walkId, hillId) => `${walkId}.${hillId}`;

export const buildAscent = (walk, summit, sequence) => ({
  ...summit,
  id: getWalkAscentId(walk.id, summit.hillId),
  walkId: walk.id,
  source: walk.source,
  sequence,
});

export const isLoggedOnDay = ({ hillId, date }, getHillAscents) =>
  isFullDate(date) && getHillAscents(hillId).some((ascent) => ascent.date === date);

/**
 * The records for a new walk with a TrackSummary's fields. A summit that is already logged for its
 * day gets no second ascent.
 */
export function buildWalkRecords({ walk, getHillAscents }) {
  const sharedSummits = walk.summits.filter((summit) => isLoggedOnDay(summit, getHillAscents));
  return {
    walk: { ...walk, sharedSummits },
    ascents: walk.summits
      .filter((summit) => !sharedSummits.includes(summit))
      .map((summit, index) => buildAscent(walk, summit, index)),
  };
}

const getOverlap = ([startA, endA], [startB, endB]) =>
  Math.min(endA, endB) - Math.max(startA, startB);

/** True if most of the shorter range lies within the longer one. */
const isMostlyShared = (a, b) =>
  getOverlap(a, b) >= Math.min(a[1] - a[0], b[1] - b[0]) * MIN_OVERLAP_RATIO;

function getCoordinateRanges(walk) {
  const points = decodeOutline(walk.outline);
  const ruler = getRuler(points[0].lat);
  const [west, south, east, north] = ruler.bufferBBox(getBoundingBox(points), BOX_MARGIN_M);
  return { lon: [west, east], lat: [south, north] };
}

function isSameArea(first, second) {
  const [a, b] = [first, second].map(getCoordinateRanges);
  return isMostlyShared(a.lon, b.lon) && isMostlyShared(a.lat, b.lat);
}

function hasMatchingTime(a, b) {
  if (a.startedAt && b.startedAt) {
    return (
      a.startedAt < b.endedAt &&
      b.startedAt < a.endedAt &&
      isMostlyShared([a.startedAt, a.endedAt], [b.startedAt, b.endedAt])
    );
  }
  const toleranceM = Math.max(a.distanceM, b.distanceM) * MAX_DISTANCE_DIFFERENCE_RATIO;
  return (
    a.date === b.date && isFullDate(a.date) && Math.abs(a.distanceM - b.distanceM) <= toleranceM
  );
}

/** True for two tracks of one outing: the same ground at the same time. */
export const isSameWalk = (a, b) =>
  Boolean(a.outline && b.outline) && hasMatchingTime(a, b) && isSameArea(a, b);
