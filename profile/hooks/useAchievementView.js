import usePermission from '../../account/hooks/usePermission';
import { formatPartialDate } from '../../common/format/dates';
import useFormatters from '../../common/hooks/useFormatters';
import { formatAmount } from '../services/amounts';

const HIDDEN_VIEW = {
  name: 'Hidden badge',
  description: 'Keep walking. You will know it when you earn it.',
  status: 'Not found yet',
  art: { kind: 'hidden', emblem: 'question', isEarned: false },
  fraction: null,
};

/** What to show for an Achievement. `art` holds BadgeArt's props; `fraction` is null with no bar. */
export default function useAchievementView({ achievement: { rule, badge, value } }) {
  const formatters = useFormatters();
  const { isAllowed } = usePermission({ action: 'unlockMilestones' });
  if (rule.kind === 'hidden' && !badge) {
    return HIDDEN_VIEW;
  }
  const { name, description, kind, percentage, unit, threshold } = rule;
  const needsPremium = Boolean(badge && rule.isPremium) && !isAllowed;
  const target = unit && formatAmount(unit, threshold, formatters);
  return {
    name,
    description,
    needsPremium,
    target,
    status: badge
      ? formatPartialDate(badge.earnedOn)
      : `${formatAmount(unit, Math.max(threshold - value, 0), formatters)} to go`,
    art: {
      kind,
      percentage,
      emblem: needsPremium ? 'lock' : rule.emblem,
      isEarned: Boolean(badge),
    },
    fraction: badge ? null : value / threshold,
  };
}
