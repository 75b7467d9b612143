import { StyleSheet, View } from 'react-native';
import Row from '../../common/components/Row';
import StatRow from '../../common/components/StatRow';
import { formatNumber } from '../../common/format/text';
import useFormatters from '../../common/hooks/useFormatters';
import { spacing } from '../../common/theme';

export default function TotalsGrid({ totals }) {
  const { formatDistance, formatHeight } = useFormatters();
  const stats = [
    { label: 'Hills', value: formatNumber(totals.hillCount) },
    { label: 'Ascents', value: formatNumber(totals.ascentCount) },
    { label: 'Walks', value: formatNumber(totals.walkCount) },
    { label: 'Distance', value: formatDistance(totals.distanceM) },
    { label: 'Climbed', value: formatHeight(totals.ascentM) },
    { label: 'Hill days', value: formatNumber(totals.dayCount) },
  ];
  return (
    <Row wrap gap={0} style={styles.grid}>
      {stats.map((stat, index) => (
        <View key={stat.label} style={index % 3 === 2 ? styles.narrowCell : styles.cell}>
          <StatRow stats={[stat]} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.gap },
  cell: { minWidth: '38%' },
  narrowCell: { minWidth: '22%' },
});
