import { useCallback, useState } from 'react';
import Button from '../common/components/Button';
import EmptyState from '../common/components/EmptyState';
import LoadingState from '../common/components/LoadingState';
import NotFoundScreen from '../common/components/NotFoundScreen';
import Screen from '../common/components/Screen';
import useRuntime from '../common/hooks/useRuntime';
import RegionOffer from '../map/components/RegionOffer';
import useInstalledPacks from '../map/hooks/useInstalledPacks';
import Planner from './components/planner/Planner';
import useLoadedValue from './hooks/useLoadedValue';
import { getPlannerStart } from './services/plannerStart';

export default function PlannerScreen({ route: { params }, navigation }) {
  const runtime = useRuntime();
  const {
    value: start,
    errorMessage,
    isLoading,
  } = useLoadedValue({
    load: useCallback(() => getPlannerStart(runtime, params ?? {}), [runtime, params]),
    reloadKey: useInstalledPacks(),
  });
  // Once the planner is open, a finished download must not replace the walker's draft.
  const [openedStart, setOpenedStart] = useState(null);
  if (!openedStart && start && !start.explanation) {
    setOpenedStart(start);
    return null;
  }

  if (openedStart) {
    return <Planner {...openedStart} />;
  }
  if (isLoading) {
    return (
      <Screen>
        <LoadingState message="Finding the way" />
      </Screen>
    );
  }
  if (errorMessage) {
    return (
      <Screen>
        <EmptyState icon="alert" title="The planner did not open" message={errorMessage}>
          <Button label="Check your offline maps" onPress={() => navigation.push('Regions')} />
        </EmptyState>
      </Screen>
    );
  }
  if (!start) {
    return <NotFoundScreen itemName="route" />;
  }
  const hasMap = runtime.services.routing.isCovered(start.initialCamera.center);
  return (
    <Screen>
      <EmptyState
        icon="trail-sign-outline"
        title={hasMap ? 'No route to suggest' : 'Download a region first'}
        message={start.explanation}
      />
      <RegionOffer point={start.initialCamera.center} />
      <Button variant="secondary" label="Draw my own route" onPress={() => setOpenedStart(start)} />
    </Screen>
  );
}
