// Invented regions for routing tests. A position is [eastM, northM] from an origin.
import { getBoundingBox, getRuler, offsetPoint } from '../../common/geo/distance';
import { buildMemoryPack, createRoutingForPacks } from '../../dev/routing/memoryPacks';
import { toBoxRing } from '../../map/services/boxes';

// No listed hill is near, and the default extent lies in one terrain tile, which is quick to build.
const DEFAULT_ORIGIN = { lat: 52.711, lon: 0.033 };
const DEFAULT_EXTENT_M = [-1500, -1500, 2500, 1500];

// Ways through the same position share its node.
const getNodeId = ([eastM, northM]) => (eastM + 50_000) * 100_000 + northM + 50_000;

/** Helpers whose positions are measured from `origin`, such as a real hill. */
export function createTestTerrain(origin) {
  const toPoint = ([eastM, northM]) =>
    offsetPoint({ lat: origin.lat, lon: origin.lon }, { eastM, northM });

  function toPosition({ lat, lon }) {
    const { kx, ky } = getRuler(origin.lat);
    return [(lon - origin.lon) * kx, (lat - origin.lat) * ky];
  }

  const toBox = (extentM) => getBoundingBox([extentM.slice(0, 2), extentM.slice(2)].map(toPoint));

  const createWay = (tags, ...positions) => ({
    tags,
    nodeIds: positions.map(getNodeId),
    coordinates: positions.map(toPoint).map(({ lat, lon }) => [lon, lat]),
  });

  const createArea = (tags, extentM) => ({ tags, polygons: [[toBoxRing(toBox(extentM))]] });

  const createNode = (tags, position) => ({ id: getNodeId(position), tags, ...toPoint(position) });

  /** The routing service over one pack for each of `extentsM`, on level ground by default. */
  function createTestRouting({
    extentsM = [DEFAULT_EXTENT_M],
    country = 'England',
    getHeightM = () => 400,
    ...features
  }) {
    const regions = extentsM.map((extentM, index) => ({
      id: `test-${index}`,
      country,
      bbox: toBox(extentM),
    }));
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

  return { toPoint, toPosition, createWay, createArea, createNode, createTestRouting };
}

export const { toPoint, toPosition, createWay, createArea, createNode, createTestRouting } =
  createTestTerrain(DEFAULT_ORIGIN);

export const routeBetween = (routing, from, to, options) =>
  routing.routeLeg({ from: toPoint(from), to: toPoint(to), ...options });

export const hasFlag = (points, flag) => points.some(({ flags }) => (flags & flag) !== 0);
