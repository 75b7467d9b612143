import { useNavigation } from '@react-navigation/native';
import Button from '../../common/components/Button';
import IconButton from '../../common/components/IconButton';
import Notice from '../../common/components/Notice';
import Row from '../../common/components/Row';
import Screen from '../../common/components/Screen';
import ScreenHeader from '../../common/components/ScreenHeader';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useDiscardGuard from '../../common/hooks/useDiscardGuard';
import useFeedback from '../../common/hooks/useFeedback';
import useRuntime from '../../common/hooks/useRuntime';
import useGearItemForm from '../hooks/useGearItemForm';
import { putItem, updateItems } from '../services/listEdits';
import { listHeadings } from '../services/weights';
import GearItemFields from './GearItemFields';

export default function GearItemForm({ gearList, item, isNew, onAddAnother }) {
  const navigation = useNavigation();
  const { database } = useRuntime();
  const { showToast } = useFeedback();
  const form = useGearItemForm({ item });
  const { allowLeaving } = useDiscardGuard({ hasChanges: form.hasChanges });
  const editItems = (update) => updateItems(database, gearList.id, update);

  function leaveForm() {
    allowLeaving();
    navigation.goBack();
  }

  const save = useAsyncAction({
    showsErrorInline: true,
    async action(onSaved) {
      const editedItem = form.validate();
      if (editedItem) {
        await editItems((items) => putItem(items, editedItem));
        onSaved(editedItem);
      }
    },
  });

  function addAnother(savedItem) {
    showToast({ message: `Added ${savedItem.name}` });
    onAddAnother(savedItem);
  }

  const restore = useAsyncAction({
    action: (index) => editItems((items) => putItem(items, item, index)),
  });
  const remove = useAsyncAction({
    async action() {
      const index = gearList.items.findIndex(({ id }) => id === item.id);
      await editItems((items) => items.filter(({ id }) => id !== item.id));
      showToast({
        message: 'Item deleted',
        action: { label: 'Undo', onPress: () => restore.run(index) },
      });
      leaveForm();
    },
  });

  const footer = (
    <>
      <Notice tone="danger" message={save.errorMessage} />
      <Row>
        {isNew && (
          <Button
            grow
            variant="secondary"
            label="Save and add next"
            onPress={() => save.run(addAnother)}
          />
        )}
        <Button grow label="Save" onPress={() => save.run(leaveForm)} />
      </Row>
    </>
  );
  return (
    <Screen footer={footer}>
      <ScreenHeader title={isNew ? 'Add item' : 'Edit item'}>
        {!isNew && (
          <IconButton
            icon="trash-outline"
            label="Delete item"
            color="dangerText"
            onPress={remove.run}
          />
        )}
      </ScreenHeader>
      <GearItemFields form={form} headings={listHeadings(gearList.items)} autoFocus={isNew} />
    </Screen>
  );
}
