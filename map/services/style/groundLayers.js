import { BAND_COLOR, interpolateByZoom, isKind, matchKind, matchKindColor } from './expressions';
import { mapColors, SHORE_HEIGHT_M } from './palette';

const GROUND_KINDS = [
  'wood',
  'forestry',
  'scrub',
  'heath',
  'bog',
  'scree',
  'rock',
  'sand',
  'settlement',
];
const SHORE_PAINT = {
  'line-color': mapColors.stream,
  'line-width': interpolateByZoom({ 8: 0.3, 14: 0.9 }),
};
const chooseByIndexContour = (indexValue, otherValue) => [
  'case',
  ['get', 'isIndex'],
  indexValue,
  otherValue,
];

/** A pack's land. The first layer is opaque, so a pack hides whatever it overlaps. */
export const GROUND_LAYERS = [
  {
    id: 'bands',
    type: 'fill',
    'source-layer': 'bands',
    paint: {
      'fill-color': [
        'case',
        ['<', ['get', 'threshold'], SHORE_HEIGHT_M],
        mapColors.water,
        BAND_COLOR,
      ],
      'fill-antialias': false,
    },
  },
  {
    id: 'ground',
    type: 'fill',
    'source-layer': 'ground',
    paint: {
      'fill-color': matchKindColor(GROUND_KINDS),
      'fill-opacity': matchKind({ heath: 0.3, bog: 0.6 }, 0.85),
      'fill-antialias': false,
    },
  },
  {
    id: 'shading',
    type: 'raster',
    paint: { 'raster-opacity': interpolateByZoom({ 11: 1, 15: 0.6 }), 'raster-fade-duration': 0 },
  },
  {
    id: 'ground-patterns',
    type: 'fill',
    'source-layer': 'ground',
    minzoom: 12,
    filter: isKind('bog', 'forestry', 'heath', 'scree', 'rock'),
    paint: {
      'fill-pattern': ['concat', 'pattern-', ['get', 'kind']],
      'fill-opacity': matchKind({ heath: 0.5 }, 0.8),
      'fill-antialias': false,
    },
  },
  {
    id: 'steep',
    type: 'fill',
    'source-layer': 'steep',
    paint: { 'fill-pattern': 'pattern-rock', 'fill-opacity': 0.6, 'fill-antialias': false },
  },
  {
    id: 'contours',
    type: 'line',
    'source-layer': 'contours',
    paint: {
      'line-color': mapColors.contour,
      'line-opacity': interpolateByZoom({ 10: 0.3, 13: 0.6, 15: 0.75 }),
      'line-width': interpolateByZoom({
        10: chooseByIndexContour(0.7, 0.4),
        13: chooseByIndexContour(1.1, 0.45),
        16: chooseByIndexContour(1.7, 0.8),
      }),
    },
  },
  {
    id: 'coast',
    type: 'line',
    'source-layer': 'coast',
    paint: SHORE_PAINT,
  },
  {
    id: 'waterways',
    type: 'line',
    'source-layer': 'waterways',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': mapColors.stream,
      'line-opacity': interpolateByZoom({ 10: 0.6, 13: 1 }),
      'line-width': interpolateByZoom({
        9: matchKind({ river: 0.7 }, 0.3),
        13: matchKind({ river: 2.2 }, 0.9),
        16: matchKind({ river: 5 }, 1.8),
      }),
    },
  },
  {
    id: 'water',
    type: 'fill',
    'source-layer': 'water',
    paint: { 'fill-color': mapColors.water },
  },
  {
    id: 'shores',
    type: 'line',
    'source-layer': 'water',
    paint: SHORE_PAINT,
  },
  {
    id: 'buildings',
    type: 'fill',
    'source-layer': 'buildings',
    paint: { 'fill-color': mapColors.building },
  },
  {
    id: 'barriers',
    type: 'line',
    'source-layer': 'barriers',
    paint: {
      'line-color': mapColors.wall,
      'line-opacity': matchKind({ wall: 0.9 }, 0.45),
      'line-width': interpolateByZoom({ 13: 0.6, 16: 1.3 }),
    },
  },
  {
    id: 'cliffs',
    type: 'line',
    'source-layer': 'cliffs',
    paint: {
      'line-pattern': 'pattern-cliff',
      'line-opacity': 0.8,
      'line-width': interpolateByZoom({ 12: 4, 16: 12 }),
    },
  },
  {
    id: 'grid',
    type: 'line',
    'source-layer': 'grid',
    paint: { 'line-color': mapColors.grid, 'line-opacity': 0.45, 'line-width': 0.7 },
  },
];
