import earcut, { deviation, flatten } from 'earcut';
import polygonClipping from 'polygon-clipping';
import { toBoxRing } from '../../map/services/boxes';
import { TILE_EXTENT } from '../regions/tiles/tileGrid';
import { GEOMETRY_TYPES } from '../regions/tiles/vectorArchive';

const TILE_BOX = [-32, -32, TILE_EXTENT + 32, TILE_EXTENT + 32];
const MAX_AREA_ERROR = 0.0005;
const MAX_SPLIT_DEPTH = 5;

// MapLibre drops a polygon's smallest rings beyond this count.
const MAX_RING_COUNT = 500;

const roundPolygon = (rings) => rings.map((ring) => ring.map((point) => point.map(Math.round)));
const toPolygonFeature = (rings) => ({
  type: GEOMETRY_TYPES.polygon,
  tags: {},
  geometry: roundPolygon(rings),
});

/** Whether MapLibre's triangulator fills the polygon correctly. Touching rings can defeat it. */
function canTriangulate(rings) {
  const { vertices, holes } = flatten(rings);
  return (
    rings.length <= MAX_RING_COUNT &&
    deviation(vertices, holes, 2, earcut(vertices, holes)) < MAX_AREA_ERROR
  );
}

function splitUntilDrawable(polygon, [left, top, right, bottom], depth) {
  if (depth === MAX_SPLIT_DEPTH || canTriangulate(roundPolygon(polygon))) {
    return [polygon];
  }
  const x = (left + right) / 2;
  const y = (top + bottom) / 2;
  const quarters = [
    [left, top, x, y],
    [x, top, right, y],
    [left, y, x, bottom],
    [x, y, right, bottom],
  ];
  return quarters.flatMap((box) =>
    polygonClipping
      .intersection(polygon, [toBoxRing(box)])
      .flatMap((part) => splitUntilDrawable(part, box, depth + 1)),
  );
}

/** Turns a tile's land into a full square with the sea above it, which trims the relief to shape. */
export function invertLand(landFeatures) {
  const square = [toBoxRing(TILE_BOX)];
  const islands = landFeatures.flatMap(({ geometry }) => geometry.map((ring) => [ring]));
  const seaPolygons = polygonClipping.difference(square, ...islands);
  return {
    land: [toPolygonFeature(square)],
    coast: seaPolygons.map(toPolygonFeature),
    sea: seaPolygons
      .flatMap((polygon) => splitUntilDrawable(polygon, TILE_BOX, 0))
      .map(toPolygonFeature),
  };
}
