import { useNavigation } from '@react-navigation/native';
import { useRecords } from '../../common/hooks/useRecords';
import { routes } from '../services/collections';
import WalkLinesLayer from './WalkLinesLayer';

export default function SavedRoutesLayer() {
  const navigation = useNavigation();
  return (
    <WalkLinesLayer
      id="saved-routes"
      routes={useRecords({ collection: routes })}
      opacity={0.8}
      onPress={(route) => navigation.push('RouteDetail', { routeId: route.id })}
    />
  );
}
