import { latToY, lonToX, TILE_SIZE_PX, xToLon, yToLat } from './mercator';
import { MAX_ZOOM } from './style/zooms';

/**
 * The renderers treat padding differently, so cameras are worked out here. North is always up.
 * @typedef {{ center: { lat: number, lon: number }, zoom: number }} Camera
 * @typedef {{ width: number, height: number, padding?: object }} Viewport
 */

export const BRITAIN_AND_IRELAND_BOX = [-10.4, 50, 1.7, 59];
const FIT_MARGIN_PX = 24;
const MAX_FIT_ZOOM = 14;
const MIN_FIT_SIZE_PX = 48;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

function shiftPoint({ lat, lon }, zoom, rightPx, downPx) {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  return {
    lat: yToLat(latToY(lat) + downPx / worldSizePx),
    lon: xToLon(lonToX(lon) + rightPx / worldSizePx),
  };
}

/** Puts `point` in the middle of the part of the viewport that the padding leaves. */
export function getCameraForPoint(point, zoom, viewport) {
  const { top, right, bottom, left } = { ...NO_PADDING, ...viewport.padding };
  const limitedZoom = Math.min(zoom, MAX_ZOOM);
  return {
    center: shiftPoint(point, limitedZoom, (right - left) / 2, (bottom - top) / 2),
    zoom: limitedZoom,
  };
}

/** The box of no points, which is not finite, shows all of Britain and Ireland. */
export function getCameraForBox(box, viewport) {
  const [west, south, east, north] = box.every(Number.isFinite) ? box : BRITAIN_AND_IRELAND_BOX;
  const { top, right, bottom, left } = { ...NO_PADDING, ...viewport.padding };
  const getZoom = (sizePx, worldSpan) =>
    Math.log2(Math.max(sizePx - 2 * FIT_MARGIN_PX, MIN_FIT_SIZE_PX) / (worldSpan * TILE_SIZE_PX));
  const zoom = Math.min(
    getZoom(viewport.width - left - right, lonToX(east) - lonToX(west)),
    getZoom(viewport.height - top - bottom, latToY(south) - latToY(north)),
    MAX_FIT_ZOOM,
  );
  const middle = { lat: yToLat((latToY(south) + latToY(north)) / 2), lon: (west + east) / 2 };
  return getCameraForPoint(middle, zoom, viewport);
}

export function getVisibleBox({ center, zoom }, { width, height }) {
  const southWest = shiftPoint(center, zoom, -width / 2, height / 2);
  const northEast = shiftPoint(center, zoom, width / 2, -height / 2);
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}
