import { useMemo } from 'react';
import { colors } from '../../common/theme';
import OverlayLayer from '../../map/layers/OverlayLayer';
import { createFeatureCollection, createLineFeature } from '../../map/services/geoJson';
import { getRoutePoints } from '../services/routeLine';

const getDefaultColor = () => colors.route;

/** Several routes as plain lines. `getColor(index)` must be stable; `onPress` gets the route. */
export default function WalkLinesLayer({
  id,
  routes,
  getColor = getDefaultColor,
  opacity = 1,
  onPress,
}) {
  const data = useMemo(
    () =>
      createFeatureCollection(
        routes.map((route, index) =>
          createLineFeature(getRoutePoints(route), { index, color: getColor(index) }),
        ),
      ),
    [routes, getColor],
  );
  const paint = {
    'line-color': ['get', 'color'],
    'line-opacity': opacity,
    'line-width': ['interpolate', ['linear'], ['zoom'], 8, 1.8, 13, 4],
  };
  return (
    <OverlayLayer
      id={id}
      data={data}
      layers={[{ type: 'line', layout: { 'line-join': 'round' }, paint }]}
      onPress={({ index }) => onPress(routes[index])}
    />
  );
}
