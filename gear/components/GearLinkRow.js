import { useNavigation } from '@react-navigation/native';
import ListRow from '../../common/components/ListRow';

export default function GearLinkRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="bag-handle-outline"
      title="Gear lists"
      subtitle="What you carry, and what it weighs"
      onPress={() => navigation.navigate('GearLists')}
    />
  );
}
