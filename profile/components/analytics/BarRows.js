import { StyleSheet, View } from 'react-native';
import AppText from '../../../common/components/AppText';
import Column from '../../../common/components/Column';
import Row from '../../../common/components/Row';
import { colors, spacing } from '../../../common/theme';

/** A horizontal bar chart of `rows` of `{ label, value, text }`. */
export default function BarRows({ rows, labelWidth }) {
  const maxValue = Math.max(...rows.map((row) => row.value)) || 1;
  return (
    <Column gap={spacing.sm}>
      {rows.map(({ label, value, text }) => (
        <Row key={label} accessible>
          <AppText variant="caption" color="muted" style={{ minWidth: labelWidth }}>
            {label}
          </AppText>
          <Column fill>
            <View style={[styles.bar, { width: `${(value / maxValue) * 100}%` }]} />
          </Column>
          <AppText variant="label" align="right" style={styles.value}>
            {text}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { minWidth: 2, height: 14, borderRadius: 4, backgroundColor: colors.link },
  value: { minWidth: 70 },
});
