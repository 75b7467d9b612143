import { useEffect, useEffectEvent, useState } from 'react';
import usePointPickerBridge from '../../bridges/usePointPickerBridge';
import Button from '../../common/components/Button';
import EmptyState from '../../common/components/EmptyState';
import LoadingState from '../../common/components/LoadingState';
import Screen from '../../common/components/Screen';
import useCurrentPosition from '../../common/hooks/useCurrentPosition';
import DestinationList from './components/DestinationList';

export default function WhereToGoScreen({ route }) {
  const { pickPoint } = usePointPickerBridge();
  const { position, locate, errorMessage } = useCurrentPosition({ showsErrorInline: true });
  const [chosenPoint, setChosenPoint] = useState(null);
  const origin = chosenPoint ?? position;

  const locateOnMount = useEffectEvent(locate);
  useEffect(() => {
    locateOnMount();
  }, []);

  async function chooseOrigin() {
    const point = await pickPoint({ title: 'Where will you start?', point: origin ?? undefined });
    if (point) {
      setChosenPoint(point);
    }
  }

  if (origin) {
    return (
      <Screen isScrollable={false}>
        <DestinationList
          origin={origin}
          originName={chosenPoint ? 'your pin' : 'you'}
          initialDate={route.params?.date}
          onChangeOrigin={chooseOrigin}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {errorMessage ? (
        <EmptyState icon="location-outline" title="Where will you start?" message={errorMessage} />
      ) : (
        <LoadingState message="Finding where you are…" />
      )}
      <Button icon="map-outline" label="Choose on the map" onPress={chooseOrigin} />
      {Boolean(errorMessage) && (
        <Button variant="link" label="Try my location again" onPress={locate} />
      )}
    </Screen>
  );
}
