import { isValidPosition } from '../../common/trackFiles/segmentBuilder';
import { isWalkableStep } from './climbTotals';
import { createFixFilter } from './fixFilter';
import { filterPoints, forEachPoint, visitPoints } from './forEachPoint';
import { removeDrives } from './removeDrives';
import { quantisePoint } from './trackCodec';
import { clearInvalidTimes, hasCredibleTimes } from './trackTimes';

function clearField(points, key, options) {
  function clearValue(point) {
    point[key] = null;
  }
  return visitPoints(points, clearValue, options);
}

/** Devices write 0 for a missing height. A real 0 is reached by a slope from the other heights. */
async function areZeroHeightsMissing(points, options) {
  const heightPoints = await filterPoints(points, (point) => point.eleM !== null, options);
  const isJump = (from, to) => (from.eleM === 0) !== (to.eleM === 0) && !isWalkableStep(from, to);
  return (
    heightPoints.every((point) => point.eleM === 0) ||
    heightPoints.some((point, index) => index > 0 && isJump(heightPoints[index - 1], point))
  );
}

async function clearInvalidValues(points, options) {
  await clearInvalidTimes(points, options);
  if (!(await hasCredibleTimes(points, options))) {
    await clearField(points, 't', options);
  }
  const zeroHeightPoints = await filterPoints(points, (point) => point.eleM === 0, options);
  if (zeroHeightPoints.length > 0 && (await areZeroHeightsMissing(points, options))) {
    await clearField(zeroHeightPoints, 'eleM', options);
  }
}

/** Copies the points that have a position, at the stored precision. */
async function normaliseSegments(rawSegments, options) {
  const segments = [];
  for (const rawPoints of rawSegments) {
    const points = [];
    const copyPoint = (point) => isValidPosition(point) && points.push(quantisePoint(point));
    await visitPoints(rawPoints, copyPoint, options);
    await clearInvalidValues(points, options);
    segments.push(points);
  }
  return segments;
}

export const getStartTime = (points) => points.find((point) => point.t !== null)?.t ?? null;
export const getEndTime = (points) => points.findLast((point) => point.t !== null)?.t ?? null;

/** The usable points, in segments of two or more, with the timed segments in time order. */
export async function cleanTrack(rawSegments, { timeSlicer }) {
  const orderedSegments = (await normaliseSegments(rawSegments, { timeSlicer }))
    .map((points) => ({ points, startTime: getStartTime(points) }))
    .sort((a, b) => a.startTime - b.startTime)
    .map(({ points }) => points);
  const segments = [];
  const filter = createFixFilter({
    onAccept(point, startsSegment) {
      if (startsSegment) {
        segments.push([]);
      }
      segments[segments.length - 1].push(point);
    },
  });
  await forEachPoint(orderedSegments, filter, { timeSlicer });
  return (await removeDrives(segments, { timeSlicer })).filter((points) => points.length > 1);
}
