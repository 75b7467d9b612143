import { useMemo, useState } from 'react';
import Slot from '../../../common/components/Slot';
import { clampValue } from '../../../common/numbers';
import { colors, TOUCH_TARGET_SIZE } from '../../../common/theme';
import HillsLayer from '../../../hills/layers/HillsLayer';
import MapView from '../../../map/components/MapView';
import MovableMarker from '../../../map/layers/MovableMarker';
import PinLayer from '../../../map/layers/PinLayer';
import { getMetresPerPixel } from '../../../map/services/mercator';
import GroundLayer from '../../layers/GroundLayer';
import RouteLineLayer from '../../layers/RouteLineLayer';
import PlannerControls, { MAP_CREDIT_HEIGHT } from './PlannerControls';
import { getWaypointColor } from './waypointLabels';

const SNAP_RADIUS_PX = 20;
const MIN_SNAP_RADIUS_M = 15;
const MAX_SNAP_RADIUS_M = 400;
const TYPE_CHIPS_HEIGHT = 56;

export default function PlannerMap({
  planner,
  initialCamera,
  cursor,
  coveredHeight,
  onSelectWaypoint,
}) {
  const { draft, route, points, pendingEdit } = planner;
  const [camera, setCamera] = useState(null);
  const cursorPins = useMemo(
    () =>
      cursor ? [{ id: 'cursor', lat: cursor.lat, lon: cursor.lon, color: colors.overlayText }] : [],
    [cursor],
  );

  function placeWaypoint(point, edit) {
    const radiusM = SNAP_RADIUS_PX * getMetresPerPixel(point.lat, camera.zoom);
    const toleranceM = clampValue(radiusM, MIN_SNAP_RADIUS_M, MAX_SNAP_RADIUS_M);
    planner.placeWaypoint(point, { toleranceM, ...edit });
  }

  return (
    <>
      <MapView
        label="Map for planning a route"
        {...initialCamera}
        padding={{
          top: TYPE_CHIPS_HEIGHT,
          right: TOUCH_TARGET_SIZE,
          bottom: coveredHeight + MAP_CREDIT_HEIGHT,
        }}
        footerBottom={coveredHeight}
        onCameraChange={setCamera}
        onPress={(point) => placeWaypoint(point, pendingEdit)}
        onLongPress={(point) =>
          placeWaypoint(point, { afterId: planner.findNearestLegStartId(point) })
        }
      >
        <GroundLayer camera={camera} />
        <RouteLineLayer points={points} />
        <HillsLayer />
        <PinLayer id="profile-cursor" pins={cursorPins} radius={6} />
        {route && <Slot name="route.layers" points={points} />}
        {draft.waypoints.map((waypoint, index) => (
          <MovableMarker
            key={waypoint.id}
            id={`waypoint-${waypoint.id}`}
            point={waypoint}
            text={String(index + 1)}
            label={`Waypoint ${index + 1}`}
            color={getWaypointColor(index, route)}
            onMove={(point) => placeWaypoint(point, { movedId: waypoint.id })}
            onPress={() => onSelectWaypoint(waypoint.id)}
          />
        ))}
      </MapView>
      <PlannerControls planner={planner} camera={camera} coveredHeight={coveredHeight} />
    </>
  );
}
