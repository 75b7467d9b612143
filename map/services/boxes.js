// A box is `[west, south, east, north]` in degrees.

export function isPointInBox({ lat, lon }, box) {
  return lon >= box[0] && lon <= box[2] && lat >= box[1] && lat <= box[3];
}

export const isPointInAnyBox = (point, boxes) => boxes.some((box) => isPointInBox(point, box));

export function doBoxesIntersect(first, second) {
  return (
    first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3]
  );
}

export function mergeBoxes(boxes) {
  const listEdges = (index) => boxes.map((box) => box[index]);
  return [
    Math.min(...listEdges(0)),
    Math.min(...listEdges(1)),
    Math.max(...listEdges(2)),
    Math.max(...listEdges(3)),
  ];
}

export function toBoxRing([west, south, east, north]) {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}
