import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Row from '../../common/components/Row';
import useFormatters from '../../common/hooks/useFormatters';
import { colors, spacing } from '../../common/theme';

/** A line of the chart's legend or, with `isHeading`, the heading above the category's items. */
export default function CategoryTotalRow({ group, isHeading }) {
  const { formatWeight } = useFormatters();
  const variant = isHeading ? 'strong' : 'body';
  return (
    <Row accessible role={isHeading ? 'heading' : undefined} style={isHeading && styles.heading}>
      <View style={[styles.swatch, { backgroundColor: group.color }]} />
      <AppText variant={variant} numberOfLines={isHeading ? 2 : 1} style={styles.label}>
        {group.category.label}
      </AppText>
      <AppText variant={variant}>{formatWeight(group.weightG)}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingTop: spacing.section,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  swatch: { width: 10, height: 10, borderRadius: 5 },
  label: { flex: 1 },
});
