import { StyleSheet } from 'react-native';
import Button from '../common/components/Button';
import Column from '../common/components/Column';
import EmptyState from '../common/components/EmptyState';
import Notice from '../common/components/Notice';
import Row from '../common/components/Row';
import Screen from '../common/components/Screen';
import Slot from '../common/components/Slot';
import VirtualList from '../common/components/VirtualList';
import useAsyncAction from '../common/hooks/useAsyncAction';
import useRuntime from '../common/hooks/useRuntime';
import { spacing } from '../common/theme';
import GearListCard from './components/GearListCard';
import useGearLists from './hooks/useGearLists';
import { readLighterPackFile } from './services/lighterPack';

export default function GearListsScreen({ navigation }) {
  const { drivers } = useRuntime();
  const { lists, isReadOnly, checkListLimit, addList } = useGearLists();

  const importList = useAsyncAction({
    showsErrorInline: true,
    async action() {
      const [file] = checkListLimit() ? await drivers.documents.pickFiles() : [];
      if (file) {
        const gearList = await addList(await readLighterPackFile(file));
        navigation.navigate('GearList', { gearListId: gearList.id });
      }
    },
  });

  function startList() {
    if (checkListLimit()) {
      navigation.navigate('GearListName');
    }
  }

  const renderList = ({ item: gearList }) => (
    <Column style={styles.entry}>
      <GearListCard gearList={gearList} isReadOnly={isReadOnly(gearList)}>
        <Slot name="gearList.caption" gearList={gearList} />
      </GearListCard>
    </Column>
  );

  const footer = (
    <>
      <Notice tone="danger" title="Nothing was imported" message={importList.errorMessage} />
      <Row>
        <Button
          grow
          variant="secondary"
          label="Import CSV"
          isBusy={importList.isBusy}
          onPress={importList.run}
        />
        <Button grow icon="add" label="New list" onPress={startList} />
      </Row>
    </>
  );
  return (
    <Screen isScrollable={lists.length === 0} footer={footer}>
      {lists.length > 0 ? (
        <VirtualList data={lists} renderItem={renderList} />
      ) : (
        <EmptyState
          icon="bag-handle-outline"
          title="No gear lists yet"
          message="List what you carry, see where the weight is and tick it off as you pack. Start a list, or import one from LighterPack."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { paddingBottom: spacing.gap },
});
