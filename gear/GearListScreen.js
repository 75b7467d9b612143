import { useState } from 'react';
import Button from '../common/components/Button';
import EmptyState from '../common/components/EmptyState';
import IconButton from '../common/components/IconButton';
import NotFoundScreen from '../common/components/NotFoundScreen';
import Screen from '../common/components/Screen';
import ScreenHeader from '../common/components/ScreenHeader';
import VirtualList from '../common/components/VirtualList';
import useAsyncAction from '../common/hooks/useAsyncAction';
import { useRecord } from '../common/hooks/useRecords';
import useRuntime from '../common/hooks/useRuntime';
import CategoryTotalRow from './components/CategoryTotalRow';
import GearItemRow from './components/GearItemRow';
import GearListHeader from './components/GearListHeader';
import GearListMenuSheet from './components/GearListMenuSheet';
import useGearLists from './hooks/useGearLists';
import { gearLists } from './services/collections';
import { buildItemRows } from './services/itemRows';
import { togglePacked, updateItems } from './services/listEdits';

const getRowType = (row) => (row.group ? 'heading' : 'item');

export default function GearListScreen({ route, navigation }) {
  const { gearListId } = route.params;
  const { database, drivers } = useRuntime();
  const gearList = useRecord({ collection: gearLists, id: gearListId });
  const { isReadOnly } = useGearLists();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const toggleItem = useAsyncAction({
    allowsOverlap: true,
    action(itemId) {
      drivers.haptics.signalSelection();
      return updateItems(database, gearListId, (items) => togglePacked(items, itemId));
    },
  });

  if (!gearList) {
    return <NotFoundScreen itemName="gear list" />;
  }
  const openItem = (itemId) => navigation.navigate('GearItem', { gearListId, itemId });
  const renderRow = ({ item: row }) =>
    row.group ? (
      <CategoryTotalRow isHeading group={row.group} />
    ) : (
      <GearItemRow
        item={row.item}
        isReadOnly={isReadOnly(gearList)}
        onTogglePacked={() => toggleItem.run(row.id)}
        onEdit={() => openItem(row.id)}
      />
    );

  return (
    <Screen
      isScrollable={false}
      footer={!isReadOnly(gearList) && <Button icon="add" label="Add item" onPress={openItem} />}
    >
      <ScreenHeader>
        <IconButton
          icon="link"
          label="Share by link"
          onPress={() => navigation.navigate('GearShare', { gearListId })}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label="List options"
          onPress={() => setIsMenuOpen(true)}
        />
      </ScreenHeader>
      <VirtualList
        data={buildItemRows(gearList.items)}
        getItemType={getRowType}
        renderItem={renderRow}
        ListHeaderComponent={
          <GearListHeader gearList={gearList} isReadOnly={isReadOnly(gearList)} />
        }
        ListEmptyComponent={
          <EmptyState
            icon="bag-add-outline"
            title="Nothing in the pack yet"
            message="Add each item with its weight, and the totals appear here."
          />
        }
      />
      {isMenuOpen && <GearListMenuSheet gearList={gearList} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}
