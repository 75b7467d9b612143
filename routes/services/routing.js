import { UserFacingError } from '../../common/errors';
import { getDistanceM } from '../../common/geo/distance';
import { getHill } from '../../hills/services/hillTable';
import { assembleRoute } from './assembleRoute';
import { getPaddedBox } from './geometry';
import { CAR_PARK_MARGIN_M, findWalks } from './loops/findWalks';
import { assertRoundSize, planRound } from './loops/planRound';
import { createNetworkLoader } from './network/networkLoader';
import { findApproach } from './search/approach';
import { routeLeg } from './search/routeLeg';
import { snapWaypoint } from './search/snapping';
import { describeTrack } from './trackLine';

const MAX_LEG_DISTANCE_M = 150_000;
const LEG_MARGIN_M = 3000;

/** Route planning over the installed region packs. Nothing here uses the network connection. */
export function createRouting({ regions, listSavedRoutes, isBagged }) {
  const loadNetwork = createNetworkLoader(regions);
  const loadNetworkAround = (points, marginM) => loadNetwork(getPaddedBox(points, marginM));
  const isCovered = (point) => regions.findCovering(point).length > 0;

  return {
    isCovered,
    loadNetwork,
    loadNetworkAround,

    async snapWaypoint(point, toleranceM) {
      return snapWaypoint(await loadNetworkAround([point], LEG_MARGIN_M), point, toleranceM);
    },

    async routeLeg(leg, timeSlicer) {
      const distanceM = getDistanceM(leg.from, leg.to);
      if (distanceM > MAX_LEG_DISTANCE_M) {
        throw new UserFacingError(
          `Waypoints can be up to ${MAX_LEG_DISTANCE_M / 1000} km apart. Add one in between.`,
        );
      }
      const marginM = Math.max(LEG_MARGIN_M, distanceM / 3);
      return routeLeg(await loadNetworkAround([leg.from, leg.to], marginM), leg, timeSlicer);
    },

    async describeTrack(points) {
      return describeTrack(await loadNetworkAround(points, 0), points);
    },

    /** An unsaved out-and-back route from the best car park, or null if there is no safe one. */
    async proposeRoute(hill) {
      const network = await loadNetworkAround([hill], CAR_PARK_MARGIN_M);
      const approach = network && findApproach(network, hill);
      return approach && assembleRoute({ type: 'outAndBack', ...approach });
    },

    async findWalks(query) {
      const walks = await findWalks(
        { loadNetwork, savedRoutes: listSavedRoutes(), isBagged },
        query,
      );
      return { walks, isCovered: isCovered(query.hillId ? getHill(query.hillId) : query.point) };
    },

    /** See planRound. `hills` must lie in installed packs. */
    async planRound(query) {
      if (query.hills.length === 0) {
        return { walks: [], unreached: [] };
      }
      assertRoundSize(query.hills.length);
      const { graph } = await loadNetworkAround(query.hills, CAR_PARK_MARGIN_M);
      return planRound(graph, query);
    },
  };
}
