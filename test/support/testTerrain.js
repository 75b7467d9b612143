// Invented regions for routing tests. A position is [eastM, northM] from a spot with no listed hill.
import { getBoundingBox, getRuler, offsetPoint } from '../../common/geo/distance';
import { buildMemoryPack, createRoutingForPacks } from '../../dev/routing/memoryPacks';
import { toBoxRing } from '../../map/services/boxes';

// The default extent lies inside one terrain tile, which keeps a pack quick to build.
const ORIGIN = { lat: 52.711, lon: 0.033 };
const DEFAULT_EXTENT_M = [-1500, -1500, 2500, 1500];

export const toPoint = ([eastM, northM]) => offsetPoint(ORIGIN, { eastM, northM });

export function toPosition({ lat, lon }) {
  const { kx, ky } = getRuler(ORIGIN.lat);
  return [(lon - ORIGIN.lon) * kx, (lat - ORIGIN.lat) * ky];
}

const toBox = (extentM) => getBoundingBox([extentM.slice(0, 2), extentM.slice(2)].map(toPoint));

// Ways through the same position share its node.
const getNodeId = ([eastM, northM]) => (eastM + 50_000) * 100_000 + northM + 50_000;

export const createWay = (tags, ...positions) => ({
  tags,
  nodeIds: positions.map(getNodeId),
  coordinates: positions.map(toPoint).map(({ lat, lon }) => [lon, lat]),
});

export const createArea = (tags, extentM) => ({ tags, polygons: [[toBoxRing(toBox(extentM))]] });

export const createNode = (tags, position) => ({
  id: getNodeId(position),
  tags,
  ...toPoint(position),
});

/** The routing service over one pack for each of `extentsM`, on level ground by default. */
export function createTestRouting({
  extentsM = [DEFAULT_EXTENT_M],
  getHeightM = () => 400,
  ...features
}) {
  const regions = extentsM.map((extentM, index) => ({ id: `test-${index}`, bbox: toBox(extentM) }));
  const source = {
    ways: [],
    areas: [],
    nodes: [],
    ...features,
    getHeightM: (lat, lon) => getHeightM(toPosition({ lat, lon })),
  };
  return createRoutingForPacks(
    regions.map((region) =>
      buildMemoryPack({ region, regions, source: { ...source, coverage: [region.bbox] } }),
    ),
  );
}

export const routeBetween = (routing, from, to, options) =>
  routing.routeLeg({ from: toPoint(from), to: toPoint(to), ...options });

export const hasFlag = (points, flag) => points.some(({ flags }) => (flags & flag) !== 0);
