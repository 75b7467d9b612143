import Button from '../../../common/components/Button';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useFeedback from '../../../common/hooks/useFeedback';
import useRuntime from '../../../common/hooks/useRuntime';
import { deleteReport } from '../../services/reports/reportActions';

export default function DeleteReportButton({ report, onRemoved }) {
  const { database } = useRuntime();
  const { confirm, showToast } = useFeedback();
  const { run } = useAsyncAction({
    async action() {
      const isConfirmed = await confirm({
        title: 'Delete this report?',
        message: 'It goes for everyone, with its photo, as soon as you have signal.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteReport(database, report.id);
        showToast({ message: 'Report deleted' });
        onRemoved();
      }
    },
  });
  return <Button variant="danger" icon="trash-outline" label="Delete report" onPress={run} />;
}
