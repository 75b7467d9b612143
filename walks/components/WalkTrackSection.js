import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../common/components/Card';
import LoadingState from '../../common/components/LoadingState';
import Notice from '../../common/components/Notice';
import MapPreview from '../../map/components/MapPreview';
import WalkLayers from './WalkLayers';
import WalkProfile from './WalkProfile';

const MAP_HEIGHT = 240;

export default function WalkTrackSection({ walk, track, errorMessage, summits, offeredHills }) {
  const navigation = useNavigation();
  const [cursor, setCursor] = useState(null);
  if (errorMessage) {
    return <Notice tone="warning" message={errorMessage} />;
  }
  if (!track) {
    return (
      <Card style={styles.placeholder}>
        <LoadingState message="Drawing your track…" />
      </Card>
    );
  }
  return (
    <>
      <MapPreview
        label="Map of the walk"
        box={track.box}
        height={MAP_HEIGHT}
        onPress={() => navigation.navigate('WalkMap', { walkId: walk.id })}
      >
        <WalkLayers track={track} summits={summits} offeredHills={offeredHills} cursor={cursor} />
      </MapPreview>
      {track.profile.length > 0 && (
        <Card>
          <WalkProfile profile={track.profile} summits={summits} onScrub={setCursor} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { height: MAP_HEIGHT, justifyContent: 'center' },
});
