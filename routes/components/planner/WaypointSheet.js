import Column from '../../../common/components/Column';
import ListRow from '../../../common/components/ListRow';
import Sheet from '../../../common/components/Sheet';
import { getWaypointTitle } from './waypointLabels';

function listActions({ draft, dispatch, setPendingEdit }, index) {
  const { id, endsDay } = draft.waypoints[index];
  const isFirst = index === 0;
  const isLast = index === draft.waypoints.length - 1;
  const moveToIndex = (toIndex) => dispatch({ type: 'reorderWaypoint', fromIndex: index, toIndex });
  return [
    {
      icon: 'moon-outline',
      title: endsDay ? 'Do not end the day here' : 'End the day here',
      isHidden: draft.type !== 'multiDay' || isFirst || isLast,
      run: () => dispatch({ type: 'updateWaypoint', id, fields: { endsDay: !endsDay } }),
    },
    { icon: 'move', title: 'Move on the map', run: () => setPendingEdit({ movedId: id }) },
    {
      icon: 'add-circle-outline',
      title: 'Insert a waypoint after',
      run: () => setPendingEdit({ afterId: id }),
    },
    {
      icon: 'return-down-back',
      title: 'Come back here next',
      isHidden: isLast,
      run: () => dispatch({ type: 'addWaypoint', position: draft.waypoints[index] }),
    },
    {
      icon: 'arrow-up',
      title: 'Visit earlier',
      isHidden: isFirst,
      run: () => moveToIndex(index - 1),
    },
    {
      icon: 'arrow-down',
      title: 'Visit later',
      isHidden: isLast,
      run: () => moveToIndex(index + 1),
    },
    {
      icon: 'trash-outline',
      title: 'Delete waypoint',
      run: () => dispatch({ type: 'removeWaypoint', id }),
    },
  ].filter((action) => !action.isHidden);
}

export default function WaypointSheet({ planner, waypointId, onClose }) {
  const index = planner.draft.waypoints.findIndex(({ id }) => id === waypointId);
  if (index < 0) {
    return null;
  }
  return (
    <Sheet
      title={`${index + 1}. ${getWaypointTitle(planner.draft.waypoints[index], index)}`}
      onClose={onClose}
    >
      <Column gap={0}>
        {listActions(planner, index).map(({ icon, title, run }) => (
          <ListRow
            key={icon}
            icon={icon}
            title={title}
            trailing={false}
            onPress={() => {
              onClose();
              run();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
