import { removeDuplicates } from '../../common/arrays';
import { UserFacingError } from '../../common/errors';
import { getDistanceM } from '../../common/geo/distance';
import { runInSlices } from '../../common/steps';
import { readTrackFile } from '../../common/trackFiles/readTrackFile';
import { writeGpxInSteps } from '../../common/trackFiles/writeGpx';
import { getHill } from '../../hills/services/hillTable';
import { assembleRoute, createTooLongError, MAX_ROUTE_DISTANCE_M } from './assembleRoute';
import { MAX_ROUTE_NAME_LENGTH, MAX_WAYPOINT_COUNT } from './collections';
import { getRoutePoints, MAX_ROUTE_POINT_COUNT } from './routeLine';
import { findRouteSummits } from './routeSummary';
import { measureLine } from './timing';
import { thinTrack } from './trackLine';

const MAX_SEGMENT_GAP_M = 1000;
const MIN_EXTENT_M = 10;
const MAX_LOOP_GAP_M = 100;
const MIN_LOOP_DISTANCE_M = 1000;

function joinSegments(segments) {
  const hasGap = (points, index) =>
    index > 0 && getDistanceM(segments[index - 1].at(-1), points[0]) > MAX_SEGMENT_GAP_M;
  if (segments.some(hasGap)) {
    throw new UserFacingError(
      'This file holds several lines that do not join up. Save each one as a file of its own.',
    );
  }
  const points = segments.flat();
  if (!points.some((point) => getDistanceM(points[0], point) >= MIN_EXTENT_M)) {
    throw new UserFacingError('This file has no line to follow. It marks only one place.');
  }
  return points;
}

/** Waypoints go on the ends and the summits, so that editing one part leaves the rest alone. */
function splitAtSummits(points, type) {
  const lastIndex = points.length - 1;
  const summits = findRouteSummits(points).slice(0, MAX_WAYPOINT_COUNT - 2);
  const namesByIndex = new Map([
    [0, ''],
    ...summits.map(({ hillId, pointIndex }) => [pointIndex, getHill(hillId).name]),
  ]);
  // A loop needs a second waypoint even if it crosses no summit.
  const middleIndexes = namesByIndex.size < 3 && type === 'loop' ? [Math.floor(lastIndex / 2)] : [];
  const indexes = removeDuplicates([...namesByIndex.keys(), ...middleIndexes, lastIndex]).sort(
    (a, b) => a - b,
  );
  const waypoints = indexes.map((index) => ({ ...points[index], name: namesByIndex.get(index) }));
  return {
    waypoints: type === 'loop' ? waypoints.slice(0, -1) : waypoints,
    legs: indexes.slice(1).map((end, index) => points.slice(indexes[index], end + 1)),
  };
}

/** An unsaved route, with a name, that follows the line in a GPX, TCX, FIT or KML file. */
export async function readRouteFile(routing, pickedFile) {
  const { name, segments } = await readTrackFile(pickedFile);
  const track = thinTrack(joinSegments(segments));
  const { distanceM } = measureLine(track);
  if (distanceM > MAX_ROUTE_DISTANCE_M || track.length > MAX_ROUTE_POINT_COUNT) {
    throw createTooLongError();
  }
  const points = await routing.describeTrack(track);
  const isLoop =
    distanceM >= MIN_LOOP_DISTANCE_M && getDistanceM(track[0], track.at(-1)) <= MAX_LOOP_GAP_M;
  const type = isLoop ? 'loop' : 'oneWay';
  const fileName = pickedFile.name.replace(/\.\w+(\.gz)?$/, '').trim();
  return {
    ...assembleRoute({ type, ...splitAtSummits(points, type) }),
    name: (name?.trim() || fileName || 'Imported route').slice(0, MAX_ROUTE_NAME_LENGTH),
  };
}

/** Passes the route as GPX to `append(text)`, piece by piece. */
export function writeRouteGpx(route, append) {
  const points = getRoutePoints(route);
  const track = {
    name: route.name,
    segments: [points],
    waypoints: route.waypoints.flatMap(({ name, pointIndex }, index) => {
      const dayIndex = route.dayBreaks.indexOf(index);
      const label = dayIndex >= 0 ? `End of day ${dayIndex + 1}` : name;
      return label ? [{ ...points[pointIndex], name: label }] : [];
    }),
  };
  return runInSlices(writeGpxInSteps(track, append));
}
