import { useNavigation } from '@react-navigation/native';
import useSession from '../../../account/hooks/useSession';
import Button from '../../../common/components/Button';
import Card from '../../../common/components/Card';
import ListRow from '../../../common/components/ListRow';
import { formatTimeAndDay } from '../services/shareTime';

export default function LinkDetailsCard({ share, now, onRenew }) {
  const navigation = useNavigation();
  const { displayName } = useSession();
  const { expiresAt } = share.confirmed ?? share;
  return (
    <Card isList>
      <ListRow
        icon="hourglass-outline"
        title={now < expiresAt ? 'Expires' : 'Expired'}
        subtitle={`At ${formatTimeAndDay(expiresAt)}`}
        trailing={<Button variant="secondary" label="Renew" onPress={onRenew} />}
      />
      <ListRow
        icon="person-outline"
        title="Your name on the page"
        subtitle={displayName}
        onPress={() => navigation.navigate('DisplayName')}
      />
    </Card>
  );
}
