import { doBoxesIntersect } from '../../../map/services/boxes';
import { REGION_DEFINITIONS } from '../../../map/services/regionDefinitions';
import { GRAPH_FILE_NAME } from '../../../routes/services/network/graph';
import { openTerrain, TERRAIN_FILE_NAME } from '../../../routes/services/network/terrain';
import { addWays } from './addWays';
import { findCarParks } from './carParks';
import { contractGraph } from './contractGraph';
import { rasteriseCover } from './coverRaster';
import { encodeGraphFile } from './graphFile';
import { addOpenHillLinks } from './openHillLinks';
import { createNearestFinder } from './pointIndex';
import { findComponent, StepGraph } from './stepGraph';
import { addSummits } from './summits';
import { buildTerrainFile } from './terrainGrid';

/** The planner's files of a region pack, by file name. `regions` are those that it may join. */
export function buildRoutingFiles({ region, source, regions = REGION_DEFINITIONS }) {
  const cover = rasteriseCover({ region, source });
  const terrainFile = buildTerrainFile({ region, source, cover });
  const terrain = openTerrain([terrainFile], { maxCachedTileCount: Infinity });
  const neighbourBoxes = regions
    .filter(({ id, bbox }) => id !== region.id && doBoxesIntersect(bbox, region.bbox))
    .map(({ bbox }) => bbox);

  const graph = new StepGraph();
  addWays(graph, { region, neighbourBoxes, source, terrain });
  const findNearestVertex = createNearestFinder([...graph.vertices]);
  const carParks = findCarParks({ source, findNearestVertex });
  const summits = addSummits(graph, { region, terrain, findNearestVertex });
  for (const { vertex } of carParks) {
    findComponent(vertex).hasCarPark = true;
  }
  for (const { vertex } of [...carParks, ...summits]) {
    vertex.isDestination = true;
  }
  addOpenHillLinks(graph, { region, source, terrain, cover, summits });

  return {
    [TERRAIN_FILE_NAME]: terrainFile,
    [GRAPH_FILE_NAME]: encodeGraphFile({
      edges: contractGraph(graph),
      summits,
      carParks,
      neighbourBoxes,
    }),
  };
}
