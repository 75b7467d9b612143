import { useNavigation } from '@react-navigation/native';
import Button from '../../../common/components/Button';
import Card from '../../../common/components/Card';
import Slot from '../../../common/components/Slot';
import SwitchRow from '../../../common/components/SwitchRow';
import { STEP_FLAGS } from '../../services/routeLine';
import RouteReport from '../RouteReport';

function ScramblesCard({ draft, dispatch }) {
  return (
    <Card isList>
      <SwitchRow
        title="Allow scrambles"
        subtitle="Lets legs take narrow ridges and rocky paths, such as Striding Edge, where a slip can be fatal."
        value={draft.allowsScrambles}
        onChange={(allowsScrambles) =>
          dispatch({ type: 'setOptions', options: { allowsScrambles } })
        }
      />
    </Card>
  );
}

export default function PlannerDetails({ planner: { draft, route, points, dispatch }, onScrub }) {
  const navigation = useNavigation();
  const last = draft.waypoints.at(-1);
  const scramblesCard = <ScramblesCard draft={draft} dispatch={dispatch} />;
  // The switch comes first when it may explain a missing leg, or the line that was chosen.
  const isSwitchFirst =
    draft.allowsScrambles || points.some(({ flags }) => flags & STEP_FLAGS.unrouted);
  return (
    <>
      {isSwitchFirst && scramblesCard}
      {route && <RouteReport route={route} onScrub={onScrub} />}
      {route && <Slot name="planner.sections" points={points} />}
      {!isSwitchFirst && scramblesCard}
      <Button
        variant="secondary"
        icon="analytics-outline"
        label="Find multi-summit walks"
        onPress={() =>
          navigation.push('WalkFinder', last && { point: { lat: last.lat, lon: last.lon } })
        }
      />
    </>
  );
}
