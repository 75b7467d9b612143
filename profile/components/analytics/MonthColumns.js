import { StyleSheet, View } from 'react-native';
import { splitIntoChunks } from '../../../common/arrays';
import AppText from '../../../common/components/AppText';
import Column from '../../../common/components/Column';
import Row from '../../../common/components/Row';
import Touchable from '../../../common/components/Touchable';
import { formatPartialDate } from '../../../common/format/dates';
import { colors, spacing } from '../../../common/theme';

const PLOT_HEIGHT = 64;
// Six columns across a whole card, borders included, are 48 px each on a 320 px screen.
const COLUMNS_PER_ROW = 6;

function MonthColumn({ month: { date, text }, fraction, isSelected, onSelect }) {
  const name = formatPartialDate(date);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}: ${text}`}
      onPress={() => onSelect(date)}
      style={styles.column}
    >
      <View style={styles.track}>
        <View
          style={[styles.bar, isSelected && styles.selected, { height: fraction * PLOT_HEIGHT }]}
        />
      </View>
      <AppText variant="caption" numberOfLines={1} color={isSelected ? 'warning' : 'muted'}>
        {name.split(' ')[0]}
      </AppText>
    </Touchable>
  );
}

/** A column chart of `months` of `{ date, value, text }`, in rows that share one scale. */
export default function MonthColumns({ months, selectedMonth, onSelect }) {
  const maxValue = Math.max(...months.map((month) => month.value)) || 1;
  return (
    <Column role="radiogroup" aria-label="Month" style={styles.chart}>
      {splitIntoChunks(months, COLUMNS_PER_ROW).map((rowMonths) => (
        <Row key={rowMonths[0].date} gap={0}>
          {rowMonths.map((month) => (
            <MonthColumn
              key={month.date}
              month={month}
              fraction={month.value / maxValue}
              isSelected={month.date === selectedMonth}
              onSelect={onSelect}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -(spacing.page + 1) },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  track: {
    width: '46%',
    height: PLOT_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: 4,
    backgroundColor: colors.raised,
  },
  bar: { borderRadius: 4, backgroundColor: colors.link },
  selected: { backgroundColor: colors.warning },
});
