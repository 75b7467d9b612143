import { useNavigation } from '@react-navigation/native';
import ListRow from '../../common/components/ListRow';
import useParty from '../hooks/useParty';
import { summariseParty } from '../services/statusText';

export default function PartyOptionRow() {
  const navigation = useNavigation();
  const { party } = useParty();
  return (
    <ListRow
      icon="people-outline"
      title="Party"
      subtitle={party ? summariseParty(party) : 'See each other on the map with no signal'}
      onPress={() => navigation.navigate('Party')}
    />
  );
}
