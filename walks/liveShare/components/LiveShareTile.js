import { useNavigation } from '@react-navigation/native';
import ActionTile from '../../../common/components/ActionTile';

export default function LiveShareTile() {
  const { navigate } = useNavigation();
  return (
    <ActionTile icon="radio-outline" label="Live share" onPress={() => navigate('LiveShare')} />
  );
}
