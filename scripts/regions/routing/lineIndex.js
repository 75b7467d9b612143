import Flatbush from 'flatbush';
import { getBoundingBox } from '../../../common/geo/distance';

/** Returns `findLines(box)`: the `lines` whose bounding boxes intersect `box`. */
export function createLineFinder(lines, getPoints = (line) => line) {
  if (lines.length === 0) {
    return () => [];
  }
  const index = new Flatbush(lines.length);
  lines.forEach((line) => index.add(...getBoundingBox(getPoints(line))));
  index.finish();
  return (box) => index.search(...box).map((lineIndex) => lines[lineIndex]);
}
