// SVG for the map's symbols and patterns. `npm run overview` renders it into the sprite sheet, and
// the map key draws it directly. Pattern sides are powers of two, so that they tile.
import { mapColors } from './palette';

const WHITE = '#FFFFFF';

const createSymbol = (markup, width = 16, height = width) => ({ markup, width, height });
const drawShape = (path, color) => `<path d="${path}" fill="${color}" fill-rule="evenodd"/>`;
const drawLine = (path, color, width) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const PICTOGRAMS = {
  parking: drawLine('M5.8 12.5v-9h2.9a2.6 2.6 0 0 1 0 5.2H5.8', WHITE, 1.9),
  tent: drawShape('M8 2.8l6 10H2zM8 8.2l-2 4.6h4z', WHITE),
  hut: drawShape('M8 2.5l6 5.3h-1.7V13H3.7V7.8H2zM6.8 9v4h2.4V9z', WHITE),
  shelter: drawLine('M3 7.5l5-4 5 4M4.8 7v5.5M11.2 7v5.5', WHITE, 1.6),
  pub: drawShape('M4.4 3h7.2l-1 10H5.4zM5.7 4.1l.2 1.6h4.2l.2-1.6z', WHITE),
  snow: drawLine(
    'M8 2v12M2.8 5l10.4 6M13.2 5L2.8 11M6.4 2.8L8 4.4l1.6-1.6M6.4 13.2L8 11.6l1.6 1.6',
    WHITE,
    1.4,
  ),
  water: drawShape(
    'M8 1.8c2.6 3.2 4.3 5.5 4.3 7.9a4.3 4.3 0 0 1-8.6 0C3.7 7.3 5.4 5 8 1.8z',
    WHITE,
  ),
  bridge: drawShape('M1.5 4.5h13V12h-2.8a3.7 4.4 0 0 0-7.4 0H1.5z', WHITE),
  closed: drawLine('M4 4l8 8M12 4l-8 8', WHITE, 2.4),
  warning: drawLine('M8 3v6M8 12.8v.1', WHITE, 2.4),
  flag: drawShape('M4 2h1.5v.8H13l-2 3 2 3H5.5V14H4z', WHITE),
  walker:
    drawLine('M8.6 2.6v.1', WHITE, 2.8) +
    drawLine(
      'M8.2 5.5l-.7 4L5.2 14M7.5 9.5l2.3 1.8.4 2.7M5 8l1-1.9 2.2-.6 1.3 2 1.9.8',
      WHITE,
      1.5,
    ),
  ghost: drawShape(
    'M3 14V7a5 5 0 0 1 10 0v7l-2.5-1.8L8 14l-2.5-1.8zM5.4 6v2.2H7V6zM9 6v2.2h1.6V6z',
    WHITE,
  ),
};

const createBadge = (pictogram, color) =>
  createSymbol(
    `<rect x="0.5" y="0.5" width="17" height="17" rx="4" fill="${color}" stroke="${WHITE}"/><g transform="translate(1 1)">${pictogram}</g>`,
    18,
  );

const TRIANGLE = 'M12 3.5l9 16H3z';
const drawTuft = (x, y) =>
  drawLine(`M${x} ${y}h8m-4-1.5v-3m-2 3l-1-2m5 2l1-2`, mapColors.stream, 0.8);
const drawConifer = (x, y) =>
  drawLine(`M${x} ${y}v-8m-2 3l2-3 2 3m-5 3l3-3.5 3 3.5`, '#5E9A5C', 0.8);

export const SYMBOLS = {
  'hill-remaining': createSymbol(
    drawLine(TRIANGLE, WHITE, 3.5) + drawShape(TRIANGLE, mapColors.remaining),
    24,
  ),
  'hill-bagged': createSymbol(
    `<circle cx="12" cy="12" r="9" fill="${mapColors.bagged}" stroke="${WHITE}" stroke-width="1.8"/>` +
      drawLine('M8 12.3l2.8 2.8L16 9.5', WHITE, 2.2),
    24,
  ),
  summit: createSymbol(drawShape('M5 1.5l4 7H1z', mapColors.crag), 10),

  parking: createBadge(PICTOGRAMS.parking, mapColors.amenity),
  campsite: createBadge(PICTOGRAMS.tent, '#2F7D6B'),
  hut: createBadge(PICTOGRAMS.hut, mapColors.track),
  shelter: createBadge(PICTOGRAMS.shelter, mapColors.track),
  pub: createBadge(PICTOGRAMS.pub, mapColors.contourText),

  'pattern-unmapped': createSymbol(drawLine('M-1 9l10-10M7 17L17 7', '#D5DDC2', 1)),
  'pattern-bog': createSymbol(drawTuft(3, 11) + drawTuft(19, 27), 32),
  'pattern-forestry': createSymbol(drawConifer(8, 12) + drawConifer(24, 28), 32),
  'pattern-heath': createSymbol(
    drawLine('M5 10V8.5M8 9V7M11 10V8.5M21 26v-1.5M24 25v-2M27 26v-1.5', '#96628C', 0.9),
    32,
  ),
  'pattern-scree': createSymbol(
    drawLine('M2 3h.1M10 2h.1M7 8h.1M14 10h.1M3 13h.1', mapColors.wall, 1.3) +
      drawLine('M6 4h.1M13 6h.1M2 8h.1M10 13h.1', mapColors.wall, 0.8),
  ),
  'pattern-rock': createSymbol(
    drawLine(
      'M2 5l2-2.5 3 .5M4 2.5l.5 3M13 9l3-2 2.5 1.5M16 7v3M24 3l3-1 2 2.5M27 2l-.5 3M4 17l2.5-2.5 3 .5M6.5 14.5l.5 3M22 17l2-2.5 3.5 .5M24 14.5l.5 3M13 23l3-1.5 2 2M16 21.5l-.3 3M3 28l3-1.5 2 1.5M6 26.5v3M23 29l2.5-2.5 3 1M25.5 26.5l.3 3',
      mapColors.crag,
      0.8,
    ),
    32,
  ),
  // The teeth point right of the line's direction, which is downhill in OpenStreetMap.
  'pattern-cliff': createSymbol(drawShape('M0 3.4h4v1.1h-.9L2 8 .9 4.5H0z', mapColors.crag), 4, 8),

  ...Object.fromEntries(
    Object.entries(PICTOGRAMS).map(([name, markup]) => [`pin-${name}`, createSymbol(markup)]),
  ),
};
