import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../common/components/ListRow';
import useLiveShare from '../hooks/useLiveShare';

export default function LiveShareOptionRow() {
  const navigation = useNavigation();
  const [status] = useLiveShare().statuses;
  return (
    <ListRow
      icon="radio-outline"
      title="Live share"
      subtitle={status?.title ?? 'Let someone at home follow your walk'}
      onPress={() => navigation.navigate('LiveShare')}
    />
  );
}
