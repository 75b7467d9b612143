import { useNavigation } from '@react-navigation/native';
import Row from '../../../common/components/Row';
import { joinDetails } from '../../../common/format/text';
import useFormatters from '../../../common/hooks/useFormatters';
import { describeGhost } from '../../ghosts/services/ghosts';
import RecordBanner from '../../recording/components/RecordBanner';
import useFollowRoute from '../hooks/useFollowRoute';
import BannerButton from './BannerButton';

/** The route and ghost that the next walk will follow. */
export default function SelectedRouteBanner({ route, course: { isReversed }, ghost }) {
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const followRoute = useFollowRoute();
  return (
    <RecordBanner
      icon="trail-sign"
      title={route.name}
      message={joinDetails(
        formatDistance(route.distanceM),
        isReversed && 'In reverse',
        ghost && describeGhost(ghost),
      )}
    >
      <Row>
        <BannerButton
          label={ghost ? 'Change ghost' : 'Add a ghost'}
          onPress={() => navigation.push('GhostPicker', { routeId: route.id, isReversed })}
        />
        <BannerButton label="Clear route" onPress={() => followRoute({ routeId: null })} />
      </Row>
    </RecordBanner>
  );
}
