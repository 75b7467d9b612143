// Runs the same tests on the phone's and the browser's map drivers, each over a mocked library.
import { act, render, screen } from '@testing-library/react-native';
import { Map as WebMap } from 'maplibre-gl';
import { EventEmitter } from 'node:events';
import { createRef } from 'react';
import browserDriver from '../dev/drivers/browserMap';
import { createPointFeature } from '../map/services/geoJson';
import nativeDriver from './map';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  GeoJSONSource: 'GeoJSONSource',
  Layer: 'Layer',
}));
jest.mock('maplibre-gl', () => ({ Map: jest.fn(), addProtocol() {}, prewarm() {} }));
jest.mock('maplibre-gl/dist/maplibre-gl.css', () => ({}));
jest.mock('../dev/drivers/browserFiles', () => ({}));

const POINT = { lat: 54.497, lon: -2.9916 };
const FEATURE = createPointFeature(POINT, { id: 'fairfield' });

// A harness emits a library's events, and reads what the driver passed to that library.
function createNativeHarness() {
  const library = { easeTo: jest.fn(), jumpTo() {}, queryRenderedFeatures: jest.fn() };
  const getProps = (type) => screen.UNSAFE_getByType(type).props;
  const emitEvent = (handlerName, nativeEvent) => getProps('Map')[handlerName]({ nativeEvent });
  return {
    library,
    emitLoad: () => emitEvent('onDidFinishLoadingStyle'),
    emitPress: ({ lat, lon }, pixel) => emitEvent('onPress', { lngLat: [lon, lat], point: pixel }),
    emitMoveStart: ({ isGesture }) =>
      emitEvent('onRegionWillChange', { userInteraction: isGesture, animated: false }),
    emitMoveEnd: ({ lat, lon }, zoom) =>
      emitEvent('onRegionDidChange', { center: [lon, lat], zoom }),
    getOverlayData: () => JSON.parse(getProps('GeoJSONSource').data),
    getOverlayBeforeId: () => getProps('Layer').beforeId,
  };
}

function createBrowserHarness() {
  const source = { setData: jest.fn() };
  const library = Object.assign(new EventEmitter(), {
    addLayer: jest.fn(),
    easeTo: jest.fn(),
    queryRenderedFeatures: jest.fn(),
    getCenter: jest.fn(),
    getZoom: jest.fn(),
    getLayer: (id) => ({ id }),
    getSource: () => source,
    addSource() {},
    remove() {},
    keyboard: { disableRotation() {} },
    touchZoomRotate: { disableRotation() {} },
  });
  WebMap.mockImplementation(() => library);
  globalThis.ResizeObserver = jest.fn(() => ({ observe() {}, disconnect() {} }));
  const originalEvent = { target: { closest: () => null } };
  return {
    library,
    emitLoad: () => library.emit('style.load'),
    emitPress: ({ lat, lon }, [x, y]) =>
      library.emit('click', { lngLat: { lat, lng: lon }, point: { x, y }, originalEvent }),
    emitMoveStart: ({ isGesture }) => library.emit('movestart', isGesture ? { originalEvent } : {}),
    emitMoveEnd({ lat, lon }, zoom) {
      library.getCenter.mockReturnValue({ lat, lng: lon });
      library.getZoom.mockReturnValue(zoom);
      library.emit('moveend');
    },
    getOverlayData: () => source.setData.mock.lastCall[0],
    getOverlayBeforeId: () => library.addLayer.mock.lastCall[1],
  };
}

test('both drivers have the same members', () => {
  expect(Object.keys(browserDriver)).toEqual(Object.keys(nativeDriver));
});

describe.each([
  ['the native driver', nativeDriver, createNativeHarness],
  ['the browser driver', browserDriver, createBrowserHarness],
])('%s', (name, { Renderer, Overlay }, createHarness) => {
  const ref = createRef();
  let harness;
  let handlers;

  beforeEach(async () => {
    harness = createHarness();
    handlers = { onPress: jest.fn(), onPan: jest.fn(), onCameraChange: jest.fn() };
    render(
      <Renderer
        isInteractive
        ref={ref}
        mapStyle={{ version: 8, sources: {}, layers: [] }}
        initialCamera={{ center: { lat: 57, lon: -5 }, zoom: 8 }}
        {...handlers}
      >
        <Overlay
          id="pins"
          data={FEATURE}
          layers={[{ id: 'pins/0', type: 'circle' }]}
          beforeId="anchor/pins"
        />
      </Renderer>,
      { createNodeMock: () => harness.library },
    );
    await act(async () => harness.emitLoad());
  });

  test('reports the point and pixel of a press', () => {
    harness.emitPress(POINT, [100, 200]);
    expect(handlers.onPress).toHaveBeenCalledWith({ point: POINT, pixel: [100, 200] });
  });

  test('reports a gesture as a pan', () => {
    harness.emitMoveStart({ isGesture: true });
    expect(handlers.onPan).toHaveBeenCalledTimes(1);
  });

  test('does not report a programmatic move as a pan', () => {
    harness.emitMoveStart({ isGesture: false });
    expect(handlers.onPan).not.toHaveBeenCalled();
  });

  test('reports the camera when a move ends', () => {
    harness.emitMoveEnd(POINT, 13.5);
    expect(handlers.onCameraChange).toHaveBeenCalledWith({ center: POINT, zoom: 13.5 });
  });

  test('moves the camera, with longitude first', () => {
    ref.current.moveCamera({ center: POINT, zoom: 14 }, 400);
    expect(harness.library.easeTo).toHaveBeenCalledWith({
      center: [-2.9916, 54.497],
      zoom: 14,
      duration: 400,
    });
  });

  test('queries only the given layers', async () => {
    const pixelBox = [
      [0, 0],
      [24, 24],
    ];
    await ref.current.queryFeatures(pixelBox, ['pins/0']);
    expect(harness.library.queryRenderedFeatures).toHaveBeenCalledWith(pixelBox, {
      layers: ['pins/0'],
    });
  });

  test("passes an overlay's data to its source", () => {
    expect(harness.getOverlayData()).toEqual(FEATURE);
  });

  test("inserts an overlay's layer below its anchor", () => {
    expect(harness.getOverlayBeforeId()).toBe('anchor/pins');
  });
});
