import { useIsFocused } from '@react-navigation/native';
import NotFoundScreen from '../common/components/NotFoundScreen';
import Screen from '../common/components/Screen';
import { getBoundingBox } from '../common/geo/distance';
import { useDatabaseValue } from '../common/hooks/useRecords';
import useWatchedPosition from '../common/hooks/useWatchedPosition';
import MapView from '../map/components/MapView';
import PositionLayer from '../map/layers/PositionLayer';
import RouteOverviewLayer from './layers/RouteOverviewLayer';
import { getRoutePoints } from './services/routeLine';
import { findRoute } from './sharing/services/collections';

export default function RouteMapScreen({ route: { params } }) {
  const route = useDatabaseValue((database) => findRoute(database, params.routeId));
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
