import { useMemo } from 'react';
import { colors } from '../../common/theme';
import { createFeatureCollection, createPointFeature } from '../services/geoJson';
import { getMetresPerPixel } from '../services/mercator';
import { mapColors } from '../services/style/palette';
import { MAX_ZOOM } from '../services/style/zooms';
import OverlayLayer from './OverlayLayer';

const ACCURACY_RADIUS = [
  'interpolate',
  ['exponential', 2],
  ['zoom'],
  0,
  0,
  MAX_ZOOM,
  ['get', 'maxZoomAccuracyPx'],
];

const LAYERS = [
  { 'circle-radius': ACCURACY_RADIUS, 'circle-opacity': 0.14 },
  { 'circle-radius': 16, 'circle-opacity': 0.35, 'circle-blur': 0.6 },
  { 'circle-radius': 7, 'circle-stroke-color': colors.overlay, 'circle-stroke-width': 3 },
].map((paint) => ({ type: 'circle', paint: { 'circle-color': mapColors.position, ...paint } }));

function createPositionFeature(position) {
  const maxZoomAccuracyPx = (position.accuracyM ?? 0) / getMetresPerPixel(position.lat, MAX_ZOOM);
  return createPointFeature(position, { maxZoomAccuracyPx });
}

/** The walker's own position, inside its circle of accuracy. */
export default function PositionLayer({ position }) {
  const data = useMemo(
    () => createFeatureCollection(position ? [createPositionFeature(position)] : []),
    [position],
  );
  return <OverlayLayer id="position" level="position" data={data} layers={LAYERS} />;
}
