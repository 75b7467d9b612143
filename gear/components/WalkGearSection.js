import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../common/components/Button';
import Section from '../../common/components/Section';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useRuntime from '../../common/hooks/useRuntime';
import useGearLists from '../hooks/useGearLists';
import { gearLists } from '../services/collections';
import { copyGearList } from '../services/listEdits';
import AttachGearSheet from './AttachGearSheet';
import GearListCard from './GearListCard';

export default function WalkGearSection({ walk }) {
  const navigation = useNavigation();
  const { database } = useRuntime();
  const { lists, isReadOnly, checkListLimit, addList } = useGearLists();
  const [isChoosing, setIsChoosing] = useState(false);
  const attachedLists = lists.filter((gearList) => gearList.walkId === walk.id);

  const attachList = useAsyncAction({
    async action({ gearList, isCopy }) {
      setIsChoosing(false);
      if (!isCopy) {
        await database.update(gearLists, gearList.id, { walkId: walk.id });
      } else if (checkListLimit()) {
        await addList(copyGearList(gearList, walk.id));
      }
    },
  });

  function startEmptyList() {
    setIsChoosing(false);
    if (checkListLimit()) {
      navigation.navigate('GearListName', { walkId: walk.id });
    }
  }

  return (
    <Section title="Gear">
      {attachedLists.map((gearList) => (
        <GearListCard key={gearList.id} gearList={gearList} isReadOnly={isReadOnly(gearList)} />
      ))}
      {attachedLists.length === 0 && (
        <Button
          variant="secondary"
          icon="bag-handle-outline"
          label="Add a gear list"
          onPress={lists.length > 0 ? () => setIsChoosing(true) : startEmptyList}
        />
      )}
      {isChoosing && (
        <AttachGearSheet
          onSelect={attachList.run}
          onStartEmpty={startEmptyList}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
}
