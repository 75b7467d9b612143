import { useNavigation } from '@react-navigation/native';
import AppText from '../../common/components/AppText';
import ListRow from '../../common/components/ListRow';
import useProgress from '../hooks/useProgress';
import { formatTally } from './ListProgressSummary';

export default function ListProgressRow({ list }) {
  const navigation = useNavigation();
  const listProgress = useProgress().getListProgress(list.id);
  return (
    <ListRow
      title={list.name}
      trailing={
        <AppText color="muted">{`${formatTally(listProgress)} · ${listProgress.percentage}%`}</AppText>
      }
      onPress={() => navigation.push('ListDetail', { listId: list.id })}
    />
  );
}
