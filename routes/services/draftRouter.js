import { createTimeSlicer } from '../../common/async';
import { assembleRoute } from './assembleRoute';
import { createDraft } from './draft';
import { getRoutePoints, reversePoints, STEP_FLAGS } from './routeLine';
import { yieldIfDue } from './timeSlicing';

function listLegs({ type, waypoints, allowsScrambles }) {
  const stops = type === 'loop' ? [...waypoints, waypoints[0]] : waypoints;
  return stops.slice(1).map((to, index) => ({ from: stops[index], to, allowsScrambles }));
}

const getLegKey = ({ from, to, allowsScrambles }) =>
  [from.lat, from.lon, to.lat, to.lon, allowsScrambles].join();

const hasFlags = (line, flagMask) => line.some(({ flags }) => (flags & flagMask) === flagMask);

/** Such a leg is never kept, so that it is routed as soon as its region is downloaded. */
const isStraightLeg = (line) => hasFlags(line, STEP_FLAGS.unmapped | STEP_FLAGS.offPath);

function readStoredLegs(route) {
  const points = getRoutePoints(route);
  const pointIndexes = [...route.waypoints.map(({ pointIndex }) => pointIndex), points.length - 1];
  const legs = listLegs(createDraft(route))
    .map((leg, index) => ({
      leg,
      line: points.slice(pointIndexes[index], pointIndexes[index + 1] + 1),
    }))
    .filter(
      ({ line }) => line.length > 1 && !isStraightLeg(line) && !hasFlags(line, STEP_FLAGS.unrouted),
    );
  return [
    ...legs.map(({ leg, line }) => [
      getLegKey({ ...leg, from: leg.to, to: leg.from }),
      reversePoints(line),
    ]),
    ...legs.map(({ leg, line }) => [getLegKey(leg), line]),
  ];
}

/**
 * Returns `routeDraft(draft, signal)`, which resolves to an unsaved route, or to null with fewer
 * than two waypoints. Legs of `initialRoute` keep their line until one of their ends moves.
 */
export function createDraftRouter({ routing, initialRoute }) {
  const linesByLegKey = new Map(initialRoute.line ? readStoredLegs(initialRoute) : []);

  async function getLine(leg, timeSlicer) {
    const line = linesByLegKey.get(getLegKey(leg)) ?? (await routing.routeLeg(leg, timeSlicer));
    if (isStraightLeg(line)) {
      return line;
    }
    linesByLegKey.set(getLegKey(leg), line);
    // An imported line keeps its course, and gains its ground from a pack downloaded since.
    return hasFlags(line, STEP_FLAGS.unmapped) ? routing.describeTrack(line) : line;
  }

  return async function routeDraft(draft, signal) {
    if (draft.waypoints.length < 2) {
      return null;
    }
    const timeSlicer = createTimeSlicer({ signal });
    const legs = [];
    for (const leg of listLegs(draft)) {
      legs.push(await getLine(leg, timeSlicer));
      await yieldIfDue(timeSlicer);
    }
    return assembleRoute({ ...draft, legs });
  };
}
