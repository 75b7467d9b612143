import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

/** Children side by side. `wrap` continues on a new line, and `spread` pushes them apart. */
export default function Row({ gap = spacing.sm, rowGap = gap, wrap, spread, style, ...viewProps }) {
  return (
    <View
      style={[
        styles.row,
        { rowGap, columnGap: gap },
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
