import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../common/components/ListRow';
import { formatPartialDate } from '../../../common/format/dates';
import { formatCount, joinDetails } from '../../../common/format/text';
import { getHillList } from '../../../hills/services/hillTable';
import BadgeArt from '../badges/BadgeArt';

export default function CompletedListRow({ badge }) {
  const navigation = useNavigation();
  const list = getHillList(badge.listId);
  return (
    <ListRow
      leading={<BadgeArt isEarned kind="completion" emblem="trophy" size={48} />}
      title={list.name}
      subtitle={joinDetails(
        formatCount(list.hillCount, 'hill'),
        badge.earnedOn && formatPartialDate(badge.earnedOn),
      )}
      onPress={() => navigation.navigate('CompletionCard', { listId: list.id })}
    />
  );
}
