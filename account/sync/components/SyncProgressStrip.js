import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../common/components/AppText';
import Column from '../../../common/components/Column';
import ProgressBar from '../../../common/components/ProgressBar';
import Row from '../../../common/components/Row';
import useRuntime from '../../../common/hooks/useRuntime';
import { colors, spacing } from '../../../common/theme';
import { describeProgress } from '../services/describeStatus';

const MIN_VISIBLE_TOTAL_COUNT = 300;

/** Shown above the tabs during a long transfer, such as the first one on a new phone. */
export default function SyncProgressStrip() {
  const { sync } = useRuntime().services;
  const progress = useSyncExternalStore(sync.subscribe, sync.getProgress);
  if (!progress || progress.totalCount < MIN_VISIBLE_TOTAL_COUNT) {
    return null;
  }
  const { title, message } = describeProgress(progress);
  return (
    <Column gap={spacing.xs} style={styles.strip}>
      <Row spread wrap>
        <AppText variant="caption">{title}</AppText>
        <AppText variant="caption" color="muted">
          {message}
        </AppText>
      </Row>
      <ProgressBar label={title} fraction={progress.doneCount / progress.totalCount} />
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.bar,
  },
});
