import { createTextPaint, interpolateByZoom, isKind, matchKind } from './expressions';
import { FONTS } from './fonts';
import { mapColors } from './palette';

const NAME = ['get', 'name'];
const ALONG_LINE = { 'symbol-placement': 'line', 'symbol-spacing': 320, 'text-max-angle': 35 };

export function createLabelLayer({
  sourceLayer,
  font = FONTS.regular,
  size,
  color,
  layout,
  ...layer
}) {
  return {
    ...layer,
    type: 'symbol',
    'source-layer': sourceLayer,
    layout: {
      'text-field': NAME,
      'text-font': font,
      'text-size': size,
      'text-max-width': 8,
      ...layout,
    },
    paint: createTextPaint(color),
  };
}

export const SETTLEMENT_LAYERS = [
  createLabelLayer({
    id: 'villages',
    sourceLayer: 'places',
    filter: isKind('village', 'hamlet'),
    size: interpolateByZoom({
      9: matchKind({ village: 11 }, 10),
      15: matchKind({ village: 16 }, 13.5),
    }),
    color: mapColors.text,
  }),
  createLabelLayer({
    id: 'towns',
    sourceLayer: 'places',
    filter: isKind('town'),
    size: interpolateByZoom({ 4: 10.5, 9: 13, 14: 18 }),
    color: mapColors.text,
    layout: {
      'symbol-sort-key': ['get', 'rank'],
      'text-padding': interpolateByZoom({ 4: 1, 6: 7, 9: 3 }),
      'text-variable-anchor': ['center', 'bottom', 'top', 'right', 'left'],
    },
  }),
];

/** A pack's names and symbols. Where two collide, the later layer wins. */
export const LABEL_LAYERS = [
  createLabelLayer({
    id: 'grid-labels',
    sourceLayer: 'gridLabels',
    minzoom: 13.5,
    size: 9.5,
    color: mapColors.waterText,
    layout: { 'text-anchor': 'bottom-left', 'text-offset': [0.4, -0.2] },
  }),
  createLabelLayer({
    id: 'contour-labels',
    sourceLayer: 'contours',
    minzoom: 11.5,
    filter: ['get', 'isIndex'],
    size: interpolateByZoom({ 12: 9.5, 16: 11.5 }),
    color: mapColors.contourText,
    layout: { ...ALONG_LINE, 'text-field': ['to-string', ['get', 'heightM']], 'text-padding': 10 },
  }),
  ...['paths', 'roads'].map((sourceLayer) =>
    createLabelLayer({
      id: `${sourceLayer}-labels`,
      sourceLayer,
      minzoom: sourceLayer === 'paths' ? 13.5 : 12,
      size: 10.5,
      color: sourceLayer === 'paths' ? mapColors.path : mapColors.mutedText,
      layout: { ...ALONG_LINE, 'text-offset': [0, -0.9] },
    }),
  ),
  createLabelLayer({
    id: 'waterway-labels',
    sourceLayer: 'waterways',
    minzoom: 12,
    font: FONTS.italic,
    size: 11,
    color: mapColors.waterText,
    layout: { ...ALONG_LINE, 'text-offset': [0, -0.7] },
  }),
  createLabelLayer({
    id: 'localities',
    sourceLayer: 'places',
    filter: isKind('locality'),
    font: FONTS.italic,
    size: interpolateByZoom({ 13: 10.5, 16: 13 }),
    color: mapColors.mutedText,
    layout: { 'text-padding': 6 },
  }),
  createLabelLayer({
    id: 'amenities',
    sourceLayer: 'amenities',
    size: 10.5,
    color: mapColors.amenity,
    layout: {
      'icon-image': ['get', 'kind'],
      'icon-size': interpolateByZoom({ 11: 0.7, 14: 1 }),
      'icon-padding': 5,
      'symbol-sort-key': ['get', 'rank'],
      'text-field': ['step', ['zoom'], '', 14, ['to-string', NAME]],
      'text-anchor': 'top',
      'text-offset': [0, 1],
      'text-optional': true,
    },
  }),
  createLabelLayer({
    id: 'lakes',
    sourceLayer: 'places',
    filter: isKind('lake'),
    font: FONTS.italic,
    size: interpolateByZoom({ 9: 10.5, 15: 14 }),
    color: mapColors.waterText,
    layout: { 'symbol-sort-key': ['get', 'rank'] },
  }),
  createLabelLayer({
    id: 'summits',
    sourceLayer: 'summits',
    size: interpolateByZoom({ 10: 10.5, 15: 13 }),
    color: mapColors.text,
    layout: {
      'icon-image': 'summit',
      'symbol-sort-key': ['get', 'rank'],
      'text-field': [
        'format',
        NAME,
        {},
        ['concat', '\n', ['get', 'heightM']],
        { 'font-scale': 0.85 },
      ],
      'text-anchor': 'top',
      'text-offset': [0, 0.45],
    },
  }),
  ...SETTLEMENT_LAYERS,
];
