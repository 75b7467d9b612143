// Lets browser tests see what the map has drawn.
import { sleep } from '../../../common/async';
import { toLonLat } from '../../../common/geo/distance';

const POLL_INTERVAL_MS = 50;

export const mountedMaps = new Set();

const findVisibleMap = () =>
  [...mountedMaps].findLast((map) => map.getContainer().closest('[data-testid="visible-map"]'));

/** Resolves to the map on screen, once it has drawn everything. */
async function waitForIdleMap() {
  for (;;) {
    const map = findVisibleMap();
    if (map) {
      map.triggerRepaint();
      await Promise.race([map.once('idle'), map.once('remove')]);
    }
    if (map && map === findVisibleMap()) {
      return map;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

async function listRenderedFeatures(isIncluded) {
  const features = (await waitForIdleMap()).queryRenderedFeatures().filter(isIncluded);
  const uniqueProperties = new Set(features.map(({ properties }) => JSON.stringify(properties)));
  return [...uniqueProperties].map((json) => JSON.parse(json));
}

export const mapTestApi = {
  async waitForMap() {
    await waitForIdleMap();
  },
  async moveMap(point, zoom) {
    (await waitForIdleMap()).jumpTo({ center: toLonLat(point), zoom });
    await waitForIdleMap();
  },
  async getMapPixel(point) {
    const map = await waitForIdleMap();
    const { left, top } = map.getContainer().getBoundingClientRect();
    const { x, y } = map.project(toLonLat(point));
    return { x: left + x, y: top + y };
  },
  listMapFeatures: (overlayId) =>
    listRenderedFeatures(({ source }) => source === `overlay/${overlayId}`),
  listStyleFeatures: (layerId) => listRenderedFeatures(({ layer }) => layer.id === layerId),
};
