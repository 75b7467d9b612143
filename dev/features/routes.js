import { offsetPoint } from '../../common/geo/distance';
import { assembleRoute } from '../../routes/services/assembleRoute';
import { routes } from '../../routes/services/collections';

const START = { lat: 54.4, lon: -2.9, eleM: 300, flags: 0 };
const LENGTH_M = 9000;

function createLevelRoute(ground, createdAt) {
  const points = [START, offsetPoint(START, { eastM: LENGTH_M })].map((point) => ({
    ...point,
    ground,
  }));
  const route = assembleRoute({ type: 'oneWay', waypoints: points, legs: [points] });
  return { ...route, id: `level-${ground}`, name: `Level ${ground}`, createdAt };
}

export default {
  createTestApi: ({ database }) => ({
    /** Saves a straight, level route over each of `grounds`. */
    saveLevelRoutes: (grounds) =>
      database.transact((transaction) => {
        grounds.map(createLevelRoute).forEach((route) => transaction.put(routes, route));
      }),
  }),
};
