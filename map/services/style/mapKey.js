// The map key, drawn from the style's own colours and symbols. Samples are SVG, 56 by 32.
import { mapColors } from './palette';
import { SYMBOLS } from './symbols';
import { getPathColor, PATH_DASHES } from './wayLayers';

const drawArea = (kind) => `<rect width="56" height="32" fill="${mapColors[kind]}"/>`;
const drawLine = (color, width, attributes = '') =>
  `<path d="M0 16h56" stroke="${color}" stroke-width="${width}" ${attributes}/>`;
const drawRoad = (kind) => drawLine(mapColors.roadCasing, 6) + drawLine(mapColors[kind], 4.4);
const placeSymbol = (name, x, y) =>
  `<g transform="translate(${x} ${y})">${SYMBOLS[name].markup}</g>`;
const drawSymbol = (name) =>
  placeSymbol(name, 28 - SYMBOLS[name].width / 2, 16 - SYMBOLS[name].height / 2);

function drawPath(kind) {
  const dashes = PATH_DASHES[kind].map((length) => length * 2).join(' ');
  return drawLine(getPathColor(kind), 2, `stroke-dasharray="${dashes}"`);
}

function drawPattern(kind, rowTops = [0]) {
  const { width } = SYMBOLS[`pattern-${kind}`];
  const lefts = Array.from({ length: 64 / width }, (_, index) => index * width);
  return rowTops.flatMap((y) => lefts.map((x) => placeSymbol(`pattern-${kind}`, x, y))).join('');
}

/** Each entry: label, sample, note. */
export const KEY_SECTIONS = [
  {
    title: 'Hills',
    entries: [
      ['Remaining', drawSymbol('hill-remaining')],
      ['Bagged', drawSymbol('hill-bagged')],
      ['Other summit', drawSymbol('summit'), 'Height in metres'],
      [
        'Contour',
        drawLine(mapColors.contour, 1),
        'Every 10 m close up, and 25 or 50 m further out',
      ],
      ['Grid line', drawLine(mapColors.grid, 0.7), 'Every kilometre of the British or Irish grid'],
    ],
  },
  {
    title: 'Paths and roads',
    entries: [
      ['Path', drawPath('path')],
      ['Bridleway or cycle path', drawPath('bridleway')],
      ['Scramble or climb', drawPath('scramble'), 'Only where the path has been graded'],
      ['Track', drawPath('track')],
      ['Private', drawPath('private')],
      ['Minor road', drawRoad('lane')],
      ['Secondary road', drawRoad('secondary')],
      ['Main road', drawRoad('primary')],
      ['Railway', drawLine(mapColors.railway, 2.2)],
    ],
  },
  {
    title: 'Ground',
    entries: [
      ['Crag', drawPattern('cliff', [11]), 'The teeth point downhill'],
      ['Very steep or rocky', drawPattern('rock'), 'Slopes over 40°, and bare rock'],
      ['Scree', drawArea('scree') + drawPattern('scree', [0, 16])],
      ['Bog', drawArea('bog') + drawPattern('bog')],
      ['Heather', drawArea('heath') + drawPattern('heath')],
      ['Woodland', drawArea('wood')],
      ['Forestry', drawArea('forestry') + drawPattern('forestry')],
      ['Stream', drawLine(mapColors.stream, 1.6)],
      ['Wall or fence', drawLine(mapColors.wall, 0.9)],
      ['Not downloaded', drawPattern('unmapped', [0, 16])],
    ],
  },
  {
    title: 'Places',
    entries: [
      ['Car park', drawSymbol('parking')],
      ['Campsite', drawSymbol('campsite')],
      ['Hut, bothy or hostel', drawSymbol('hut')],
      ['Shelter', drawSymbol('shelter')],
      ['Pub', drawSymbol('pub')],
    ],
  },
];

export const OVERVIEW_CREDITS = [
  '© OpenStreetMap contributors (ODbL)',
  'Hills from the Database of British and Irish Hills (CC BY 4.0)',
  'Towns from GeoNames (CC BY 4.0)',
  'Counties from Natural Earth',
  'Lettering in Noto Sans (SIL Open Font Licence)',
  'Drawn with MapLibre',
];
