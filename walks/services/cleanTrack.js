import { isValidPosition } from '../../common/trackFiles/segmentBuilder';
import { isWalkableStep } from './climbTotals';
import { createFixFilter } from './fixFilter';
import { forEachPoint } from './forEachPoint';
import { removeDrives } from './removeDrives';
import { quantisePoint } from './trackCodec';
import { clearInvalidTimes, hasCredibleTimes } from './trackTimes';

function clearField(points, key) {
  points.forEach((point) => {
    point[key] = null;
  });
}

/** Devices write 0 for a missing height. A real 0 is reached by a slope from the other heights. */
function areZeroHeightsMissing(points) {
  const heightPoints = points.filter((point) => point.eleM !== null);
  const isJump = (from, to) => (from.eleM === 0) !== (to.eleM === 0) && !isWalkableStep(from, to);
  return (
    heightPoints.every((point) => point.eleM === 0) ||
    heightPoints.some((point, index) => index > 0 && isJump(heightPoints[index - 1], point))
  );
}

function clearInvalidValues(points) {
  clearInvalidTimes(points);
  if (!hasCredibleTimes(points)) {
    clearField(points, 't');
  }
  const zeroHeightPoints = points.filter((point) => point.eleM === 0);
  if (zeroHeightPoints.length > 0 && areZeroHeightsMissing(points)) {
    clearField(zeroHeightPoints, 'eleM');
  }
}

/** Copies the points that have a position, at the stored precision. */
async function normaliseSegments(rawSegments, { timeSlicer }) {
  const segments = [];
  let points = [];
  const collector = {
    addPoint: (point) => isValidPosition(point) && points.push(quantisePoint(point)),
    endSegment() {
      clearInvalidValues(points);
      segments.push(points);
      points = [];
    },
  };
  await forEachPoint(rawSegments, collector, { timeSlicer });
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
  return removeDrives(segments).filter((points) => points.length > 1);
}
