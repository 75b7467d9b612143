import { useNavigation } from '@react-navigation/native';
import { RADIO_PROBLEMS } from '../services/statusText';
import useParty from './useParty';

/** The props of a chip or tile that shows the party's status and opens the Party screen. */
export default function usePartyLinkProps() {
  const navigation = useNavigation();
  const { party } = useParty();
  const problem = RADIO_PROBLEMS[party?.radioStatus];
  const label = party?.members.length > 0 ? `Party of ${party.members.length + 1}` : 'Party';
  return {
    icon: problem ? 'warning' : 'people-outline',
    label: problem ? `Party: ${problem.title}` : label,
    onPress: () => navigation.navigate('Party'),
  };
}
