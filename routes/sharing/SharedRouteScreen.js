import { useCallback } from 'react';
import useOnlineQuery from '../../account/hooks/useOnlineQuery';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import EmptyState from '../../common/components/EmptyState';
import LoadingState from '../../common/components/LoadingState';
import Notice from '../../common/components/Notice';
import Row from '../../common/components/Row';
import Screen from '../../common/components/Screen';
import Slot from '../../common/components/Slot';
import { useRecord } from '../../common/hooks/useRecords';
import useRuntime from '../../common/hooks/useRuntime';
import RouteReport from '../components/RouteReport';
import RouteOverviewLayer from '../layers/RouteOverviewLayer';
import { getRoutePoints } from '../services/routeLine';
import BlockAuthorButton from './components/BlockAuthorButton';
import RouteOverview from './components/RouteOverview';
import { cachedSharedRoutes } from './services/collections';

function MissingRouteState({ query }) {
  if (query.errorMessage) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="This route is not on your phone yet"
        message={query.errorMessage}
      >
        <Button label="Try again" onPress={query.reload} />
      </EmptyState>
    );
  }
  if (query.data?.isPublished === false) {
    return (
      <EmptyState
        icon="trail-sign-outline"
        title="This route is not published"
        message="Its author may have withdrawn it, or the link may be incomplete."
      />
    );
  }
  return <LoadingState message="Fetching the route" />;
}

export default function SharedRouteScreen({ route: { params }, navigation }) {
  const { routeId } = params;
  const { sharedRoutes } = useRuntime().services;
  const route = useRecord({ collection: cachedSharedRoutes, id: routeId });
  const load = useCallback(() => sharedRoutes.refreshRoute(routeId), [sharedRoutes, routeId]);
  const query = useOnlineQuery({ load });

  if (!route) {
    return (
      <Screen>
        <MissingRouteState query={query} />
      </Screen>
    );
  }
  return (
    <Screen>
      {query.data?.isPublished === false && (
        <Notice
          tone="warning"
          message="Its author has withdrawn this route. You can still finish your walk on it."
        />
      )}
      <RouteOverview
        route={route}
        authorName={route.authorName}
        onOpenMap={() => navigation.push('RouteMap', { routeId })}
      >
        <RouteOverviewLayer route={route} />
      </RouteOverview>
      <Row wrap>
        <Slot name="sharedRoute.actions" route={route} />
      </Row>
      <AppText variant="caption" color="muted">
        Kept on this phone for use with no signal, without using up a saved route. Nobody has
        checked that it is safe.
      </AppText>
      <RouteReport route={route} />
      <Slot name="routeDetail.sections" route={route} points={getRoutePoints(route)} />
      <BlockAuthorButton route={route} />
    </Screen>
  );
}
