import { StyleSheet } from 'react-native';
import Column from '../../common/components/Column';
import Row from '../../common/components/Row';
import StatRow from '../../common/components/StatRow';
import { formatNumber } from '../../common/format/text';
import useFormatters from '../../common/hooks/useFormatters';
import { spacing } from '../../common/theme';

export default function TotalsGrid({ totals }) {
  const { units, formatDistance, formatHeight } = useFormatters();
  const distance = totals.distanceM > 0 ? formatDistance(totals.distanceM) : `0 ${units.distance}`;
  const columns = [
    [
      { label: 'Hills', value: formatNumber(totals.hillCount) },
      { label: 'Distance', value: distance },
    ],
    [
      { label: 'Ascents', value: formatNumber(totals.ascentCount) },
      { label: 'Climbed', value: formatHeight(totals.ascentM) },
    ],
    [
      { label: 'Walks', value: formatNumber(totals.walkCount) },
      { label: 'Hill days', value: formatNumber(totals.dayCount) },
    ],
  ];
  return (
    <Row wrap gap={spacing.gap}>
      {columns.map(([upperStat, lowerStat]) => (
        <Column key={upperStat.label} style={styles.column}>
          <StatRow stats={[upperStat]} />
          <StatRow stats={[lowerStat]} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
});
