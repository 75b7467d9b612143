import { useMemo } from 'react';
import { colors } from '../../common/theme';
import OverlayLayer from '../../map/layers/OverlayLayer';
import PinLayer from '../../map/layers/PinLayer';
import { createFeatureCollection, createLineFeature } from '../../map/services/geoJson';
import { FORD_COLOR, GROUND_COLORS, STEEP_COLOR } from '../routeColors';
import { getGroundSegments, isPathlessCrest, STEP_FLAGS } from '../services/routeLine';
import { findStretches } from '../services/routeSummary';

const SEVERE_FLAGS = STEP_FLAGS.scramble | STEP_FLAGS.cliff | STEP_FLAGS.water;
const LINE_PAINT = { 'line-color': ['get', 'color'], 'line-width': 4 };

const isSevere = (step) => Boolean(step.flags & SEVERE_FLAGS) || isPathlessCrest(step);
const isFord = ({ flags }) => Boolean(flags & STEP_FLAGS.ford);

const createLineStyle = (filter, paint) => ({
  type: 'line',
  filter,
  paint,
  layout: { 'line-cap': 'round', 'line-join': 'round' },
});

const STYLE_LAYERS = [
  createLineStyle(['get', 'isSteep'], { 'line-color': STEEP_COLOR, 'line-width': 12 }),
  createLineStyle(['get', 'isSevere'], { 'line-color': colors.danger, 'line-width': 12 }),
  createLineStyle(['has', 'color'], { 'line-color': colors.overlay, 'line-width': 7 }),
  createLineStyle(['!', ['get', 'isDotted']], LINE_PAINT),
  createLineStyle(['get', 'isDotted'], {
    ...LINE_PAINT,
    'line-width': 5,
    'line-dasharray': [0.1, 1.5],
  }),
];

function createLineData(points) {
  return createFeatureCollection(
    getGroundSegments(points).map(({ fromIdx, toIdx, ground, flags }) =>
      createLineFeature(points.slice(fromIdx, toIdx + 1), {
        color: flags & STEP_FLAGS.unrouted ? colors.danger : GROUND_COLORS[ground],
        isDotted: Boolean(flags & STEP_FLAGS.offPath),
        isSteep: Boolean(flags & STEP_FLAGS.steep),
        isSevere: isSevere({ flags }),
      }),
    ),
  );
}

function createHazardPins(points) {
  return [
    { isAffected: isFord, icon: 'water', color: FORD_COLOR, label: 'Ford' },
    { isAffected: isSevere, icon: 'warning', color: colors.danger },
  ].flatMap(({ isAffected, ...look }) =>
    findStretches(points, isAffected).map((stretch, index) => {
      const { lat, lon } = stretch[Math.floor(stretch.length / 2)];
      return { id: `${look.icon}-${index}`, lat, lon, ...look };
    }),
  );
}

/** A route coloured by its ground, dotted off paths, with steep ground, fords and crags marked. */
export default function RouteLineLayer({ id = 'route', points }) {
  const data = useMemo(() => createLineData(points), [points]);
  const pins = useMemo(() => createHazardPins(points), [points]);
  return (
    <>
      <OverlayLayer id={id} data={data} layers={STYLE_LAYERS} />
      <PinLayer id={`${id}-hazards`} pins={pins} radius={9} />
    </>
  );
}
