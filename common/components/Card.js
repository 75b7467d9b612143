import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import Touchable from './Touchable';

/** `isList` tightens the card for ListRow children. */
export default function Card({ isList, style, ...viewProps }) {
  const Container = viewProps.onPress ? Touchable : View;
  return <Container style={[styles.card, isList && styles.list, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.gap,
    padding: spacing.page,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  list: { gap: 0, paddingVertical: spacing.xs },
});
