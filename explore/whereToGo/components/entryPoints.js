import { useNavigation } from '@react-navigation/native';
import Card from '../../../common/components/Card';
import Chip from '../../../common/components/Chip';
import ListRow from '../../../common/components/ListRow';

export function WhereToGoCard() {
  const navigation = useNavigation();
  return (
    <Card isList>
      <ListRow
        icon="partly-sunny"
        title="Where to go"
        subtitle="Your remaining hills, ranked by the weather"
        onPress={() => navigation.push('WhereToGo')}
      />
    </Card>
  );
}

export function WhereToGoChip() {
  const navigation = useNavigation();
  return (
    <Chip
      isOverMap
      icon="partly-sunny-outline"
      label="Where to go"
      onPress={() => navigation.push('WhereToGo')}
    />
  );
}
