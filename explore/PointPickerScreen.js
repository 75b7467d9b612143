import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenRequest, useScreenResponse } from '../bridges/useScreenRequest';
import AppText from '../common/components/AppText';
import Button from '../common/components/Button';
import Column from '../common/components/Column';
import Icon from '../common/components/Icon';
import IconButton from '../common/components/IconButton';
import Screen from '../common/components/Screen';
import ScreenHeader from '../common/components/ScreenHeader';
import useWatchedPosition from '../common/hooks/useWatchedPosition';
import HillsLayer from '../hills/layers/HillsLayer';
import MapButton from '../map/components/MapButton';
import MapControls from '../map/components/MapControls';
import MapView from '../map/components/MapView';
import PositionLayer from '../map/layers/PositionLayer';
import { formatPosition } from './services/positionText';

const PIN_SIZE = 44;
const MIN_AIMING_ZOOM = 11;
const ZOOM_STEP = 2.5;

export default function PointPickerScreen() {
  const { params, respond } = useScreenResponse();
  const requestSearch = useScreenRequest({ screenName: 'MapSearch' });
  const { position } = useWatchedPosition({ isEnabled: useIsFocused() });
  const mapRef = useRef(null);
  const [camera, setCamera] = useState(null);
  const point = camera?.center;
  const movePin = (target) => target && mapRef.current.centerOn(target);

  // A tap is imprecise at low zoom, so each tap zooms in by one step.
  function zoomTowards(target) {
    const zoom = camera.zoom < MIN_AIMING_ZOOM ? camera.zoom + ZOOM_STEP : camera.zoom;
    mapRef.current.centerOn(target, { zoom });
  }

  const footer = (
    <>
      <Column gap={0}>
        <AppText variant="section" align="center">
          {point ? formatPosition(point) : ' '}
        </AppText>
        <AppText variant="caption" color="muted" align="center">
          Drag the map under the pin, or tap a spot.
        </AppText>
      </Column>
      <Button label="Use this point" disabled={!point} onPress={() => respond(point)} />
    </>
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <ScreenHeader title={params.title}>
        <IconButton
          icon="search"
          label="Search the map"
          onPress={async () => movePin((await requestSearch())?.point)}
        />
      </ScreenHeader>
      <MapView ref={mapRef} center={params.point} onPress={zoomTowards} onCameraChange={setCamera}>
        <HillsLayer />
        <PositionLayer position={position} />
      </MapView>
      <View style={styles.pin}>
        <Icon name="location-sharp" size={PIN_SIZE} color="primary" />
      </View>
      {position && (
        <MapControls style={styles.controls}>
          <MapButton icon="locate" label="Show my position" onPress={() => movePin(position)} />
        </MapControls>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    left: '50%',
    bottom: '50%',
    marginLeft: -PIN_SIZE / 2,
    marginBottom: -4,
    pointerEvents: 'none',
  },
  controls: { bottom: 30 },
});
