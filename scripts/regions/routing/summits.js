import { needsRockClimb } from '../../../hills/services/climbingTops';
import { findHillsInBox } from '../../../hills/services/hillTable';
import { toGridPosition } from '../../../routes/services/network/grid';
import { findWalkableNeighbours, isWalkable } from '../../../routes/services/search/openHillCost';

const ON_PATH_DISTANCE_M = 35;
// Inside the 50 m within which a route counts as reaching a summit.
const MAX_SUMMIT_OFFSET_M = 46;
const PROMINENT_DROP_M = 100;

/** Whether a summit is a hill of its own. A lesser top on a narrow ridge may be a pinnacle. */
export const isProminent = (hill) => hill.dropM >= PROMINENT_DROP_M;

/** The summit itself or, where its cell is too steep, the highest walkable cell beside it. */
function findWalkableTop(terrain, hill) {
  const positions = isWalkable(terrain, hill)
    ? [hill]
    : findWalkableNeighbours(terrain, hill, MAX_SUMMIT_OFFSET_M);
  return positions
    .map(({ lat, lon }) => ({ lat, lon, eleM: terrain.getHeightM(toGridPosition({ lat, lon })) }))
    .sort((a, b) => b.eleM - a.eleM)[0];
}

/** Gives each listed hill a vertex, on a path where one crosses the top. Highest hill first. */
export function addSummits(graph, { region, terrain, findNearestVertex }) {
  function findSummitVertex(hill) {
    const pathVertex = findNearestVertex(hill, ON_PATH_DISTANCE_M);
    const top = pathVertex ? null : findWalkableTop(terrain, hill);
    return top ? graph.addVertex(top) : findNearestVertex(hill, MAX_SUMMIT_OFFSET_M);
  }

  return findHillsInBox(region.bbox)
    .filter((hill) => hill.listIds.length > 0 && !needsRockClimb(hill.id))
    .sort((a, b) => b.heightM - a.heightM || a.rank - b.rank)
    .map((hill) => ({ hill, vertex: findSummitVertex(hill) }))
    .filter(({ vertex }) => vertex);
}
