import { useState } from 'react';
import Button from '../../common/components/Button';
import Column from '../../common/components/Column';
import ListRow from '../../common/components/ListRow';
import Sheet from '../../common/components/Sheet';
import SwitchRow from '../../common/components/SwitchRow';
import { formatCount, joinDetails } from '../../common/format/text';
import useGearLists from '../hooks/useGearLists';

export default function AttachGearSheet({ onSelect, onStartEmpty, onClose }) {
  const { lists, isReadOnly } = useGearLists();
  const [isCopy, setIsCopy] = useState(true);
  const reusableLists = lists.filter((gearList) => !gearList.walkId);
  const candidates = isCopy
    ? [...reusableLists, ...lists.filter((gearList) => gearList.walkId)]
    : reusableLists.filter((gearList) => !isReadOnly(gearList));

  return (
    <Sheet title="Gear for this walk" onClose={onClose}>
      <Column gap={0}>
        <SwitchRow
          title="Use a copy"
          subtitle={isCopy ? 'The original stays as it is' : 'The list itself goes with this walk'}
          value={isCopy}
          onChange={setIsCopy}
        />
        {candidates.map((gearList) => (
          <ListRow
            key={gearList.id}
            icon="bag-handle-outline"
            title={gearList.name}
            subtitle={joinDetails(
              formatCount(gearList.items.length, 'item'),
              gearList.walkId && 'From another walk',
            )}
            onPress={() => onSelect({ gearList, isCopy })}
          />
        ))}
      </Column>
      <Button variant="secondary" icon="add" label="Start an empty list" onPress={onStartEmpty} />
    </Sheet>
  );
}
