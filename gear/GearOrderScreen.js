import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import AppText from '../common/components/AppText';
import Icon from '../common/components/Icon';
import ListRow from '../common/components/ListRow';
import NotFoundScreen from '../common/components/NotFoundScreen';
import Screen from '../common/components/Screen';
import useAsyncAction from '../common/hooks/useAsyncAction';
import { useRecord } from '../common/hooks/useRecords';
import useRuntime from '../common/hooks/useRuntime';
import { colors, radii, spacing } from '../common/theme';
import CategoryTotalRow from './components/CategoryTotalRow';
import { gearLists } from './services/collections';
import { applyRowOrder, buildItemRows } from './services/itemRows';
import { getItemName } from './services/itemText';
import { updateItems } from './services/listEdits';

const DRAG_DELAY_MS = 200;
// Scrolling claims a moving touch first, unless a row has been lifted.
const ACTIVATION_DISTANCES = { idle: 20, dragging: 1 };
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

const getRowId = (row) => row.id;

function moveRow(rows, row, offset) {
  const otherRows = rows.filter((other) => other !== row);
  otherRows.splice(Math.max(rows.indexOf(row) + offset, 0), 0, row);
  return otherRows;
}

export default function GearOrderScreen({ route, navigation }) {
  const { gearListId } = route.params;
  const { database, drivers } = useRuntime();
  const items = useRecord({ collection: gearLists, id: gearListId })?.items;
  const storedRows = useMemo(() => buildItemRows(items ?? []), [items]);
  // Shown until the save ends, so that a dropped row does not jump back.
  const [pendingRows, setPendingRows] = useState(null);
  const [isDragging, setIsDragging] = useState(false);
  const rows = pendingRows ?? storedRows;

  const saveOrder = useAsyncAction({
    allowsOverlap: true,
    action(nextRows) {
      setPendingRows(nextRows);
      return updateItems(database, gearListId, (current) =>
        applyRowOrder(current, nextRows),
      ).finally(() => setPendingRows(null));
    },
  });

  function beginDrag() {
    drivers.haptics.signalSelection();
    setIsDragging(true);
  }

  function endDrag({ data }) {
    setIsDragging(false);
    saveOrder.run(data);
  }

  if (!items) {
    return <NotFoundScreen itemName="gear list" />;
  }
  const renderRow = ({ item: row, drag, isActive }) =>
    row.group ? (
      <CategoryTotalRow isHeading group={row.group} />
    ) : (
      <ListRow
        title={getItemName(row.item)}
        trailing={<Icon name="reorder-three" size={26} color="muted" />}
        onPress={() => navigation.navigate('GearItem', { gearListId, itemId: row.id })}
        onLongPress={drag}
        delayLongPress={DRAG_DELAY_MS}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          saveOrder.run(moveRow(rows, row, nativeEvent.actionName === 'moveUp' ? -1 : 1))
        }
        style={isActive && styles.dragged}
      />
    );

  return (
    <Screen isScrollable={false}>
      <DraggableFlatList
        data={rows}
        keyExtractor={getRowId}
        renderItem={renderRow}
        activationDistance={ACTIVATION_DISTANCES[isDragging ? 'dragging' : 'idle']}
        onDragBegin={beginDrag}
        onDragEnd={endDrag}
        ListHeaderComponent={
          <AppText color="muted">
            Hold an item, then drag it up, down or into another category.
          </AppText>
        }
        containerStyle={styles.list}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { padding: spacing.page },
  dragged: {
    paddingHorizontal: spacing.gap,
    borderRadius: radii.button,
    backgroundColor: colors.raised,
  },
});
