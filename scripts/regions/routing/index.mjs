import { doBoxesIntersect } from '../../../map/services/boxes';
import { REGION_DEFINITIONS } from '../../../map/services/regionDefinitions';
import { GRAPH_FILE_NAME } from '../../../routes/services/network/graph';
import { openTerrain, TERRAIN_FILE_NAME } from '../../../routes/services/network/terrain';
import { addWays } from './addWays.mjs';
import { findCarParks } from './carParks.mjs';
import { contractGraph } from './contractGraph.mjs';
import { encodeGraphFile } from './graphFile.mjs';
import { addOpenHillLinks } from './openHillLinks.mjs';
import { createNearestFinder } from './pointIndex.mjs';
import StepGraph, { findComponent } from './stepGraph.mjs';
import { addSummits } from './summits.mjs';
import { buildTerrainFile } from './terrainGrid.mjs';

/** The planner's files of a region pack, by file name. `regions` are those that it may join. */
export function buildRoutingFiles({ region, source, regions = REGION_DEFINITIONS }) {
  const terrainFile = buildTerrainFile({ region, source });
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
  addOpenHillLinks(graph, { terrain, summits });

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
