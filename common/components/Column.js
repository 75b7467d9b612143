import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

/** Children one above another. `fill` takes the space that its siblings leave. */
export default function Column({ gap = spacing.gap, fill, style, ...viewProps }) {
  return <View style={[{ gap }, fill && styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
