import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import useRuntime from '../../common/hooks/useRuntime';
import useInstalledPacks from '../../map/hooks/useInstalledPacks';
import OverlayLayer from '../../map/layers/OverlayLayer';
import { createFeature, createFeatureCollection } from '../../map/services/geoJson';
import useLoadedValue from '../hooks/useLoadedValue';
import { GROUND_COLORS, STEEP_COLOR } from '../routeColors';
import { traceGroundAreas } from '../services/groundAreas';

// Further out, a cell is smaller than a pixel.
export const MIN_GROUND_ZOOM = 10.5;

const STYLE_LAYERS = [
  {
    type: 'fill',
    paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.38, 'fill-antialias': false },
  },
];

function GroundAreas({ box }) {
  const { routing } = useRuntime().services;
  const load = useCallback(async () => {
    const network = await routing.loadNetwork(box);
    const polygonsByKind = network ? traceGroundAreas(network.terrain, box) : {};
    return createFeatureCollection(
      Object.entries(polygonsByKind).map(([kind, polygons]) =>
        createFeature('MultiPolygon', polygons, {
          kind,
          color: GROUND_COLORS[kind] ?? STEEP_COLOR,
        }),
      ),
    );
  }, [routing, box]);
  const { value: data } = useLoadedValue({ load, reloadKey: useInstalledPacks() });
  return data && <OverlayLayer id="ground" level="areas" data={data} layers={STYLE_LAYERS} />;
}

/** Shades the ground that timings use, and slopes over 35°, in the camera's box. */
export default function GroundLayer({ camera }) {
  const isShown = useSelector((state) => state.routes.isGroundShown);
  return isShown && camera?.zoom >= MIN_GROUND_ZOOM ? <GroundAreas box={camera.box} /> : null;
}
