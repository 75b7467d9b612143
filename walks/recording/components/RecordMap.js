import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Column from '../../../common/components/Column';
import Slot from '../../../common/components/Slot';
import { getBoundingBox } from '../../../common/geo/distance';
import { spacing } from '../../../common/theme';
import HillsLayer from '../../../hills/layers/HillsLayer';
import MapButton from '../../../map/components/MapButton';
import MapControls from '../../../map/components/MapControls';
import MapView from '../../../map/components/MapView';
import RegionOffer from '../../../map/components/RegionOffer';
import PositionLayer from '../../../map/layers/PositionLayer';
import useFollowing from '../../following/hooks/useFollowing';
import LiveTrackLayer from './LiveTrackLayer';
import StatusBanner from './StatusBanner';
import SummitBanner from './SummitBanner';

const WALKING_ZOOM = 14;

export default function RecordMap({ state, position, onRequestPosition }) {
  const mapRef = useRef(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const [bannerHeight, setBannerHeight] = useState(0);
  const [firstPosition, setFirstPosition] = useState(position);
  if (position && !firstPosition) {
    setFirstPosition(position);
  }
  const isIdle = state.status === 'idle';
  const { course } = useFollowing();
  const courseBox = useMemo(() => course && getBoundingBox(course.line.points), [course]);

  function followPosition() {
    setIsFollowing(true);
    if (position) {
      mapRef.current.centerOn(position, { zoom: WALKING_ZOOM });
    } else {
      onRequestPosition();
    }
  }

  return (
    <Column fill>
      <MapView
        ref={mapRef}
        label="Map of your walk"
        box={firstPosition ? undefined : courseBox}
        center={firstPosition ?? undefined}
        zoom={WALKING_ZOOM}
        follow={isFollowing ? position : null}
        padding={{ top: bannerHeight }}
        onPan={() => setIsFollowing(false)}
      >
        <Slot name="record.layers" />
        {!isIdle && <LiveTrackLayer key={state.walkId} />}
        <HillsLayer />
        <PositionLayer position={position} />
      </MapView>
      <View
        style={styles.banners}
        onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}
      >
        {isIdle ? position && <RegionOffer point={position} /> : <StatusBanner state={state} />}
        <SummitBanner state={state} />
        <Slot name="record.banner" />
      </View>
      <MapControls style={styles.controls}>
        <Slot name="record.controls" />
        <MapButton
          icon="locate"
          label="Follow my position"
          isActive={isFollowing && Boolean(position)}
          onPress={followPosition}
        />
      </MapControls>
    </Column>
  );
}

const styles = StyleSheet.create({
  banners: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  controls: { bottom: spacing.section + spacing.sm },
});
