const LONG_PRESS_MS = 500;

export const toPoint = ({ lat, lng }) => ({ lat, lon: lng });
const toPress = ({ lngLat, point }) => ({ point: toPoint(lngLat), pixel: [point.x, point.y] });
const isOnMarker = ({ originalEvent }) =>
  originalEvent.target.closest('.maplibregl-marker') !== null;

/** Gives maplibre-gl the phone's events. `getHandlers` returns the renderer's current props. */
export function listenToGestures(map, getHandlers) {
  let longPressTimer;
  let isLongPress = false;
  const cancelLongPress = () => clearTimeout(longPressTimer);

  function startPress(event) {
    cancelLongPress();
    isLongPress = false;
    if (getHandlers().onLongPress && !isOnMarker(event)) {
      longPressTimer = setTimeout(() => {
        isLongPress = true;
        getHandlers().onLongPress(toPoint(event.lngLat));
      }, LONG_PRESS_MS);
    }
  }

  ['mousedown', 'touchstart'].forEach((type) => map.on(type, startPress));
  ['mouseup', 'touchend', 'touchcancel', 'movestart', 'remove'].forEach((type) =>
    map.on(type, cancelLongPress),
  );
  map.on(
    'click',
    (event) => !isLongPress && !isOnMarker(event) && getHandlers().onPress(toPress(event)),
  );
  map.on('movestart', ({ originalEvent }) => originalEvent && getHandlers().onPan());
  map.on('moveend', () =>
    getHandlers().onCameraChange({ center: toPoint(map.getCenter()), zoom: map.getZoom() }),
  );
}
