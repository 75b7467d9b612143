// Renders the app's map through the phone's driver, with MapLibre's native views mocked.
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { RuntimeContext } from '../common/hooks/useRuntime';
import { createHillStyleLayers, createSelectionStyleLayers } from '../hills/layers/hillStyle';
import MapView from '../map/components/MapView';
import LineLayer from '../map/layers/LineLayer';
import MovableMarker from '../map/layers/MovableMarker';
import OverlayLayer from '../map/layers/OverlayLayer';
import PinLayer from '../map/layers/PinLayer';
import PositionLayer from '../map/layers/PositionLayer';
import { createPointFeature } from '../map/services/geoJson';
import { createPackStore } from '../map/services/packStore';
import map from './map';

jest.mock('@maplibre/maplibre-react-native', () =>
  Object.fromEntries(
    ['Map', 'Camera', 'GeoJSONSource', 'Layer', 'ViewAnnotation'].map((name) => [name, name]),
  ),
);

const FAIRFIELD = { lat: 54.497, lon: -2.9916 };
const HART_CRAG = { lat: 54.4928, lon: -2.977 };
const PINS = [
  { id: 'fairfield', ...FAIRFIELD },
  { id: 'hart-crag', ...HART_CRAG, icon: 'snow', label: 'Snow' },
];
const PRESS_AT_HART_CRAG = { lngLat: [-2.977, 54.4928], point: [100, 200] };

const getNativeProps = (type) => screen.UNSAFE_getByType(type).props;
const emitEvent = (type, handlerName, nativeEvent) =>
  act(async () => getNativeProps(type)[handlerName]({ nativeEvent, stopPropagation() {} }));
const matchLonLat = ({ lat, lon }) => [expect.closeTo(lon, 6), expect.closeTo(lat, 6)];

async function renderMap(props) {
  const nativeMethods = {
    jumpTo: jest.fn(),
    easeTo: jest.fn(),
    project: jest.fn(),
    queryRenderedFeatures: jest.fn(async () => []),
  };
  const runtime = {
    drivers: { map },
    database: { subscribe: () => () => {}, get: () => null },
    services: { regions: createPackStore({}), baseMap: { prepare: async () => 'overview/v1' } },
  };
  const ref = createRef();
  render(
    <RuntimeContext value={runtime}>
      <MapView ref={ref} center={FAIRFIELD} zoom={13} {...props} />
    </RuntimeContext>,
    { createNodeMock: () => nativeMethods },
  );
  await act(async () =>
    screen.root.props.onLayout({ nativeEvent: { layout: { width: 390, height: 700 } } }),
  );
  return { ...nativeMethods, centerOn: (...values) => act(() => ref.current.centerOn(...values)) };
}

afterEach(() => jest.useRealTimers());

test('the style reads tiles and glyphs from files on the phone', async () => {
  await renderMap();
  expect(JSON.parse(getNativeProps('Map').mapStyle)).toMatchObject({
    glyphs: expect.stringMatching(/^file:\/\/\/.+\/overview\/v1\/\{fontstack}-\{range}\.pbf$/),
    sources: {
      'overview/vector': {
        url: expect.stringMatching(/^pmtiles:\/\/file:\/\/\/.+\/overview\/v1\/map\.pmtiles$/),
      },
    },
  });
});

test('the map opens at the requested camera', async () => {
  await renderMap();
  expect(getNativeProps('Camera').initialViewState).toEqual({
    center: matchLonLat(FAIRFIELD),
    zoom: 13,
  });
});

test('a camera move waits until the style has loaded', async () => {
  const { centerOn, jumpTo, easeTo } = await renderMap();
  centerOn(HART_CRAG, { zoom: 14 });
  expect(easeTo).not.toHaveBeenCalled();
  await emitEvent('Map', 'onDidFinishLoadingStyle');
  expect(jumpTo.mock.calls).toEqual([[{ center: matchLonLat(HART_CRAG), zoom: 14 }]]);
});

test('centring leaves the zoom that the walker chose', async () => {
  const { centerOn, easeTo } = await renderMap();
  await emitEvent('Map', 'onDidFinishLoadingStyle');
  await emitEvent('Map', 'onRegionDidChange', { center: [-3, 54.5], zoom: 15.2 });
  centerOn(HART_CRAG);
  expect(easeTo).toHaveBeenCalledWith({ center: matchLonLat(HART_CRAG), duration: 400 });
});

test('a move back to the previous zoom overrides a zoom that is still animating', async () => {
  const { centerOn, easeTo } = await renderMap();
  await emitEvent('Map', 'onDidFinishLoadingStyle');
  await emitEvent('Map', 'onRegionDidChange', { center: [-3, 54.5], zoom: 14 });
  centerOn(HART_CRAG, { zoom: 12 });
  centerOn(HART_CRAG, { zoom: 14 });
  expect(easeTo).toHaveBeenLastCalledWith(expect.objectContaining({ zoom: 14 }));
});

test.each([
  ['a drag', { userInteraction: true, animated: false }, 1],
  ['an animation on Android', { userInteraction: true, animated: true }, 0],
  ['a jump', { userInteraction: false, animated: false }, 0],
])(
  '%s is reported as a pan only if the walker made it',
  async (name, nativeEvent, expectedCount) => {
    const onPan = jest.fn();
    await renderMap({ onPan });
    await emitEvent('Map', 'onRegionWillChange', nativeEvent);
    expect(onPan).toHaveBeenCalledTimes(expectedCount);
  },
);

describe('a press', () => {
  async function pressOver(pins) {
    const handlers = { onPressMap: jest.fn(), onPressPin: jest.fn() };
    const { queryRenderedFeatures } = await renderMap({
      onPress: handlers.onPressMap,
      children: <PinLayer id="pins" pins={PINS} onPress={handlers.onPressPin} />,
    });
    queryRenderedFeatures.mockResolvedValue(
      pins.map((pin) => createPointFeature(pin, { id: pin.id })),
    );
    await emitEvent('Map', 'onPress', PRESS_AT_HART_CRAG);
    return handlers;
  }

  test('on bare map gives its point', async () => {
    expect((await pressOver([])).onPressMap).toHaveBeenCalledWith(HART_CRAG);
  });

  test('over two pins goes to the nearer one alone', async () => {
    const { onPressMap, onPressPin } = await pressOver(PINS);
    expect(onPressPin.mock.calls).toEqual([['hart-crag']]);
    expect(onPressMap).not.toHaveBeenCalled();
  });
});

test('a long press gives its point', async () => {
  const onLongPress = jest.fn();
  await renderMap({ onLongPress });
  await emitEvent('Map', 'onLongPress', PRESS_AT_HART_CRAG);
  expect(onLongPress).toHaveBeenCalledWith(HART_CRAG);
});

test('dragging a marker gives its new point', async () => {
  const onMove = jest.fn();
  await renderMap({
    children: <MovableMarker id="start" text="1" point={FAIRFIELD} onMove={onMove} />,
  });
  await emitEvent('ViewAnnotation', 'onDragEnd', PRESS_AT_HART_CRAG);
  expect(onMove).toHaveBeenCalledWith(HART_CRAG);
});

test.each([
  ['on a marker is ignored', [110, 215], 0],
  ['beside a marker is reported', [100, 230], 1],
])('a long press %s', async (name, markerPixel, expectedCount) => {
  const onLongPress = jest.fn();
  const { project } = await renderMap({
    onLongPress,
    children: <MovableMarker id="start" text="1" point={HART_CRAG} />,
  });
  project.mockResolvedValue(markerPixel);
  await emitEvent('Map', 'onLongPress', PRESS_AT_HART_CRAG);
  expect(onLongPress).toHaveBeenCalledTimes(expectedCount);
});

test('a pressed marker is deselected through its prop', async () => {
  await renderMap({ children: <MovableMarker id="start" text="1" point={HART_CRAG} /> });
  jest.useFakeTimers();
  await emitEvent('ViewAnnotation', 'onPress', PRESS_AT_HART_CRAG);
  expect(getNativeProps('ViewAnnotation').selected).toBe(true);
  act(() => jest.runOnlyPendingTimers());
  expect(getNativeProps('ViewAnnotation').selected).toBe(false);
});

test('a numeric icon-padding reaches the native layer as an array', async () => {
  const layers = [{ type: 'symbol', layout: { 'icon-image': 'summit', 'icon-padding': 0 } }];
  await renderMap({
    children: <OverlayLayer id="hills" data={createPointFeature(FAIRFIELD)} layers={layers} />,
  });
  expect(getNativeProps('Layer').layout).toEqual({ 'icon-image': 'summit', 'icon-padding': [0] });
});

test('the style stays valid with every kind of overlay added', async () => {
  const hillLayers = [...createHillStyleLayers('ft'), ...createSelectionStyleLayers('m')];
  await renderMap({
    children: (
      <>
        <LineLayer isDotted id="route" segments={[[FAIRFIELD, HART_CRAG]]} />
        <PinLayer id="pins" pins={PINS} />
        <PositionLayer position={FAIRFIELD} />
        <OverlayLayer id="hills" data={createPointFeature(FAIRFIELD)} layers={hillLayers} />
      </>
    ),
  });
  const style = JSON.parse(getNativeProps('Map').mapStyle);
  for (const { props, children } of screen.UNSAFE_getAllByType('GeoJSONSource')) {
    style.sources[props.id] = { type: 'geojson', data: JSON.parse(props.data) };
    style.layers.push(...children.map((layer) => ({ ...layer.props, source: props.id })));
  }
  expect(validateStyleMin(style)).toEqual([]);
});
