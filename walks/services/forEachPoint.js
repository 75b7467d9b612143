import { splitIntoChunks } from '../../common/arrays';

const POINTS_PER_CHUNK = 500;

/** Feeds a track to a consumer's `addPoint` and `endSegment`, yielding to the screen on the way. */
export async function forEachPoint(segments, consumer, { timeSlicer }) {
  for (const points of segments) {
    for (const chunk of splitIntoChunks(points, POINTS_PER_CHUNK)) {
      chunk.forEach(consumer.addPoint);
      if (timeSlicer.isYieldDue()) {
        await timeSlicer.yieldToEventLoop();
      }
    }
    consumer.endSegment();
  }
}
