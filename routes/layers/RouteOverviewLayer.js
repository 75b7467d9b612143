import { useMemo } from 'react';
import Slot from '../../common/components/Slot';
import { colors } from '../../common/theme';
import HillsLayer from '../../hills/layers/HillsLayer';
import PinLayer from '../../map/layers/PinLayer';
import useRouteSummits from '../hooks/useRouteSummits';
import { DAY_END_COLOR, START_COLOR } from '../routeColors';
import { getRoutePoints } from '../services/routeLine';
import RouteLineLayer from './RouteLineLayer';

function createPins({ type, waypoints, dayBreaks }) {
  const hasSeparateFinish = type === 'oneWay' || type === 'multiDay';
  return waypoints.flatMap(({ lat, lon }, index) => {
    const pin = { id: String(index), lat, lon };
    if (index === 0) {
      return { ...pin, text: 'S', color: START_COLOR };
    }
    if (dayBreaks.includes(index)) {
      const label = `End of day ${dayBreaks.indexOf(index) + 1}`;
      return { ...pin, icon: 'tent', color: DAY_END_COLOR, label };
    }
    const isFinish = hasSeparateFinish && index === waypoints.length - 1;
    return isFinish ? { ...pin, icon: 'flag', color: colors.overlayText } : [];
  });
}

/** A saved route with its summits, its start, its finish and the end of each day. */
export default function RouteOverviewLayer({ route }) {
  const points = getRoutePoints(route);
  const { summits } = useRouteSummits(route);
  const pins = useMemo(() => createPins(route), [route]);
  return (
    <>
      <RouteLineLayer points={points} />
      <HillsLayer hills={summits} />
      <PinLayer id="route-stages" pins={pins} />
      <Slot name="route.layers" points={points} />
    </>
  );
}
