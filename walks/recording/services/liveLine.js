import { thinPoints } from '../../services/thinTrack';

const POINTS_PER_PIECE = 300;

/**
 * Splits a growing track for drawing. `settled` keeps its identity between rare changes, so a fix
 * sends the map only the short `recent` part, however long the walk.
 */
export function createLiveLine() {
  let settled = [];
  let segmentIndex = 0;
  let pointIndex = 0;

  return function updateLiveLine(segments) {
    for (; segmentIndex < segments.length - 1; segmentIndex += 1) {
      settled = [...settled, thinPoints(segments[segmentIndex].slice(pointIndex))];
      pointIndex = 0;
    }
    const points = segments[segmentIndex] ?? [];
    if (points.length - pointIndex > POINTS_PER_PIECE) {
      settled = [...settled, thinPoints(points.slice(pointIndex))];
      pointIndex = points.length - 1;
    }
    return { settled, recent: [points.slice(pointIndex)] };
  };
}
