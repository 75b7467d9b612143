import { useMemo, useState } from 'react';
import ChipGroup from '../common/components/ChipGroup';
import Column from '../common/components/Column';
import EmptyState from '../common/components/EmptyState';
import Screen from '../common/components/Screen';
import SearchField from '../common/components/SearchField';
import VirtualList from '../common/components/VirtualList';
import { spacing } from '../common/theme';
import LogbookActions from './components/LogbookActions';
import LogbookRow from './components/LogbookRow';
import useLogbook from './hooks/useLogbook';

const ALL_YEARS_OPTION = { value: null, label: 'All years' };
const EMPTY_LOGBOOK = {
  icon: 'footsteps',
  title: 'No walks yet',
  message: 'Record your next walk and its summits tick themselves off, or log one you have done.',
};
const NO_MATCHES = {
  icon: 'search',
  title: 'Nothing matches',
  message: 'Try a hill, an area, a month or a word from your notes.',
};

const renderItem = ({ item }) => <LogbookRow item={item} />;
const getItemType = (item) => item.kind;

export default function LogbookScreen() {
  const [query, setQuery] = useState('');
  const [yearId, setYearId] = useState(null);
  const { years, isEmpty } = useLogbook({ query });
  const selectedYear = years.find((year) => year.id === yearId);
  const items = useMemo(
    () => (selectedYear ? [selectedYear] : years).flatMap((year) => [year, ...year.entries]),
    [years, selectedYear],
  );

  const header = (
    <Column gap={spacing.sm}>
      <LogbookActions />
      {!isEmpty && (
        <SearchField label="Search your logbook" value={query} onChangeText={setQuery} />
      )}
      {years.length > 1 && (
        <ChipGroup
          isScrollable
          label="Year"
          options={[ALL_YEARS_OPTION, ...years.map(({ id, label }) => ({ value: id, label }))]}
          value={selectedYear ? yearId : null}
          onChange={setYearId}
        />
      )}
    </Column>
  );
  return (
    <Screen isScrollable={false}>
      <VirtualList
        data={items}
        renderItem={renderItem}
        getItemType={getItemType}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyState {...(isEmpty ? EMPTY_LOGBOOK : NO_MATCHES)} />}
      />
    </Screen>
  );
}
