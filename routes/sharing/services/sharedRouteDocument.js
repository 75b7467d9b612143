import * as v from 'valibot';
import { UserFacingError } from '../../../common/errors';
import { isValidPosition } from '../../../common/trackFiles/segmentBuilder';
import { getRoutePoints, MAX_ROUTE_POINT_COUNT } from '../../services/routeLine';
import { measureLine } from '../../services/timing';
import { cachedSharedRoutes } from './collections';

const MAX_LENGTH_M = 1_000_000;

const documentSchema = v.omit(cachedSharedRoutes.schema, ['distanceM', 'ascentM', 'estMinutes']);

/** The public copy of a route. A waypoint loses its name and moves onto the line that was shown. */
export function buildSharedRouteDocument(route, { authorName, now }) {
  if (route.distanceM > MAX_LENGTH_M) {
    throw new UserFacingError('A route of over 1,000 km cannot be published. Split it into parts.');
  }
  const { name, type, dayBreaks, hillIds, line } = route;
  const points = getRoutePoints(route);
  const waypoints = route.waypoints.map(({ pointIndex }) => {
    const { lat, lon } = points[pointIndex];
    return { lat, lon, pointIndex };
  });
  return { authorName, name, type, createdAt: now, waypoints, dayBreaks, hillIds, line };
}

const hasValidGeometry = ({ waypoints, dayBreaks }, points) =>
  points.length >= 2 &&
  points.length <= MAX_ROUTE_POINT_COUNT &&
  points.every(isValidPosition) &&
  waypoints.every(({ pointIndex }) => pointIndex < points.length) &&
  dayBreaks.every((index) => index < waypoints.length);

/**
 * A record for `cachedSharedRoutes`, or null if the document is missing or malformed. Rules cannot
 * decode a line, so it is checked and measured here.
 */
export function parseSharedRouteDocument({ id, data }) {
  const { success, output: route } = v.safeParse(documentSchema, { ...data, id });
  if (!success || !hasValidGeometry(route, getRoutePoints(route))) {
    return null;
  }
  const { distanceM, ascentM, estMinutes } = measureLine(getRoutePoints(route));
  return distanceM > 0 && distanceM <= MAX_LENGTH_M
    ? { ...route, distanceM, ascentM, estMinutes }
    : null;
}
