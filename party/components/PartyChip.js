import { useNavigation } from '@react-navigation/native';
import Chip from '../../common/components/Chip';
import useParty from '../hooks/useParty';
import { RADIO_PROBLEMS } from '../services/statusText';

export default function PartyChip({ isOverMap }) {
  const navigation = useNavigation();
  const { party } = useParty();
  const problem = RADIO_PROBLEMS[party?.radioStatus];
  const label = party?.members.length > 0 ? `Party of ${party.members.length + 1}` : 'Party';
  return (
    <Chip
      isOverMap={isOverMap}
      icon={problem ? 'warning' : 'people-outline'}
      label={problem ? `Party: ${problem.title}` : label}
      onPress={() => navigation.navigate('Party')}
    />
  );
}
