import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../common/components/Button';
import EmptyState from '../../common/components/EmptyState';
import Row from '../../common/components/Row';
import Screen from '../../common/components/Screen';
import VirtualList from '../../common/components/VirtualList';
import { useRecords } from '../../common/hooks/useRecords';
import useRuntime from '../../common/hooks/useRuntime';
import { spacing } from '../../common/theme';
import { routes } from '../../routes/services/collections';
import RouteCard from '../../routes/sharing/components/RouteCard';
import { cachedSharedRoutes } from '../../routes/sharing/services/collections';
import useFollowRoute from './hooks/useFollowRoute';

const sortNewestFirst = (records) =>
  [...records].sort((first, second) => second.updatedAt - first.updatedAt);

export default function RoutePickerScreen({ navigation }) {
  const { recorder } = useRuntime().services;
  const followRoute = useFollowRoute();
  const savedRoutes = useRecords({ collection: routes });
  const sharedRoutes = useRecords({ collection: cachedSharedRoutes });
  const allRoutes = useMemo(
    () => [savedRoutes, sharedRoutes].flatMap(sortNewestFirst),
    [savedRoutes, sharedRoutes],
  );

  const renderRoute = ({ item: route }) => (
    <RouteCard
      route={route}
      style={styles.card}
      onPress={() => followRoute({ routeId: route.id })}
    />
  );
  const emptyState = (
    <EmptyState
      icon="trail-sign-outline"
      title="No routes to follow yet"
      message="Plan one, or open one that another walker has published."
    >
      <Button label="Plan a route" onPress={() => navigation.push('Planner')} />
    </EmptyState>
  );
  const footer = (
    <Row wrap>
      <Button
        grow
        variant="secondary"
        icon="link"
        label="Open a link"
        onPress={() => navigation.push('RouteLink')}
      />
      {recorder.getState().routeId !== null && (
        <Button
          grow
          variant="secondary"
          label="No route"
          onPress={() => followRoute({ routeId: null })}
        />
      )}
    </Row>
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <VirtualList data={allRoutes} renderItem={renderRoute} ListEmptyComponent={emptyState} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.gap },
});
