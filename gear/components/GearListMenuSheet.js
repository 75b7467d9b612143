import { useNavigation } from '@react-navigation/native';
import Column from '../../common/components/Column';
import ListRow from '../../common/components/ListRow';
import Sheet from '../../common/components/Sheet';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useFeedback from '../../common/hooks/useFeedback';
import useRuntime from '../../common/hooks/useRuntime';
import useGearLists from '../hooks/useGearLists';
import { gearLists } from '../services/collections';
import { serializeLighterPack } from '../services/lighterPack';
import { copyGearList, unpackItems, updateItems } from '../services/listEdits';

export default function GearListMenuSheet({ gearList, onClose }) {
  const navigation = useNavigation();
  const { database, drivers } = useRuntime();
  const { confirm } = useFeedback();
  const { isReadOnly, checkListLimit, addList } = useGearLists();
  const { id: gearListId, items } = gearList;

  const selectOption = useAsyncAction({
    action(option) {
      onClose();
      return option.action();
    },
  });

  async function duplicateList() {
    if (checkListLimit()) {
      const copy = await addList(copyGearList(gearList));
      navigation.replace('GearList', { gearListId: copy.id });
    }
  }

  const exportList = () =>
    drivers.documents.shareFile({
      name: `${gearList.name}.csv`,
      mimeType: 'text/csv',
      writeContent: (append) => append(serializeLighterPack(items)),
    });

  async function deleteList() {
    const isConfirmed = await confirm({
      title: 'Delete this gear list?',
      message: `“${gearList.name}” will be deleted, and any link to it will stop working.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await database.remove(gearLists, gearListId);
    }
  }

  const editOptions = [
    {
      icon: 'pencil',
      title: 'Rename',
      action: () => navigation.navigate('GearListName', { gearListId }),
    },
    items.length > 1 && {
      icon: 'reorder-three',
      title: 'Reorder items',
      action: () => navigation.navigate('GearOrder', { gearListId }),
    },
    items.some((item) => item.isPacked) && {
      icon: 'refresh',
      title: 'Untick everything',
      action: () => updateItems(database, gearListId, unpackItems),
    },
    gearList.walkId && {
      icon: 'unlink',
      title: 'Detach from its walk',
      action: () => database.update(gearLists, gearListId, { walkId: null }),
    },
  ];
  const options = [
    ...(isReadOnly(gearList) ? [] : editOptions),
    { icon: 'copy-outline', title: 'Make a copy', action: duplicateList },
    items.length > 0 && {
      icon: 'share-outline',
      title: 'Export LighterPack CSV',
      action: exportList,
    },
    { icon: 'trash-outline', title: 'Delete list', action: deleteList },
  ].filter(Boolean);

  return (
    <Sheet title={gearList.name} onClose={onClose}>
      <Column gap={0}>
        {options.map((option) => (
          <ListRow
            key={option.title}
            icon={option.icon}
            title={option.title}
            trailing={false}
            onPress={() => selectOption.run(option)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
