// The map driver on maplibre-gl. drivers/map.js is the phone's.
import 'maplibre-gl/dist/maplibre-gl.css';
import { Map as WebMap, Marker as WebMarker, prewarm } from 'maplibre-gl';
import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { toLonLat } from '../../../common/geo/distance';
import { listenToGestures, toPoint } from './gestures';
import { mountedMaps } from './inspection';
import { getFileUrl, registerArchives } from './protocols';

const EMPTY_DATA = { type: 'FeatureCollection', features: [] };

/** The map, once its style has loaded. */
const LoadedMapContext = createContext(null);

function createMap(container, { label, mapStyle, initialCamera, isInteractive, limits }) {
  // Keeps the workers alive between screens.
  prewarm();
  registerArchives(mapStyle);
  return new WebMap({
    container,
    style: mapStyle,
    center: toLonLat(initialCamera.center),
    zoom: initialCamera.zoom,
    ...limits,
    interactive: isInteractive,
    locale: { 'Map.Title': label },
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    trackResize: false,
    renderWorldCopies: false,
    validateStyle: false,
    fadeDuration: 0,
  });
}

function Renderer({ ref, children, ...props }) {
  const containerRef = useRef(null);
  const mapRef = useRef(null);
  const [loadedMap, setLoadedMap] = useState(null);
  const getProps = useLatestCallback(() => props);

  useLayoutEffect(() => {
    const map = createMap(containerRef.current, getProps());
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.once('style.load', () => setLoadedMap(map));
    listenToGestures(map, getProps);
    // A hidden screen has no size, and resizing to that would draw the map again for nothing.
    const observer = new ResizeObserver(
      ([{ contentRect }]) => contentRect.width > 0 && map.resize(),
    );
    observer.observe(containerRef.current);
    mapRef.current = map;
    mountedMaps.add(map);
    return () => {
      observer.disconnect();
      mountedMaps.delete(map);
      map.remove();
    };
  }, [getProps]);

  useImperativeHandle(ref, () => ({
    moveCamera({ center, zoom }, durationMs) {
      mapRef.current.easeTo({ center: toLonLat(center), zoom, duration: durationMs });
    },
    async queryFeatures(pixelBox, layerIds) {
      const layers = layerIds.filter((id) => mapRef.current.getLayer(id));
      return mapRef.current.queryRenderedFeatures(pixelBox, { layers });
    },
  }));

  return (
    <LoadedMapContext value={loadedMap}>
      <View ref={containerRef} style={styles.map} />
      {children}
    </LoadedMapContext>
  );
}

function Overlay({ id, data, layers, beforeId }) {
  const map = useContext(LoadedMapContext);
  const layersJson = JSON.stringify(layers);

  useEffect(() => {
    if (!mountedMaps.has(map)) {
      return undefined;
    }
    const styleLayers = JSON.parse(layersJson);
    map.addSource(id, { type: 'geojson', data: EMPTY_DATA });
    styleLayers.forEach((layer) => map.addLayer({ ...layer, source: id }, beforeId));
    return () => {
      if (mountedMaps.has(map)) {
        styleLayers.forEach((layer) => map.removeLayer(layer.id));
        map.removeSource(id);
      }
    };
  }, [map, id, layersJson, beforeId]);

  useEffect(() => {
    if (mountedMaps.has(map)) {
      map.getSource(id).setData(data);
    }
  }, [map, id, layersJson, beforeId, data]);

  return null;
}

function Marker({ point, onMove, onPress, children }) {
  const map = useContext(LoadedMapContext);
  const [marker] = useState(() => new WebMarker({ element: document.createElement('div') }));
  const handleMove = useLatestCallback(() => onMove(toPoint(marker.getLngLat())));
  const handlePress = useLatestCallback(onPress);
  const isDraggable = Boolean(onMove);

  useEffect(() => {
    marker.setLngLat([point.lon, point.lat]).setDraggable(isDraggable);
  }, [marker, point.lat, point.lon, isDraggable]);

  useEffect(() => {
    if (!mountedMaps.has(map)) {
      return undefined;
    }
    const element = marker.addTo(map).getElement();
    // The child has the role and the label.
    ['role', 'aria-label'].forEach((name) => element.removeAttribute(name));
    element.onclick = () => handlePress();
    const subscription = marker.on('dragend', handleMove);
    return () => {
      subscription.unsubscribe();
      marker.remove();
    };
  }, [map, marker, handleMove, handlePress]);

  return createPortal(children, marker.getElement());
}

export default { Renderer, Overlay, Marker, getFileUrl };

const styles = StyleSheet.create({
  map: { flex: 1 },
});
