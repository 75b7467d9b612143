import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import useMainListIds from '../../../hills/hooks/useMainListIds';
import HillsLayer from '../../../hills/layers/HillsLayer';
import MapPreview from '../../../map/components/MapPreview';
import { getListsBox } from '../../services/mapTarget';

// Starting the map renderer must not compete with the app's first screen.
const START_DELAY_MS = 800;

/** The home screen's map of the walker's main list. */
export default function ListMapCard() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [listId] = useMainListIds();
  const listIds = useMemo(() => [listId], [listId]);
  const box = useMemo(() => getListsBox(listIds), [listIds]);
  const [isWaiting, setIsWaiting] = useState(true);

  useEffect(() => {
    const timer = isFocused ? setTimeout(() => setIsWaiting(false), START_DELAY_MS) : null;
    return () => clearTimeout(timer);
  }, [isFocused]);

  return (
    <MapPreview
      label="Open the map of your hills"
      isWaiting={isWaiting}
      box={box}
      onPress={() => navigation.push('Map', { listId })}
    >
      <HillsLayer listIds={listIds} />
    </MapPreview>
  );
}
