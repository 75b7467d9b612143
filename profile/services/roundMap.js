import polyline from '@mapbox/polyline';
import simplify from 'simplify-js';
import coastline from '../../assets/coastline.json';
import { getBoundingBox } from '../../common/geo/distance';
import { clampValue } from '../../common/numbers';
import { latToY, lonToX } from '../../map/services/mercator';

const MARGIN = 22;
// About 6 points to a kilometre, so that a compact list is shown with its surroundings.
const MAX_SCALE = 140_000;
const COAST_TOLERANCE = 0.4;
// Closer hills share a mark, which bounds the drawing of a list of thousands.
const GRID_SIZE = 2;

function createProjection(positions, { width, height }) {
  const [west, south, east, north] = getBoundingBox(positions);
  const [left, right, top, bottom] = [lonToX(west), lonToX(east), latToY(north), latToY(south)];
  const scale = Math.min(
    MAX_SCALE,
    (width - 2 * MARGIN) / (right - left),
    (height - 2 * MARGIN) / (bottom - top),
  );
  return ({ lat, lon }) => ({
    x: width / 2 + (lonToX(lon) - (left + right) / 2) * scale,
    y: height / 2 + (latToY(lat) - (top + bottom) / 2) * scale,
  });
}

const formatPoint = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

function buildLandPath(project, { width, height }) {
  // Points outside the picture move to just past its edge, where simplifying removes most of them.
  function projectCorner([lat, lon]) {
    const { x, y } = project({ lat, lon });
    return {
      x: clampValue(x, -MARGIN, width + MARGIN),
      y: clampValue(y, -MARGIN, height + MARGIN),
    };
  }
  return coastline.rings
    .map((ring) =>
      simplify(polyline.decode(ring, coastline.precision).map(projectCorner), COAST_TOLERANCE),
    )
    .filter((corners) => corners.length > 3)
    .map((corners) => `M${corners.map(formatPoint).join('L')}z`)
    .join('');
}

function buildHillsPath(points) {
  const getCell = ({ x, y }) => `${Math.round(x / GRID_SIZE)} ${Math.round(y / GRID_SIZE)}`;
  const marks = [...new Map(points.map((point) => [getCell(point), point])).values()];
  const size = clampValue(Math.round(55 / Math.sqrt(points.length)), 1, 6);
  return marks
    .map(({ x, y }) => `M${formatPoint({ x, y: y - size })}l${size} ${size * 1.75}h${-2 * size}z`)
    .join('');
}

/** SVG paths for a small map of `positions`, and the `project` function that placed them. */
export function buildRoundMap(positions, size) {
  const project = createProjection(positions, size);
  return {
    project,
    landPath: buildLandPath(project, size),
    hillsPath: buildHillsPath(positions.map(project)),
  };
}
