import { doBoxesIntersect, isPointInAnyBox, mergeBoxes } from '../../map/services/boxes';
import { createRouting } from '../../routes/services/routing';
import { buildRoutingFiles } from '../../scripts/regions/routing/index.mjs';

/** A pack that has only the planner's files, held in memory. */
export function buildMemoryPack({ region, source, regions }) {
  const bbox = mergeBoxes(source.coverage);
  const files = buildRoutingFiles({ region: { ...region, bbox }, source, regions });
  return { id: region.id, bbox, coverage: source.coverage, readFile: (name) => files[name] };
}

/** The app's routing service over `packs`, each of which has a `readFile(name)`. */
export function createRoutingForPacks(packs, { savedRoutes = [], baggedIds = [] } = {}) {
  return createRouting({
    listSavedRoutes: () => savedRoutes,
    isBagged: (hillId) => baggedIds.includes(hillId),
    regions: {
      findCovering: (point) => packs.filter(({ coverage }) => isPointInAnyBox(point, coverage)),
      findIntersecting: (box) => packs.filter(({ bbox }) => doBoxesIntersect(bbox, box)),
      readFile: async (pack, name) => pack.readFile(name),
    },
  });
}
