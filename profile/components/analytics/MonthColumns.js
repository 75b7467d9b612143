import { StyleSheet, View } from 'react-native';
import AppText from '../../../common/components/AppText';
import Touchable from '../../../common/components/Touchable';
import { formatPartialDate } from '../../../common/format/dates';
import { colors, spacing } from '../../../common/theme';

const PLOT_HEIGHT = 110;

/** A column chart of `months` of `{ date, value, text }`. */
export default function MonthColumns({ months, selectedMonth, onSelect }) {
  const maxValue = Math.max(...months.map((month) => month.value)) || 1;
  return (
    <View role="radiogroup" aria-label="Month" style={styles.chart}>
      {months.map(({ date, value, text }) => {
        const isSelected = date === selectedMonth;
        const name = formatPartialDate(date);
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${name}: ${text}`}
            onPress={() => onSelect(date)}
            style={styles.column}
          >
            <View
              style={[
                styles.bar,
                isSelected && styles.selected,
                { height: (value / maxValue) * PLOT_HEIGHT },
              ]}
            />
            <AppText variant="caption" align="center" color={isSelected ? 'warning' : 'muted'}>
              {name[0]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', minHeight: PLOT_HEIGHT + spacing.section },
  column: { flex: 1, justifyContent: 'flex-end', gap: spacing.xs, paddingHorizontal: 2 },
  bar: { minHeight: 2, borderRadius: 4, backgroundColor: colors.link },
  selected: { backgroundColor: colors.warning },
});
