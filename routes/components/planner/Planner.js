import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Screen from '../../../common/components/Screen';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useDiscardGuard from '../../../common/hooks/useDiscardGuard';
import usePlanner from '../../hooks/usePlanner';
import useRouteSummits from '../../hooks/useRouteSummits';
import useSavedRoutes from '../../hooks/useSavedRoutes';
import { suggestRouteName } from '../../services/routeSummary';
import RouteNameSheet from '../RouteNameSheet';
import PlannerMap from './PlannerMap';
import PlannerSheet from './PlannerSheet';
import WaypointSheet from './WaypointSheet';

const ESTIMATED_SHEET_HEIGHT = 130;

/** Edits `initialRoute`, which has an `id` if it is already saved. */
export default function Planner({ initialRoute, initialCamera }) {
  const navigation = useNavigation();
  const planner = usePlanner({ initialRoute });
  const { savedRoutes, checkCanSave, addRoute, updateRoute } = useSavedRoutes();
  const { allowLeaving } = useDiscardGuard({ hasChanges: planner.canUndo });
  const { summits } = useRouteSummits({ hillIds: planner.route?.hillIds });
  const [sheetHeight, setSheetHeight] = useState(ESTIMATED_SHEET_HEIGHT);
  const [selectedWaypointId, setSelectedWaypointId] = useState(null);
  const [scrub, setScrub] = useState({});
  const [isNaming, setIsNaming] = useState(false);

  async function saveNewRoute(name) {
    const record = await addRoute({ ...planner.route, name });
    if (record) {
      allowLeaving();
      navigation.replace('RouteDetail', { routeId: record.id });
    }
  }

  const saving = useAsyncAction({
    async action() {
      if (!savedRoutes.some(({ id }) => id === initialRoute.id)) {
        setIsNaming(checkCanSave());
      } else if (await updateRoute(initialRoute.id, planner.route)) {
        allowLeaving();
        navigation.goBack();
      }
    },
  });

  return (
    <Screen isScrollable={false}>
      <PlannerMap
        planner={planner}
        initialCamera={initialCamera}
        cursor={scrub.route === planner.route ? scrub.sample : null}
        coveredHeight={sheetHeight}
        onSelectWaypoint={setSelectedWaypointId}
      />
      <PlannerSheet
        planner={planner}
        collapsedHeight={sheetHeight}
        onCollapsedHeightChange={setSheetHeight}
        onSave={saving.run}
        onScrub={(sample) => setScrub({ route: planner.route, sample })}
        onSelectWaypoint={setSelectedWaypointId}
      />
      <WaypointSheet
        planner={planner}
        waypointId={selectedWaypointId}
        onClose={() => setSelectedWaypointId(null)}
      />
      {isNaming && (
        <RouteNameSheet
          title="Name this route"
          initialName={initialRoute.name ?? suggestRouteName(summits.map(({ id }) => id))}
          onSubmit={saveNewRoute}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}
