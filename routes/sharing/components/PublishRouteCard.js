import { useNavigation } from '@react-navigation/native';
import Card from '../../../common/components/Card';
import ListRow from '../../../common/components/ListRow';
import { useDatabaseValue } from '../../../common/hooks/useRecords';
import { findPublication } from '../services/publishing';

export default function PublishRouteCard({ route }) {
  const navigation = useNavigation();
  const publication = useDatabaseValue((database) => findPublication(database, route.id));
  const isPublishedCopy = 'authorName' in route;
  if (isPublishedCopy) {
    return null;
  }
  return (
    <Card isList>
      <ListRow
        icon={publication ? 'qr-code-outline' : 'earth-outline'}
        title={publication ? 'Published' : 'Publish this route'}
        subtitle={
          publication ? 'Share its link, or withdraw it' : 'Let other walkers follow and race it'
        }
        onPress={() => navigation.push('PublishRoute', { routeId: route.id })}
      />
    </Card>
  );
}
