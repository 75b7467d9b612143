import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenResponse } from '../bridges/useScreenRequest';
import EmptyState from '../common/components/EmptyState';
import ListRow from '../common/components/ListRow';
import Screen from '../common/components/Screen';
import SearchField from '../common/components/SearchField';
import VirtualList from '../common/components/VirtualList';
import { joinDetails } from '../common/format/text';
import { spacing } from '../common/theme';
import HillRow from '../hills/components/HillRow';
import { findNearestHills } from '../hills/services/hillTable';
import { PLACE_KIND_LABELS } from '../map/services/places';
import usePlaces from './hooks/usePlaces';
import { searchMap } from './services/mapSearch';
import { formatPosition } from './services/positionText';

const MAX_QUERY_LENGTH = 80;
const PLACE_ICONS = {
  town: 'business',
  village: 'home',
  hamlet: 'home',
  lake: 'water',
  parking: 'car',
  pub: 'beer',
  hut: 'bed',
  campsite: 'bonfire',
};

function ResultRow({ result: { hill, place, point }, onPress }) {
  if (hill) {
    return <HillRow hill={hill} onPress={onPress} />;
  }
  const [nearestHill] = findNearestHills(point, { maxCount: 1 });
  return (
    <ListRow
      icon={PLACE_ICONS[place?.kind] ?? 'location'}
      title={place?.name ?? formatPosition(point)}
      subtitle={joinDetails(PLACE_KIND_LABELS[place?.kind], nearestHill.area)}
      onPress={onPress}
    />
  );
}

export default function MapSearchScreen() {
  const { respond } = useScreenResponse();
  const places = usePlaces();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query).trim();
  const results = useMemo(() => searchMap(deferredQuery, places), [deferredQuery, places]);
  const emptyText = deferredQuery
    ? {
        title: 'Nothing of that name',
        message:
          'Try another spelling. Lakes, car parks and small places are found once their map is downloaded.',
      }
    : {
        title: 'Hills, places and grid references',
        message: 'Try Helvellyn, Fort William or NY 215 072.',
      };

  return (
    <Screen isScrollable={false}>
      <View style={styles.search}>
        <SearchField
          autoFocus
          label="Hill, place or grid reference"
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <VirtualList
        data={results}
        renderItem={({ item }) => <ResultRow result={item} onPress={() => respond(item)} />}
        ListEmptyComponent={<EmptyState icon="search" {...emptyText} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.page, paddingTop: spacing.page },
});
