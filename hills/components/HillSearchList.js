import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import EmptyState from '../../common/components/EmptyState';
import SearchField from '../../common/components/SearchField';
import VirtualList from '../../common/components/VirtualList';
import { spacing } from '../../common/theme';
import { searchHills } from '../services/hillSearch';
import { getHillByRank } from '../services/hillTable';

const RESULT_COUNT = 60;
const listBestKnownHills = () => Array.from({ length: 20 }, (_, rank) => getHillByRank(rank));

/** A search box over its results. Until something is typed, it lists `suggestions`. */
export default function HillSearchList({ query, onChangeQuery, suggestions, renderHill }) {
  const deferredQuery = useDeferredValue(query).trim();
  const results = useMemo(
    () => searchHills(deferredQuery, { maxCount: RESULT_COUNT }),
    [deferredQuery],
  );
  const { title, hills } = suggestions ?? { title: 'Best known', hills: listBestKnownHills() };

  return (
    <>
      <View style={styles.search}>
        <SearchField autoFocus label="Search hills" value={query} onChangeText={onChangeQuery} />
      </View>
      <VirtualList
        data={deferredQuery ? results : hills}
        renderItem={({ item }) => renderHill(item)}
        ListHeaderComponent={
          deferredQuery ? null : (
            <AppText variant="label" color="muted">
              {title}
            </AppText>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No hill of that name"
            message="Try fewer letters, or another spelling."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.page, paddingTop: spacing.page },
});
