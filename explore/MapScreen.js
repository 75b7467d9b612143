import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenRequest } from '../bridges/useScreenRequest';
import Slot from '../common/components/Slot';
import useRuntime from '../common/hooks/useRuntime';
import useWatchedPosition from '../common/hooks/useWatchedPosition';
import MapView from '../map/components/MapView';
import PositionLayer from '../map/layers/PositionLayer';
import MapActions, { ACTION_ROW_HEIGHT } from './components/map/MapActions';
import MapTopBar, { TOP_BAR_HEIGHT } from './components/map/MapTopBar';
import SelectableLayers from './components/map/SelectableLayers';
import SelectionSheet from './components/map/SelectionSheet';
import useHillFilter from './hooks/useHillFilter';
import useMapTarget from './hooks/useMapTarget';
import usePositionFollowing from './hooks/usePositionFollowing';
import { getSelectionZoom } from './services/mapTarget';

// With less map than this above the sheet, the chips and notices would cover the selection.
const MIN_HEIGHT_FOR_CHIPS = 360;

function MapContent({ params }) {
  const { regions } = useRuntime().services;
  const mapRef = useRef(null);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const requestSearch = useScreenRequest({ screenName: 'MapSearch' });
  const location = useWatchedPosition({ isEnabled: isFocused });
  const [camera, setCamera] = useState(null);
  const target = useMapTarget({ params, camera });
  const filter = useHillFilter({ initialScope: target.listId });
  const [selection, setSelection] = useState(target.selection);
  const [screenHeight, setScreenHeight] = useState(Infinity);
  const [sheetHeight, setSheetHeight] = useState(0);
  const coveredHeight = selection ? sheetHeight : 0;
  const [isFollowing, setIsFollowing] = usePositionFollowing({ hasTarget: Boolean(params) });

  useEffect(() => {
    if (selection) {
      mapRef.current.centerOn(selection.point, {
        zoom: selection.zoom ?? getSelectionZoom(regions, selection.point),
      });
    }
  }, [regions, selection, sheetHeight]);

  function showSelection(nextSelection) {
    if (nextSelection) {
      setIsFollowing(false);
      setSelection(nextSelection);
    }
  }

  return (
    <View
      style={styles.screen}
      onLayout={(event) => setScreenHeight(event.nativeEvent.layout.height)}
    >
      {isFocused && <StatusBar style="dark" />}
      <MapView
        ref={mapRef}
        {...target.cameraProps}
        follow={isFollowing ? location.position : null}
        padding={{
          top: insets.top + TOP_BAR_HEIGHT,
          bottom: Math.max(coveredHeight, ACTION_ROW_HEIGHT),
        }}
        footerBottom={coveredHeight}
        onCameraChange={setCamera}
        onPan={() => setIsFollowing(false)}
        onPress={() => setSelection(null)}
        onLongPress={(point) => showSelection({ point, zoom: camera.zoom })}
      >
        <SelectableLayers
          filter={filter}
          selection={selection}
          onPressHill={(hill) => showSelection({ hill, point: hill, zoom: camera.zoom })}
        />
        {camera && <Slot name="map.layers" camera={camera} center={camera.center} />}
        <PositionLayer position={location.position} />
      </MapView>

      <MapTopBar
        camera={camera}
        filter={filter}
        showsChips={!selection || screenHeight - sheetHeight >= MIN_HEIGHT_FOR_CHIPS}
        onSearch={async () => showSelection(await requestSearch())}
      />
      {camera && (
        <MapActions
          {...location}
          camera={camera}
          sheetHeight={coveredHeight}
          isFollowing={isFollowing}
          onChangeFollowing={setIsFollowing}
        />
      )}
      {selection && (
        <SelectionSheet
          selection={selection}
          position={location.position}
          onHeightChange={setSheetHeight}
          onClose={() => setSelection(null)}
        />
      )}
    </View>
  );
}

export default function MapScreen({ route }) {
  return <MapContent key={JSON.stringify(route.params)} params={route.params} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
