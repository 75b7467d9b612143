import { useNavigation } from '@react-navigation/native';
import ActionTile from '../../../common/components/ActionTile';
import { useDatabaseValue } from '../../../common/hooks/useRecords';
import { COMPLETION_THRESHOLD, getMilestoneBadge } from '../../../hills/services/milestones';

export default function CompletionCardButton({ list }) {
  const navigation = useNavigation();
  const badge = useDatabaseValue((database) =>
    getMilestoneBadge(database, list.id, COMPLETION_THRESHOLD),
  );
  if (!badge) {
    return null;
  }
  return (
    <ActionTile
      icon="trophy-outline"
      label="Completion card"
      onPress={() => navigation.navigate('CompletionCard', { listId: list.id })}
    />
  );
}
