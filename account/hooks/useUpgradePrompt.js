import { useNavigation } from '@react-navigation/native';
import useFeedback from '../../common/hooks/useFeedback';
import useRuntime from '../../common/hooks/useRuntime';
import { getCachedEntitlement } from '../services/entitlementCache';
import { FREE_LIMITS, isActionAllowed } from '../services/permissions';

const MESSAGES_BY_ACTION = {
  saveRoute: `The free plan keeps ${FREE_LIMITS.saveRoute} saved routes. Premium has no limit, or you can delete a route to make room.`,
  saveGearList: `The free plan keeps ${FREE_LIMITS.saveGearList} gear lists. Premium has no limit, or you can delete a list to make room.`,
  importTracks: 'Importing GPX, TCX and FIT files is part of Premium.',
  exportTracks: 'Exporting GPX files is part of Premium.',
  viewAnalytics: 'Analytics of your walking are part of Premium.',
  unlockMilestones: 'The 75% and 100% awards are part of Premium. Yours are kept with their dates.',
};

/**
 * `checkPermission({ action, existingCount })` returns whether the action is allowed, and shows the
 * upgrade prompt when it is not. `showUpgradePrompt(action)` shows the prompt unconditionally.
 */
export default function useUpgradePrompt() {
  const navigation = useNavigation();
  const { database } = useRuntime();
  const { confirm } = useFeedback();

  async function showUpgradePrompt(action) {
    const isAccepted = await confirm({
      title: 'Upgrade to Premium',
      message: MESSAGES_BY_ACTION[action],
      confirmLabel: 'See Premium',
      cancelLabel: 'Not now',
    });
    if (isAccepted) {
      navigation.navigate('Upgrade');
    }
  }

  function checkPermission({ action, existingCount }) {
    const entitlement = getCachedEntitlement(database);
    const isAllowed = isActionAllowed({ action, entitlement, existingCount });
    if (!isAllowed) {
      showUpgradePrompt(action);
    }
    return isAllowed;
  }

  return { checkPermission, showUpgradePrompt };
}
