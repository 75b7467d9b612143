import { removeDuplicates } from '../../../common/arrays';
import { createSerialQueue } from '../../../common/async';
import { isPointInBox } from '../../../map/services/boxes';
import { GRAPH_FILE_NAME, openGraph } from './graph';
import { mergeGraphs } from './mergeGraphs';
import { openTerrain, TERRAIN_FILE_NAME } from './terrain';

// A route over a border uses each of two packs alone, and both together.
const MAX_CACHED_NETWORK_COUNT = 3;

/** @typedef {{ graph: import('./graph').Graph, terrain: object }} Network */

/** One network from the routing files, by name, of each of one or more packs. */
async function openNetwork(packFiles) {
  return {
    graph: await mergeGraphs(packFiles.map((files) => openGraph(files[GRAPH_FILE_NAME]))),
    terrain: openTerrain(packFiles.map((files) => files[TERRAIN_FILE_NAME])),
  };
}

function selectPacks(regions, box) {
  const [west, south, east, north] = box;
  const packs = regions.findIntersecting(box);
  const enclosingPack = packs.find(
    ({ bbox }) =>
      isPointInBox({ lat: south, lon: west }, bbox) &&
      isPointInBox({ lat: north, lon: east }, bbox),
  );
  return enclosingPack ? [enclosingPack] : packs;
}

/** Returns `loadNetwork(box)`: the Network of the installed packs there, or null with none. */
export function createNetworkLoader(regions) {
  const enqueue = createSerialQueue();
  let cache = [];

  const readPackFiles = async (pack) => ({
    [GRAPH_FILE_NAME]: await regions.readFile(pack, GRAPH_FILE_NAME),
    [TERRAIN_FILE_NAME]: await regions.readFile(pack, TERRAIN_FILE_NAME),
  });

  return (box) =>
    enqueue(async () => {
      const packs = selectPacks(regions, box);
      if (packs.length === 0) {
        return null;
      }
      const key = packs.map(({ id, version }) => `${id}@${version}`).join();
      const entry = cache.find((cached) => cached.key === key) ?? {
        key,
        network: await openNetwork(await Promise.all(packs.map(readPackFiles))),
      };
      cache = removeDuplicates([entry, ...cache]).slice(0, MAX_CACHED_NETWORK_COUNT);
      return entry.network;
    });
}
