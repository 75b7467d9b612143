import { useNavigation } from '@react-navigation/native';
import Chip from '../../../common/components/Chip';

export default function LiveShareChip() {
  const { navigate } = useNavigation();
  return <Chip icon="radio-outline" label="Live share" onPress={() => navigate('LiveShare')} />;
}
