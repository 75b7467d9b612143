import { useIsFocused } from '@react-navigation/native';
import NotFoundScreen from '../common/components/NotFoundScreen';
import Screen from '../common/components/Screen';
import { getBoundingBox } from '../common/geo/distance';
import { useRecord } from '../common/hooks/useRecords';
import useWatchedPosition from '../common/hooks/useWatchedPosition';
import MapView from '../map/components/MapView';
import PositionLayer from '../map/layers/PositionLayer';
import RouteOverviewLayer from './layers/RouteOverviewLayer';
import { routes } from './services/collections';
import { getRoutePoints } from './services/routeLine';

export default function RouteMapScreen({ route: { params } }) {
  const route = useRecord({ collection: routes, id: params.routeId });
  const { position } = useWatchedPosition({ isEnabled: useIsFocused() });
  if (!route) {
    return <NotFoundScreen itemName="route" />;
  }
  return (
    <Screen isScrollable={false}>
      <MapView label={`Map of ${route.name}`} box={getBoundingBox(getRoutePoints(route))}>
        <RouteOverviewLayer route={route} />
        <PositionLayer position={position} />
      </MapView>
    </Screen>
  );
}
