import { useNavigation } from '@react-navigation/native';
import Button from '../../../common/components/Button';

export default function ShowOnMapButton({ hill, list }) {
  const navigation = useNavigation();
  const params = hill ? { hillId: hill.id } : { listId: list.id };
  return (
    <Button
      grow
      variant="secondary"
      icon="map"
      label="Show on map"
      onPress={() => navigation.push('Map', params)}
    />
  );
}
