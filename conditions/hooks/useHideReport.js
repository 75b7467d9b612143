import useAsyncAction from '../../common/hooks/useAsyncAction';
import useFeedback from '../../common/hooks/useFeedback';
import useRuntime from '../../common/hooks/useRuntime';
import { cachedReports } from '../services/reports/collections';

/** A moderator's action, which asks first. */
export default function useHideReport({ reportId, onHidden }) {
  const { database, drivers } = useRuntime();
  const { confirm, showToast } = useFeedback();
  return useAsyncAction({
    async action() {
      const isConfirmed = await confirm({
        title: 'Hide this report from everyone?',
        message: 'Its photo is deleted. This cannot be undone.',
        confirmLabel: 'Hide',
        isDestructive: true,
      });
      if (isConfirmed) {
        await drivers.cloud.call('hideReport', { reportId });
        await database.remove(cachedReports, reportId);
        showToast({ message: 'Report hidden' });
        onHidden();
      }
    },
  });
}
