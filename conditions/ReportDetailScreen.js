import { useIsFocused } from '@react-navigation/native';
import useSession from '../account/hooks/useSession';
import AppText from '../common/components/AppText';
import Column from '../common/components/Column';
import NotFoundScreen from '../common/components/NotFoundScreen';
import Row from '../common/components/Row';
import Screen from '../common/components/Screen';
import { formatAge, MINUTE_MS } from '../common/format/dates';
import { joinDetails } from '../common/format/text';
import useNow from '../common/hooks/useNow';
import { spacing } from '../common/theme';
import CategoryIcon from './components/reports/CategoryIcon';
import DeleteReportButton from './components/reports/DeleteReportButton';
import ReaderActions from './components/reports/ReaderActions';
import ReportPhoto from './components/reports/ReportPhoto';
import ReportLocation from './components/reports/ReportLocation';
import SyncStateNotice from './components/reports/SyncStateNotice';
import useReports from './hooks/useReports';
import { CATEGORY_LABELS } from './services/reports/collections';
import { isOwnReport } from './services/reports/reportQueries';

export default function ReportDetailScreen({ route, navigation }) {
  const { user } = useSession();
  const isFocused = useIsFocused();
  const now = useNow({ intervalMs: MINUTE_MS });
  const report = useReports().find(({ id }) => id === route.params.reportId);
  if (!report) {
    // A report that the walker has just removed is gone before this screen has slid away.
    return isFocused ? <NotFoundScreen itemName="report" /> : <Screen />;
  }
  const isOwn = isOwnReport(report, user);
  const Actions = isOwn ? DeleteReportButton : ReaderActions;

  return (
    <Screen>
      <Row gap={spacing.gap}>
        <CategoryIcon category={report.category} />
        <Column fill gap={0}>
          <AppText variant="title">{CATEGORY_LABELS[report.category]}</AppText>
          <AppText color="muted">
            {joinDetails(
              formatAge(now - report.createdAt),
              `by ${isOwn ? 'you' : report.authorName}`,
            )}
          </AppText>
        </Column>
      </Row>
      {Boolean(report.note) && <AppText selectable>{report.note}</AppText>}
      {isOwn && <SyncStateNotice report={report} />}
      <ReportPhoto reportId={report.id} />
      <ReportLocation
        location={report}
        category={report.category}
        mapLabel="Map of the report"
        onPress={() => navigation.push('Map', { point: { lat: report.lat, lon: report.lon } })}
      />
      <Actions report={report} onRemoved={() => navigation.goBack()} />
    </Screen>
  );
}
