import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as NativeMap,
  ViewAnnotation,
} from '@maplibre/maplibre-react-native';
import { Paths } from 'expo-file-system';
import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { toLonLat } from '../common/geo/distance';
import { TOUCH_TARGET_SIZE } from '../common/theme';

// Long enough for the native view to receive the selection and its removal as separate updates.
const DESELECTION_DELAY_MS = 250;

/** The point of each mounted marker, by marker id. */
const MarkerPointsContext = createContext(null);

const toPoint = ([lon, lat]) => ({ lat, lon });
const toViewState = ({ center, zoom }) => ({ center: toLonLat(center), zoom });
const toPress = ({ nativeEvent }) => ({
  point: toPoint(nativeEvent.lngLat),
  pixel: nativeEvent.point,
});

// Android counts some of the app's own animations as user interaction.
const isGesture = ({ userInteraction, animated }) => userInteraction && !animated;

async function isPixelOnMarker([x, y], markerPoints, nativeMap) {
  const markerPixels = await Promise.all(
    [...markerPoints.values()].map((point) => nativeMap.project(toLonLat(point))),
  );
  return markerPixels.some(
    ([markerX, markerY]) =>
      Math.max(Math.abs(markerX - x), Math.abs(markerY - y)) <= TOUCH_TARGET_SIZE / 2,
  );
}

// Android reads a constant icon-padding as an array, and a number throws on the UI thread.
function toNativeLayer(layer) {
  const iconPadding = layer.layout?.['icon-padding'];
  return typeof iconPadding === 'number'
    ? { ...layer, layout: { ...layer.layout, 'icon-padding': [iconPadding] } }
    : layer;
}

function Renderer({
  ref,
  label,
  mapStyle,
  initialCamera,
  isInteractive,
  limits,
  onPress,
  onLongPress,
  onPan,
  onCameraChange,
  children,
}) {
  const mapRef = useRef(null);
  const cameraRef = useRef(null);
  const isLoadedRef = useRef(false);
  const reportedZoomRef = useRef(null);
  const pendingCameraRef = useRef(initialCamera);
  const [initialViewState] = useState(() => toViewState(initialCamera));
  const [markerPoints] = useState(() => new Map());
  const styleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);

  useImperativeHandle(ref, () => ({
    moveCamera(camera, durationMs) {
      // iOS turns a zoom into an altitude and back, which would drift while following a position.
      const { center, zoom } = toViewState(camera);
      const isZoomUnchanged = zoom === reportedZoomRef.current;
      const stop = isZoomUnchanged ? { center } : { center, zoom };
      reportedZoomRef.current = isZoomUnchanged ? zoom : null;
      if (!isLoadedRef.current) {
        pendingCameraRef.current = camera;
      } else if (durationMs > 0) {
        cameraRef.current.easeTo({ ...stop, duration: durationMs });
      } else {
        cameraRef.current.jumpTo(stop);
      }
    },
    queryFeatures: (pixelBox, layerIds) =>
      mapRef.current.queryRenderedFeatures(pixelBox, { layers: layerIds }),
  }));

  // Until then the native camera rejects commands, and reports a default position.
  function handleStyleLoaded() {
    if (!isLoadedRef.current) {
      isLoadedRef.current = true;
      cameraRef.current.jumpTo(toViewState(pendingCameraRef.current));
    }
  }

  function handleRegionChange({ nativeEvent }) {
    if (isLoadedRef.current) {
      reportedZoomRef.current = nativeEvent.zoom;
      onCameraChange({ center: toPoint(nativeEvent.center), zoom: nativeEvent.zoom });
    }
  }

  // The native map also reports the hold with which a marker's drag starts.
  async function handleLongPress({ point, pixel }) {
    if (onLongPress && !(await isPixelOnMarker(pixel, markerPoints, mapRef.current))) {
      onLongPress(point);
    }
  }

  return (
    <NativeMap
      ref={mapRef}
      accessibilityLabel={label}
      mapStyle={styleJson}
      // An Android surface cannot be clipped to a card's corners or captured in an image.
      androidView={isInteractive ? 'surface' : 'texture'}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      compass={false}
      logo={false}
      onPress={(event) => onPress(toPress(event))}
      onLongPress={(event) => handleLongPress(toPress(event))}
      onRegionWillChange={({ nativeEvent }) => isGesture(nativeEvent) && onPan()}
      onRegionDidChange={handleRegionChange}
      onDidFinishLoadingStyle={handleStyleLoaded}
      onDidFinishLoadingMap={handleStyleLoaded}
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} {...limits} />
      <MarkerPointsContext value={markerPoints}>{children}</MarkerPointsContext>
    </NativeMap>
  );
}

function Overlay({ id, data, layers, beforeId }) {
  const dataJson = useMemo(() => JSON.stringify(data), [data]);
  return (
    <GeoJSONSource id={id} data={dataJson}>
      {layers.map((layer) => (
        <Layer key={layer.id} beforeId={beforeId} {...toNativeLayer(layer)} />
      ))}
    </GeoJSONSource>
  );
}

function Marker({ id, point, onMove, onPress, children }) {
  const markerPoints = useContext(MarkerPointsContext);
  const [isSelected, setIsSelected] = useState(false);

  useEffect(() => {
    markerPoints.set(id, point);
    return () => {
      markerPoints.delete(id);
    };
  }, [markerPoints, id, point]);

  // A press selects the native annotation, and iOS reports the removal of a selected annotation
  // as a press on the map. A deselection through the `selected` prop reports nothing.
  useEffect(() => {
    if (!isSelected) {
      return undefined;
    }
    const timer = setTimeout(() => setIsSelected(false), DESELECTION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSelected]);

  function handlePress(event) {
    event.stopPropagation();
    setIsSelected(true);
    onPress();
  }

  return (
    <ViewAnnotation
      id={id}
      lngLat={toLonLat(point)}
      draggable={Boolean(onMove)}
      selected={isSelected}
      onDragEnd={(event) => onMove(toPress(event).point)}
      onPress={handlePress}
    >
      {children}
    </ViewAnnotation>
  );
}

/** MapLibre Native. `getFileUrl` names a path of the files driver in a style. */
export default {
  Renderer,
  Overlay,
  Marker,
  getFileUrl: (path) => Paths.join(Paths.document, path),
};
