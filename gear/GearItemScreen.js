import { useState } from 'react';
import NotFoundScreen from '../common/components/NotFoundScreen';
import { useRecord } from '../common/hooks/useRecords';
import useRuntime from '../common/hooks/useRuntime';
import GearItemForm from './components/GearItemForm';
import { gearLists, createBlankItem } from './services/collections';

/** Edits the item `itemId`, or else adds one. */
export default function GearItemScreen({ route }) {
  const { gearListId, itemId } = route.params;
  const { random } = useRuntime().drivers;
  const gearList = useRecord({ collection: gearLists, id: gearListId });
  const [item, setItem] = useState(
    () =>
      gearList?.items.find(({ id }) => id === itemId) ??
      createBlankItem({ id: random.createUuid() }),
  );

  if (!gearList) {
    return <NotFoundScreen itemName="gear list" />;
  }
  const startNextItem = ({ category, importedCategory }) =>
    setItem(createBlankItem({ id: random.createUuid(), category, importedCategory }));
  return (
    <GearItemForm
      key={item.id}
      gearList={gearList}
      item={item}
      isNew={item.id !== itemId}
      onAddAnother={startNextItem}
    />
  );
}
