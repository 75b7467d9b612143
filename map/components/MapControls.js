import { StyleSheet, View } from 'react-native';
import { spacing } from '../../common/theme';

/** A column of MapButtons at the right edge. `style` gives its `top` or `bottom`. */
export default function MapControls({ style, children }) {
  return <View style={[styles.column, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    right: spacing.gap,
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
