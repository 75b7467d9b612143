import { sumBy } from '../../common/arrays';
import { MINUTE_MS } from '../../common/format/dates';
import { getDistanceM } from '../../common/geo/distance';
import { visitPoints } from './forEachPoint';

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
async function listWindows(points, options) {
  const windows = [];
  let startIndex = null;
  function addPoint(point, endIndex) {
    if (point.t === null) {
      return;
    }
    startIndex ??= endIndex;
    const durationMs = point.t - points[startIndex].t;
    if (durationMs >= WINDOW_MS) {
      const speedMps = (getDistanceM(points[startIndex], point) * 1000) / durationMs;
      windows.push({ startIndex, endIndex, durationMs, speedMps });
      startIndex = endIndex;
    }
  }
  await visitPoints(points, addPoint, options);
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

async function splitAroundDrives(points, drives, options) {
  if (drives.length === 0) {
    return [points];
  }
  const parts = [];
  for (const [index, startIndex] of [0, ...drives.map((drive) => drive.endIndex)].entries()) {
    const part = points.slice(startIndex, (drives[index]?.startIndex ?? points.length) + 1);
    if (sumDurationsMs(await listWindows(part, options)) >= MIN_STOP_MS) {
      parts.push(part);
    }
  }
  return parts;
}

/** Cuts travel by vehicle out of a walk. A track that is not a walk is returned whole. */
export async function removeDrives(segments, options) {
  const windowLists = [];
  for (const points of segments) {
    windowLists.push(await listWindows(points, options));
  }
  const driveLists = windowLists.map(findDrives);
  const walkingMs = sumDurationsMs(windowLists.flat().filter(isWalking));
  const isWalk =
    walkingMs >= MIN_WALKING_MS &&
    sumDurationsMs(driveLists.flat()) <= walkingMs * MAX_DRIVING_TO_WALKING_RATIO;
  if (!isWalk) {
    return segments;
  }
  const walkedSegments = [];
  for (const [index, points] of segments.entries()) {
    walkedSegments.push(...(await splitAroundDrives(points, driveLists[index], options)));
  }
  return walkedSegments;
}
