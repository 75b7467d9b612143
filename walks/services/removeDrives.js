import { sumBy } from '../../common/arrays';
import { MINUTE_MS } from '../../common/format/dates';
import { getDistanceM } from '../../common/geo/distance';

const WINDOW_MS = 30_000;
const MIN_WALKING_SPEED_MPS = 0.3;
const MAX_WALKING_SPEED_MPS = 3;
const MIN_VEHICLE_SPEED_MPS = 4;
const MIN_VEHICLE_TOP_SPEED_MPS = 15;
const MIN_WALKING_MS = 15 * MINUTE_MS;
const MAX_DRIVING_TO_WALKING_RATIO = 4;
// A shorter stop beside a drive is a junction or a car park.
const MIN_STOP_MS = 3 * MINUTE_MS;

/** Consecutive index ranges that each last at least WINDOW_MS, with their straight-line speed. */
function listWindows(points) {
  const windows = [];
  let startIndex = points.findIndex((point) => point.t !== null);
  for (let endIndex = startIndex + 1; startIndex >= 0 && endIndex < points.length; endIndex += 1) {
    const durationMs = points[endIndex].t - points[startIndex].t;
    if (durationMs >= WINDOW_MS) {
      const speedMps = (getDistanceM(points[startIndex], points[endIndex]) * 1000) / durationMs;
      windows.push({ startIndex, endIndex, durationMs, speedMps });
      startIndex = endIndex;
    }
  }
  return windows;
}

/** Joins adjacent fast windows, and keeps the ranges that reach a speed beyond a bicycle's. */
function findDrives(windows) {
  const ranges = [];
  for (const fastWindow of windows.filter(({ speedMps }) => speedMps > MIN_VEHICLE_SPEED_MPS)) {
    const range = ranges.at(-1);
    if (range?.endIndex === fastWindow.startIndex) {
      range.endIndex = fastWindow.endIndex;
      range.durationMs += fastWindow.durationMs;
      range.speedMps = Math.max(range.speedMps, fastWindow.speedMps);
    } else {
      ranges.push({ ...fastWindow });
    }
  }
  return ranges.filter(({ speedMps }) => speedMps > MIN_VEHICLE_TOP_SPEED_MPS);
}

const isWalking = ({ speedMps }) =>
  speedMps >= MIN_WALKING_SPEED_MPS && speedMps <= MAX_WALKING_SPEED_MPS;

const sumDurationsMs = (ranges) => sumBy(ranges, (range) => range.durationMs);

function splitAroundDrives(points, drives) {
  if (drives.length === 0) {
    return [points];
  }
  return [0, ...drives.map((drive) => drive.endIndex)]
    .map((startIndex, index) =>
      points.slice(startIndex, (drives[index]?.startIndex ?? points.length) + 1),
    )
    .filter((part) => sumDurationsMs(listWindows(part)) >= MIN_STOP_MS);
}

/** Cuts travel by vehicle out of a walk. A track that is not a walk is returned whole. */
export function removeDrives(segments) {
  const windowLists = segments.map(listWindows);
  const driveLists = windowLists.map(findDrives);
  const walkingMs = sumDurationsMs(windowLists.flat().filter(isWalking));
  const isWalk =
    walkingMs >= MIN_WALKING_MS &&
    sumDurationsMs(driveLists.flat()) <= walkingMs * MAX_DRIVING_TO_WALKING_RATIO;
  return isWalk
    ? segments.flatMap((points, index) => splitAroundDrives(points, driveLists[index]))
    : segments;
}
