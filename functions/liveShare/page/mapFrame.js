import { getBoundingBox } from '../../../common/geo/distance';
import {
  getMetresPerPixel,
  latToY,
  lonToX,
  TILE_SIZE_PX,
  xToLon,
  yToLat,
} from '../../../map/services/mercator';

/** The width and height of the map, in SVG units. */
export const MAP_SIZE = 360;
const PADDING = 44;
const MAX_ZOOM = 12;

/** A square, north-up view that holds `points`. `project(point)` gives `{ x, y }` in SVG units. */
export function createMapFrame(points) {
  const [west, south, east, north] = getBoundingBox(points);
  const [left, right, top, bottom] = [lonToX(west), lonToX(east), latToY(north), latToY(south)];
  const fittedScale = (MAP_SIZE - 2 * PADDING) / Math.max(right - left, bottom - top);
  const zoom = Math.min(Math.log2(fittedScale / TILE_SIZE_PX), MAX_ZOOM);
  const scale = TILE_SIZE_PX * 2 ** zoom;
  const [centerX, centerY] = [(left + right) / 2, (top + bottom) / 2];
  const center = { lat: yToLat(centerY), lon: xToLon(centerX) };
  const halfSpan = MAP_SIZE / 2 / scale;
  const toSvgUnits = (offset) => Math.round((MAP_SIZE / 2 + offset * scale) * 10) / 10;
  return {
    center,
    zoom,
    metresPerUnit: getMetresPerPixel(center.lat, zoom),
    box: [
      xToLon(centerX - halfSpan),
      yToLat(centerY + halfSpan),
      xToLon(centerX + halfSpan),
      yToLat(centerY - halfSpan),
    ],
    project: ({ lat, lon }) => ({
      x: toSvgUnits(lonToX(lon) - centerX),
      y: toSvgUnits(latToY(lat) - centerY),
    }),
  };
}
