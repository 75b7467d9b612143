import { useNavigation } from '@react-navigation/native';
import AppText from '../../../common/components/AppText';
import Notice from '../../../common/components/Notice';
import { formatGridReference } from '../../../common/geo/gridReference';
import PinLayer from '../../../map/layers/PinLayer';
import RouteLineLayer from '../../layers/RouteLineLayer';
import { START_COLOR } from '../../routeColors';
import { getRoutePoints } from '../../services/routeLine';
import RouteOverview from './RouteOverview';

const START_PIN = { id: 'start', text: 'S', color: START_COLOR };

const describePoint = (point) =>
  formatGridReference(point) ?? `${point.lat.toFixed(4)}, ${point.lon.toFixed(4)}`;

/** Everything that publishing makes public. */
export default function PublicationPreview({ route, authorName }) {
  const navigation = useNavigation();
  const points = getRoutePoints(route);
  const [start, finish] = [points[0], points.at(-1)].map(describePoint);
  return (
    <>
      <Notice
        tone="warning"
        icon="eye"
        title={
          start === finish ? `Starts and ends at ${start}` : `Starts at ${start}, ends at ${finish}`
        }
        message="Anyone will be able to see this exact line and your name. Check that it does not show where you live."
      />
      <RouteOverview
        route={route}
        authorName={authorName}
        onOpenMap={() => navigation.push('RouteMap', { routeId: route.id })}
      >
        <RouteLineLayer points={points} />
        <PinLayer id="public-start" pins={[{ ...points[0], ...START_PIN }]} />
      </RouteOverview>
      <AppText color="muted">
        It gets a link and a QR code, and is listed on the pages of its hills. Later edits do not
        change the published copy. Your walks and times stay private.
      </AppText>
    </>
  );
}
