const POINTS_PER_CHUNK = 200;

/** Calls `handlePoint(point, index)` for one segment, yielding to the screen on the way. */
export async function visitPoints(points, handlePoint, { timeSlicer }) {
  for (let index = 0; index < points.length; index += 1) {
    if (index % POINTS_PER_CHUNK === 0 && timeSlicer.isYieldDue()) {
      await timeSlicer.yieldToEventLoop();
    }
    handlePoint(points[index], index);
  }
}

export async function filterPoints(points, isIncluded, { timeSlicer }) {
  const includedPoints = [];
  const collectPoint = (point, index) => isIncluded(point, index) && includedPoints.push(point);
  await visitPoints(points, collectPoint, { timeSlicer });
  return includedPoints;
}

/** Feeds a track to a consumer's `addPoint` and `endSegment`. */
export async function forEachPoint(segments, consumer, { timeSlicer }) {
  for (const points of segments) {
    await visitPoints(points, consumer.addPoint, { timeSlicer });
    consumer.endSegment();
  }
}

/** `segments.flat()`, yielding to the screen on the way. */
export async function flattenSegments(segments, { timeSlicer }) {
  const allPoints = [];
  for (const points of segments) {
    await visitPoints(points, (point) => allPoints.push(point), { timeSlicer });
  }
  return allPoints;
}
