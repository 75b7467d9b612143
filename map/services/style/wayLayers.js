import { interpolateByZoom, isKind, matchKind, matchKindColor } from './expressions';
import { mapColors } from './palette';

const ROAD_WEIGHTS = { motorway: 1.3, primary: 1.15, secondary: 1, lane: 0.75, street: 0.45 };
const ROAD_WEIGHT = matchKind(ROAD_WEIGHTS, 0);
const ROAD_LAYOUT = { 'line-cap': 'round', 'line-join': 'round', 'line-sort-key': ROAD_WEIGHT };
const PATH_WIDTH = interpolateByZoom({ 10: 0.7, 13: 1.8, 16: 3 });

/** In line widths. Phones cannot vary dashes by feature, so each kind has its own layer. */
export const PATH_DASHES = {
  private: [2, 1.5],
  track: [6, 1.2],
  bridleway: [5, 1.6],
  path: [2.4, 1.3],
  scramble: [1, 1.2],
};
export const getPathColor = (kind) => mapColors[kind] ?? mapColors.path;

function getRoadWidth(casingPx) {
  const getWidth = (fillPx, casingShare) => [
    '+',
    ['*', ROAD_WEIGHT, fillPx],
    casingPx * casingShare,
  ];
  return interpolateByZoom({
    8: getWidth(1.1, 0),
    11: getWidth(2.2, 0.7),
    13: getWidth(3.6, 1),
    17: getWidth(14, 1.5),
  });
}

export const WAY_LAYERS = [
  {
    id: 'path-casings',
    type: 'line',
    'source-layer': 'paths',
    minzoom: 12,
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': mapColors.halo,
      'line-opacity': 0.75,
      'line-width': interpolateByZoom({ 12: 2.2, 16: 5.5 }),
    },
  },
  ...Object.entries(PATH_DASHES).map(([kind, dashes]) => ({
    id: `paths-${kind}`,
    type: 'line',
    'source-layer': 'paths',
    filter: isKind(kind),
    layout: { 'line-join': 'round' },
    paint: { 'line-color': getPathColor(kind), 'line-width': PATH_WIDTH, 'line-dasharray': dashes },
  })),
  {
    id: 'railways',
    type: 'line',
    'source-layer': 'railways',
    paint: {
      'line-color': mapColors.railway,
      'line-width': interpolateByZoom({ 9: 0.6, 16: 2.6 }),
    },
  },
  {
    id: 'road-casings',
    type: 'line',
    'source-layer': 'roads',
    minzoom: 9,
    layout: ROAD_LAYOUT,
    paint: { 'line-color': mapColors.roadCasing, 'line-width': getRoadWidth(1.4) },
  },
  {
    id: 'roads',
    type: 'line',
    'source-layer': 'roads',
    layout: ROAD_LAYOUT,
    paint: {
      'line-color': matchKindColor(Object.keys(ROAD_WEIGHTS)),
      'line-width': getRoadWidth(0),
    },
  },
];
