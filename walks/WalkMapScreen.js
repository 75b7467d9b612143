import { useState } from 'react';
import EmptyState from '../common/components/EmptyState';
import LoadingState from '../common/components/LoadingState';
import NotFoundScreen from '../common/components/NotFoundScreen';
import Screen from '../common/components/Screen';
import MapView from '../map/components/MapView';
import WalkLayers from './components/WalkLayers';
import WalkProfile from './components/WalkProfile';
import useWalk from './hooks/useWalk';
import useWalkTrack from './hooks/useWalkTrack';

export default function WalkMapScreen({ route }) {
  const { walk, summits, offeredHills } = useWalk({ walkId: route.params.walkId });
  const { track, errorMessage } = useWalkTrack({ walk });
  const [cursor, setCursor] = useState(null);
  if (!walk) {
    return <NotFoundScreen itemName="walk" />;
  }
  if (errorMessage) {
    return <EmptyState icon="map" title="No track to show" message={errorMessage} />;
  }
  if (!track) {
    return <LoadingState message="Drawing your track…" />;
  }
  const footer = track.profile.length > 0 && (
    <WalkProfile profile={track.profile} summits={summits} height={96} onScrub={setCursor} />
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <MapView label="Map of the walk" box={track.box}>
        <WalkLayers track={track} summits={summits} offeredHills={offeredHills} cursor={cursor} />
      </MapView>
    </Screen>
  );
}
