import { formatGridReference } from '../../../common/geo/gridReference';
import { colors } from '../../../common/theme';
import { DAY_END_COLOR, START_COLOR } from '../../routeColors';

export const getWaypointTitle = (waypoint, index) =>
  waypoint.name || formatGridReference(waypoint) || `Waypoint ${index + 1}`;

export function getWaypointColor(index, route) {
  if (index === 0) {
    return START_COLOR;
  }
  return route?.dayBreaks.includes(index) ? DAY_END_COLOR : colors.primary;
}
