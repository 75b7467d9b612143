import { useMemo, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import AppText from '../../../common/components/AppText';
import Icon from '../../../common/components/Icon';
import IconButton from '../../../common/components/IconButton';
import ListRow from '../../../common/components/ListRow';
import Row from '../../../common/components/Row';
import { joinDetails } from '../../../common/format/text';
import { formatDuration } from '../../../common/format/units';
import useFormatters from '../../../common/hooks/useFormatters';
import { colors, spacing, TOUCH_TARGET_SIZE } from '../../../common/theme';
import { getCumulativeFigures } from '../../services/timing';
import { getWaypointColor, getWaypointTitle } from './waypointLabels';

const DRAG_DELAY_MS = 200;
// Until a row is lifted, the list must scroll before the drag gesture claims the touch.
const IDLE_ACTIVATION_DISTANCE = 20;

const getWaypointKey = (waypoint) => String(waypoint.id);

const EMPTY_MESSAGE = (
  <AppText color="muted" align="center">
    Waypoints appear here as you tap the map.
  </AppText>
);

export default function WaypointList({ planner, onSelect }) {
  const { draft, route, points, dispatch } = planner;
  const { formatDistance } = useFormatters();
  const { distancesM, minutes } = useMemo(() => getCumulativeFigures(points), [points]);
  const [isDragging, setIsDragging] = useState(false);

  function endDrag({ from, to }) {
    setIsDragging(false);
    dispatch({ type: 'reorderWaypoint', fromIndex: from, toIndex: to });
  }

  function describeArrival(index) {
    const pointIndex = route?.waypoints[index]?.pointIndex;
    const dayIndex = route?.dayBreaks.indexOf(index);
    return joinDetails(
      formatDistance(distancesM[pointIndex]),
      formatDuration(minutes[pointIndex] * 60),
      dayIndex >= 0 && `end of day ${dayIndex + 1}`,
    );
  }

  function renderWaypoint({ item: waypoint, drag, isActive }) {
    const index = draft.waypoints.indexOf(waypoint);
    const dragProps = { onLongPress: drag, delayLongPress: DRAG_DELAY_MS };
    const badgeStyle = [styles.badge, { backgroundColor: getWaypointColor(index, route) }];
    return (
      <Row gap={0} style={[styles.row, isActive && styles.draggedRow]}>
        <ListRow
          style={styles.fill}
          title={getWaypointTitle(waypoint, index)}
          subtitle={index === 0 ? 'Start' : describeArrival(index)}
          leading={
            <AppText variant="label" align="center" style={badgeStyle}>
              {index + 1}
            </AppText>
          }
          trailing={false}
          {...dragProps}
          onPress={() => onSelect(waypoint.id)}
        />
        <IconButton
          icon="close"
          color="muted"
          label={`Delete waypoint ${index + 1}`}
          onPress={() => dispatch({ type: 'removeWaypoint', id: waypoint.id })}
        />
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID={`waypoint-handle-${index + 1}`}
          style={styles.handle}
          {...dragProps}
        >
          <Icon name="reorder-three" size={26} color="muted" />
        </Pressable>
      </Row>
    );
  }

  return (
    <DraggableFlatList
      data={draft.waypoints}
      extraData={route}
      keyExtractor={getWaypointKey}
      renderItem={renderWaypoint}
      containerStyle={styles.fill}
      ListEmptyComponent={EMPTY_MESSAGE}
      activationDistance={isDragging ? 1 : IDLE_ACTIVATION_DISTANCE}
      onDragBegin={() => setIsDragging(true)}
      onDragEnd={endDrag}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { paddingLeft: spacing.page, paddingRight: spacing.xs },
  draggedRow: { backgroundColor: colors.raised },
  badge: { minWidth: 28, padding: spacing.xs, overflow: 'hidden', borderRadius: 14 },
  handle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
