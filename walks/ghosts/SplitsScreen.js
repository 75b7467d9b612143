import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import NotFoundScreen from '../../common/components/NotFoundScreen';
import Screen from '../../common/components/Screen';
import VirtualList from '../../common/components/VirtualList';
import { colors, spacing } from '../../common/theme';
import { SplitHeadings, SplitRow } from './components/SplitRows';
import useWalkEffort from './hooks/useWalkEffort';
import { compareSplits } from './services/splits';

const getRowKey = (row) => String(row.toM);
const renderRow = ({ item }) => <SplitRow row={item} />;

export default function SplitsScreen({ route: { params } }) {
  const { effort, opponent } = useWalkEffort({ walkId: params.walkId });
  const rows = useMemo(() => effort && compareSplits(effort, opponent), [effort, opponent]);
  if (!effort) {
    return <NotFoundScreen itemName="walk" />;
  }
  return (
    <Screen isScrollable={false}>
      <View style={styles.headings}>
        <SplitHeadings hasOpponent={opponent !== null} />
      </View>
      <VirtualList tabIndex={0} data={rows} keyExtractor={getRowKey} renderItem={renderRow} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headings: { paddingHorizontal: spacing.page, backgroundColor: colors.card },
});
