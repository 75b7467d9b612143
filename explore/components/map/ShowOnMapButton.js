import { useNavigation } from '@react-navigation/native';
import ActionTile from '../../../common/components/ActionTile';

export default function ShowOnMapButton({ hill, list }) {
  const navigation = useNavigation();
  const params = hill ? { hillId: hill.id } : { listId: list.id };
  return (
    <ActionTile
      icon="map-outline"
      label="Show on map"
      onPress={() => navigation.push('Map', params)}
    />
  );
}
