import { joinNames } from '../../common/format/text';
import useFeedback from '../../common/hooks/useFeedback';
import useRuntime from '../../common/hooks/useRuntime';
import { COMPLETION_THRESHOLD, getMilestoneBadge, previewListGains } from '../services/milestones';

/** Returns `confirmCompletions(hillIds)`, which asks first if bagging them would complete a list. */
export default function useCompletionCheck() {
  const { database, services } = useRuntime();
  const { confirm } = useFeedback();

  return async function confirmCompletions(hillIds) {
    const listNames = previewListGains(services.progress, hillIds)
      .filter(
        ({ list, isCompleting }) =>
          isCompleting && !getMilestoneBadge(database, list.id, COMPLETION_THRESHOLD),
      )
      .map(({ list }) => list.name);
    return (
      listNames.length === 0 ||
      confirm({
        title: `Complete the ${joinNames(listNames, 4)}?`,
        message:
          'A completed list stays on your profile for good, even if you delete these summits later.',
        confirmLabel: 'Yes, I have climbed them all',
      })
    );
  };
}
