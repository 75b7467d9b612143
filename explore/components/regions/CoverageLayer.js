import { useMemo } from 'react';
import { colors } from '../../../common/theme';
import OverlayLayer from '../../../map/layers/OverlayLayer';
import { toBoxRing } from '../../../map/services/boxes';
import { createFeature } from '../../../map/services/geoJson';

const LAYERS = [
  {
    type: 'fill',
    paint: { 'fill-color': colors.primary, 'fill-opacity': 0.14, 'fill-antialias': false },
  },
];

export default function CoverageLayer({ coverage }) {
  const data = useMemo(
    () =>
      createFeature(
        'MultiPolygon',
        coverage.map((box) => [toBoxRing(box)]),
      ),
    [coverage],
  );
  return <OverlayLayer id="coverage" level="areas" data={data} layers={LAYERS} />;
}
