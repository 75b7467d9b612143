import { useMemo } from 'react';
import { colors } from '../../common/theme';
import { createFeatureCollection, createPointFeature } from '../services/geoJson';
import { createTextPaint } from '../services/style/expressions';
import { FONTS, toMapLabel } from '../services/style/fonts';
import { mapColors } from '../services/style/palette';
import OverlayLayer from './OverlayLayer';

const OPACITY = ['get', 'opacity'];
const LABEL_SIZE = 12;

function createPinFeature({
  id,
  color = colors.primary,
  label,
  text,
  icon,
  opacity = 1,
  ...point
}) {
  return createPointFeature(point, {
    id,
    color,
    opacity,
    label: toMapLabel(label ?? ''),
    text: toMapLabel(String(text ?? '')),
    icon: icon ? `pin-${icon}` : '',
  });
}

const createLayers = (radius, minLabelZoom) => [
  {
    type: 'circle',
    paint: {
      'circle-radius': radius,
      'circle-color': ['get', 'color'],
      'circle-opacity': OPACITY,
      'circle-stroke-color': colors.overlay,
      'circle-stroke-width': 2,
      'circle-stroke-opacity': OPACITY,
    },
  },
  {
    type: 'symbol',
    layout: {
      'icon-image': ['get', 'icon'],
      'icon-size': radius / 12,
      'icon-allow-overlap': true,
      'text-field': ['get', 'text'],
      'text-font': FONTS.bold,
      'text-size': radius,
      'text-allow-overlap': true,
    },
    paint: { 'text-color': colors.overlay, 'text-opacity': OPACITY, 'icon-opacity': OPACITY },
  },
  {
    type: 'symbol',
    minzoom: minLabelZoom,
    layout: {
      'text-field': ['get', 'label'],
      'text-font': FONTS.bold,
      'text-size': LABEL_SIZE,
      'text-anchor': 'top',
      'text-offset': [0, (radius + 3) / LABEL_SIZE],
    },
    paint: { ...createTextPaint(mapColors.text, 1.8), 'text-opacity': ['max', OPACITY, 0.7] },
  },
];

/**
 * Round pins of `{ id, lat, lon, color, label, text, icon, opacity }`. `label` is written below a
 * pin. `text`, or an `icon` from the style's pictograms, goes inside it.
 */
export default function PinLayer({ id, pins, radius = 11, minLabelZoom = 0, onPress }) {
  const data = useMemo(() => createFeatureCollection(pins.map(createPinFeature)), [pins]);
  return (
    <OverlayLayer
      id={id}
      level="pins"
      data={data}
      layers={createLayers(radius, minLabelZoom)}
      onPress={onPress && ((pin) => onPress(pin.id))}
    />
  );
}
