import AppText from '../common/components/AppText';
import Card from '../common/components/Card';
import Column from '../common/components/Column';
import IconButton from '../common/components/IconButton';
import NotFoundScreen from '../common/components/NotFoundScreen';
import Notice from '../common/components/Notice';
import Row from '../common/components/Row';
import Screen from '../common/components/Screen';
import ScreenHeader from '../common/components/ScreenHeader';
import Slot from '../common/components/Slot';
import { getBoundingBox } from '../common/geo/distance';
import { useRecord } from '../common/hooks/useRecords';
import MapPreview from '../map/components/MapPreview';
import RouteFigures from './components/RouteFigures';
import RouteHeadline from './components/RouteHeadline';
import RouteManageSection from './components/RouteManageSection';
import RouteReport from './components/RouteReport';
import { FOOTER_CLEARANCE_PROPS } from './footerClearance';
import useSavedRoutes from './hooks/useSavedRoutes';
import RouteOverviewLayer from './layers/RouteOverviewLayer';
import { routes } from './services/collections';
import { getRoutePoints } from './services/routeLine';

export default function RouteDetailScreen({ route: { params }, navigation }) {
  const { routeId } = params;
  const route = useRecord({ collection: routes, id: routeId });
  const { isReadOnly, checkCanSave } = useSavedRoutes();
  if (!route) {
    return <NotFoundScreen itemName="route" />;
  }
  const points = getRoutePoints(route);

  const footer = (
    <Row>
      <Slot name="routeDetail.actions" route={route} />
    </Row>
  );
  return (
    <Screen footer={footer}>
      <ScreenHeader>
        <IconButton
          icon="create-outline"
          label="Edit route"
          onPress={() => checkCanSave(routeId) && navigation.push('Planner', { routeId })}
        />
      </ScreenHeader>
      <MapPreview
        label="Open the map of this route"
        height={260}
        box={getBoundingBox(points)}
        {...FOOTER_CLEARANCE_PROPS}
        onPress={() => navigation.push('RouteMap', { routeId })}
      >
        <RouteOverviewLayer route={route} />
      </MapPreview>
      <Card>
        <Column gap={2}>
          <AppText variant="title">{route.name}</AppText>
          <RouteHeadline route={route} />
        </Column>
        <RouteFigures figures={route} />
      </Card>
      {isReadOnly(route) && (
        <Notice
          icon="lock-closed"
          message="This route is past the free plan’s limit. You can walk it, but not change it."
        />
      )}
      <RouteReport route={route} />
      <Slot name="routeDetail.sections" route={route} points={points} />
      <RouteManageSection route={route} />
    </Screen>
  );
}
