import { formatCompassPoint } from '../../common/format/units';
import { getBearingDeg, getDistanceM } from '../../common/geo/distance';
import useFormatters from '../../common/hooks/useFormatters';
import useRuntime from '../../common/hooks/useRuntime';

const SUMMIT_RADIUS_M = 100;

/** Returns a function from `{ lat, lon, hillId }` to "400 m NE of Helvellyn", or null. */
export default function usePlaceFormatter() {
  const { hillLookup } = useRuntime().services;
  const { formatDistance } = useFormatters();
  return function formatPlace(place) {
    const hill = place.hillId && hillLookup.getHill(place.hillId);
    if (!hill) {
      return null;
    }
    const distanceM = Math.round(getDistanceM(hill, place) / 10) * 10;
    return distanceM < SUMMIT_RADIUS_M
      ? `Summit of ${hill.name}`
      : `${formatDistance(distanceM)} ${formatCompassPoint(getBearingDeg(hill, place))} of ${hill.name}`;
  };
}
