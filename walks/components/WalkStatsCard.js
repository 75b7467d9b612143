import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import { formatDuration } from '../../common/format/units';
import useFormatters from '../../common/hooks/useFormatters';

function listStats(walk, totals, { formatDistance, formatHeight, formatSpeed }) {
  const movingS = totals?.movingS || NaN;
  return [
    ['Distance', walk.distanceM, formatDistance],
    ['Ascent', walk.ascentM, formatHeight],
    ['Time', walk.durationS, formatDuration],
    ['Speed', walk.distanceM / movingS, formatSpeed],
    ['Descent', walk.ascentM === null ? null : totals?.descentM, formatHeight],
    ['Moving', movingS, formatDuration],
  ]
    .filter(([, value]) => Number.isFinite(value))
    .map(([label, value, formatValue]) => ({ label, text: formatValue(value) }));
}

/** The figures that are known. `totals` are the track's, once it has loaded. */
export default function WalkStatsCard({ walk, totals }) {
  const stats = listStats(walk, totals, useFormatters());
  if (stats.length === 0) {
    return null;
  }
  return (
    <Card style={styles.grid}>
      {stats.map(({ label, text }) => (
        <View key={label} accessible style={styles.cell}>
          <AppText variant="strong">{text}</AppText>
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0 },
  cell: { flexGrow: 1, width: '33.3%', minWidth: 96 },
});
