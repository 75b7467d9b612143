import { formatCompassPoint } from '../../common/format/units';
import { getBearingDeg, getDistanceM } from '../../common/geo/distance';
import useFormatters from '../../common/hooks/useFormatters';
import useRuntime from '../../common/hooks/useRuntime';

const SUMMIT_RADIUS_M = 100;

/** Returns a function from `{ lat, lon, hillId }` to "400 m NE of Helvellyn", or null. */
export default function useLocationFormatter() {
  const { hillLookup } = useRuntime().services;
  const { formatDistance } = useFormatters();
  return function formatLocation(location) {
    const hill = location.hillId && hillLookup.getHill(location.hillId);
    if (!hill) {
      return null;
    }
    const distanceM = Math.round(getDistanceM(hill, location) / 10) * 10;
    return distanceM < SUMMIT_RADIUS_M
      ? `Summit of ${hill.name}`
      : `${formatDistance(distanceM)} ${formatCompassPoint(getBearingDeg(hill, location))} of ${hill.name}`;
  };
}
