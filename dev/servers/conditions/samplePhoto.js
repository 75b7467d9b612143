import { encode } from 'fast-png';

const WIDTH = 640;
const HEIGHT = 480;
// Sky first, then each ridge from the farthest to the nearest.
const WINTER_COLORS = [
  [150, 178, 208],
  [236, 241, 247],
  [198, 210, 226],
  [112, 124, 140],
];
const SUMMER_COLORS = [
  [188, 200, 210],
  [126, 144, 150],
  [92, 118, 88],
  [70, 104, 132],
];

function getRidgeY(ridgeIndex, x) {
  const phase = x / (70 + 30 * ridgeIndex) + 2 * ridgeIndex;
  return (
    150 +
    115 * ridgeIndex +
    (45 - 15 * ridgeIndex) * (Math.sin(phase) + 0.3 * Math.sin(3.1 * phase))
  );
}

/** A PNG of three ridges, in place of a photograph. */
export function drawSamplePhoto({ hasSnow }) {
  const layerColors = hasSnow ? WINTER_COLORS : SUMMER_COLORS;
  const data = new Uint8Array(WIDTH * HEIGHT * 3);
  for (let x = 0; x < WIDTH; x += 1) {
    const ridgeYs = [0, 1, 2].map((ridgeIndex) => getRidgeY(ridgeIndex, x));
    for (let y = 0; y < HEIGHT; y += 1) {
      data.set(
        layerColors[ridgeYs.findLastIndex((ridgeY) => y >= ridgeY) + 1],
        (y * WIDTH + x) * 3,
      );
    }
  }
  return encode({ width: WIDTH, height: HEIGHT, channels: 3, data });
}
