import { StyleSheet } from 'react-native';
import AppText from '../../../common/components/AppText';
import Column from '../../../common/components/Column';
import { colors, radii, spacing } from '../../../common/theme';
import useActiveListIds from '../../../hills/hooks/useActiveListIds';
import useProgress from '../../../hills/hooks/useProgress';
import { getListHillIds } from '../../../hills/services/hillTable';
import { buildDescriptionBlock } from '../services/descriptionBlock';

/** The line that the walker would get for the best-known hill left on their first list. */
export default function DescriptionPreview() {
  const progress = useProgress();
  const activeListIds = useActiveListIds();
  const listHillIds = getListHillIds(activeListIds[0]);
  const block = buildDescriptionBlock({
    hillIds: [listHillIds.find((hillId) => !progress.isBagged(hillId)) ?? listHillIds[0]],
    baggedHillIds: progress.getBaggedHillIds(),
    followedListIds: activeListIds.slice(0, 1),
  });
  return (
    <Column gap={spacing.xs} style={styles.preview}>
      <AppText variant="caption" color="muted">
        For example
      </AppText>
      <AppText>{block}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: {
    marginBottom: spacing.gap,
    padding: spacing.gap,
    borderRadius: radii.button,
    backgroundColor: colors.raised,
  },
});
