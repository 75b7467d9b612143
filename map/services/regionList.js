import { getDistanceM } from '../../common/geo/distance';
import { isPointInAnyBox } from './boxes';
import { isNewerPack } from './packManifest';
import { REGION_DEFINITIONS } from './regionDefinitions';

/**
 * @typedef {object} Region
 * @property {'none'|'downloading'|'paused'|'ready'|'error'} status
 * @property {?object} installedPack the pack in use, which stays usable whatever the status
 * @property {?object} availablePack the pack that a download would install, if it is newer
 * @property {number} receivedBytes
 * @property {?string} errorMessage
 */

function describeRegion({
  definition,
  installedPack = null,
  cataloguePack,
  transfer,
  isCatalogueKnown,
}) {
  const {
    id,
    name,
    country,
    bbox,
    coverage = [bbox],
    isInvented,
  } = installedPack ?? cataloguePack ?? definition;
  return {
    id,
    name,
    country,
    bbox,
    coverage,
    isInvented: Boolean(isInvented),
    isUnpublished: isCatalogueKnown && !installedPack && !cataloguePack,
    installedPack,
    availablePack:
      cataloguePack && isNewerPack(cataloguePack, installedPack) ? cataloguePack : null,
    status: installedPack ? 'ready' : 'none',
    receivedBytes: 0,
    errorMessage: null,
    ...transfer,
  };
}

/** @returns {Region[]} the defined regions, then any others that are published or installed */
export function listRegions({ installedPacks, cataloguePacksById, getTransfer, isCatalogueKnown }) {
  const indexById = (items) => new Map(items.map((item) => [item.id, item]));
  const definitionsById = indexById(REGION_DEFINITIONS);
  const installedById = indexById(installedPacks);
  const ids = new Set([
    ...definitionsById.keys(),
    ...cataloguePacksById.keys(),
    ...installedById.keys(),
  ]);
  return [...ids].map((id) =>
    describeRegion({
      definition: definitionsById.get(id),
      installedPack: installedById.get(id),
      cataloguePack: cataloguePacksById.get(id),
      transfer: getTransfer(id),
      isCatalogueKnown,
    }),
  );
}

export const isUnfinished = ({ status }) => status !== 'none' && status !== 'ready';

/** False only for a region that is installed and up to date. */
export const hasAction = ({ status, availablePack }) =>
  status !== 'ready' || availablePack !== null;

function getEdgeDistanceM(point, [west, south, east, north]) {
  const edges = [{ lon: west }, { lon: east }, { lat: south }, { lat: north }];
  return Math.min(...edges.map((edge) => getDistanceM(point, { ...point, ...edge })));
}

/** The best download for a point, or null if the point is already mapped or in no region. */
export function findRegionToOffer(regions, point) {
  const candidates = regions.filter(({ coverage }) => isPointInAnyBox(point, coverage));
  if (candidates.some(({ installedPack }) => installedPack)) {
    return null;
  }
  const isStarted = (region) => region.status !== 'none';
  const isAvailable = (region) => region.availablePack !== null;
  const compareRegions = (a, b) =>
    isStarted(b) - isStarted(a) ||
    isAvailable(b) - isAvailable(a) ||
    a.isInvented - b.isInvented ||
    getEdgeDistanceM(point, b.bbox) - getEdgeDistanceM(point, a.bbox);
  return candidates.sort(compareRegions)[0] ?? null;
}
