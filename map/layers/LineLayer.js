import { useMemo } from 'react';
import { colors } from '../../common/theme';
import { createFeatureCollection, createLineFeature } from '../services/geoJson';
import OverlayLayer from './OverlayLayer';

const LAYOUT = { 'line-cap': 'round', 'line-join': 'round' };
const CASING_WIDTH = 3;

/** A track or route with a white casing. `segments` is an array of point arrays. */
export default function LineLayer({
  segments,
  color = colors.route,
  width = 4,
  opacity = 1,
  isDotted,
  ...overlayProps
}) {
  const data = useMemo(
    () =>
      createFeatureCollection(
        segments.filter((points) => points.length > 1).map((points) => createLineFeature(points)),
      ),
    [segments],
  );
  const paints = [
    {
      'line-color': colors.overlay,
      'line-width': width + CASING_WIDTH,
      'line-opacity': 0.9 * opacity,
    },
    {
      'line-color': color,
      'line-width': width,
      'line-opacity': opacity,
      ...(isDotted && { 'line-dasharray': [0.1, 1.8] }),
    },
  ];
  return (
    <OverlayLayer
      // A native layer retains a property's previous value when the property is omitted.
      key={String(isDotted)}
      data={data}
      layers={paints.map((paint) => ({ type: 'line', layout: LAYOUT, paint }))}
      {...overlayProps}
    />
  );
}
