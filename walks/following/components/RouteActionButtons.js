import { useNavigation } from '@react-navigation/native';
import Button from '../../../common/components/Button';
import usePublicGhosts from '../../ghosts/hooks/usePublicGhosts';
import useFollowRoute from '../hooks/useFollowRoute';
import { getCourse } from '../services/course';

export default function RouteActionButtons({ route }) {
  const navigation = useNavigation();
  const followRoute = useFollowRoute();
  // Viewing the route online caches its ghosts for offline use.
  usePublicGhosts({ course: getCourse(route) });
  return (
    <>
      <Button
        grow
        icon="navigate"
        label="Follow route"
        onPress={() => followRoute({ routeId: route.id })}
      />
      <Button
        grow
        variant="secondary"
        label="Race a ghost"
        onPress={() => navigation.push('GhostPicker', { routeId: route.id })}
      />
    </>
  );
}
