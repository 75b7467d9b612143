import { METRES_PER_FOOT } from '../../common/format/units';
import { colors } from '../../common/theme';
import { createTextPaint, interpolateByZoom } from '../../map/services/style/expressions';
import { FONTS } from '../../map/services/style/fonts';
import { mapColors } from '../../map/services/style/palette';

const MIN_LABEL_ZOOM = 9.5;
const chooseByBagged = (baggedValue, remainingValue) => [
  'case',
  ['==', ['get', 'isBagged'], true],
  baggedValue,
  remainingValue,
];
// Best-known hills get a symbol first. The rest are dots until the zoom leaves room for them.
const SYMBOL_TIERS = [
  { minRank: 800, minZoom: 8 },
  { minRank: 2500, minZoom: 9 },
  { minRank: 7000, minZoom: 10 },
];
const SYMBOL_STOPS = SYMBOL_TIERS.flatMap(({ minRank, minZoom }) => [minRank, minZoom]);
const HAS_SYMBOL = ['>=', ['zoom'], ['step', ['get', 'rank'], 0, ...SYMBOL_STOPS]];
const ICON_LAYOUT = {
  'icon-image': chooseByBagged('hill-bagged', 'hill-remaining'),
  'icon-allow-overlap': true,
  'icon-padding': 0,
};
const TEXT_PAINT = createTextPaint(mapColors.text, 1.6);

function createLabelLayout(heightUnit) {
  const height = ['round', ['/', ['get', 'heightM'], heightUnit === 'ft' ? METRES_PER_FOOT : 1]];
  return {
    'text-field': [
      'step',
      ['zoom'],
      ['get', 'name'],
      11,
      ['concat', ['get', 'name'], '\n', ['to-string', height], `\u00a0${heightUnit}`],
    ],
    'text-font': FONTS.bold,
    'text-size': interpolateByZoom({ [MIN_LABEL_ZOOM]: 10.5, 14: 13.5 }),
    'text-max-width': 9,
    'text-line-height': 1.15,
  };
}

export const createHillStyleLayers = (heightUnit) => [
  {
    type: 'circle',
    filter: ['!', HAS_SYMBOL],
    paint: {
      'circle-radius': interpolateByZoom({ 4: 0.7, 10: 2.6 }),
      'circle-color': chooseByBagged(mapColors.bagged, mapColors.remaining),
      'circle-opacity': 0.75,
    },
  },
  {
    type: 'symbol',
    minzoom: MIN_LABEL_ZOOM,
    filter: HAS_SYMBOL,
    layout: {
      ...createLabelLayout(heightUnit),
      'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      // Clear of the hill's own symbol, or the name would collide with it.
      'text-radial-offset': 1.3,
      'text-padding': 1,
      'symbol-sort-key': ['get', 'rank'],
    },
    paint: TEXT_PAINT,
  },
  {
    type: 'symbol',
    filter: HAS_SYMBOL,
    layout: {
      ...ICON_LAYOUT, // Far out, symbols are small enough to lie over the names of cities.
      'icon-ignore-placement': ['step', ['zoom'], true, 6, false],
      'icon-size': interpolateByZoom({ 4: 0.3, 8: 0.55, 13: 0.95 }),
    },
  },
];

export const createSelectionStyleLayers = (heightUnit) => [
  {
    type: 'circle',
    paint: {
      'circle-radius': 17,
      'circle-color': colors.overlay,
      'circle-stroke-color': colors.primary,
      'circle-stroke-width': 3,
    },
  },
  {
    type: 'symbol',
    layout: {
      ...ICON_LAYOUT,
      ...createLabelLayout(heightUnit),
      // Wide enough to collide with the hill's ordinary label, which is then left out.
      'icon-padding': 16,
      'text-size': 13.5,
      'text-anchor': 'top',
      'text-offset': [0, 1.6],
      'text-padding': 6,
    },
    paint: TEXT_PAINT,
  },
];
