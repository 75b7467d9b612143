import { StyleSheet, View } from 'react-native';
import usePermission from '../../account/hooks/usePermission';
import AppText from '../../common/components/AppText';
import Icon from '../../common/components/Icon';
import { formatPartialDate } from '../../common/format/dates';
import { useRecord } from '../../common/hooks/useRecords';
import { colors } from '../../common/theme';
import { badges } from '../services/collections';
import {
  COMPLETION_THRESHOLD,
  getMilestoneId,
  isPremiumMilestone,
  MILESTONE_THRESHOLDS,
} from '../services/milestones';

// Four whole dates do not fit across a small phone, so the year has its own line.
const formatTwoLineDate = (date) => formatPartialDate(date).replace(/ (?=\d{4}$)/, '\n');

function EarnedMilestone({ badge, icon }) {
  const { isAllowed } = usePermission({ action: 'unlockMilestones' });
  const isLocked = isPremiumMilestone(badge.threshold) && !isAllowed;
  const label = `${badge.threshold}% badge, earned${isLocked ? ', premium' : ''}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.milestone}>
      <View style={[styles.disc, styles.earnedDisc]}>
        <Icon name={isLocked ? 'lock-closed' : icon} color="warning" />
      </View>
      <AppText variant="label">{badge.threshold}%</AppText>
      <AppText variant="caption" color="muted" align="center">
        {formatTwoLineDate(badge.earnedOn)}
      </AppText>
      {isLocked && (
        <AppText variant="caption" color="warning">
          Premium
        </AppText>
      )}
    </View>
  );
}

function Milestone({ listId, threshold }) {
  const badge = useRecord({ collection: badges, id: getMilestoneId(listId, threshold) });
  const icon = threshold === COMPLETION_THRESHOLD ? 'trophy' : 'ribbon';
  if (badge) {
    return <EarnedMilestone badge={badge} icon={icon} />;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`${threshold}% badge, not reached`}
      style={styles.milestone}
    >
      <View style={styles.disc}>
        <Icon name={`${icon}-outline`} color="muted" />
      </View>
      <AppText variant="label" color="muted">
        {threshold}%
      </AppText>
    </View>
  );
}

export default function MilestoneRow({ listId }) {
  return (
    <View style={styles.row}>
      {MILESTONE_THRESHOLDS.map((threshold) => (
        <Milestone key={threshold} listId={listId} threshold={threshold} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  milestone: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
  disc: {
    width: 40,
    height: 40,
    marginBottom: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: colors.raised,
  },
  earnedDisc: { backgroundColor: colors.warningTint, borderWidth: 1, borderColor: colors.warning },
});
