import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import useEntitlement from '../account/hooks/useEntitlement';
import useUpgradePrompt from '../account/hooks/useUpgradePrompt';
import { FREE_LIMITS } from '../account/services/permissions';
import AppText from '../common/components/AppText';
import Button from '../common/components/Button';
import Card from '../common/components/Card';
import EmptyState from '../common/components/EmptyState';
import Icon from '../common/components/Icon';
import Row from '../common/components/Row';
import Screen from '../common/components/Screen';
import VirtualList from '../common/components/VirtualList';
import useAsyncAction from '../common/hooks/useAsyncAction';
import useRuntime from '../common/hooks/useRuntime';
import { spacing } from '../common/theme';
import RouteHeadline from './components/RouteHeadline';
import RouteSummaryRow from './components/RouteSummaryRow';
import useSavedRoutes from './hooks/useSavedRoutes';
import { readRouteFile } from './services/routeFiles';

function RouteSources({ navigation }) {
  const { drivers, services } = useRuntime();
  const { checkPermission } = useUpgradePrompt();
  const { addRoute } = useSavedRoutes();
  const importing = useAsyncAction({
    async action() {
      const [file] = checkPermission({ action: 'importTracks' })
        ? await drivers.documents.pickFiles()
        : [];
      const record = file && (await addRoute(await readRouteFile(services.routing, file)));
      if (record) {
        navigation.push('RouteDetail', { routeId: record.id });
      }
    },
  });
  return (
    <Row wrap>
      <Button
        grow
        variant="secondary"
        icon="analytics-outline"
        label="Find walks"
        onPress={() => navigation.push('WalkFinder')}
      />
      <Button
        grow
        variant="secondary"
        icon="download-outline"
        label="Import GPX"
        isBusy={importing.isBusy}
        onPress={importing.run}
      />
    </Row>
  );
}

function AllowanceNote({ routeCount }) {
  const { isPremium } = useEntitlement();
  if (isPremium || routeCount === 0) {
    return null;
  }
  return (
    <AppText variant="caption" color="muted" align="center" style={styles.item}>
      {routeCount > FREE_LIMITS.saveRoute
        ? `On the free plan, your oldest ${FREE_LIMITS.saveRoute} routes can be changed.`
        : `${routeCount} of ${FREE_LIMITS.saveRoute} routes on the free plan`}
    </AppText>
  );
}

const EMPTY_STATE = (
  <EmptyState
    icon="trail-sign-outline"
    title="No saved routes yet"
    message="Tap out a route on the map, or let Fellmark find one over hills you have still to climb."
  />
);

export default function RoutesScreen({ navigation }) {
  const { savedRoutes, isReadOnly } = useSavedRoutes();
  const newestFirst = useMemo(
    () => [...savedRoutes].sort((a, b) => b.createdAt - a.createdAt),
    [savedRoutes],
  );

  const renderRoute = ({ item: route }) => (
    <Card style={styles.item} onPress={() => navigation.push('RouteDetail', { routeId: route.id })}>
      <RouteSummaryRow
        route={route}
        trailing={
          <Icon
            name={isReadOnly(route) ? 'lock-closed' : 'chevron-forward'}
            size={18}
            color="muted"
          />
        }
      >
        <RouteHeadline route={route} variant="caption" />
      </RouteSummaryRow>
    </Card>
  );

  return (
    <Screen
      isScrollable={false}
      footer={<Button icon="add" label="Plan a route" onPress={() => navigation.push('Planner')} />}
    >
      <VirtualList
        data={newestFirst}
        renderItem={renderRoute}
        ListHeaderComponent={<RouteSources navigation={navigation} />}
        ListEmptyComponent={EMPTY_STATE}
        ListFooterComponent={<AllowanceNote routeCount={savedRoutes.length} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { marginTop: spacing.gap },
});
