import { encodeRouteLine } from '../../routes/services/routeLine';
import { measureLine } from '../../routes/services/timing';

/** A `routes` record along `points`, which are on a path unless they name another ground. */
export function createTestRoute({ points, ...fields }) {
  const routePoints = points.map((point) => ({ ground: 'path', flags: 0, ...point }));
  const { distanceM, ascentM, estMinutes } = measureLine(routePoints);
  return {
    id: 'route-1',
    name: 'Test route',
    type: 'oneWay',
    createdAt: 1,
    waypoints: [0, points.length - 1].map((pointIndex) => {
      const { lat, lon } = points[pointIndex];
      return { lat, lon, pointIndex, name: '' };
    }),
    dayBreaks: [],
    distanceM,
    ascentM,
    estMinutes,
    hillIds: [],
    line: encodeRouteLine(routePoints),
    ...fields,
  };
}
