import { toBoxRing } from '../boxes';
import { BAND_COLOR, interpolateByZoom } from './expressions';
import { createLabelLayer, SETTLEMENT_LAYERS } from './labelLayers';
import { mapColors } from './palette';
import { OVERVIEW_RELIEF_END_ZOOM, PACK_MIN_ZOOM, PLACEHOLDER_MIN_ZOOM } from './zooms';

const RELIEF_OPACITY = interpolateByZoom({
  [OVERVIEW_RELIEF_END_ZOOM - 1]: 1,
  [OVERVIEW_RELIEF_END_ZOOM]: 0,
});

const createFillLayer = (name, color) => ({
  id: name,
  type: 'fill',
  'source-layer': name,
  paint: { 'fill-color': color },
});

/** Drawn under the packs. */
export const OVERVIEW_LAYERS = [
  createFillLayer('land', mapColors.land),
  {
    ...createFillLayer('bands'),
    maxzoom: OVERVIEW_RELIEF_END_ZOOM,
    paint: { 'fill-color': BAND_COLOR, 'fill-opacity': RELIEF_OPACITY, 'fill-antialias': false },
  },
  {
    id: 'shading',
    type: 'raster',
    maxzoom: OVERVIEW_RELIEF_END_ZOOM,
    paint: {
      'raster-opacity': interpolateByZoom({
        6: 1,
        [OVERVIEW_RELIEF_END_ZOOM - 1]: 0.55,
        [OVERVIEW_RELIEF_END_ZOOM]: 0,
      }),
      'raster-fade-duration': 0,
    },
  },
  {
    id: 'placeholder',
    type: 'fill',
    'source-layer': 'land',
    minzoom: PLACEHOLDER_MIN_ZOOM,
    paint: { 'fill-pattern': 'pattern-unmapped', 'fill-antialias': false },
  },
  createFillLayer('water', mapColors.water),
  {
    id: 'borders',
    type: 'line',
    'source-layer': 'borders',
    maxzoom: 11,
    paint: { 'line-color': mapColors.border, 'line-width': 0.8, 'line-dasharray': [5, 2, 1, 2] },
  },
  createFillLayer('sea', mapColors.water),
  createFillLayer('abroad', mapColors.abroad),
  {
    id: 'coast',
    type: 'line',
    'source-layer': 'coast',
    layout: { 'line-join': 'round' },
    paint: { 'line-color': mapColors.shore, 'line-width': interpolateByZoom({ 4: 0.5, 12: 1.1 }) },
  },
];

const NAME_LAYERS = [
  createLabelLayer({
    id: 'counties',
    sourceLayer: 'counties',
    maxzoom: 10,
    size: 10,
    color: mapColors.borderText,
    layout: { 'text-transform': 'uppercase', 'text-letter-spacing': 0.12, 'text-padding': 10 },
  }),
  ...SETTLEMENT_LAYERS,
];

/** The overview's names, left out wherever a pack with its own names is showing. */
export function createOverviewLabelLayers(coverage) {
  if (coverage.length === 0) {
    return NAME_LAYERS;
  }
  const outline = { type: 'MultiPolygon', coordinates: coverage.map((box) => [toBoxRing(box)]) };
  const isUnmapped = ['any', ['<', ['zoom'], PACK_MIN_ZOOM], ['!', ['within', outline]]];
  return NAME_LAYERS.map((layer) => ({
    ...layer,
    filter: ['all', layer.filter ?? true, isUnmapped],
  }));
}
