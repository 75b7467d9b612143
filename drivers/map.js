import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as NativeMap,
  ViewAnnotation,
} from '@maplibre/maplibre-react-native';
import { Paths } from 'expo-file-system';
import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { toLonLat } from '../common/geo/distance';

const toPoint = ([lon, lat]) => ({ lat, lon });
const toViewState = ({ center, zoom }) => ({ center: toLonLat(center), zoom });
const toPress = ({ nativeEvent }) => ({
  point: toPoint(nativeEvent.lngLat),
  pixel: nativeEvent.point,
});

// Android counts some of the app's own animations as user interaction.
const isGesture = ({ userInteraction, animated }) => userInteraction && !animated;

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
  const styleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);

  useImperativeHandle(ref, () => ({
    moveCamera(camera, durationMs) {
      // iOS turns a zoom into an altitude and back, which would drift while following a position.
      const { center, zoom } = toViewState(camera);
      const stop = zoom === reportedZoomRef.current ? { center } : { center, zoom };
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
      onLongPress={(event) => onLongPress?.(toPress(event).point)}
      onRegionWillChange={({ nativeEvent }) => isGesture(nativeEvent) && onPan()}
      onRegionDidChange={handleRegionChange}
      onDidFinishLoadingStyle={handleStyleLoaded}
      onDidFinishLoadingMap={handleStyleLoaded}
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} {...limits} />
      {children}
    </NativeMap>
  );
}

function Overlay({ id, data, layers, beforeId }) {
  const dataJson = useMemo(() => JSON.stringify(data), [data]);
  return (
    <GeoJSONSource id={id} data={dataJson}>
      {layers.map((layer) => (
        <Layer key={layer.id} beforeId={beforeId} {...layer} />
      ))}
    </GeoJSONSource>
  );
}

function Marker({ id, point, onMove, onPress, children }) {
  function handlePress(event) {
    event.stopPropagation();
    onPress();
  }
  return (
    <ViewAnnotation
      id={id}
      lngLat={toLonLat(point)}
      draggable={Boolean(onMove)}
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
