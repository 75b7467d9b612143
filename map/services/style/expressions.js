import { BAND_COLORS, BAND_HEIGHTS_M, mapColors } from './palette';

/** Interpolates between `{ [zoom]: value }` stops. */
export function interpolateByZoom(valuesByZoom) {
  const stops = Object.entries(valuesByZoom)
    .map(([zoom, value]) => [Number(zoom), value])
    .sort((a, b) => a[0] - b[0]);
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}

export const matchKind = (valuesByKind, fallback) => [
  'match',
  ['get', 'kind'],
  ...Object.entries(valuesByKind).flat(),
  fallback,
];

export const isKind = (...kinds) => ['match', ['get', 'kind'], kinds, true, false];

/** Colours each of `kinds` by the palette entry of the same name. */
export const matchKindColor = (kinds) =>
  matchKind(Object.fromEntries(kinds.map((kind) => [kind, mapColors[kind]])), mapColors.land);

export const BAND_COLOR = [
  'step',
  ['get', 'threshold'],
  ...BAND_COLORS.flatMap((color, index) => [BAND_HEIGHTS_M[index], color]).slice(1),
];

export const createTextPaint = (color, haloWidth = 1.4) => ({
  'text-color': color,
  'text-halo-color': mapColors.halo,
  'text-halo-width': haloWidth,
});
