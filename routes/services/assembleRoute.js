import { UserFacingError } from '../../common/errors';
import {
  encodeRouteLine,
  joinLines,
  MAX_ROUTE_POINT_COUNT,
  MAX_SEGMENT_COUNT,
  reversePoints,
} from './routeLine';
import { findRouteSummits } from './routeSummary';
import { measureLine } from './timing';

export const MAX_ROUTE_DISTANCE_M = 600_000;

export function createTooLongError() {
  return new UserFacingError('That route is too long. Split it into shorter stages.');
}

/**
 * A Route's fields, without its id, name and date, from waypoints and the legs between them. A
 * loop's last leg returns to the start. A waypoint with `endsDay` is a day break.
 */
export function assembleRoute({ type, waypoints, legs }) {
  const outward = joinLines(legs);
  const points = type === 'outAndBack' ? joinLines([outward, reversePoints(outward)]) : outward;
  const line = encodeRouteLine(points);
  if (points.length > MAX_ROUTE_POINT_COUNT || line.segments.length > MAX_SEGMENT_COUNT) {
    throw createTooLongError();
  }
  const { distanceM, ascentM, estMinutes } = measureLine(points);
  const isDayBreak = (index) =>
    type === 'multiDay' && waypoints[index].endsDay && index > 0 && index < waypoints.length - 1;
  let pointIndex = 0;
  return {
    type,
    waypoints: waypoints.map(({ lat, lon, name = '' }, index) => {
      pointIndex += index > 0 ? legs[index - 1].length - 1 : 0;
      return { lat, lon, name, pointIndex };
    }),
    dayBreaks: [...waypoints.keys()].filter(isDayBreak),
    distanceM,
    ascentM,
    estMinutes,
    hillIds: findRouteSummits(outward).map(({ hillId }) => hillId),
    line,
  };
}
