import { polygonArea } from 'd3-polygon';
import simplify from 'simplify-js';
import { GEOMETRY_TYPES } from './vectorArchive';

// In tile units: three quarters of a pixel.
const TOLERANCE = 6;

function simplifyLine(line) {
  const points = line.map(([x, y]) => ({ x, y }));
  return simplify(points, TOLERANCE, true).map(({ x, y }) => [x, y]);
}

/** A ring's winding marks it as an outline or a hole, so a ring that would lose it is kept whole. */
function simplifyRing(ring) {
  const simplified = simplifyLine(ring);
  return polygonArea(simplified) * polygonArea(ring) > 0 ? simplified : ring;
}

const SIMPLIFIERS_BY_TYPE = {
  [GEOMETRY_TYPES.line]: simplifyLine,
  [GEOMETRY_TYPES.polygon]: simplifyRing,
};

function generaliseFeature({ type, tags, geometry }) {
  const simplifyPart = SIMPLIFIERS_BY_TYPE[type];
  return { type, tags, geometry: simplifyPart ? geometry.map(simplifyPart) : geometry };
}

export function generaliseLayers(layers) {
  return Object.fromEntries(
    Object.entries(layers).map(([name, features]) => [name, features.map(generaliseFeature)]),
  );
}
