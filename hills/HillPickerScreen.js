import { useMemo, useState } from 'react';
import { useScreenResponse } from '../bridges/useScreenRequest';
import { removeDuplicates, toggleItem } from '../common/arrays';
import Button from '../common/components/Button';
import Screen from '../common/components/Screen';
import { formatCount } from '../common/format/text';
import HillRow from './components/HillRow';
import HillSearchList from './components/HillSearchList';
import { findNeighbouringHills } from './services/neighbours';
import { getHill } from './services/hillTable';

function suggestNeighbours(hillIds) {
  const hills = hillIds.map(getHill);
  const neighbours = findNeighbouringHills(hills.at(-1), { maxCount: 15 });
  return { title: 'Chosen, and others nearby', hills: removeDuplicates([...hills, ...neighbours]) };
}

export default function HillPickerScreen() {
  const { params, respond } = useScreenResponse();
  const [query, setQuery] = useState(params.query ?? '');
  const [selectedIds, setSelectedIds] = useState(params.selectedIds ?? []);
  // Suggestions change only after a search, so that rows do not move while they are being ticked.
  const [anchorIds, setAnchorIds] = useState(selectedIds);
  const suggestions = useMemo(
    () => (anchorIds.length > 0 ? suggestNeighbours(anchorIds) : null),
    [anchorIds],
  );

  function toggleHill(hillId) {
    const hillIds = toggleItem(selectedIds, hillId);
    setSelectedIds(hillIds);
    if (query !== '') {
      setAnchorIds(hillIds);
      setQuery('');
    }
  }

  const renderHill = (hill) =>
    params.allowsMultiple ? (
      <HillRow
        hill={hill}
        isChecked={selectedIds.includes(hill.id)}
        onChange={() => toggleHill(hill.id)}
      />
    ) : (
      <HillRow hill={hill} onPress={() => respond([hill.id])} />
    );

  const footer = params.allowsMultiple && (
    <Button
      label={`Done (${formatCount(selectedIds.length, 'hill')})`}
      onPress={() => respond(selectedIds)}
    />
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <HillSearchList
        query={query}
        onChangeQuery={setQuery}
        suggestions={suggestions}
        renderHill={renderHill}
      />
    </Screen>
  );
}
