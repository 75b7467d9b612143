import { groupBy, removeDuplicates, sumBy } from '../../common/arrays';
import { joinNames } from '../../common/format/text';
import { needsRockClimb } from '../../hills/services/climbingTops';
import { findHillsInBox, getHill } from '../../hills/services/hillTable';
import { MAX_ROUTE_NAME_LENGTH } from './collections';
import { getPaddedBox, projectOntoLine } from './geometry';
import { getGroundSegments } from './routeLine';
import { getCumulativeFigures, measureLine } from './timing';

const SUMMIT_RADIUS_M = 50;
const STEPS_PER_QUERY = 20;

/** Listed hills that the line reaches, once each, in walking order. */
export function findRouteSummits(points) {
  const passesByHillId = new Map();
  for (let start = 0; start < points.length - 1; start += STEPS_PER_QUERY) {
    const section = points.slice(start, start + STEPS_PER_QUERY + 1);
    for (const hill of findHillsInBox(getPaddedBox(section, SUMMIT_RADIUS_M))) {
      const { distanceM, offset } = projectOntoLine(section, hill);
      const isBaggable = hill.listIds.length > 0 && !needsRockClimb(hill.id);
      if (isBaggable && distanceM <= SUMMIT_RADIUS_M && !passesByHillId.has(hill.id)) {
        passesByHillId.set(hill.id, { hillId: hill.id, offset: start + offset });
      }
    }
  }
  return [...passesByHillId.values()]
    .sort((a, b) => a.offset - b.offset)
    .map(({ hillId, offset }) => ({ hillId, pointIndex: Math.round(offset) }));
}

/** Runs of one ground type, with their distances from the start. */
export function getGroundSpans(points) {
  const { distancesM } = getCumulativeFigures(points);
  return getGroundSegments(points, 0).map(({ fromIdx, toIdx, ground }) => ({
    ground,
    fromM: distancesM[fromIdx],
    toM: distancesM[toIdx],
  }));
}

/** `{ ground, distanceM, share }` for each ground type on the line, largest first. */
export function getGroundShares(points) {
  const spans = getGroundSpans(points).filter(({ fromM, toM }) => toM > fromM);
  return [...groupBy(spans, (span) => span.ground)]
    .map(([ground, group]) => {
      const distanceM = sumBy(group, ({ fromM, toM }) => toM - fromM);
      return { ground, distanceM, share: distanceM / spans.at(-1).toM };
    })
    .sort((a, b) => b.distanceM - a.distanceM);
}

/** Unbroken stretches of the line whose steps pass `isIncluded(point)`, each as its points. */
export function findStretches(points, isIncluded) {
  const stretches = [];
  let stretch = null;
  for (let index = 1; index < points.length; index += 1) {
    if (!isIncluded(points[index])) {
      stretch = null;
    } else if (stretch) {
      stretch.push(points[index]);
    } else {
      stretch = [points[index - 1], points[index]];
      stretches.push(stretch);
    }
  }
  return stretches;
}

/** The figures of each day. A route with no day breaks is one day. */
export function splitIntoDays({ waypoints, dayBreaks }, points) {
  const ends = [...dayBreaks.map((index) => waypoints[index]).filter(Boolean), null];
  return ends.map((end, dayIndex) => {
    const firstIndex = ends[dayIndex - 1]?.pointIndex ?? 0;
    const dayPoints = points.slice(firstIndex, end ? end.pointIndex + 1 : points.length);
    const hillIds = findRouteSummits(dayPoints).map(({ hillId }) => hillId);
    return { dayNumber: dayIndex + 1, hillIds, ...measureLine(dayPoints) };
  });
}

/** Names a walk by its first, highest and last hills, which is enough to tell walks apart. */
export function suggestRouteName(hillIds) {
  const hills = hillIds.map(getHill).filter(Boolean);
  const [highest] = [...hills].sort((a, b) => b.heightM - a.heightM);
  const names = highest ? [hills[0], highest, hills.at(-1)].map((hill) => hill.name) : [];
  return joinNames(removeDuplicates(names)).slice(0, MAX_ROUTE_NAME_LENGTH);
}
