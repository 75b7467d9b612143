import { around } from 'geokdbush';
import KDBush from 'kdbush';

/** Returns `findNearest(point, maxDistanceM, filter)`, which gives one of `points` or undefined. */
export function createNearestFinder(points) {
  const index = new KDBush(points.length);
  points.forEach(({ lat, lon }) => index.add(lon, lat));
  index.finish();
  return ({ lat, lon }, maxDistanceM, filter = () => true) =>
    points[around(index, lon, lat, 1, maxDistanceM / 1000, (id) => filter(points[id]))[0]];
}
