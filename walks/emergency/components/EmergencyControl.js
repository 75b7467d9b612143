import { useNavigation } from '@react-navigation/native';
import MapButton from '../../../map/components/MapButton';

export default function EmergencyControl() {
  const navigation = useNavigation();
  return (
    <MapButton
      icon="medkit"
      color="danger"
      label="Emergency"
      onPress={() => navigation.navigate('Emergency')}
    />
  );
}
