import { useCallback } from 'react';
import useOnlineQuery from '../account/hooks/useOnlineQuery';
import AppText from '../common/components/AppText';
import Button from '../common/components/Button';
import EmptyState from '../common/components/EmptyState';
import ListRow from '../common/components/ListRow';
import LoadingState from '../common/components/LoadingState';
import Notice from '../common/components/Notice';
import Row from '../common/components/Row';
import Screen from '../common/components/Screen';
import { formatCount } from '../common/format/text';
import useAsyncAction from '../common/hooks/useAsyncAction';
import useRuntime from '../common/hooks/useRuntime';
import CategoryIcon from './components/reports/CategoryIcon';
import ReportPhoto from './components/reports/ReportPhoto';
import useHideReport from './hooks/useHideReport';
import { CATEGORY_LABELS, FLAG_REASON_LABELS } from './services/reports/collections';

function ReportReview({ report, queueLength, onReviewed }) {
  const { cloud } = useRuntime().drivers;
  const hideAction = useHideReport({ reportId: report.id, onHidden: onReviewed });
  const keepAction = useAsyncAction({
    async action() {
      await cloud.call('dismissReportFlags', { reportId: report.id });
      onReviewed();
    },
  });
  const footer = (
    <Row>
      <Button
        grow
        variant="secondary"
        label="Keep report"
        isBusy={keepAction.isBusy}
        onPress={keepAction.run}
      />
      <Button
        grow
        variant="danger"
        label="Hide report"
        isBusy={hideAction.isBusy}
        onPress={hideAction.run}
      />
    </Row>
  );
  return (
    <Screen footer={footer}>
      <AppText color="muted">{formatCount(queueLength, 'report')} to review</AppText>
      <Notice
        tone="warning"
        icon="flag"
        title={formatCount(report.flagCount, 'flag')}
        message={report.reasons.map((reason) => FLAG_REASON_LABELS[reason]).join('\n')}
      />
      <ListRow
        leading={<CategoryIcon category={report.category} />}
        title={CATEGORY_LABELS[report.category]}
        subtitle={`by ${report.authorName}`}
      />
      {Boolean(report.note) && <AppText>{report.note}</AppText>}
      <ReportPhoto reportId={report.id} />
    </Screen>
  );
}

/** A moderator's queue, one report at a time. */
export default function FlaggedReportsScreen() {
  const { cloud } = useRuntime().drivers;
  const load = useCallback(() => cloud.call('listFlaggedReports'), [cloud]);
  const { data: reports, isLoading, errorMessage, reload } = useOnlineQuery({ load });
  if (reports?.length > 0) {
    return (
      <ReportReview
        key={reports[0].id}
        report={reports[0]}
        queueLength={reports.length}
        onReviewed={reload}
      />
    );
  }
  return (
    <Screen>
      {isLoading && <LoadingState message="Getting flagged reports…" />}
      <Notice
        tone="warning"
        message={errorMessage}
        action={{ label: 'Try again', onPress: reload }}
      />
      {reports && (
        <EmptyState
          icon="checkmark-done"
          title="Nothing to review"
          message="Reports appear here when a walker flags them."
        />
      )}
    </Screen>
  );
}
